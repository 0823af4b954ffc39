package investmentpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/investment"
)

type Pages struct {
	Investments *investment.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
