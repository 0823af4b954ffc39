package middleware

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"porteira/server/internal/apierror"
	"porteira/server/internal/locale"
)

// explainValidationError converts the validator's error tree to a message per field.
func explainValidationError(err error) *apierror.Error {
	fields := map[string]locale.Message{}
	collectFieldMessages(err, "", fields)
	if len(fields) == 0 {
		return apierror.ErrMalformedRequest
	}
	return apierror.NewValidationError(fields)
}

func collectFieldMessages(err error, parameterName string, fields map[string]locale.Message) {
	switch node := err.(type) { //nolint:errorlint // Each level of the tree is visited in turn.
	case openapi3.MultiError:
		for _, child := range node {
			collectFieldMessages(child, parameterName, fields)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			parameterName = node.Parameter.Name
			fields[parameterName] = locale.NewMessage("field.invalid")
		}
		collectFieldMessages(node.Err, parameterName, fields)
	case *openapi3.SchemaError:
		fieldName := parameterName + strings.Join(node.JSONPointer(), ".")
		if fieldName == "" {
			fieldName = "body"
		}
		fields[fieldName] = describeSchemaError(node, fieldName)
	}
}

func describeSchemaError(schemaErr *openapi3.SchemaError, fieldName string) locale.Message {
	switch schemaErr.SchemaField {
	case "required", "minLength", "nullable":
		return locale.NewMessage("field.required")
	case "maxLength":
		return locale.NewMessage("field.too_long", locale.NewIntegerParam("limit", int(*schemaErr.Schema.MaxLength)))
	case "minimum":
		return locale.NewMessage("field.too_small", newLimitParam(fieldName, int64(*schemaErr.Schema.Min)))
	case "maximum":
		return locale.NewMessage("field.too_large", newLimitParam(fieldName, int64(*schemaErr.Schema.Max)))
	default:
		return locale.NewMessage("field.invalid")
	}
}

func newLimitParam(fieldName string, limit int64) locale.Param {
	if strings.HasSuffix(fieldName, "Cents") {
		return locale.NewAmountParam("limit", limit)
	}
	return locale.NewIntegerParam("limit", int(limit))
}
