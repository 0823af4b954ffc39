package notification

import "porteira/server/internal/job"

func (s *Service) ListJobs() []job.Job { return nil }
