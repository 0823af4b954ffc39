package paymentpages_test

import (
	"strings"
	"testing"

	"porteira/server/internal/apitest"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

// backOfficeFixture is two operators and a customer who has R$500.00.
type backOfficeFixture struct {
	*apitest.Server
	operator, secondOperator *apitest.StaffClient
	customer                 *apitest.Customer
}

func createFixture(t *testing.T) backOfficeFixture {
	server := apitest.NewServer(t)
	return backOfficeFixture{
		Server:         server,
		operator:       server.CreateStaff(staff.RoleOperator),
		secondOperator: server.CreateStaff(staff.RoleOperator),
		customer:       server.CreateCustomer(apitest.WithBalanceCents(500_00), apitest.WithLegalName("Marta Albuquerque")),
	}
}

func getRedirectPath(response apitest.PageResponse) string {
	response.RequireRedirect()
	return strings.TrimPrefix(response.Header.Get("Location"), backoffice.BasePath)
}
