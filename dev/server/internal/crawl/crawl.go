// Package crawl finds a working address for each read route, by following the IDs in responses.
package crawl

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"porteira/server"
	"porteira/server/internal/apitest/example"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/middleware"
	"porteira/server/internal/staff"
)

// IDPlaceholder marks where a route takes an ID.
const IDPlaceholder = ":id"

var idPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// Result is what one reader can reach.
type Result struct {
	// IDsByRoute holds one ID that each route accepted; it is empty for a route that takes none.
	IDsByRoute map[string]string
	// SeenIDs holds every ID in the responses.
	SeenIDs []string
}

// ListAPIRoutes returns the GET routes of openapi.yaml, with their required query parameters.
func ListAPIRoutes() ([]string, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	var routes []string
	for operation := range maps.Values(middleware.IndexOperations(document)) {
		if operation.Route.Method == http.MethodGet {
			routes = append(routes, example.BuildPath(operation.Route, IDPlaceholder))
		}
	}
	slices.Sort(routes)
	return routes, nil
}

// ListPageRoutes returns the back-office pages of a role, starting with the dashboard.
func ListPageRoutes(sections []backoffice.Section, role staff.Role) []string {
	routes := []string{backoffice.BasePath}
	for _, section := range sections {
		for _, route := range section.Routes {
			if section.Role == role && route.BuildPage != nil {
				routes = append(routes, backoffice.BasePath+route.Path)
			}
		}
	}
	return routes
}

// BuildPath fills a route in.
func BuildPath(route, id string) string {
	return strings.Replace(route, IDPlaceholder, id, 1)
}

// CrawlRoutes tries each ID that it sees on each route that has not accepted one yet.
func CrawlRoutes(routes []string, fetchPath func(path string) (body []byte, isFound bool)) Result {
	result := Result{IDsByRoute: map[string]string{}}
	tryID := func(id string) {
		for _, route := range routes {
			_, isResolved := result.IDsByRoute[route]
			if isResolved || strings.Contains(route, IDPlaceholder) == (id == "") {
				continue
			}
			if body, isFound := fetchPath(BuildPath(route, id)); isFound {
				result.IDsByRoute[route] = id
				result.addSeenIDs(body)
			}
		}
	}
	tryID("")
	// SeenIDs grows while the loop runs.
	for index := 0; index < len(result.SeenIDs); index++ {
		tryID(result.SeenIDs[index])
	}
	return result
}

func (r *Result) addSeenIDs(body []byte) {
	for _, id := range idPattern.FindAllString(string(body), -1) {
		if !slices.Contains(r.SeenIDs, id) {
			r.SeenIDs = append(r.SeenIDs, id)
		}
	}
}
