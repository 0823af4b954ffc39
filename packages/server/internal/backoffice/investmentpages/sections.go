// Package investmentpages holds the operator's pages for investment products, prices and the CDI rate.
package investmentpages

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/investment"
	"porteira/server/internal/staff"
)

const (
	productsPath = "/investment-products"
	pricesPath   = "/investment-prices"
	cdiRatesPath = "/cdi-rates"
)

// ListSections returns the investment section, which opens on the products.
func ListSections() []backoffice.Section {
	type actions = map[string]backoffice.Action
	return []backoffice.Section{{
		TitleID: "backoffice.investments.title",
		Role:    staff.RoleOperator,
		Routes: []backoffice.Route{
			{Path: productsPath, BuildPage: buildProductListPage},
			{Path: productsPath + "/new", BuildPage: buildNewProductPage, Actions: actions{createProductAction: createProduct}},
			{Path: productsPath + "/:id", BuildPage: buildProductPage, Actions: actions{updateProductAction: updateProduct}},
			{Path: pricesPath, BuildPage: buildPricesPage, AcceptsUploads: true, Actions: actions{enterPriceAction: enterPrice, uploadPricesAction: uploadPrices}},
			{Path: pricesPath + "/:id", BuildPage: buildImportPage, AcceptsUploads: true, Actions: actions{publishImportAction: publishImport}},
			{Path: cdiRatesPath, BuildPage: buildCDIRatesPage, Actions: actions{publishCDIRateAction: publishCDIRate}},
		},
		Queues: []backoffice.Queue{{
			TitleID: "backoffice.investments.unpriced_orders",
			Path:    pricesPath,
			SelectWaitingTimes: func(db *gorm.DB, _ time.Time) *gorm.DB {
				return investment.SelectUnpricedOrders(db).Select("created_at")
			},
		}},
	}}
}
