package apierror

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// Errors that are not particular to one feature.
var (
	ErrMalformedRequest = Define(http.StatusBadRequest, "malformed_request")
	ErrNotFound         = Define(http.StatusNotFound, "not_found")
	ErrMethodNotAllowed = Define(http.StatusMethodNotAllowed, "method_not_allowed")
	ErrBodyTooLarge     = Define(http.StatusRequestEntityTooLarge, "body_too_large")
	ErrValidationFailed = Define(http.StatusUnprocessableEntity, "validation_failed")
	ErrInvalidCharacter = Define(http.StatusUnprocessableEntity, "invalid_character")
	ErrInvalidTaxID     = Define(http.StatusUnprocessableEntity, "invalid_tax_id")
	ErrInvalidCursor    = Define(http.StatusUnprocessableEntity, "invalid_cursor")
	ErrRateLimited      = Define(http.StatusTooManyRequests, "rate_limited")
	ErrInternal         = Define(http.StatusInternalServerError, "internal_error")
	ErrUnavailable      = Define(http.StatusServiceUnavailable, "unavailable")
)

// ClassifyError returns what a client may learn about err.
func ClassifyError(err error) *Error {
	if apiErr, ok := errors.AsType[*Error](err); ok {
		return apiErr
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return ErrBodyTooLarge
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return classifySQLState(pgErr.Code)
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if isTransient(err) {
		return ErrUnavailable
	}
	return ErrInternal
}

func classifySQLState(sqlState string) *Error {
	switch sqlState {
	case "22021", "22P05": // NUL or invalid UTF-8 in text or jsonb
		return ErrInvalidCharacter
	case "22003", "22008": // number or date out of range
		return ErrValidationFailed
	}
	switch sqlState[:2] {
	case "08", "40", "53", "55", "57": // connection, deadlock, resources, lock timeout, cancellation
		return ErrUnavailable
	default:
		return ErrInternal
	}
}

func isTransient(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err) // Includes context.DeadlineExceeded.
	return isNetworkError || errors.Is(err, context.Canceled) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrTxDone) || errors.Is(err, io.ErrUnexpectedEOF)
}
