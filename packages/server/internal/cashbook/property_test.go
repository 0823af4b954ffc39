package cashbook_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func (b testBook) deleteProperty(property api.FarmProperty) apitest.Response {
	return b.holder.SendJSON(http.MethodDelete, "/properties/"+property.ID.String(), nil)
}

func (b testBook) renameProperty(property api.FarmProperty, name string) apitest.Response {
	return b.holder.SendJSON(http.MethodPut, "/properties/"+property.ID.String(), api.FarmPropertyRequest{Name: name})
}

func TestPropertyTakesTheLowestFreeCode(t *testing.T) {
	book := newTestBook(t)
	first := book.createProperty("Santa Luzia")
	book.createProperty("Boa Esperança")
	book.deleteProperty(first).RequireSuccess()

	codes := []string{book.createProperty("Três Barras").Code, book.createProperty("Água Limpa").Code}

	assert.Equal(t, []string{"001", "003"}, codes)
}

func TestRenamedPropertyKeepsItsCode(t *testing.T) {
	book := newTestBook(t)
	property := book.createProperty("Santa Luzia")

	book.renameProperty(property, " Sítio\u00a0 Novo ").RequireSuccess()

	assert.Equal(t, []api.FarmProperty{{ID: property.ID, Code: "001", Name: "Sítio Novo"}},
		apitest.DecodeBody[[]api.FarmProperty](book.holder.Get("/properties")))
}

func TestInvalidPropertyNameIsRefused(t *testing.T) {
	book := newTestBook(t)
	book.createProperty("Água Limpa")

	for name, expectedCode := range map[string]string{"agua  LIMPA": "property_name_taken", " \u200b": "property_name_empty"} {
		assert.Equal(t, expectedCode, book.sendProperty(name).ErrorCode, name)
	}
}

func TestConcurrentPropertiesStopAtTheLimit(t *testing.T) {
	book := newTestBook(t)

	responses := apitest.RunConcurrently(52, func(index int) apitest.Response { return book.sendProperty(strconv.Itoa(index)) })

	assert.Equal(t, map[string]int{"ok": 50, "property_limit": 2}, apitest.CountOutcomes(responses))
}

func TestDeletingAPropertyKeepsTheCategoryOfItsTransactions(t *testing.T) {
	book := newTestBook(t)
	property, sale := book.createProperty("Santa Luzia"), book.postCredit(buyer, 100_00)
	book.sendAnnotation(sale, api.Annotation{Category: "cattle_sale", PropertyID: property.ID}).RequireSuccess()

	book.deleteProperty(property).RequireSuccess()

	assert.Equal(t, api.Annotation{Category: "cattle_sale"}, book.getAnnotationDetail(sale).Annotation)
}

func TestAnotherCustomersPropertyIsNotFound(t *testing.T) {
	book := newTestBook(t)
	property := book.withNewHolder().createProperty("Santa Luzia")

	responses := []apitest.Response{
		book.renameProperty(property, "Minha"),
		book.deleteProperty(property),
		book.sendAnnotation(book.postCredit(buyer, 100_00), api.Annotation{Category: "other", PropertyID: property.ID}),
	}

	assert.Equal(t, map[string]int{"not_found": 3}, apitest.CountOutcomes(responses))
}
