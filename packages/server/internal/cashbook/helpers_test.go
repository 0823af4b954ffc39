package cashbook_test

import (
	"net/http"
	"testing"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

const year2027 = "?from=2027-01-01&to=2027-12-31"

var (
	buyer    = ledger.Party{Name: "Frigorífico", TaxID: "12345678000195"}
	supplier = ledger.Party{Name: "Nutrição", TaxID: "12ABC34501DE35"}
	worker   = ledger.Party{Name: "João", TaxID: "28001238938"}
)

// testBook is a server with one account holder, whose balance starts at zero.
type testBook struct {
	*apitest.Server
	holder *apitest.Customer
}

func newTestBook(t *testing.T) testBook {
	return testBook{Server: apitest.NewServer(t)}.withNewHolder()
}

func (b testBook) withNewHolder() testBook {
	b.holder = b.CreateCustomer()
	return b
}

func (b testBook) postMovement(movement ledger.Movement) (transaction ledger.Transaction) {
	movement.AccountID = b.holder.AccountID
	b.RunTransaction(func(tx *gorm.DB) (err error) {
		transaction, err = ledger.PostMovement(tx, movement, ledger.Clearing)
		return err
	})
	return transaction
}

func (b testBook) postCredit(counterparty ledger.Party, amountCents int64) ledger.Transaction {
	return b.postMovement(ledger.Movement{Kind: api.TransactionKindTedIn, AmountCents: amountCents, Counterparty: counterparty})
}

func (b testBook) postDebit(counterparty ledger.Party, amountCents int64) ledger.Transaction {
	return b.postMovement(ledger.Movement{Kind: api.TransactionKindTedOut, AmountCents: -amountCents, Counterparty: counterparty})
}

// fundAccount posts a transfer from the holder's own account elsewhere, which needs no classification.
func (b testBook) fundAccount() {
	b.postCredit(ledger.Party{Name: b.holder.LegalName, TaxID: b.holder.TaxID}, 1_000_000_00)
}

func (b testBook) reverseTransaction(transaction ledger.Transaction) {
	b.RunTransaction(func(tx *gorm.DB) error {
		_, err := ledger.ReverseTransaction(tx, &transaction, locale.Message{})
		return err
	})
}

func getAnnotationPath(transaction ledger.Transaction) string {
	return "/transactions/" + transaction.ID.String() + "/annotation"
}

func (b testBook) sendAnnotation(transaction ledger.Transaction, annotation api.Annotation) apitest.Response {
	return b.holder.SendJSON(http.MethodPut, getAnnotationPath(transaction), annotation)
}

func (b testBook) setCategory(transaction ledger.Transaction, category api.AnnotationCategory) {
	b.sendAnnotation(transaction, api.Annotation{Category: category}).RequireSuccess()
}

func (b testBook) getAnnotationDetail(transaction ledger.Transaction) api.AnnotationDetail {
	return apitest.DecodeBody[api.AnnotationDetail](b.holder.Get(getAnnotationPath(transaction)))
}

func (b testBook) sendProperty(name string) apitest.Response {
	return b.holder.Post("/properties", api.FarmPropertyRequest{Name: name})
}

func (b testBook) createProperty(name string) api.FarmProperty {
	return apitest.DecodeBody[api.FarmProperty](b.sendProperty(name))
}

func (b testBook) getCashBook(query string) api.CashBook {
	return apitest.DecodeBody[api.CashBook](b.holder.Get("/cash-book" + query))
}
