package support

import (
	"porteira/server/internal/consortium"
	"porteira/server/internal/core"
	"porteira/server/internal/hedge"
	"porteira/server/internal/insurance"
)

type Service struct {
	core.Services
	Consortiums *consortium.Service
	Hedges      *hedge.Service
	Insurance   *insurance.Service
}
