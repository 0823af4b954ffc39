package investmentpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/investment"
)

const (
	publishCDIRateAction = "cdi_rate.publish"
	recentCDIRateCount   = 30
)

func buildCDIRatesPage(request *backoffice.Request) (backoffice.Page, error) {
	var rates []investment.CDIRate
	if err := request.DB.Order("effective_on DESC").Limit(recentCDIRateCount).Find(&rates).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("list recent CDI rates: %w", err)
	}
	table := backoffice.Table{TitleID: "backoffice.investments.recent_rates", ColumnIDs: []string{
		"backoffice.investments.effective_on", "backoffice.investments.annual_pct", "backoffice.investments.daily_pct",
	}}
	for _, rate := range rates {
		dailyRate, err := rate.CalculateDailyRate()
		if err != nil {
			return backoffice.Page{}, err
		}
		table.AddRow(request.NewDateCell(rate.EffectiveOn), request.NewNumberCell(rate.AnnualPct, 2), request.NewNumberCell(dailyRate.Shift(2), 6))
	}
	form := backoffice.Form{Action: publishCDIRateAction, TitleID: "backoffice.investments.new_rate", SubmitID: "backoffice.investments.publish_rate", Fields: []backoffice.Field{
		{Name: "annualPct", LabelID: "backoffice.investments.annual_pct", Type: backoffice.FieldTypeNumber},
		{Name: "effectiveOn", LabelID: "backoffice.investments.effective_on", Type: backoffice.FieldTypeDate, Value: calendar.GetDate(request.Now).String()},
	}}
	return backoffice.Page{
		Title:      request.Translate("backoffice.investments.cdi_rate"),
		Subtitle:   request.Translate("backoffice.investments.cdi_rate_hint"),
		BackPath:   productsPath,
		Blocks:     []backoffice.Block{table},
		SideBlocks: []backoffice.Block{form},
	}, nil
}

func publishCDIRate(request *backoffice.Request) (backoffice.Result, error) {
	rate := investment.CDIRate{EffectiveOn: request.Form.GetDate("effectiveOn"), AnnualPct: request.Form.GetDecimal("annualPct", 2)}
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, investment.PublishCDIRate(request.DB, rate)
}
