package insurance

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// Quote is an insurer's terms for a proposal. Acceptance makes them the terms of the policy.
type Quote struct {
	ID              uuid.UUID
	ProposalID      uuid.UUID
	Insurer         string
	CoverageCents   int64
	DeductibleCents int64
	PremiumCents    int64
	// StartDate, EndDate and ValidUntil are inclusive.
	StartDate    calendar.Date
	EndDate      calendar.Date
	ValidUntil   calendar.Date
	CoveredRisks []string `gorm:"serializer:json"`
	CreatedAt    time.Time
}

// TableName implements GORM's schema.Tabler.
func (Quote) TableName() string { return "insurance_quotes" }

// HasQuote reports whether p.Quote is a stored quote, not the zero value.
func (p Proposal) HasQuote() bool {
	return p.Quote.ID != uuid.Nil
}

// IsQuoteExpired reports whether the customer let the quote's last day pass.
func (p Proposal) IsQuoteExpired(today calendar.Date) bool {
	return p.Status == api.InsuranceStatusQuoted && today.After(p.Quote.ValidUntil)
}

// QuoteProposal sends the customer a quote. It replaces an earlier one that was not accepted.
func QuoteProposal(tx *gorm.DB, proposalID uuid.UUID, quote Quote) error {
	proposal, err := lockProposal(tx, proposalID, api.InsuranceStatusSubmitted, api.InsuranceStatusQuoted)
	if err != nil {
		return err
	}
	if err := validateQuote(quote, getToday(tx)); err != nil {
		return err
	}
	if err := deleteQuote(tx, proposalID); err != nil {
		return err
	}
	quote.ID, quote.ProposalID = database.NewID(), proposalID
	if err := tx.Create(&quote).Error; err != nil {
		return fmt.Errorf("create insurance quote proposalID=%s: %w", proposalID, err)
	}
	if err := updateProposal(tx, proposalID, map[string]any{"status": api.InsuranceStatusQuoted}); err != nil {
		return err
	}
	return proposal.notifyCustomer(tx, "notification.insurance_quoted", locale.NewDateParam("validUntil", quote.ValidUntil))
}

func validateQuote(quote Quote, today calendar.Date) error {
	invalidFields := fieldErrors{}
	if quote.PremiumCents >= quote.CoverageCents {
		invalidFields.rejectField("premium", "field.insurance_not_below_coverage")
	}
	if quote.DeductibleCents >= quote.CoverageCents {
		invalidFields.rejectField("deductible", "field.insurance_not_below_coverage")
	}
	if quote.StartDate.Before(today) {
		invalidFields.rejectField("startDate", "field.insurance_date_in_past")
	}
	if quote.EndDate.Before(quote.StartDate) {
		invalidFields.rejectField("endDate", "field.insurance_end_before_start")
	} else if quote.ValidUntil.After(quote.EndDate) {
		invalidFields.rejectField("validUntil", "field.insurance_valid_after_end")
	}
	if quote.ValidUntil.Before(today) {
		invalidFields.rejectField("validUntil", "field.insurance_date_in_past")
	}
	return invalidFields.toError()
}

func deleteQuote(tx *gorm.DB, proposalID uuid.UUID) error {
	if err := tx.Where("proposal_id = ?", proposalID).Delete(&Quote{}).Error; err != nil {
		return fmt.Errorf("delete insurance quote proposalID=%s: %w", proposalID, err)
	}
	return nil
}
