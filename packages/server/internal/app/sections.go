package app

import (
	"slices"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/backoffice/billpages"
	"porteira/server/internal/backoffice/consortiumpages"
	"porteira/server/internal/backoffice/customerpages"
	"porteira/server/internal/backoffice/hedgepages"
	"porteira/server/internal/backoffice/insurancepages"
	"porteira/server/internal/backoffice/investmentpages"
	"porteira/server/internal/backoffice/partnerpages"
	"porteira/server/internal/backoffice/paymentpages"
	"porteira/server/internal/backoffice/profilepages"
	"porteira/server/internal/backoffice/staffpages"
	"porteira/server/internal/backoffice/supportpages"
)

// ListSections returns the back-office sections in menu order.
func (a *App) ListSections() []backoffice.Section {
	return slices.Concat(
		customerpages.Pages{Customers: a.Customers}.ListSections(),
		profilepages.Pages{Profiles: a.Profiles}.ListSections(),
		paymentpages.Pages{Clearing: a.Clearing}.ListSections(),
		billpages.ListSections(),
		consortiumpages.Pages{Consortiums: a.Consortiums}.ListSections(),
		partnerpages.ListSections(),
		investmentpages.ListSections(),
		supportpages.Pages{Support: a.Support}.ListSections(),
		hedgepages.Pages{Hedges: a.Hedges, MarketData: a.MarketData}.ListSections(),
		insurancepages.ListSections(),
		staffpages.Pages{Staff: a.Staff, Origin: a.dependencies.Origin}.ListSections(),
	)
}
