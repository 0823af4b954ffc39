package customer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/customer"
)

func createRejectedApplicant(server *apitest.Server) *apitest.Customer {
	applicant := server.NewClient().SubmitApplication(nil)
	require.NoError(server.T, customer.RejectApplication(server.DB, applicant.ID, "The photo is blurred."))
	return applicant
}

func buildResubmission(applicant *apitest.Customer, overrides apitest.Fields) apitest.Request {
	files := map[string][]byte{"document": apitest.SamplePhoto}
	return applicant.BuildMultipartRequest(http.MethodPut, "/application", apitest.BuildApplicationFields(overrides), files)
}

func TestResubmissionReturnsTheCorrectedApplicationToReview(t *testing.T) {
	applicant := createRejectedApplicant(apitest.NewServer(t))

	applicant.SendRequest(buildResubmission(applicant, apitest.Fields{"legalName": "Denise de Carvalho"})).RequireSuccess()

	application := getApplication(applicant)
	assert.Equal(t, api.CustomerStatusPendingReview, application.Customer.Status)
	assert.Equal(t, "Denise de Carvalho", application.Customer.LegalName)
}

func TestResubmissionCannotChangeTheTaxID(t *testing.T) {
	applicant := createRejectedApplicant(apitest.NewServer(t))

	applicant.SendRequest(buildResubmission(applicant, apitest.Fields{"taxId": "12345678909"})).RequireSuccess()

	assert.Equal(t, applicant.TaxID, getApplication(applicant).Customer.TaxID)
}

func TestResubmissionDeletesTheReplacedDocument(t *testing.T) {
	server := apitest.NewServer(t)
	applicant := createRejectedApplicant(server)

	applicant.SendRequest(buildResubmission(applicant, nil)).RequireSuccess()

	assert.Equal(t, 1, countDocuments(server))
}

func TestRetriedResubmissionReturnsTheFirstResult(t *testing.T) {
	applicant := createRejectedApplicant(apitest.NewServer(t))
	request := buildResubmission(applicant, nil)
	expected := apitest.DecodeBody[api.AccountApplication](applicant.SendRequest(request))

	actual := apitest.DecodeBody[api.AccountApplication](applicant.SendRequest(request))

	assert.Equal(t, expected, actual)
}

func TestPendingApplicationCannotBeChanged(t *testing.T) {
	applicant := apitest.NewServer(t).NewClient().SubmitApplication(nil)

	response := applicant.SendRequest(buildResubmission(applicant, nil))

	assert.Equal(t, "application_already_submitted", response.ErrorCode)
}
