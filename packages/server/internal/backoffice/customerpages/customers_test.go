package customerpages_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/phone"
	"porteira/server/internal/staff"
)

func searchCustomers(operator *apitest.StaffClient, text string) string {
	return operator.GetPage("/customers?query=" + url.QueryEscape(text)).Text
}

func TestSearchFindsOnlyTheNamedCustomer(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)
	holder := server.CreateCustomer(apitest.WithLegalName("Sebastião d'Ávila Nogueira"), apitest.WithTaxID("12345678909"))
	server.CreateCustomer(apitest.WithLegalName("Sebastiana Prado"))
	accountNumber := apitest.DecodeBody[api.Account](holder.Get("/account")).Number

	for _, text := range []string{
		"SEBASTIAO", "nog seb", "ávila", "d'avila", "123.456.789-09", "12345678909",
		phone.Format(holder.Phone), accountNumber, strings.ReplaceAll(accountNumber, "-", ""),
	} {
		pageText := searchCustomers(operator, text)

		assert.Contains(t, pageText, "Sebastião d'Ávila Nogueira", text)
		assert.NotContains(t, pageText, "Prado", text)
	}
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	_, operator, _ := startReview(t)

	for _, text := range []string{"%", "_", "!x | y:*", `'\`, "\x00z", "\xff", strings.Repeat("z", 5000)} {
		assert.Contains(t, searchCustomers(operator, text), "No customer found", text)
	}
}

func TestBlankSearchListsEveryCustomer(t *testing.T) {
	_, operator, _ := startReview(t)

	assert.Contains(t, searchCustomers(operator, ""), "Denise Carvalho")
}

func TestCustomerPageShowsTheAccount(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(500_00))

	page := server.CreateStaff(staff.RoleOperator).GetPage("/customers/" + holder.ID.String())

	assert.Regexp(t, `Balance R\$500.00 .* Cooperativa Vale Verde`, page.Text)
}

func TestCustomerPageShowsWhoDecidedWhat(t *testing.T) {
	_, operator, applicant := startReview(t)
	rejectApplication(operator, applicant, "The photo is blurred.").RequireRedirect()

	page := operator.GetPage("/customers/" + applicant.ID.String())

	assert.Contains(t, page.Text, "Helena Duarte Application rejected The photo is blurred.")
}
