package customer

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/confirmation"
	"porteira/server/internal/database"
	"porteira/server/internal/taxid"
)

// ErrAlreadySubmitted refuses an application that is already stored.
var ErrAlreadySubmitted = apierror.Define(http.StatusConflict, "application_already_submitted")

// Application is an applicant's validated data, in the stored form.
type Application struct {
	TaxID     string
	LegalName string
	BirthDate calendar.Date
	Phone     string
	Activity  api.Activity
}

// SubmitApplication stores an applicant with their document and first passkey, and signs them in.
func (s *Service) SubmitApplication(ctx context.Context, application Application, enrolment Enrolment, photo []byte) (api.SessionToken, error) {
	var sessionToken api.SessionToken
	db := s.DB.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		credential, err := s.verifyEnrolment(tx, enrolment, application.TaxID)
		if err != nil {
			return err
		}
		applicant, err := CreateApplicant(tx, application, enrolment.ChallengeID)
		if err != nil {
			return err
		}
		passkey, err := auth.AddPasskey(tx, applicant.ID, enrolment.DeviceName, credential)
		if err != nil {
			return err
		}
		if sessionToken, err = s.Auth.CreateSession(tx, passkey, enrolment.DeviceName); err != nil {
			return err
		}
		return s.AttachDocument(tx, applicant.ID, photo)
	})
	if errors.Is(err, auth.ErrCeremonyFailed) {
		return api.SessionToken{}, explainFailedEnrolment(db, enrolment.ChallengeID)
	}
	return sessionToken, err
}

// explainFailedEnrolment recognizes a repeated upload. The repeat gets no session, because a
// registration response, unlike an assertion, does not prove possession of the passkey.
func explainFailedEnrolment(db *gorm.DB, challengeID uuid.UUID) error {
	var applicantCount int64
	if err := db.Model(&Customer{}).Where("challenge_id = ?", challengeID).Count(&applicantCount).Error; err != nil {
		return fmt.Errorf("find applicant challengeID=%s: %w", challengeID, err)
	}
	if applicantCount > 0 {
		return ErrAlreadySubmitted
	}
	return ErrEnrolmentFailed
}

// CreateApplicant stores a customer who waits for review.
func CreateApplicant(tx *gorm.DB, application Application, challengeID uuid.UUID) (Customer, error) {
	applicant := Customer{ID: database.NewID(), TaxID: application.TaxID, Kind: api.CustomerKindCompany, ChallengeID: &challengeID}
	if taxid.IsCPF(application.TaxID) {
		applicant.Kind = api.CustomerKindIndividual
	}
	applicant.enterReview(application, tx.NowFunc())
	if err := tx.Create(&applicant).Error; err != nil {
		return Customer{}, fmt.Errorf("create applicant: %w", err)
	}
	return applicant, nil
}

// AttachDocument makes photo the customer's document. Call it last in its transaction.
func (s *Service) AttachDocument(tx *gorm.DB, customerID uuid.UUID, photo []byte) error {
	documentID := database.NewID()
	if err := tx.Model(&Customer{}).Where("id = ?", customerID).Update("document_id", documentID).Error; err != nil {
		return fmt.Errorf("attach document customerID=%s: %w", customerID, err)
	}
	return s.Documents.WriteDocument(documentID, photo)
}

// ResubmitApplication returns a rejected application to review, once per idempotency key, and
// deletes the document that photo replaces.
func (s *Service) ResubmitApplication(ctx context.Context, customerID uuid.UUID, application Application, photo []byte) (api.AccountApplication, error) {
	var replacedDocumentID *uuid.UUID
	response, err := confirmation.ExecuteIdempotent(ctx, s.Confirmations, func(tx *gorm.DB) (api.AccountApplication, error) {
		applicant, err := updateRejectedApplicant(tx, customerID, application)
		if err != nil {
			return api.AccountApplication{}, err
		}
		replacedDocumentID = applicant.DocumentID
		return applicant.toApplicationResponse(), s.AttachDocument(tx, customerID, photo)
	})
	if err != nil || replacedDocumentID == nil {
		return response, err
	}
	return response, s.Documents.DeleteDocument(*replacedDocumentID)
}

func updateRejectedApplicant(tx *gorm.DB, customerID uuid.UUID, application Application) (Customer, error) {
	applicant, err := GetCustomer(database.LockRows(tx), customerID)
	if err != nil {
		return Customer{}, err
	}
	if applicant.Status != api.CustomerStatusRejected {
		return Customer{}, ErrAlreadySubmitted
	}
	applicant.enterReview(application, tx.NowFunc())
	err = tx.Select("legal_name", "birth_date", "phone", "activity", "status", "status_reason", "submitted_at").Updates(&applicant).Error
	if err != nil {
		return Customer{}, fmt.Errorf("update applicant id=%s: %w", customerID, err)
	}
	return applicant, nil
}

func (c *Customer) enterReview(application Application, now time.Time) {
	c.LegalName, c.BirthDate = application.LegalName, application.BirthDate
	c.Phone, c.Activity = application.Phone, application.Activity
	c.Status, c.StatusReason, c.SubmittedAt = api.CustomerStatusPendingReview, "", now
}

func (c Customer) toApplicationResponse() api.AccountApplication {
	response := api.AccountApplication{
		Customer:    api.SessionCustomer{ID: c.ID, TaxID: c.TaxID, Kind: c.Kind, LegalName: c.LegalName, Status: c.Status},
		BirthDate:   c.BirthDate,
		Phone:       c.Phone,
		Activity:    c.Activity,
		SubmittedAt: c.SubmittedAt,
	}
	if c.Status == api.CustomerStatusRejected {
		response.RejectionReason = c.StatusReason
	}
	return response
}
