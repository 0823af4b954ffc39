package forecast

import (
	"porteira/server/internal/consortium"
	"porteira/server/internal/core"
	"porteira/server/internal/hedge"
	"porteira/server/internal/investment"
)

type Service struct {
	core.Services
	Consortiums *consortium.Service
	Investments *investment.Service
	Hedges      *hedge.Service
}
