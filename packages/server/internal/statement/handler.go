package statement

import (
	"context"
	"net/http"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/csvexport"
	"porteira/server/internal/download"
)

// Handler serves statement operations.
type Handler struct{ Service *Service }

func (h Handler) ListTransactions(ctx context.Context, request api.ListTransactionsRequestObject) (api.ListTransactionsResponseObject, error) {
	page, err := h.Service.ListTransactions(ctx, auth.GetPrincipal(ctx).AccountID, request.Params)
	return api.ListTransactions200JSONResponse(page), err
}

func (h Handler) GetTransaction(ctx context.Context, request api.GetTransactionRequestObject) (api.GetTransactionResponseObject, error) {
	transaction, err := h.Service.GetTransaction(ctx, auth.GetPrincipal(ctx).AccountID, request.ID)
	return api.GetTransaction200JSONResponse(transaction), err
}

func (h Handler) ExportStatementCsv(ctx context.Context, request api.ExportStatementCsvRequestObject) (api.ExportStatementCsvResponseObject, error) {
	export, err := h.Service.prepareExport(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.From, request.Params.To)
	return exportResponse(download.NewResponse(ctx, export.getFileName("csv"), csvexport.ContentType, export.writeCSV)), err
}

func (h Handler) ExportStatementOfx(ctx context.Context, request api.ExportStatementOfxRequestObject) (api.ExportStatementOfxResponseObject, error) {
	export, err := h.Service.prepareExport(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.From, request.Params.To)
	return exportResponse(download.NewResponse(ctx, export.getFileName("ofx"), ofxContentType, export.writeOFX)), err
}

// exportResponse adapts a download to the generated response interfaces.
type exportResponse download.Response

func (r exportResponse) VisitExportStatementCsvResponse(writer http.ResponseWriter) error {
	return r(writer)
}

func (r exportResponse) VisitExportStatementOfxResponse(writer http.ResponseWriter) error {
	return r(writer)
}
