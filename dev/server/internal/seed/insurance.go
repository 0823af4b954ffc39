package seed

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/insurance"
)

func (t *timeline) addInsurance() {
	rancher, exporter, grower := &t.customers.rancher, &t.customers.exporter, &t.customers.conservativeInvestor
	corn := api.InsuranceFields{Crop: api.InsuranceCropCorn, Hectares: decimal.NewFromInt(120), MunicipalityCode: "5107925"}
	coffee := api.InsuranceFields{Crop: api.InsuranceCropCoffee, Hectares: decimal.RequireFromString("38.5"), MunicipalityCode: "3148103"}

	t.addInsurancePolicy(343, rancher, api.InsuranceTypeMachinery, nil)
	t.addInsurancePolicy(320, rancher, api.InsuranceTypeCrop, &corn)
	herdPolicyID := t.addInsurancePolicy(147, rancher, api.InsuranceTypeLivestock, nil)
	forwardedClaimID := t.addInsuranceClaim(61, rancher, herdPolicyID, api.InsuranceClaimEventPoisoning, "Duas vacas morreram após picada de cobra no pasto da represa.")
	t.addTransaction(t.getPastTime(61, 14, 10), func(tx *gorm.DB) error { return fixture.ForwardInsuranceClaim(tx, *forwardedClaimID) })
	t.addInsuranceClaim(1, rancher, herdPolicyID, api.InsuranceClaimEventLightning, "Um raio matou quatro novilhas junto à cerca do pasto da sede.")
	t.addInsuranceQuote(1, rancher, api.InsuranceTypeCrop, nil)

	t.addInsurancePolicy(8, exporter, api.InsuranceTypeTransport, nil)
	t.addAcceptedInsuranceQuote(1, exporter, api.InsuranceTypeMachinery, &api.InsuranceFields{Model: "Pá carregadeira", Year: 2022, ValueCents: 690_000_00})
	t.addInsuranceProposal(1, grower, api.InsuranceTypeCrop, &coffee)
}

// addInsuranceProposal submits a proposal dayCount days ago. Like the functions that build on it,
// it returns an ID that is set when the event runs. Nil fields are the sample of insuranceType.
func (t *timeline) addInsuranceProposal(dayCount int, holder *fixture.Customer, insuranceType api.InsuranceType, fields *api.InsuranceFields) *uuid.UUID {
	var proposalID uuid.UUID
	t.addTransaction(t.getPastTime(dayCount, 8, 25), func(tx *gorm.DB) (err error) {
		proposalID, err = fixture.CreateInsuranceProposal(tx, fixture.InsuranceProposalOptions{
			CustomerID: holder.ID, Type: insuranceType, Status: api.InsuranceStatusSubmitted, Fields: fields,
		})
		return err
	})
	return &proposalID
}

func (t *timeline) addInsuranceQuote(dayCount int, holder *fixture.Customer, insuranceType api.InsuranceType, fields *api.InsuranceFields) *uuid.UUID {
	proposalID := t.addInsuranceProposal(dayCount, holder, insuranceType, fields)
	t.addTransaction(t.getPastTime(dayCount, 11, 5), func(tx *gorm.DB) error { return fixture.QuoteInsuranceProposal(tx, *proposalID) })
	return proposalID
}

func (t *timeline) addAcceptedInsuranceQuote(dayCount int, holder *fixture.Customer, insuranceType api.InsuranceType, fields *api.InsuranceFields) *uuid.UUID {
	proposalID := t.addInsuranceQuote(dayCount, holder, insuranceType, fields)
	t.addTransaction(t.getPastTime(dayCount, 13, 40), func(tx *gorm.DB) error { return fixture.AcceptInsuranceQuote(tx, holder.AccountID, *proposalID) })
	return proposalID
}

func (t *timeline) addInsurancePolicy(dayCount int, holder *fixture.Customer, insuranceType api.InsuranceType, fields *api.InsuranceFields) *uuid.UUID {
	proposalID := t.addAcceptedInsuranceQuote(dayCount, holder, insuranceType, fields)
	t.addTransaction(t.getPastTime(dayCount, 16, 50), func(tx *gorm.DB) error { return fixture.IssueInsurancePolicy(tx, *proposalID) })
	return proposalID
}

// addInsuranceClaim reports, dayCount days ago, an event of the day before.
func (t *timeline) addInsuranceClaim(dayCount int, holder *fixture.Customer, proposalID *uuid.UUID, claimEvent api.InsuranceClaimEvent, description string) *uuid.UUID {
	var claim insurance.Claim
	request := api.InsuranceClaimRequest{Event: claimEvent, EventDate: t.today.AddDays(-dayCount - 1), Description: description}
	t.addTransaction(t.getPastTime(dayCount, 7, 15), func(tx *gorm.DB) (err error) {
		claim, err = insurance.CreateClaim(tx, holder.ID, *proposalID, request)
		return err
	})
	return &claim.ID
}
