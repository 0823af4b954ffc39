package app_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server"
	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/example"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/middleware"
)

// Each value is of the wrong type, out of range or over the limit for some field.
var invalidJSONValues = []string{
	`null`, `true`, `""`, `" "`, `-1`, `0`, `1.5`, `1e30`, `9223372036854775807`, `[]`, `{}`, `"\u0000"`, `"\ud800"`,
	`"0"`, `"-1"`, `"999999999999999.9999"`, `"0000-00-00"`, `"0000-01-01"`, `"9999-12-31"`, `"` + strings.Repeat("9", 3000) + `"`,
}

var invalidQueryValues = []string{"", "%00", "%ff", "%25", "-1", "99999999999999999999", "0000-01-01", "9999-12-31", "-9223372036854775808_" + uuid.Nil.String(), strings.Repeat("9", 3000)}

// runForOperations runs a subtest for each operation of openapi.yaml that isSelected accepts.
func runForOperations(t *testing.T, isSelected func(middleware.Operation) bool, runTest func(*testing.T, middleware.Operation)) {
	document, err := server.LoadOpenAPI()
	require.NoError(t, err)
	operations := middleware.IndexOperations(document)
	maps.DeleteFunc(operations, func(_ string, operation middleware.Operation) bool { return !isSelected(operation) })
	require.NotEmpty(t, operations)
	for _, name := range slices.Sorted(maps.Keys(operations)) {
		t.Run(name, func(t *testing.T) { runTest(t, operations[name]) })
	}
}

func needsToken(operation middleware.Operation) bool { return !operation.IsPublic }

func isRead(operation middleware.Operation) bool { return operation.Route.Method == http.MethodGet }

func hasJSONBody(operation middleware.Operation) bool {
	return operation.Route.Operation.RequestBody != nil && !operation.IsUpload
}

func hasResponseBody(operation middleware.Operation) bool {
	return example.FindResponse(operation.Route).ContentType != ""
}

func needsConfirmation(operation middleware.Operation) bool {
	return operation.Route.Operation.Parameters.GetByInAndName("header", confirmation.PasskeyHeader) != nil
}

func buildExampleRequest(client *apitest.Client, operation middleware.Operation) apitest.Request {
	return client.BuildRequest(operation.Route.Method, example.BuildPath(operation.Route, uuid.NewString()), example.FindRequestBody(operation.Route))
}

func TestDocumentIsValidWithItsExamples(t *testing.T) {
	document, err := server.LoadOpenAPI()

	require.NoError(t, err)
	assert.NoError(t, document.Validate(t.Context()))
}

func TestEveryRequestBodyHasAnExample(t *testing.T) {
	runForOperations(t, hasJSONBody, func(t *testing.T, operation middleware.Operation) {
		assert.NotNil(t, example.FindRequestBody(operation.Route))
	})
}

func TestEveryResponseBodyHasAnExample(t *testing.T) {
	runForOperations(t, hasResponseBody, func(t *testing.T, operation middleware.Operation) {
		assert.NotNil(t, example.FindResponse(operation.Route).Body)
	})
}

func TestEveryErrorCodeHasAMessage(t *testing.T) {
	for _, apiErr := range apierror.ListDefined() {
		assert.NotEqual(t, "error."+apiErr.Code, apiErr.ToResponse(t.Context()).Message)
	}
}

func TestOperationsRefuseARequestWithNoToken(t *testing.T) {
	client := apitest.NewServer(t).NewClient()

	runForOperations(t, needsToken, func(t *testing.T, operation middleware.Operation) {
		assert.Equal(t, http.StatusUnauthorized, client.SendRequest(buildExampleRequest(client, operation)).Status)
	})
}

func TestConfirmedOperationsRefuseARequestWithNoConfirmation(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	runForOperations(t, needsConfirmation, func(t *testing.T, operation middleware.Operation) {
		assert.Equal(t, "confirmation_failed", customer.SendRequest(buildExampleRequest(customer.Client, operation)).ErrorCode)
	})
}

func TestConfirmedOperationsRefuseARequestWithNoIdempotencyKey(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	runForOperations(t, needsConfirmation, func(t *testing.T, operation middleware.Operation) {
		request := customer.SignRequest(buildExampleRequest(customer.Client, operation))
		request.Header.Del(confirmation.IdempotencyKeyHeader)

		assert.Contains(t, customer.SendRequest(request).ErrorFields, confirmation.IdempotencyKeyHeader)
	})
}

func TestConfirmedOperationsRefuseAnApplicant(t *testing.T) {
	applicant := apitest.NewServer(t).CreateCustomer(apitest.WithStatus(api.CustomerStatusPendingReview))

	runForOperations(t, needsConfirmation, func(t *testing.T, operation middleware.Operation) {
		assert.Equal(t, "customer_not_active", applicant.SendRequest(buildExampleRequest(applicant.Client, operation)).ErrorCode)
	})
}

func TestOperationsRefuseAnOversizedBody(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	runForOperations(t, hasJSONBody, func(t *testing.T, operation middleware.Operation) {
		request := buildExampleRequest(customer.Client, operation)
		request.Body = append(request.Body, bytes.Repeat([]byte(" "), 64<<10)...)

		assert.Equal(t, "body_too_large", customer.SendRequest(request).ErrorCode)
	})
}

func TestOperationsRefuseTruncatedJSON(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	runForOperations(t, hasJSONBody, func(t *testing.T, operation middleware.Operation) {
		request := buildExampleRequest(customer.Client, operation)
		request.Body = []byte(`{"amountCents":`)

		assert.Equal(t, "malformed_request", customer.SendRequest(request).ErrorCode)
	})
}

func TestNoFieldValueCausesAServerError(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer(apitest.WithInvestorProfile(api.InvestorProfileAggressive))

	runForOperations(t, hasJSONBody, func(t *testing.T, operation middleware.Operation) {
		for fieldName := range operation.Route.Operation.RequestBody.Value.Content["application/json"].Schema.Value.Properties {
			for _, value := range invalidJSONValues {
				request := buildExampleRequest(customer.Client, operation)
				request.Body = replaceField(t, request.Body, fieldName, value)
				if needsConfirmation(operation) {
					request = customer.SignRequest(request)
				}

				assert.Less(t, customer.SendRequest(request).Status, http.StatusInternalServerError, "%s=%.40s", fieldName, value)
			}
		}
	})
}

func TestNoQueryValueCausesAServerError(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	runForOperations(t, isRead, func(t *testing.T, operation middleware.Operation) {
		path, exampleQuery, _ := strings.Cut(example.BuildPath(operation.Route, uuid.NewString()), "?")
		for _, parameter := range operation.Route.Operation.Parameters {
			for _, value := range invalidQueryValues {
				response := customer.Get(path + "?" + parameter.Value.Name + "=" + value + "&" + removeParameter(t, exampleQuery, parameter.Value.Name))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s=%.40s", parameter.Value.Name, value)
			}
		}
	})
}

func replaceField(t *testing.T, body []byte, fieldName, valueJSON string) []byte {
	var fields map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(body, &fields))
	fields[fieldName] = json.RawMessage(valueJSON)
	body, err := json.Marshal(fields)
	require.NoError(t, err)
	return body
}

func removeParameter(t *testing.T, rawQuery, name string) string {
	query, err := url.ParseQuery(rawQuery)
	require.NoError(t, err)
	query.Del(name)
	return query.Encode()
}
