package main

import (
	"context"
	"net"
	"net/http"
	"net/http/httputil"
	"net/url"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/database/databasetest"
)

// installation is the built binary with an empty database.
type installation struct {
	t              *testing.T
	binaryPath     string
	databaseConfig *pgx.ConnConfig
}

func TestProductionBinary(t *testing.T) {
	binaryPath := filepath.Join(t.TempDir(), "porteira")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, ".").CombinedOutput()
	require.NoError(t, err, "%s", output)

	for name, runTest := range map[string]func(*testing.T, installation){
		"goes from an empty database to a Pix":       testFirstPix,
		"verify-ledger fails on a corrupted balance": testCorruptedBalance,
		"a missing role is one line with its fix":    testMissingRole,
	} {
		t.Run(name, func(t *testing.T) { runTest(t, installation{t, binaryPath, databasetest.CreateEmpty(t)}) })
	}
}

func testFirstPix(t *testing.T, bank installation) {
	bank.runCommand("migrate")
	client := bank.startServer()
	firstOperator, secondOperator := bank.enrolOperator(client, "rui@example.com"), bank.enrolOperator(client, "camila@example.com")
	payer := client.SubmitApplication(apitest.Fields{"taxId": "12345678909"})
	recipient := client.SubmitApplication(apitest.Fields{"taxId": "98765432100"})
	firstOperator.ApproveApplication(payer).RequireRedirect()
	firstOperator.ApproveApplication(recipient).RequireRedirect()
	recipient.PostConfirmed("/pix/keys", apitest.Object{"type": "taxId"}).RequireSuccess()
	credit := firstOperator.SubmitForm("/credits/new", "credit.record", apitest.Fields{
		"recipient": apitest.DecodeBody[api.Account](payer.Get("/account")).Number, "kind": "ted_in", "amount": "500,00",
		"externalReference": "STR-1", "payerName": "Cooperativa Vale Verde", "payerTaxId": "12.345.678/0001-95", "payerBankCode": "001",
	})
	credit.RequireRedirect()
	secondOperator.SubmitForm(strings.TrimPrefix(credit.Header.Get("Location"), backoffice.BasePath), "credit.approve", nil).RequireRedirect()

	payer.SendPixTransfer(recipient.TaxID, 120_00).RequireSuccess()

	assert.Equal(t, []int64{380_00, 120_00}, []int64{payer.GetBalanceCents(), recipient.GetBalanceCents()})
	assert.Equal(t, "The ledger is consistent.", bank.runCommand("verify-ledger"))
}

func testCorruptedBalance(t *testing.T, bank installation) {
	bank.runCommand("migrate")
	client := bank.startServer()
	bank.enrolOperator(client, "rui@example.com").ApproveApplication(client.SubmitApplication(nil)).RequireRedirect()
	connection, err := pgx.ConnectConfig(t.Context(), bank.databaseConfig)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "UPDATE accounts SET balance_cents = 1")
	require.NoError(t, err)

	output, err := bank.buildCommand("verify-ledger").CombinedOutput()

	assert.EqualError(t, err, "exit status 1")
	assert.Contains(t, string(output), "balanceCents=1 postingCents=0")
}

func testMissingRole(t *testing.T, bank installation) {
	bank.databaseConfig = bank.databaseConfig.Copy()
	bank.databaseConfig.User = "porteira_missing_role"

	output, err := bank.buildCommand("serve").CombinedOutput()

	assert.EqualError(t, err, "exit status 1")
	assert.Regexp(t, "^porteira: PostgreSQL refused role=porteira_missing_role: run .*createuser.*\n$", string(output))
}

func (i installation) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(context.WithoutCancel(i.t.Context()), i.binaryPath, arguments...)
	command.Dir = i.t.TempDir()
	command.Env = []string{
		"DATABASE_URL=" + databasetest.FormatURL(i.databaseConfig),
		"PUBLIC_URL=" + fake.AppOrigin,
		"HOST=127.0.0.1",
		"SESSION_SECRET=" + strings.Repeat("s", 32),
		"DOCUMENT_SECRET=" + strings.Repeat("d", 32),
		"DOCUMENT_DIRECTORY=documents",
	}
	return command
}

func (i installation) runCommand(arguments ...string) string {
	output, err := i.buildCommand(arguments...).CombinedOutput()
	require.NoError(i.t, err, "%s", output)
	return strings.TrimSpace(string(output))
}

// startServer also checks, when the test ends, that the server exits cleanly on SIGTERM.
func (i installation) startServer() *apitest.Client {
	listener, err := app.Listen(i.t.Context(), "127.0.0.1:0")
	require.NoError(i.t, err)
	require.NoError(i.t, listener.Close())
	command := i.buildCommand("serve")
	command.Env = append(command.Env, "PORT="+strconv.Itoa(listener.Addr().(*net.TCPAddr).Port))
	require.NoError(i.t, command.Start())
	i.t.Cleanup(func() {
		assert.NoError(i.t, command.Process.Signal(syscall.SIGTERM))
		assert.NoError(i.t, command.Wait())
	})

	client := &apitest.Client{T: i.t, Handler: httputil.NewSingleHostReverseProxy(&url.URL{Scheme: "http", Host: listener.Addr().String()})}
	require.Eventually(i.t, func() bool { return client.Get("/healthz").Status == http.StatusOK }, time.Minute, 100*time.Millisecond)
	return client
}

func (i installation) enrolOperator(client *apitest.Client, email string) *apitest.StaffClient {
	invitationURL := i.runCommand("invite-staff", "-name", "Operator", "-email", email, "-role", "operator")
	return client.EnrolStaff(strings.TrimPrefix(invitationURL, fake.AppOrigin), fake.NewAuthenticator())
}
