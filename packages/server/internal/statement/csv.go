package statement

import (
	"context"
	"io"
	"time"

	"porteira/server/internal/calendar"
	"porteira/server/internal/csvexport"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

var csvColumns = []string{"date", "time", "kind", "name", "tax_id", "description", "status", "amount", "balance", "id"}

func (e export) writeCSV(ctx context.Context, output io.Writer) error {
	writer := csvexport.NewWriter(output)
	header := make([]string, len(csvColumns))
	for index, column := range csvColumns {
		header[index] = locale.NewMessage("statement.column." + column).Translate(ctx)
	}
	if err := writer.Write(header); err != nil {
		return err
	}

	balanceCents := e.openingBalanceCents
	err := e.visitTransactions(func(transaction ledger.Transaction) error {
		balanceCents += transaction.AmountCents
		createdAt := transaction.CreatedAt.In(calendar.Location)
		return writer.Write([]string{
			createdAt.Format("02/01/2006"),
			createdAt.Format(time.TimeOnly),
			translateKind(ctx, transaction.Kind),
			csvexport.EscapeText(transaction.Counterparty.Name),
			transaction.FormatCounterpartyTaxID(),
			csvexport.EscapeText(transaction.GetDescription(ctx)),
			locale.NewMessage("statement.status." + string(transaction.Status)).Translate(ctx),
			csvexport.FormatCents(transaction.AmountCents),
			csvexport.FormatCents(balanceCents),
			transaction.ID.String(),
		})
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}
