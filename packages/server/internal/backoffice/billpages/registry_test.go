package billpages_test

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

// R$1,170.00, due on 2027-01-08.
const bankLine = "74891.23450 00000.678904 00000.010108 1 16850000117000"

func buildFields(overrides apitest.Fields) apitest.Fields {
	fields := apitest.Fields{
		"digitableLine": bankLine, "payeeName": "Nutrição Campo Bom", "payeeTaxId": "12.abc.345/01de-35", "finePct": "2", "monthlyInterestPct": "1,5",
	}
	maps.Copy(fields, overrides)
	return fields
}

func registerBill(operator *apitest.StaffClient, overrides apitest.Fields) (billPath string) {
	response := operator.SubmitForm("/bills", "bill.register", buildFields(overrides))
	response.RequireRedirect()
	return strings.TrimPrefix(response.Header.Get("Location"), backoffice.BasePath)
}

func getPreview(server *apitest.Server) api.BillPreview {
	return apitest.DecodeBody[api.BillPreview](server.CreateCustomer().Post("/bills/preview", apitest.Object{"digitableLine": bankLine}))
}

func TestRegistrationDefaultsToTheValuesInTheBarcode(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	registerBill(operator, nil)

	assert.Contains(t, operator.GetPage("/bills").Text, "Nutrição Campo Bom 12.ABC.345/01DE-35 8 Jan 2027 R$1,170.00 Open")
}

func TestRegistrationExplainsAnInvalidField(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)
	for expected, overrides := range map[string]apitest.Fields{
		"we counted 3":                {"digitableLine": "748"},
		"The barcode says R$1,170.00": {"amount": "1.171,00"},
		"The maximum is 20%":          {"finePct": "200"},
		"CPF or CNPJ is not valid":    {"payeeTaxId": "123"},
	} {
		assert.Contains(t, operator.SubmitForm("/bills", "bill.register", buildFields(overrides)).Text, expected)
	}
}

func TestBillIsRegisteredOnce(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)
	registerBill(operator, nil)

	assert.Equal(t, "bill_already_registered", operator.SubmitForm("/bills", "bill.register", buildFields(nil)).ErrorCode)
}

func TestUpdateCanWaiveTheLateCharges(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)
	billPath := registerBill(operator, nil)
	server.SetTime("2027-01-23 10:00")

	operator.SubmitForm(billPath, "bill.update", buildFields(apitest.Fields{"finePct": "0", "monthlyInterestPct": "0"})).RequireRedirect()

	assert.Equal(t, int64(1_170_00), *getPreview(server).TotalCents)
}

func TestRemovedBillIsUnregistered(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)

	operator.SubmitForm(registerBill(operator, nil), "bill.remove", nil).RequireRedirect()

	assert.False(t, getPreview(server).IsRegistered)
}

func TestBillPageListsItsPayment(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.CreateStaff(staff.RoleOperator)
	billPath := registerBill(operator, nil)
	payer := server.CreateCustomer(apitest.WithBalanceCents(1_170_00))

	payer.PostConfirmed("/bills/pay", apitest.Object{"digitableLine": bankLine, "totalCents": 1_170_00}).RequireSuccess()

	assert.Contains(t, operator.GetPage(billPath).Text, "R$1,170.00 Paid")
}

func TestSearchListsOnlyTheMatchingBill(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)
	registerBill(operator, nil)
	registerBill(operator, apitest.Fields{
		"digitableLine": "836800000009667801230000000000123455678900010102", "payeeName": "Energia Rural", "payeeTaxId": "280.012.389-38",
	})
	for _, search := range []string{"NUTRICAO", "12ABC34501DE35", bankLine} {
		page := operator.GetPage("/bills?search=" + url.QueryEscape(search))

		assert.Contains(t, page.Text, "Nutrição Campo Bom")
		assert.NotContains(t, page.Text, "Energia Rural")
	}
}

func TestPayeeNameStaysText(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	billPath := registerBill(operator, apitest.Fields{"payeeName": "<b>x</b>"})

	assert.Contains(t, operator.GetPage(billPath).Text, "<b>x</b>")
}

func TestAdvisorCannotOpenTheRegistry(t *testing.T) {
	advisor := apitest.NewServer(t).CreateStaff(staff.RoleAdvisor)

	assert.Equal(t, http.StatusForbidden, advisor.GetPage("/bills").Status)
}
