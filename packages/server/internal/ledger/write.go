package ledger

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type postingRow struct {
	LineNumber      int             `json:"line_number"`
	AccountID       uuid.UUID       `json:"account_id,omitzero"`
	InternalAccount InternalAccount `json:"internal_account,omitzero"`
	AmountCents     int64           `json:"amount_cents"`
}

const writeEntryCTE = `
	WITH entry AS (
		INSERT INTO journal_entries (id, reversed_entry_id, created_at) VALUES (?, ?, ?) RETURNING id, created_at
	), posting AS (
		INSERT INTO postings (entry_id, line_number, account_id, internal_account, amount_cents)
		SELECT entry.id, line_number, account_id, internal_account, amount_cents
		FROM entry, json_populate_recordset(NULL::postings, ?)
		RETURNING account_id, amount_cents
	), balance AS (
		UPDATE accounts
		SET balance_cents = balance_cents + (SELECT sum(amount_cents) FROM posting WHERE account_id = accounts.id),
			updated_at = (SELECT created_at FROM entry)
		WHERE id IN ?
	)`

// writeEntry writes the entry, its postings, the balances and the transactions in one statement,
// since the account locks are held for every round trip.
func (l *LockedAccounts) writeEntry(entryID uuid.UUID, entry Entry, transactions []Transaction) error {
	postingsJSON, err := json.Marshal(listPostingRows(entry))
	if err != nil {
		return err
	}
	cte := gorm.Expr(writeEntryCTE, entryID, entry.reversedEntryID, l.LockedAt, string(postingsJSON), entry.listAccountIDs())
	if len(transactions) == 0 {
		err = l.tx.Exec("? SELECT", cte).Error
	} else {
		err = l.tx.Clauses(insertPrefix{cte}).Create(&transactions).Error
	}
	if err != nil {
		return fmt.Errorf("write entry id=%s: %w", entryID, err)
	}
	return nil
}

// insertPrefix is a GORM clause that puts an expression before INSERT.
type insertPrefix struct{ clause.Expr }

func (p insertPrefix) ModifyStatement(statement *gorm.Statement) {
	statement.Clauses["INSERT"] = clause.Clause{BeforeExpression: p.Expr}
}

func listPostingRows(entry Entry) []postingRow {
	rows := []postingRow{}
	for _, movement := range entry.Movements {
		rows = append(rows, postingRow{LineNumber: len(rows), AccountID: movement.AccountID, AmountCents: movement.AmountCents})
	}
	for _, posting := range entry.InternalPostings {
		if posting.AmountCents != 0 {
			rows = append(rows, postingRow{LineNumber: len(rows), InternalAccount: posting.Account, AmountCents: posting.AmountCents})
		}
	}
	return rows
}
