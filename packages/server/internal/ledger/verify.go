package ledger

import (
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// One statement, and so one snapshot: the check is valid while payments are being posted.
const findViolationsSQL = `
	SELECT format('entry id=%s sums to %s cents', entry_id, sum(amount_cents))
	FROM postings GROUP BY entry_id HAVING sum(amount_cents) <> 0
	UNION ALL
	SELECT format('account id=%s has balanceCents=%s postingCents=%s transactionCents=%s',
		id, balance_cents, coalesce(posted.cents, 0), coalesce(listed.cents, 0))
	FROM accounts
	LEFT JOIN (SELECT account_id, sum(amount_cents) AS cents FROM postings GROUP BY account_id) posted
		ON posted.account_id = accounts.id
	LEFT JOIN (SELECT account_id, sum(amount_cents) AS cents FROM transactions GROUP BY account_id) listed
		ON listed.account_id = accounts.id
	WHERE balance_cents <> coalesce(posted.cents, 0) OR balance_cents <> coalesce(listed.cents, 0)
	UNION ALL
	SELECT format('accounts have receivableCents=%s postingCents=%s', owed.cents, posted.cents)
	FROM (SELECT coalesce(sum(receivable_cents), 0) AS cents FROM accounts) owed,
		(SELECT coalesce(-sum(amount_cents), 0) AS cents FROM postings WHERE internal_account = ?) posted
	WHERE owed.cents <> posted.cents
	LIMIT 100`

// VerifyLedger checks that every entry sums to zero and that every balance equals both its
// postings and its transactions. The error lists the first 100 violations.
func VerifyLedger(db *gorm.DB) error {
	var violations []string
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SET LOCAL statement_timeout = 0").Error; err != nil {
			return err
		}
		return tx.Raw(findViolationsSQL, Receivables).Find(&violations).Error
	})
	if err != nil {
		return fmt.Errorf("verify ledger: %w", err)
	}
	var failures []error
	for _, violation := range violations {
		failures = append(failures, errors.New(violation))
	}
	return errors.Join(failures...)
}
