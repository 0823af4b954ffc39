package backoffice

import (
	"cmp"
	"errors"
	"fmt"
	"mime"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/middleware"
	"porteira/server/internal/staff"
)

// The hidden fields of every form.
const (
	ActionField       = "action"
	SubmissionIDField = "submissionId"
)

const completedActionCookie = "porteira_completed_action"

func (e *exchange) serveAction() error {
	fields, err := e.parseForm()
	if err != nil {
		return err
	}
	actionName := e.c.PostForm(ActionField)
	runAction := e.route.Actions[actionName]
	submissionID, err := uuid.Parse(e.c.PostForm(SubmissionIDField))
	if runAction == nil || err != nil {
		return apierror.ErrMalformedRequest
	}

	var result Result
	// The form's submission ID is the event's ID, so a double click or a reload acts once.
	err = e.runAudited(staff.AuditEvent{ID: submissionID, Action: actionName, Fields: fields}, func(request *Request) (err error) {
		request.Form = &FormValues{request: e.c.Request, fieldErrors: map[string]locale.Message{}}
		result, err = runAction(request)
		return err
	})
	if refusal := apierror.FindRefusal(err); refusal != nil {
		return e.servePage(refusal)
	}
	if err != nil {
		return err
	}
	if result.Page != nil {
		return e.renderPage(*result.Page, nil)
	}
	e.site.setCookie(e.c, completedActionCookie, actionName, 60)
	e.c.Redirect(http.StatusSeeOther, BasePath+cmp.Or(result.RedirectPath, strings.TrimPrefix(e.c.Request.URL.RequestURI(), BasePath)))
	return nil
}

// parseForm returns the submitted fields, shortened for the audit log.
func (e *exchange) parseForm() (map[string]string, error) {
	err := e.c.Request.ParseForm()
	if err == nil && e.c.ContentType() == "multipart/form-data" {
		err = e.c.Request.ParseMultipartForm(middleware.UploadLimits.MaxBodyBytes)
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apierror.ErrBodyTooLarge
	}
	if err != nil {
		return nil, apierror.ErrMalformedRequest
	}

	fields := map[string]string{}
	for name := range e.c.Request.PostForm {
		value := e.c.Request.PostForm.Get(name)
		if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
			return nil, apierror.ErrInvalidCharacter
		}
		if name != ActionField && name != SubmissionIDField && value != "" {
			fields[name] = fmt.Sprintf("%.200s", value)
		}
	}
	return fields, nil
}

func (e *exchange) serveFile() error {
	var file File
	err := e.runAudited(staff.AuditEvent{ID: database.NewID(), Action: e.route.AuditAction}, func(request *Request) (err error) {
		file, err = e.route.BuildFile(request)
		return err
	})
	if err != nil {
		return err
	}
	if file.Name != "" {
		e.c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	}
	e.c.Data(http.StatusOK, file.ContentType, file.Content)
	return nil
}

// runAudited commits event and the writes of handleRequest together. It skips a repeated event.
func (e *exchange) runAudited(event staff.AuditEvent, handleRequest func(request *Request) error) error {
	event.MemberID, event.Path = e.request.Member.ID, strings.TrimPrefix(e.c.Request.URL.Path, BasePath)
	return e.request.DB.Transaction(func(tx *gorm.DB) error {
		isNew, err := staff.RecordAuditEvent(tx, event)
		if err != nil || !isNew {
			return err
		}
		request := *e.request
		request.DB = tx
		return handleRequest(&request)
	})
}
