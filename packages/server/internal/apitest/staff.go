package apitest

import (
	"bytes"
	"html"
	"maps"
	"mime/multipart"
	"net/http"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

// Fields are the text fields of a form.
type Fields = map[string]string

// StaffClient is a signed-in member's browser. Its paths are relative to /backoffice.
type StaffClient struct {
	staff.Member
	Client       *Client
	SessionToken string
}

// PageResponse is a back-office response. Text is what the page shows, with single spaces.
type PageResponse struct {
	Response
	Text string
}

var (
	tagPattern       = regexp.MustCompile(`<[^>]*>`)
	errorCodePattern = regexp.MustCompile(`data-error-code="(\w+)"`)
)

// CreateStaff creates a member and signs them in.
func (s *Server) CreateStaff(role staff.Role) *StaffClient {
	s.T.Helper()
	member, err := staff.CreateMember(s.DB, "Helena Duarte", uuid.NewString()+"@example.com", role)
	require.NoError(s.T, err)
	sessionToken, err := s.Staff.CreateSession(s.DB, member.ID)
	require.NoError(s.T, err)
	return &StaffClient{Member: member, Client: s.NewClient(), SessionToken: sessionToken}
}

// GetPage opens a page or a download.
func (c *StaffClient) GetPage(path string) PageResponse {
	c.Client.T.Helper()
	return c.SendRequest(c.Client.BuildRequest(http.MethodGet, backoffice.BasePath+path, nil))
}

// SubmitForm submits the form of a page that has the given action.
func (c *StaffClient) SubmitForm(path, action string, fields Fields) PageResponse {
	c.Client.T.Helper()
	return c.SendRequest(c.BuildFormRequest(path, action, fields, nil))
}

// BuildFormRequest returns a form submission, with files by field name, without sending it.
func (c *StaffClient) BuildFormRequest(path, action string, fields Fields, files map[string][]byte) Request {
	c.Client.T.Helper()
	allFields := Fields{backoffice.ActionField: action, backoffice.SubmissionIDField: uuid.NewString()}
	maps.Copy(allFields, fields)
	return c.Client.BuildMultipartRequest(http.MethodPost, backoffice.BasePath+path, allFields, files)
}

// SendRequest sends request with the session cookie, and checks that the page is fully translated.
func (c *StaffClient) SendRequest(request Request) PageResponse {
	c.Client.T.Helper()
	request.Header = request.Header.Clone()
	request.Header.Set("Cookie", backoffice.SessionCookie+"="+c.SessionToken)
	page := PageResponse{Response: c.Client.SendRequest(request)}
	if !strings.HasPrefix(page.Header.Get("Content-Type"), "text/html") {
		return page
	}
	page.Text = strings.Join(strings.Fields(html.UnescapeString(tagPattern.ReplaceAllString(string(page.Body), " "))), " ")
	if match := errorCodePattern.FindSubmatch(page.Body); match != nil {
		page.ErrorCode = string(match[1])
	}
	assert.NotRegexp(c.Client.T, `\b(backoffice|error|field)\.[a-z]|<no value>`, page.Text, "the page shows an untranslated message")
	return page
}

// RequireRedirect fails the test unless the form was accepted.
func (p PageResponse) RequireRedirect() {
	p.t.Helper()
	require.Equal(p.t, http.StatusSeeOther, p.Status, "page=%s", p.Text)
	require.NotContains(p.t, p.Header.Get("Location"), "/sign-in")
}

// BuildMultipartRequest returns a multipart/form-data request, with files by field name.
func (c *Client) BuildMultipartRequest(method, path string, fields Fields, files map[string][]byte) Request {
	c.T.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.T, writer.WriteField(name, value))
	}
	for name, content := range files {
		part, err := writer.CreateFormFile(name, "upload")
		require.NoError(c.T, err)
		_, err = part.Write(content)
		require.NoError(c.T, err)
	}
	require.NoError(c.T, writer.Close())
	request := c.BuildRequest(method, path, body.Bytes())
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return request
}

// EnrolStaff registers authenticator's passkey with an invitation link's path.
func (c *Client) EnrolStaff(invitationPath string, authenticator *fake.Authenticator) *StaffClient {
	c.T.Helper()
	challenge := DecodeBody[api.Challenge](c.Post(invitationPath+"/challenge", nil))
	credential, err := authenticator.CreateRegistration(challenge.Options)
	require.NoError(c.T, err)
	response := c.Post(invitationPath, staff.ChallengeAnswer{ChallengeID: challenge.ChallengeID, Credential: credential})
	response.RequireSuccess()
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(c.T, err)
	return &StaffClient{Client: c, SessionToken: cookie.Value}
}
