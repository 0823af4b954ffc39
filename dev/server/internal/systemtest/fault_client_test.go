package systemtest

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"

	"porteira/server/dev/internal/apiclient"
	"porteira/server/dev/internal/deployment"
	"porteira/server/internal/backoffice"
)

const (
	maxAttemptCount = 1_000
	retryDelay      = 20 * time.Millisecond
)

// member is one customer's traffic.
type member struct {
	deployment.Customer
	run            *faultRun
	neighbour      deployment.Customer
	awardedQuotaID uuid.UUID
	cycleCount     int
	acknowledged   []acknowledgedOperation
}

type acknowledgedOperation struct {
	client           apiclient.Client
	path             string
	key              uuid.UUID
	response         []byte
	transactionCount int
}

// retryRequest sends again after a lost connection or a 5xx, as the app lets a customer do.
func (r *faultRun) retryRequest(sendRequest func() ([]byte, error)) (response []byte, err error) {
	for range maxAttemptCount {
		response, err = sendRequest()
		if err == nil {
			r.successCount.Add(1)
			break
		}
		if statusErr, ok := errors.AsType[*apiclient.StatusError](err); ok && statusErr.Status < http.StatusInternalServerError {
			break
		}
		r.retryCount.Add(1)
		time.Sleep(retryDelay)
	}
	return response, err
}

// confirmOperation sends one confirmed request, which is expected to post transactionCount transactions.
func (m *member) confirmOperation(ctx context.Context, path string, body any, transactionCount int) ([]byte, error) {
	key := uuid.New()
	response, err := m.run.retryRequest(func() ([]byte, error) { return m.Client.PostConfirmed(ctx, path, key, body) })
	if err == nil {
		m.acknowledged = append(m.acknowledged, acknowledgedOperation{m.Client, path, key, response, transactionCount})
	}
	return response, err
}

// submitForm sends one back-office form, as a browser does on each reload.
func (m *member) submitForm(ctx context.Context, operatorIndex int, path, action string, fields map[string]string) error {
	form := url.Values{backoffice.ActionField: {action}, backoffice.SubmissionIDField: {uuid.NewString()}}
	for name, value := range fields {
		form.Set(name, value)
	}
	header := http.Header{
		"Content-Type": {"application/x-www-form-urlencoded"},
		"Cookie":       {backoffice.SessionCookie + "=" + m.run.operatorSessions[operatorIndex]},
	}
	_, err := m.run.retryRequest(func() ([]byte, error) {
		return m.Client.SendRequest(ctx, http.MethodPost, backoffice.BasePath+path, header, []byte(form.Encode()))
	})
	return err
}
