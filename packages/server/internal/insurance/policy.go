package insurance

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// renewalDayCount is how long before its last day a policy is due for renewal.
const renewalDayCount = 30

// ErrPolicyNumberInUse refuses a number that another policy has.
var ErrPolicyNumberInUse = apierror.Define(http.StatusConflict, "insurance_policy_number_in_use")

// IssuePolicy turns an accepted proposal into a policy with the insurer's number.
func IssuePolicy(tx *gorm.DB, proposalID uuid.UUID, policyNumber string) error {
	proposal, err := lockProposal(tx, proposalID, api.InsuranceStatusAccepted)
	if err != nil {
		return err
	}
	err = updateProposal(tx, proposalID, map[string]any{"status": api.InsuranceStatusIssued, "issued_at": tx.NowFunc(), "policy_number": policyNumber})
	if database.IsConstraintViolation(err, "insurance_proposals_policy_number") {
		return ErrPolicyNumberInUse.WithField("policyNumber")
	}
	if err != nil {
		return err
	}
	return proposal.notifyCustomer(tx, "notification.insurance_issued", locale.NewTextParam("policyNumber", policyNumber))
}

// GetCoverStartDate returns the first day of cover of a proposal that has a quote. Cover is never
// retroactive: a quote accepted after its start date covers from the day of acceptance.
func (p Proposal) GetCoverStartDate(today calendar.Date) calendar.Date {
	var acceptanceDate calendar.Date
	if p.AcceptedAt != nil {
		acceptanceDate = calendar.GetDate(*p.AcceptedAt)
	} else if p.Status == api.InsuranceStatusQuoted && !p.IsQuoteExpired(today) {
		acceptanceDate = today
	}
	if acceptanceDate.After(p.Quote.StartDate) {
		return acceptanceDate
	}
	return p.Quote.StartDate
}

func (p Proposal) getPolicyStatus(today calendar.Date) api.InsurancePolicyStatus {
	switch {
	case today.After(p.Quote.EndDate):
		return api.InsurancePolicyStatusExpired
	case today.Before(p.Quote.StartDate):
		return api.InsurancePolicyStatusUpcoming
	case p.isRenewalDue(today):
		return api.InsurancePolicyStatusExpiring
	default:
		return api.InsurancePolicyStatusActive
	}
}

// isRenewable is false for transport, which covers one journey.
func (p Proposal) isRenewable() bool {
	return p.Type != api.InsuranceTypeTransport && !p.HasRenewal
}

func (p Proposal) isRenewalDue(today calendar.Date) bool {
	return p.isRenewable() && p.Quote.EndDate.CountDaysSince(today) <= renewalDayCount
}
