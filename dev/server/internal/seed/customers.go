package seed

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/dev/internal/login"
	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
)

// historyDayCount is how long ago the customers were created. No event may be earlier.
const historyDayCount = 400

// customers are the people of dev/logins.json.
type customers struct {
	rancher, exporter, conservativeInvestor, contractor, smallBalance, newAccount, pending, rejected, blocked fixture.Customer
}

func (t *timeline) addCustomers(logins map[string]login.Login) {
	addCustomer := func(target *fixture.Customer, loginID string, dayCount int, options fixture.CustomerOptions) {
		options.TaxID, options.LegalName = logins[loginID].TaxID, logins[loginID].LegalName
		t.addTransaction(t.getPastTime(dayCount, 8, 0), func(tx *gorm.DB) error {
			authenticator, err := logins[loginID].ToAuthenticator()
			if err != nil {
				return err
			}
			*target, err = t.createCustomerWithDocument(tx, options, authenticator)
			return err
		})
	}
	people := &t.customers
	addCustomer(&people.rancher, "rancher", historyDayCount, fixture.CustomerOptions{BalanceCents: 420_000_00, Activity: api.ActivityMixed, Phone: "+5566999000187"})
	addCustomer(&people.exporter, "exporter", historyDayCount, fixture.CustomerOptions{BalanceCents: 3_800_000_00, Activity: api.ActivityAgroIndustry})
	addCustomer(&people.conservativeInvestor, "conservativeInvestor", historyDayCount, fixture.CustomerOptions{BalanceCents: 96_000_00, Activity: api.ActivityCrops})
	addCustomer(&people.contractor, "contractor", historyDayCount, fixture.CustomerOptions{BalanceCents: 3_200_00, Phone: "+5566999000142"})
	addCustomer(&people.blocked, "blocked", 90, fixture.CustomerOptions{
		BalanceCents: 12_400_00, Status: api.CustomerStatusBlocked, StatusReason: "Cliente relatou ligação suspeita pedindo uma transferência.",
	})
	addCustomer(&people.smallBalance, "smallBalance", 12, fixture.CustomerOptions{BalanceCents: 500_00})
	addCustomer(&people.rejected, "rejected", 3, fixture.CustomerOptions{
		Status: api.CustomerStatusRejected, StatusReason: "A foto do documento ficou sem foco. Envie outra, em lugar bem iluminado.",
	})
	addCustomer(&people.newAccount, "newAccount", 1, fixture.CustomerOptions{Activity: api.ActivityCrops})
	addCustomer(&people.pending, "pending", 1, fixture.CustomerOptions{Status: api.CustomerStatusPendingReview})
	t.addCustomerRequests()
}

// addCustomerRequests leaves a duplicate application and a recovery for an operator to review.
func (t *timeline) addCustomerRequests() {
	t.addTransaction(t.getPastTime(1, 15, 20), func(tx *gorm.DB) error {
		options := fixture.CustomerOptions{TaxID: t.customers.contractor.TaxID, LegalName: "Jonas R. Ribeiro", Status: api.CustomerStatusPendingReview}
		_, err := t.createCustomerWithDocument(tx, options, fake.NewAuthenticator())
		return err
	})
	// The customer has no test login, since approval would revoke its passkey.
	var holder fixture.Customer
	t.addTransaction(t.getPastTime(200, 9, 30), func(tx *gorm.DB) (err error) {
		options := fixture.CustomerOptions{LegalName: "Aparecida Fontes", BalanceCents: 27_350_00}
		holder, err = t.createCustomerWithDocument(tx, options, fake.NewAuthenticator())
		return err
	})
	t.addEvent(t.getPastTime(1, 17, 45), func(ctx context.Context) error {
		_, err := fixture.RequestRecovery(ctx, t.app.Customers, holder.TaxID)
		return err
	})
}

func (t *timeline) createCustomerWithDocument(tx *gorm.DB, options fixture.CustomerOptions, authenticator *fake.Authenticator) (fixture.Customer, error) {
	created, err := fixture.CreateCustomer(tx, options, authenticator)
	if err != nil {
		return fixture.Customer{}, err
	}
	return created, t.app.Customers.AttachDocument(tx, created.ID, fixture.DrawDocument(created.LegalName))
}
