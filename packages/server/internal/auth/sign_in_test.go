package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
)

var androidFingerprint = strings.Repeat("00:", 31) + "FF"

func registerApps(dependencies *app.Dependencies) {
	dependencies.Domain.AppleAppIDs = []string{"TEAM.br.com.porteira.app"}
	dependencies.Domain.AndroidPackage = "br.com.porteira.app"
	dependencies.Domain.AndroidFingerprints = []string{androidFingerprint}
}

func TestSignInAcceptsATaxIDAsPasted(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(apitest.WithTaxID("12ABC34501DE35"))

	session := apitest.DecodeBody[api.SessionToken](server.NewClient().SignIn(" 12.abc.345/01de-35\n", customer.Authenticator))

	assert.Equal(t, customer.ID, session.Customer.ID)
}

func TestChallengeIsTheSameForKnownAndUnknownTaxIDs(t *testing.T) {
	server := apitest.NewServer(t)
	randomValuePattern := regexp.MustCompile(`"challenge(Id)?":"[^"]+"`)
	getChallenge := func(taxID string) string {
		return randomValuePattern.ReplaceAllString(string(server.NewClient().Post("/auth/passkey/challenge", apitest.Object{"taxId": taxID}).Body), "")
	}

	assert.Equal(t, getChallenge(server.CreateCustomer().TaxID), getChallenge("98765432100"))
}

func TestSignInRefusesAnotherCustomersPasskey(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.NewClient().SignIn(server.CreateCustomer().TaxID, server.CreateCustomer().Authenticator)

	assert.Equal(t, "sign_in_failed", response.ErrorCode)
}

func TestSignInRefusesASignatureFromAnotherKey(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	customer.Authenticator.PrivateKey = fake.NewAuthenticator().PrivateKey

	assert.Equal(t, "sign_in_failed", server.NewClient().SignIn(customer.TaxID, customer.Authenticator).ErrorCode)
}

func TestSignInRefusesAnotherOrigin(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	customer.Authenticator.Origin = "https://other.example"

	assert.Equal(t, "sign_in_failed", server.NewClient().SignIn(customer.TaxID, customer.Authenticator).ErrorCode)
}

func TestSignInAcceptsTheConfiguredAndroidApp(t *testing.T) {
	server := apitest.NewServer(t, registerApps)
	customer := server.CreateCustomer()
	customer.Authenticator.Origin = "android:apk-key-hash:" + strings.Repeat("A", 41) + "P8"

	assert.Equal(t, http.StatusOK, server.NewClient().SignIn(customer.TaxID, customer.Authenticator).Status)
}

func TestSignInChallengeWorksOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer, client := server.CreateCustomer(), server.NewClient()
	challenge := apitest.DecodeBody[api.Challenge](client.Post("/auth/passkey/challenge", apitest.Object{"taxId": customer.TaxID}))
	answer := client.AnswerChallenge(challenge, customer.Authenticator)
	client.Post("/auth/passkey/verify", answer).RequireSuccess()

	assert.Equal(t, "sign_in_failed", client.Post("/auth/passkey/verify", answer).ErrorCode)
}

func TestAppleAssociationNamesTheApp(t *testing.T) {
	response := apitest.NewServer(t, registerApps).NewClient().Get("/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"webcredentials":{"apps":["TEAM.br.com.porteira.app"]}}`, string(response.Body))
}

func TestAssetLinksNameTheSigningCertificate(t *testing.T) {
	response := apitest.NewServer(t, registerApps).NewClient().Get("/.well-known/assetlinks.json")

	assert.Contains(t, string(response.Body), `"package_name":"br.com.porteira.app","sha256_cert_fingerprints":["`+androidFingerprint+`"]`)
}
