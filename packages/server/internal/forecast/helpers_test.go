package forecast_test

import (
	"fmt"
	"maps"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func getForecast(customer *apitest.Customer, monthCount int) api.Forecast {
	return apitest.DecodeBody[api.Forecast](customer.Get(fmt.Sprintf("/forecast?monthCount=%d", monthCount)))
}

// describeMovements returns "<date> <kind> <cents>" for each movement, with " estimate" after an estimate.
func describeMovements(forecast api.Forecast) (descriptions []string) {
	for _, movement := range forecast.Movements {
		description := fmt.Sprintf("%s %s %d", movement.Date, movement.Kind, movement.AmountCents)
		if movement.IsEstimate {
			description += " estimate"
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

// buildEntry returns a single cost of R$100.00 on 2027-02-02, changed by overrides.
func buildEntry(overrides apitest.Object) apitest.Object {
	entry := apitest.Object{"description": "Adubo", "direction": "out", "amountCents": 100_00, "startDate": "2027-02-02"}
	maps.Copy(entry, overrides)
	return entry
}

func createEntry(customer *apitest.Customer, overrides apitest.Object) api.PlannedEntry {
	return apitest.DecodeBody[api.PlannedEntry](customer.Post("/planned-entries", buildEntry(overrides)))
}
