package cashbook

import (
	"context"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/csvexport"
	"porteira/server/internal/download"
)

// Handler serves property, annotation and cash book operations.
type Handler struct{ Service *Service }

func (h Handler) ListFarmProperties(ctx context.Context, _ api.ListFarmPropertiesRequestObject) (api.ListFarmPropertiesResponseObject, error) {
	properties, err := listProperties(h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).AccountID)
	return api.ListFarmProperties200JSONResponse(properties), err
}

func (h Handler) CreateFarmProperty(ctx context.Context, request api.CreateFarmPropertyRequestObject) (api.CreateFarmPropertyResponseObject, error) {
	created, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.FarmProperty, error) {
		return CreateProperty(tx, auth.GetPrincipal(ctx).AccountID, request.Body.Name)
	})
	return api.CreateFarmProperty201JSONResponse(created), err
}

func (h Handler) RenameFarmProperty(ctx context.Context, request api.RenameFarmPropertyRequestObject) (api.RenameFarmPropertyResponseObject, error) {
	var renamed api.FarmProperty
	err := h.Service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		renamed, err = renameProperty(tx, auth.GetPrincipal(ctx).AccountID, request.ID, request.Body.Name)
		return err
	})
	return api.RenameFarmProperty200JSONResponse(renamed), err
}

func (h Handler) DeleteFarmProperty(ctx context.Context, request api.DeleteFarmPropertyRequestObject) (api.DeleteFarmPropertyResponseObject, error) {
	return confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.DeleteFarmProperty204Response, error) {
		return api.DeleteFarmProperty204Response{}, deleteProperty(tx, auth.GetPrincipal(ctx).AccountID, request.ID)
	})
}

func (h Handler) GetTransactionAnnotation(ctx context.Context, request api.GetTransactionAnnotationRequestObject) (api.GetTransactionAnnotationResponseObject, error) {
	detail, err := getAnnotationDetail(h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).AccountID, request.ID)
	return api.GetTransactionAnnotation200JSONResponse(detail), err
}

func (h Handler) SetTransactionAnnotation(ctx context.Context, request api.SetTransactionAnnotationRequestObject) (api.SetTransactionAnnotationResponseObject, error) {
	db, accountID := h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).AccountID
	if err := db.Transaction(func(tx *gorm.DB) error { return SetAnnotation(tx, accountID, request.ID, *request.Body) }); err != nil {
		return nil, err
	}
	detail, err := getAnnotationDetail(db, accountID, request.ID)
	return api.SetTransactionAnnotation200JSONResponse(detail), err
}

func (h Handler) DeleteTransactionAnnotation(ctx context.Context, request api.DeleteTransactionAnnotationRequestObject) (api.DeleteTransactionAnnotationResponseObject, error) {
	db, accountID := h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).AccountID
	if err := deleteAnnotation(db, accountID, request.ID); err != nil {
		return nil, err
	}
	detail, err := getAnnotationDetail(db, accountID, request.ID)
	return api.DeleteTransactionAnnotation200JSONResponse(detail), err
}

func (h Handler) GetCashBook(ctx context.Context, request api.GetCashBookRequestObject) (api.GetCashBookResponseObject, error) {
	book, err := h.Service.getCashBook(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.From, request.Params.To)
	return api.GetCashBook200JSONResponse(book), err
}

func (h Handler) ListCashBookEntries(ctx context.Context, request api.ListCashBookEntriesRequestObject) (api.ListCashBookEntriesResponseObject, error) {
	page, err := h.Service.listEntries(ctx, auth.GetPrincipal(ctx).AccountID, request.Params)
	return api.ListCashBookEntries200JSONResponse(page), err
}

func (h Handler) ListUnclassifiedCounterparties(ctx context.Context, request api.ListUnclassifiedCounterpartiesRequestObject) (api.ListUnclassifiedCounterpartiesResponseObject, error) {
	overview, err := h.Service.getUnclassifiedOverview(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.From, request.Params.To)
	return api.ListUnclassifiedCounterparties200JSONResponse(overview), err
}

func (h Handler) ClassifyCounterparty(ctx context.Context, request api.ClassifyCounterpartyRequestObject) (api.ClassifyCounterpartyResponseObject, error) {
	entryCount, err := confirmation.ExecuteIdempotent(ctx, h.Service.Confirmations, func(tx *gorm.DB) (int64, error) {
		return classifyCounterparty(tx, auth.GetPrincipal(ctx).AccountID, *request.Body)
	})
	return api.ClassifyCounterparty200JSONResponse{EntryCount: entryCount}, err
}

type exportResponse download.Response

func (r exportResponse) VisitExportCashBookResponse(writer http.ResponseWriter) error {
	return r(writer)
}

func (h Handler) ExportCashBook(ctx context.Context, request api.ExportCashBookRequestObject) (api.ExportCashBookResponseObject, error) {
	export, err := h.Service.prepareExport(ctx, auth.GetPrincipal(ctx).AccountID, request.Params.From, request.Params.To)
	fileName := fmt.Sprintf("lcdpr-rascunho_%s_%s.csv", request.Params.From, request.Params.To)
	return exportResponse(download.NewResponse(ctx, fileName, csvexport.ContentType, export.writeCSV)), err
}
