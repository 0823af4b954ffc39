package consortiumpages_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/consortium"
	"porteira/server/internal/staff"
)

var groupFields = apitest.Fields{
	"name": "Gado 100", "category": "cattle", "creditValue": "R$ 100.000,00", "termMonths": "100", "adminFeePct": "15%", "reserveFundPct": "2",
	"slotsTotal": "50", "dueDay": "15", "firstDrawAt": "2027-01-20T19:00", "bidCutoffAt": "2027-01-19T18:00",
}

// scenario is an operator who has created a group of R$100,000, and its one member.
type scenario struct {
	*apitest.Server
	operator  *apitest.StaffClient
	groupPath string
	member    *apitest.Customer
	quota     api.Quota
}

func newScenario(t *testing.T) scenario {
	s := scenario{Server: apitest.NewServer(t)}
	s.operator = s.CreateStaff(staff.RoleOperator)
	s.groupPath = getRedirectPath(s.operator.SubmitForm("/groups", "group.create", groupFields))
	s.member = s.CreateCustomer(apitest.WithBalanceCents(5_000_00))
	s.quota = apitest.DecodeBody[api.Quota](s.member.PostConfirmed("/quotas", apitest.Object{"groupId": strings.TrimPrefix(s.groupPath, "/groups/")}))
	return s
}

func getRedirectPath(page apitest.PageResponse) string {
	page.RequireRedirect()
	return strings.TrimPrefix(page.Header.Get("Location"), backoffice.BasePath)
}

func (s scenario) awardQuota() {
	s.member.PostConfirmed("/bids", apitest.Object{"quotaId": s.quota.ID, "pct": "30", "embedded": true}).RequireSuccess()
	s.SetTime("2027-01-20 19:00")
	s.RunJobs()
}

// requestDisbursement returns a path that is both the API resource and the back-office page.
func (s scenario) requestDisbursement(invoiceCents int64) string {
	s.awardQuota()
	disbursement := apitest.DecodeBody[api.Disbursement](s.member.PostConfirmed("/disbursements", apitest.Object{
		"quotaId": s.quota.ID, "sellerKind": "dealer", "seller": "<b>Agro Norte</b>", "taxId": "12345678000195",
		"bankCode": "001", "branch": "1234", "accountNumber": "56789-0", "invoiceNumber": "4821", "invoiceCents": invoiceCents,
	}))
	return "/disbursements/" + disbursement.ID.String()
}

func (s scenario) requestAdvance(source, amount string) string {
	return getRedirectPath(s.operator.SubmitForm(s.groupPath, "advance.request", apitest.Fields{"source": source, "amount": amount, "reason": "Carta 1"}))
}

func (s scenario) getFirstDrawPath() string {
	var draw consortium.Draw
	require.NoError(s.T, s.DB.Order("draw_at").Take(&draw).Error)
	return "/draws/" + draw.ID.String()
}

func TestGroupListShowsACreatedGroup(t *testing.T) {
	page := newScenario(t).operator.GetPage("/groups")

	assert.Contains(t, page.Text, "Gado 100 Cattle R$100,000.00 1 / 50 20 Jan 2027, 19:00")
}

func TestGroupFormExplainsAnInvalidField(t *testing.T) {
	operator := apitest.NewServer(t).CreateStaff(staff.RoleOperator)
	cases := []struct{ name, value, expectedMessage string }{
		{"dueDay", "29", "The maximum is 28."},
		{"creditValue", "999,99", "The minimum is R$1,000.00."},
		{"adminFeePct", "51", "The maximum is 50."},
		{"firstDrawAt", "2027-01-30T19:00", "Choose a day from 1 to 28"},
		{"bidCutoffAt", "2027-01-20T19:00", "The cutoff must be in the future, and in the 14 days before the draw."},
		{"bidCutoffAt", "2027-01-07T19:00", "The cutoff must be in the future, and in the 14 days before the draw."},
	}
	for _, testCase := range cases {
		fields := maps.Clone(groupFields)
		fields[testCase.name] = testCase.value

		assert.Contains(t, operator.SubmitForm("/groups", "group.create", fields).Text, testCase.expectedMessage)
	}
}

func TestGroupPageShowsTheFundBalances(t *testing.T) {
	s := newScenario(t)

	assert.Contains(t, s.operator.GetPage(s.groupPath).Text, "Common fund R$1,000.00 Reserve fund R$20.00")
}

func TestArrearsListAMemberWithLateCharges(t *testing.T) {
	s := newScenario(t)
	s.SetTime("2027-03-02 10:00")

	assert.Contains(t, s.operator.GetPage(s.groupPath+"?view=arrears").Text, "Ana Ferreira Quota 1 Active 1 1 R$1,199.25")
}

func TestGroupPageListsHeldDraws(t *testing.T) {
	s := newScenario(t)
	s.awardQuota()

	assert.Contains(t, s.operator.GetPage(s.groupPath+"?view=draws").Text, "20 Jan 2027, 19:00 30% 1")
}

func TestDrawPageShowsTheAwards(t *testing.T) {
	s := newScenario(t)
	s.awardQuota()

	assert.Contains(t, s.operator.GetPage(s.getFirstDrawPath()).Text, "Quota 1 Bid")
}

func TestStaffCannotOpenADrawBeforeItIsHeld(t *testing.T) {
	s := newScenario(t)

	assert.Equal(t, 404, s.operator.GetPage(s.getFirstDrawPath()).Status)
}

func TestRequesterCannotApproveTheirOwnAdvance(t *testing.T) {
	s := newScenario(t)

	page := s.operator.SubmitForm(s.requestAdvance("bank", "50.000"), "advance.approve", nil)

	assert.Equal(t, "second_operator_required", page.ErrorCode)
}

func TestApprovedAdvanceReachesTheCommonFund(t *testing.T) {
	s := newScenario(t)

	s.CreateStaff(staff.RoleOperator).SubmitForm(s.requestAdvance("bank", "50.000"), "advance.approve", nil).RequireRedirect()

	assert.Contains(t, s.operator.GetPage(s.groupPath).Text, "Common fund R$51,000.00")
}

func TestAdvanceFromTheReserveCannotExceedIt(t *testing.T) {
	s := newScenario(t)
	s.awardQuota()

	page := s.CreateStaff(staff.RoleOperator).SubmitForm(s.requestAdvance("reserve", "20,01"), "advance.approve", nil)

	assert.Equal(t, "group_fund_insufficient", page.ErrorCode)
}

func TestRejectedAdvanceCannotBeApproved(t *testing.T) {
	s := newScenario(t)
	advancePath := s.requestAdvance("bank", "50.000")
	s.operator.SubmitForm(advancePath, "advance.reject", nil).RequireRedirect()

	page := s.CreateStaff(staff.RoleOperator).SubmitForm(advancePath, "advance.approve", nil)

	assert.Equal(t, "advance_already_decided", page.ErrorCode)
}

func TestAdvanceListShowsARequest(t *testing.T) {
	s := newScenario(t)
	s.requestAdvance("bank", "50.000")

	assert.Contains(t, s.operator.GetPage("/group-advances").Text, "R$50,000.00 Waiting for approval")
}

func TestDisbursementQueueShowsTheSellerAsText(t *testing.T) {
	s := newScenario(t)
	s.requestDisbursement(900_00)

	assert.Contains(t, s.operator.GetPage("/disbursements").Text, "<b>Agro Norte</b> Dealer Ana Ferreira")
}

func TestApprovalPaysTheSeller(t *testing.T) {
	s := newScenario(t)
	path := s.requestDisbursement(900_00)

	s.operator.SubmitForm(path, "disbursement.approve", nil).RequireRedirect()

	assert.Equal(t, api.DisbursementStatusPaid, apitest.DecodeBody[api.Disbursement](s.member.Get(path)).Status)
}

func TestRefusalReasonReachesTheMember(t *testing.T) {
	s := newScenario(t)
	path := s.requestDisbursement(900_00)

	s.operator.SubmitForm(path, "disbursement.refuse", apitest.Fields{"reason": "Nota cancelada"}).RequireRedirect()

	assert.Equal(t, "Nota cancelada", apitest.DecodeBody[api.Disbursement](s.member.Get(path)).RefusalReason)
}

func TestPaidDisbursementCannotBeRefused(t *testing.T) {
	s := newScenario(t)
	path := s.requestDisbursement(900_00)
	s.operator.SubmitForm(path, "disbursement.approve", nil).RequireRedirect()

	page := s.operator.SubmitForm(path, "disbursement.refuse", apitest.Fields{"reason": "Nota cancelada"})

	assert.Equal(t, "disbursement_already_decided", page.ErrorCode)
}

func TestDashboardCountsADisbursementThatWaitsForFunds(t *testing.T) {
	s := newScenario(t)

	s.operator.SubmitForm(s.requestDisbursement(50_000_00), "disbursement.approve", nil).RequireRedirect()

	assert.Contains(t, s.operator.GetPage("").Text, "Disbursements waiting for funds 1 ")
}

func TestRefundThatTheFundCannotPayIsListed(t *testing.T) {
	s := newScenario(t)
	cancelled := apitest.DecodeBody[api.Quota](s.member.PostConfirmed("/quotas", apitest.Object{"groupId": s.quota.GroupID}))
	s.operator.SubmitForm(s.requestDisbursement(2_000_00), "disbursement.approve", nil).RequireRedirect()
	s.member.PostConfirmed("/quotas/"+cancelled.ID.String()+"/cancellation", apitest.Object{"amountCents": 1_000_00}).RequireSuccess()
	s.SetTime("2035-04-16 10:00")

	s.RunJobs()

	assert.Contains(t, s.operator.GetPage("/quota-refunds").Text, "Quota 2 15 Apr 2035 R$1,000.00")
}
