package apitest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server"
	"porteira/server/internal/api"
)

// Response is a recorded response. The Error fields are empty for a success.
type Response struct {
	Status       int
	Header       http.Header
	Body         []byte
	ErrorCode    string
	ErrorMessage string
	ErrorFields  map[string]string

	t testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body=%s", r.Body)
}

// DecodeBody returns the JSON body of a successful response.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountOutcomes counts responses by error code, and successes under "ok".
func CountOutcomes(responses []Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		if response.Status/100 == 2 {
			counts["ok"]++
		} else {
			counts[response.ErrorCode]++
		}
	}
	return counts
}

var loadOpenAPIRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func newResponse(t testing.TB, request *http.Request, recorder *httptest.ResponseRecorder) Response {
	t.Helper()
	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: t}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	if isJSON && response.Status >= http.StatusBadRequest {
		var body api.ErrorBody
		require.NoError(t, json.Unmarshal(response.Body, &body))
		response.ErrorCode, response.ErrorMessage, response.ErrorFields = body.Code, body.Message, body.Fields
	}
	if isJSON {
		assert.NotContains(t, string(response.Body), "no value", "a message template reads a missing parameter")
	}

	router, err := loadOpenAPIRouter()
	require.NoError(t, err)
	if route, _, err := router.FindRoute(request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.Status,
			Header:                 response.Header,
			Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
		}
		assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
	}
	return response
}
