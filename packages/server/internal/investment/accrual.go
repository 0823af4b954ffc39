package investment

import (
	"context"
	"errors"
	"fmt"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
)

const (
	businessDaysPerYear      = 252
	dailyRateDecimalCount    = 8
	accruedPriceDecimalCount = 16
)

var (
	one             = decimal.NewFromInt(1)
	maxCDIAnnualPct = decimal.NewFromInt(100)
)

// CDIRate is the interbank deposit rate, in force from EffectiveOn until the next rate.
type CDIRate struct {
	EffectiveOn calendar.Date `gorm:"primaryKey"`
	AnnualPct   decimal.Decimal
}

// TableName implements GORM's schema.Tabler.
func (CDIRate) TableName() string { return "cdi_rates" }

// CalculateDailyRate returns (1 + CDI)^(1/252) − 1, to 8 decimals.
func (r CDIRate) CalculateDailyRate() (decimal.Decimal, error) {
	const workingDecimalCount = 20
	exponent := one.DivRound(decimal.NewFromInt(businessDaysPerYear), workingDecimalCount)
	dailyFactor, err := one.Add(r.AnnualPct.Shift(-2)).PowWithPrecision(exponent, workingDecimalCount)
	if err != nil {
		return decimal.Zero, fmt.Errorf("calculate daily rate annualPct=%s: %w", r.AnnualPct, err)
	}
	return dailyFactor.Sub(one).Round(dailyRateDecimalCount), nil
}

// PublishCDIRate sets the rate from today or a later date. The rate of a day that has ended never
// changes, so every process calculates the same accrual without a lock.
func PublishCDIRate(tx *gorm.DB, rate CDIRate) error {
	if !rate.AnnualPct.IsPositive() || rate.AnnualPct.GreaterThan(maxCDIAnnualPct) {
		return ErrCDIRateOutOfRange.WithParams(locale.NewNumberParam("limit", maxCDIAnnualPct)).WithField("annualPct")
	}
	if rate.EffectiveOn.Before(getToday(tx)) {
		return ErrCDIRateBackdated.WithField("effectiveOn")
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rate).Error; err != nil {
		return fmt.Errorf("publish CDI rate effectiveOn=%s: %w", rate.EffectiveOn, err)
	}
	return nil
}

// listCDIRatesFrom returns the rate in force on startDate, followed by every later one.
func listCDIRatesFrom(db *gorm.DB, startDate calendar.Date) ([]CDIRate, error) {
	var rates []CDIRate
	err := db.Where("effective_on >= (SELECT max(effective_on) FROM cdi_rates WHERE effective_on <= ?)", startDate).
		Order("effective_on").Find(&rates).Error
	if err != nil {
		return nil, fmt.Errorf("list CDI rates startDate=%s: %w", startDate, err)
	}
	if len(rates) == 0 {
		return nil, ErrCDIRateMissing
	}
	return rates, nil
}

func (s *Service) accrueFixedIncome(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	products, err := ListProducts(db)
	if err != nil {
		return err
	}
	var failures []error
	for _, product := range products {
		if err := accrueProduct(db, &product); err != nil {
			failures = append(failures, fmt.Errorf("accrue product id=%s: %w", product.ID, err))
		}
	}
	return errors.Join(failures...)
}

// accrueProduct stores a product's missing prices and updates its latest one.
func accrueProduct(db *gorm.DB, product *Product) error {
	prices, err := calculateMissingAccruals(db, *product)
	if err != nil || len(prices) == 0 {
		return err
	}
	latest := prices[len(prices)-1]
	product.UnitPrice, product.PricedAt = latest.UnitPrice, latest.PricedAt
	return insertPrices(db, prices)
}

// calculateMissingAccruals returns a price for each business day that has ended since the latest
// price of a fixed-income product.
func calculateMissingAccruals(db *gorm.DB, product Product) ([]Price, error) {
	startDate, today := calendar.GetDate(product.PricedAt), getToday(db)
	if !product.IsFixedIncome() || calendar.CountBusinessDays(startDate, today) == 0 {
		return nil, nil
	}
	rates, err := listCDIRatesFrom(db, startDate)
	if err != nil {
		return nil, err
	}
	prices := []Price{product.getLatestPrice()}
	for index, rate := range rates {
		dailyRate, err := rate.CalculateDailyRate()
		if err != nil {
			return nil, err
		}
		endDate := today
		if index+1 < len(rates) && rates[index+1].EffectiveOn.Before(today) {
			endDate = rates[index+1].EffectiveOn
		}
		prices = appendAccruals(prices, one.Add(dailyRate.Mul(product.CDIPct.Shift(-2))), endDate)
	}
	return prices[1:], nil
}

// appendAccruals extends prices over the business days before endDate. A day's interest is priced
// at the midnight that ends it.
func appendAccruals(prices []Price, dailyFactor decimal.Decimal, endDate calendar.Date) []Price {
	price := prices[len(prices)-1]
	for date := calendar.GetDate(price.PricedAt); date.Before(endDate); date = date.AddDays(1) {
		if calendar.IsBusinessDay(date) {
			price.PricedAt = date.AddDays(1).ToInstant(0, 0)
			price.UnitPrice = price.UnitPrice.Mul(dailyFactor).Round(accruedPriceDecimalCount)
			prices = append(prices, price)
		}
	}
	return prices
}
