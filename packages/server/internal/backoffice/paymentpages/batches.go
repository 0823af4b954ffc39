package paymentpages

import (
	"bytes"
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/clearing"
	"porteira/server/internal/csvexport"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

func buildClearingPage(request *backoffice.Request) (backoffice.Page, error) {
	waiting, err := clearing.SumWaitingItems(request.DB)
	if err != nil {
		return backoffice.Page{}, err
	}
	batchTable, err := buildBatchTable(request)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := backoffice.Page{
		Title:    request.Translate("backoffice.clearing.title"),
		Subtitle: request.Translate("backoffice.clearing.subtitle"),
		Links:    []backoffice.Link{{LabelID: "backoffice.clearing.find_item", Path: itemsPath}},
		Blocks:   []backoffice.Block{buildTotalFigures(request, "backoffice.clearing.waiting_items", waiting), batchTable},
	}
	if waiting.ItemCount > 0 {
		page.SideBlocks = []backoffice.Block{backoffice.Form{
			Action: "clearing.create_batch", HintID: "backoffice.clearing.create_batch_hint", SubmitID: "backoffice.clearing.create_batch",
		}}
	}
	return page, nil
}

func buildBatchTable(request *backoffice.Request) (backoffice.Table, error) {
	batches, err := database.FindPage[clearing.Batch](request.DB.Preload("Creator"), request.GetCursor())
	table := backoffice.Table{
		TitleID:    "backoffice.clearing.batches",
		ColumnIDs:  []string{"backoffice.clearing.batch", "backoffice.clearing.creator", "backoffice.clearing.items", "backoffice.clearing.total"},
		NextCursor: batches.NextCursor,
	}
	for _, batch := range batches.Rows {
		table.AddRow(newBatchCell(request, batch), newMemberCell(request, batch.Creator, batch.CreatedAt),
			request.NewCountCell(batch.ItemCount), request.NewAmountCell(batch.TotalCents))
	}
	return table, err
}

func createBatch(request *backoffice.Request) (backoffice.Result, error) {
	batch, err := clearing.CreateBatch(request.DB, request.Member.ID)
	return backoffice.Result{RedirectPath: getBatchPath(batch)}, err
}

func buildBatchPage(request *backoffice.Request) (backoffice.Page, error) {
	batch, err := clearing.GetBatch(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	itemTable, err := buildItemTable(request, request.DB.Where("batch_id = ?", batch.ID))
	return backoffice.Page{
		Title:    newBatchCell(request, batch).Text,
		Subtitle: batch.Creator.Name + " · " + request.Language.FormatTime(batch.CreatedAt),
		BackPath: clearingPath,
		Links:    []backoffice.Link{{LabelID: "backoffice.clearing.download", Path: getBatchPath(batch) + "/csv"}},
		Blocks:   []backoffice.Block{buildTotalFigures(request, "backoffice.clearing.items", batch.Totals), itemTable},
	}, err
}

func buildBatchFile(request *backoffice.Request) (backoffice.File, error) {
	batch, err := clearing.GetBatch(request.DB, request.ID)
	if err != nil {
		return backoffice.File{}, err
	}
	var content bytes.Buffer
	err = clearing.WriteBatchCSV(request.DB, batch.ID, &content)
	return backoffice.File{Name: fmt.Sprintf("porteira-batch-%06d.csv", batch.Number), ContentType: csvexport.ContentType, Content: content.Bytes()}, err
}

func buildTotalFigures(request *backoffice.Request, countLabelID string, totals clearing.Totals) backoffice.Figures {
	return backoffice.Figures{Items: []backoffice.Item{
		{LabelID: countLabelID, Value: request.NewCountCell(totals.ItemCount)},
		{LabelID: "backoffice.clearing.total", Value: request.NewAmountCell(totals.TotalCents)},
	}}
}

func getBatchPath(batch clearing.Batch) string {
	return batchesPath + "/" + batch.ID.String()
}

func newBatchCell(request *backoffice.Request, batch clearing.Batch) backoffice.Cell {
	return backoffice.Cell{
		Text: request.Translate("backoffice.clearing.batch_name", locale.NewIntegerParam("number", batch.Number)),
		Path: getBatchPath(batch),
	}
}
