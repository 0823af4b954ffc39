package insurance

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// PremiumAccount holds the premiums collected on behalf of insurers.
const PremiumAccount ledger.InternalAccount = "insurance_premiums"

// Refusals of an acceptance.
var (
	ErrQuoteExpired  = apierror.Define(http.StatusUnprocessableEntity, "insurance_quote_expired")
	ErrQuoteReplaced = apierror.Define(http.StatusConflict, "insurance_quote_replaced")
)

// AcceptQuote debits the premium of the quote that the customer reviewed.
func AcceptQuote(tx *gorm.DB, customerID, accountID, proposalID, quoteID uuid.UUID) error {
	proposal, err := lockProposal(filterByCustomer(tx, customerID), proposalID, api.InsuranceStatusQuoted)
	if err != nil {
		return err
	}
	if proposal.Quote.ID != quoteID {
		return ErrQuoteReplaced
	}
	if proposal.IsQuoteExpired(getToday(tx)) {
		return ErrQuoteExpired.WithParams(locale.NewDateParam("validUntil", proposal.Quote.ValidUntil))
	}
	payment, err := ledger.PostMovement(tx, ledger.Movement{
		AccountID:    accountID,
		Kind:         api.TransactionKindInsurance,
		AmountCents:  -proposal.Quote.PremiumCents,
		Counterparty: ledger.Party{Name: proposal.Quote.Insurer, Institution: ledger.InstitutionName},
		Label:        proposal.buildMessage("transaction.insurance_premium"),
		Details:      api.TransactionDetails{Link: proposal.GetLink()},
	}, PremiumAccount)
	if err != nil {
		return err
	}
	return updateProposal(tx, proposalID, map[string]any{
		"status": api.InsuranceStatusAccepted, "accepted_at": payment.CreatedAt, "transaction_id": payment.ID,
	})
}
