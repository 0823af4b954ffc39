package investmentpages

import (
	"net/http"

	"porteira/server/internal/apierror"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/investment"
	"porteira/server/internal/locale"
)

const (
	publishImportAction = "investment_price.publish"
	maxPreviewRowCount  = 500
)

// ErrChangeUnconfirmed refuses an import whose large changes the operator has not confirmed.
var ErrChangeUnconfirmed = apierror.Define(http.StatusUnprocessableEntity, "price_change_unconfirmed")

type importPreview struct {
	investment.PriceImport
	// changes starts with the largeChangeCount large ones.
	changes          []investment.PriceChange
	largeChangeCount int
}

func getImportPreview(request *backoffice.Request) (importPreview, error) {
	priceImport, err := investment.GetPriceImport(request.DB, request.ID)
	if err != nil {
		return importPreview{}, err
	}
	changes, err := investment.ComparePrices(request.DB, priceImport.Rows)
	var largeChanges, otherChanges []investment.PriceChange
	for _, change := range changes {
		if change.IsLarge() {
			largeChanges = append(largeChanges, change)
		} else {
			otherChanges = append(otherChanges, change)
		}
	}
	return importPreview{PriceImport: priceImport, changes: append(largeChanges, otherChanges...), largeChangeCount: len(largeChanges)}, explainFileError(err)
}

func buildImportPage(request *backoffice.Request) (backoffice.Page, error) {
	preview, err := getImportPreview(request)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := backoffice.Page{
		Title:    request.Translate("backoffice.investments.preview"),
		Subtitle: request.Translate("backoffice.investments.row_count", locale.NewIntegerParam("count", len(preview.changes))),
		Status:   request.NewBadgeCell("backoffice.investments.published", backoffice.TonePositive),
		BackPath: pricesPath,
		Blocks:   append(listPreviewNotices(request, preview), buildChangeTable(request, preview.changes)),
	}
	if preview.PublishedAt == nil {
		page.Status = request.NewBadgeCell("backoffice.investments.unpublished", backoffice.ToneAccent)
		page.Blocks = append(page.Blocks, buildPublishForm(preview))
	}
	return page, nil
}

func listPreviewNotices(request *backoffice.Request, preview importPreview) (notices []backoffice.Block) {
	if preview.largeChangeCount > 0 {
		text := request.Translate("backoffice.investments.large_changes", locale.NewIntegerParam("count", preview.largeChangeCount))
		notices = append(notices, backoffice.Notice{Tone: backoffice.ToneWarning, Text: text})
	}
	if len(preview.changes) > maxPreviewRowCount {
		text := request.Translate("backoffice.investments.preview_truncated", locale.NewIntegerParam("count", maxPreviewRowCount))
		notices = append(notices, backoffice.Notice{Tone: backoffice.ToneNeutral, Text: text})
	}
	return notices
}

func buildChangeTable(request *backoffice.Request, changes []investment.PriceChange) backoffice.Table {
	table := backoffice.Table{ColumnIDs: []string{
		"backoffice.investments.product", "backoffice.investments.row", "backoffice.investments.previous_price", "backoffice.investments.new_price", "backoffice.investments.change",
	}}
	for _, change := range changes[:min(len(changes), maxPreviewRowCount)] {
		previousCell, changeCell := backoffice.Cell{IsNumeric: true}, backoffice.Cell{IsNumeric: true}
		if change.HasPrevious() {
			previousCell, changeCell = newPriceCell(request, change.Previous.UnitPrice, change.Previous.PricedAt), newChangeCell(request, change)
		}
		table.AddRow(newProductCell(request, *change.Product), request.NewCountCell(change.Number), previousCell, newPriceCell(request, change.UnitPrice, change.PricedAt), changeCell)
	}
	return table
}

func newChangeCell(request *backoffice.Request, change investment.PriceChange) backoffice.Cell {
	cell := request.NewNumberCell(change.GetChangePct(), 2)
	cell.Text += "%"
	switch {
	case change.IsLarge():
		cell.Tone, cell.Note = backoffice.ToneWarning, request.Translate("backoffice.investments.large_change")
	case change.IsRepeated():
		cell.Note = request.Translate("backoffice.investments.repeated_time")
	case change.PricedAt.Before(change.Product.PricedAt):
		cell.Note = request.Translate("backoffice.investments.older_time")
	}
	return cell
}

func buildPublishForm(preview importPreview) backoffice.Form {
	form := backoffice.Form{Action: publishImportAction, HintID: "backoffice.investments.publish_hint", SubmitID: "backoffice.investments.publish_prices"}
	if preview.largeChangeCount > 0 {
		form.Fields = []backoffice.Field{{Name: "confirmsLargeChanges", LabelID: "backoffice.investments.confirm_large_changes", Type: backoffice.FieldTypeCheckbox}}
	}
	return form
}

func publishImport(request *backoffice.Request) (backoffice.Result, error) {
	preview, err := getImportPreview(request)
	if err != nil {
		return backoffice.Result{}, err
	}
	if preview.largeChangeCount > 0 && !request.Form.HasValue("confirmsLargeChanges") {
		return backoffice.Result{}, ErrChangeUnconfirmed.WithField("confirmsLargeChanges")
	}
	return backoffice.Result{RedirectPath: pricesPath}, explainFileError(investment.PublishPriceImport(request.DB, preview.PriceImport))
}
