package billpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/bill"
)

type Pages struct {
	Bills *bill.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
