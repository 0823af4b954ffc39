package payment_test

import (
	"context"
	"errors"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/app"
	"porteira/server/internal/mail"
)

const emailAddress = "marta@fazenda.example"

// emailFixture is a customer who was sent a code at 10:00.
type emailFixture struct {
	server                      *apitest.Server
	customer                    *apitest.Customer
	codeID, code, incorrectCode string
}

func requestEmailCode(customer *apitest.Customer, email string) apitest.Response {
	return customer.Post("/pix/email-codes", apitest.Object{"email": email})
}

func createEmailFixture(t *testing.T) emailFixture {
	server := apitest.NewServer(t)
	fixture := emailFixture{server: server, customer: server.CreateCustomer(), incorrectCode: "000000"}
	fixture.codeID = apitest.DecodeBody[api.PixEmailCode](requestEmailCode(fixture.customer, " Marta@Fazenda.example")).ID.String()
	fixture.code = regexp.MustCompile(`\d{6}`).FindString(server.MailSender.GetLastMessage(emailAddress).Body)
	if fixture.code == fixture.incorrectCode {
		fixture.incorrectCode = "000001"
	}
	return fixture
}

func (f emailFixture) verifyCode(code string) apitest.Response {
	return f.customer.Post("/pix/email-codes/"+f.codeID+"/verify", apitest.Object{"code": code})
}

func (f emailFixture) addEmailKey() apitest.Response {
	return f.customer.PostConfirmed("/pix/keys", apitest.Object{"type": "email", "emailCodeId": f.codeID})
}

func TestVerifiedAddressBecomesAKey(t *testing.T) {
	fixture := createEmailFixture(t)
	fixture.verifyCode(fixture.code[:3] + " " + fixture.code[3:] + "\n").RequireSuccess()

	assert.Equal(t, emailAddress, apitest.DecodeBody[api.PixKey](fixture.addEmailKey()).Value)
}

func TestUnverifiedAddressCannotBecomeAKey(t *testing.T) {
	fixture := createEmailFixture(t)
	fixture.verifyCode(fixture.incorrectCode)

	assert.Equal(t, "email_not_verified", fixture.addEmailKey().ErrorCode)
}

func TestVerifiedAddressCannotBecomeAnotherCustomersKey(t *testing.T) {
	fixture := createEmailFixture(t)
	fixture.verifyCode(fixture.code).RequireSuccess()
	fixture.customer = fixture.server.CreateCustomer()

	assert.Equal(t, "email_not_verified", fixture.addEmailKey().ErrorCode)
}

func TestEmailCodeAllowsFiveAttempts(t *testing.T) {
	for failureCount, expected := range map[int]string{4: "", 5: "email_code_expired"} {
		fixture := createEmailFixture(t)
		apitest.RunConcurrently(failureCount, func(int) apitest.Response { return fixture.verifyCode(fixture.incorrectCode) })

		assert.Equal(t, expected, fixture.verifyCode(fixture.code).ErrorCode, "failureCount=%d", failureCount)
	}
}

func TestEmailCodeLastsTenMinutes(t *testing.T) {
	fixture := createEmailFixture(t)
	for currentTime, expected := range map[string]string{"2027-01-08 10:09": "", "2027-01-08 10:10": "email_code_expired"} {
		fixture.server.SetTime(currentTime)

		assert.Equal(t, expected, fixture.verifyCode(fixture.code).ErrorCode, "currentTime=%s", currentTime)
	}
}

func TestAccountGetsAtMostTenEmailCodesADay(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	responses := apitest.RunConcurrently(15, func(int) apitest.Response { return requestEmailCode(customer, emailAddress) })

	assert.Equal(t, map[string]int{"ok": 10, "email_code_limit": 5}, apitest.CountOutcomes(responses))
}

func TestEmailCodeIsSentOnlyToOneValidAddress(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	for _, input := range []string{"", "marta", "(66) 99900-0142", "joão@fazenda.example", emailAddress + "\r\nBcc: jonas@fazenda.example"} {
		assert.Equal(t, "invalid_email_key", requestEmailCode(customer, input).ErrorCode, "input=%q", input)
	}
}

type failingMailSender struct{}

func (failingMailSender) SendMessage(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

func TestEmailCodeRefusalNamesTheMailProblem(t *testing.T) {
	for expected, sender := range map[string]mail.Sender{"email_keys_unavailable": nil, "email_not_sent": failingMailSender{}} {
		server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.MailSender = sender })

		assert.Equal(t, expected, requestEmailCode(server.CreateCustomer(), emailAddress).ErrorCode)
	}
}

func TestJobDeletesOnlyEmailCodesThatExpiredOverADayAgo(t *testing.T) {
	fixture := createEmailFixture(t)
	fixture.server.SetTime("2027-01-09 10:11")
	requestEmailCode(fixture.customer, "recent@fazenda.example").RequireSuccess()

	fixture.server.RunJobs()

	var emails []string
	require.NoError(t, fixture.server.DB.Table("email_codes").Pluck("email", &emails).Error)
	assert.Equal(t, []string{"recent@fazenda.example"}, emails)
}
