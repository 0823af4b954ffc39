package customerpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
)

type Pages struct {
	Customers *customer.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
