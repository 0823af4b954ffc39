package payment

import (
	"time"

	"porteira/server/internal/job"
)

// ListJobs returns the execution of scheduled wires and the cleanup of e-mail codes.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{
		{Name: "execute_due_wires", Interval: time.Minute, Run: s.ExecuteDueWires},
		{Name: "delete_expired_email_codes", Interval: time.Hour, Run: s.deleteExpiredEmailCodes},
	}
}
