package cashbook_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
)

func TestResultIsRevenueMinusCosts(t *testing.T) {
	book := newTestBook(t)
	book.setCategory(book.postCredit(buyer, 86_400_00), "cattle_sale")
	book.setCategory(book.postDebit(supplier, 12_750_00), "feed")
	book.setCategory(book.postDebit(worker, 500_00), "personal")
	book.postDebit(worker, 2_800_00)

	assert.Equal(t, api.FarmResult{RevenueCents: 86_400_00, CostCents: 12_750_00, ResultCents: 73_650_00}, book.getCashBook(year2027).Totals)
}

func TestDerivedCategoriesStayOutOfTheResult(t *testing.T) {
	book := newTestBook(t)
	book.fundAccount()
	for _, kind := range []api.TransactionKind{"consortium", "hedge", "investment"} {
		book.postMovement(ledger.Movement{Kind: kind, AmountCents: -100_00})
	}

	assert.Equal(t, []api.CashBookCategoryTotals{
		{Category: "own_transfer", EntryCount: 1, InCount: 1, InCents: 1_000_000_00},
		{Category: "consortium", EntryCount: 1, OutCents: 100_00},
		{Category: "hedge", EntryCount: 1, OutCents: 100_00},
		{Category: "investment", EntryCount: 1, OutCents: 100_00},
	}, book.getCashBook(year2027).Categories)
}

func TestClassifiedHedgeResultCountsInTheResult(t *testing.T) {
	book := newTestBook(t)

	book.setCategory(book.postMovement(ledger.Movement{Kind: "hedge", AmountCents: 108_000_00}), "cattle_sale")

	assert.EqualValues(t, 108_000_00, book.getCashBook(year2027).Totals.RevenueCents)
}

func TestReversedPaymentStaysOutOfTheResult(t *testing.T) {
	book := newTestBook(t)
	book.fundAccount()
	payment := book.postDebit(supplier, 100_00)
	book.setCategory(payment, "feed")

	book.reverseTransaction(payment)

	assert.Zero(t, book.getCashBook(year2027).Totals)
}

func TestCropYearHasTwelveMonthsInBrasiliaTime(t *testing.T) {
	book := newTestBook(t)
	for _, postedAt := range []string{"2026-06-30 23:59", "2026-07-01 00:00", "2026-07-31 23:59", "2027-06-30 23:59"} {
		book.SetTime(postedAt)
		book.setCategory(book.postCredit(buyer, 1_00), "grain_sale")
	}

	var revenuesCents []int64
	for _, month := range book.getCashBook("?from=2026-07-01&to=2027-06-30").Months {
		revenuesCents = append(revenuesCents, month.Totals.RevenueCents)
	}

	assert.Equal(t, []int64{2_00, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1_00}, revenuesCents)
}

func TestResultIsSplitByProperty(t *testing.T) {
	book := newTestBook(t)
	book.createProperty("Sem movimento")
	annotation := api.Annotation{Category: "cattle_sale", PropertyID: book.createProperty("Santa Luzia").ID}
	book.sendAnnotation(book.postCredit(buyer, 900_00), annotation).RequireSuccess()
	book.setCategory(book.postDebit(supplier, 100_00), "feed")

	assert.Equal(t, []api.CashBookProperty{
		{Name: "Santa Luzia", Totals: api.FarmResult{RevenueCents: 900_00, ResultCents: 900_00}},
		{Totals: api.FarmResult{CostCents: 100_00, ResultCents: -100_00}},
	}, book.getCashBook(year2027).Properties)
}

func TestEntryListHoldsOnlyTheRequestedEntries(t *testing.T) {
	book := newTestBook(t)
	sale := book.postCredit(buyer, 900_00)
	book.setCategory(sale, "cattle_sale")
	book.setCategory(book.postCredit(buyer, 100_00), "grain_sale")
	book.setCategory(book.postDebit(buyer, 100_00), "cattle_sale")

	page := apitest.DecodeBody[api.TransactionPage](book.holder.Get("/cash-book/entries" + year2027 + "&category=cattle_sale&direction=in"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, sale.ID, page.Items[0].ID)
}

func TestPeriodOver366DaysIsRefused(t *testing.T) {
	assert.Equal(t, "period_too_long", newTestBook(t).holder.Get("/cash-book?from=2026-01-01&to=2027-01-02").ErrorCode)
}

// postRandomHistory posts transactions over about 200 days. Most are annotated, and some debits are
// reversed up to ten days later.
func (b testBook) postRandomHistory(random *rand.Rand) {
	kinds := []api.TransactionKind{"pix_out", "ted_in", "bill", "consortium", "investment", "insurance", "hedge"}
	categories := []api.AnnotationCategory{"cattle_sale", "feed", "lease", "personal", "own_transfer", "other"}
	counterparties := []ledger.Party{buyer, supplier, worker, {TaxID: b.holder.TaxID}}
	for range 100 {
		b.Clock.AdvanceTime(time.Duration(random.IntN(48*60)) * time.Minute)
		amountCents := 1 + random.Int64N(5_000_00)
		if random.IntN(3) > 0 {
			amountCents = -amountCents
		}
		transaction := b.postMovement(ledger.Movement{
			Kind: kinds[random.IntN(len(kinds))], AmountCents: amountCents, Counterparty: counterparties[random.IntN(len(counterparties))],
		})
		if random.IntN(3) > 0 {
			b.setCategory(transaction, categories[random.IntN(len(categories))])
		}
		if amountCents < 0 && random.IntN(3) == 0 {
			b.Clock.AdvanceTime(time.Duration(random.IntN(240)) * time.Hour)
			b.reverseTransaction(transaction)
		}
	}
}

func TestCategoriesPlusUnclassifiedEqualTheStatementForAnyPeriod(t *testing.T) {
	random := rand.New(rand.NewPCG(2027, 9))
	book := newTestBook(t)
	book.fundAccount()
	book.postRandomHistory(random)

	for range 60 {
		from := calendar.NewDate(2027, time.January, 1+random.IntN(200))
		query := fmt.Sprintf("?from=%s&to=%s", from, from.AddDays(random.IntN(90)))
		cashBook := book.getCashBook(query)

		var actual api.StatementTotals
		for _, totals := range append(cashBook.Categories, cashBook.Unclassified) {
			actual.InCents += totals.InCents
			actual.OutCents += totals.OutCents
		}
		assert.Equal(t, *apitest.DecodeBody[api.TransactionPage](book.holder.Get("/transactions" + query)).Totals, actual, query)
	}
}
