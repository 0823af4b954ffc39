package customer

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

const (
	recoveryLifetime = 72 * time.Hour
	// recoveryLink is the app path at which a signed-in customer cancels the requests.
	recoveryLink = "recovery-requests"
)

// RecoveryStatus is the state of a request as staff see it.
type RecoveryStatus string

// The recovery statuses.
const (
	RecoveryStatusPending   RecoveryStatus = "pending"
	RecoveryStatusApproved  RecoveryStatus = "approved"
	RecoveryStatusRejected  RecoveryStatus = "rejected"
	RecoveryStatusCancelled RecoveryStatus = "cancelled"
	RecoveryStatusExpired   RecoveryStatus = "expired"
)

// Recovery is a request for access from a new phone. Its Credential becomes a passkey on approval.
type Recovery struct {
	ID uuid.UUID
	// CustomerID is nil when no account has the claimed tax ID. Such a request can only expire.
	CustomerID  *uuid.UUID
	Customer    Customer `gorm:"->"`
	Status      RecoveryStatus
	TokenDigest []byte
	// Code is shown only by the requesting phone, so it ties the person on the call to this request.
	Code         string
	DocumentID   uuid.UUID
	ContactPhone string
	DeviceName   string
	auth.Credential
	CreatedAt time.Time
	ExpiresAt time.Time
}

// GetStatus returns the status at now, which the expiry job may not have stored yet.
func (r Recovery) GetStatus(now time.Time) RecoveryStatus {
	if r.Status == RecoveryStatusPending && !now.Before(r.ExpiresAt) {
		return RecoveryStatusExpired
	}
	return r.Status
}

// toProgressResponse hides a rejection and a cancellation, since either would tell the requester
// that the tax ID has an account.
func (r Recovery) toProgressResponse(now time.Time) api.RecoveryProgress {
	progress := api.RecoveryProgress{Code: r.Code, CreatedAt: r.CreatedAt, ExpiresAt: r.ExpiresAt}
	switch {
	case r.Status == RecoveryStatusApproved:
		progress.Status = api.RecoveryProgressStatusApproved
	case now.Before(r.ExpiresAt):
		progress.Status = api.RecoveryProgressStatusPending
	default:
		progress.Status = api.RecoveryProgressStatusExpired
	}
	return progress
}

// RecoveryRequest is what the new phone submits, in the stored form.
type RecoveryRequest struct {
	Token        uuid.UUID
	TaxID        string
	ContactPhone string
	Enrolment    Enrolment
	Photo        []byte
}

// RequestRecovery stores a request and notifies the account holder, if there is one. A repeat
// with the same token returns the first request.
func (s *Service) RequestRecovery(ctx context.Context, request RecoveryRequest) (Recovery, error) {
	db := s.DB.WithContext(ctx)
	creationErr := db.Transaction(func(tx *gorm.DB) error { return s.createRecovery(tx, request) })
	// A repeat fails above, on its used challenge or its token, after the first request has committed.
	recovery, err := getRecoveryByToken(db, request.Token)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Recovery{}, auth.ReplaceCeremonyError(creationErr, ErrEnrolmentFailed)
	}
	return recovery, err
}

func (s *Service) createRecovery(tx *gorm.DB, request RecoveryRequest) (err error) {
	now := tx.NowFunc()
	recovery := Recovery{
		ID:           database.NewID(),
		Status:       RecoveryStatusPending,
		TokenDigest:  hashToken(request.Token),
		DocumentID:   database.NewID(),
		ContactPhone: request.ContactPhone,
		DeviceName:   request.Enrolment.DeviceName,
		CreatedAt:    now,
		ExpiresAt:    now.Add(recoveryLifetime),
	}
	if recovery.Credential, err = s.verifyEnrolment(tx, request.Enrolment, request.TaxID); err != nil {
		return err
	}
	if recovery.Code, err = generateRecoveryCode(); err != nil {
		return err
	}
	if recovery.CustomerID, err = findAccountHolderID(tx, request.TaxID); err != nil {
		return err
	}
	if err := tx.Create(&recovery).Error; err != nil {
		return fmt.Errorf("create recovery: %w", err)
	}
	if recovery.CustomerID != nil {
		if err := notifyCustomer(tx, *recovery.CustomerID, locale.NewMessage("notification.recovery_requested"), recoveryLink); err != nil {
			return err
		}
	}
	return s.Documents.WriteDocument(recovery.DocumentID, request.Photo)
}

// FilterPendingRecoveries returns a query for the requests that an operator can still approve.
func FilterPendingRecoveries(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&Recovery{}).Where("status = 'pending' AND expires_at > ? AND customer_id IS NOT NULL", now)
}

// ListPendingRecoveries returns the newest pending requests for a customer's account.
func (s *Service) ListPendingRecoveries(ctx context.Context, customerID uuid.UUID) ([]api.PendingRecovery, error) {
	recoveries := []api.PendingRecovery{}
	err := FilterPendingRecoveries(s.DB.WithContext(ctx), s.Clock.Now()).Select("id", "created_at").
		Where("customer_id = ?", customerID).Order("created_at DESC").Limit(database.PageSize).Find(&recoveries).Error
	if err != nil {
		return nil, fmt.Errorf("list pending recoveries customerID=%s: %w", customerID, err)
	}
	return recoveries, nil
}

func getRecoveryByToken(db *gorm.DB, token uuid.UUID) (Recovery, error) {
	var recovery Recovery
	if err := db.Where("token_digest = ?", hashToken(token)).Take(&recovery).Error; err != nil {
		return Recovery{}, fmt.Errorf("get recovery by token: %w", err)
	}
	return recovery, nil
}

func findAccountHolderID(db *gorm.DB, taxID string) (*uuid.UUID, error) {
	var holder Customer
	result := db.Select("id").Where("tax_id = ? AND status IN ('active', 'blocked')", taxID).Find(&holder)
	if result.Error != nil {
		return nil, fmt.Errorf("find account holder: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &holder.ID, nil
}

func hashToken(token uuid.UUID) []byte {
	digest := sha256.Sum256(token[:])
	return digest[:]
}

func generateRecoveryCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}
