package investmentpages_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

func submitProduct(operator *apitest.StaffClient, overrides apitest.Fields) apitest.PageResponse {
	fields := apitest.Fields{
		"name": "Fundo Crédito Agro", "code": "fcagro", "instrument": "fund", "risk": "3", "minimum": "1.000,00", "settlementDays": "30", "unitPrice": "2,5",
	}
	maps.Copy(fields, overrides)
	return operator.SubmitForm("/investment-products/new", "investment_product.create", fields)
}

func submitCDIRate(operator *apitest.StaffClient, effectiveOn, annualPct string) apitest.PageResponse {
	return operator.SubmitForm("/cdi-rates", "cdi_rate.publish", apitest.Fields{"effectiveOn": effectiveOn, "annualPct": annualPct})
}

func listCatalogue(server *apitest.Server) []api.InvestmentProduct {
	return apitest.DecodeBody[api.InvestmentCatalogue](server.CreateCustomer().Get("/products")).Products
}

func TestAdvisorCannotOpenTheInvestmentPages(t *testing.T) {
	advisor := apitest.NewServer(t).CreateStaff(staff.RoleAdvisor)

	assert.Equal(t, "staff_role_forbidden", advisor.GetPage("/investment-prices").ErrorCode)
}

func TestCreatedProductIsListed(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	submitProduct(operator, nil).RequireRedirect()

	assert.Contains(t, operator.GetPage("/investment-products").Text, "Fundo Crédito Agro FCAGRO · Fund Open 3 R$1,000.00 2.50")
}

func TestStockAlwaysSettlesInTwoBusinessDays(t *testing.T) {
	server := apitest.NewServer(t)

	submitProduct(server.CreateStaff(staff.RoleOperator), apitest.Fields{"instrument": "stock", "settlementDays": ""}).RequireRedirect()

	assert.Equal(t, 2, listCatalogue(server)[0].SettlementDays)
}

func TestInvalidProductIsRefusedWithItsCause(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)
	submitProduct(operator, apitest.Fields{"code": "TAKEN"}).RequireRedirect()
	testCases := []struct {
		name      string
		overrides apitest.Fields
		expected  string
	}{
		{"code in use", apitest.Fields{"code": "taken"}, "Another product already has this code."},
		{"code with a space", apitest.Fields{"code": "FC AGRO"}, "Use 3 to 12 letters and digits"},
		{"risk above 5", apitest.Fields{"risk": "6"}, "The maximum is 5."},
		{"zero price", apitest.Fields{"unitPrice": "0"}, "The price must be from R$0.01"},
		{"zero percentage of the CDI", apitest.Fields{"instrument": "cdb", "cdiPct": "0"}, "must be above 0 and at most 300"},
		{"fixed income with no CDI rate", apitest.Fields{"instrument": "cdb", "cdiPct": "100"}, "Publish a CDI rate for today"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Contains(t, submitProduct(operator, testCase.overrides).Text, testCase.expected)
		})
	}
}

func TestOperatorClosesAProduct(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)
	submitProduct(operator, nil).RequireRedirect()
	path := "/investment-products/" + listCatalogue(server)[0].ID.String()

	operator.SubmitForm(path, "investment_product.update", apitest.Fields{"name": "Fundo Agro", "risk": "3", "minimum": "500"}).RequireRedirect()

	assert.Contains(t, operator.GetPage(path).Text, "Fundo Agro Closed")
}

func TestPublishedCDIRateShowsItsDailyRate(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	submitCDIRate(operator, "2027-01-08", "13,65 %").RequireRedirect()

	assert.Contains(t, operator.GetPage("/cdi-rates").Text, "8 Jan 2027 13.65 0.050788")
}

func TestTodaysCDIRateCanBeCorrected(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)
	submitCDIRate(operator, "2027-01-08", "31.65").RequireRedirect()

	submitCDIRate(operator, "2027-01-08", "13.65").RequireRedirect()

	assert.NotContains(t, operator.GetPage("/cdi-rates").Text, "31.65")
}

func TestCDIRateCannotBeBackdated(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	assert.Equal(t, "cdi_rate_backdated", submitCDIRate(operator, "2027-01-07", "13.65").ErrorCode)
}

func TestCDIRateWithoutItsDecimalSeparatorIsRefused(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	assert.Equal(t, "cdi_rate_out_of_range", submitCDIRate(operator, "2027-01-08", "1365").ErrorCode)
}
