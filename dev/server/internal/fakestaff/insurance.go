package fakestaff

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/insurance"
	"porteira/server/internal/job"
)

func (f FakeStaff) handleProposals(ctx context.Context) error {
	return errors.Join(
		f.advanceInsuranceProposals(ctx, api.InsuranceStatusSubmitted, fixture.QuoteInsuranceProposal),
		f.advanceInsuranceProposals(ctx, api.InsuranceStatusAccepted, fixture.IssueInsurancePolicy),
		f.forwardInsuranceClaims(ctx),
	)
}

func (f FakeStaff) advanceInsuranceProposals(ctx context.Context, status api.InsuranceStatus, advanceProposal func(*gorm.DB, uuid.UUID) error) error {
	start, end := f.GetDuePeriod()
	var proposalIDs []uuid.UUID
	err := f.App.DB.WithContext(ctx).Model(&insurance.Proposal{}).
		Where("status = ? AND updated_at BETWEEN ? AND ?", status, start, end).Pluck("id", &proposalIDs).Error
	if err != nil {
		return err
	}
	return job.ProcessRows(ctx, f.App.DB, proposalIDs, advanceProposal)
}

func (f FakeStaff) forwardInsuranceClaims(ctx context.Context) error {
	start, end := f.GetDuePeriod()
	var claimIDs []uuid.UUID
	err := f.App.DB.WithContext(ctx).Model(&insurance.Claim{}).
		Where("forwarded_at IS NULL AND created_at BETWEEN ? AND ?", start, end).Pluck("id", &claimIDs).Error
	if err != nil {
		return err
	}
	return job.ProcessRows(ctx, f.App.DB, claimIDs, fixture.ForwardInsuranceClaim)
}
