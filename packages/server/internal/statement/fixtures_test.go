package statement_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/ledger"
)

func postMovement(server *apitest.Server, holder *apitest.Customer, postedAt string, movement ledger.Movement) (transaction ledger.Transaction) {
	now := server.Clock.Now()
	server.SetTime(postedAt)
	movement.AccountID = holder.AccountID
	server.RunTransaction(func(tx *gorm.DB) (err error) {
		transaction, err = ledger.PostMovement(tx, movement, ledger.Clearing)
		return err
	})
	server.Clock.SetTime(now)
	return transaction
}

// startWithHistory posts four transactions. The first is one minute before the default 30 days.
func startWithHistory(t *testing.T) (*apitest.Server, *apitest.Customer) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	postMovement(server, holder, "2026-12-09 23:59", ledger.Movement{
		Kind: api.TransactionKindTedIn, AmountCents: 10_000_00, Counterparty: ledger.Party{Name: "Armazém"},
	})
	postMovement(server, holder, "2026-12-10 00:00", ledger.Movement{
		Kind: api.TransactionKindPixIn, AmountCents: 5_500_00, Counterparty: ledger.Party{Name: "Laticínio"}, Description: "Leite do mês",
	})
	postMovement(server, holder, "2027-01-07 23:59", ledger.Movement{
		Kind: api.TransactionKindBill, AmountCents: -1_170_00, Counterparty: ledger.Party{Name: "Nutrição"}, Description: "Ração 18%",
	})
	postMovement(server, holder, "2027-01-08 09:41", ledger.Movement{
		Kind: api.TransactionKindPixOut, AmountCents: -2_800_00, Counterparty: ledger.Party{Name: "João", TaxID: "28001238938"}, Description: "Cerca",
	})
	return server, holder
}

// startWithLongHistory copies an opening credit rowCount times over the previous 89 days. The copies
// are pairs that share a timestamp and sum to zero, so the ledger stays consistent for an even rowCount.
func startWithLongHistory(t *testing.T, rowCount int) (*apitest.Server, *apitest.Customer) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(1_00))
	const copiedColumns = `account_id, entry_id, kind, status, holder_name, holder_tax_id, holder_institution, counterparty_name,
		counterparty_tax_id, counterparty_institution, is_counterparty_tax_id_typed, description, details, idempotency_key`
	require.NoError(t, server.DB.Exec(`
		INSERT INTO transactions (id, amount_cents, created_at, `+copiedColumns+`)
		SELECT gen_random_uuid(), 1 - 2 * (row_index % 2), created_at - interval '89 days' * (row_index / 2 * 2) / ?, `+copiedColumns+`
		FROM transactions, generate_series(0, ?::int - 1) AS row_index`, rowCount, rowCount).Error)
	require.NoError(t, server.DB.Exec("ANALYZE transactions").Error)
	return server, holder
}
