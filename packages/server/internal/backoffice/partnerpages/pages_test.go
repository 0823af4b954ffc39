package partnerpages_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/partner"
	"porteira/server/internal/staff"
)

func buildPartnerFields(overrides apitest.Fields) apitest.Fields {
	fields := apitest.Fields{"name": "Leilões Boi Forte", "kind": "auction_house", "region": "Goiás", "taxId": "12.345.678/0001-95", "pixKey": "12345678000195", "isActive": "on"}
	maps.Copy(fields, overrides)
	return fields
}

func listPartners(server *apitest.Server) []api.Partner {
	return apitest.DecodeBody[[]api.Partner](server.CreateCustomer().Get("/partners"))
}

// updateNewPartner creates a partner, submits its form with overrides and returns the stored row.
func updateNewPartner(server *apitest.Server, overrides apitest.Fields) partner.Partner {
	created, err := fixture.CreatePartner(server.DB, partner.Partner{})
	require.NoError(server.T, err)
	server.CreateStaff(staff.RoleOperator).SubmitForm("/partners/"+created.ID.String(), "partner.update", buildPartnerFields(overrides)).RequireRedirect()
	updated, err := partner.GetPartner(server.DB, created.ID)
	require.NoError(server.T, err)
	return updated
}

func TestCreatedPartnerIsListedInTheApp(t *testing.T) {
	server := apitest.NewServer(t)

	server.CreateStaff(staff.RoleOperator).SubmitForm("/partners", "partner.create", buildPartnerFields(nil)).RequireRedirect()

	assert.Equal(t, "Leilões Boi Forte", listPartners(server)[0].Name)
}

func TestAssociationNeedsNoPaymentDetails(t *testing.T) {
	updated := updateNewPartner(apitest.NewServer(t), apitest.Fields{"kind": "association", "taxId": "", "pixKey": ""})

	assert.Empty(t, updated.PixKey)
}

func TestPartnerFormExplainsAnInvalidField(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	for _, testCase := range []struct{ name, value, expected string }{
		{"websiteUrl", "http://example.com", "Enter a secure address"},
		{"websiteUrl", "javascript:alert(1)", "Enter a secure address"},
		{"websiteUrl", "https://porteira.example@example.com", "Enter a secure address"},
		{"websiteUrl", "https://", "Enter a secure address"},
		{"websiteUrl", "boi forte.example.com", "Enter a secure address"},
		{"taxId", "", "Fill in this field."},
		{"taxId", "12.345.678/0001-96", "This CPF or CNPJ is not valid."},
		{"pixKey", "", "Fill in this field."},
		{"pixKey", "12345", "Enter a CPF, CNPJ, mobile number, e-mail or random key."},
		{"pixKey", "65999900026", "This can be a CPF or a mobile number."},
		{"region", "Atlântida", "This value is not valid."},
	} {
		page := operator.SubmitForm("/partners", "partner.create", buildPartnerFields(apitest.Fields{testCase.name: testCase.value}))

		assert.Contains(t, page.Text, testCase.expected, "name=%s value=%s", testCase.name, testCase.value)
	}
}

func TestWebsiteIsStoredAsAnHTTPSAddress(t *testing.T) {
	server := apitest.NewServer(t)

	for _, text := range []string{"example.com/leiloes", " HTTPS://example.com/leiloes\u200b "} {
		assert.Equal(t, "https://example.com/leiloes", updateNewPartner(server, apitest.Fields{"websiteUrl": text}).WebsiteURL)
	}
}

func TestPixKeyIsStoredInItsNormalForm(t *testing.T) {
	updated := updateNewPartner(apitest.NewServer(t), apitest.Fields{"pixKey": "(66) 99900-0142"})

	assert.Equal(t, "+5566999000142", updated.PixKey)
}

func TestPartnerPagePunctuatesACPFKey(t *testing.T) {
	server := apitest.NewServer(t)
	updated := updateNewPartner(server, apitest.Fields{"pixKey": "659.999.000-26"})

	page := server.CreateStaff(staff.RoleOperator).GetPage("/partners/" + updated.ID.String())

	assert.Contains(t, string(page.Body), `value="659.999.000-26"`)
}

func TestInactivePartnerIsHiddenFromTheApp(t *testing.T) {
	server := apitest.NewServer(t)

	updateNewPartner(server, apitest.Fields{"isActive": ""})

	assert.Empty(t, listPartners(server))
}

func TestInactivePartnerKeepsItsPage(t *testing.T) {
	server := apitest.NewServer(t)
	inactive := updateNewPartner(server, apitest.Fields{"isActive": ""})

	page := server.CreateStaff(staff.RoleOperator).GetPage("/partners/" + inactive.ID.String())

	assert.Contains(t, page.Text, "Leilões Boi Forte Inactive")
}

func TestUnknownPartnerCannotBeUpdated(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)

	page := operator.SubmitForm("/partners/"+uuid.NewString(), "partner.update", buildPartnerFields(nil))

	assert.Equal(t, "not_found", page.ErrorCode)
}

func TestAdvisorCannotCreateAPartner(t *testing.T) {
	advisor := apitest.NewServer(t).CreateStaff(staff.RoleAdvisor)

	assert.Equal(t, "staff_role_forbidden", advisor.SubmitForm("/partners", "partner.create", buildPartnerFields(nil)).ErrorCode)
}
