package insurance

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

// DeclineProposal closes an open proposal with the advisor's reason, and refunds a paid premium.
func DeclineProposal(tx *gorm.DB, proposalID uuid.UUID, reason string) error {
	proposal, err := lockProposal(tx, proposalID, OpenStatuses...)
	if err != nil {
		return err
	}
	if err := markDeclined(tx, proposalID, reason); err != nil {
		return err
	}
	if proposal.Status == api.InsuranceStatusAccepted {
		return refundPremium(tx, proposal)
	}
	return proposal.notifyCustomer(tx, "notification.insurance_declined")
}

// WithdrawProposal closes a proposal at the customer's request, before any premium is paid.
func WithdrawProposal(tx *gorm.DB, customerID, proposalID uuid.UUID) error {
	if _, err := lockProposal(filterByCustomer(tx, customerID), proposalID, api.InsuranceStatusSubmitted, api.InsuranceStatusQuoted); err != nil {
		return err
	}
	return markDeclined(tx, proposalID, "")
}

func markDeclined(tx *gorm.DB, proposalID uuid.UUID, reason string) error {
	return updateProposal(tx, proposalID, map[string]any{
		"status": api.InsuranceStatusDeclined, "declined_at": tx.NowFunc(), "decline_reason": reason,
	})
}

func refundPremium(tx *gorm.DB, proposal Proposal) error {
	payment, err := ledger.LockTransaction(tx, *proposal.TransactionID)
	if err != nil {
		return err
	}
	if _, err := ledger.ReverseTransaction(tx, &payment, proposal.buildMessage("transaction.insurance_refund")); err != nil {
		return err
	}
	return proposal.notifyCustomer(tx, "notification.insurance_refunded")
}
