// Package example reads the examples in openapi.yaml, for contract tests and the fake API.
package example

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
)

// Response is an operation's success response. ContentType is empty when it has no body, and Body
// is nil when it has no example.
type Response struct {
	Status      int
	ContentType string
	Body        []byte
}

// FindResponse returns the example of an operation's 2xx response.
func FindResponse(route *routers.Route) Response {
	for status := http.StatusOK; status < http.StatusMultipleChoices; status++ {
		definition := route.Operation.Responses.Status(status)
		if definition == nil {
			continue
		}
		for contentType, media := range definition.Value.Content {
			return Response{Status: status, ContentType: contentType, Body: encodeExample(media)}
		}
		return Response{Status: status}
	}
	return Response{}
}

// FindRequestBody returns the example of an operation's JSON body, or nil.
func FindRequestBody(route *routers.Route) []byte {
	if route.Operation.RequestBody == nil || route.Operation.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return encodeExample(route.Operation.RequestBody.Value.Content["application/json"])
}

// BuildPath returns an operation's path with id for each path parameter, and the example of each
// required query parameter.
func BuildPath(route *routers.Route, id string) string {
	address := url.URL{Path: route.Path}
	query := url.Values{}
	for _, reference := range route.Operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			address.Path = strings.Replace(address.Path, "{"+parameter.Name+"}", id, 1)
		}
		if parameter.In == openapi3.ParameterInQuery && parameter.Required {
			query.Set(parameter.Name, fmt.Sprint(parameter.Example))
		}
	}
	address.RawQuery = query.Encode()
	return address.String()
}

func encodeExample(media *openapi3.MediaType) []byte {
	value := media.Example
	if value == nil {
		value = media.Schema.Value.Example
	}
	switch typedValue := value.(type) {
	case nil:
		return nil
	case string:
		return []byte(typedValue)
	}
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err) // The value was decoded from the document.
	}
	return encoded
}
