package hedge

import (
	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
)

const quantityDecimalCount = 2

var (
	// maxQuantity keeps any value in cents far inside int64.
	maxQuantity = decimal.NewFromInt(100_000_000)
	maxSharePct = decimal.NewFromInt(100)

	unitsByUnderlying = map[api.HedgeUnderlying]api.HedgeUnit{
		api.HedgeUnderlyingCattle: api.HedgeUnitArroba,
		api.HedgeUnderlyingSoy:    api.HedgeUnitBag,
		api.HedgeUnderlyingCorn:   api.HedgeUnitBag,
		api.HedgeUnderlyingCoffee: api.HedgeUnitBag,
		api.HedgeUnderlyingUSD:    api.HedgeUnitUSD,
	}
)

// resolveTerms returns the terms that input describes, or the first rule that it violates.
func resolveTerms(input api.HedgeInput, today calendar.Date) (Terms, error) {
	isCommodityKind, isDollar := input.Kind == api.HedgeKindCommodity, input.Underlying == api.HedgeUnderlyingUSD
	if isCommodityKind == isDollar {
		return Terms{}, ErrUnderlyingMismatch.WithField("underlying")
	}
	unit := unitsByUnderlying[input.Underlying]
	if input.Unit != "" && input.Unit != unit {
		return Terms{}, ErrUnitMismatch.WithField("unit")
	}
	quantity, err := resolveQuantity(input)
	if err != nil {
		return Terms{}, err
	}
	maturity, err := resolveMaturity(input, today)
	if err != nil {
		return Terms{}, err
	}
	return Terms{
		Kind:       input.Kind,
		Underlying: api.MarketSymbol(input.Underlying),
		Quantity:   quantity,
		Unit:       unit,
		Direction:  input.Direction,
		Maturity:   maturity,
		FixingDate: calendar.AddBusinessDays(maturity, -1),
	}, nil
}

func resolveQuantity(input api.HedgeInput) (decimal.Decimal, error) {
	if !describesProduction(input) {
		return input.Quantity, validateQuantity(input.Quantity, "quantity")
	}
	if err := validateProduction(input); err != nil {
		return decimal.Zero, err
	}
	quantity := input.ProductionSize.Mul(input.ProductionYield).Mul(input.SharePct.Shift(-2)).Round(quantityDecimalCount)
	return quantity, validateQuantity(quantity, "productionSize")
}

func describesProduction(input api.HedgeInput) bool {
	return !input.ProductionSize.IsZero() || !input.ProductionYield.IsZero() || !input.SharePct.IsZero()
}

func validateProduction(input api.HedgeInput) error {
	if input.Kind != api.HedgeKindCommodity || !input.Quantity.IsZero() {
		return ErrQuantityAmbiguous.WithField("quantity")
	}
	if err := validateQuantity(input.ProductionSize, "productionSize"); err != nil {
		return err
	}
	if err := validateQuantity(input.ProductionYield, "productionYield"); err != nil {
		return err
	}
	if !input.SharePct.IsPositive() || input.SharePct.GreaterThan(maxSharePct) {
		return ErrShareOutOfRange.WithField("sharePct")
	}
	return nil
}

func validateQuantity(quantity decimal.Decimal, fieldName string) error {
	if !quantity.IsPositive() || quantity.GreaterThan(maxQuantity) || !quantity.Equal(quantity.Truncate(quantityDecimalCount)) {
		return ErrQuantityInvalid.WithParams(locale.NewNumberParam("limit", maxQuantity)).WithField(fieldName)
	}
	return nil
}

func validateValue(valueCents int64) error {
	if valueCents > money.MaxAmountCents {
		return ErrValueTooLarge.WithParams(locale.NewAmountParam("value", valueCents), locale.NewAmountParam("limit", money.MaxAmountCents))
	}
	return nil
}
