package hedge

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/marketdata"
)

// How long a quote can be accepted.
const (
	DefaultQuoteValidity = 15 * time.Minute
	MaxQuoteValidity     = 4 * time.Hour
)

var maxSwapRatePct = decimal.NewFromInt(50)

// SendQuote offers price to the customer for validity, in place of any earlier quote.
func SendQuote(tx *gorm.DB, requestID uuid.UUID, price decimal.Decimal, validity time.Duration) (Request, error) {
	request, err := lockRequest(tx, requestID)
	if err != nil {
		return Request{}, err
	}
	now := tx.NowFunc()
	if err := request.checkQuotable(calendar.GetDate(now)); err != nil {
		return Request{}, err
	}
	quote, err := priceQuote(tx, request.Terms, price, calendar.GetDate(now))
	if err != nil {
		return Request{}, err
	}
	if err := validateValue(request.CalculateValueCents(quote.LockedPrice)); err != nil {
		return Request{}, err
	}

	if err := withdrawCurrentQuote(tx, requestID); err != nil {
		return Request{}, err
	}
	quote.ID, quote.HedgeRequestID, quote.CreatedAt, quote.ExpiresAt = database.NewID(), requestID, now, now.Add(validity)
	if err := tx.Create(&quote).Error; err != nil {
		return Request{}, fmt.Errorf("create quote hedgeRequestID=%s: %w", requestID, err)
	}
	if err := notifyCustomer(tx, request, "notification.hedge_quoted", locale.NewTimeParam("expiresAt", quote.ExpiresAt)); err != nil {
		return Request{}, err
	}
	return updateRequest(tx, requestID, map[string]any{"status": api.HedgeStatusQuoted})
}

// priceQuote returns a quote with only its pricing fields set.
func priceQuote(db *gorm.DB, terms Terms, price decimal.Decimal, today calendar.Date) (Quote, error) {
	if terms.Kind == api.HedgeKindSwap {
		return priceSwapQuote(db, terms.Maturity, price, today)
	}
	return Quote{Price: price, LockedPrice: price}, marketdata.ValidatePrice(price)
}

// priceSwapQuote starts from the previous business day's PTAX, as the swap ends on the one before maturity.
func priceSwapQuote(db *gorm.DB, maturity calendar.Date, annualPct decimal.Decimal, today calendar.Date) (Quote, error) {
	if annualPct.IsNegative() || annualPct.GreaterThan(maxSwapRatePct) {
		return Quote{}, ErrSwapRateOutOfRange.WithParams(locale.NewNumberParam("limit", maxSwapRatePct)).WithField("price")
	}
	initialDate := calendar.AddBusinessDays(today, -1)
	initialPTAX, err := marketdata.GetPrice(db, api.MarketSymbolUSD, initialDate)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Quote{}, ErrInitialPTAXMissing.WithParams(locale.NewDateParam("date", initialDate))
	}
	if err != nil {
		return Quote{}, err
	}
	businessDayCount := calendar.CountBusinessDays(today, maturity)
	lockedPrice, err := calculateSwapLockedPrice(initialPTAX, annualPct, businessDayCount)
	return Quote{Price: annualPct, LockedPrice: lockedPrice, InitialPTAX: &initialPTAX, BusinessDayCount: &businessDayCount}, err
}

// AcceptQuote turns a customer's request into a contract at the quote's price.
func AcceptQuote(tx *gorm.DB, customerID, quoteID uuid.UUID, isRiskAcknowledged bool) (Request, error) {
	var quote Quote
	if err := tx.Where("id = ?", quoteID).Take(&quote).Error; err != nil {
		return Request{}, fmt.Errorf("get quote id=%s: %w", quoteID, err)
	}
	request, err := lockCustomerRequest(tx, customerID, quote.HedgeRequestID)
	if err != nil {
		return Request{}, err
	}
	account, err := lockActiveAccount(tx, request.AccountID)
	if err != nil {
		return Request{}, err
	}
	// The time is read after both locks, so waiting for them cannot extend the quote.
	now := tx.NowFunc()
	if err := validateAcceptance(request, quote, isRiskAcknowledged, now); err != nil {
		return Request{}, err
	}
	if err := checkNoReceivable(account); err != nil {
		return Request{}, err
	}
	return updateRequest(tx, request.ID, map[string]any{"status": api.HedgeStatusAccepted, "accepted_at": now})
}

func validateAcceptance(request Request, quote Quote, isRiskAcknowledged bool, now time.Time) error {
	if err := request.checkNegotiable(); err != nil {
		return err
	}
	switch {
	case quote.IsExpired(now):
		return ErrQuoteExpired
	case request.Quote == nil || request.Quote.ID != quote.ID:
		return ErrQuoteReplaced
	case !isRiskAcknowledged:
		return ErrRiskNotAcknowledged.WithField("isRiskAcknowledged")
	default:
		return nil
	}
}
