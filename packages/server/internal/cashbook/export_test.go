package cashbook_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/ledger"
)

func (b testBook) exportLines(query string) []string {
	response := b.holder.Get("/cash-book/csv" + query)
	response.RequireSuccess()
	return strings.Split(strings.Trim(string(response.Body), "\uFEFF\r\n"), "\r\n")
}

func (b testBook) exportColumn(query, columnName string) (values []string) {
	lines := b.exportLines(query)
	columnIndex := slices.Index(strings.Split(lines[0], ";"), columnName)
	for _, line := range lines[1:] {
		values = append(values, strings.Split(line, ";")[columnIndex])
	}
	return values
}

func TestExportRunsTheResultFromZero(t *testing.T) {
	book := newTestBook(t)
	book.fundAccount()
	book.sendAnnotation(book.postCredit(buyer, 625_000_00), api.Annotation{
		Category: "cattle_sale", PropertyID: book.createProperty("Santa Luzia").ID, DocumentType: "nota_fiscal", DocumentNumber: "4821",
	}).RequireSuccess()
	book.SetTime("2027-02-01 23:30")
	book.setCategory(book.postDebit(supplier, 700_000_00), "feed")

	assert.Equal(t, []string{
		"DATA;COD_IMOVEL;COD_CONTA;NUM_DOC;TIPO_DOC;HIST;ID_PARTIC;TIPO_LANC;VL_ENTRADA;VL_SAIDA;SLD_FIN;NAT_SLD_FIN",
		"08012027;001;001;4821;1;Cattle sale - Frigorífico;12345678000195;1;625000,00;0,00;625000,00;P",
		"01022027;;001;;6;Feed - Nutrição;12ABC34501DE35;2;0,00;700000,00;75000,00;N",
	}, book.exportLines(year2027))
}

func TestExportOmitsEntriesOutsideTheResult(t *testing.T) {
	book := newTestBook(t)
	book.fundAccount()
	book.postDebit(supplier, 1_00)
	book.setCategory(book.postDebit(worker, 1_00), "personal")
	reversed := book.postDebit(supplier, 1_00)
	book.setCategory(reversed, "feed")
	book.reverseTransaction(reversed)

	assert.Empty(t, book.exportColumn(year2027, "DATA"))
}

func TestExportDatesAScheduledWireByItsCompletion(t *testing.T) {
	book := newTestBook(t)
	book.SetTime("2026-12-31 18:00")
	book.fundAccount()
	wire := book.postMovement(ledger.Movement{Kind: "ted_out", AmountCents: -1_00, ExecuteAt: apitest.ParseTime(t, "2027-01-04 06:30")})
	book.setCategory(wire, "feed")
	book.SetTime("2027-01-04 06:30")
	book.RunTransaction(func(tx *gorm.DB) error { return ledger.CompleteTransaction(tx, &wire) })

	assert.Empty(t, book.exportColumn("?from=2026-01-01&to=2026-12-31", "DATA"))
	assert.Equal(t, []string{"04012027"}, book.exportColumn(year2027, "DATA"))
}

func TestExportHoldsACPFOnlyIfTheCustomerEnteredIt(t *testing.T) {
	book := newTestBook(t)
	book.setCategory(book.postCredit(worker, 9_00), "other")
	book.sendAnnotation(book.postDebit(worker, 1_00), api.Annotation{Category: "labour", CounterpartyTaxID: " 280.012.389-38"}).RequireSuccess()
	book.setCategory(book.postMovement(ledger.Movement{Kind: "ted_out", AmountCents: -1_00, Counterparty: worker, IsCounterpartyTaxIDTyped: true}), "labour")

	assert.Equal(t, []string{"", "28001238938", "28001238938"}, book.exportColumn(year2027, "ID_PARTIC"))
}

func TestExportKeepsAFormulaAsText(t *testing.T) {
	book := newTestBook(t)
	book.sendAnnotation(book.postCredit(buyer, 1_00), api.Annotation{Category: "other", DocumentNumber: "=1+1"}).RequireSuccess()

	assert.Equal(t, []string{"'=1+1"}, book.exportColumn(year2027, "NUM_DOC"))
}

func TestExportCarriesTheResultAcrossBatches(t *testing.T) {
	book := newTestBook(t)
	credit := ledger.Movement{AccountID: book.holder.AccountID, Kind: "pix_in", AmountCents: 1_00, Counterparty: buyer}
	book.RunTransaction(func(tx *gorm.DB) error {
		_, err := ledger.PostEntry(tx, ledger.Entry{
			Movements:        slices.Repeat([]ledger.Movement{credit}, 1000),
			InternalPostings: []ledger.InternalPosting{{Account: ledger.Clearing, AmountCents: -1_000_00}},
		})
		return err
	})
	book.classifyCounterparty(book.postMovement(credit), "cattle_sale").RequireSuccess()

	results := book.exportColumn(year2027, "SLD_FIN")

	require.Len(t, results, 1001)
	assert.Equal(t, "1001,00", results[1000])
}
