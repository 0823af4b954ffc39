// Package insurance takes a proposal from the customer's form to an issued policy, and records
// claim notices. A policy is a proposal whose status is issued.
package insurance

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/customer"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// ErrStatusConflict refuses an operation that the proposal's current status does not allow.
var ErrStatusConflict = apierror.Define(http.StatusConflict, "insurance_status_conflict")

// Proposal is a customer's request for cover.
type Proposal struct {
	ID                uuid.UUID
	CustomerID        uuid.UUID
	Type              api.InsuranceType
	Fields            api.InsuranceFields `gorm:"serializer:json"`
	Status            api.InsuranceStatus
	RenewedProposalID *uuid.UUID
	// TransactionID is the payment of the premium.
	TransactionID *uuid.UUID
	PolicyNumber  string
	// DeclineReason is the advisor's. It is empty when the customer withdrew the proposal.
	DeclineReason string
	CreatedAt     time.Time
	// UpdatedAt is, after submission, when the proposal entered its status.
	UpdatedAt   time.Time
	SubmittedAt *time.Time
	AcceptedAt  *time.Time
	IssuedAt    *time.Time
	DeclinedAt  *time.Time

	// HasRenewal means that a proposal to renew this one has been submitted and not declined.
	HasRenewal bool              `gorm:"->"`
	Quote      Quote             `gorm:"->"`
	Claims     []Claim           `gorm:"->"`
	Customer   customer.Customer `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Proposal) TableName() string { return "insurance_proposals" }

// GetCursor returns the proposal's position in a list.
func (p Proposal) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: p.CreatedAt, ID: p.ID}
}

// GetLink returns the app path of the proposal.
func (p Proposal) GetLink() string {
	return "insurance/proposals/" + p.ID.String()
}

// buildMessage returns a message whose parameter "type" names the kind of insurance.
func (p Proposal) buildMessage(messageID string, params ...locale.Param) locale.Message {
	return locale.NewMessage(messageID, append(params, locale.NewTermParam("type", "insurance.type."+string(p.Type)))...)
}

func (p Proposal) notifyCustomer(tx *gorm.DB, messageID string, params ...locale.Param) error {
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: p.CustomerID,
		Category:   api.NotificationCategoryInsurance,
		Message:    p.buildMessage(messageID, params...),
		Link:       p.GetLink(),
	})
}

// lockProposal locks a proposal and reads its quote. It refuses a status outside allowedStatuses.
func lockProposal(query *gorm.DB, proposalID uuid.UUID, allowedStatuses ...api.InsuranceStatus) (Proposal, error) {
	var proposal Proposal
	// Preload is a second statement, so it sees a quote that was committed during the wait for the lock.
	if err := database.LockRows(query).Preload("Quote").Where("id = ?", proposalID).Take(&proposal).Error; err != nil {
		return Proposal{}, fmt.Errorf("lock insurance proposal id=%s: %w", proposalID, err)
	}
	if !slices.Contains(allowedStatuses, proposal.Status) {
		return Proposal{}, ErrStatusConflict.WithParams(locale.NewTermParam("status", "insurance.status."+string(proposal.Status)))
	}
	return proposal, nil
}

func updateProposal(tx *gorm.DB, proposalID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&Proposal{}).Where("id = ?", proposalID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update insurance proposal id=%s: %w", proposalID, err)
	}
	return nil
}

func getToday(db *gorm.DB) calendar.Date {
	return calendar.GetDate(db.NowFunc())
}
