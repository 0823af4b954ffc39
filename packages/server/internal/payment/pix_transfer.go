package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
	"porteira/server/internal/pix"
	"porteira/server/internal/usertext"
)

// externalRecipientID is the expectedRecipientId of a key held at another institution.
const externalRecipientID = "external"

// pixTransfer is a transfer request with its recipient resolved.
type pixTransfer struct {
	// debit is the payer's side.
	debit ledger.Movement
	// holder is nil for a key held at another institution.
	holder *accountHolder
}

// PreviewPixTransfer applies the rules of SendPixTransfer without locking or writing.
func (s *Service) PreviewPixTransfer(ctx context.Context, payerAccountID uuid.UUID, request api.TransferRequest) (api.TransferPreview, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	transfer, err := resolvePixTransfer(db, payerAccountID, request)
	if err != nil {
		return api.TransferPreview{}, err
	}
	payer, err := ledger.GetAccount(db, payerAccountID)
	if err != nil {
		return api.TransferPreview{}, err
	}
	if err := checkNightLimit(db, payer, request.AmountCents, now); err != nil {
		return api.TransferPreview{}, err
	}
	if err := ledger.CheckDebit(db, payer, request.AmountCents, now); err != nil {
		return api.TransferPreview{}, err
	}
	wasPaidBefore, err := hasPaidPixKey(db, payerAccountID, transfer.debit.Details.PixKey)
	return api.TransferPreview{BalanceAfterCents: payer.BalanceCents - request.AmountCents, IsFirstPayment: !wasPaidBefore}, err
}

// SendPixTransfer posts an instant transfer and returns the payer's transaction.
func SendPixTransfer(tx *gorm.DB, payerAccountID uuid.UUID, request api.TransferRequest) (ledger.Transaction, error) {
	transfer, err := resolvePixTransfer(tx, payerAccountID, request)
	if err != nil {
		return ledger.Transaction{}, err
	}
	accountIDs := []uuid.UUID{payerAccountID}
	if transfer.holder != nil {
		accountIDs = append(accountIDs, transfer.holder.AccountID)
	}
	locked, err := ledger.LockAccounts(tx, accountIDs...)
	if err != nil {
		return ledger.Transaction{}, err
	}
	if err := checkNightLimit(tx, locked.GetAccount(payerAccountID).Account, request.AmountCents, locked.LockedAt); err != nil {
		return ledger.Transaction{}, err
	}
	if transfer.holder == nil {
		return postToClearing(locked, transfer.debit)
	}
	return postBetweenCustomers(tx, locked, transfer.debit, transfer.holder.AccountID, api.TransactionKindPixIn)
}

func resolvePixTransfer(db *gorm.DB, payerAccountID uuid.UUID, request api.TransferRequest) (pixTransfer, error) {
	key, err := pix.ParseStoredKey(request.PixKey)
	if err != nil {
		return pixTransfer{}, explainKeyError(err).WithField("pixKey")
	}
	holder, err := findRecipient(db, payerAccountID, key)
	if err != nil {
		return pixTransfer{}, err
	}
	recipientID, recipient := describeRecipient(key, holder, request.RecipientName)
	if request.ExpectedRecipientID != "" && request.ExpectedRecipientID != recipientID {
		return pixTransfer{}, ErrRecipientChanged
	}
	if recipient.Name == "" {
		return pixTransfer{}, ErrRecipientNameRequired.WithField("recipientName")
	}
	return pixTransfer{holder: holder, debit: ledger.Movement{
		AccountID:                payerAccountID,
		Kind:                     api.TransactionKindPixOut,
		AmountCents:              -request.AmountCents,
		Counterparty:             recipient,
		IsCounterpartyTaxIDTyped: key.Type == pix.KeyTypeTaxID,
		Description:              usertext.CleanLine(request.Description),
		Details:                  api.TransactionDetails{PixKey: key.Value, Txid: request.Txid},
	}}, nil
}

func describeRecipient(key pix.Key, holder *accountHolder, typedName string) (recipientID string, recipient ledger.Party) {
	if holder != nil {
		return holder.PixKeyID.String(), ledger.Party{Name: holder.LegalName, TaxID: holder.TaxID, Institution: ledger.InstitutionName}
	}
	recipient.Name = usertext.CleanLine(typedName)
	if key.Type == pix.KeyTypeTaxID {
		recipient.TaxID = key.Value
	}
	return externalRecipientID, recipient
}

func hasPaidPixKey(db *gorm.DB, accountID uuid.UUID, pixKey string) (bool, error) {
	var hasPaid bool
	err := db.Raw(`
		SELECT EXISTS (
			SELECT FROM transactions
			WHERE account_id = ? AND kind = 'pix_out' AND details ->> 'pixKey' = ? AND status = 'completed' AND amount_cents < 0
		)`, accountID, pixKey).Find(&hasPaid).Error
	if err != nil {
		return false, fmt.Errorf("find earlier payment accountID=%s: %w", accountID, err)
	}
	return hasPaid, nil
}
