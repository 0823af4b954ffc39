package consortiumpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/consortium"
)

type Pages struct {
	Consortiums *consortium.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
