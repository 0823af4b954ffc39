// Package fakestaff does the back office's work through the real services, so that one person can
// finish every flow in development.
package fakestaff

import (
	"time"

	"porteira/server/dev/internal/seed"
	"porteira/server/internal/app"
	"porteira/server/internal/job"
)

// With the development server's job interval, an answer takes 10 to 15 seconds.
const responseDelay = 10 * time.Second

// FakeStaff acts as the seeded team.
type FakeStaff struct {
	App  *app.App
	Team seed.Team
	// StartedAt leaves older work, such as the seeded queues, for a person to handle.
	StartedAt time.Time
}

// ListJobs returns FakeStaff's work.
func (f FakeStaff) ListJobs() []job.Job {
	return []job.Job{
		{Name: "fake_review_customer_requests", Run: f.reviewCustomerRequests},
		{Name: "fake_approve_phone_changes", Run: f.approvePhoneChanges},
		{Name: "fake_approve_disbursements", Run: f.approveDisbursements},
		{Name: "fake_publish_prices", Run: f.publishPrices},
		{Name: "fake_quote_hedges", Run: f.quoteHedges},
		{Name: "fake_handle_proposals", Run: f.handleProposals},
		{Name: "fake_reply_to_conversations", Run: f.replyToConversations},
	}
}

// GetDuePeriod returns the creation times of the work to handle now.
func (f FakeStaff) GetDuePeriod() (start, end time.Time) {
	return f.StartedAt, f.App.Clock.Now().Add(-responseDelay)
}
