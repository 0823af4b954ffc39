package fakestaff

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
	"porteira/server/internal/job"
	"porteira/server/internal/marketdata"
)

var swapRatePct = decimal.NewFromInt(8)

// quoteHedges also publishes the commodity prices on which quotes and settlements depend.
func (f FakeStaff) quoteHedges(ctx context.Context) error {
	db := f.App.DB.WithContext(ctx)
	start, end := f.GetDuePeriod()
	var requestIDs []uuid.UUID
	if err := hedge.SelectWaitingForQuote(db).Where("requested_at BETWEEN ? AND ?", start, end).Pluck("id", &requestIDs).Error; err != nil {
		return fmt.Errorf("list hedge requests to quote: %w", err)
	}
	return errors.Join(f.publishCommodityPrices(db), f.publishCommodityFixings(db), job.ProcessRows(ctx, db, requestIDs, answerHedgeRequest))
}

func answerHedgeRequest(tx *gorm.DB, requestID uuid.UUID) error {
	request, err := hedge.GetRequest(tx, requestID)
	if err != nil {
		return err
	}
	price := swapRatePct
	if request.Kind != api.HedgeKindSwap {
		price = fake.GenerateForwardPrice(request.Underlying, calendar.GetDate(tx.NowFunc()), request.Maturity)
	}
	_, err = hedge.SendQuote(tx, requestID, price, hedge.DefaultQuoteValidity)
	if apierror.FindRefusal(err) != nil {
		return hedge.DeclineRequest(tx, requestID, "Não conseguimos cotar este pedido agora.")
	}
	return err
}

func (f FakeStaff) publishCommodityPrices(db *gorm.DB) error {
	closingDate := marketdata.GetLastClosingDate(f.App.Clock.Now())
	prices, err := marketdata.GetLatestPrices(db, closingDate)
	if err != nil {
		return err
	}
	for _, symbol := range marketdata.Commodities {
		if prices[symbol].Date == closingDate {
			continue
		}
		if err := marketdata.PublishPrice(db, symbol, closingDate, fake.GenerateReferencePrice(symbol, closingDate)); err != nil {
			return err
		}
	}
	return nil
}

// publishCommodityFixings covers the dates that a jump of the clock skipped.
func (f FakeStaff) publishCommodityFixings(db *gorm.DB) error {
	start, end := f.GetDuePeriod()
	contracts, err := hedge.ListWaitingForFixing(db, calendar.GetDate(end))
	if err != nil {
		return err
	}
	for _, contract := range contracts {
		if contract.Kind != api.HedgeKindCommodity || contract.Maturity.Before(calendar.GetDate(start)) {
			continue
		}
		fixing := fake.GenerateReferencePrice(contract.Underlying, contract.FixingDate)
		if err := marketdata.PublishPrice(db, contract.Underlying, contract.FixingDate, fixing); err != nil {
			return err
		}
	}
	return nil
}
