package notification

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
)

// ErrCategoryMandatory refuses to disable security notices.
var ErrCategoryMandatory = apierror.Define(http.StatusUnprocessableEntity, "notification_category_mandatory")

const mandatoryCategory = api.NotificationCategorySecurity

// categories are in display order.
var categories = []api.NotificationCategory{
	api.NotificationCategorySecurity,
	api.NotificationCategoryPayments,
	api.NotificationCategoryConsortium,
	api.NotificationCategoryInvestments,
	api.NotificationCategoryInsurance,
	api.NotificationCategoryHedge,
	api.NotificationCategorySupport,
}

type disabledNotificationCategory struct {
	CustomerID uuid.UUID                `gorm:"primaryKey"`
	Category   api.NotificationCategory `gorm:"primaryKey"`
}

// ListPreferences returns a customer's preference for each category.
func (s *Service) ListPreferences(ctx context.Context, customerID uuid.UUID) ([]api.NotificationPreference, error) {
	disabledCategories, err := listDisabledCategories(s.DB.WithContext(ctx), customerID)
	if err != nil {
		return nil, err
	}
	preferences := make([]api.NotificationPreference, len(categories))
	for index, category := range categories {
		preferences[index] = api.NotificationPreference{
			Category:    category,
			IsEnabled:   !slices.Contains(disabledCategories, category),
			IsMandatory: category == mandatoryCategory,
		}
	}
	return preferences, nil
}

// UpdatePreference enables or disables a category's notifications and reminders.
func (s *Service) UpdatePreference(ctx context.Context, customerID uuid.UUID, category api.NotificationCategory, isEnabled bool) error {
	if category == mandatoryCategory && !isEnabled {
		return ErrCategoryMandatory
	}
	db, row := s.DB.WithContext(ctx), disabledNotificationCategory{CustomerID: customerID, Category: category}
	var err error
	if isEnabled {
		err = db.Delete(&row).Error
	} else {
		err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
	}
	if err != nil {
		return fmt.Errorf("update notification preference customerID=%s category=%s: %w", customerID, category, err)
	}
	return nil
}

func listDisabledCategories(db *gorm.DB, customerID uuid.UUID) ([]api.NotificationCategory, error) {
	var disabledCategories []api.NotificationCategory
	if err := selectDisabledCategories(db, customerID).Find(&disabledCategories).Error; err != nil {
		return nil, fmt.Errorf("list disabled notification categories customerID=%s: %w", customerID, err)
	}
	return disabledCategories, nil
}

func selectDisabledCategories(db *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return db.Model(&disabledNotificationCategory{}).Select("category").Where("customer_id = ?", customerID)
}
