package backoffice

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"maps"
	"net/http"
	"net/url"
	"slices"

	"github.com/gin-gonic/gin"

	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/middleware"
)

//go:embed templates/*.gohtml
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.gohtml"))

// view is the data of every template. Value is the block or cell that a partial renders.
type view struct {
	*Request
	Page Page
	Menu []Link
	// CompletedAction is the action that redirected here.
	CompletedAction string
	// Refusal and submittedValues belong to a form that is shown again.
	Refusal         *apierror.Error
	submittedValues url.Values
	Value           any
}

// WithValue returns the data for a partial.
func (v view) WithValue(value any) view {
	v.Value = value
	return v
}

// GetNextPageQuery keeps the current filters.
func (v view) GetNextPageQuery(cursor string) string {
	query := maps.Clone(v.Query)
	query.Set("cursor", cursor)
	return "?" + query.Encode()
}

// NewSubmissionID identifies one rendering of a form.
func (view) NewSubmissionID() string {
	return database.NewID().String()
}

// GetFieldValue returns what was typed in a search or a refused form, or else the initial value.
func (v view) GetFieldValue(form Form, field Field) string {
	switch {
	case form.Action == "" && v.Query.Has(field.Name):
		return v.Query.Get(field.Name)
	case v.isRefusedForm(form):
		return v.submittedValues.Get(field.Name)
	default:
		return field.Value
	}
}

// GetFieldError returns a refused field's message.
func (v view) GetFieldError(form Form, field Field) string {
	if !v.isRefusedForm(form) || v.Refusal.Fields[field.Name].ID == "" {
		return ""
	}
	return v.Refusal.Fields[field.Name].Translate(v.Context)
}

func (v view) isRefusedForm(form Form) bool {
	return v.Refusal != nil && form.Action == v.submittedValues.Get(ActionField)
}

// HasFileField reports whether the form must be sent as multipart.
func (f Form) HasFileField() bool {
	return slices.ContainsFunc(f.Fields, func(field Field) bool { return field.Type == FieldTypeFile })
}

func (e *exchange) servePage(refusal *apierror.Error) error {
	page, err := e.route.BuildPage(e.request)
	if err != nil {
		return err
	}
	return e.renderPage(page, refusal)
}

func (e *exchange) renderPage(page Page, refusal *apierror.Error) error {
	data := view{Request: e.request, Page: page, Menu: e.listMenuLinks(), Refusal: refusal, submittedValues: e.c.Request.PostForm}
	if actionName, err := e.c.Cookie(completedActionCookie); err == nil {
		data.CompletedAction = actionName
		e.site.setCookie(e.c, completedActionCookie, "", -1)
	}
	return e.renderTemplate("layout", data)
}

func (e *exchange) renderTemplate(name string, data view) error {
	var html bytes.Buffer
	if err := templates.ExecuteTemplate(&html, name, data); err != nil {
		return fmt.Errorf("render template name=%s: %w", name, err)
	}
	status := http.StatusOK
	if data.Refusal != nil {
		status = data.Refusal.Status
	}
	e.c.Data(status, "text/html; charset=utf-8", html.Bytes())
	return nil
}

func (e *exchange) renderFailure(cause error) {
	e.c.Errors = append(e.c.Errors, &gin.Error{Err: cause})
	page := Page{
		Title:    e.request.Translate("backoffice.failure.title"),
		Subtitle: e.request.Translate("backoffice.failure.request_id") + " " + e.c.Writer.Header().Get(middleware.RequestIDHeader),
	}
	if err := e.renderPage(page, apierror.ClassifyError(cause)); err != nil {
		middleware.WriteError(e.c, err)
	}
}

func (e *exchange) listMenuLinks() []Link {
	var links []Link
	for _, section := range append([]Section{e.site.getDashboardSection()}, e.site.Sections...) {
		if section.isOpenTo(e.request.Member.Role) {
			links = append(links, Link{LabelID: section.TitleID, Path: section.Routes[0].Path, IsSelected: section.TitleID == e.section.TitleID})
		}
	}
	return links
}
