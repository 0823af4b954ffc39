package profilepages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/profile"
)

type Pages struct {
	Profiles *profile.Service
}

func (p Pages) ListSections() []backoffice.Section { return nil }
