package consortium

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/clearing"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/partner"
	"porteira/server/internal/payment"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

// Disbursement is a member's request to pay one seller's invoice from a credit letter.
type Disbursement struct {
	ID            uuid.UUID
	QuotaID       uuid.UUID
	Quota         Quota `gorm:"->"`
	SellerKind    api.SellerKind
	Seller        clearing.Payee `gorm:"serializer:json"`
	InvoiceNumber string
	InvoiceCents  int64
	Status        api.DisbursementStatus
	RefusalReason *locale.Message `gorm:"serializer:json"`
	CreatedAt     time.Time
	UpdatedAt     time.Time
}

// GetCursor returns the disbursement's position in a list.
func (d Disbursement) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: d.CreatedAt, ID: d.ID}
}

// ToResponse returns the API form, in the language of ctx.
func (d Disbursement) ToResponse(ctx context.Context) api.Disbursement {
	response := api.Disbursement{
		ID:            d.ID,
		QuotaID:       d.QuotaID,
		Seller:        d.Seller.Name,
		SellerTaxID:   taxid.Format(d.Seller.TaxID),
		InvoiceNumber: d.InvoiceNumber,
		InvoiceCents:  d.InvoiceCents,
		Status:        d.Status,
		CreatedAt:     d.CreatedAt,
		UpdatedAt:     d.UpdatedAt,
	}
	if d.SellerKind == api.SellerKindPartner { // The member did not type a partner's tax ID.
		response.SellerTaxID = taxid.Mask(d.Seller.TaxID)
	}
	if d.RefusalReason != nil {
		response.RefusalReason = d.RefusalReason.Translate(ctx)
	}
	return response
}

// RequestDisbursement reserves the invoice's amount from the letter, for an operator to review.
func RequestDisbursement(tx *gorm.DB, customerID uuid.UUID, request api.DisbursementRequest) (Disbursement, error) {
	quota, err := lockOwnQuota(tx, customerID, request.QuotaID)
	if err != nil {
		return Disbursement{}, err
	}
	disbursement, err := buildDisbursement(tx, quota, request)
	if err != nil {
		return Disbursement{}, err
	}
	if err := tx.Create(&disbursement).Error; err != nil {
		return Disbursement{}, fmt.Errorf("create disbursement quotaID=%s: %w", quota.ID, err)
	}
	quota.LetterAvailableCents -= disbursement.InvoiceCents
	return disbursement, updateQuota(tx, &quota)
}

func previewDisbursement(ctx context.Context, db *gorm.DB, customerID uuid.UUID, request api.DisbursementRequest) (api.DisbursementPreview, error) {
	quota, err := GetQuota(db, customerID, request.QuotaID)
	if err != nil {
		return api.DisbursementPreview{}, err
	}
	disbursement, err := buildDisbursement(db, quota, request)
	if err != nil {
		return api.DisbursementPreview{}, err
	}
	seller := disbursement.Seller
	preview := api.DisbursementPreview{
		Seller:              seller.Name,
		SellerTaxID:         disbursement.ToResponse(ctx).SellerTaxID,
		AvailableAfterCents: quota.LetterAvailableCents - request.InvoiceCents,
	}
	if request.SellerKind != api.SellerKindPartner {
		preview.PixKey, preview.BankCode, preview.Branch, preview.AccountNumber = seller.PixKey, seller.BankCode, seller.Branch, seller.AccountNumber
	}
	return preview, nil
}

// buildDisbursement returns the disbursement that request describes, or the first rule that it violates.
func buildDisbursement(db *gorm.DB, quota Quota, request api.DisbursementRequest) (Disbursement, error) {
	if err := checkDisbursementAmount(db, quota, request.InvoiceCents); err != nil {
		return Disbursement{}, err
	}
	invoiceNumber := usertext.CleanLine(request.InvoiceNumber)
	if invoiceNumber == "" {
		return Disbursement{}, newFieldError("invoiceNumber", "field.required")
	}
	seller, err := parseSeller(db, request)
	if err != nil {
		return Disbursement{}, err
	}
	member, err := getActiveMember(db, quota)
	if err != nil {
		return Disbursement{}, err
	}
	if seller.TaxID == member.TaxID {
		return Disbursement{}, ErrSellerIsMember.WithField("taxId")
	}
	return Disbursement{
		ID:            database.NewID(),
		QuotaID:       quota.ID,
		SellerKind:    request.SellerKind,
		Seller:        seller,
		InvoiceNumber: invoiceNumber,
		InvoiceCents:  request.InvoiceCents,
		Status:        api.DisbursementStatusRequested,
	}, nil
}

func checkDisbursementAmount(db *gorm.DB, quota Quota, invoiceCents int64) error {
	if err := checkCanUseLetter(quota, getToday(db)); err != nil {
		return err
	}
	if invoiceCents > quota.LetterAvailableCents {
		return ErrDisbursementExceedsLetter.WithParams(locale.NewAmountParam("available", quota.LetterAvailableCents)).WithField("invoiceCents")
	}
	return checkRecoveryLimit(db, quota)
}

// checkRecoveryLimit refuses every disbursement while the account is capped. A disbursement does
// not pass through the account, so the ledger could not count it towards the cap.
func checkRecoveryLimit(db *gorm.DB, quota Quota) error {
	account, err := ledger.GetAccount(db, quota.AccountID)
	if err != nil {
		return err
	}
	if limitEnd, isLimited := account.GetRecoveryLimitEnd(db.NowFunc()); isLimited {
		return ErrDisbursementAfterRecovery.WithParams(locale.NewTimeParam("endsAt", limitEnd))
	}
	return nil
}

func parseSeller(db *gorm.DB, request api.DisbursementRequest) (clearing.Payee, error) {
	if request.SellerKind == api.SellerKindPartner {
		return getPartnerPayee(db, request.PartnerID)
	}
	if usertext.CleanLine(request.Seller) == "" {
		return clearing.Payee{}, newFieldError("seller", "field.required")
	}
	return payment.ParsePayee(db, clearing.Payee{
		Name:          request.Seller,
		TaxID:         request.TaxID,
		PixKey:        request.PixKey,
		BankCode:      request.BankCode,
		Branch:        request.Branch,
		AccountNumber: request.AccountNumber,
	})
}

func getPartnerPayee(db *gorm.DB, partnerID uuid.UUID) (clearing.Payee, error) {
	if partnerID == uuid.Nil {
		return clearing.Payee{}, newFieldError("partnerId", "field.required")
	}
	seller, err := partner.GetPartner(db, partnerID)
	if err != nil {
		return clearing.Payee{}, err
	}
	if !seller.IsActive || seller.Kind != api.PartnerKindAuctionHouse {
		return clearing.Payee{}, ErrPartnerNotPayable.WithField("partnerId")
	}
	payee, err := payment.ParsePayee(db, clearing.Payee{Name: seller.Name, TaxID: seller.TaxID, PixKey: seller.PixKey})
	if apierror.FindRefusal(err) != nil {
		return clearing.Payee{}, ErrPartnerNotPayable.WithField("partnerId")
	}
	return payee, err
}

func getDisbursement(db *gorm.DB, disbursementID uuid.UUID) (Disbursement, error) {
	var disbursement Disbursement
	if err := db.Where("id = ?", disbursementID).Take(&disbursement).Error; err != nil {
		return Disbursement{}, fmt.Errorf("get disbursement id=%s: %w", disbursementID, err)
	}
	return disbursement, nil
}

func getOwnDisbursement(db *gorm.DB, customerID, disbursementID uuid.UUID) (Disbursement, error) {
	return getDisbursement(db.Where("quota_id IN (?)", selectQuotaIDs(db, customerID)), disbursementID)
}
