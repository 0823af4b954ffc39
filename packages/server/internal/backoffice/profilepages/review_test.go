package profilepages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/payment"
	"porteira/server/internal/pix"
	"porteira/server/internal/profile"
	"porteira/server/internal/staff"
)

var approvalFields = apitest.Fields{"hasCalled": "on"}

// reviewFixture is a customer's pending change to (65) 99900-0311, and an operator.
type reviewFixture struct {
	server   *apitest.Server
	holder   *apitest.Customer
	operator *apitest.StaffClient
	path     string
}

func newReviewFixture(t *testing.T) reviewFixture {
	server := apitest.NewServer(t)
	review := reviewFixture{server: server, holder: server.CreateCustomer(), operator: server.CreateStaff(staff.RoleOperator)}
	review.path = review.requestChange("65999000311")
	return review
}

// requestChange returns the path of the new request's page.
func (f reviewFixture) requestChange(typedPhone string) string {
	f.holder.PostConfirmed("/profile/phone-change", apitest.Object{"phone": typedPhone}).RequireSuccess()
	var change profile.PhoneChange
	require.NoError(f.server.T, profile.SelectPendingPhoneChanges(f.server.DB).Take(&change).Error)
	return "/phone-changes/" + change.ID.String()
}

func (f reviewFixture) getProfile() api.Profile {
	return apitest.DecodeBody[api.Profile](f.holder.Get("/profile"))
}

func TestQueueListsAPendingChange(t *testing.T) {
	review := newReviewFixture(t)

	assert.Contains(t, review.operator.GetPage("/phone-changes").Text, "(65) 99900-0311")
}

func TestDashboardCountsPendingChanges(t *testing.T) {
	review := newReviewFixture(t)

	assert.Contains(t, review.operator.GetPage("").Text, "Phone changes 1")
}

func TestAdvisorCannotApproveAChange(t *testing.T) {
	review := newReviewFixture(t)

	page := review.server.CreateStaff(staff.RoleAdvisor).SubmitForm(review.path, "phone_change.approve", approvalFields)

	assert.Equal(t, http.StatusForbidden, page.Status)
}

func TestApprovalReplacesTheNumber(t *testing.T) {
	review := newReviewFixture(t)

	review.operator.SubmitForm(review.path, "phone_change.approve", approvalFields).RequireRedirect()

	assert.Equal(t, "+5565999000311", review.getProfile().Phone)
}

func TestApprovalDeletesTheOldNumbersPixKey(t *testing.T) {
	review := newReviewFixture(t)
	_, err := payment.StorePixKey(review.server.DB, review.holder.AccountID, pix.Key{Type: pix.KeyTypePhone, Value: review.holder.Phone})
	require.NoError(t, err)

	review.operator.SubmitForm(review.path, "phone_change.approve", approvalFields).RequireRedirect()

	response := review.server.CreateCustomer().Post("/pix/resolve", apitest.Object{"pixKeyOrBrCode": review.holder.Phone})
	assert.Nil(t, apitest.DecodeBody[api.PixResolution](response).Recipient)
}

func TestApprovalNeedsTheCall(t *testing.T) {
	review := newReviewFixture(t)

	page := review.operator.SubmitForm(review.path, "phone_change.approve", nil)

	assert.Contains(t, page.Text, "Call the new number before approving.")
}

func TestReplacedRequestCannotBeApproved(t *testing.T) {
	review := newReviewFixture(t)
	review.requestChange("65999000322")

	page := review.operator.SubmitForm(review.path, "phone_change.approve", approvalFields)

	assert.Equal(t, "phone_change_not_pending", page.ErrorCode)
}

func TestRejectionGivesTheCustomerItsReason(t *testing.T) {
	review := newReviewFixture(t)

	review.operator.SubmitForm(review.path, "phone_change.reject", apitest.Fields{"reason": "Nobody answered."}).RequireRedirect()

	assert.Equal(t, "Nobody answered.", review.getProfile().PhoneChange.RejectionReason)
}

func TestRejectionNeedsAReason(t *testing.T) {
	review := newReviewFixture(t)

	assert.Equal(t, "validation_failed", review.operator.SubmitForm(review.path, "phone_change.reject", nil).ErrorCode)
}

func TestReviewWarnsOfAnotherCustomersNumber(t *testing.T) {
	review := newReviewFixture(t)
	path := review.requestChange(review.server.CreateCustomer(apitest.WithLegalName("Jonas Ribeiro")).Phone)

	assert.Contains(t, review.operator.GetPage(path).Text, "The new number also belongs to the customer Jonas Ribeiro.")
}
