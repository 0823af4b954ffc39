package support_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/profile"
)

// createMember returns a customer who has paid instalment 1 of the example group, and the quota's link.
func createMember(server *apitest.Server) (member *apitest.Customer, quotaLink string) {
	member = server.CreateCustomer(apitest.WithBalanceCents(5_000_00))
	server.RunTransaction(func(tx *gorm.DB) error {
		settings := fixture.BuildGroupSettings(calendar.GetDate(apitest.ParseTime(server.T, "2027-01-20 00:00")))
		settings.Name = "Gado 100"
		group, err := consortium.CreateGroup(tx, settings)
		if err != nil {
			return err
		}
		change, err := consortium.JoinGroup(server.T.Context(), tx, member.AccountID, api.QuotaRequest{GroupID: group.ID})
		quotaLink = "quotas/" + change.ID.String()
		return err
	})
	return member, quotaLink
}

func createCattleHedge(server *apitest.Server, customer *apitest.Customer, options fixture.HedgeOptions) {
	options.Input = api.HedgeInput{Kind: "commodity", Underlying: "cattle", Direction: "sell", Quantity: decimal.NewFromInt(4000), TargetMonth: "2027-05"}
	server.RunTransaction(func(tx *gorm.DB) error {
		_, err := fixture.CreateHedge(tx, customer.AccountID, options)
		return err
	})
}

func withStatusReason(reason string) apitest.CustomerOption {
	return func(options *fixture.CustomerOptions) { options.StatusReason = reason }
}

func TestBotAnswersWithTheBalance(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(1_234_56))

	assert.Equal(t, "Your balance is R$1,234.56.", askBot(customer, "cade meu saldo").Text)
}

func TestBotMessageFollowsTheReadersLanguage(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer(apitest.WithBalanceCents(1_234_56))
	customer.SendMessage("What is my balance?")

	assert.Equal(t, "Seu saldo é de R$\u00a01.234,56.", listMessagesInLanguage(customer, "pt-BR").Items[0].Text)
}

func TestBotAnswersWithTheNextInstalment(t *testing.T) {
	member, quotaLink := createMember(apitest.NewServer(t))

	answer := askBot(member, "qdo vence a parcela")

	assert.Equal(t, "Instalment 2 of Gado 100 is due on 15 Feb 2027: R$1,170.00.", answer.Text)
	assert.Equal(t, quotaLink, answer.Link)
	assert.Equal(t, "Pay instalment", answer.LinkLabel)
}

func TestBotAddsLateChargesToAnOverdueInstalment(t *testing.T) {
	server := apitest.NewServer(t)
	member, _ := createMember(server)
	server.SetTime("2027-03-02 10:00")

	assert.Contains(t, askBot(member, "parcela").Text, "was due on 15 Feb 2027. With the fine and interest it is R$1,199.25 today.")
}

func TestBotAnswersWithTheNextDraw(t *testing.T) {
	member, _ := createMember(apitest.NewServer(t))

	assert.Contains(t, askBot(member, "next draw").Text, "20 Jan 2027, 19:00. The cutoff for bids is 19 Jan 2027, 18:00")
}

func TestBotReportsANightLimitChange(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	server.RunTransaction(func(tx *gorm.DB) error { return profile.RequestNightLimitChange(tx, customer.AccountID, 5_000_00) })

	for currentTime, expected := range map[string]string{
		"2027-01-09 09:59": "The limit changes to R$5,000.00 on 9 Jan 2027, 10:00.",
		"2027-01-09 10:00": "you can send up to R$5,000.00 by Pix",
	} {
		server.SetTime(currentTime)

		assert.Contains(t, askBot(customer, "limite noturno").Text, expected)
	}
}

func TestBotAnswersWithTheProposalStatus(t *testing.T) {
	server := apitest.NewServer(t)

	for status, expected := range map[api.InsuranceStatus]string{
		"submitted": "Crop insurance: an advisor is preparing your quote.",
		"quoted":    "Crop insurance: your quote is ready.",
		"accepted":  "the policy is being issued",
		"issued":    "You have no insurance proposal in progress.",
	} {
		customer := server.CreateCustomer(apitest.WithBalanceCents(200_000_00))
		server.CreateInsuranceProposal(customer, "crop", status)

		assert.Contains(t, askBot(customer, "e a minha proposta?").Text, expected)
	}
}

func TestBotAnswersWithTheHedgeStatus(t *testing.T) {
	server := apitest.NewServer(t)

	for expected, options := range map[string]fixture.HedgeOptions{
		"Sale of 4,000 arrobas of cattle: an advisor is preparing your quote.": {},
		"valid until 8 Jan 2027, 10:15":                                        {Price: decimal.NewFromInt(387)},
		"matures on 31 May 2027":                                               {Price: decimal.NewFromInt(387), IsAccepted: true},
	} {
		customer := server.CreateCustomer()
		createCattleHedge(server, customer, options)

		assert.Contains(t, askBot(customer, "is my hedge quote ready?").Text, expected)
	}
}

func TestBotReportsEachExpiredQuote(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	server.CreateInsuranceProposal(customer, "crop", "quoted")
	createCattleHedge(server, customer, fixture.HedgeOptions{Price: decimal.NewFromInt(387)})
	server.SetTime("2027-03-08 10:00")

	customer.SendMessage("minha cotação já saiu?")

	messages := customer.ListMessages().Items
	assert.Regexp(t, "^Crop insurance: .* has expired", messages[1].Text)
	assert.Regexp(t, "^Sale of 4,000 .* has expired", messages[0].Text)
}

func TestBotCountsTheItemsThatItOmits(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer()
	for range 5 {
		server.CreateInsuranceProposal(customer, "crop", "submitted")
	}

	assert.Contains(t, askBot(customer, "my proposals").Text, "Other open items that I did not list: 2.")
}

func TestBotSaysWhenItHasNoAnswer(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer()

	assert.Contains(t, askBot(customer, "vai chover amanhã?").Text, "I have no answer to that.")
}

func TestBotTellsAnApplicantThatThereIsNoAccountYet(t *testing.T) {
	applicant := apitest.NewServer(t).CreateCustomer(apitest.WithStatus("pending_review"))

	applicant.SendMessage("saldo")

	assert.Equal(t, "I can look that up once your account is open.", applicant.ListMessages().Items[1].Text)
}

func TestBotGivesAnApplicantNoLinkToAnAccountScreen(t *testing.T) {
	applicant := apitest.NewServer(t).CreateCustomer(apitest.WithStatus("pending_review"))

	assert.Empty(t, askBot(applicant, "como funciona o consórcio?").Link)
}

func TestBotGivesTheReasonOfARejection(t *testing.T) {
	applicant := apitest.NewServer(t).CreateCustomer(apitest.WithStatus("rejected"), withStatusReason("Foto sem foco."))

	assert.Contains(t, askBot(applicant, "why was my application rejected?").Text, "Reason: Foto sem foco.")
}

func TestBotWithholdsTheReasonOfABlock(t *testing.T) {
	customer := apitest.NewServer(t).CreateCustomer(apitest.WithStatus("blocked"), withStatusReason("Ordem judicial."))

	answer := askBot(customer, "why is my account blocked?")

	assert.Contains(t, answer.Text, "Your account is blocked")
	assert.NotContains(t, answer.Text, "Ordem judicial.")
}

func TestBotAnswersEverySuggestedQuestion(t *testing.T) {
	server := apitest.NewServer(t)

	for _, status := range customerStatuses {
		customer := server.CreateCustomer(apitest.WithStatus(status))
		for _, language := range []string{"en", "pt-BR"} {
			questions := listMessagesInLanguage(customer, language).Conversation.SuggestedQuestions
			require.NotEmpty(t, questions)
			for _, question := range questions {
				assert.NotContains(t, askBot(customer, question).Text, "no answer", "status=%s question=%q", status, question)
			}
		}
	}
}

func TestEveryIntentHasATranslatedAnswer(t *testing.T) {
	server := apitest.NewServer(t)
	content, err := os.ReadFile("intent/testdata/phrasings.json")
	require.NoError(t, err)
	var phrasingsByIntent map[string][]string
	require.NoError(t, json.Unmarshal(content, &phrasingsByIntent))

	for _, phrasings := range phrasingsByIntent {
		answer := askBot(server.CreateCustomer(), phrasings[0])

		assert.NotContains(t, answer.Text+answer.LinkLabel, "support.bot.")
	}
}
