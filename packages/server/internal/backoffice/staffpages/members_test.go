package staffpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

var invitationFields = apitest.Fields{"name": "Rui Tavares", "email": "Rui@Example.com", "role": "operator"}

func TestInvitationShowsAnEnrolmentLink(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)

	page := administrator.SubmitForm("/staff", "staff.invite", invitationFields)

	assert.Regexp(t, `http://localhost:8081/backoffice/enrol/\w{26}`, page.Text)
}

func TestInvitationRejectsAnActiveMembersEmail(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)
	administrator.SubmitForm("/staff", "staff.invite", invitationFields)

	page := administrator.SubmitForm("/staff", "staff.invite", apitest.Fields{"name": "Rui", "email": " rui@example.com", "role": "operator"})

	assert.Equal(t, "staff_email_in_use", page.ErrorCode)
}

func TestDeactivationEndsTheMembersSession(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)

	server.CreateStaff(staff.RoleAdministrator).SubmitForm("/staff/"+operator.ID.String(), "staff.deactivate", nil).RequireRedirect()

	assert.Equal(t, "/backoffice/sign-in", operator.GetPage("").Header.Get("Location"))
}

func TestAdministratorCannotDeactivateThemselves(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)

	page := administrator.SubmitForm("/staff/"+administrator.ID.String(), "staff.deactivate", nil)

	assert.Equal(t, "staff_self_deactivation", page.ErrorCode)
}

func TestAuditLogShowsAnActionWithItsFields(t *testing.T) {
	administrator := apitest.NewServer(t).CreateStaff(staff.RoleAdministrator)
	administrator.SubmitForm("/staff", "staff.invite", invitationFields)

	page := administrator.GetPage("/audit-log")

	assert.Contains(t, page.Text, "Helena Duarte Staff member invited /staff email: Rui@Example.com · name: Rui Tavares · role: operator")
}
