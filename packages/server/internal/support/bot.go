package support

import (
	"context"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/customer"
	"porteira/server/internal/locale"
	"porteira/server/internal/support/intent"
)

const (
	// partnersLink is the only link of the bot that an applicant can open.
	partnersLink = "partners"
	// maxAnswerCount bounds an answer that has one message per proposal or request.
	maxAnswerCount = 3
)

// fixedAnswerLinks holds the app path that follows the catalogue entry "support.bot.<intent>".
var fixedAnswerLinks = map[intent.Intent]string{
	intent.Fraud:           "profile/devices",
	intent.LostPhone:       "profile/passkeys",
	intent.Passkeys:        "profile/passkeys",
	intent.Pix:             "transfer",
	intent.Wire:            "transfer",
	intent.Bill:            "pay",
	intent.Receive:         "receive",
	intent.Statement:       "statement",
	intent.Consortium:      "groups",
	intent.Bid:             "quotas",
	intent.CreditLetter:    "quotas",
	intent.Investments:     "investments",
	intent.InvestorProfile: "investor-profile",
	intent.Insurance:       "insurance",
	intent.Claim:           "insurance",
	intent.Hedge:           "hedge",
	intent.ForeignExchange: "hedge",
	intent.Partners:        partnersLink,
	intent.CashBook:        "cash-book",
	intent.Forecast:        "forecast",
}

var (
	applicantSuggestions = []intent.Intent{intent.AccountStatus, intent.Consortium, intent.Insurance, intent.Hedge}
	suggestionsByStatus  = map[api.CustomerStatus][]intent.Intent{
		api.CustomerStatusPendingReview: applicantSuggestions,
		api.CustomerStatusRejected:      applicantSuggestions,
		api.CustomerStatusBlocked:       {intent.AccountStatus, intent.Balance, intent.NextInstalment},
		api.CustomerStatusActive:        {intent.Balance, intent.NextInstalment, intent.NextDraw, intent.QuoteStatus, intent.NightLimit},
	}
)

func listSuggestedQuestions(ctx context.Context, status api.CustomerStatus) []string {
	var questions []string
	for _, suggestion := range suggestionsByStatus[status] {
		questions = append(questions, locale.NewMessage("support.question."+string(suggestion)).Translate(ctx))
	}
	return questions
}

func (s *Service) buildAnswers(ctx context.Context, customerID uuid.UUID, question intent.Intent) ([]Message, error) {
	db := s.DB.WithContext(ctx)
	sender, err := customer.GetCustomer(db, customerID)
	if err != nil {
		return nil, err
	}
	buildAccountAnswers, needsAccount := accountAnswerBuilders[question]
	switch {
	case question == intent.AccountStatus:
		return []Message{buildStatusAnswer(sender)}, nil
	case !needsAccount:
		return []Message{buildFixedAnswer(sender, question)}, nil
	case !sender.HasAccount():
		return []Message{newBotMessage("no_account", ""), buildStatusAnswer(sender)}, nil
	}

	account, err := customer.GetAccount(db, customerID)
	if err != nil {
		return nil, err
	}
	answers, err := buildAccountAnswers(s, ctx, account)
	if err != nil {
		return nil, err
	}
	if len(answers) == 0 {
		return []Message{emptyAnswers[question]}, nil
	}
	if omittedCount := len(answers) - maxAnswerCount; omittedCount > 0 {
		answers = append(answers[:maxAnswerCount], newBotMessage("omitted", "", locale.NewIntegerParam("count", omittedCount)))
	}
	return answers, nil
}

func buildFixedAnswer(sender customer.Customer, question intent.Intent) Message {
	link := fixedAnswerLinks[question]
	if !sender.HasAccount() && link != partnersLink {
		link = ""
	}
	return newBotMessage(string(question), link)
}

// buildStatusAnswer gives the reason of a rejection. The reason of a block is for staff only.
func buildStatusAnswer(sender customer.Customer) Message {
	if sender.Status == api.CustomerStatusRejected {
		return newBotMessage("status.rejected", "", locale.NewTextParam("reason", sender.StatusReason))
	}
	return newBotMessage("status."+string(sender.Status), "")
}
