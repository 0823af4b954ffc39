package hedge

import (
	"time"

	"porteira/server/internal/job"
)

// ListJobs returns the settlement job.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "settle_hedges", Interval: time.Minute, Run: s.SettleDueContracts}}
}
