package investment

import (
	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
)

// priceBuy sets what the amount of a buy pays for. The quantity is rounded down, so it is never
// worth more than was paid.
func priceBuy(order *Order, unitPrice decimal.Decimal) {
	order.UnitPrice, order.CostCents = unitPrice, order.AmountCents
	order.Quantity, _ = money.ConvertToReais(order.AmountCents).QuoRem(unitPrice, unitDecimalCount)
	if order.Product.isStock() {
		order.Quantity = order.Quantity.Floor()
		order.CostCents = calculateValueCents(order.Quantity, unitPrice)
	}
	order.RefundCents = order.AmountCents - order.CostCents
}

// priceSale sets the value, cost and taxes of a sale's quantity, taken from the oldest lots first.
// It returns what would remain of each lot that it takes from.
func priceSale(order *Order, position Position, price Price) (reducedLots []Lot) {
	order.UnitPrice = price.UnitPrice
	order.AmountCents, order.CostCents, order.IOFCents, order.IncomeTaxCents = 0, 0, 0, 0
	isTaxWithheld := position.Product.getTaxation(position.CustomerKind) == api.InvestmentTaxationWithheld
	soldQuantity := decimal.Zero
	for _, lot := range position.Lots {
		quantity := decimal.Min(lot.Quantity, order.Quantity.Sub(soldQuantity))
		if quantity.IsZero() {
			break
		}
		soldQuantity = soldQuantity.Add(quantity)
		// Rounding the running total rounds the whole sale once, however many lots it spans.
		valueCents := calculateValueCents(soldQuantity, price.UnitPrice) - order.AmountCents
		costCents := decimal.NewFromInt(lot.CostCents).Mul(quantity).DivRound(lot.Quantity, 0).IntPart()
		order.AmountCents += valueCents
		order.CostCents += costCents
		if isTaxWithheld {
			heldDayCount := calendar.GetDate(price.PricedAt).CountDaysSince(calendar.GetDate(lot.PurchasedAt))
			iofCents, incomeTaxCents := calculateTaxes(valueCents-costCents, heldDayCount)
			order.IOFCents += iofCents
			order.IncomeTaxCents += incomeTaxCents
		}
		lot.Quantity, lot.CostCents = lot.Quantity.Sub(quantity), lot.CostCents-costCents
		reducedLots = append(reducedLots, lot)
	}
	return reducedLots
}

// calculateSaleQuantity converts a sell request to units at product.UnitPrice.
func calculateSaleQuantity(request api.OrderRequest, product Product, holding availability) (decimal.Decimal, error) {
	availableCents := calculateValueCents(holding.availableQuantity, product.UnitPrice)
	if holding.availableQuantity.IsZero() || request.AmountCents > availableCents {
		return decimal.Zero, explainUnavailableAmount(availableCents, holding.nextReleaseDate)
	}
	if request.SellAll || request.AmountCents == availableCents {
		return holding.availableQuantity, nil
	}

	quantity, remainder := money.ConvertToReais(request.AmountCents).QuoRem(product.UnitPrice, unitDecimalCount)
	switch {
	case product.isStock() && quantity.LessThan(one):
		sharePrice := locale.NewAmountParam("price", money.RoundToCents(product.UnitPrice))
		return decimal.Zero, ErrBelowOneShare.WithParams(sharePrice).WithField("amountCents")
	case product.isStock():
		return quantity.Floor(), nil
	case remainder.IsZero():
		return quantity, nil
	default:
		// Rounding up keeps the units sold from being worth less than the amount paid for them.
		return quantity.Add(decimal.New(1, -unitDecimalCount)), nil
	}
}

func explainUnavailableAmount(availableCents int64, nextReleaseDate calendar.Date) error {
	available := locale.NewAmountParam("available", availableCents)
	if nextReleaseDate.IsZero() {
		return ErrPositionInsufficient.WithParams(available).WithField("amountCents")
	}
	return ErrPositionLocked.WithParams(available, locale.NewDateParam("releaseDate", nextReleaseDate)).WithField("amountCents")
}
