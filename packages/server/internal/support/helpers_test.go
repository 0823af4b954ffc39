package support_test

import (
	"net/http"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

var customerStatuses = []api.CustomerStatus{"pending_review", "active", "rejected", "blocked"}

// askBot sends text and returns the newest message of the thread.
func askBot(customer *apitest.Customer, text string) api.SupportMessage {
	customer.SendMessage(text)
	return customer.ListMessages().Items[0]
}

func getStatus(customer *apitest.Customer) api.SupportStatus {
	return customer.ListMessages().Conversation.Status
}

func getPage(customer *apitest.Customer, query string) api.SupportMessagePage {
	return apitest.DecodeBody[api.SupportMessagePage](customer.Get("/messages?" + query))
}

func listMessagesInLanguage(customer *apitest.Customer, language string) api.SupportMessagePage {
	request := customer.BuildRequest(http.MethodGet, "/messages", nil)
	request.Header.Set("Accept-Language", language)
	return apitest.DecodeBody[api.SupportMessagePage](customer.SendRequest(request))
}
