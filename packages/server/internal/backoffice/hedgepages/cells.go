package hedgepages

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/hedge"
	"porteira/server/internal/locale"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/taxid"
)

var statusTones = map[api.HedgeStatus]backoffice.Tone{
	api.HedgeStatusRequested: backoffice.ToneWarning,
	api.HedgeStatusQuoted:    backoffice.ToneAccent,
	api.HedgeStatusAccepted:  backoffice.TonePositive,
	api.HedgeStatusExpired:   backoffice.ToneNeutral,
	api.HedgeStatusSettled:   backoffice.ToneNeutral,
	api.HedgeStatusCancelled: backoffice.ToneNegative,
}

func getRequestPath(hedgeRequest hedge.Request) string {
	return requestsPath + "/" + hedgeRequest.ID.String()
}

func newStatusCell(request *backoffice.Request, hedgeRequest hedge.Request) backoffice.Cell {
	status := hedgeRequest.GetStatus(request.Now)
	return request.NewBadgeCell("backoffice.hedges.status."+string(status), statusTones[status])
}

// newTermsCell links to path, unless it is empty.
func newTermsCell(request *backoffice.Request, terms hedge.Terms, path string) backoffice.Cell {
	return backoffice.Cell{
		Text: terms.GetSummary().Translate(request.Context),
		Note: request.Translate("backoffice.hedges.kind." + string(terms.Kind)),
		Path: path,
	}
}

func newPriceCell(request *backoffice.Request, symbol api.MarketSymbol, price decimal.Decimal) backoffice.Cell {
	decimalCount := marketdata.GetDecimalCount(symbol)
	return request.NewNumberCell(price.Round(int32(decimalCount)), decimalCount)
}

func newMissingPriceCell(request *backoffice.Request) backoffice.Cell {
	return backoffice.Cell{Text: "—", Note: request.Translate("backoffice.reference_prices.none")}
}

func newLatestPriceCell(request *backoffice.Request, symbol api.MarketSymbol, prices marketdata.LatestPrices) backoffice.Cell {
	latest, isStored := prices[symbol]
	if !isStored {
		return newMissingPriceCell(request)
	}
	cell := newPriceCell(request, symbol, latest.Price)
	cell.Note = request.Language.FormatDate(latest.Date)
	if latest.IsOutdated {
		cell.Note = request.Translate("backoffice.reference_prices.outdated", locale.NewDateParam("date", latest.Date))
	}
	return cell
}

// loadCustomerCells returns the name and tax ID of each request's customer, by customer ID.
func loadCustomerCells(db *gorm.DB, hedgeRequests ...hedge.Request) (map[uuid.UUID]backoffice.Cell, error) {
	customerIDs := make([]uuid.UUID, len(hedgeRequests))
	for index, hedgeRequest := range hedgeRequests {
		customerIDs[index] = hedgeRequest.CustomerID
	}
	var customers []customer.Customer
	if err := db.Where("id IN ?", customerIDs).Find(&customers).Error; err != nil {
		return nil, fmt.Errorf("list customers count=%d: %w", len(customerIDs), err)
	}
	cells := map[uuid.UUID]backoffice.Cell{}
	for _, holder := range customers {
		cells[holder.ID] = backoffice.Cell{Text: holder.LegalName, Note: taxid.Format(holder.TaxID)}
	}
	return cells, nil
}
