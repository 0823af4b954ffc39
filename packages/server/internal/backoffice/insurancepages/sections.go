package insurancepages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/insurance"
)

type Pages struct {
	Insurance *insurance.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
