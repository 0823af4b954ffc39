package forecast

import (
	"context"
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/hedge"
	"porteira/server/internal/investment"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

// listKnownMovements returns what has not reached the balance yet. A scheduled wire or a placed buy
// order is absent, since each is debited at confirmation.
func (s *Service) listKnownMovements(ctx context.Context, account ledger.Account) ([]api.ForecastMovement, error) {
	db := s.DB.WithContext(ctx)
	quotaMovements, err := consortium.ListFutureMovements(db, account.CustomerID)
	if err != nil {
		return nil, err
	}
	proceeds, err := investment.ListPendingProceeds(db, account.CustomerID)
	if err != nil {
		return nil, err
	}
	settlements, err := s.Hedges.ListExpectedSettlements(ctx, account.CustomerID)
	if err != nil {
		return nil, err
	}
	receivable := api.ForecastMovement{
		Kind:        api.ForecastMovementKindReceivable,
		Date:        calendar.GetDate(s.Clock.Now()),
		AmountCents: -account.ReceivableCents,
		Title:       locale.NewMessage("forecast.receivable").Translate(ctx),
		Link:        "hedge",
	}
	movements := slices.Concat(convertQuotaMovements(ctx, quotaMovements), convertProceeds(proceeds), convertSettlements(ctx, settlements))
	return append(movements, receivable), nil
}

func convertQuotaMovements(ctx context.Context, quotaMovements []consortium.FutureMovement) []api.ForecastMovement {
	movements := make([]api.ForecastMovement, len(quotaMovements))
	for index, source := range quotaMovements {
		kind := api.ForecastMovementKindInstalment
		if source.AmountCents > 0 {
			kind = api.ForecastMovementKindQuotaRefund
		}
		movements[index] = api.ForecastMovement{
			Kind:        kind,
			Date:        source.Date,
			AmountCents: source.AmountCents,
			Title:       source.GroupName,
			Detail:      source.Label.Translate(ctx),
			Link:        source.Link,
		}
	}
	return movements
}

func convertProceeds(proceeds []investment.PendingProceeds) []api.ForecastMovement {
	movements := make([]api.ForecastMovement, len(proceeds))
	for index, sale := range proceeds {
		movements[index] = api.ForecastMovement{
			Kind:        api.ForecastMovementKindSaleProceeds,
			Date:        sale.PaymentDate,
			AmountCents: sale.NetCents,
			Title:       sale.ProductName,
			IsEstimate:  sale.IsEstimate,
			Link:        sale.Link,
		}
	}
	return movements
}

func convertSettlements(ctx context.Context, settlements []hedge.ExpectedSettlement) []api.ForecastMovement {
	movements := make([]api.ForecastMovement, len(settlements))
	for index, settlement := range settlements {
		movements[index] = api.ForecastMovement{
			Kind:        api.ForecastMovementKindHedge,
			Date:        settlement.Maturity,
			AmountCents: settlement.ResultCents,
			Title:       settlement.Summary.Translate(ctx),
			IsEstimate:  true,
			Link:        settlement.Link,
		}
	}
	return movements
}
