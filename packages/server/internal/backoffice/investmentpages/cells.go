package investmentpages

import (
	"time"

	"github.com/shopspring/decimal"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/investment"
)

const instrumentLabelPrefix = "backoffice.investments.instruments."

func getProductPath(product investment.Product) string {
	return productsPath + "/" + product.ID.String()
}

func newProductCell(request *backoffice.Request, product investment.Product) backoffice.Cell {
	instrument := request.Translate(instrumentLabelPrefix + string(product.Instrument))
	return backoffice.Cell{Text: product.Name, Note: product.Code + " · " + instrument, Path: getProductPath(product)}
}

func newStatusCell(request *backoffice.Request, product investment.Product) backoffice.Cell {
	if product.IsOpen {
		return request.NewBadgeCell("backoffice.investments.open", backoffice.TonePositive)
	}
	return request.NewBadgeCell("backoffice.investments.closed", backoffice.ToneNeutral)
}

func newUnitPriceCell(request *backoffice.Request, unitPrice decimal.Decimal) backoffice.Cell {
	return request.NewNumberCell(unitPrice.Round(priceDecimalCount), 2)
}

func newPriceCell(request *backoffice.Request, unitPrice decimal.Decimal, pricedAt time.Time) backoffice.Cell {
	cell := newUnitPriceCell(request, unitPrice)
	cell.Note = request.Language.FormatTime(pricedAt)
	return cell
}
