package seed

import (
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/forecast"
)

// rancherPlan repeats the seasons of the history a year later, and adds a calf purchase that leaves
// the balance negative until the cattle sale. dayCount is from today.
var rancherPlan = []struct {
	description string
	direction   api.TransactionDirection
	amountCents int64
	dayCount    int
	isMonthly   bool
}{
	{"Diesel e peças", api.TransactionDirectionOut, 6_200_00, 19, true},
	{"Leite", api.TransactionDirectionIn, 5_700_00, 27, true},
	{"Sal mineral e ração", api.TransactionDirectionOut, 12_000_00, 28, true},
	{"Diaristas e vacinas", api.TransactionDirectionOut, 4_600_00, 11, true},
	{"Adubo da safrinha", api.TransactionDirectionOut, 94_500_00, 25, false},
	{"Venda da soja", api.TransactionDirectionIn, 295_000_00, 55, false},
	{"Parcela do custeio", api.TransactionDirectionOut, 180_000_00, 70, false},
	{"Compra de bezerros", api.TransactionDirectionOut, 378_000_00, 92, false},
	{"Venda do gado", api.TransactionDirectionIn, 486_000_00, 143, false},
	{"Venda do milho", api.TransactionDirectionIn, 132_000_00, 200, false},
	{"Semente e adubo", api.TransactionDirectionOut, 102_000_00, 245, false},
	{"Venda de 15 bois", api.TransactionDirectionIn, 90_000_00, 330, false},
}

func (t *timeline) addForecast() {
	for _, entry := range rancherPlan {
		t.addTransaction(t.now, func(tx *gorm.DB) error {
			_, err := forecast.CreatePlannedEntry(tx, t.customers.rancher.AccountID, api.PlannedEntryRequest{
				Description: entry.description,
				Direction:   entry.direction,
				AmountCents: entry.amountCents,
				StartDate:   t.today.AddDays(entry.dayCount),
				IsMonthly:   entry.isMonthly,
			})
			return err
		})
	}
}
