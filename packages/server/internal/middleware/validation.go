package middleware

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/confirmation"
)

var validationOptions = &openapi3filter.Options{
	// Without it, {"amountCents":1,"AMOUNTCENTS":-5} would validate as 1 and bind as -5.
	KeepValidatedValue: true,
	MultiError:         true,
	// Policy has authenticated the request by then.
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.DisableSchemaErrorDetails(),
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid": openapi3.NewCallbackValidator(uuid.Validate),
			"date": openapi3.NewCallbackValidator(func(text string) error {
				_, err := calendar.ParseDate(text)
				return err
			}),
		}),
	},
}

// ValidateRequest checks the parameters and the JSON body against the operation's schemas, and
// captures an idempotent request as received. An upload's handler validates its own parts.
func ValidateRequest(c *gin.Context, operation Operation) error {
	options := *validationOptions
	options.ExcludeRequestBody = operation.IsUpload
	var body []byte
	if !operation.IsUpload {
		var err error
		if body, err = readBody(c.Request); err != nil {
			return err
		}
	}
	if !utf8.Valid(body) || HasEscapedNUL(body) || strings.Contains(c.Request.URL.RawQuery, "%00") {
		return apierror.ErrInvalidCharacter
	}

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: pathParams, Route: operation.Route, Options: &options}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
		return explainValidationError(err)
	}

	if operation.HasIdempotencyKey {
		idempotencyKey, err := uuid.Parse(c.GetHeader(confirmation.IdempotencyKeyHeader))
		if err != nil {
			return apierror.ErrValidationFailed.WithField(confirmation.IdempotencyKeyHeader)
		}
		SetContext(c, confirmation.CaptureRequest(c.Request.Context(), c.Request, idempotencyKey, body))
	}
	return nil
}

// readBody returns the body and leaves it readable.
func readBody(request *http.Request) ([]byte, error) {
	body, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apierror.ErrBodyTooLarge
	}
	if err != nil {
		return nil, apierror.ErrMalformedRequest
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

// HasEscapedNUL reports whether a JSON document encodes NUL, which PostgreSQL cannot store.
// Escaped backslashes are removed first, since `\\u0000` is ordinary text.
func HasEscapedNUL(document []byte) bool {
	return bytes.Contains(bytes.ReplaceAll(document, []byte(`\\`), nil), []byte(`\u0000`))
}
