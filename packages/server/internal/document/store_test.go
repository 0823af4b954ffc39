package document_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/document"
)

const content = "the bytes of an identity card"

var documentID = uuid.New()

func writeDocument(t *testing.T) (store document.Store, path string) {
	t.Helper()
	directory := t.TempDir()
	store, err := document.NewDirectoryStore(directory, []byte("first secret"))
	require.NoError(t, err)
	require.NoError(t, store.WriteDocument(documentID, []byte(content)))
	return store, filepath.Join(directory, documentID.String())
}

func TestReadDocumentReturnsWhatWasWritten(t *testing.T) {
	store, _ := writeDocument(t)

	actual, err := store.ReadDocument(documentID)

	require.NoError(t, err)
	assert.Equal(t, content, string(actual))
}

func TestStoredFileHoldsNoPlaintext(t *testing.T) {
	_, path := writeDocument(t)

	stored, err := os.ReadFile(path)

	require.NoError(t, err)
	assert.NotContains(t, string(stored), "identity")
}

func TestReadDocumentFailsWithAnotherSecret(t *testing.T) {
	_, path := writeDocument(t)
	otherStore, err := document.NewDirectoryStore(filepath.Dir(path), []byte("second secret"))
	require.NoError(t, err)

	_, err = otherStore.ReadDocument(documentID)

	assert.ErrorContains(t, err, "DOCUMENT_SECRET")
}

func TestReadDocumentRejectsARenamedFile(t *testing.T) {
	store, path := writeDocument(t)
	otherID := uuid.New()
	require.NoError(t, os.Rename(path, filepath.Join(filepath.Dir(path), otherID.String())))

	_, err := store.ReadDocument(otherID)

	assert.ErrorContains(t, err, "decrypt document")
}
