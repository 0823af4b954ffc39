// Package hedgepages holds the advisors' quote pages and the operators' reference price pages.
package hedgepages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
	"porteira/server/internal/marketdata"
	"porteira/server/internal/staff"
)

const (
	requestsPath = "/hedges"
	pricesPath   = "/reference-prices"
	fixingsPath  = "/missing-fixings"
)

// Pages holds the services that the pages read.
type Pages struct {
	Hedges     *hedge.Service
	MarketData *marketdata.Service
}

// ListSections returns the quote queue, the reference prices and the missing fixings.
func (p Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{
		{
			TitleID: "backoffice.hedges.title",
			Role:    staff.RoleAdvisor,
			Routes: []backoffice.Route{
				{Path: requestsPath, BuildPage: buildRequestListPage},
				{Path: requestsPath + "/:id", BuildPage: p.buildRequestPage, Actions: map[string]backoffice.Action{
					"hedge.quote": sendQuote, "hedge.decline": declineRequest,
				}},
			},
			Queues: []backoffice.Queue{{TitleID: "backoffice.hedges.title", Path: requestsPath, SelectWaitingTimes: selectQuoteWaitingTimes}},
		},
		{
			TitleID: "backoffice.reference_prices.title",
			Role:    staff.RoleOperator,
			Routes: []backoffice.Route{
				{Path: pricesPath, BuildPage: p.buildPriceListPage, Actions: map[string]backoffice.Action{"reference_price.publish": publishPrice}},
			},
		},
		{
			TitleID: "backoffice.missing_fixings.title",
			Role:    staff.RoleOperator,
			Routes:  []backoffice.Route{{Path: fixingsPath, BuildPage: buildMissingFixingsPage}},
			Queues:  []backoffice.Queue{{TitleID: "backoffice.missing_fixings.title", Path: fixingsPath, SelectWaitingTimes: selectFixingWaitingTimes}},
		},
	}
}

func selectQuoteWaitingTimes(db *gorm.DB, _ time.Time) *gorm.DB {
	return hedge.SelectWaitingForQuote(db).Select("requested_at")
}

func selectFixingWaitingTimes(db *gorm.DB, now time.Time) *gorm.DB {
	return hedge.SelectWaitingForFixing(db, calendar.GetDate(now)).Select("maturity::timestamp AT TIME ZONE ?", calendar.Location.String())
}
