// Package intent classifies a support message, in Portuguese or English, by rules.
//
// A missed fraud report costs more than a needless handoff, so an escalation matches anywhere in
// a message. A wrong answer costs more than none, so a topic matches only when it accounts for
// nearly every word, and never when the message is a complaint.
package intent

import (
	"slices"
	"strings"
)

// Intent is what a message asks for.
type Intent string

// Unknown is the intent of a message that matches no rule.
const Unknown Intent = "unknown"

// The intents that need a person.
const (
	Fraud     Intent = "fraud"
	LostPhone Intent = "lost_phone"
	Agent     Intent = "agent"
)

// The intents that are answered from the customer's data.
const (
	Balance        Intent = "balance"
	AccountNumber  Intent = "account_number"
	AccountStatus  Intent = "account_status"
	NightLimit     Intent = "night_limit"
	NextInstalment Intent = "next_instalment"
	NextDraw       Intent = "next_draw"
	ProposalStatus Intent = "proposal_status"
	HedgeStatus    Intent = "hedge_status"
	// QuoteStatus does not say whether the quote is for insurance or for a hedge.
	QuoteStatus Intent = "quote_status"
)

// The intents that have one answer for every customer.
const (
	Greeting        Intent = "greeting"
	Thanks          Intent = "thanks"
	SupportHours    Intent = "support_hours"
	Pix             Intent = "pix"
	Wire            Intent = "wire"
	Bill            Intent = "bill"
	Receive         Intent = "receive"
	Statement       Intent = "statement"
	Consortium      Intent = "consortium"
	Bid             Intent = "bid"
	CreditLetter    Intent = "credit_letter"
	Investments     Intent = "investments"
	InvestorProfile Intent = "investor_profile"
	Insurance       Intent = "insurance"
	Claim           Intent = "claim"
	Hedge           Intent = "hedge"
	ForeignExchange Intent = "foreign_exchange"
	Partners        Intent = "partners"
	CashBook        Intent = "cash_book"
	Forecast        Intent = "forecast"
	Passkeys        Intent = "passkeys"
)

// ClassifyText returns the intent of a message, or Unknown.
func ClassifyText(text string) Intent {
	typedWords := splitWords(text)
	words := correctWords(typedWords)
	// A correction can replace a word that an escalation needs, so both spellings are tried.
	spellings := []string{strings.Join(typedWords, " "), strings.Join(words, " ")}
	for _, rule := range escalations {
		if slices.ContainsFunc(spellings, rule.matchesText) {
			return rule.intent
		}
	}
	if slices.ContainsFunc(spellings, exclusionPattern.MatchString) {
		return Unknown
	}
	return findTopic(words)
}
