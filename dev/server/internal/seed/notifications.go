package seed

import (
	"gorm.io/gorm"

	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/profile"
)

// A customer has read everything except their newest notifications of the last days.
const (
	unreadNotificationCount    = 3
	unreadNotificationDayCount = 7
)

func (t *timeline) addNotifications() {
	t.addSecurityChanges()
	t.addTransaction(t.now, t.markOlderNotificationsRead)
}

// addSecurityChanges creates security notices, and leaves a phone change waiting for an operator.
func (t *timeline) addSecurityChanges() {
	t.addTransaction(t.getPastTime(60, 14, 10), func(tx *gorm.DB) error {
		return profile.RequestNightLimitChange(tx, t.customers.exporter.AccountID, 20_000_00)
	})
	t.addTransaction(t.getPastTime(4, 15, 20), func(tx *gorm.DB) error {
		_, err := fixture.AddPasskey(tx, t.customers.rancher.ID, "Tablet do escritório")
		return err
	})
	t.addTransaction(t.getPastTime(1, 16, 45), func(tx *gorm.DB) error {
		return profile.RequestPhoneChange(tx, t.customers.conservativeInvestor.AccountID, "(65) 99900-0311")
	})
}

func (t *timeline) markOlderNotificationsRead(tx *gorm.DB) error {
	return tx.Exec(`
		UPDATE notifications SET read_at = created_at
		FROM (
			SELECT id, row_number() OVER (PARTITION BY customer_id ORDER BY created_at DESC, id DESC) FROM notifications
		) AS ranked
		WHERE notifications.id = ranked.id AND (ranked.row_number > ? OR notifications.created_at < ?)`,
		unreadNotificationCount, t.getPastTime(unreadNotificationDayCount, 0, 0)).Error
}
