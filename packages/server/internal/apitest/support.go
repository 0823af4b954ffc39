package apitest

import "porteira/server/internal/api"

// SendMessage sends a message to support and returns it.
func (c *Customer) SendMessage(text string) api.SupportMessage {
	c.T.Helper()
	return DecodeBody[api.SupportMessage](c.Post("/messages", Object{"text": text}))
}

// RequestAgent hands the conversation over, as the app's "Talk to a person" does.
func (c *Customer) RequestAgent() {
	c.T.Helper()
	c.Post("/messages", Object{"text": "I want to talk to a person", "isHandoffRequest": true}).RequireSuccess()
}

// ListMessages returns the newest page of the support thread.
func (c *Customer) ListMessages() api.SupportMessagePage {
	c.T.Helper()
	return DecodeBody[api.SupportMessagePage](c.Get("/messages"))
}
