package customer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/customer"
	"porteira/server/internal/ledger"
	"porteira/server/internal/staff"
)

type cancellation struct {
	cancellerName string
	accountID     uuid.UUID
}

type fakeCanceller struct {
	name  string
	calls *[]cancellation
}

func (c fakeCanceller) CancelAuthorizedPayments(_ *gorm.DB, account ledger.Account) error {
	*c.calls = append(*c.calls, cancellation{c.name, account.ID})
	return nil
}

func recordCancellations(server *apitest.Server) *[]cancellation {
	calls := new([]cancellation)
	server.Customers.PaymentCancellers = []customer.PaymentCanceller{fakeCanceller{"first", calls}, fakeCanceller{"second", calls}}
	return calls
}

func submitDecision(server *apitest.Server, subject *apitest.Customer, action string) apitest.PageResponse {
	return server.CreateStaff(staff.RoleOperator).SubmitForm("/customers/"+subject.ID.String(), action, apitest.Fields{"reason": "Suspected fraud"})
}

func TestBlockingStopsOutgoingMoney(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(500_00))

	submitDecision(server, holder, "customer.block").RequireRedirect()

	assert.Equal(t, "customer_blocked", holder.SendPixTransfer(server.CreateCustomer().TaxID, 1_00).ErrorCode)
}

func TestBlockingCallsEachPaymentCancellerInOrder(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()
	calls := recordCancellations(server)

	submitDecision(server, holder, "customer.block").RequireRedirect()

	assert.Equal(t, []cancellation{{"first", holder.AccountID}, {"second", holder.AccountID}}, *calls)
}

func TestBlockingRefundsAScheduledWire(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(500_00))
	server.SetTime("2027-01-08 18:00")
	holder.PostConfirmed("/transfers", apitest.Object{"type": "ted", "amountCents": 200_00, "wireAccount": apitest.Object{
		"name": "Sementes Horizonte", "taxId": "12345678000195", "bankCode": "001", "branch": "1492", "accountNumber": "20871-4",
	}}).RequireSuccess()

	submitDecision(server, holder, "customer.block").RequireRedirect()

	assert.Equal(t, int64(500_00), holder.GetBalanceCents())
}

func TestBlockedCustomerCannotReadTheReason(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer()

	submitDecision(server, holder, "customer.block").RequireRedirect()

	assert.Empty(t, getApplication(holder).RejectionReason)
}

func TestUnblockingAllowsOutgoingMoney(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateCustomer(apitest.WithBalanceCents(500_00), apitest.WithStatus(api.CustomerStatusBlocked))

	submitDecision(server, holder, "customer.unblock").RequireRedirect()

	assert.Empty(t, holder.SendPixTransfer(server.CreateCustomer().TaxID, 1_00).ErrorCode)
}

func TestUnblockingCannotActivateAnApplicant(t *testing.T) {
	server := apitest.NewServer(t)
	applicant := server.NewClient().SubmitApplication(nil)

	submitDecision(server, applicant, "customer.unblock")

	assert.Equal(t, api.CustomerStatusPendingReview, getApplication(applicant).Customer.Status)
}
