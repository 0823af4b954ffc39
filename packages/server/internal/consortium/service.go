package consortium

import (
	"porteira/server/internal/core"
)

type Service struct {
	core.Services
}
