package hedge

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/marketdata"
)

// maxWaitingRequestCount keeps one customer from filling the advisors' queue.
const maxWaitingRequestCount = 10

// PreviewRequest applies the rules of CreateRequest without locking or writing.
func (s *Service) PreviewRequest(ctx context.Context, accountID uuid.UUID, input api.HedgeInput) (api.HedgePreview, error) {
	db := s.DB.WithContext(ctx)
	account, err := ledger.GetAccount(db, accountID)
	if err != nil {
		return api.HedgePreview{}, err
	}
	terms, referenceValueCents, err := checkInput(db, account, input)
	return api.HedgePreview{
		Kind:                terms.Kind,
		Underlying:          api.HedgeUnderlying(terms.Underlying),
		Quantity:            terms.Quantity,
		Unit:                terms.Unit,
		Direction:           terms.Direction,
		Maturity:            terms.Maturity,
		FixingDate:          terms.FixingDate,
		ReferenceValueCents: referenceValueCents,
	}, err
}

// CreateRequest puts a request in the advisors' queue.
func CreateRequest(tx *gorm.DB, accountID uuid.UUID, input api.HedgeInput) (Request, error) {
	account, err := lockActiveAccount(tx, accountID)
	if err != nil {
		return Request{}, err
	}
	terms, _, err := checkInput(tx, account, input)
	if err != nil {
		return Request{}, err
	}
	request := Request{
		ID:          database.NewID(),
		CustomerID:  account.CustomerID,
		AccountID:   accountID,
		Terms:       terms,
		Status:      api.HedgeStatusRequested,
		RequestedAt: tx.NowFunc(),
	}
	if err := tx.Create(&request).Error; err != nil {
		return Request{}, fmt.Errorf("create hedge request accountID=%s: %w", accountID, err)
	}
	return request, nil
}

// RequestNewQuote returns a customer's expired request to the advisors' queue.
func RequestNewQuote(tx *gorm.DB, customerID, requestID uuid.UUID) (Request, error) {
	request, err := lockCustomerRequest(tx, customerID, requestID)
	if err != nil {
		return Request{}, err
	}
	account, err := lockActiveAccount(tx, request.AccountID)
	if err != nil {
		return Request{}, err
	}
	now := tx.NowFunc()
	if err := request.checkQuotable(calendar.GetDate(now)); err != nil {
		return Request{}, err
	}
	if request.GetStatus(now) != api.HedgeStatusExpired {
		return Request{}, ErrNotExpired
	}
	if err := checkEligibility(tx, account); err != nil {
		return Request{}, err
	}
	if err := withdrawCurrentQuote(tx, requestID); err != nil {
		return Request{}, err
	}
	return updateRequest(tx, requestID, map[string]any{"status": api.HedgeStatusRequested, "requested_at": now})
}

// CancelRequest cancels a customer's own request before acceptance.
func CancelRequest(tx *gorm.DB, customerID, requestID uuid.UUID) (Request, error) {
	request, err := lockCustomerRequest(tx, customerID, requestID)
	if err != nil {
		return Request{}, err
	}
	return markCancelled(tx, request, "")
}

// DeclineRequest cancels a request on an advisor's behalf, and tells the customer the reason.
func DeclineRequest(tx *gorm.DB, requestID uuid.UUID, reason string) error {
	request, err := lockRequest(tx, requestID)
	if err != nil {
		return err
	}
	if _, err := markCancelled(tx, request, reason); err != nil {
		return err
	}
	return notifyCustomer(tx, request, "notification.hedge_declined", locale.NewTextParam("reason", reason))
}

func markCancelled(tx *gorm.DB, request Request, declineReason string) (Request, error) {
	if err := request.checkNegotiable(); err != nil {
		return Request{}, err
	}
	return updateRequest(tx, request.ID, map[string]any{
		"status": api.HedgeStatusCancelled, "decline_reason": declineReason, "closed_at": tx.NowFunc(),
	})
}

// checkNegotiable refuses a request that was accepted or cancelled.
func (r Request) checkNegotiable() error {
	switch r.Status {
	case api.HedgeStatusAccepted, api.HedgeStatusSettled:
		return ErrAlreadyAccepted
	case api.HedgeStatusCancelled:
		return ErrCancelled
	default:
		return nil
	}
}

// checkQuotable also refuses a request whose fixing may already be known.
func (r Request) checkQuotable(today calendar.Date) error {
	if err := r.checkNegotiable(); err != nil {
		return err
	}
	if !today.Before(r.FixingDate) {
		return ErrFixingDateReached
	}
	return nil
}

// checkInput applies every rule of a new request. referenceValueCents is 0 when no price is stored.
func checkInput(db *gorm.DB, account ledger.Account, input api.HedgeInput) (terms Terms, referenceValueCents int64, err error) {
	today := calendar.GetDate(db.NowFunc())
	if terms, err = resolveTerms(input, today); err != nil {
		return Terms{}, 0, err
	}
	if err := checkEligibility(db, account); err != nil {
		return Terms{}, 0, err
	}
	prices, err := marketdata.GetLatestPrices(db, today)
	if err != nil {
		return Terms{}, 0, err
	}
	referenceValueCents = terms.CalculateValueCents(prices[terms.Underlying].Price)
	return terms, referenceValueCents, validateValue(referenceValueCents)
}

// checkEligibility refuses a customer who may not add a request to the advisors' queue.
func checkEligibility(db *gorm.DB, account ledger.Account) error {
	if err := checkNoReceivable(account); err != nil {
		return err
	}
	var waitingCount int64
	err := db.Model(&Request{}).Where("customer_id = ? AND status = ?", account.CustomerID, api.HedgeStatusRequested).Count(&waitingCount).Error
	if err != nil {
		return fmt.Errorf("count waiting hedge requests customerID=%s: %w", account.CustomerID, err)
	}
	if waitingCount >= maxWaitingRequestCount {
		return ErrTooManyRequests.WithParams(locale.NewIntegerParam("limit", maxWaitingRequestCount))
	}
	return nil
}

func checkNoReceivable(account ledger.Account) error {
	if account.ReceivableCents > 0 {
		return ErrReceivableOutstanding.WithParams(locale.NewAmountParam("amount", account.ReceivableCents))
	}
	return nil
}

// lockActiveAccount keeps a block or a settlement from changing the account until the transaction ends.
func lockActiveAccount(tx *gorm.DB, accountID uuid.UUID) (ledger.Account, error) {
	locked, err := ledger.LockAccounts(tx, accountID)
	if err != nil {
		return ledger.Account{}, err
	}
	account := locked.GetAccount(accountID)
	if account.HolderStatus != api.CustomerStatusActive {
		return ledger.Account{}, ledger.ErrCustomerBlocked
	}
	return account.Account, nil
}
