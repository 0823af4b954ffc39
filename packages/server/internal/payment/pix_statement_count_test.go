package payment_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/payment"
)

type statementCounter struct {
	logger.Interface
	statementCount int
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.statementCount++
}

// Each statement is a round trip, and all but the first run while the accounts are locked.
func TestDaytimePixRunsFourSQLStatements(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateCustomer(apitest.WithBalanceCents(500_00))
	for name, pixKey := range map[string]string{"to a customer": server.CreateCustomer().TaxID, "to another institution": "venda@example.com"} {
		t.Run(name, func(t *testing.T) {
			counter := &statementCounter{Interface: logger.Discard}

			server.RunTransaction(func(tx *gorm.DB) error {
				request := api.TransferRequest{PixKey: pixKey, AmountCents: 1_00, RecipientName: "Casa do Criador"}
				_, err := payment.SendPixTransfer(tx.Session(&gorm.Session{Logger: counter}), payer.AccountID, request)
				return err
			})

			assert.Equal(t, 4, counter.statementCount)
		})
	}
}
