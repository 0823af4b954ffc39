package calendar

import (
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/br"
)

var bankCalendar = newBankCalendar()

// newBankCalendar follows CMN Resolution 4.880/2020, art. 6. The library's list lacks Carnival
// Monday and the first year of the 20 November holiday.
func newBankCalendar() *cal.BusinessCalendar {
	businessCalendar := cal.NewBusinessCalendar()
	businessCalendar.AddHoliday(&cal.Holiday{Name: "Carnival Monday", Offset: -48, Func: cal.CalcEasterOffset})
	for _, holiday := range br.Holidays {
		if holiday == br.ConscienciaNegra {
			holiday = holiday.Clone(&cal.Holiday{StartYear: 2024})
		}
		businessCalendar.AddHoliday(holiday)
	}
	return businessCalendar
}

// IsBusinessDay reports whether date is neither a weekend nor a national bank holiday.
func IsBusinessDay(date Date) bool {
	return bankCalendar.IsWorkday(date.utcMidnight)
}

// AddBusinessDays moves dayCount business days from date; a negative dayCount moves backwards.
func AddBusinessDays(date Date, dayCount int) Date {
	step := 1
	if dayCount < 0 {
		step = -1
	}
	for dayCount != 0 {
		date = date.AddDays(step)
		if IsBusinessDay(date) {
			dayCount -= step
		}
	}
	return date
}

// CountBusinessDays counts the business days in [start, end).
func CountBusinessDays(start, end Date) int {
	dayCount := 0
	for date := start; date.Before(end); date = date.AddDays(1) {
		if IsBusinessDay(date) {
			dayCount++
		}
	}
	return dayCount
}

// GetLastBusinessDay returns the last business day of a month.
func GetLastBusinessDay(year int, month time.Month) Date {
	return AddBusinessDays(NewDate(year, month+1, 1), -1)
}

// HasSettlement reports whether wires and bills clear on date. They do on every business day
// except the year's last.
func HasSettlement(date Date) bool {
	return IsBusinessDay(date) && date != GetLastBusinessDay(date.Year(), time.December)
}

// GetSettlementDate returns the first day with settlement on or after date.
func GetSettlementDate(date Date) Date {
	for !HasSettlement(date) {
		date = date.AddDays(1)
	}
	return date
}

// CountDaysLate returns 0 until the first day with settlement on or after dueDate, and from then
// on the calendar days since dueDate.
func CountDaysLate(dueDate, paymentDate Date) int {
	if !paymentDate.After(GetSettlementDate(dueDate)) {
		return 0
	}
	return paymentDate.CountDaysSince(dueDate)
}
