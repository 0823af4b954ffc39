package auth

import (
	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
)

// Credential is the public half of a passkey. Tables that store passkeys embed its columns.
type Credential struct {
	CredentialID []byte
	UserHandle   []byte
	PublicKey    []byte // COSE_Key
	Flags        uint8  // The authenticator data's flag byte.
	SignCount    uint32
}

func newCredential(source *webauthn.Credential, userHandle []byte) Credential {
	return Credential{
		CredentialID: source.ID,
		UserHandle:   userHandle,
		PublicKey:    source.PublicKey,
		Flags:        uint8(source.Flags.ProtocolValue()),
		SignCount:    source.Authenticator.SignCount,
	}
}

func (c Credential) toUser() webAuthnUser {
	return webAuthnUser{handle: c.UserHandle, credentials: []webauthn.Credential{{
		ID:            c.CredentialID,
		PublicKey:     c.PublicKey,
		Flags:         webauthn.NewCredentialFlags(protocol.AuthenticatorFlags(c.Flags)),
		Authenticator: webauthn.Authenticator{SignCount: c.SignCount},
	}}}
}

type webAuthnUser struct {
	handle      []byte
	displayName string
	credentials []webauthn.Credential
}

func (u webAuthnUser) WebAuthnID() []byte                         { return u.handle }
func (u webAuthnUser) WebAuthnName() string                       { return u.displayName }
func (u webAuthnUser) WebAuthnDisplayName() string                { return u.displayName }
func (u webAuthnUser) WebAuthnCredentials() []webauthn.Credential { return u.credentials }
