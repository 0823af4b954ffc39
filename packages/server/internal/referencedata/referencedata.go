// Package referencedata holds the Banco Central do Brasil's bank list and the IBGE's municipality
// list. `npm run generate` writes them from brazilian-utils, which the app also uses.
package referencedata

import (
	_ "embed"
	"encoding/json"
	"sync"
)

// Bank is an institution with a three-digit COMPE code.
type Bank struct {
	Code string `json:"code"`
	ISPB string `json:"ispb"`
	Name string `json:"name"`
}

// Municipality has a seven-digit IBGE code. Names repeat between states.
type Municipality struct {
	Code      string `json:"code"`
	Name      string `json:"name"`
	StateCode string `json:"stateCode"`
}

var (
	//go:embed banks.gen.json
	banksJSON []byte
	//go:embed municipalities.gen.json
	municipalitiesJSON []byte

	getBanks          = indexOnce(banksJSON, func(bank Bank) string { return bank.Code })
	getMunicipalities = indexOnce(municipalitiesJSON, func(municipality Municipality) string { return municipality.Code })
)

// FindBank looks a bank up by its COMPE code.
func FindBank(code string) (Bank, bool) {
	bank, isFound := getBanks()[code]
	return bank, isFound
}

// FindMunicipality looks a municipality up by its IBGE code.
func FindMunicipality(code string) (Municipality, bool) {
	municipality, isFound := getMunicipalities()[code]
	return municipality, isFound
}

func indexOnce[Item any](listJSON []byte, getCode func(Item) string) func() map[string]Item {
	return sync.OnceValue(func() map[string]Item {
		var items []Item
		if err := json.Unmarshal(listJSON, &items); err != nil {
			panic(err) // The list is generated and embedded.
		}
		itemsByCode := make(map[string]Item, len(items))
		for _, item := range items {
			itemsByCode[getCode(item)] = item
		}
		return itemsByCode
	})
}
