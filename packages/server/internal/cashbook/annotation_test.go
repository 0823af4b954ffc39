package cashbook_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/ledger"
)

func (b testBook) getUnclassified() api.UnclassifiedOverview {
	return apitest.DecodeBody[api.UnclassifiedOverview](b.holder.Get("/cash-book/unclassified" + year2027))
}

func (b testBook) classifyCounterparty(transaction ledger.Transaction, category string) apitest.Response {
	return b.holder.Post("/cash-book/classifications", apitest.Object{
		"transactionId": transaction.ID, "from": "2027-01-01", "to": "2027-12-31", "category": category,
	})
}

func TestAnnotationReplacesTheEarlierOne(t *testing.T) {
	book := newTestBook(t)
	sale := book.postCredit(worker, 100_00)
	book.sendAnnotation(sale, api.Annotation{Category: "other", PropertyID: book.createProperty("Santa Luzia").ID}).RequireSuccess()
	expected := api.Annotation{Category: "cattle_sale", DocumentType: "receipt", DocumentNumber: "118", CounterpartyTaxID: "280.012.389-38"}

	book.sendAnnotation(sale, expected).RequireSuccess()

	assert.Equal(t, expected, book.getAnnotationDetail(sale).Annotation)
}

func TestDeletedAnnotationLeavesTheTransactionUnclassified(t *testing.T) {
	book := newTestBook(t)
	sale := book.postCredit(buyer, 100_00)
	book.setCategory(sale, "cattle_sale")

	book.holder.SendJSON(http.MethodDelete, getAnnotationPath(sale), nil).RequireSuccess()

	assert.Equal(t, 1, book.getCashBook(year2027).Unclassified.EntryCount)
}

func TestAnnotationRefusesAnInvalidTaxID(t *testing.T) {
	book := newTestBook(t)

	response := book.sendAnnotation(book.postCredit(worker, 100_00), api.Annotation{Category: "other", CounterpartyTaxID: "280.012.389-00"})

	assert.Contains(t, response.ErrorFields, "counterpartyTaxId")
}

func TestAnotherCustomersTransactionIsNotFound(t *testing.T) {
	book := newTestBook(t)
	sale := book.withNewHolder().postCredit(buyer, 100_00)

	responses := []apitest.Response{
		book.holder.Get(getAnnotationPath(sale)),
		book.sendAnnotation(sale, api.Annotation{Category: "other"}),
		book.holder.SendJSON(http.MethodDelete, getAnnotationPath(sale), nil),
		book.classifyCounterparty(sale, "other"),
	}

	assert.Equal(t, map[string]int{"not_found": 4}, apitest.CountOutcomes(responses))
}

func TestSuggestionIsTheCounterpartysLatestAnnotation(t *testing.T) {
	book := newTestBook(t)
	property := book.createProperty("Santa Luzia")
	olderSale := book.postCredit(buyer, 100_00)
	book.setCategory(book.postCredit(buyer, 100_00), "other")
	book.Clock.AdvanceTime(time.Minute)
	book.sendAnnotation(olderSale, api.Annotation{Category: "cattle_sale", PropertyID: property.ID}).RequireSuccess()

	detail := book.getAnnotationDetail(book.postCredit(buyer, 100_00))

	assert.Equal(t, api.AnnotationSuggestion{Category: "cattle_sale", PropertyID: property.ID}, detail.Suggestion)
}

func TestSuggestionIgnoresUnrelatedAnnotations(t *testing.T) {
	book := newTestBook(t)
	otherBook := book.withNewHolder()
	book.setCategory(book.postCredit(buyer, 100_00), "cattle_sale")

	assert.Zero(t, book.getAnnotationDetail(book.postCredit(supplier, 1_00)).Suggestion, "another counterparty")
	assert.Zero(t, book.getAnnotationDetail(book.postDebit(buyer, 1_00)).Suggestion, "another direction")
	assert.Zero(t, otherBook.getAnnotationDetail(otherBook.postCredit(buyer, 1_00)).Suggestion, "another account")
}

func TestUnclassifiedEntriesAreGroupedByCounterparty(t *testing.T) {
	book := newTestBook(t)
	book.fundAccount()
	book.setCategory(book.postDebit(supplier, 900_00), "feed")
	feed := book.postDebit(supplier, 100_00)
	book.postDebit(ledger.Party{Name: "POSTO SAO JOSE"}, 200_00)
	fuel := book.postDebit(ledger.Party{Name: "Posto São José"}, 300_00)

	overview := book.getUnclassified()

	assert.Equal(t, 3, overview.EntryCount)
	assert.Equal(t, []api.UnclassifiedCounterparty{
		{TransactionID: fuel.ID, Name: "Posto São José", EntryCount: 2, AmountCents: -500_00},
		{TransactionID: feed.ID, Name: "Nutrição", EntryCount: 1, AmountCents: -100_00, Suggestion: api.AnnotationSuggestion{Category: "feed"}},
	}, overview.Counterparties)
}

func TestAccountWithNoTransactionsHasNothingToClassify(t *testing.T) {
	assert.Empty(t, newTestBook(t).getUnclassified().Counterparties)
}

func TestClassificationChangesOnlyTheCounterpartysUnclassifiedEntriesInThePeriod(t *testing.T) {
	book := newTestBook(t)
	book.SetTime("2026-12-31 23:59")
	book.fundAccount()
	previousYear := book.postDebit(supplier, 1_00)
	book.SetTime("2027-01-01 00:00")
	first, second, classified := book.postDebit(supplier, 1_00), book.postDebit(supplier, 1_00), book.postDebit(supplier, 1_00)
	credit, wage := book.postCredit(supplier, 1_00), book.postDebit(worker, 1_00)
	book.setCategory(classified, "veterinary")

	book.classifyCounterparty(first, "feed").RequireSuccess()

	var categories []api.AnnotationCategory
	for _, transaction := range []ledger.Transaction{first, second, classified, previousYear, credit, wage} {
		categories = append(categories, book.getAnnotationDetail(transaction).Annotation.Category)
	}
	assert.Equal(t, []api.AnnotationCategory{"feed", "feed", "veterinary", "", "", ""}, categories)
}

func TestRepeatedClassificationAnnotatesNothing(t *testing.T) {
	book := newTestBook(t)
	sale := book.postCredit(buyer, 100_00)
	book.classifyCounterparty(sale, "cattle_sale").RequireSuccess()

	response := book.classifyCounterparty(sale, "other")

	assert.JSONEq(t, `{"entryCount": 0}`, string(response.Body))
}
