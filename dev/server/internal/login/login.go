// Package login reads and writes test logins in the format of dev/logins.json.
package login

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"github.com/go-webauthn/webauthn/protocol"

	"porteira/server/internal/apitest/fake"
)

// Login is a customer's tax ID and private passkey.
type Login struct {
	ID            string                    `json:"id"`
	LegalName     string                    `json:"legalName"`
	TaxID         string                    `json:"taxId"`
	CredentialID  protocol.URLEncodedBase64 `json:"credentialId"`
	UserHandle    protocol.URLEncodedBase64 `json:"userHandle"`
	PrivateKeyJWK JWK                       `json:"privateKeyJwk"`
}

// JWK is a P-256 private key (RFC 7518, section 6.2).
type JWK struct {
	KeyType string                    `json:"kty"`
	Curve   string                    `json:"crv"`
	X       protocol.URLEncodedBase64 `json:"x"`
	Y       protocol.URLEncodedBase64 `json:"y"`
	D       protocol.URLEncodedBase64 `json:"d"`
}

// ReadLogins returns the logins of a file by ID.
func ReadLogins(path string) (map[string]Login, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read test logins (run from dev/server): %w", err)
	}
	var logins []Login
	if err := json.Unmarshal(content, &logins); err != nil {
		return nil, fmt.Errorf("parse path=%s: %w", path, err)
	}
	loginsByID := map[string]Login{}
	for _, login := range logins {
		loginsByID[login.ID] = login
	}
	return loginsByID, nil
}

// ExportPasskey returns a login that holds only the passkey of authenticator.
func ExportPasskey(authenticator *fake.Authenticator) (Login, error) {
	scalar, scalarErr := authenticator.PrivateKey.Bytes()
	point, pointErr := authenticator.PrivateKey.PublicKey.Bytes()
	if err := errors.Join(scalarErr, pointErr); err != nil {
		return Login{}, err
	}
	return Login{
		CredentialID:  authenticator.CredentialID,
		UserHandle:    authenticator.UserHandle,
		PrivateKeyJWK: JWK{KeyType: "EC", Curve: "P-256", X: point[1:33], Y: point[33:], D: scalar},
	}, nil
}

// ToAuthenticator returns an authenticator that holds the login's passkey.
func (l Login) ToAuthenticator() (authenticator *fake.Authenticator, err error) {
	authenticator = fake.NewAuthenticator()
	authenticator.CredentialID, authenticator.UserHandle = l.CredentialID, l.UserHandle
	authenticator.PrivateKey, err = ecdsa.ParseRawPrivateKey(elliptic.P256(), l.PrivateKeyJWK.D)
	return authenticator, err
}
