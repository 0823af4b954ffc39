package investmentpages

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/investment"
	"porteira/server/internal/investment/pricefile"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

const (
	enterPriceAction   = "investment_price.enter"
	uploadPricesAction = "investment_price.upload"
	maxFileMebibytes   = 5
)

// Refusals of a price file.
var (
	ErrNoHeader       = apierror.Define(http.StatusUnprocessableEntity, "price_file_no_header")
	ErrNoRows         = apierror.Define(http.StatusUnprocessableEntity, "price_file_no_rows")
	ErrAmbiguousDates = apierror.Define(http.StatusUnprocessableEntity, "price_file_ambiguous_dates")
	ErrRowInvalid     = apierror.Define(http.StatusUnprocessableEntity, "price_file_row_invalid")
)

var dateOrders = []pricefile.DateOrder{pricefile.DayFirst, pricefile.MonthFirst}

var fieldNamesByCause = map[pricefile.Cause]string{
	investment.CauseUnknownProduct:  "code",
	investment.CauseFixedIncome:     "code",
	investment.CauseFutureTime:      "pricedAt",
	investment.CauseConflict:        "pricedAt",
	investment.CausePriceOutOfRange: "unitPrice",
	investment.CauseTooManyDecimals: "unitPrice",
}

func buildPricesPage(request *backoffice.Request) (backoffice.Page, error) {
	products, err := investment.ListProducts(request.DB.Where("instrument IN ('fund', 'stock')"))
	if err != nil {
		return backoffice.Page{}, err
	}
	orderCounts, err := countUnpricedOrders(request.DB)
	table := backoffice.Table{TitleID: "backoffice.investments.funds_and_stocks", EmptyID: "backoffice.investments.no_products", ColumnIDs: []string{
		"backoffice.investments.product", "backoffice.investments.waiting_orders", "backoffice.investments.latest_price",
	}}
	var productOptions []backoffice.Option
	for _, product := range products {
		table.AddRow(newProductCell(request, product), request.NewCountCell(orderCounts[product.ID]), newPriceCell(request, product.UnitPrice, product.PricedAt))
		productOptions = append(productOptions, backoffice.Option{Value: product.Code, Label: product.Name})
	}
	return backoffice.Page{
		Title:      request.Translate("backoffice.investments.prices"),
		Subtitle:   request.Translate("backoffice.investments.prices_hint"),
		BackPath:   productsPath,
		Blocks:     []backoffice.Block{table},
		SideBlocks: listPriceForms(request, productOptions),
	}, err
}

func listPriceForms(request *backoffice.Request, productOptions []backoffice.Option) []backoffice.Block {
	currentTime := request.Now.In(calendar.Location).Format(backoffice.DateTimeLayout)
	dateOrderOptions := backoffice.ListOptions(request, "backoffice.investments.date_orders.", dateOrders)
	return []backoffice.Block{
		backoffice.Form{Action: uploadPricesAction, TitleID: "backoffice.investments.import_file", SubmitID: "backoffice.investments.preview_file", Fields: []backoffice.Field{
			{Name: "file", LabelID: "backoffice.investments.file", HintID: "backoffice.investments.file_hint", Type: backoffice.FieldTypeFile},
			{Name: "dateOrder", LabelID: "backoffice.investments.date_order", Type: backoffice.FieldTypeSelect, Options: dateOrderOptions, HintID: "backoffice.investments.date_order_hint"},
		}},
		backoffice.Form{Action: enterPriceAction, TitleID: "backoffice.investments.enter_price", SubmitID: "backoffice.investments.preview_price", Fields: []backoffice.Field{
			{Name: "code", LabelID: "backoffice.investments.product", Type: backoffice.FieldTypeSelect, Options: productOptions},
			{Name: "unitPrice", LabelID: "backoffice.investments.price", Type: backoffice.FieldTypeNumber},
			{Name: "pricedAt", LabelID: "backoffice.investments.market_time", Type: backoffice.FieldTypeDateTime, Value: currentTime},
		}},
	}
}

func countUnpricedOrders(db *gorm.DB) (map[uuid.UUID]int, error) {
	var groups []struct {
		ProductID  uuid.UUID
		OrderCount int
	}
	if err := investment.SelectUnpricedOrders(db).Select("product_id, count(*) AS order_count").Group("product_id").Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("count unpriced orders: %w", err)
	}
	countsByProduct := map[uuid.UUID]int{}
	for _, group := range groups {
		countsByProduct[group.ProductID] = group.OrderCount
	}
	return countsByProduct, nil
}

func enterPrice(request *backoffice.Request) (backoffice.Result, error) {
	form := request.Form
	row := pricefile.Row{Number: 1, Code: form.GetText("code", maxCodeLength), PricedAt: form.GetTime("pricedAt"), UnitPrice: form.GetDecimal("unitPrice", priceDecimalCount)}
	if err := form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	result, err := createImport(request, []pricefile.Row{row})
	if rowErr, ok := errors.AsType[*pricefile.RowError](err); ok {
		form.RejectField(fieldNamesByCause[rowErr.Cause], investment.GetCauseMessageID(rowErr.Cause))
		return backoffice.Result{}, form.Err()
	}
	return result, err
}

func uploadPrices(request *backoffice.Request) (backoffice.Result, error) {
	content, dateOrder := request.Form.GetFile("file", maxFileMebibytes), pricefile.UnknownOrder
	if request.Form.HasValue("dateOrder") {
		dateOrder = backoffice.GetChoice(request.Form, "dateOrder", dateOrders)
	}
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	rows, err := pricefile.Parse(content, dateOrder)
	if err != nil {
		return backoffice.Result{}, explainFileError(err)
	}
	result, err := createImport(request, rows)
	return result, explainFileError(err)
}

func createImport(request *backoffice.Request, rows []pricefile.Row) (backoffice.Result, error) {
	priceImport, err := investment.CreatePriceImport(request.DB, rows)
	return backoffice.Result{RedirectPath: pricesPath + "/" + priceImport.ID.String()}, err
}

// explainFileError converts the errors of a price file to refusals, and returns any other as is.
func explainFileError(err error) error {
	rowErr, isRowError := errors.AsType[*pricefile.RowError](err)
	switch {
	case isRowError:
		return ErrRowInvalid.WithParams(
			locale.NewTextParam("rowNumber", strconv.Itoa(rowErr.RowNumber)),
			locale.NewTextParam("value", fmt.Sprintf("%.80s", usertext.CleanLine(rowErr.Value))),
			locale.NewTermParam("cause", investment.GetCauseMessageID(rowErr.Cause)))
	case errors.Is(err, pricefile.ErrNoHeader):
		return ErrNoHeader
	case errors.Is(err, pricefile.ErrNoRows):
		return ErrNoRows
	case errors.Is(err, pricefile.ErrAmbiguousDates):
		return ErrAmbiguousDates
	default:
		return err
	}
}
