package support_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func TestConversationStatusAfterMessages(t *testing.T) {
	server := apitest.NewServer(t)

	for _, testCase := range []struct {
		name     string
		texts    []string
		expected api.SupportStatus
	}{
		{"a request for a person hands over", []string{"quero falar com uma pessoa"}, "waiting"},
		{"a fraud hands over", []string{"caí num golpe"}, "waiting"},
		{"a lost phone hands over", []string{"I lost my phone"}, "waiting"},
		{"two unmatched messages hand over", []string{"vai chover?", "e geada?"}, "waiting"},
		{"one unmatched message stays with the bot", []string{"vai chover?"}, "bot"},
		{"an answer resets the unmatched count", []string{"vai chover?", "saldo", "e geada?"}, "bot"},
	} {
		customer := server.CreateCustomer()

		for _, text := range testCase.texts {
			customer.SendMessage(text)
		}

		assert.Equal(t, testCase.expected, getStatus(customer), testCase.name)
	}
}

func TestHandoffRequestOverridesTheText(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	customer.Post("/messages", apitest.Object{"text": "saldo", "isHandoffRequest": true}).RequireSuccess()

	assert.Equal(t, api.SupportStatusWaiting, getStatus(customer))
}

func TestEveryCustomerStatusCanRequestAnAgent(t *testing.T) {
	server := apitest.NewServer(t)

	for _, status := range customerStatuses {
		customer := server.CreateCustomer(apitest.WithStatus(status))

		customer.RequestAgent()

		assert.Equal(t, api.SupportStatusWaiting, getStatus(customer), "status=%s", status)
	}
}

func TestBotIsSilentAfterAHandoff(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	customer.RequestAgent()

	assert.Equal(t, api.SupportAuthorCustomer, askBot(customer, "saldo").Author)
}

func TestHandoffRemovesTheSuggestedQuestions(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	customer.RequestAgent()

	assert.Empty(t, customer.ListMessages().Conversation.SuggestedQuestions)
}
