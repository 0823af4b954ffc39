package statement_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/ledger"
)

func exportStatement(holder *apitest.Customer, formatAndQuery string) string {
	response := holder.Get("/statement/" + formatAndQuery)
	response.RequireSuccess()
	return string(response.Body)
}

func startWithCredit(t *testing.T, payerName, description string) *apitest.Customer {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	postMovement(server, holder, "2027-01-08 09:00", ledger.Movement{
		Kind: api.TransactionKindPixIn, AmountCents: 1_00, Counterparty: ledger.Party{Name: payerName}, Description: description,
	})
	return holder
}

func TestCSVFollowsTheConventionsOfBrazilianExcel(t *testing.T) {
	_, holder := startWithHistory(t)
	request := holder.BuildRequest(http.MethodGet, "/statement/csv?from=2027-01-08", nil)
	request.Header.Set("Accept-Language", "pt-BR")

	actual := string(holder.SendRequest(request).Body)

	expected := "\ufeffData;Hora;Tipo;Nome;CPF ou CNPJ;Descrição;Situação;Valor;Saldo;ID da transação\r\n" +
		"08/01/2027;09:41:00;Pix;João;***.012.389-**;Cerca;Concluída;-2800,00;11530,00;" + holder.ListTransactions()[0].ID.String() + "\r\n"
	assert.Equal(t, expected, actual)
}

func TestCSVKeepsPeoplesTextAsText(t *testing.T) {
	holder := startWithCredit(t, `<b>x</b>; "y"`, "=SUM(A1)")

	assert.Contains(t, exportStatement(holder, "csv"), `;"<b>x</b>; ""y""";;'=SUM(A1);`)
}

func TestOFXKeepsPeoplesTextAsText(t *testing.T) {
	holder := startWithCredit(t, "Silva & Filhos", "<b>x</b> =SUM(A1)")

	assert.Contains(t, exportStatement(holder, "ofx"), "<MEMO>Pix - Silva &amp; Filhos - &lt;b&gt;x&lt;/b&gt; =SUM(A1)</MEMO>")
}

func TestOFXShortensANameTo32Characters(t *testing.T) {
	holder := startWithCredit(t, "Cooperativa Agroindustrial dos Produtores", "")

	assert.Contains(t, exportStatement(holder, "ofx"), "<NAME>Cooperativa Agroindustrial dos P</NAME>")
}

func TestOFXIdentifiesATransactionByItsID(t *testing.T) {
	_, holder := startWithHistory(t)

	actual := exportStatement(holder, "ofx")

	assert.Contains(t, actual, "<TRNTYPE>DEBIT</TRNTYPE>\n<DTPOSTED>20270108094100[-3:BRT]</DTPOSTED>\n<TRNAMT>-2800.00</TRNAMT>\n"+
		"<FITID>"+holder.ListTransactions()[0].ID.String()+"</FITID>\n<NAME>Joao</NAME>")
}

func TestOFXReportsTheBalanceAtThePeriodsEnd(t *testing.T) {
	_, holder := startWithHistory(t)

	actual := exportStatement(holder, "ofx?from=2026-12-10&to=2026-12-31")

	assert.Contains(t, actual, "<BALAMT>15500.00</BALAMT>\n<DTASOF>20261231235959[-3:BRT]</DTASOF>")
}

func TestExportIncludesEveryRowAcrossBatches(t *testing.T) {
	_, holder := startWithLongHistory(t, 2_500)

	assert.Equal(t, 2_501, strings.Count(exportStatement(holder, "ofx?from=2026-10-01"), "<STMTTRN>"))
}

func TestExportOmitsOtherCustomersTransactions(t *testing.T) {
	server, _ := startWithHistory(t)

	assert.NotContains(t, exportStatement(server.CreateCustomer(), "ofx"), "<STMTTRN>")
}

func TestExportCoversAtMost366Days(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, http.StatusOK, holder.Get("/statement/csv?from=2026-01-08").Status)
	assert.Equal(t, "period_too_long", holder.Get("/statement/csv?from=2026-01-07").ErrorCode)
}

func failLastBatch(server *apitest.Server) {
	require.NoError(server.T, server.DB.Callback().Query().After("gorm:query").Register("fail_last_batch", func(db *gorm.DB) {
		if db.Statement.Table == "transactions" && db.RowsAffected < 1000 {
			db.Error = errors.New("simulated database failure")
		}
	}))
}

func TestExportThatFailsMidwayIsANetworkError(t *testing.T) {
	server, holder := startWithLongHistory(t, 2_500)
	failLastBatch(server)
	httpServer := httptest.NewServer(server.Handler)
	defer httpServer.Close()

	for _, encoding := range []string{"identity", "gzip"} {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, httpServer.URL+"/statement/csv?from=2026-10-01", nil)
		require.NoError(t, err)
		request.Header = http.Header{"Authorization": {"Bearer " + holder.Token}, "Accept-Encoding": {encoding}}
		response, err := httpServer.Client().Do(request)
		require.NoError(t, err)

		_, err = io.Copy(io.Discard, response.Body)

		assert.ErrorIs(t, err, io.ErrUnexpectedEOF, encoding)
		require.NoError(t, response.Body.Close())
	}
}
