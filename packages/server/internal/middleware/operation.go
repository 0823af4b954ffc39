package middleware

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"porteira/server/internal/api"
	"porteira/server/internal/confirmation"
)

// Operation is the policy that openapi.yaml declares for one route.
type Operation struct {
	Route             *routers.Route
	IsPublic          bool
	IsStrictRate      bool
	IsUpload          bool
	HasIdempotencyKey bool
	CustomerStatuses  []api.CustomerStatus
	Limits            RequestLimits
}

// IndexOperations returns every operation by "<method> <Gin route>", such as "GET /transactions/:id".
func IndexOperations(document *openapi3.T) map[string]Operation {
	toGinRoute := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]Operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+toGinRoute.Replace(path)] = readOperation(route)
		}
	}
	return operations
}

func readOperation(route *routers.Route) Operation {
	definition := route.Operation
	operation := Operation{
		Route:             route,
		IsPublic:          definition.Security != nil && len(*definition.Security) == 0,
		IsStrictRate:      definition.Extensions["x-rate-limit"] == "strict",
		IsUpload:          definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
		HasIdempotencyKey: definition.Parameters.GetByInAndName("header", confirmation.IdempotencyKeyHeader) != nil,
		CustomerStatuses:  readCustomerStatuses(route),
		Limits:            DefaultLimits,
	}
	if operation.IsUpload {
		operation.Limits = UploadLimits
	}
	if definition.Extensions["x-long-running"] == true {
		operation.Limits.Timeout = UploadLimits.Timeout
	}
	return operation
}

func readCustomerStatuses(route *routers.Route) []api.CustomerStatus {
	if declared, isDeclared := route.Operation.Extensions["x-customer-statuses"].([]any); isDeclared {
		var statuses []api.CustomerStatus
		for _, status := range declared {
			statuses = append(statuses, api.CustomerStatus(status.(string)))
		}
		return statuses
	}
	if route.Method == http.MethodGet {
		return []api.CustomerStatus{api.CustomerStatusActive, api.CustomerStatusBlocked}
	}
	return []api.CustomerStatus{api.CustomerStatusActive}
}
