package customerpages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

func startReview(t *testing.T) (server *apitest.Server, operator *apitest.StaffClient, applicant *apitest.Customer) {
	server = apitest.NewServer(t)
	return server, server.CreateStaff(staff.RoleOperator), server.NewClient().SubmitApplication(apitest.Fields{"taxId": "12345678909"})
}

func rejectApplication(operator *apitest.StaffClient, applicant *apitest.Customer, reason string) apitest.PageResponse {
	fields := apitest.Fields{"submittedAt": "2027-01-08T13:00:00Z", "reason": reason}
	return operator.SubmitForm("/applications/"+applicant.ID.String(), "application.reject", fields)
}

func TestQueueListsAnApplicationWithItsWait(t *testing.T) {
	server, operator, _ := startReview(t)
	server.SetTime("2027-01-08 10:25")

	assert.Contains(t, operator.GetPage("/applications").Text, "Denise Carvalho 123.456.789-09 (66) 99900-0233 Cattle 25 min")
}

func TestDashboardCountsWaitingApplications(t *testing.T) {
	server, operator, _ := startReview(t)
	server.SetTime("2027-01-08 13:00")

	assert.Contains(t, operator.GetPage("").Text, "Account applications 1 Oldest has waited 3 h")
}

func TestApprovalOpensAnEmptyAccount(t *testing.T) {
	_, operator, applicant := startReview(t)

	operator.ApproveApplication(applicant).RequireRedirect()

	assert.Zero(t, applicant.GetBalanceCents())
}

func TestApprovalNeedsTheCallToBeConfirmed(t *testing.T) {
	_, operator, applicant := startReview(t)

	page := operator.SubmitForm("/applications/"+applicant.ID.String(), "application.approve", apitest.Fields{"documentChecked": "on"})

	assert.Contains(t, page.Text, "spoke to the applicant Confirm this before approving.")
}

func TestApprovalRefusesATaxIDThatHasAnAccount(t *testing.T) {
	server, operator, applicant := startReview(t)
	server.CreateCustomer(apitest.WithTaxID(applicant.TaxID))

	assert.Equal(t, "tax_id_has_account", operator.ApproveApplication(applicant).ErrorCode)
}

func TestApprovalRefusesASubmissionThatTheOperatorDidNotSee(t *testing.T) {
	server, operator, applicant := startReview(t)
	staleApproval := operator.BuildApplicationApproval(applicant)
	rejectApplication(operator, applicant, "The photo is blurred.").RequireRedirect()
	server.SetTime("2027-01-08 10:05")
	files := map[string][]byte{"document": apitest.SamplePhoto}
	applicant.SendRequest(applicant.BuildMultipartRequest(http.MethodPut, "/application", apitest.BuildApplicationFields(nil), files)).RequireSuccess()

	assert.Equal(t, "customer_status_changed", operator.SendRequest(staleApproval).ErrorCode)
}

func TestReviewShowsOthersWithTheSameTaxID(t *testing.T) {
	server, operator, applicant := startReview(t)
	server.CreateCustomer(apitest.WithTaxID(applicant.TaxID), apitest.WithLegalName("Marta Albuquerque"))

	page := operator.GetPage("/applications/" + applicant.ID.String())

	assert.Regexp(t, "already has an account.*Marta Albuquerque 123.456.789-09", page.Text)
}

func TestApplicantReadsTheRejectionReason(t *testing.T) {
	_, operator, applicant := startReview(t)

	rejectApplication(operator, applicant, "The photo is blurred.").RequireRedirect()

	assert.Equal(t, "The photo is blurred.", apitest.DecodeBody[api.AccountApplication](applicant.Get("/application")).RejectionReason)
}

func TestRejectionNeedsAReason(t *testing.T) {
	_, operator, applicant := startReview(t)

	assert.Equal(t, "validation_failed", rejectApplication(operator, applicant, " ").ErrorCode)
}

func TestOperatorSeesTheUploadedDocument(t *testing.T) {
	_, operator, applicant := startReview(t)

	file := operator.GetPage("/customers/" + applicant.ID.String() + "/document")

	assert.Equal(t, "image/png", file.Header.Get("Content-Type"))
	assert.Equal(t, apitest.SamplePhoto, file.Body)
}

func TestDocumentViewIsAudited(t *testing.T) {
	server, operator, applicant := startReview(t)

	operator.GetPage("/customers/" + applicant.ID.String() + "/document")

	assert.Contains(t, server.CreateStaff(staff.RoleAdministrator).GetPage("/audit-log").Text, "Customer's document viewed")
}

func TestAdvisorCannotSeeADocument(t *testing.T) {
	server, _, applicant := startReview(t)

	page := server.CreateStaff(staff.RoleAdvisor).GetPage("/customers/" + applicant.ID.String() + "/document")

	assert.Equal(t, "staff_role_forbidden", page.ErrorCode)
}
