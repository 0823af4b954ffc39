// Package mail sends transactional e-mail through the operator's SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Message is a plain-text e-mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers messages.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// smtpTimeout is below the request timeout, so that the customer learns that the mail was not sent.
const smtpTimeout = 4 * time.Second

var errMalformedURL = errors.New("SMTP_URL is malformed: expected SCHEME://[user:password@]host:port, with SCHEME smtp (STARTTLS), smtps (TLS) or smtp+plain (no TLS)")

var tlsOptionsByScheme = map[string]gomail.Option{
	"smtp":       gomail.WithTLSPolicy(gomail.TLSMandatory),
	"smtps":      gomail.WithSSL(),
	"smtp+plain": gomail.WithTLSPolicy(gomail.NoTLS),
}

type smtpSender struct {
	client      *gomail.Client
	fromAddress string
}

// NewSMTPSender validates its settings without connecting. Each message opens its own connection.
func NewSMTPSender(smtpURL, fromAddress string) (Sender, error) {
	server, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errMalformedURL // The parser's error quotes the password.
	}
	port, err := strconv.Atoi(server.Port())
	if err != nil || tlsOptionsByScheme[server.Scheme] == nil {
		return nil, errMalformedURL
	}
	if err := gomail.NewMsg().From(fromAddress); err != nil {
		return nil, fmt.Errorf("MAIL_FROM=%q is not an e-mail address: %w", fromAddress, err)
	}

	options := []gomail.Option{tlsOptionsByScheme[server.Scheme], gomail.WithPort(port), gomail.WithTimeout(smtpTimeout)}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client from SMTP_URL: %w", err)
	}
	return smtpSender{client: client, fromAddress: fromAddress}, nil
}

func (s smtpSender) SendMessage(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if outgoing.From(s.fromAddress) != nil || outgoing.To(message.To) != nil {
		return errors.New("send mail: address is not valid under RFC 5322")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The library's text names the recipient, which must stay out of logs.
		return fmt.Errorf("send mail: step=%q smtpCode=%d", sendErr.Reason, sendErr.ErrorCode())
	}
	return err
}
