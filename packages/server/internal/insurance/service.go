package insurance

import (
	"porteira/server/internal/core"
)

type Service struct {
	core.Services
}
