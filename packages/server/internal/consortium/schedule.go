package consortium

import (
	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
)

// A quota's unpaid instalments follow from LastPaidNumber and DebtCents. An instalment payment
// changes both; a bid or the rest of a letter lowers only the debt, which removes instalments from
// the last one backwards.

// getDueDate returns the join date for instalment 1, and the group's due day in each later month.
func (q Quota) getDueDate(number int) calendar.Date {
	joinDate := calendar.GetDate(q.CreatedAt)
	if number == 1 {
		return joinDate
	}
	return calendar.NewDate(joinDate.Year(), joinDate.Month(), q.Group.DueDay).AddMonths(number - 1)
}

func (q Quota) getTermEndDate() calendar.Date {
	return q.getDueDate(q.Group.TermMonths)
}

// countDue returns the number of unpaid instalments.
func (q Quota) countDue() int {
	if q.isClosed() {
		return 0
	}
	instalmentCents := q.Group.GetInstalmentCents()
	// The term caps the count, because rounding can make the last instalment larger than the others.
	return min(int((q.DebtCents+instalmentCents-1)/instalmentCents), q.Group.TermMonths-q.LastPaidNumber)
}

// getLastInstalmentCents returns the last unpaid instalment, or zero if there is none.
func (q Quota) getLastInstalmentCents() int64 {
	dueCount := q.countDue()
	if dueCount == 0 {
		return 0
	}
	return q.DebtCents - int64(dueCount-1)*q.Group.GetInstalmentCents()
}

// listUnpaidInstalments returns up to maxCount unpaid instalments, oldest first, with the late
// charges of a payment made today.
func (q Quota) listUnpaidInstalments(today calendar.Date, maxCount int) []api.Instalment {
	dueCount, instalmentCents := q.countDue(), q.Group.GetInstalmentCents()
	instalments := make([]api.Instalment, min(dueCount, maxCount))
	for index := range instalments {
		number := q.LastPaidNumber + 1 + index
		instalment := api.Instalment{Number: number, DueDate: q.getDueDate(number), Status: api.InstalmentStatusDue, AmountCents: instalmentCents}
		if index == dueCount-1 {
			instalment.AmountCents = q.getLastInstalmentCents()
		}
		instalments[index] = addLateCharges(instalment, today)
	}
	return instalments
}

func addLateCharges(instalment api.Instalment, today calendar.Date) api.Instalment {
	daysLate := calendar.CountDaysLate(instalment.DueDate, today)
	if daysLate > 0 {
		instalment.Status = api.InstalmentStatusOverdue
	}
	charges := money.CalculateLateCharges(instalment.AmountCents, daysLate, money.StandardLateTerms)
	instalment.FineCents, instalment.InterestCents, instalment.TotalCents = charges.FineCents, charges.InterestCents, charges.TotalCents
	return instalment
}

// GetNextInstalment returns the oldest unpaid instalment, with the late charges of a payment made today.
func (q Quota) GetNextInstalment(today calendar.Date) (instalment api.Instalment, exists bool) {
	instalments := q.listUnpaidInstalments(today, 1)
	if len(instalments) == 0 {
		return api.Instalment{}, false
	}
	return instalments[0], true
}

func (q Quota) countOverdue(today calendar.Date) int {
	dueCount, latestOverdueDate := q.countDue(), GetLatestOverdueDate(today)
	overdueCount := 0
	for overdueCount < dueCount && !q.getDueDate(q.LastPaidNumber+1+overdueCount).After(latestOverdueDate) {
		overdueCount++
	}
	return overdueCount
}

// GetArrearsCents returns the overdue instalments with their late charges.
func (q Quota) GetArrearsCents(today calendar.Date) (arrearsCents int64) {
	for _, instalment := range q.listUnpaidInstalments(today, q.countOverdue(today)) {
		arrearsCents += instalment.TotalCents
	}
	return arrearsCents
}

// GetLatestOverdueDate returns the latest due date that is overdue today. A due date without
// settlement moves to the next day that has it, so this is the last such day before today.
func GetLatestOverdueDate(today calendar.Date) calendar.Date {
	date := today.AddDays(-1)
	for !calendar.HasSettlement(date) {
		date = date.AddDays(-1)
	}
	return date
}

func (q Quota) listInstalmentParams(instalment api.Instalment) []locale.Param {
	return []locale.Param{
		locale.NewIntegerParam("number", instalment.Number),
		locale.NewIntegerParam("termMonths", q.Group.TermMonths),
		locale.NewDateParam("dueDate", instalment.DueDate),
	}
}

func (q Quota) newInstalmentLabel(instalment api.Instalment) locale.Message {
	return q.newMessage("transaction.consortium_instalment", q.listInstalmentParams(instalment)...)
}
