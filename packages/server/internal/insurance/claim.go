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
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

// ErrClaimAlreadyForwarded refuses to forward a notice twice.
var ErrClaimAlreadyForwarded = apierror.Define(http.StatusConflict, "insurance_claim_already_forwarded")

var claimEventsByType = map[api.InsuranceType][]api.InsuranceClaimEvent{
	api.InsuranceTypeCrop:      {"drought", "hail", "frost", "excess_rain", "windstorm", "fire", "other"},
	api.InsuranceTypeLivestock: {"disease", "lightning", "accident", "poisoning", "other"},
	api.InsuranceTypeMachinery: {"accident", "fire", "theft", "electrical_damage", "other"},
	api.InsuranceTypeTransport: {"accident", "theft", "fire", "cargo_damage", "other"},
	api.InsuranceTypeLife:      {"disability", "disease", "death", "other"},
}

// Claim is a customer's notice of a loss. The insurer adjusts the loss outside this system.
type Claim struct {
	ID             uuid.UUID
	ProposalID     uuid.UUID
	Proposal       *Proposal `gorm:"->"`
	ProtocolNumber string
	Event          api.InsuranceClaimEvent
	EventDate      calendar.Date
	Description    string
	// InsurerReference is the insurer's claim number, recorded when the notice is forwarded.
	InsurerReference string
	CreatedAt        time.Time
	ForwardedAt      *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Claim) TableName() string { return "insurance_claims" }

// GetCursor returns the notice's position in a list.
func (c Claim) GetCursor() database.Cursor {
	return database.Cursor{CreatedAt: c.CreatedAt, ID: c.ID}
}

// CreateClaim records a notice under a customer's policy. A late notice is recorded too: only the
// insurer can refuse a claim.
func CreateClaim(tx *gorm.DB, customerID, proposalID uuid.UUID, request api.InsuranceClaimRequest) (Claim, error) {
	policy, err := lockProposal(filterByCustomer(tx, customerID), proposalID, api.InsuranceStatusIssued)
	if err != nil {
		return Claim{}, err
	}
	claim := Claim{
		ID:          database.NewID(),
		ProposalID:  proposalID,
		Event:       request.Event,
		EventDate:   request.EventDate,
		Description: usertext.CleanLine(request.Description),
	}
	if err := validateClaim(claim, policy, getToday(tx)); err != nil {
		return Claim{}, err
	}
	if claim.ProtocolNumber, err = allocateProtocolNumber(tx); err != nil {
		return Claim{}, err
	}
	if err := tx.Create(&claim).Error; err != nil {
		return Claim{}, fmt.Errorf("create insurance claim proposalID=%s: %w", proposalID, err)
	}
	return claim, nil
}

// ForwardClaim records that an advisor has passed a notice to the insurer.
func ForwardClaim(tx *gorm.DB, claimID uuid.UUID, insurerReference string) error {
	var claim Claim
	if err := database.LockRows(tx).Preload("Proposal").Where("id = ?", claimID).Take(&claim).Error; err != nil {
		return fmt.Errorf("lock insurance claim id=%s: %w", claimID, err)
	}
	if claim.ForwardedAt != nil {
		return ErrClaimAlreadyForwarded
	}
	err := tx.Model(&claim).Updates(map[string]any{"forwarded_at": tx.NowFunc(), "insurer_reference": insurerReference}).Error
	if err != nil {
		return fmt.Errorf("forward insurance claim id=%s: %w", claimID, err)
	}
	return claim.Proposal.notifyCustomer(tx, "notification.insurance_claim_forwarded", locale.NewTextParam("protocolNumber", claim.ProtocolNumber))
}

func validateClaim(claim Claim, policy Proposal, today calendar.Date) error {
	invalidFields := fieldErrors{}
	if !slices.Contains(claimEventsByType[policy.Type], claim.Event) {
		invalidFields.rejectField("event", "field.insurance_not_applicable")
	}
	switch startDate, endDate := policy.GetCoverStartDate(today), policy.Quote.EndDate; {
	case claim.EventDate.After(today):
		invalidFields.rejectField("eventDate", "field.insurance_date_in_future")
	case claim.EventDate.Before(startDate) || claim.EventDate.After(endDate):
		invalidFields.rejectField("eventDate", "field.insurance_date_outside_cover",
			locale.NewDateParam("startDate", startDate), locale.NewDateParam("endDate", endDate))
	}
	if claim.Description == "" {
		invalidFields.rejectField("description", "field.required")
	}
	return invalidFields.toError()
}

func allocateProtocolNumber(tx *gorm.DB) (string, error) {
	var sequenceNumber int
	if err := tx.Raw("SELECT nextval('insurance_claim_numbers')").Find(&sequenceNumber).Error; err != nil {
		return "", fmt.Errorf("allocate claim protocol number: %w", err)
	}
	return fmt.Sprintf("%d-%06d", getToday(tx).Year(), sequenceNumber), nil
}
