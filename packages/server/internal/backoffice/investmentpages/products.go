package investmentpages

import (
	"fmt"
	"strconv"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/investment"
	"porteira/server/internal/money"
)

const (
	createProductAction = "investment_product.create"
	updateProductAction = "investment_product.update"

	maxNameLength     = 60
	maxCodeLength     = 12
	maxSettlementDays = 252
	recentPriceCount  = 30
	// priceDecimalCount is the most that a published price has; accrued prices are shortened to it.
	priceDecimalCount = 8
)

var instruments = []api.InvestmentInstrument{
	api.InvestmentInstrumentCdb, api.InvestmentInstrumentLca, api.InvestmentInstrumentFund, api.InvestmentInstrumentStock,
}

func buildProductListPage(request *backoffice.Request) (backoffice.Page, error) {
	products, err := investment.ListProducts(request.DB)
	table := backoffice.Table{EmptyID: "backoffice.investments.no_products", ColumnIDs: []string{
		"backoffice.investments.product", "backoffice.status", "backoffice.investments.risk", "backoffice.investments.minimum", "backoffice.investments.latest_price",
	}}
	for _, product := range products {
		table.AddRow(newProductCell(request, product), newStatusCell(request, product), request.NewCountCell(product.Risk),
			request.NewAmountCell(product.MinCents), newPriceCell(request, product.UnitPrice, product.PricedAt))
	}
	return backoffice.Page{
		Title: request.Translate("backoffice.investments.title"),
		Links: []backoffice.Link{
			{LabelID: "backoffice.investments.prices", Path: pricesPath},
			{LabelID: "backoffice.investments.cdi_rate", Path: cdiRatesPath},
			{LabelID: "backoffice.investments.new_product", Path: productsPath + "/new"},
		},
		Blocks: []backoffice.Block{table},
	}, err
}

func buildNewProductPage(request *backoffice.Request) (backoffice.Page, error) {
	fixedFields := []backoffice.Field{
		{Name: "code", LabelID: "backoffice.investments.code", HintID: "backoffice.investments.code_hint"},
		{Name: "instrument", LabelID: "backoffice.investments.instrument", Type: backoffice.FieldTypeSelect, Options: backoffice.ListOptions(request, instrumentLabelPrefix, instruments)},
		{Name: "settlementDays", LabelID: "backoffice.investments.settlement_days", HintID: "backoffice.investments.settlement_days_hint", Type: backoffice.FieldTypeNumber},
		{Name: "cdiPct", LabelID: "backoffice.investments.cdi_pct", HintID: "backoffice.investments.cdi_pct_hint", Type: backoffice.FieldTypeNumber},
		{Name: "unitPrice", LabelID: "backoffice.investments.initial_price", HintID: "backoffice.investments.initial_price_hint", Type: backoffice.FieldTypeNumber},
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.investments.new_product"),
		BackPath: productsPath,
		Blocks: []backoffice.Block{backoffice.Form{
			Action:   createProductAction,
			HintID:   "backoffice.investments.new_product_hint",
			SubmitID: "backoffice.investments.create_product",
			Fields:   append(listEditableFields("", "", ""), fixedFields...),
		}},
	}, nil
}

func createProduct(request *backoffice.Request) (backoffice.Result, error) {
	form := request.Form
	product := readEditableFields(form)
	product.Code, product.Instrument = form.GetText("code", maxCodeLength), backoffice.GetChoice(form, "instrument", instruments)
	if product.Instrument != api.InvestmentInstrumentStock {
		product.SettlementDays = form.GetInteger("settlementDays", 0, maxSettlementDays)
	}
	if product.IsFixedIncome() {
		product.CDIPct = form.GetDecimal("cdiPct", 2)
	} else {
		product.UnitPrice = form.GetDecimal("unitPrice", priceDecimalCount)
	}
	if err := form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	created, err := investment.CreateProduct(request.DB, product)
	return backoffice.Result{RedirectPath: getProductPath(created)}, err
}

func buildProductPage(request *backoffice.Request) (backoffice.Page, error) {
	product, err := investment.GetProduct(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	priceTable, err := buildRecentPriceTable(request)
	return backoffice.Page{
		Title:      product.Name,
		Subtitle:   newProductCell(request, product).Note,
		Status:     newStatusCell(request, product),
		BackPath:   productsPath,
		Blocks:     []backoffice.Block{buildTerms(request, product), priceTable},
		SideBlocks: []backoffice.Block{buildEditForm(request, product)},
	}, err
}

func buildTerms(request *backoffice.Request, product investment.Product) backoffice.Details {
	terms := backoffice.Details{TitleID: "backoffice.investments.terms", Items: []backoffice.Item{
		{LabelID: "backoffice.investments.liquidity", Value: backoffice.NewTextCell(product.DescribeLiquidity().Translate(request.Context))},
	}}
	if product.IsFixedIncome() {
		terms.Items = append(terms.Items, backoffice.Item{LabelID: "backoffice.investments.cdi_pct", Value: request.NewNumberCell(product.CDIPct, 0)})
	}
	return terms
}

func buildRecentPriceTable(request *backoffice.Request) (backoffice.Table, error) {
	var prices []investment.Price
	if err := request.DB.Where("product_id = ?", request.ID).Order("priced_at DESC").Limit(recentPriceCount).Find(&prices).Error; err != nil {
		return backoffice.Table{}, fmt.Errorf("list recent prices productID=%s: %w", request.ID, err)
	}
	table := backoffice.Table{TitleID: "backoffice.investments.recent_prices", ColumnIDs: []string{"backoffice.investments.market_time", "backoffice.investments.price"}}
	for _, price := range prices {
		table.AddRow(request.NewTimeCell(price.PricedAt), newUnitPriceCell(request, price.UnitPrice))
	}
	return table, nil
}

func buildEditForm(request *backoffice.Request, product investment.Product) backoffice.Form {
	openField := backoffice.Field{Name: "isOpen", LabelID: "backoffice.investments.is_open", Type: backoffice.FieldTypeCheckbox}
	if product.IsOpen {
		openField.Value = "on"
	}
	minimum := request.Language.FormatNumber(money.ConvertToReais(product.MinCents), 2)
	return backoffice.Form{
		Action:   updateProductAction,
		TitleID:  "backoffice.investments.edit_product",
		SubmitID: "backoffice.save",
		Fields:   append(listEditableFields(product.Name, strconv.Itoa(product.Risk), minimum), openField),
	}
}

func updateProduct(request *backoffice.Request) (backoffice.Result, error) {
	product := readEditableFields(request.Form)
	product.ID, product.IsOpen = request.ID, request.Form.HasValue("isOpen")
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, investment.UpdateProduct(request.DB, product)
}

func listEditableFields(name, risk, minimum string) []backoffice.Field {
	return []backoffice.Field{
		{Name: "name", LabelID: "backoffice.name", Value: name},
		{Name: "risk", LabelID: "backoffice.investments.risk", HintID: "backoffice.investments.risk_hint", Type: backoffice.FieldTypeNumber, Value: risk},
		{Name: "minimum", LabelID: "backoffice.investments.minimum", Type: backoffice.FieldTypeNumber, Value: minimum},
	}
}

func readEditableFields(form *backoffice.FormValues) investment.Product {
	return investment.Product{Name: form.GetText("name", maxNameLength), Risk: form.GetInteger("risk", 1, 5), MinCents: form.GetAmountCents("minimum")}
}
