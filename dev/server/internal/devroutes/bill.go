package devroutes

import (
	"fmt"
	"math/rand/v2"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/bill"
	"porteira/server/internal/boleto"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/money"
)

func (r Routes) registerBillRoutes(group *gin.RouterGroup) {
	group.POST("/bills", handleJSON(r.createBill))
	group.POST("/statement-rows", handleJSON(r.createStatementRows))
}

type billOptions struct {
	// An empty PayeeName leaves the bill unregistered.
	PayeeName    string `json:"payeeName"`
	AmountCents  int64  `json:"amountCents"`
	DaysUntilDue int    `json:"daysUntilDue"`
}

func (r Routes) createBill(c *gin.Context, options billOptions) (any, error) {
	today := calendar.GetDate(r.Clock.Now())
	slip, err := boleto.Parse(fixture.BuildBankBarcode("001", options.AmountCents, today.AddDays(options.DaysUntilDue), rand.Int64()), today)
	if err != nil {
		return nil, err
	}
	if options.PayeeName != "" {
		registration := bill.Registration{PayeeName: options.PayeeName, PayeeTaxID: "12ABC34501DE35", LateTerms: money.StandardLateTerms}
		_, err = bill.RegisterBill(r.App.DB.WithContext(c.Request.Context()), slip.Barcode, registration)
	}
	return gin.H{"barcode": slip.Barcode, "digitableLine": slip.FormatLine()}, err
}

type statementRowOptions struct {
	AccountID uuid.UUID `json:"accountId" binding:"required"`
	RowCount  int       `json:"rowCount" binding:"min=1,max=1000"`
}

// createStatementRows posts credits of R$1.00, from "Payer 1" (the oldest) to "Payer <RowCount>".
func (r Routes) createStatementRows(c *gin.Context, options statementRowOptions) (any, error) {
	entry := ledger.Entry{InternalPostings: []ledger.InternalPosting{{Account: ledger.Clearing, AmountCents: -1_00 * int64(options.RowCount)}}}
	for index := range options.RowCount {
		entry.Movements = append(entry.Movements, ledger.Movement{
			AccountID:    options.AccountID,
			Kind:         api.TransactionKindPixIn,
			AmountCents:  1_00,
			Counterparty: ledger.Party{Name: fmt.Sprintf("Payer %d", index+1)},
		})
	}
	return gin.H{}, r.App.DB.WithContext(c.Request.Context()).Transaction(func(tx *gorm.DB) error {
		_, err := ledger.PostEntry(tx, entry)
		return err
	})
}
