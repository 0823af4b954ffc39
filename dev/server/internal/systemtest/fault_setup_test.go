package systemtest

import (
	"crypto/rand"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/dev/internal/deployment"
	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clock"
	"porteira/server/internal/consortium"
	"porteira/server/internal/investment"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/staff"
)

const memberCount = 6

// dueWorkResults are what the worker must produce once for each member. Scheduled wires are left
// to the worker's own tests, because the binary sends them only inside the real wire window.
var dueWorkResults = []string{
	"transactions WHERE kind = 'hedge'",
	"quotas JOIN instalment_payments ON quota_id = quotas.id WHERE is_auto_debit_enabled AND instalment_payments.number = 2",
	"quotas JOIN consortium_groups ON consortium_groups.id = group_id WHERE name = 'Due draw' AND status = 'awarded'",
}

type faultRun struct {
	*deployment.Deployment
	port             string
	server           *deployment.Process
	members          []*member
	operatorSessions [2]string
	openGroupID      uuid.UUID
	productID        uuid.UUID
	successCount     atomic.Int64
	retryCount       atomic.Int64
}

func prepareFaultRun(t *testing.T) *faultRun {
	run := &faultRun{}
	var err error
	run.Deployment, err = deployment.CreateDeployment(t.Context(), "porteira_faults_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, run.Close()) })
	run.port, err = deployment.FindFreePort(t.Context())
	require.NoError(t, err)
	run.startServer(t)
	t.Cleanup(func() { assert.NoError(t, run.server.Kill()) })

	customers, err := run.CreateCustomers(t.Context(), deployment.NewClient(run.port), memberCount,
		fixture.CustomerOptions{BalanceCents: 100_000_000_00, InvestorProfile: api.InvestorProfileAggressive})
	require.NoError(t, err)
	for index, customer := range customers {
		run.members = append(run.members, &member{Customer: customer, run: run, neighbour: customers[(index+1)%memberCount]})
	}

	today := calendar.GetDate(run.Clock.Now())
	require.NoError(t, run.App.DB.Transaction(func(tx *gorm.DB) error {
		run.arrangeDueInstalments(t, tx, today)
		run.arrangeDueHedges(t, tx, today)
		run.arrangeDraws(t, tx, today)
		run.Clock.SetTime(clock.System{}.Now())
		run.arrangeCatalogue(t, tx, today)
		return nil
	}))
	return run
}

// joinGroup returns a new group and each member's quota in it.
func (r *faultRun) joinGroup(t *testing.T, tx *gorm.DB, settings consortium.GroupSettings, isAutoDebitEnabled bool) (groupID uuid.UUID, quotaIDs []uuid.UUID) {
	group, err := consortium.CreateGroup(tx, settings)
	require.NoError(t, err)
	for _, member := range r.members {
		joined, err := consortium.JoinGroup(t.Context(), tx, member.AccountID, api.QuotaRequest{GroupID: group.ID, IsAutoDebitEnabled: isAutoDebitEnabled})
		require.NoError(t, err)
		quotaIDs = append(quotaIDs, joined.ID)
	}
	return group.ID, quotaIDs
}

func (r *faultRun) arrangeDueInstalments(t *testing.T, tx *gorm.DB, today calendar.Date) {
	r.Clock.SetTime(today.AddMonths(-2).ToInstant(10, 0))
	r.joinGroup(t, tx, fixture.BuildGroupSettings(getDrawDate(today.AddMonths(1))), true)
}

func (r *faultRun) arrangeDueHedges(t *testing.T, tx *gorm.DB, today calendar.Date) {
	r.Clock.SetTime(today.AddDays(-30).ToInstant(18, 0))
	maturity := calendar.AddBusinessDays(today, -3)
	for _, member := range r.members {
		options := buildHedgeOptions(maturity)
		options.IsAccepted = true
		_, err := fixture.CreateHedge(tx, member.AccountID, options)
		require.NoError(t, err)
	}
	r.Clock.SetTime(maturity.ToInstant(18, 0))
	require.NoError(t, marketdata.PublishPrice(tx, "USD", calendar.AddBusinessDays(maturity, -1), decimal.NewFromInt(5)))
}

// arrangeDraws holds one draw, whose letters pay the run's disbursements, and leaves another due.
func (r *faultRun) arrangeDraws(t *testing.T, tx *gorm.DB, today calendar.Date) {
	drawDate := getDrawDate(today.AddDays(-1))
	settings := fixture.BuildGroupSettings(drawDate)
	r.Clock.SetTime(drawDate.AddDays(-2).ToInstant(10, 0))
	heldGroupID, quotaIDs := r.joinGroup(t, tx, settings, false)
	settings.Name = "Due draw"
	dueGroupID, _ := r.joinGroup(t, tx, settings, false)

	operators := r.createOperators(t, tx)
	for _, groupID := range []uuid.UUID{heldGroupID, dueGroupID} {
		require.NoError(t, fixture.AdvanceToGroup(tx, groupID, memberCount*settings.CreditValueCents, operators[0].ID, operators[1].ID))
	}
	r.Clock.SetTime(settings.NextDrawAt)
	require.NoError(t, consortium.RunDraw(tx, heldGroupID))
	for index, member := range r.members {
		member.awardedQuotaID = quotaIDs[index]
	}
}

func (r *faultRun) createOperators(t *testing.T, tx *gorm.DB) (operators [2]staff.Member) {
	for index := range operators {
		var err error
		operators[index], err = staff.CreateMember(tx, "Operator", uuid.NewString()+"@example.com", staff.RoleOperator)
		require.NoError(t, err)
		r.operatorSessions[index], err = r.App.Staff.CreateSession(tx, operators[index].ID)
		require.NoError(t, err)
	}
	return operators
}

func (r *faultRun) arrangeCatalogue(t *testing.T, tx *gorm.DB, today calendar.Date) {
	settings := fixture.BuildGroupSettings(getDrawDate(today.AddMonths(1)))
	settings.SlotsTotal = 5_000
	group, err := consortium.CreateGroup(tx, settings)
	require.NoError(t, err)
	product, err := fixture.CreateInvestmentProduct(tx, investment.Product{Instrument: api.InvestmentInstrumentCdb, CDIPct: decimal.NewFromInt(100)})
	require.NoError(t, err)
	r.openGroupID, r.productID = group.ID, product.ID
}

// getDrawDate returns the latest possible draw date up to date: a draw's day must exist in every month.
func getDrawDate(date calendar.Date) calendar.Date {
	return calendar.NewDate(date.Year(), date.Month(), min(date.Day(), 28))
}

func buildHedgeOptions(maturity calendar.Date) fixture.HedgeOptions {
	return fixture.HedgeOptions{
		Input: api.HedgeInput{Kind: "ndf", Underlying: "USD", Direction: "sell", Quantity: decimal.NewFromInt(1_000), Maturity: maturity},
		Price: decimal.RequireFromString("5.32"),
	}
}
