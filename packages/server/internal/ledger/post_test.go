package ledger_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

func buildMovement(customer *apitest.Customer, amountCents int64) ledger.Movement {
	return ledger.Movement{AccountID: customer.AccountID, Kind: api.TransactionKindFee, AmountCents: amountCents}
}

func postMovement(server *apitest.Server, customer *apitest.Customer, amountCents int64) (transaction ledger.Transaction, err error) {
	err = server.DB.Transaction(func(tx *gorm.DB) error {
		transaction, err = ledger.PostMovement(tx, buildMovement(customer, amountCents), ledger.Fees)
		return err
	})
	return transaction, err
}

func reverseTransaction(server *apitest.Server, transaction ledger.Transaction) error {
	return server.DB.Transaction(func(tx *gorm.DB) error {
		_, err := ledger.ReverseTransaction(tx, &transaction, locale.Message{})
		return err
	})
}

func chargeDebt(server *apitest.Server, customer *apitest.Customer, owedCents int64) {
	server.RunTransaction(func(tx *gorm.DB) error {
		_, err := ledger.ChargeDebt(tx, buildMovement(customer, -owedCents), ledger.Fees)
		return err
	})
}

func TestUnbalancedEntryCannotCommit(t *testing.T) {
	server := apitest.NewServer(t)
	entry := ledger.Entry{Movements: []ledger.Movement{buildMovement(server.CreateCustomer(), 100_00)}}

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		_, err := ledger.PostEntry(tx, entry)
		return err
	})

	assert.ErrorContains(t, err, "do not sum to zero")
}

func TestJournalIsAppendOnly(t *testing.T) {
	server := apitest.NewServer(t)
	for _, statement := range []string{"UPDATE postings SET amount_cents = 1", "DELETE FROM postings", "DELETE FROM journal_entries"} {
		assert.ErrorContains(t, server.DB.Exec(statement).Error, "append-only", statement)
	}
}

func TestDebitThatWaitedForTheLockSeesABlock(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(apitest.WithBalanceCents(500_00))
	debitErr := make(chan error)
	hasWaitingStatement := func() (isWaiting bool) {
		server.DB.Raw("SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Find(&isWaiting)
		return isWaiting
	}

	server.RunTransaction(func(tx *gorm.DB) error {
		_, err := ledger.LockAccounts(tx, customer.AccountID)
		require.NoError(t, err)
		go func() {
			_, err := postMovement(server, customer, -100_00)
			debitErr <- err
		}()
		require.Eventually(t, hasWaitingStatement, time.Minute, 5*time.Millisecond)
		return tx.Exec("UPDATE customers SET status = 'blocked'").Error
	})

	assert.ErrorIs(t, <-debitErr, ledger.ErrCustomerBlocked)
}

func TestReversalRestoresTheBalance(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(apitest.WithBalanceCents(500_00))
	debit, err := postMovement(server, customer, -100_00)
	require.NoError(t, err)

	require.NoError(t, reverseTransaction(server, debit))

	assert.Equal(t, int64(500_00), customer.GetBalanceCents())
}

func TestEntryCannotBeReversedTwice(t *testing.T) {
	server := apitest.NewServer(t)
	debit, err := postMovement(server, server.CreateCustomer(apitest.WithBalanceCents(500_00)), -100_00)
	require.NoError(t, err)
	require.NoError(t, reverseTransaction(server, debit))

	assert.ErrorContains(t, reverseTransaction(server, debit), "journal_entries_one_reversal")
}

func TestDebtAboveTheBalanceLeavesAReceivable(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(apitest.WithBalanceCents(500_00))

	chargeDebt(server, customer, 800_00)

	assert.Equal(t, int64(300_00), apitest.DecodeBody[api.Account](customer.Get("/account")).ReceivableCents)
}

func TestReceivableIsCollectedFromEachCredit(t *testing.T) {
	server := apitest.NewServer(t)
	debtor, payer := server.CreateCustomer(), server.CreateCustomer(apitest.WithBalanceCents(900_00))
	chargeDebt(server, debtor, 300_00)

	payer.SendPixTransfer(debtor.TaxID, 200_00).RequireSuccess()
	payer.SendPixTransfer(debtor.TaxID, 250_00).RequireSuccess()

	assert.Equal(t, int64(150_00), debtor.GetBalanceCents())
}

func TestVerifyLedgerReportsABalanceThatDiffersFromItsPostings(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateCustomer(apitest.WithBalanceCents(500_00))
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("UPDATE accounts SET balance_cents = 50001").Error)

	assert.ErrorContains(t, ledger.VerifyLedger(tx), "balanceCents=50001 postingCents=50000 transactionCents=50000")
}

func TestCollectedDebtDoesNotCountTowardsTheRecoveryLimit(t *testing.T) {
	server := apitest.NewServer(t)
	debtor, other := server.CreateCustomer(), server.CreateCustomer(apitest.WithBalanceCents(9_000_00))
	require.NoError(t, server.DB.Exec("UPDATE accounts SET recovered_at = ? WHERE id = ?", server.Clock.Now(), debtor.AccountID).Error)
	chargeDebt(server, debtor, 2_000_00)
	other.SendPixTransfer(debtor.TaxID, 5_000_00).RequireSuccess()

	assert.Empty(t, debtor.SendPixTransfer(other.TaxID, 1_000_00).ErrorCode)
}
