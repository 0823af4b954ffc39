package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/taxid"
)

const recentWireRecipientCount = 8

// wireRecipient is a validated bank account.
type wireRecipient struct {
	payee clearing.Payee
	// accountID is uuid.Nil for an account at another institution.
	accountID uuid.UUID
}

func (r wireRecipient) isCustomer() bool {
	return r.accountID != uuid.Nil
}

func (r wireRecipient) lockAccounts(tx *gorm.DB, payerAccountID uuid.UUID) (*ledger.LockedAccounts, error) {
	if r.isCustomer() {
		return ledger.LockAccounts(tx, payerAccountID, r.accountID)
	}
	return ledger.LockAccounts(tx, payerAccountID)
}

// resolveWireRecipient reads an account as typed. It refuses the payer's own account.
func resolveWireRecipient(db *gorm.DB, payerAccountID uuid.UUID, typed api.WireAccount) (wireRecipient, error) {
	payee, err := ParsePayee(db, clearing.Payee{
		Name: typed.Name, TaxID: typed.TaxID, BankCode: typed.BankCode, Branch: typed.Branch, AccountNumber: typed.AccountNumber,
	})
	if err != nil {
		return wireRecipient{}, err
	}
	accountID, err := FindPayeeAccountID(db, payee)
	if accountID == payerAccountID {
		return wireRecipient{}, ErrSelfPayment
	}
	return wireRecipient{payee: payee, accountID: accountID}, err
}

func getWireRecipient(db *gorm.DB, transactionID uuid.UUID) (wireRecipient, error) {
	var stored wire
	if err := db.Where("transaction_id = ?", transactionID).Take(&stored).Error; err != nil {
		return wireRecipient{}, fmt.Errorf("get wire transactionID=%s: %w", transactionID, err)
	}
	accountID, err := FindPayeeAccountID(db, stored.Payee)
	return wireRecipient{payee: stored.Payee, accountID: accountID}, err
}

func describeWireRecipient(payee clearing.Payee) api.WireRecipient {
	bankName, _ := FindBankName(payee.BankCode)
	return api.WireRecipient{
		Account: api.WireAccount{
			Name: payee.Name, TaxID: taxid.Format(payee.TaxID), BankCode: payee.BankCode, Branch: payee.Branch, AccountNumber: payee.AccountNumber,
		},
		Institution: bankName,
		IsVerified:  payee.BankCode == OwnBankCode,
	}
}

// selectCompletedWires leaves out cancelled and returned wires, whose account may be mistyped.
func selectCompletedWires(db *gorm.DB, accountID uuid.UUID) *gorm.DB {
	return db.Model(&wire{}).Joins("JOIN transactions ON transactions.id = wires.transaction_id").
		Where("wires.account_id = ? AND transactions.status = ?", accountID, api.TransactionStatusCompleted)
}

func listRecentWireRecipients(db *gorm.DB, accountID uuid.UUID) ([]api.WireRecipient, error) {
	latestPerBankAccount := selectCompletedWires(db, accountID).
		Select("DISTINCT ON (payee - 'name') wires.*").Order("payee - 'name', wires.created_at DESC")
	var wires []wire
	err := db.Table("(?) AS wires", latestPerBankAccount).Order("created_at DESC").Limit(recentWireRecipientCount).Find(&wires).Error
	if err != nil {
		return nil, fmt.Errorf("list recent wire recipients accountID=%s: %w", accountID, err)
	}
	recipients := make([]api.WireRecipient, len(wires))
	for index, stored := range wires {
		recipients[index] = describeWireRecipient(stored.Payee)
	}
	return recipients, nil
}

func hasPaidBankAccount(db *gorm.DB, accountID uuid.UUID, payee clearing.Payee) (bool, error) {
	var wireCount int64
	err := selectCompletedWires(db, accountID).
		Where("payee ->> 'bankCode' = ? AND payee ->> 'branch' = ? AND payee ->> 'accountNumber' = ?", payee.BankCode, payee.Branch, payee.AccountNumber).
		Count(&wireCount).Error
	if err != nil {
		return false, fmt.Errorf("count earlier wires accountID=%s: %w", accountID, err)
	}
	return wireCount > 0, nil
}
