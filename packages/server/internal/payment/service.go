// Package payment moves money between accounts and to and from other institutions.
package payment

import (
	"porteira/server/internal/core"
	"porteira/server/internal/mail"
)

// Service sends and receives payments.
type Service struct {
	core.Services
	// MailSender is nil when SMTP is not configured.
	MailSender mail.Sender
}
