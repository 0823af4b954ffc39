package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/pix"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

// externalRecipientID is the expectedRecipientId of a key held at another institution.
const externalRecipientID = "external"

// pixTransfer is a transfer request with its recipient resolved.
type pixTransfer struct {
	// debit is the payer's side.
	debit ledger.Movement
	payee clearing.Payee
	// holder is nil for a key held at another institution.
	holder *accountHolder
	// charge is nil unless the transfer pays a customer's charge.
	charge *Charge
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
	wasPaidBefore, err := hasPaidPixKey(db, payerAccountID, transfer.payee.PixKey)
	return api.TransferPreview{
		BalanceAfterCents: payer.BalanceCents - request.AmountCents,
		// A payment with a txid does not record its key, so earlier ones cannot be found.
		IsFirstPayment: !wasPaidBefore && transfer.payee.Txid == "",
	}, err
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
		return postToClearing(tx, locked, transfer.debit, transfer.payee)
	}
	sent, received, err := postBetweenCustomers(tx, locked, transfer.debit, transfer.holder.AccountID)
	if err != nil || transfer.charge == nil {
		return sent, err
	}
	return sent, markChargePaid(tx, transfer.charge, received)
}

func resolvePixTransfer(db *gorm.DB, payerAccountID uuid.UUID, request api.TransferRequest) (pixTransfer, error) {
	key, err := pix.ParseStoredKey(request.PixKey)
	if err != nil {
		return pixTransfer{}, explainPixError(err).WithField("pixKey")
	}
	code := pix.BRCode{Key: key, AmountCents: request.AmountCents, Txid: usertext.Clean(request.Txid)}
	holder, charge, err := findRecipient(db, payerAccountID, code)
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
	payee := clearing.Payee{Name: recipient.Name, TaxID: recipient.TaxID, PixKey: key.Value, Txid: code.Txid}
	details := buildDetails(payee)
	if request.IsFromBrCode && key.Type == pix.KeyTypeTaxID && taxid.IsCPF(key.Value) {
		details.PixKey = ""
	}
	return pixTransfer{payee: payee, holder: holder, charge: charge, debit: ledger.Movement{
		AccountID:                payerAccountID,
		Kind:                     api.TransactionKindPixOut,
		AmountCents:              -request.AmountCents,
		Counterparty:             recipient,
		IsCounterpartyTaxIDTyped: key.Type == pix.KeyTypeTaxID && code.Txid == "" && !request.IsFromBrCode,
		Description:              usertext.CleanLine(request.Description),
		Details:                  details,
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
