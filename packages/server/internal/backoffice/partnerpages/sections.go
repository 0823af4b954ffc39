package partnerpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/partner"
)

type Pages struct {
	Partners *partner.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
