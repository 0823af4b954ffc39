package investment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

const (
	lcaLockMonths = 6
	// unitDecimalCount is the precision of a quantity of anything but a stock.
	unitDecimalCount = 8
)

// Product is something that customers buy and sell in units. It has a price from its creation.
type Product struct {
	ID uuid.UUID
	// Code identifies the product in a price file.
	Code       string
	Instrument api.InvestmentInstrument
	Name       string
	Risk       int
	MinCents   int64
	// SettlementDays is the business days from a sale to its payment.
	SettlementDays int
	// CDIPct is the percentage of the CDI that fixed income earns, and zero for other products.
	CDIPct    decimal.Decimal `gorm:"column:cdi_pct"`
	IsOpen    bool
	CreatedAt time.Time

	// selectProducts fills the latest price and the price a year ago.
	UnitPrice        decimal.Decimal     `gorm:"->"`
	PricedAt         time.Time           `gorm:"->"`
	YearAgoUnitPrice decimal.NullDecimal `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Product) TableName() string { return "investment_products" }

// selectProducts starts a query for products with their prices.
func selectProducts(db *gorm.DB) *gorm.DB {
	return db.Select("investment_products.*, latest.unit_price, latest.priced_at, year_ago.unit_price AS year_ago_unit_price").Joins(`
		CROSS JOIN LATERAL (
			SELECT unit_price, priced_at FROM investment_prices
			WHERE product_id = investment_products.id ORDER BY priced_at DESC LIMIT 1
		) AS latest
		LEFT JOIN LATERAL (
			SELECT unit_price FROM investment_prices
			WHERE product_id = investment_products.id AND priced_at <= ? ORDER BY priced_at DESC LIMIT 1
		) AS year_ago ON true`, db.NowFunc().AddDate(-1, 0, 0))
}

// GetType returns the catalogue section of the product's instrument.
func (p Product) GetType() api.InvestmentType {
	switch p.Instrument {
	case api.InvestmentInstrumentFund:
		return api.InvestmentTypeFund
	case api.InvestmentInstrumentStock:
		return api.InvestmentTypeStock
	default:
		return api.InvestmentTypeFixedIncome
	}
}

// IsFixedIncome reports whether the price accrues from the CDI. Operators publish all other prices.
func (p Product) IsFixedIncome() bool {
	return p.GetType() == api.InvestmentTypeFixedIncome
}

func (p Product) isStock() bool {
	return p.Instrument == api.InvestmentInstrumentStock
}

func (p Product) getLockMonths() int {
	if p.Instrument == api.InvestmentInstrumentLca {
		return lcaLockMonths
	}
	return 0
}

// getReleaseDate returns the zero date for a product with no lock.
func (p Product) getReleaseDate(purchasedAt time.Time) calendar.Date {
	if p.getLockMonths() == 0 {
		return calendar.Date{}
	}
	return calendar.GetDate(purchasedAt).AddMonths(p.getLockMonths())
}

func (p Product) getTaxation(customerKind api.CustomerKind) api.InvestmentTaxation {
	switch {
	case p.isStock():
		return api.InvestmentTaxationSelfAssessed
	case p.Instrument == api.InvestmentInstrumentLca && customerKind == api.CustomerKindIndividual:
		return api.InvestmentTaxationExempt
	default:
		return api.InvestmentTaxationWithheld
	}
}

// DescribeLiquidity returns a short label for how soon the money can be withdrawn.
func (p Product) DescribeLiquidity() locale.Message {
	switch {
	case p.getLockMonths() > 0:
		return locale.NewMessage("investment.liquidity.locked", locale.NewIntegerParam("monthCount", p.getLockMonths()))
	case p.SettlementDays > 0:
		return locale.NewMessage("investment.liquidity.deferred", locale.NewIntegerParam("dayCount", p.SettlementDays))
	default:
		return locale.NewMessage("investment.liquidity.daily")
	}
}

func (p Product) toResponse(ctx context.Context, holder investor) api.InvestmentProduct {
	response := api.InvestmentProduct{
		ID:             p.ID,
		Code:           p.Code,
		Type:           p.GetType(),
		Instrument:     p.Instrument,
		Name:           p.Name,
		Risk:           p.Risk,
		MinCents:       p.MinCents,
		Liquidity:      p.DescribeLiquidity().Translate(ctx),
		SettlementDays: p.SettlementDays,
		LockMonths:     p.getLockMonths(),
		Taxation:       p.getTaxation(holder.Kind),
		CdiPct:         p.CDIPct,
		UnitPrice:      p.UnitPrice,
		PricedAt:       p.PricedAt,
		IsOpen:         p.IsOpen,
		ExceedsProfile: holder.isRiskAboveProfile(p.Risk),
	}
	if p.YearAgoUnitPrice.Valid {
		response.YearReturnPct = new(calculateChangePct(p.YearAgoUnitPrice.Decimal, p.UnitPrice))
	}
	return response
}

func calculateChangePct(previousPrice, unitPrice decimal.Decimal) decimal.Decimal {
	return unitPrice.Sub(previousPrice).Shift(2).DivRound(previousPrice, 2)
}
