// Package backoffice serves the staff pages. A feature describes its pages as a Section; this
// package authenticates, authorizes, audits and renders them.
package backoffice

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/staff"
)

// BasePath prefixes every staff page. Paths in sections, links and results are relative to it.
const BasePath = "/backoffice"

// Section is one entry of the menu. Its first route is its landing page.
type Section struct {
	TitleID string
	Role    staff.Role
	Routes  []Route
	Queues  []Queue
}

// Route is a page with its forms, or a download.
type Route struct {
	// Path is a Gin route, such as "/customers/:id". The parameter id must be a UUID.
	Path      string
	BuildPage func(request *Request) (Page, error)
	// Actions handle the page's forms by Form.Action. An action's name is also its audit name,
	// translated as "backoffice.audit.<name>".
	Actions map[string]Action
	// AcceptsUploads raises the body limit for a form with a file.
	AcceptsUploads bool
	// BuildFile makes the route a download, audited as AuditAction.
	BuildFile   func(request *Request) (File, error)
	AuditAction string
}

// Action runs in one database transaction with its audit event, once per rendered form. A refusal
// rolls it back and shows the page again, with the message and everything that was typed.
type Action func(request *Request) (Result, error)

// Result is what follows an action. The zero value reloads the page with a confirmation.
type Result struct {
	RedirectPath string
	// Page, when set, is shown instead of a redirect, as for a preview.
	Page *Page
}

// File is a download. It is shown in the browser when Name is empty.
type File struct {
	Name        string
	ContentType string
	Content     []byte
}

// Queue is waiting work, shown on the dashboard.
type Queue struct {
	TitleID string
	Path    string
	// SelectWaitingTimes returns a query with one row per item and one column: since when it has waited.
	SelectWaitingTimes func(db *gorm.DB, now time.Time) *gorm.DB
}
