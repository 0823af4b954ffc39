package consortium_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/notification"
	"porteira/server/internal/staff"
)

const initialBalanceCents = 200_000_00

// testGroup is a server with a group of R$100,000. Its first draw is on 2027-01-20 at
// 19:00, and a quota bought at the start has instalment 2 due on Monday 2027-02-15.
type testGroup struct {
	*apitest.Server
	id uuid.UUID
}

func newTestGroup(t testing.TB, overrides ...func(*consortium.GroupSettings)) testGroup {
	server := apitest.NewServer(t)
	settings := fixture.BuildGroupSettings(calendar.NewDate(2027, 1, 20))
	for _, override := range overrides {
		override(&settings)
	}
	group, err := consortium.CreateGroup(server.DB, settings)
	require.NoError(t, err)
	return testGroup{Server: server, id: group.ID}
}

func withTermMonths(termMonths int) func(*consortium.GroupSettings) {
	return func(settings *consortium.GroupSettings) { settings.TermMonths = termMonths }
}

func withSlotCount(slotCount int) func(*consortium.GroupSettings) {
	return func(settings *consortium.GroupSettings) { settings.SlotsTotal = slotCount }
}

func (g testGroup) getGroup() consortium.Group {
	group, err := consortium.GetGroup(g.DB, g.id)
	require.NoError(g.T, err)
	return group
}

func (g testGroup) getFunds() consortium.Funds {
	funds, err := consortium.GetFunds(g.DB, g.getGroup())
	require.NoError(g.T, err)
	return funds
}

func (g testGroup) advanceFunds(amountCents int64) {
	requester, reviewer := g.CreateStaff(staff.RoleOperator), g.CreateStaff(staff.RoleOperator)
	g.RunTransaction(func(tx *gorm.DB) error {
		return fixture.AdvanceToGroup(tx, g.id, amountCents, requester.ID, reviewer.ID)
	})
}

// runNextDraw moves the clock to the next draw and holds it.
func (g testGroup) runNextDraw() {
	g.Clock.SetTime(g.getGroup().NextDrawAt)
	require.NoError(g.T, g.Consortiums.RunDueDraws(g.T.Context()))
}

func (g testGroup) approveDisbursement(disbursementID uuid.UUID) {
	g.RunTransaction(func(tx *gorm.DB) error { return consortium.ApproveDisbursement(tx, disbursementID) })
}

func (g testGroup) sendJoin(customer *apitest.Customer) apitest.Response {
	return customer.PostConfirmed("/quotas", apitest.Object{"groupId": g.id})
}

func (g testGroup) addMember() testMember {
	return g.addMemberWithBalance(initialBalanceCents)
}

func (g testGroup) addMemberWithBalance(balanceCents int64) testMember {
	customer := g.CreateCustomer(apitest.WithBalanceCents(balanceCents))
	quota := apitest.DecodeBody[api.Quota](g.sendJoin(customer))
	return testMember{Customer: customer, group: g, quotaID: quota.ID, quotaPath: "/quotas/" + quota.ID.String()}
}

// addAwardedMember returns a member who won a letter of R$70,000 with a 30% embedded bid.
func (g testGroup) addAwardedMember() testMember {
	member := g.addMember()
	member.sendEmbeddedBid("30").RequireSuccess()
	g.runNextDraw()
	return member
}

// testMember is a customer with one quota.
type testMember struct {
	*apitest.Customer
	group     testGroup
	quotaID   uuid.UUID
	quotaPath string
}

func (m testMember) getDetail() api.QuotaDetail {
	return apitest.DecodeBody[api.QuotaDetail](m.Get(m.quotaPath))
}

func (m testMember) getQuota() api.Quota {
	return m.getDetail().Quota
}

func (m testMember) listInstalments() []api.Instalment {
	return apitest.DecodeBody[[]api.Instalment](m.Get(m.quotaPath + "/instalments"))
}

func (m testMember) sendPayment(number int, totalCents int64) apitest.Response {
	return m.PostConfirmed(m.quotaPath+"/payments", apitest.Object{"number": number, "totalCents": totalCents})
}

func (m testMember) payInstalments(instalmentCount int) {
	for range instalmentCount {
		instalment := m.getQuota().NextInstalment
		m.sendPayment(instalment.Number, instalment.TotalCents).RequireSuccess()
	}
}

func (m testMember) setAutoDebit(isEnabled bool) {
	m.SendConfirmed("PUT", m.quotaPath+"/auto-debit", apitest.Object{"isEnabled": isEnabled}).RequireSuccess()
}

func (m testMember) sendCancellation(refundCents int64) apitest.Response {
	return m.PostConfirmed(m.quotaPath+"/cancellation", apitest.Object{"amountCents": refundCents})
}

func (m testMember) buildBid(pct string, isEmbedded bool) apitest.Object {
	return apitest.Object{"quotaId": m.quotaID, "pct": pct, "embedded": isEmbedded}
}

func (m testMember) sendFreeBid(pct string) apitest.Response {
	return m.PostConfirmed("/bids", m.buildBid(pct, false))
}

func (m testMember) sendEmbeddedBid(pct string) apitest.Response {
	return m.PostConfirmed("/bids", m.buildBid(pct, true))
}

func (m testMember) getLatestDraw() api.DrawResult {
	return apitest.DecodeBody[api.DrawResult](m.Get("/draws/" + m.getDetail().Draws[0].ID.String()))
}

func (m testMember) buildDisbursement(invoiceCents int64) apitest.Object {
	return apitest.Object{
		"quotaId": m.quotaID, "sellerKind": "other", "seller": "Fazenda Santa Luzia", "taxId": "12.345.678/0001-95",
		"pixKey": "vendas@santaluzia.example", "invoiceNumber": "4821", "invoiceCents": invoiceCents,
	}
}

func (m testMember) sendDisbursement(invoiceCents int64) apitest.Response {
	return m.PostConfirmed("/disbursements", m.buildDisbursement(invoiceCents))
}

func (m testMember) requestDisbursement(invoiceCents int64) uuid.UUID {
	return apitest.DecodeBody[api.Disbursement](m.sendDisbursement(invoiceCents)).ID
}

func (m testMember) getDisbursement(disbursementID uuid.UUID) api.Disbursement {
	return apitest.DecodeBody[api.Disbursement](m.Get("/disbursements/" + disbursementID.String()))
}

func (m testMember) sendRemainder(availableCents int64) apitest.Response {
	return m.PostConfirmed(m.quotaPath+"/credit-letter/remainder", apitest.Object{"amountCents": availableCents})
}

// listNotificationBodies returns the member's consortium notifications, oldest first.
func (m testMember) listNotificationBodies() []string {
	var notifications []notification.Notification
	require.NoError(m.T, m.group.DB.Where("customer_id = ? AND category = 'consortium'", m.ID).Order("id").Find(&notifications).Error)
	var bodies []string
	for _, stored := range notifications {
		stored.Message.ID += ".body"
		bodies = append(bodies, stored.Message.Translate(m.T.Context()))
	}
	return bodies
}
