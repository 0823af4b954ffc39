package supportpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/support"
)

type Pages struct {
	Support *support.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
