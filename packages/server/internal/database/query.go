package database

import (
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// NewID returns a time-ordered primary key.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// LockRows makes the next query lock its rows FOR NO KEY UPDATE, which, unlike FOR UPDATE, does
// not conflict with foreign key checks.
func LockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// IsConstraintViolation reports whether err was caused by the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}

// GetValueOrZero converts a nullable column to an optional API field, which is omitted when zero.
func GetValueOrZero[Value any](nullable *Value) (value Value) {
	if nullable != nil {
		value = *nullable
	}
	return value
}
