package paymentpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/clearing"
	"porteira/server/internal/payment"
)

type Pages struct {
	Payments *payment.Service
	Clearing *clearing.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
