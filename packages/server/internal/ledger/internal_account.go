package ledger

import (
	"fmt"

	"gorm.io/gorm"
)

// InternalAccount names one of the bank's own accounts. It has postings and no balance row, so it
// is never locked. A feature may derive further names, such as one per consortium group.
type InternalAccount string

// The internal accounts that several features use.
const (
	// Clearing is the other side of money that leaves for, or arrives from, another institution.
	Clearing    InternalAccount = "clearing"
	Fees        InternalAccount = "fees"
	TaxWithheld InternalAccount = "tax_withheld"
	Receivables InternalAccount = "receivables"
)

// GetInternalBalanceCents sums the postings of an internal account.
func GetInternalBalanceCents(db *gorm.DB, account InternalAccount) (int64, error) {
	var balanceCents int64
	err := db.Raw("SELECT coalesce(sum(amount_cents), 0)::bigint FROM postings WHERE internal_account = ?", account).
		Find(&balanceCents).Error
	if err != nil {
		return 0, fmt.Errorf("sum internal account=%s: %w", account, err)
	}
	return balanceCents, nil
}
