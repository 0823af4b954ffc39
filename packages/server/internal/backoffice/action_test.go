package backoffice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

func buildInvitation(administrator *apitest.StaffClient, name, email string) apitest.Request {
	return administrator.BuildFormRequest("/staff", "staff.invite", apitest.Fields{"name": name, "email": email, "role": "advisor"}, nil)
}

func countAuditEvents(t *testing.T, server *apitest.Server) (eventCount int64) {
	require.NoError(t, server.DB.Model(&staff.AuditEvent{}).Count(&eventCount).Error)
	return eventCount
}

func TestFormSubmittedTwiceActsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	administrator := server.CreateStaff(staff.RoleAdministrator)
	request := buildInvitation(administrator, "Rui", "rui@example.com")
	administrator.SendRequest(request).RequireSuccess()

	administrator.SendRequest(request).RequireRedirect()

	assert.Equal(t, int64(1), countAuditEvents(t, server))
}

func TestRefusedActionLeavesNoAuditEvent(t *testing.T) {
	server := apitest.NewServer(t)
	administrator := server.CreateStaff(staff.RoleAdministrator)

	administrator.SendRequest(buildInvitation(administrator, "Rui", "not an address"))

	assert.Zero(t, countAuditEvents(t, server))
}

func TestRefusedFormKeepsTheTypedTextEscaped(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)

	page := administrator.SendRequest(buildInvitation(administrator, `"><b>Rui</b>`, "not an address"))

	assert.Contains(t, string(page.Body), `value="&#34;&gt;&lt;b&gt;Rui&lt;/b&gt;"`)
}

func TestFormWithANULCharacterIsRefused(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)

	page := administrator.SendRequest(buildInvitation(administrator, "Rui\x00", "rui@example.com"))

	assert.Equal(t, "invalid_character", page.ErrorCode)
}

func TestFormFromAnotherSiteIsRefused(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)
	request := buildInvitation(administrator, "Rui", "rui@example.com")
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	assert.Equal(t, "cross_origin_request", administrator.SendRequest(request).ErrorCode)
}
