package support

import (
	"context"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/insurance"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/support/intent"
)

// answerBuilder answers from an account holder's own data.
type answerBuilder func(s *Service, ctx context.Context, account ledger.Account) ([]Message, error)

var accountAnswerBuilders = map[intent.Intent]answerBuilder{
	intent.Balance:        (*Service).describeBalance,
	intent.AccountNumber:  (*Service).describeAccountNumber,
	intent.NightLimit:     (*Service).describeNightLimit,
	intent.NextInstalment: (*Service).describeNextInstalment,
	intent.NextDraw:       (*Service).describeNextDraw,
	intent.ProposalStatus: (*Service).describeProposals,
	intent.HedgeStatus:    (*Service).describeHedges,
	intent.QuoteStatus:    (*Service).describeQuotes,
}

// emptyAnswers holds what the bot says when an answerBuilder finds nothing.
var emptyAnswers = map[intent.Intent]Message{
	intent.NextInstalment: newBotMessage("no_instalment", "quotas"),
	intent.NextDraw:       newBotMessage("no_draw", "groups"),
	intent.ProposalStatus: newBotMessage("no_proposal", "insurance"),
	intent.HedgeStatus:    newBotMessage("no_hedge", "hedge"),
	intent.QuoteStatus:    newBotMessage("no_quote", ""),
}

func (*Service) describeBalance(_ context.Context, account ledger.Account) ([]Message, error) {
	answers := []Message{newBotMessage("balance", "statement", locale.NewAmountParam("amount", account.BalanceCents))}
	if account.ReceivableCents > 0 {
		answers = append(answers, newBotMessage("receivable", "", locale.NewAmountParam("amount", account.ReceivableCents)))
	}
	return answers, nil
}

func (*Service) describeAccountNumber(_ context.Context, account ledger.Account) ([]Message, error) {
	branch, number := locale.NewTextParam("branch", account.Branch), locale.NewTextParam("number", account.Number)
	return []Message{newBotMessage("account_number", "receive", branch, number)}, nil
}

func (s *Service) describeNightLimit(_ context.Context, account ledger.Account) ([]Message, error) {
	now := s.Clock.Now()
	answers := []Message{newBotMessage("night_limit", "profile/night-limit", locale.NewAmountParam("amount", account.GetNightLimitCents(now)))}
	if account.PendingNightLimitAt != nil && now.Before(*account.PendingNightLimitAt) {
		answers = append(answers, newBotMessage("pending_night_limit", "",
			locale.NewAmountParam("amount", *account.PendingNightLimitCents), locale.NewTimeParam("time", *account.PendingNightLimitAt)))
	}
	return answers, nil
}

func (s *Service) describeNextInstalment(ctx context.Context, account ledger.Account) ([]Message, error) {
	instalment, err := consortium.FindNextInstalment(s.DB.WithContext(ctx), account.CustomerID)
	if instalment == nil {
		return nil, err
	}
	name := "next_instalment"
	if instalment.Status == api.InstalmentStatusOverdue {
		name = "overdue_instalment"
	}
	return []Message{newBotMessage(name, instalment.Quota.GetLink(),
		locale.NewIntegerParam("number", instalment.Number),
		locale.NewTextParam("group", instalment.Quota.Group.Name),
		locale.NewDateParam("date", instalment.DueDate),
		locale.NewAmountParam("amount", instalment.TotalCents),
	)}, nil
}

func (s *Service) describeNextDraw(ctx context.Context, account ledger.Account) ([]Message, error) {
	quota, err := consortium.FindNextDrawQuota(s.DB.WithContext(ctx), account.CustomerID)
	if quota == nil {
		return nil, err
	}
	return []Message{newBotMessage("next_draw", quota.GetLink(),
		locale.NewTextParam("group", quota.Group.Name),
		locale.NewTimeParam("time", quota.Group.NextDrawAt),
		locale.NewTimeParam("cutoff", quota.Group.BidCutoffAt),
	)}, nil
}

func (s *Service) describeProposals(ctx context.Context, account ledger.Account) ([]Message, error) {
	proposals, err := insurance.ListOpenProposals(s.DB.WithContext(ctx), account.CustomerID)
	var answers []Message
	for _, proposal := range proposals {
		name := "proposal_status." + string(proposal.Status)
		if proposal.IsQuoteExpired(calendar.GetDate(s.Clock.Now())) {
			name = "proposal_status.expired"
		}
		params := []locale.Param{locale.NewTermParam("type", "insurance.type."+string(proposal.Type))}
		if proposal.Status == api.InsuranceStatusQuoted {
			params = append(params, locale.NewAmountParam("premium", proposal.Quote.PremiumCents), locale.NewDateParam("date", proposal.Quote.ValidUntil))
		}
		answers = append(answers, newBotMessage(name, proposal.GetLink(), params...))
	}
	return answers, err
}

func (s *Service) describeHedges(ctx context.Context, account ledger.Account) ([]Message, error) {
	requests, err := s.Hedges.ListOpenRequests(ctx, account.CustomerID)
	var answers []Message
	for _, request := range requests {
		params := request.GetSummary().Params
		if request.Status == api.HedgeStatusQuoted {
			params = append(params, locale.NewTimeParam("time", request.Quote.ExpiresAt))
		}
		answers = append(answers, newBotMessage("hedge_status."+string(request.GetStatus(s.Clock.Now())), request.GetLink(), params...))
	}
	return answers, err
}

func (s *Service) describeQuotes(ctx context.Context, account ledger.Account) ([]Message, error) {
	proposalAnswers, err := s.describeProposals(ctx, account)
	if err != nil {
		return nil, err
	}
	hedgeAnswers, err := s.describeHedges(ctx, account)
	return slices.Concat(proposalAnswers, hedgeAnswers), err
}
