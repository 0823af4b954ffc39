// Package apierror defines the errors that clients see as {code, message}.
package apierror

import (
	"context"
	"errors"
	"maps"
	"net/http"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/locale"
)

// Error has a stable code. Its message is the catalogue entry "error.<code>". It can be stored as JSON.
type Error struct {
	Status int                       `json:"status"`
	Code   string                    `json:"code"`
	Params []locale.Param            `json:"params,omitempty"`
	Fields map[string]locale.Message `json:"fields,omitempty"`
}

var definedErrors = map[string]*Error{}

// Define declares a code with its HTTP status. Call it only to initialize a package variable.
func Define(status int, code string) *Error {
	if _, isDefined := definedErrors[code]; isDefined {
		panic("apierror: duplicate code=" + code)
	}
	definedErrors[code] = &Error{Status: status, Code: code}
	return definedErrors[code]
}

// ListDefined returns every error that the linked packages define, ordered by code.
func ListDefined() []*Error {
	var sortedErrors []*Error
	for _, code := range slices.Sorted(maps.Keys(definedErrors)) {
		sortedErrors = append(sortedErrors, definedErrors[code])
	}
	return sortedErrors
}

func (e *Error) Error() string { return e.Code }

// Is matches by code, so errors.Is recognizes the copies that WithParams and WithField return.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithParams returns a copy with the values that the message shows.
func (e *Error) WithParams(params ...locale.Param) *Error {
	clone := *e
	clone.Params = params
	return &clone
}

// WithField returns a copy that also reports its message under the request field fieldName.
func (e *Error) WithField(fieldName string) *Error {
	clone := *e
	clone.Fields = map[string]locale.Message{fieldName: e.GetMessage()}
	return &clone
}

// GetMessage returns the untranslated message.
func (e *Error) GetMessage() locale.Message {
	return locale.NewMessage("error."+e.Code, e.Params...)
}

// ToResponse translates the error into the language of ctx.
func (e *Error) ToResponse(ctx context.Context) api.ErrorBody {
	body := api.ErrorBody{Code: e.Code, Message: e.GetMessage().Translate(ctx), Fields: map[string]string{}}
	for fieldName, message := range e.Fields {
		body.Fields[fieldName] = message.Translate(ctx)
	}
	return body
}

// NewValidationError reports a message for each invalid request field.
func NewValidationError(fields map[string]locale.Message) *Error {
	clone := *ErrValidationFailed
	clone.Fields = fields
	return &clone
}

// FindRefusal returns the 4xx Error in the chain of err, or nil.
func FindRefusal(err error) *Error {
	if refusal, ok := errors.AsType[*Error](err); ok && refusal.Status < http.StatusInternalServerError {
		return refusal
	}
	return nil
}
