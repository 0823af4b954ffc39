package insurance

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// ListActionItems returns the quotes that wait for the customer and the policies due for renewal.
func (s *Service) ListActionItems(ctx context.Context, account ledger.Account) ([]api.ActionItem, error) {
	db := s.DB.WithContext(ctx)
	proposals, err := listProposalsWithDeadline(db, account.CustomerID)
	if err != nil {
		return nil, err
	}
	var actionItems []api.ActionItem
	for _, proposal := range proposals {
		if proposal.Status == api.InsuranceStatusQuoted {
			actionItems = append(actionItems, proposal.buildActionItem(ctx, "action_item.insurance_quote", api.ActionItemToneAccent, proposal.Quote.ValidUntil))
		} else if proposal.isRenewalDue(getToday(db)) {
			actionItems = append(actionItems, proposal.buildActionItem(ctx, "action_item.insurance_renewal", api.ActionItemToneWarning, proposal.Quote.EndDate))
		}
	}
	return actionItems, nil
}

// listProposalsWithDeadline returns a customer's valid quotes and unexpired policies, in one statement.
func listProposalsWithDeadline(db *gorm.DB, customerID uuid.UUID) ([]Proposal, error) {
	today := getToday(db)
	query := db.Where("(status = ? AND valid_until >= ?) OR (status = ? AND end_date >= ?)",
		api.InsuranceStatusQuoted, today, api.InsuranceStatusIssued, today)
	return findCustomerProposals(query, customerID)
}

func (p Proposal) buildActionItem(ctx context.Context, messageID string, tone api.ActionItemTone, deadline calendar.Date) api.ActionItem {
	return api.ActionItem{
		Category: api.NotificationCategoryInsurance,
		Tone:     tone,
		Title:    locale.NewMessage(messageID + ".title").Translate(ctx),
		Subtitle: p.describeDeadline(ctx, messageID+".subtitle", deadline),
		Link:     p.GetLink(),
	}
}

func (p Proposal) describeDeadline(ctx context.Context, messageID string, deadline calendar.Date) string {
	return locale.NewMessage(messageID, locale.NewTextParam("subject", p.GetTitle(ctx)), locale.NewDateParam("deadline", deadline)).Translate(ctx)
}
