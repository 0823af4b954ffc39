package customer

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/document"
	"porteira/server/internal/locale"
	"porteira/server/internal/phone"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

const (
	maxLegalNameLength  = 140
	maxDeviceNameLength = 80
	minAgeMonths        = 18 * 12
	minBirthYear        = 1900
	minFoundingYear     = 1800
)

// form parses the fields of a request. Each getter records its field's error; call getError after
// reading them all.
type form struct {
	fields      map[string]string
	photo       []byte
	fieldErrors map[string]locale.Message
}

func newForm(fields map[string]string) *form {
	return &form{fields: fields, fieldErrors: map[string]locale.Message{}}
}

// readUpload returns a form with a valid photo. Unlike multipart.Reader.ReadForm, it never writes
// the unencrypted photo to a temporary file.
func readUpload(reader *multipart.Reader) (*form, error) {
	upload := newForm(map[string]string{})
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF is a truncated body.
			return upload, document.ValidatePhoto(upload.photo)
		}
		if err != nil {
			return nil, explainReadError(err)
		}
		content, err := io.ReadAll(part)
		switch {
		case err != nil:
			return nil, explainReadError(err)
		case part.FormName() == "document":
			upload.photo = content
		case !utf8.Valid(content) || strings.ContainsRune(string(content), 0):
			return nil, apierror.ErrInvalidCharacter
		default:
			upload.fields[part.FormName()] = string(content)
		}
	}
}

func explainReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return document.ErrPhotoTooLarge
	}
	return apierror.ErrMalformedRequest
}

func (f *form) getError() error {
	if len(f.fieldErrors) == 0 {
		return nil
	}
	return apierror.NewValidationError(f.fieldErrors)
}

func (f *form) rejectField(name, messageID string, params ...locale.Param) {
	f.fieldErrors[name] = locale.NewMessage(messageID, params...)
}

func parseField[Value any](f *form, name, errorMessageID string, parseText func(string) (Value, error)) Value {
	value, err := parseText(f.fields[name])
	if err != nil {
		f.rejectField(name, errorMessageID)
	}
	return value
}

func (f *form) getText(name string, maxLength int) string {
	text := usertext.CleanLine(f.fields[name])
	if utf8.RuneCountInString(text) > maxLength {
		f.rejectField(name, "field.too_long", locale.NewIntegerParam("limit", maxLength))
	}
	return text
}

func (f *form) getUUID(name string) uuid.UUID {
	return parseField(f, name, "field.invalid", uuid.Parse)
}

func (f *form) getTaxID() string {
	return parseField(f, "taxId", "error.invalid_tax_id", taxid.Parse)
}

func (f *form) getPhone() string {
	return parseField(f, "phone", "field.application.invalid_phone", phone.Parse)
}

func (f *form) getLegalName(isIndividual bool) string {
	legalName := f.getText("legalName", maxLegalNameLength)
	if !strings.ContainsFunc(legalName, unicode.IsLetter) || (isIndividual && !strings.Contains(legalName, " ")) {
		f.rejectField("legalName", "field.application.incomplete_name")
	}
	return legalName
}

func (f *form) getBirthDate(isIndividual bool, today calendar.Date) calendar.Date {
	birthDate, err := calendar.ParseDate(f.fields["birthDate"])
	switch {
	case err != nil:
		f.rejectField("birthDate", "field.invalid")
	case birthDate.After(today):
		f.rejectField("birthDate", "field.application.future_date")
	case birthDate.Year() < minFoundingYear, isIndividual && birthDate.Year() < minBirthYear:
		f.rejectField("birthDate", "field.application.date_too_early")
	case isIndividual && birthDate.After(today.AddMonths(-minAgeMonths)):
		f.rejectField("birthDate", "field.application.underage")
	}
	return birthDate
}

func (f *form) getActivity() api.Activity {
	activity := api.Activity(f.fields["activity"])
	if !activity.Valid() {
		f.rejectField("activity", "field.invalid")
	}
	return activity
}

// getIdentity returns an application with only the fields of onboarding's first step.
func (f *form) getIdentity(today calendar.Date) Application {
	taxID := f.getTaxID()
	isIndividual := taxid.IsCPF(taxID)
	return Application{TaxID: taxID, LegalName: f.getLegalName(isIndividual), BirthDate: f.getBirthDate(isIndividual, today)}
}

func (f *form) getApplication(today calendar.Date) Application {
	application := f.getIdentity(today)
	application.Phone, application.Activity = f.getPhone(), f.getActivity()
	return application
}

func (f *form) getEnrolment() Enrolment {
	return Enrolment{
		ChallengeID:    f.getUUID("challengeId"),
		CredentialJSON: []byte(f.fields["credential"]),
		DeviceName:     f.getText("deviceName", maxDeviceNameLength),
	}
}
