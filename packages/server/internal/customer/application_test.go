package customer_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/calendar"
)

func buildApplicationRequest(client *apitest.Client, overrides apitest.Fields) apitest.Request {
	return client.BuildEnrolmentUpload("/customers", apitest.BuildApplicationFields(overrides), apitest.SamplePhoto, fake.NewAuthenticator())
}

func getApplication(applicant *apitest.Customer) api.AccountApplication {
	return apitest.DecodeBody[api.AccountApplication](applicant.Get("/application"))
}

func TestApplicationCreatesAPendingCustomerFromPastedValues(t *testing.T) {
	server := apitest.NewServer(t)

	applicant := server.NewClient().SubmitApplication(apitest.Fields{
		"taxId": " 123.456.789-09", "legalName": " Denise\u00a0 Carvalho ", "phone": "+55 66 99900-0233",
	})

	assert.Equal(t, api.AccountApplication{
		Customer:    api.SessionCustomer{ID: applicant.ID, TaxID: "12345678909", Kind: "individual", LegalName: "Denise Carvalho", Status: "pending_review"},
		BirthDate:   calendar.NewDate(1984, 3, 21),
		Phone:       "+5566999000233",
		Activity:    "cattle",
		SubmittedAt: apitest.ParseTime(t, "2027-01-08 10:00"),
	}, getApplication(applicant))
}

func TestApplicationWithAnAlphanumericCNPJCreatesACompany(t *testing.T) {
	client := apitest.NewServer(t).NewClient()

	applicant := client.SubmitApplication(apitest.Fields{"taxId": "47.agr.265/0001-90", "legalName": "Agrocerrado", "birthDate": "2027-01-08"})

	assert.Equal(t, api.CustomerKindCompany, applicant.Kind)
}

func TestApplicationNamesTheInvalidField(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	for _, testCase := range []struct{ field, value, expected string }{
		{"legalName", "Denise", "Enter the full name, as on the document."},
		{"legalName", "123 456", "Enter the full name, as on the document."},
		{"legalName", strings.Repeat("Ana ", 40), "Use at most 140 characters."},
		{"birthDate", "2009-01-09", "You must be 18 or older to open an account."},
		{"birthDate", "2027-01-09", "This date is in the future."},
		{"birthDate", "1884-03-21", "This date is too long ago. Check the year."},
		{"birthDate", "1984-02-30", "This value is not valid."},
		{"phone", "(66) 3531-0233", "Enter a Brazilian mobile number with its area code."},
		{"activity", "fishing", "This value is not valid."},
		{"challengeId", "", "This value is not valid."},
	} {
		response := client.SendRequest(buildApplicationRequest(client, apitest.Fields{testCase.field: testCase.value}))

		assert.Equal(t, apitest.Fields{testCase.field: testCase.expected}, response.ErrorFields)
	}
}

func TestApplicationRejectsANULCharacter(t *testing.T) {
	client := apitest.NewServer(t).NewClient()

	response := client.SendRequest(buildApplicationRequest(client, apitest.Fields{"legalName": "Denise\x00 Carvalho"}))

	assert.Equal(t, "invalid_character", response.ErrorCode)
}

func TestPreviewAcceptsAnIndividualFromTheEighteenthBirthday(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	for birthDate, expectedStatus := range map[string]int{"2009-01-08": http.StatusNoContent, "2009-01-09": http.StatusUnprocessableEntity} {
		response := client.Post("/customers/preview", apitest.Object{"taxId": "12345678909", "legalName": "Denise Carvalho", "birthDate": birthDate})

		assert.Equal(t, expectedStatus, response.Status, birthDate)
	}
}

func TestRepeatedUploadsCreateOneApplication(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	request := buildApplicationRequest(client, nil)

	responses := apitest.RunConcurrently(5, func(int) apitest.Response { return client.SendRequest(request) })

	assert.Equal(t, map[string]int{"ok": 1, "application_already_submitted": 4}, apitest.CountOutcomes(responses))
}

func TestApplicantWhoseResponseWasLostSignsInWithTheNewPasskey(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	applicant := client.SubmitApplication(nil)

	session := apitest.DecodeBody[api.SessionToken](client.SignIn(applicant.TaxID, applicant.Authenticator))

	assert.Equal(t, applicant.ID, session.Customer.ID)
}

func TestEnrolmentChallengeLastsThirtyMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewClient()
	for delay, expectedCode := range map[time.Duration]string{29 * time.Minute: "", 30 * time.Minute: "passkey_enrolment_failed"} {
		request := buildApplicationRequest(client, nil)
		server.SessionClock.AdvanceTime(delay)

		assert.Equal(t, expectedCode, client.SendRequest(request).ErrorCode, delay)
	}
}

func TestApplicantWithACustomersTaxIDReachesNothingOfTheirs(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(500_00), apitest.WithLegalName("Marta Albuquerque"))
	impostor := server.NewClient().SubmitApplication(apitest.Fields{"taxId": holder.TaxID})

	impostor.Token = apitest.DecodeBody[api.SessionToken](impostor.SignIn(holder.TaxID, impostor.Authenticator)).Token

	assert.Equal(t, "Denise Carvalho", getApplication(impostor).Customer.LegalName)
	for _, path := range []string{"/account", "/home", "/recoveries", "/transactions", "/transactions/" + holder.ListTransactions()[0].ID.String()} {
		assert.Equal(t, "customer_not_active", impostor.Get(path).ErrorCode, path)
	}
}

func TestPendingCustomerCannotMoveMoney(t *testing.T) {
	server := apitest.NewServer(t)
	applicant := server.NewClient().SubmitApplication(nil)

	response := applicant.Post("/transfers", apitest.Object{"type": "pix", "pixKey": server.CreateCustomer().TaxID, "amountCents": 1})

	assert.Equal(t, "customer_not_active", response.ErrorCode)
}
