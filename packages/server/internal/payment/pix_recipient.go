package payment

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/ledger"
	"porteira/server/internal/pix"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

// ResolvePix reads a key or a BR Code as typed, and reveals the key holder's name and masked tax ID.
func (s *Service) ResolvePix(ctx context.Context, payerAccountID uuid.UUID, input string) (api.PixResolution, error) {
	code, isBRCode, err := parseKeyOrBRCode(input)
	if err != nil {
		return api.PixResolution{}, explainPixError(err).WithField("pixKeyOrBrCode")
	}
	if code.URL != "" {
		return api.PixResolution{}, ErrDynamicBRCode.WithField("pixKeyOrBrCode")
	}
	holder, _, err := findRecipient(s.DB.WithContext(ctx), payerAccountID, code)
	if err != nil {
		return api.PixResolution{}, err
	}
	resolution := buildResolution(code, holder)
	resolution.IsFromBrCode = isBRCode
	return resolution, nil
}

// parseKeyOrBRCode returns a bare key as a code that has only its Key set.
func parseKeyOrBRCode(input string) (code pix.BRCode, isBRCode bool, err error) {
	code, err = pix.ParseBRCode(input)
	isBRCode = !errors.Is(err, pix.ErrNotBRCode)
	if !isBRCode {
		code.Key, err = pix.ParseKey(input)
	}
	return code, isBRCode, err
}

// explainPixError converts a parser's error to a refusal.
func explainPixError(err error) *apierror.Error {
	switch {
	case errors.Is(err, pix.ErrEmptyKey), errors.Is(err, pix.ErrEmptyBRCode):
		return ErrEmptyPixKey
	case errors.Is(err, pix.ErrAmbiguousKey):
		return ErrAmbiguousPixKey
	case errors.Is(err, pix.ErrInvalidCRC):
		return ErrIncompleteBRCode
	case errors.Is(err, pix.ErrMalformedBRCode):
		return ErrMalformedBRCode
	case errors.Is(err, pix.ErrInvalidAmount):
		return ErrInvalidBRCodeAmount
	case errors.Is(err, pix.ErrUnsupportedProduct):
		return ErrUnsupportedBRCode
	default:
		return ErrInvalidPixKey
	}
}

// findRecipient returns the holder of the code's key and the charge of its txid; each is nil when
// it is not here. It refuses the payer's own key and a charge that the code cannot pay.
func findRecipient(db *gorm.DB, payerAccountID uuid.UUID, code pix.BRCode) (*accountHolder, *Charge, error) {
	holder, err := findKeyHolder(db, code.Key.Value)
	switch {
	case err != nil:
		return nil, nil, err
	case holder != nil && holder.AccountID == payerAccountID:
		return nil, nil, ErrSelfPayment
	case code.Txid == "":
		return holder, nil, nil
	}
	charge, err := findPayableCharge(db.Where("txid = ? AND pix_key = ?", code.Txid, code.Key.Value), code.AmountCents)
	return holder, charge, err
}

func buildResolution(code pix.BRCode, holder *accountHolder) api.PixResolution {
	resolution := api.PixResolution{
		KeyType:     api.PixKeyType(code.Key.Type),
		PixKey:      code.Key.Value,
		Txid:        code.Txid,
		Description: usertext.CleanLine(code.Message),
	}
	if code.AmountCents > 0 {
		resolution.AmountCents = &code.AmountCents
	}
	if holder == nil {
		resolution.RecipientName = usertext.CleanLine(code.MerchantName)
		return resolution
	}
	resolution.Recipient = &api.PixRecipient{
		ID:          holder.PixKeyID,
		Name:        holder.LegalName,
		TaxID:       taxid.Mask(holder.TaxID),
		Institution: ledger.InstitutionName,
	}
	return resolution
}

// ListRecentRecipients returns the last 8 keys paid among the account's last 500 transactions.
func (s *Service) ListRecentRecipients(ctx context.Context, accountID uuid.UUID) ([]api.RecentRecipient, error) {
	recipients := []api.RecentRecipient{}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT (array_agg(counterparty_name ORDER BY created_at DESC, id DESC))[1] AS name, details ->> 'pixKey' AS pix_key
		FROM (SELECT * FROM transactions WHERE account_id = ? ORDER BY created_at DESC, id DESC LIMIT 500) AS recent
		WHERE kind = 'pix_out' AND status = 'completed' AND amount_cents < 0 AND details ->> 'pixKey' IS NOT NULL
		GROUP BY pix_key ORDER BY max(created_at) DESC LIMIT 8`, accountID).Find(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list recent recipients accountID=%s: %w", accountID, err)
	}
	return recipients, nil
}
