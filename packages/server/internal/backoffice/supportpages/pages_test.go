package supportpages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/staff"
)

// harness has a customer who asked for a person at 10:00.
type harness struct {
	*apitest.Server
	customer *apitest.Customer
	advisor  *apitest.StaffClient
	path     string
}

func newHarness(t *testing.T, options ...apitest.CustomerOption) harness {
	server := apitest.NewServer(t)
	customer := server.CreateCustomer(append(options, apitest.WithLegalName("Marta Albuquerque"))...)
	customer.RequestAgent()
	return harness{server, customer, server.CreateStaff(staff.RoleAdvisor), "/conversations/" + customer.ID.String()}
}

func (h harness) sendReply(text string) apitest.PageResponse {
	return h.advisor.SubmitForm(h.path, "support.reply", apitest.Fields{"text": text})
}

func (h harness) assignAgent(agent *apitest.StaffClient) apitest.PageResponse {
	return h.advisor.SubmitForm(h.path, "support.assign", apitest.Fields{"agentId": agent.ID.String()})
}

func (h harness) closeConversation() apitest.PageResponse {
	return h.advisor.SubmitForm(h.path, "support.close", nil)
}

func (h harness) closeAfterReply() {
	h.sendReply("Bom dia!").RequireRedirect()
	h.closeConversation().RequireRedirect()
}

func (h harness) addSecondCustomer(text string) {
	h.SetTime("2027-01-08 10:20")
	h.CreateCustomer(apitest.WithLegalName("Jonas Ribeiro")).SendMessage(text)
	h.SetTime("2027-01-08 10:30")
}

func TestInboxOrdersByTheOldestUnansweredMessage(t *testing.T) {
	h := newHarness(t)
	h.addSecondCustomer("atendente")

	h.customer.SendMessage("Alguém aí?")

	assert.Regexp(t, `Marta Albuquerque Alguém aí\? .* 30 min .* Jonas Ribeiro .* 10 min`, h.advisor.GetPage("/conversations").Text)
}

func TestInboxListsAnAnsweredConversationLast(t *testing.T) {
	h := newHarness(t)
	h.addSecondCustomer("atendente")

	h.sendReply("Bom dia!").RequireRedirect()

	assert.Regexp(t, "Jonas Ribeiro .* Marta Albuquerque .* Helena Duarte Answered", h.advisor.GetPage("/conversations").Text)
}

func TestEachFilterListsOnlyItsConversations(t *testing.T) {
	h := newHarness(t)
	h.addSecondCustomer("caí num golpe")
	h.assignAgent(h.advisor).RequireRedirect()

	for filter, names := range map[string][2]string{"urgent": {"Jonas", "Marta"}, "assigned": {"Marta", "Jonas"}} {
		text := h.advisor.GetPage("/conversations?filter=" + filter).Text

		assert.Contains(t, text, names[0])
		assert.NotContains(t, text, names[1])
	}
}

func TestFraudReportAfterAHandoffMakesTheConversationUrgent(t *testing.T) {
	h := newHarness(t)

	h.customer.SendMessage("tem um pix que eu não fiz")

	assert.Regexp(t, "Marta Albuquerque .* Possible fraud", h.advisor.GetPage("/conversations?filter=urgent").Text)
}

func TestDashboardShowsTheLongestWait(t *testing.T) {
	h := newHarness(t)
	h.SetTime("2027-01-08 10:30")

	assert.Contains(t, h.advisor.GetPage("").Text, "Oldest has waited 30 min")
}

func TestConversationPageShowsTheCustomersContext(t *testing.T) {
	h := newHarness(t, apitest.WithBalanceCents(1_234_56))
	h.CreateInsuranceProposal(h.customer, "crop", "submitted")

	assert.Regexp(t, `Soybeans · 420 ha .* Balance R\$1,234.56`, h.advisor.GetPage(h.path).Text)
}

func TestConversationPageOpensForAnApplicant(t *testing.T) {
	h := newHarness(t, apitest.WithStatus("pending_review"))

	assert.Contains(t, h.advisor.GetPage(h.path).Text, "Status Under review")
}

func TestConversationPageEscapesTheCustomersText(t *testing.T) {
	h := newHarness(t)

	h.customer.SendMessage("<b>boi</b>")

	assert.Contains(t, string(h.advisor.GetPage(h.path).Body), "&lt;b&gt;boi&lt;/b&gt;")
}

func TestConversationPageLinksToEarlierMessages(t *testing.T) {
	h := newHarness(t)
	for range 50 {
		h.customer.SendMessage("Oi")
	}

	assert.Contains(t, string(h.advisor.GetPage(h.path).Body), h.path+"?cursor=3")
}

func TestThreadThatWasNeverHandedOverIsHiddenFromStaff(t *testing.T) {
	h := newHarness(t)
	otherCustomer := h.CreateCustomer()
	otherCustomer.SendMessage("saldo")

	assert.Equal(t, http.StatusNotFound, h.advisor.GetPage("/conversations/"+otherCustomer.ID.String()).Status)
}

func TestReplyReachesTheCustomerUnderTheAgentsFirstName(t *testing.T) {
	h := newHarness(t)

	h.sendReply("Bom dia,\r\nMarta!").RequireRedirect()

	reply := h.customer.ListMessages().Items[0]
	assert.Equal(t, "Bom dia,\nMarta!", reply.Text)
	assert.Equal(t, "Helena", reply.AgentName)
}

func TestReplyNotifiesTheCustomer(t *testing.T) {
	h := newHarness(t)

	h.sendReply("Bom dia!").RequireRedirect()

	notification := apitest.DecodeBody[api.NotificationPage](h.customer.Get("/notifications")).Items[0]
	assert.Equal(t, "Helena replied to you.", notification.Body)
	assert.Equal(t, "support", notification.Link)
}

func TestAssignmentTellsTheCustomerWhoJoined(t *testing.T) {
	h := newHarness(t)

	h.assignAgent(h.advisor).RequireRedirect()

	page := h.customer.ListMessages()
	assert.Equal(t, "Helena joined the conversation", page.Items[0].Text)
	assert.Equal(t, "Helena", page.Conversation.AgentName)
}

func TestAssignmentRefusesAMemberWhoIsNotAnAdvisor(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, "validation_failed", h.assignAgent(h.CreateStaff(staff.RoleOperator)).ErrorCode)
}

func TestReplyToAnotherAgentsConversationIsRefusedWithItsText(t *testing.T) {
	h := newHarness(t)
	h.assignAgent(h.CreateStaff(staff.RoleAdvisor)).RequireRedirect()

	page := h.sendReply("Bom dia, Marta!")

	assert.Equal(t, "conversation_assigned_to_other", page.ErrorCode)
	assert.Contains(t, page.Text, "Bom dia, Marta!")
}

func TestClosingIsRefusedWhileAMessageIsUnanswered(t *testing.T) {
	h := newHarness(t)
	h.sendReply("Bom dia!").RequireRedirect()
	h.customer.SendMessage("Mais uma coisa")

	assert.Equal(t, "conversation_unanswered", h.closeConversation().ErrorCode)
}

func TestClosingTwiceIsRefused(t *testing.T) {
	h := newHarness(t)
	h.closeAfterReply()

	assert.Equal(t, "conversation_closed", h.closeConversation().ErrorCode)
}

func TestBotAnswersAgainAfterClosing(t *testing.T) {
	h := newHarness(t)
	h.closeAfterReply()

	h.customer.SendMessage("saldo")

	assert.Equal(t, "Your balance is R$0.00.", h.customer.ListMessages().Items[0].Text)
}

func TestClosingMovesTheConversationToTheClosedFilter(t *testing.T) {
	h := newHarness(t)

	h.closeAfterReply()

	assert.NotContains(t, h.advisor.GetPage("/conversations").Text, "Marta")
	assert.Contains(t, h.advisor.GetPage("/conversations?filter=closed").Text, "Marta")
}

func TestReplyReopensAClosedConversation(t *testing.T) {
	h := newHarness(t)
	h.closeAfterReply()

	h.sendReply("Mais um detalhe.").RequireRedirect()

	assert.Equal(t, api.SupportStatusWithAgent, h.customer.ListMessages().Conversation.Status)
}
