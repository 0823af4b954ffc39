package insurance

import (
	"context"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

// ToResponse returns the API form as of today, in the language of ctx.
func (p Proposal) ToResponse(ctx context.Context, today calendar.Date) api.InsuranceProposal {
	response := api.InsuranceProposal{
		ID:            p.ID,
		Type:          p.Type,
		Status:        p.Status,
		Title:         p.GetTitle(ctx),
		Subtitle:      p.GetSubtitle(ctx),
		Fields:        p.Fields,
		FieldRows:     []api.InsuranceFieldRow{},
		TransactionID: database.GetValueOrZero(p.TransactionID),
		DeclineReason: p.DeclineReason,
		CreatedAt:     p.CreatedAt,
		SubmittedAt:   database.GetValueOrZero(p.SubmittedAt),
		AcceptedAt:    database.GetValueOrZero(p.AcceptedAt),
		IssuedAt:      database.GetValueOrZero(p.IssuedAt),
		DeclinedAt:    database.GetValueOrZero(p.DeclinedAt),
	}
	for _, field := range p.FormatFields(ctx) {
		label := locale.NewMessage(field.GetLabelID()).Translate(ctx)
		response.FieldRows = append(response.FieldRows, api.InsuranceFieldRow{Label: label, Value: field.Value})
	}
	if p.HasQuote() {
		response.PremiumCents, response.Quote = &p.Quote.PremiumCents, p.toQuoteResponse(today)
	}
	if p.Status == api.InsuranceStatusIssued {
		response.Policy = p.toPolicyResponse(today)
	}
	return response
}

func (p Proposal) toQuoteResponse(today calendar.Date) api.InsuranceQuote {
	return api.InsuranceQuote{
		ID:              p.Quote.ID,
		Insurer:         p.Quote.Insurer,
		CoverageCents:   p.Quote.CoverageCents,
		DeductibleCents: p.Quote.DeductibleCents,
		StartDate:       p.GetCoverStartDate(today),
		EndDate:         p.Quote.EndDate,
		CoveredRisks:    p.Quote.CoveredRisks,
		ValidUntil:      p.Quote.ValidUntil,
		IsExpired:       p.IsQuoteExpired(today),
		CreatedAt:       p.Quote.CreatedAt,
	}
}

func (p Proposal) toPolicyResponse(today calendar.Date) api.InsurancePolicy {
	claims := make([]api.InsuranceClaim, len(p.Claims))
	for index, claim := range p.Claims {
		claims[index] = claim.ToResponse()
	}
	return api.InsurancePolicy{
		Number:       p.PolicyNumber,
		Status:       p.getPolicyStatus(today),
		IsRenewalDue: p.isRenewalDue(today),
		ClaimEvents:  claimEventsByType[p.Type],
		Claims:       claims,
	}
}

// ToResponse returns the API form.
func (c Claim) ToResponse() api.InsuranceClaim {
	return api.InsuranceClaim{
		ID:               c.ID,
		ProtocolNumber:   c.ProtocolNumber,
		Event:            c.Event,
		EventDate:        c.EventDate,
		Description:      c.Description,
		InsurerReference: c.InsurerReference,
		CreatedAt:        c.CreatedAt,
		ForwardedAt:      database.GetValueOrZero(c.ForwardedAt),
	}
}
