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
	"porteira/server/internal/usertext"
)

// Refusals of a submission.
var (
	ErrIndividualsOnly = apierror.Define(http.StatusUnprocessableEntity, "insurance_individuals_only")
	ErrQuoteStillValid = apierror.Define(http.StatusConflict, "insurance_quote_still_valid")
)

// CreateProposal stores a customer's proposal, submitted or as a draft, and returns its ID.
func CreateProposal(tx *gorm.DB, customerID uuid.UUID, request api.InsuranceProposalRequest) (uuid.UUID, error) {
	proposal := Proposal{ID: database.NewID(), CustomerID: customerID, Type: request.Type}
	if err := checkEligibility(tx, customerID, request.Type); err != nil {
		return uuid.Nil, err
	}
	if err := proposal.applyForm(request.Fields, request.IsDraft, tx.NowFunc()); err != nil {
		return uuid.Nil, err
	}
	if request.RenewedProposalID != uuid.Nil {
		sameTypePolicies := filterByCustomer(tx, customerID).Where("type = ? AND status = ?", request.Type, api.InsuranceStatusIssued)
		policy, err := GetProposal(sameTypePolicies, request.RenewedProposalID)
		if err != nil {
			return uuid.Nil, err
		}
		proposal.RenewedProposalID = &policy.ID
	}
	if err := tx.Create(&proposal).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create insurance proposal customerID=%s: %w", customerID, err)
	}
	return proposal.ID, nil
}

// UpdateDraft replaces the fields of a customer's draft, and submits it unless request.IsDraft.
func UpdateDraft(tx *gorm.DB, customerID, proposalID uuid.UUID, request api.InsuranceDraftRequest) error {
	proposal, err := lockProposal(filterByCustomer(tx, customerID), proposalID, api.InsuranceStatusDraft)
	if err != nil {
		return err
	}
	if err := proposal.applyForm(request.Fields, request.IsDraft, tx.NowFunc()); err != nil {
		return err
	}
	if err := tx.Select("fields", "status", "submitted_at").Updates(&proposal).Error; err != nil {
		return fmt.Errorf("update insurance draft id=%s: %w", proposalID, err)
	}
	return nil
}

// DeleteDraft deletes a customer's draft.
func DeleteDraft(tx *gorm.DB, customerID, proposalID uuid.UUID) error {
	proposal, err := lockProposal(filterByCustomer(tx, customerID), proposalID, api.InsuranceStatusDraft)
	if err != nil {
		return err
	}
	if err := tx.Delete(&proposal).Error; err != nil {
		return fmt.Errorf("delete insurance draft id=%s: %w", proposalID, err)
	}
	return nil
}

// ResubmitProposal discards an expired quote and returns the proposal to the advisors' queue.
func ResubmitProposal(tx *gorm.DB, customerID, proposalID uuid.UUID) error {
	proposal, err := lockProposal(filterByCustomer(tx, customerID), proposalID, api.InsuranceStatusQuoted)
	if err != nil {
		return err
	}
	if !proposal.IsQuoteExpired(getToday(tx)) {
		return ErrQuoteStillValid
	}
	if err := deleteQuote(tx, proposalID); err != nil {
		return err
	}
	return updateProposal(tx, proposalID, map[string]any{"status": api.InsuranceStatusSubmitted, "submitted_at": tx.NowFunc()})
}

func checkEligibility(tx *gorm.DB, customerID uuid.UUID, insuranceType api.InsuranceType) error {
	var applicant customer.Customer
	if err := tx.Select("kind").Where("id = ?", customerID).Take(&applicant).Error; err != nil {
		return fmt.Errorf("get customer id=%s: %w", customerID, err)
	}
	if !slices.Contains(listAvailableTypes(applicant.Kind), insuranceType) {
		return ErrIndividualsOnly
	}
	return nil
}

// applyForm sets the fields and the status that a save or a submission gives, and validates them.
func (p *Proposal) applyForm(fields api.InsuranceFields, isDraft bool, now time.Time) error {
	fields.Model, fields.Route = usertext.CleanLine(fields.Model), usertext.CleanLine(fields.Route)
	p.Fields, p.Status = fields, api.InsuranceStatusDraft
	if !isDraft {
		p.Status, p.SubmittedAt = api.InsuranceStatusSubmitted, &now
	}
	return validateFields(*p, calendar.GetDate(now))
}
