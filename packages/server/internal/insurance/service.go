package insurance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/core"
	"porteira/server/internal/database"
)

// The overview keeps a closed proposal for a while, so that it does not vanish unnoticed.
const (
	recentDeclineDayCount = 7
	recentExpiryDayCount  = 30
)

// OpenStatuses are those of a proposal that was submitted and is neither issued nor declined.
var OpenStatuses = []api.InsuranceStatus{api.InsuranceStatusSubmitted, api.InsuranceStatusQuoted, api.InsuranceStatusAccepted}

// Service reads a customer's proposals and policies.
type Service struct {
	core.Services
}

// GetOverview returns everything that the Insurance screen shows.
func (s *Service) GetOverview(ctx context.Context, principal auth.Principal) (api.InsuranceOverview, error) {
	db := s.DB.WithContext(ctx)
	today := getToday(db)
	query := preloadClaims(db).
		Where("declined_at IS NULL OR declined_at >= ?", today.AddDays(-recentDeclineDayCount).ToInstant(0, 0)).
		Where("issued_at IS NULL OR end_date >= ?", today.AddDays(-recentExpiryDayCount))
	proposals, err := findCustomerProposals(query, principal.CustomerID)
	if err != nil {
		return api.InsuranceOverview{}, err
	}

	overview := api.InsuranceOverview{
		AvailableTypes: listAvailableTypes(principal.Kind),
		Proposals:      []api.InsuranceProposal{},
		Policies:       []api.InsuranceProposal{},
	}
	for _, proposal := range proposals {
		if proposal.Status == api.InsuranceStatusIssued {
			overview.Policies = append(overview.Policies, proposal.ToResponse(ctx, today))
		} else {
			overview.Proposals = append(overview.Proposals, proposal.ToResponse(ctx, today))
		}
	}
	return overview, nil
}

// ListProposals returns one page of all of a customer's proposals, newest first.
func (s *Service) ListProposals(ctx context.Context, customerID uuid.UUID, cursor string) (api.InsuranceProposalPage, error) {
	db := s.DB.WithContext(ctx)
	page, err := database.FindPage[Proposal](selectDetails(filterByCustomer(db, customerID)), cursor)
	response := api.InsuranceProposalPage{Items: make([]api.InsuranceProposal, len(page.Rows)), NextCursor: page.NextCursor}
	for index, proposal := range page.Rows {
		response.Items[index] = proposal.ToResponse(ctx, getToday(db))
	}
	return response, err
}

// ListOpenProposals returns a customer's submitted, quoted and accepted proposals, newest first.
func ListOpenProposals(db *gorm.DB, customerID uuid.UUID) ([]Proposal, error) {
	return findCustomerProposals(db.Where("status IN ?", OpenStatuses), customerID)
}

// GetProposal reads a proposal of query with its quote and claim notices.
func GetProposal(query *gorm.DB, proposalID uuid.UUID) (Proposal, error) {
	var proposal Proposal
	if err := selectDetails(query).Where("id = ?", proposalID).Take(&proposal).Error; err != nil {
		return Proposal{}, fmt.Errorf("get insurance proposal id=%s: %w", proposalID, err)
	}
	return proposal, nil
}

// findCustomerProposals joins the quotes, so the conditions of query can name their columns.
func findCustomerProposals(query *gorm.DB, customerID uuid.UUID) ([]Proposal, error) {
	var proposals []Proposal
	err := selectHasRenewal(filterByCustomer(query, customerID)).Joins("Quote").
		Order("insurance_proposals.created_at DESC, insurance_proposals.id DESC").Find(&proposals).Error
	if err != nil {
		return nil, fmt.Errorf("list insurance proposals customerID=%s: %w", customerID, err)
	}
	return proposals, nil
}

func filterByCustomer(query *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return query.Where("customer_id = ?", customerID)
}

func selectDetails(query *gorm.DB) *gorm.DB {
	return preloadClaims(selectHasRenewal(query)).Preload("Quote")
}

func selectHasRenewal(query *gorm.DB) *gorm.DB {
	return query.Select(`insurance_proposals.*, EXISTS (
		SELECT FROM insurance_proposals AS renewals
		WHERE renewals.renewed_proposal_id = insurance_proposals.id AND renewals.status NOT IN ('draft', 'declined')
	) AS has_renewal`)
}

func preloadClaims(query *gorm.DB) *gorm.DB {
	return query.Preload("Claims", func(claims *gorm.DB) *gorm.DB { return claims.Order("created_at DESC, id DESC") })
}
