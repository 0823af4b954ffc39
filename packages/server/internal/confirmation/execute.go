package confirmation

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/ledger"
)

// idempotencyRecord is the stored outcome of one key: a result or a refusal.
type idempotencyRecord struct {
	CustomerID    uuid.UUID `gorm:"primaryKey"`
	Key           uuid.UUID `gorm:"primaryKey"`
	RequestDigest []byte
	Result        json.RawMessage `gorm:"serializer:json"`
	Refusal       *apierror.Error `gorm:"serializer:json"`
	CreatedAt     time.Time
}

// Effect performs a write inside the request's database transaction and returns the response body.
type Effect[Result any] func(tx *gorm.DB) (Result, error)

// ExecuteConfirmed runs effect once per idempotency key, after verifying the passkey confirmation.
func ExecuteConfirmed[Result any](ctx context.Context, service *Service, effect Effect[Result]) (Result, error) {
	return executeOnce(ctx, service.db, effect, func(tx *gorm.DB) error {
		return service.verifyConfirmation(tx, auth.GetPrincipal(ctx), getRequest(ctx))
	})
}

// ExecuteIdempotent runs effect once per idempotency key. It is for writes that move no money.
func ExecuteIdempotent[Result any](ctx context.Context, service *Service, effect Effect[Result]) (Result, error) {
	return executeOnce(ctx, service.db, effect, func(*gorm.DB) error { return nil })
}

// executeOnce commits the authorization, the effect and the stored outcome together or not at all.
func executeOnce[Result any](ctx context.Context, db *gorm.DB, effect Effect[Result], authorizeRequest func(tx *gorm.DB) error) (Result, error) {
	principal, request := auth.GetPrincipal(ctx), getRequest(ctx)
	record := idempotencyRecord{CustomerID: principal.CustomerID, Key: request.idempotencyKey, RequestDigest: request.digest}
	ctx = ledger.WithIdempotencyKey(ctx, principal.AccountID, request.idempotencyKey)

	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isNewKey, err := claimKey(tx, &record)
		if err != nil || !isNewKey {
			return err
		}
		if err := authorizeRequest(tx); err != nil {
			return err
		}
		if record.Result, record.Refusal, err = runEffect(tx, effect); err != nil {
			return err
		}
		return storeOutcome(tx, record)
	})

	var result Result
	switch {
	case err != nil:
		return result, err
	case !bytes.Equal(record.RequestDigest, request.digest):
		return result, ErrKeyReused
	case record.Refusal != nil:
		return result, record.Refusal
	}
	err = json.Unmarshal(record.Result, &result)
	return result, err
}

// claimKey inserts record or, if its key exists, replaces it with the stored one. The insert waits
// for a concurrent request with the same key to commit or roll back.
func claimKey(tx *gorm.DB, record *idempotencyRecord) (isNewKey bool, err error) {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(record)
	if insertion.Error != nil {
		return false, fmt.Errorf("claim idempotency key=%s: %w", record.Key, insertion.Error)
	}
	if insertion.RowsAffected == 1 {
		return true, nil
	}
	return false, tx.Where("customer_id = ? AND key = ?", record.CustomerID, record.Key).Take(record).Error
}

// storeOutcome is an upsert because that always uses the primary key. The cached plan of an UPDATE
// scans the whole table if it was made while the table was small.
func storeOutcome(tx *gorm.DB, record idempotencyRecord) error {
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "customer_id"}, {Name: "key"}},
		DoUpdates: clause.AssignmentColumns([]string{"result", "refusal"}),
	}).Create(&record).Error
}

// runEffect rolls back everything that a refused effect wrote, and leaves the transaction usable.
func runEffect[Result any](tx *gorm.DB, effect Effect[Result]) (json.RawMessage, *apierror.Error, error) {
	if err := tx.Exec("SAVEPOINT effect").Error; err != nil {
		return nil, nil, fmt.Errorf("create savepoint: %w", err)
	}
	result, err := effect(tx)
	if refusal := apierror.FindRefusal(err); refusal != nil {
		return nil, refusal, tx.Exec("ROLLBACK TO SAVEPOINT effect").Error
	}
	if err != nil {
		return nil, nil, err
	}
	resultJSON, err := json.Marshal(result)
	return resultJSON, nil, err
}
