package investment

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
)

// GetPortfolio returns everything on the Invest tab.
func (s *Service) GetPortfolio(ctx context.Context, customerID uuid.UUID) (api.Portfolio, error) {
	db := s.DB.WithContext(ctx)
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return api.Portfolio{}, err
	}
	var positions []Position
	if err := selectPositions(db).Where("customer_id = ?", customerID).Order("id").Find(&positions).Error; err != nil {
		return api.Portfolio{}, fmt.Errorf("list positions customerID=%s: %w", customerID, err)
	}
	openOrders, err := listOpenOrders(db, customerID)
	if err != nil {
		return api.Portfolio{}, err
	}
	portfolio := summarizePositions(ctx, holder, positions)
	portfolio.OpenOrders = toOrderResponses(ctx, holder, openOrders, getToday(db))

	// Positions that were sold in full are still part of the history.
	positionIDs := make([]uuid.UUID, len(positions))
	for index, position := range positions {
		positionIDs[index] = position.ID
	}
	portfolio.History, err = getValueHistory(db, positionIDs)
	return portfolio, err
}

// summarizePositions totals the positions that have lots, and lists them largest first.
func summarizePositions(ctx context.Context, holder investor, positions []Position) api.Portfolio {
	portfolio := api.Portfolio{InvestorProfile: holder.Profile, Positions: []api.InvestmentPosition{}}
	valueCentsByType := map[api.InvestmentType]int64{}
	for _, position := range positions {
		if len(position.Lots) == 0 {
			continue
		}
		response := position.toResponse(ctx, holder)
		portfolio.Positions = append(portfolio.Positions, response)
		portfolio.MarketValueCents += response.MarketValueCents
		portfolio.GainCents += response.GainCents
		valueCentsByType[response.Product.Type] += response.MarketValueCents
	}
	slices.SortStableFunc(portfolio.Positions, func(first, second api.InvestmentPosition) int {
		return cmp.Compare(second.MarketValueCents, first.MarketValueCents)
	})
	portfolio.Allocations = calculateAllocations(valueCentsByType, portfolio.MarketValueCents)
	return portfolio
}

// calculateAllocations rounds the running total, so that the percentages add up to 100.
func calculateAllocations(valueCentsByType map[api.InvestmentType]int64, totalCents int64) []api.PortfolioAllocation {
	allocations := []api.PortfolioAllocation{}
	var runningCents int64
	previousPct := decimal.Zero
	for _, productType := range []api.InvestmentType{api.InvestmentTypeFixedIncome, api.InvestmentTypeFund, api.InvestmentTypeStock} {
		if valueCentsByType[productType] == 0 {
			continue
		}
		runningCents += valueCentsByType[productType]
		runningPct := decimal.NewFromInt(runningCents).Shift(2).DivRound(decimal.NewFromInt(totalCents), 0)
		allocations = append(allocations, api.PortfolioAllocation{Type: productType, Pct: runningPct.Sub(previousPct)})
		previousPct = runningPct
	}
	return allocations
}

// GetPositionDetail returns one of a customer's positions with its lots.
func (s *Service) GetPositionDetail(ctx context.Context, customerID, positionID uuid.UUID) (api.InvestmentPositionDetail, error) {
	db := s.DB.WithContext(ctx)
	var position Position
	if err := selectPositions(db).Where("id = ? AND customer_id = ?", positionID, customerID).Take(&position).Error; err != nil {
		return api.InvestmentPositionDetail{}, fmt.Errorf("get position id=%s: %w", positionID, err)
	}
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return api.InvestmentPositionDetail{}, err
	}
	holding, err := getAvailability(db, position)
	if err != nil {
		return api.InvestmentPositionDetail{}, err
	}
	history, err := getValueHistory(db, []uuid.UUID{positionID})
	return api.InvestmentPositionDetail{
		Position:       position.toResponse(ctx, holder),
		AvailableCents: calculateValueCents(holding.availableQuantity, position.Product.UnitPrice),
		ReservedCents:  calculateValueCents(holding.reservedQuantity, position.Product.UnitPrice),
		Lots:           position.toLotResponses(getToday(db)),
		History:        history,
	}, err
}
