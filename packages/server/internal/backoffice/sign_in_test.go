package backoffice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

func inviteOperator(t *testing.T, server *apitest.Server) (invitationPath string) {
	invitation, err := server.Staff.InviteMember(server.DB, "Rui Tavares", "rui@example.com", staff.RoleOperator)
	require.NoError(t, err)
	return backoffice.BuildInvitationURL("", invitation)
}

func signInStaff(client *apitest.Client, authenticator *fake.Authenticator) apitest.Response {
	challenge := apitest.DecodeBody[api.Challenge](client.Post("/backoffice/sign-in/challenge", nil))
	return client.Post("/backoffice/sign-in", client.AnswerChallenge(challenge, authenticator))
}

func TestEnrolledPasskeySignsIn(t *testing.T) {
	server, authenticator := apitest.NewServer(t), fake.NewAuthenticator()
	server.NewClient().EnrolStaff(inviteOperator(t, server), authenticator)

	response := signInStaff(server.NewClient(), authenticator)

	assert.Regexp(t, `^porteira_staff=\w+; Path=/backoffice; HttpOnly; SameSite=Lax$`, response.Header.Get("Set-Cookie"))
}

func TestInvitationWorksOnce(t *testing.T) {
	server := apitest.NewServer(t)
	invitationPath := inviteOperator(t, server)
	server.NewClient().EnrolStaff(invitationPath, fake.NewAuthenticator())

	assert.Equal(t, "staff_invitation_invalid", server.NewClient().Post(invitationPath+"/challenge", nil).ErrorCode)
}

func TestInvitationExpiresAfter24Hours(t *testing.T) {
	server := apitest.NewServer(t)
	invitationPath := inviteOperator(t, server)

	server.SessionClock.AdvanceTime(24 * time.Hour)

	assert.Equal(t, http.StatusGone, server.NewClient().Get(invitationPath).Status)
}

func TestDeactivatedMemberCannotSignIn(t *testing.T) {
	server, authenticator := apitest.NewServer(t), fake.NewAuthenticator()
	server.NewClient().EnrolStaff(inviteOperator(t, server), authenticator)
	require.NoError(t, server.DB.Exec("UPDATE staff_members SET deactivated_at = now()").Error)

	assert.Equal(t, "staff_passkey_rejected", signInStaff(server.NewClient(), authenticator).ErrorCode)
}

func TestCustomerPasskeyDoesNotSignInAsStaff(t *testing.T) {
	server := apitest.NewServer(t)

	assert.Equal(t, "staff_passkey_rejected", signInStaff(server.NewClient(), server.CreateCustomer().Authenticator).ErrorCode)
}
