package support_test

import (
	"net/http"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

func TestRetryWithTheSameKeyStoresNothingMore(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	request := customer.BuildRequest(http.MethodPost, "/messages", apitest.Object{"text": "saldo"})

	responses := apitest.RunConcurrently(10, func(int) apitest.Response { return customer.SendRequest(request) })

	assert.Equal(t, map[string]int{"ok": 10}, apitest.CountOutcomes(responses))
	assert.Len(t, customer.ListMessages().Items, 2)
}

func TestListedMessageCarriesItsIdempotencyKey(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	request := customer.BuildRequest(http.MethodPost, "/messages", apitest.Object{"text": "saldo"})

	customer.SendRequest(request).RequireSuccess()

	assert.Equal(t, request.Header.Get("Idempotency-Key"), customer.ListMessages().Items[1].IdempotencyKey.String())
}

func TestPastedTextIsCleanedLineByLine(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "200 bois\n20 arrobas", customer.SendMessage("\u200b 200\u00a0bois \r\n\u202e20 arrobas\n\n").Text)
}

func TestInvalidTextIsRefused(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	for text, expected := range map[string]string{" \n\u200b": "support_message_blank", strings.Repeat("ã", 2001): "validation_failed"} {
		assert.Equal(t, expected, customer.Post("/messages", apitest.Object{"text": text}).ErrorCode)
	}
}

func TestLengthLimitCountsCharacters(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	assert.Len(t, []rune(customer.SendMessage(strings.Repeat("ã", 2000)).Text), 2000)
}

func TestThreadIsPrivateToItsCustomer(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateCustomer().SendMessage("saldo")
	otherCustomer := server.CreateCustomer()

	otherCustomer.SendMessage("oi")

	assert.Len(t, otherCustomer.ListMessages().Items, 2)
}

func TestSecondPageContinuesTheFirst(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()
	for range 26 {
		customer.SendMessage("oi")
	}
	firstPage := customer.ListMessages()

	secondPage := getPage(customer, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, 3, firstPage.Items[49].SequenceNumber)
	assert.Equal(t, 2, secondPage.Items[0].SequenceNumber)
	assert.Nil(t, secondPage.NextCursor)
}

func TestInvalidCursorIsRefused(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "invalid_cursor", customer.Get("/messages?cursor=abc").ErrorCode)
}

// pollUntilDone polls as the app does, once more after isDone is set, and returns every ID received.
func pollUntilDone(customer *apitest.Customer, afterNumber int, isDone *atomic.Bool) []uuid.UUID {
	var messageIDs []uuid.UUID
	for isLastPoll := false; !isLastPoll; {
		isLastPoll = isDone.Load()
		for _, message := range getPage(customer, "after="+strconv.Itoa(afterNumber)).Items {
			messageIDs = append(messageIDs, message.ID)
			afterNumber = max(afterNumber, message.SequenceNumber)
		}
	}
	return messageIDs
}

func TestPollReceivesEachConcurrentMessageOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer, advisor := server.CreateCustomer(), server.CreateStaff(staff.RoleAdvisor)
	customer.RequestAgent()
	var isDone atomic.Bool

	go func() {
		defer isDone.Store(true)
		apitest.RunConcurrently(40, func(index int) int {
			if index%2 == 0 {
				return customer.Post("/messages", apitest.Object{"text": "Oi"}).Status
			}
			return advisor.SubmitForm("/conversations/"+customer.ID.String(), "support.reply", apitest.Fields{"text": "Olá"}).Status
		})
	}()
	polledIDs := pollUntilDone(customer, 2, &isDone)

	storedIDs := pollUntilDone(customer, 2, &isDone)
	require.Len(t, storedIDs, 41, "40 messages and the event of the agent joining")
	assert.ElementsMatch(t, storedIDs, polledIDs)
}
