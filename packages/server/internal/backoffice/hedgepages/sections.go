package hedgepages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/hedge"
	"porteira/server/internal/marketdata"
)

type Pages struct {
	Hedges     *hedge.Service
	MarketData *marketdata.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
