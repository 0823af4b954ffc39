package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/mail"
)

const (
	fromAddress    = "Porteira <pix@porteira.example>"
	unknownMailbox = "unknown@fazenda.example"
)

var codeMessage = mail.Message{To: "marta@fazenda.example", Subject: "Seu código", Body: "482913 é o código."}

// startSMTPServer serves one connection on loopback, without TLS, and returns a sender for it.
func startSMTPServer(t *testing.T, scheme string) (sender mail.Sender, deliveries <-chan []byte) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	received := make(chan []byte, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), received)
		}
	}()
	sender, err = mail.NewSMTPSender(scheme+"://"+listener.Addr().String(), fromAddress)
	require.NoError(t, err)
	return sender, received
}

func serveSMTP(connection *textproto.Conn, received chan<- []byte) {
	defer connection.Close()
	const startDataReply = "354 start data"
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		if reply == startDataReply {
			content, _ := connection.ReadDotBytes()
			received <- content
			reply = "250 queued"
			continue
		}
		switch command, err := connection.ReadLine(); {
		case err != nil:
			return
		case command == "DATA":
			reply = startDataReply
		case command == "QUIT":
			reply = "221 closing"
		case strings.Contains(command, unknownMailbox):
			reply = "550 no mailbox " + unknownMailbox
		default:
			reply = "250 ok"
		}
	}
}

func TestSendMessageDeliversTheMessageWithItsAccents(t *testing.T) {
	sender, deliveries := startSMTPServer(t, "smtp+plain")

	require.NoError(t, sender.SendMessage(t.Context(), codeMessage))

	delivered, err := netmail.ReadMessage(bytes.NewReader(<-deliveries))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(delivered.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(delivered.Body))
	require.NoError(t, err)
	actual := mail.Message{To: strings.Trim(delivered.Header.Get("To"), "<>"), Subject: subject, Body: strings.TrimSpace(string(body))}
	assert.Equal(t, codeMessage, actual)
}

func TestSendMessageRefusesAServerWithoutTLS(t *testing.T) {
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			sender, deliveries := startSMTPServer(t, scheme)

			assert.ErrorContains(t, sender.SendMessage(t.Context(), codeMessage), "TLS")
			assert.Empty(t, deliveries)
		})
	}
}

func TestSendMessageReportsARejectionWithoutTheAddress(t *testing.T) {
	sender, _ := startSMTPServer(t, "smtp+plain")

	err := sender.SendMessage(t.Context(), mail.Message{To: unknownMailbox})

	require.ErrorContains(t, err, "smtpCode=550")
	assert.NotContains(t, err.Error(), unknownMailbox)
}

func TestNewSMTPSenderNamesTheInvalidSettingWithoutThePassword(t *testing.T) {
	testCases := []struct{ name, smtpURL, fromAddress, expected string }{
		{"unknown scheme", "http://user:secret@mail.example:25", fromAddress, "SMTP_URL"},
		{"missing port", "smtp://user:secret@mail.example", fromAddress, "SMTP_URL"},
		{"missing host", "smtp://user:secret@:587", fromAddress, "SMTP_URL"},
		{"unescaped password", "smtp://user:secret%@mail.example:587", fromAddress, "SMTP_URL"},
		{"missing sender", "smtp://user:secret@mail.example:587", "", "MAIL_FROM"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := mail.NewSMTPSender(testCase.smtpURL, testCase.fromAddress)

			require.ErrorContains(t, err, testCase.expected)
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}
