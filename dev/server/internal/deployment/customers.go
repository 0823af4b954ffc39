package deployment

import (
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"

	"porteira/server/dev/internal/apiclient"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/taxid"
)

// Customer is a signed-in customer.
type Customer struct {
	fixture.Customer
	Client apiclient.Client
}

// CreateCustomers creates customerCount funded customers and signs each in through client.
func (d *Deployment) CreateCustomers(ctx context.Context, client apiclient.Client, customerCount int, options fixture.CustomerOptions) ([]Customer, error) {
	customers := make([]Customer, customerCount)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(8)
	for index := range customers {
		customerOptions := options
		customerOptions.TaxID = taxid.AppendCheckDigits(fmt.Sprintf("%09d", 1+index))
		group.Go(func() (err error) {
			customer := &customers[index]
			if customer.Customer, err = fixture.CreateCustomer(d.App.DB.WithContext(ctx), customerOptions, fake.NewAuthenticator()); err != nil {
				return err
			}
			customer.Client, err = client.SignIn(ctx, customer.TaxID, customer.Authenticator)
			return err
		})
	}
	return customers, group.Wait()
}
