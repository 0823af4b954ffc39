package notification_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

func createSecurityNotices(server *apitest.Server, holder *apitest.Customer, noticeCount int) {
	notice := notification.Notification{
		CustomerID: holder.ID,
		Category:   api.NotificationCategorySecurity,
		Message:    locale.NewMessage("notification.passkey_removed"),
	}
	require.NoError(server.T, notification.CreateNotifications(server.DB, slices.Repeat([]notification.Notification{notice}, noticeCount)...))
}

func listNotifications(holder *apitest.Customer) []api.Notification {
	return apitest.DecodeBody[api.NotificationPage](holder.Get("/notifications")).Items
}

func getUnreadCount(holder *apitest.Customer) int {
	return apitest.DecodeBody[api.Home](holder.Get("/home")).UnreadNotificationCount
}

func TestNotificationIsInTheReadersLanguage(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(1_500_00))
	request := holder.BuildRequest(http.MethodGet, "/notifications", nil)
	request.Header.Set("Accept-Language", "pt-BR")

	actual := apitest.DecodeBody[api.NotificationPage](holder.SendRequest(request)).Items[0]

	assert.Equal(t, "Dinheiro recebido", actual.Title)
	assert.Contains(t, actual.Body, "R$\u00a01.500,00")
}

func TestNotificationLinksToItsSubject(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(1_500_00))

	assert.Equal(t, "transactions/"+holder.ListTransactions()[0].ID.String(), listNotifications(holder)[0].Link)
}

func TestListOmitsAnotherCustomersNotifications(t *testing.T) {
	server := apitest.NewServer(t)
	createSecurityNotices(server, server.CreateCustomer(), 1)

	assert.Empty(t, listNotifications(server.CreateCustomer()))
}

func TestSecondPageContinuesTheFirst(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	createSecurityNotices(server, holder, 53)
	firstPage := apitest.DecodeBody[api.NotificationPage](holder.Get("/notifications"))

	secondPage := apitest.DecodeBody[api.NotificationPage](holder.Get("/notifications?cursor=" + *firstPage.NextCursor))

	assert.Len(t, secondPage.Items, 3)
}

func TestMarkReadLeavesANewerNotificationUnread(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	createSecurityNotices(server, holder, 3)
	newestSeenID := listNotifications(holder)[0].ID
	createSecurityNotices(server, holder, 1)

	holder.Post("/notifications/read", apitest.Object{"newestId": newestSeenID}).RequireSuccess()

	assert.Equal(t, 1, getUnreadCount(holder))
}

func TestMarkReadDoesNotFindAnotherCustomersNotification(t *testing.T) {
	server := apitest.NewServer(t)
	otherHolder := server.CreateCustomer(apitest.WithBalanceCents(1_00))

	response := server.CreateCustomer().Post("/notifications/read", apitest.Object{"newestId": listNotifications(otherHolder)[0].ID})

	assert.Equal(t, "not_found", response.ErrorCode)
}

func TestJobDeletesNotificationsOlderThan180Days(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	createSecurityNotices(server, holder, 1_001)
	server.SetTime("2027-01-08 10:01")
	createSecurityNotices(server, holder, 1)
	server.SetTime("2027-07-07 10:01")

	server.RunJobs()

	assert.Len(t, listNotifications(holder), 1)
}
