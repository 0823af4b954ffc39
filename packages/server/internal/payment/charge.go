package payment

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/pix"
	"porteira/server/internal/usertext"
)

const (
	// txidLength gives 80 random bits and keeps the QR code small enough for a low-resolution camera.
	txidLength = 16
	// A BR Code must name a city, and the bank stores none for its customers.
	merchantCity = "BRASIL"
)

// Charge is a static BR Code that can be paid once, for its exact amount.
type Charge struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	// PixKeyID becomes nil when the key is deleted, which cancels an unpaid charge.
	PixKeyID    *uuid.UUID
	PixKey      string
	Txid        string
	AmountCents int64
	Description string
	BRCode      string
	// TransactionID and Transaction are the credit that paid the charge.
	TransactionID *uuid.UUID
	Transaction   *ledger.Transaction
	CreatedAt     time.Time
	CancelledAt   *time.Time
}

// TableName implements GORM's Tabler.
func (Charge) TableName() string { return "pix_charges" }

// GetCursor returns the charge's position in the list.
func (c Charge) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: c.CreatedAt, ID: c.ID}
}

func (c Charge) getStatus() api.PixChargeStatus {
	switch {
	case c.TransactionID != nil:
		return api.PixChargeStatusPaid
	case c.CancelledAt != nil, c.PixKeyID == nil:
		return api.PixChargeStatusCancelled
	default:
		return api.PixChargeStatusOpen
	}
}

// ToResponse returns the API form, in the language of ctx.
func (c Charge) ToResponse(ctx context.Context) api.PixCharge {
	response := api.PixCharge{
		ID:          c.ID,
		Status:      c.getStatus(),
		AmountCents: c.AmountCents,
		Description: c.Description,
		PixKey:      c.PixKey,
		Txid:        c.Txid,
		BrCode:      c.BRCode,
		CreatedAt:   c.CreatedAt,
	}
	if c.Transaction != nil {
		response.Transaction = c.Transaction.ToResponse(ctx)
	}
	return response
}

// CreateCharge stores an open charge on one of the account's keys.
func CreateCharge(tx *gorm.DB, accountID uuid.UUID, request api.PixChargeRequest) (Charge, error) {
	owner, err := getKeyOwner(tx, accountID)
	if err != nil {
		return Charge{}, err
	}
	keyIndex := slices.IndexFunc(owner.Keys, func(key PixKey) bool { return key.ID == request.PixKeyID })
	if keyIndex < 0 {
		return Charge{}, apierror.ErrNotFound
	}
	charge := buildCharge(owner.LegalName, owner.Keys[keyIndex], request)
	err = tx.Create(&charge).Error
	if database.IsConstraintViolation(err, "pix_charges_pix_key_id_fkey") { // A concurrent request deleted the key.
		return Charge{}, apierror.ErrNotFound
	}
	if err != nil {
		return Charge{}, fmt.Errorf("create charge accountID=%s: %w", accountID, err)
	}
	return charge, nil
}

func buildCharge(holderName string, key PixKey, request api.PixChargeRequest) Charge {
	code := pix.BRCode{
		Key:          pix.Key{Type: key.Type, Value: key.Value},
		AmountCents:  request.AmountCents,
		MerchantName: holderName,
		MerchantCity: merchantCity,
		Txid:         rand.Text()[:txidLength],
		Message:      usertext.CleanLine(request.Description),
	}
	return Charge{
		ID:          database.NewID(),
		AccountID:   key.AccountID,
		PixKeyID:    &key.ID,
		PixKey:      key.Value,
		Txid:        code.Txid,
		AmountCents: code.AmountCents,
		Description: code.Message,
		BRCode:      pix.FormatBRCode(code),
	}
}

// GetCharge returns one of the account's charges, with its payment.
func (s *Service) GetCharge(ctx context.Context, accountID, chargeID uuid.UUID) (Charge, error) {
	var charge Charge
	if err := selectCharges(s.DB.WithContext(ctx), accountID).Where("id = ?", chargeID).Take(&charge).Error; err != nil {
		return Charge{}, fmt.Errorf("get charge id=%s: %w", chargeID, err)
	}
	return charge, nil
}

// ListCharges returns one page of the account's charges, newest first.
func (s *Service) ListCharges(ctx context.Context, accountID uuid.UUID, cursor string) (api.PixChargePage, error) {
	page, err := database.FindPage[Charge](selectCharges(s.DB.WithContext(ctx), accountID), cursor)
	return api.PixChargePage{Items: buildChargeResponses(ctx, page.Rows), NextCursor: page.NextCursor}, err
}

// CancelCharge makes an unpaid charge unpayable.
func (s *Service) CancelCharge(ctx context.Context, accountID, chargeID uuid.UUID) (Charge, error) {
	err := s.DB.WithContext(ctx).Model(&Charge{}).
		Where("id = ? AND account_id = ? AND transaction_id IS NULL AND cancelled_at IS NULL", chargeID, accountID).
		Update("cancelled_at", s.Clock.Now()).Error
	if err != nil {
		return Charge{}, fmt.Errorf("cancel charge id=%s: %w", chargeID, err)
	}
	charge, err := s.GetCharge(ctx, accountID, chargeID)
	if charge.getStatus() == api.PixChargeStatusPaid {
		return Charge{}, ErrChargeAlreadyPaid
	}
	return charge, err
}

// findPayableCharge returns the charge that filter selects, or nil. It refuses a charge that
// amountCents cannot pay.
func findPayableCharge(filter *gorm.DB, amountCents int64) (*Charge, error) {
	var charge Charge
	result := filter.Find(&charge)
	switch {
	case result.Error != nil:
		return nil, fmt.Errorf("find charge: %w", result.Error)
	case result.RowsAffected == 0:
		return nil, nil
	case charge.getStatus() == api.PixChargeStatusPaid:
		return nil, ErrChargeAlreadyPaid
	case charge.getStatus() == api.PixChargeStatusCancelled:
		return nil, ErrChargeCancelled
	case charge.AmountCents != amountCents:
		return nil, ErrChargeAmountMismatch.WithParams(locale.NewAmountParam("amount", charge.AmountCents))
	default:
		return &charge, nil
	}
}

// markChargePaid checks the charge again under its lock. A charge is locked after its account,
// because a phone change deletes a key, and so updates its charges, under the account lock.
func markChargePaid(tx *gorm.DB, charge *Charge, credit ledger.Transaction) error {
	if _, err := findPayableCharge(database.LockRows(tx).Where("id = ?", charge.ID), credit.AmountCents); err != nil {
		return err
	}
	if err := tx.Model(charge).Update("transaction_id", credit.ID).Error; err != nil {
		return fmt.Errorf("mark charge paid id=%s: %w", charge.ID, err)
	}
	return nil
}

func selectCharges(db *gorm.DB, accountID uuid.UUID) *gorm.DB {
	return db.Preload("Transaction").Where("account_id = ?", accountID)
}

func buildChargeResponses(ctx context.Context, charges []Charge) []api.PixCharge {
	responses := make([]api.PixCharge, len(charges))
	for index, charge := range charges {
		responses[index] = charge.ToResponse(ctx)
	}
	return responses
}
