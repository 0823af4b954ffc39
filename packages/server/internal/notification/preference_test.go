package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func updatePreference(holder *apitest.Customer, category string, isEnabled bool) apitest.Response {
	return holder.SendJSON(http.MethodPatch, "/notification-preferences", apitest.Object{"category": category, "isEnabled": isEnabled})
}

func listDisabledCategories(holder *apitest.Customer) []api.NotificationCategory {
	var categories []api.NotificationCategory
	for _, preference := range apitest.DecodeBody[api.NotificationPreferences](holder.Get("/notification-preferences")) {
		if !preference.IsEnabled {
			categories = append(categories, preference.Category)
		}
	}
	return categories
}

func TestDisabledCategoryIsNotListed(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(1_00))

	updatePreference(holder, "payments", false).RequireSuccess()

	assert.Empty(t, listNotifications(holder))
}

func TestDisabledCategoryIsNotCountedAsUnread(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(1_00))
	createSecurityNotices(server, holder, 2)

	updatePreference(holder, "payments", false).RequireSuccess()

	assert.Equal(t, 2, getUnreadCount(holder))
}

func TestEnablingACategoryChangesNoOtherPreference(t *testing.T) {
	server := apitest.NewServer(t)
	holder, otherHolder := server.CreateCustomer(), server.CreateCustomer()
	updatePreference(holder, "payments", false).RequireSuccess()
	updatePreference(holder, "hedge", false).RequireSuccess()
	updatePreference(otherHolder, "payments", false).RequireSuccess()

	updatePreference(holder, "payments", true).RequireSuccess()

	assert.Equal(t, []api.NotificationCategory{"hedge"}, listDisabledCategories(holder))
	assert.Equal(t, []api.NotificationCategory{"payments"}, listDisabledCategories(otherHolder))
}

func TestDisablingACategoryIsIdempotent(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()
	updatePreference(holder, "hedge", false).RequireSuccess()

	assert.Equal(t, http.StatusOK, updatePreference(holder, "hedge", false).Status)
}

func TestSecurityNoticesCannotBeDisabled(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "notification_category_mandatory", updatePreference(holder, "security", false).ErrorCode)
}
