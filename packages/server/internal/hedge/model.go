package hedge

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// Terms are what the customer asks to hedge.
type Terms struct {
	Kind       api.HedgeKind
	Underlying api.MarketSymbol
	Quantity   decimal.Decimal
	Unit       api.HedgeUnit
	Direction  api.HedgeDirection
	Maturity   calendar.Date
	// FixingDate, the business day before Maturity, is the date of the price that settles the contract.
	FixingDate calendar.Date
}

// Request is a request for a quote and, once accepted, the contract.
type Request struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	AccountID  uuid.UUID
	Terms
	// Status is never expired, which depends on the time; see GetStatus.
	Status api.HedgeStatus
	// Quote is the current quote, or nil while the request waits for one.
	Quote         *Quote `gorm:"foreignKey:HedgeRequestID"`
	DeclineReason string
	// Fixing, ReceivableCents and TransactionID are set at settlement.
	Fixing          *decimal.Decimal
	ReceivableCents int64
	TransactionID   *uuid.UUID
	CreatedAt       time.Time
	// RequestedAt is when the request last entered the advisors' queue.
	RequestedAt time.Time
	// AcceptedAt is also when the customer acknowledged the risks.
	AcceptedAt *time.Time
	ClosedAt   *time.Time
}

// Quote is an advisor's offer.
type Quote struct {
	ID             uuid.UUID
	HedgeRequestID uuid.UUID
	// Price is BRL per unit or, for a swap, a fixed percentage a year.
	Price decimal.Decimal
	// LockedPrice is the fixing at which the result is zero. It differs from Price only for a swap.
	LockedPrice decimal.Decimal
	// InitialPTAX and BusinessDayCount are set only for a swap.
	InitialPTAX      *decimal.Decimal `gorm:"column:initial_ptax"`
	BusinessDayCount *int
	CreatedAt        time.Time
	ExpiresAt        time.Time
	// WithdrawnAt is when the quote stopped being its request's current one.
	WithdrawnAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Request) TableName() string { return "hedge_requests" }

// TableName implements GORM's schema.Tabler.
func (Quote) TableName() string { return "hedge_quotes" }

// IsExpired reports whether it is too late to accept the quote.
func (q Quote) IsExpired(now time.Time) bool {
	return !now.Before(q.ExpiresAt)
}

// GetStatus returns the status at now.
func (r Request) GetStatus(now time.Time) api.HedgeStatus {
	if r.Status == api.HedgeStatusQuoted && r.Quote.IsExpired(now) {
		return api.HedgeStatusExpired
	}
	return r.Status
}

// GetCursor returns the request's position in a list.
func (r Request) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: r.CreatedAt, ID: r.ID}
}

// GetLink returns the app path of the request.
func (r Request) GetLink() string {
	return "hedges/" + r.ID.String()
}

// GetSummary returns a line such as "Sale of 3,300 arrobas of cattle".
func (t Terms) GetSummary() locale.Message {
	return t.buildMessage("hedge.summary")
}

// buildMessage returns a message whose template can read the terms as well as params.
func (t Terms) buildMessage(messageID string, params ...locale.Param) locale.Message {
	measureID := "hedge.measure." + string(t.Underlying)
	if t.Quantity.Equal(one) {
		measureID += "_singular"
	}
	return locale.NewMessage(messageID, append(params,
		locale.NewTermParam("direction", "hedge.direction."+string(t.Direction)),
		locale.NewNumberParam("quantity", t.Quantity),
		locale.NewTermParam("measure", measureID),
		locale.NewTermParam("underlying", "market_symbol."+string(t.Underlying)),
		locale.NewDateParam("maturity", t.Maturity),
	)...)
}
