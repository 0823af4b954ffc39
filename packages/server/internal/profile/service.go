// Package profile manages an account holder's personal data and security settings. A change
// locks the account before it reads this package's rows, so one customer's changes run in sequence.
package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/core"
	"porteira/server/internal/customer"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// Service reads and changes profiles.
type Service struct {
	core.Services
}

// GetProfile returns everything that the Profile screens show.
func (s *Service) GetProfile(db *gorm.DB, principal auth.Principal) (api.Profile, error) {
	holder, err := getCustomer(db, principal.CustomerID)
	if err != nil {
		return api.Profile{}, err
	}
	account, err := ledger.GetAccount(db, principal.AccountID)
	if err != nil {
		return api.Profile{}, err
	}
	now := s.Clock.Now()
	profile := api.Profile{
		LegalName:       holder.LegalName,
		TaxID:           holder.TaxID,
		Kind:            holder.Kind,
		BirthDate:       holder.BirthDate,
		Phone:           holder.Phone,
		Activity:        holder.Activity,
		InvestorProfile: database.GetValueOrZero(holder.InvestorProfile),
		CreatedAt:       holder.CreatedAt,
		Branch:          account.Branch,
		AccountNumber:   account.Number,
		NightLimitCents: account.GetNightLimitCents(now),
	}
	if hasPendingNightLimit(account, now) {
		profile.NightLimitChange = api.NightLimitChange{LimitCents: *account.PendingNightLimitCents, EffectiveAt: *account.PendingNightLimitAt}
	}
	if profile.PhoneChange, err = findLatestPhoneChange(db, account.ID); err != nil {
		return api.Profile{}, err
	}
	if profile.Passkeys, err = listPasskeys(db, principal); err != nil {
		return api.Profile{}, err
	}
	profile.Devices, err = s.listDevices(db, principal)
	return profile, err
}

// UpdateActivity changes the farm activity of an account's holder.
func UpdateActivity(tx *gorm.DB, accountID uuid.UUID, activity api.Activity) error {
	account, err := lockAccount(tx, accountID)
	if err != nil {
		return err
	}
	if err := tx.Model(&customer.Customer{ID: account.CustomerID}).Update("activity", activity).Error; err != nil {
		return fmt.Errorf("update activity customerID=%s: %w", account.CustomerID, err)
	}
	return nil
}

func (s *Service) listDevices(db *gorm.DB, principal auth.Principal) ([]api.SignedInDevice, error) {
	sessions, err := s.Auth.ListActiveSessions(db, principal.CustomerID)
	if err != nil {
		return nil, err
	}
	devices := make([]api.SignedInDevice, len(sessions))
	for index, session := range sessions {
		devices[index] = api.SignedInDevice{
			ID:           session.ID,
			Name:         session.DeviceName,
			PasskeyName:  session.PasskeyName,
			SignedInAt:   session.CreatedAt,
			LastActiveAt: session.RenewedAt,
			IsCurrent:    session.ID == principal.SessionID,
		}
	}
	return devices, nil
}

func getCustomer(db *gorm.DB, customerID uuid.UUID) (customer.Customer, error) {
	var holder customer.Customer
	if err := db.Where("id = ?", customerID).Take(&holder).Error; err != nil {
		return customer.Customer{}, fmt.Errorf("get customer id=%s: %w", customerID, err)
	}
	return holder, nil
}

func lockAccount(tx *gorm.DB, accountID uuid.UUID) (ledger.LockedAccount, error) {
	locked, err := ledger.LockAccounts(tx, accountID)
	if err != nil {
		return ledger.LockedAccount{}, err
	}
	return locked.GetAccount(accountID), nil
}

func createSecurityNotice(tx *gorm.DB, customerID uuid.UUID, link string, message locale.Message) error {
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: customerID,
		Category:   api.NotificationCategorySecurity,
		Message:    message,
		Link:       link,
	})
}
