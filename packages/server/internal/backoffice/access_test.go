package backoffice_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"porteira/server/internal/apitest"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/locale"
	"porteira/server/internal/staff"
)

// visitRoutes runs checkRoute for every staff route, with an unknown ID in its path.
func visitRoutes(server *apitest.Server, checkRoute func(role staff.Role, route backoffice.Route, path string)) {
	for _, section := range server.ListSections() {
		for _, route := range section.Routes {
			checkRoute(section.Role, route, strings.Replace(route.Path, ":id", uuid.NewString(), 1))
		}
	}
}

func createMemberPerRole(server *apitest.Server) map[staff.Role]*apitest.StaffClient {
	members := map[staff.Role]*apitest.StaffClient{}
	for _, role := range staff.Roles {
		members[role] = server.CreateStaff(role)
	}
	return members
}

func TestEachRoleIsRefusedOutsideItsPages(t *testing.T) {
	server := apitest.NewServer(t)
	members := createMemberPerRole(server)

	visitRoutes(server, func(allowedRole staff.Role, route backoffice.Route, path string) {
		for role, member := range members {
			if role == allowedRole {
				continue
			}
			assert.Equal(t, "staff_role_forbidden", member.GetPage(path).ErrorCode, "role=%s path=%s", role, path)
			for action := range route.Actions {
				assert.Equal(t, "staff_role_forbidden", member.SubmitForm(path, action, nil).ErrorCode, "role=%s action=%s", role, action)
			}
		}
	})
}

func TestCustomerTokenOpensNoStaffPage(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	client := apitest.StaffClient{Client: customer.Client, SessionToken: customer.Token}

	visitRoutes(server, func(_ staff.Role, _ backoffice.Route, path string) {
		assert.Equal(t, "/backoffice/sign-in", client.GetPage(path).Header.Get("Location"), path)
	})
}

func TestNoPageFailsOnUnknownIDsOrMalformedQueries(t *testing.T) {
	server := apitest.NewServer(t)
	members := createMemberPerRole(server)

	visitRoutes(server, func(role staff.Role, route backoffice.Route, path string) {
		for _, query := range []string{"", "?cursor=x&status=%00&q=%ff&search=%ff"} {
			assert.Less(t, members[role].GetPage(path+query).Status, http.StatusInternalServerError, path+query)
		}
		for action := range route.Actions {
			assert.Less(t, members[role].SubmitForm(path, action, nil).Status, http.StatusInternalServerError, action)
		}
	})
}

func TestEveryAuditActionHasAName(t *testing.T) {
	assertTranslated := func(action string) {
		assert.NotContains(t, locale.NewMessage("backoffice.audit."+action).Translate(t.Context()), "backoffice.audit")
	}

	visitRoutes(apitest.NewServer(t), func(_ staff.Role, route backoffice.Route, _ string) {
		for action := range route.Actions {
			assertTranslated(action)
		}
		if route.BuildFile != nil {
			assertTranslated(route.AuditAction)
		}
	})
}

func TestSessionEndsAfterEightHours(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)

	server.SessionClock.AdvanceTime(8 * time.Hour)

	assert.Equal(t, "/backoffice/sign-in", operator.GetPage("").Header.Get("Location"))
}

func TestPagesForbidInlineScripts(t *testing.T) {
	page := apitest.NewServer(t).CreateStaff(staff.RoleAdvisor).GetPage("")

	assert.Contains(t, page.Header.Get("Content-Security-Policy"), "script-src 'self';")
}
