package forecast

import (
	"slices"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
)

// projection is today's balance and the movements from startDate to endDate, inclusive.
type projection struct {
	startDate, endDate calendar.Date
	balanceCents       int64
	movements          []api.ForecastMovement
	plannedEntries     []plannedEntry
}

// addMovements dates a late movement at startDate, and skips one that is zero or after endDate.
func (p *projection) addMovements(movements ...api.ForecastMovement) {
	for _, movement := range movements {
		if movement.Date.Before(p.startDate) {
			movement.Date = p.startDate
		}
		if movement.AmountCents != 0 && !movement.Date.After(p.endDate) {
			p.movements = append(p.movements, movement)
		}
	}
}

// calculateDailyBalances returns the balance in cents at the end of each day.
func (p *projection) calculateDailyBalances() []int64 {
	changesByDate := map[calendar.Date]int64{}
	for _, movement := range p.movements {
		changesByDate[movement.Date] += movement.AmountCents
	}
	var balancesCents []int64
	balanceCents := p.balanceCents
	for date := p.startDate; !date.After(p.endDate); date = date.AddDays(1) {
		balanceCents += changesByDate[date]
		balancesCents = append(balancesCents, balanceCents)
	}
	return balancesCents
}

func findNegativePeriods(startDate calendar.Date, balancesCents []int64) []api.ForecastNegativePeriod {
	periods := []api.ForecastNegativePeriod{}
	for dayIndex, balanceCents := range balancesCents {
		wasNegative := dayIndex > 0 && balancesCents[dayIndex-1] < 0
		lastIndex := len(periods) - 1
		switch {
		case balanceCents < 0 && !wasNegative:
			periods = append(periods, api.ForecastNegativePeriod{StartDate: startDate.AddDays(dayIndex), LowestBalanceCents: balanceCents})
		case balanceCents < 0:
			periods[lastIndex].LowestBalanceCents = min(periods[lastIndex].LowestBalanceCents, balanceCents)
		case wasNegative:
			periods[lastIndex].RecoveryDate = startDate.AddDays(dayIndex)
		}
	}
	return periods
}

func (p *projection) toResponse() api.Forecast {
	balancesCents := p.calculateDailyBalances()
	lowestCents := slices.Min(balancesCents)
	slices.SortStableFunc(p.movements, func(first, second api.ForecastMovement) int { return first.Date.Compare(second.Date) })
	plannedEntries := make([]api.PlannedEntry, len(p.plannedEntries))
	for index, entry := range p.plannedEntries {
		plannedEntries[index] = entry.toResponse(p.startDate)
	}
	return api.Forecast{
		StartDate:          p.startDate,
		EndDate:            p.endDate,
		BalanceCents:       p.balanceCents,
		DailyBalancesCents: balancesCents,
		LowestBalanceCents: lowestCents,
		LowestBalanceDate:  p.startDate.AddDays(slices.Index(balancesCents, lowestCents)),
		NegativePeriods:    findNegativePeriods(p.startDate, balancesCents),
		Movements:          p.movements,
		PlannedEntries:     plannedEntries,
	}
}
