// Package customer manages applications, profiles and account security.
package customer

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/taxid"
)

// Customer is an applicant or an account holder.
type Customer struct {
	ID        uuid.UUID
	TaxID     string
	Kind      api.CustomerKind
	LegalName string
	// BirthDate is a company's founding date.
	BirthDate       calendar.Date
	Phone           string
	Activity        api.Activity
	Status          api.CustomerStatus
	InvestorProfile *api.InvestorProfile
	CreatedAt       time.Time
}

// Application is an applicant's validated data, in the stored form.
type Application struct {
	TaxID     string
	LegalName string
	BirthDate calendar.Date
	Phone     string
	Activity  api.Activity
}

// CreateApplicant stores a customer who waits for review.
func CreateApplicant(tx *gorm.DB, application Application) (Customer, error) {
	applicant := Customer{
		ID:        database.NewID(),
		TaxID:     application.TaxID,
		Kind:      api.CustomerKindCompany,
		LegalName: application.LegalName,
		BirthDate: application.BirthDate,
		Phone:     application.Phone,
		Activity:  application.Activity,
		Status:    api.CustomerStatusPendingReview,
	}
	if taxid.IsCPF(application.TaxID) {
		applicant.Kind = api.CustomerKindIndividual
	}
	if err := tx.Create(&applicant).Error; err != nil {
		return Customer{}, fmt.Errorf("create applicant: %w", err)
	}
	return applicant, nil
}

// ApproveApplication activates an applicant and opens their account.
func ApproveApplication(tx *gorm.DB, customerID uuid.UUID) (ledger.Account, error) {
	result := tx.Model(&Customer{}).Where("id = ? AND status = ?", customerID, api.CustomerStatusPendingReview).
		Update("status", api.CustomerStatusActive)
	if result.Error != nil {
		return ledger.Account{}, fmt.Errorf("approve customer id=%s: %w", customerID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ledger.Account{}, fmt.Errorf("find pending customer id=%s: %w", customerID, gorm.ErrRecordNotFound)
	}
	return ledger.OpenAccount(tx, customerID)
}
