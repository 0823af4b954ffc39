package apitest

import (
	"maps"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/customer"
)

// SamplePhoto is a valid document photo.
var SamplePhoto = fixture.DrawDocument("sample")

// BuildApplicationFields returns a valid application with a random CPF, changed by overrides.
func BuildApplicationFields(overrides Fields) Fields {
	fields := Fields{
		"taxId":     fixture.GenerateTaxID(api.CustomerKindIndividual),
		"legalName": "Denise Carvalho",
		"birthDate": "1984-03-21",
		"phone":     "(66) 99900-0233",
		"activity":  "cattle",
	}
	maps.Copy(fields, overrides)
	return fields
}

// BuildEnrolmentUpload registers authenticator for fields["taxId"], and returns an application or
// a recovery request without sending it.
func (c *Client) BuildEnrolmentUpload(path string, fields Fields, photo []byte, authenticator *fake.Authenticator) Request {
	c.T.Helper()
	challenge := DecodeBody[api.Challenge](c.Post("/auth/passkey/enrolment", Object{"taxId": fields["taxId"]}))
	credential, err := authenticator.CreateRegistration(challenge.Options)
	require.NoError(c.T, err)
	allFields := Fields{"challengeId": challenge.ChallengeID.String(), "credential": string(credential), "deviceName": "Galaxy A15"}
	maps.Copy(allFields, fields)
	return c.BuildMultipartRequest(http.MethodPost, path, allFields, map[string][]byte{"document": photo})
}

// SubmitApplication applies through HTTP alone, and returns the signed-in applicant with their own client.
func (c *Client) SubmitApplication(overrides Fields) *Customer {
	c.T.Helper()
	authenticator := fake.NewAuthenticator()
	request := c.BuildEnrolmentUpload("/customers", BuildApplicationFields(overrides), SamplePhoto, authenticator)
	session := DecodeBody[api.SessionToken](c.SendRequest(request))
	applicant := customer.Customer{
		ID: session.Customer.ID, TaxID: session.Customer.TaxID, Kind: session.Customer.Kind,
		LegalName: session.Customer.LegalName, Status: session.Customer.Status,
	}
	return &Customer{
		Customer: fixture.Customer{Customer: applicant, Authenticator: authenticator},
		Client:   &Client{T: c.T, Handler: c.Handler, Token: session.Token},
	}
}

// ApproveApplication submits an operator's approval of the applicant's latest submission.
func (c *StaffClient) ApproveApplication(applicant *Customer) PageResponse {
	c.Client.T.Helper()
	return c.SendRequest(c.BuildApplicationApproval(applicant))
}

// BuildApplicationApproval returns the completed approval form without sending it.
func (c *StaffClient) BuildApplicationApproval(applicant *Customer) Request {
	c.Client.T.Helper()
	submittedAt := DecodeBody[api.AccountApplication](applicant.Get("/application")).SubmittedAt
	fields := Fields{"submittedAt": submittedAt.Format(time.RFC3339Nano), "documentChecked": "on", "phoneChecked": "on"}
	return c.BuildFormRequest("/applications/"+applicant.ID.String(), "application.approve", fields, nil)
}
