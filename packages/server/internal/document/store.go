// Package document validates photos of identity documents and keeps them encrypted on disk.
package document

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

const aes256KeyBytes = 32

// Store keeps each document in a file named by its ID, encrypted with AES-256-GCM. The ID is
// authenticated too, so a file renamed to another ID does not decrypt.
type Store struct {
	directory string
	aead      cipher.AEAD
}

// NewDirectoryStore creates directory if it is missing, and derives the key from secret.
func NewDirectoryStore(directory string, secret []byte) (Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return Store{}, fmt.Errorf("create document directory=%s: %w", directory, err)
	}
	key, err := hkdf.Key(sha256.New, secret, nil, "porteira documents", aes256KeyBytes)
	if err != nil {
		return Store{}, fmt.Errorf("derive document key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return Store{}, fmt.Errorf("create document cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return Store{directory: directory, aead: aead}, err
}

// WriteDocument stores content under a new ID and flushes it to disk. Call it as the last step of
// the database transaction that refers to id, so that a refusal leaves no file.
func (s Store) WriteDocument(id uuid.UUID, content []byte) error {
	file, err := os.OpenFile(s.getPath(id), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create document id=%s: %w", id, err)
	}
	_, err = file.Write(s.aead.Seal(nil, nil, content, id[:])) //nolint:gosec // The AEAD generates its own nonce.
	if err = errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(fmt.Errorf("write document id=%s: %w", id, err), s.DeleteDocument(id))
	}
	return nil
}

// ReadDocument returns the decrypted content.
func (s Store) ReadDocument(id uuid.UUID) ([]byte, error) {
	ciphertext, err := os.ReadFile(s.getPath(id))
	if err != nil {
		return nil, fmt.Errorf("read document id=%s: %w", id, err)
	}
	content, err := s.aead.Open(nil, nil, ciphertext, id[:])
	if err != nil {
		return nil, fmt.Errorf("decrypt document id=%s (the file or DOCUMENT_SECRET has changed): %w", id, err)
	}
	return content, nil
}

// DeleteDocument removes a document. It succeeds if the document is already gone.
func (s Store) DeleteDocument(id uuid.UUID) error {
	if err := os.Remove(s.getPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete document id=%s: %w", id, err)
	}
	return nil
}

func (s Store) getPath(id uuid.UUID) string {
	return filepath.Join(s.directory, id.String())
}
