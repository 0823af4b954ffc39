package marketdata

import (
	"porteira/server/internal/core"
)

type Service struct {
	core.Services
	// RateSource is nil when operators enter the rates.
	RateSource RateSource
}
