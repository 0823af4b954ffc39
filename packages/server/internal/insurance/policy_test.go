package insurance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/auth"
	"porteira/server/internal/locale"
)

// listReminders returns each reminder as "<Brasília time>: <body>".
func (s scenario) listReminders() (descriptions []string) {
	reminders, err := s.server.Insurance.ListReminders(s.server.T.Context(), auth.Principal{CustomerID: s.customer.ID})
	require.NoError(s.server.T, err)
	for _, reminder := range reminders {
		descriptions = append(descriptions, locale.English.FormatTime(reminder.RemindAt)+": "+reminder.Body)
	}
	return descriptions
}

func TestPolicyStatusFollowsItsPeriod(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")

	for currentTime, expected := range map[string]api.InsurancePolicyStatus{
		"2027-01-07 23:59": "upcoming",
		"2027-01-08 00:00": "active",
		"2027-06-05 23:59": "active",
		"2027-06-06 00:00": "expiring",
		"2027-07-06 23:59": "expiring",
		"2027-07-07 00:00": "expired",
	} {
		s.server.SetTime(currentTime)

		assert.Equal(t, expected, s.customer.GetInsuranceProposal(policy.ID).Policy.Status, "currentTime=%s", currentTime)
	}
}

func TestOverviewDropsAPolicyThirtyDaysAfterItEnds(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("issued")

	for currentTime, expectedCount := range map[string]int{"2027-08-05 10:00": 1, "2027-08-06 10:00": 0} {
		s.server.SetTime(currentTime)

		assert.Len(t, s.getOverview().Policies, expectedCount, "currentTime=%s", currentTime)
	}
}

func TestPolicyNumberCannotBeReused(t *testing.T) {
	s := startScenario(t)
	fields := apitest.Fields{"policyNumber": s.createCropProposal("issued").Policy.Number}

	page := s.submitAdvisorForm(s.createCropProposal("accepted"), "insurance.issue", fields)

	assert.Equal(t, "insurance_policy_number_in_use", page.ErrorCode)
}

func TestHomeShowsAQuoteThatWaitsForTheCustomer(t *testing.T) {
	s := startScenario(t)

	proposal := s.createCropProposal("quoted")

	assert.Equal(t, []api.ActionItem{{
		Category: "insurance", Tone: "accent", Title: "Insurance quote ready", Subtitle: "Soybeans · 420\u00a0ha · until 18 Jan 2027",
		Link: "insurance/proposals/" + proposal.ID.String(),
	}}, s.listActionItems())
}

func TestHomeOmitsAnExpiredQuote(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("quoted")

	s.server.SetTime("2027-01-19 00:00")

	assert.Empty(t, s.listActionItems())
}

func TestHomeAsksToRenewAnExpiringPolicy(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("issued")

	s.server.SetTime("2027-06-06 10:00")

	assert.Equal(t, "Renew your policy", s.listActionItems()[0].Title)
}

func TestSubmittedRenewalClearsTheActionItem(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")
	s.server.SetTime("2027-06-06 10:00")

	s.submitRenewal(policy).RequireSuccess()

	assert.Empty(t, s.listActionItems())
}

func TestDeclinedRenewalLeavesThePolicyDueForRenewal(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")
	s.server.SetTime("2027-06-06 10:00")

	s.declineProposal(apitest.DecodeBody[api.InsuranceProposal](s.submitRenewal(policy))).RequireRedirect()

	assert.True(t, s.customer.GetInsuranceProposal(policy.ID).Policy.IsRenewalDue)
}

func TestAnotherCustomersPolicyCannotBeRenewed(t *testing.T) {
	s := startScenario(t)
	policy := s.createCropProposal("issued")
	s.customer = s.server.CreateCustomer()

	assert.Equal(t, "not_found", s.submitRenewal(policy).ErrorCode)
}

func TestTransportPolicyIsNeverDueForRenewal(t *testing.T) {
	s := startScenario(t)

	twentyDayPolicy := s.server.CreateInsuranceProposal(s.customer, "transport", "issued")

	assert.False(t, twentyDayPolicy.Policy.IsRenewalDue)
}

func TestPolicyHasThreeExpiryReminders(t *testing.T) {
	s := startScenario(t)

	s.createCropProposal("issued")

	assert.Equal(t, []string{
		"6 Jun 2027, 09:00: Soybeans · 420\u00a0ha: cover ends on 6 Jul 2027. Ask for a renewal.",
		"29 Jun 2027, 09:00: Soybeans · 420\u00a0ha: cover ends on 6 Jul 2027. Ask for a renewal.",
		"6 Jul 2027, 09:00: Soybeans · 420\u00a0ha: cover ends on 6 Jul 2027. Ask for a renewal.",
	}, s.listReminders())
}

func TestPastRemindersAreOmitted(t *testing.T) {
	s := startScenario(t)
	s.createCropProposal("issued")

	s.server.SetTime("2027-06-29 09:00")

	assert.Len(t, s.listReminders(), 1)
}

func TestRenewedPolicyHasNoReminders(t *testing.T) {
	s := startScenario(t)

	s.submitRenewal(s.createCropProposal("issued")).RequireSuccess()

	assert.Empty(t, s.listReminders())
}

func TestQuoteHasAReminderOnItsLastDay(t *testing.T) {
	s := startScenario(t)

	s.createCropProposal("quoted")

	assert.Equal(t, []string{"18 Jan 2027, 09:00: Soybeans · 420\u00a0ha: the quote is valid until 18 Jan 2027."}, s.listReminders())
}
