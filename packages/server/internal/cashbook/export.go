package cashbook

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/csvexport"
	"porteira/server/internal/locale"
)

const (
	exportBatchSize = 1000
	exportOrder     = "completed_at, id"
)

// The columns and codes of record Q100 of the LCDPR, the tax authority's digital farm cash book.
var (
	exportColumns = []string{
		"DATA", "COD_IMOVEL", "COD_CONTA", "NUM_DOC", "TIPO_DOC", "HIST", "ID_PARTIC", "TIPO_LANC", "VL_ENTRADA", "VL_SAIDA", "SLD_FIN", "NAT_SLD_FIN",
	}
	documentCodes = map[api.AnnotationDocumentType]string{
		api.AnnotationDocumentTypeNotaFiscal: "1",
		api.AnnotationDocumentTypeInvoice:    "2",
		api.AnnotationDocumentTypeReceipt:    "3",
		api.AnnotationDocumentTypeContract:   "4",
		api.AnnotationDocumentTypePayroll:    "5",
		api.AnnotationDocumentTypeOther:      "6",
	}
)

const (
	accountCode      = "001" // A customer has one account here.
	revenueEntryCode = "1"
	costEntryCode    = "2"
)

// export is a validated request for the accountant's file. No index orders transactions by
// completion, so it sorts their IDs once and reads the rows in batches while the file is written.
type export struct {
	db            *gorm.DB
	entryIDs      []uuid.UUID
	propertyCodes map[uuid.UUID]string
}

func (s *Service) prepareExport(ctx context.Context, accountID uuid.UUID, from, to calendar.Date) (export, error) {
	db := s.DB.WithContext(ctx)
	period, err := resolvePeriod(db, from, to)
	if err != nil {
		return export{}, err
	}
	prepared := export{db: db, propertyCodes: map[uuid.UUID]string{}}
	err = db.Model(&entry{}).
		Where("account_id = ? AND category IN ? AND completed_at >= ? AND completed_at < ?", accountID, farmCategories, period.Start, period.End).
		Order(exportOrder).Pluck("id", &prepared.entryIDs).Error
	if err != nil {
		return export{}, fmt.Errorf("list export entries accountID=%s: %w", accountID, err)
	}
	properties, err := listProperties(db, accountID)
	for _, property := range properties {
		prepared.propertyCodes[property.ID] = property.Code
	}
	return prepared, err
}

func (e export) writeCSV(ctx context.Context, output io.Writer) error {
	writer := csvexport.NewWriter(output)
	if err := writer.Write(exportColumns); err != nil {
		return err
	}
	var resultCents int64
	for batchIDs := range slices.Chunk(e.entryIDs, exportBatchSize) {
		var batch []entry
		if err := e.db.Omit("details").Where("id IN ?", batchIDs).Order(exportOrder).Find(&batch).Error; err != nil {
			return fmt.Errorf("read cash book batch firstID=%s: %w", batchIDs[0], err)
		}
		for _, row := range batch {
			resultCents += row.AmountCents
			if err := writer.Write(e.formatRecord(ctx, row, resultCents)); err != nil {
				return err
			}
		}
	}
	writer.Flush()
	return writer.Error()
}

// formatRecord returns the values of exportColumns. resultCents is the running result after row.
func (e export) formatRecord(ctx context.Context, row entry, resultCents int64) []string {
	entryCode := revenueEntryCode
	if row.AmountCents < 0 {
		entryCode = costEntryCode
	}
	resultSign := "P"
	if resultCents < 0 {
		resultSign, resultCents = "N", -resultCents
	}
	return []string{
		calendar.GetDate(*row.CompletedAt).Format("02012006"),
		e.propertyCodes[row.PropertyID],
		accountCode,
		csvexport.EscapeText(row.DocumentNumber),
		documentCodes[cmp.Or(row.DocumentType, api.AnnotationDocumentTypeOther)],
		describeEntry(ctx, row),
		cmp.Or(row.getVisibleTaxID(), row.AddedTaxID),
		entryCode,
		csvexport.FormatCents(max(row.AmountCents, 0)),
		csvexport.FormatCents(max(-row.AmountCents, 0)),
		csvexport.FormatCents(resultCents),
		resultSign,
	}
}

// describeEntry starts with the category's name, so a person's text cannot start a formula.
func describeEntry(ctx context.Context, row entry) string {
	parts := []string{locale.NewMessage("cash_book.category." + string(row.Category)).Translate(ctx), row.Counterparty.Name}
	if description := row.GetDescription(ctx); description != "" {
		parts = append(parts, description)
	}
	return strings.Join(parts, " - ")
}
