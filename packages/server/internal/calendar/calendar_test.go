package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/calendar"
)

func parseDate(t *testing.T, text string) calendar.Date {
	date, err := calendar.ParseDate(text)
	require.NoError(t, err)
	return date
}

func parseInstant(t *testing.T, text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func TestIsBusinessDay(t *testing.T) {
	testCases := []struct {
		name, date string
		expected   bool
	}{
		{"reference date", "2027-01-08", true},
		{"Saturday", "2027-01-09", false},
		{"Sunday", "2027-01-10", false},
		{"New Year", "2027-01-01", false},
		{"Saturday before Carnival", "2027-02-06", false},
		{"Carnival Monday 2027", "2027-02-08", false},
		{"Carnival Tuesday 2027", "2027-02-09", false},
		{"Ash Wednesday", "2027-02-10", true},
		{"Maundy Thursday", "2027-03-25", true},
		{"Good Friday", "2027-03-26", false},
		{"Tiradentes", "2027-04-21", false},
		{"Monday after a Saturday holiday", "2027-05-03", true},
		{"Corpus Christi 2027", "2027-05-27", false},
		{"state holiday is ignored", "2027-07-09", true},
		{"Independence Day", "2027-09-07", false},
		{"12 October", "2027-10-12", false},
		{"2 November", "2027-11-02", false},
		{"15 November", "2027-11-15", false},
		{"20 November 2026", "2026-11-20", false},
		{"20 November before 2024", "2023-11-20", true},
		{"24 December", "2027-12-24", true},
		{"Christmas", "2026-12-25", false},
		{"31 December 2026 has no settlement", "2026-12-31", true},
		{"31 December 2027 has no settlement", "2027-12-31", true},
		{"last business day of 2028 has no settlement", "2028-12-29", true},
		{"Carnival Monday 2028", "2028-02-28", false},
		{"Carnival Tuesday on a leap day", "2028-02-29", false},
		{"Labour Day", "2028-05-01", false},
		{"Corpus Christi 2028", "2028-06-15", false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, calendar.IsBusinessDay(parseDate(t, testCase.date)))
		})
	}
}

func TestGetSettlementDate(t *testing.T) {
	testCases := []struct {
		date, expected string
	}{
		{"2027-01-08", "2027-01-08"},
		{"2027-01-09", "2027-01-11"},
		{"2027-01-10", "2027-01-11"},
		{"2027-01-01", "2027-01-04"},
		{"2027-02-06", "2027-02-10"},
		{"2027-02-08", "2027-02-10"},
		{"2027-02-09", "2027-02-10"},
		{"2027-02-10", "2027-02-10"},
		{"2027-03-25", "2027-03-25"},
		{"2027-03-26", "2027-03-29"},
		{"2027-04-21", "2027-04-22"},
		{"2027-05-03", "2027-05-03"},
		{"2027-05-27", "2027-05-28"},
		{"2027-07-09", "2027-07-09"},
		{"2027-09-07", "2027-09-08"},
		{"2027-10-12", "2027-10-13"},
		{"2027-11-02", "2027-11-03"},
		{"2027-11-15", "2027-11-16"},
		{"2026-11-20", "2026-11-23"},
		{"2023-11-20", "2023-11-20"},
		{"2027-12-24", "2027-12-24"},
		{"2026-12-25", "2026-12-28"},
		{"2026-12-31", "2027-01-04"},
		{"2027-12-31", "2028-01-03"},
		{"2028-12-29", "2029-01-02"},
		{"2028-02-28", "2028-03-01"},
		{"2028-02-29", "2028-03-01"},
		{"2028-05-01", "2028-05-02"},
		{"2028-06-15", "2028-06-16"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.date, func(t *testing.T) {
			assert.Equal(t, testCase.expected, calendar.GetSettlementDate(parseDate(t, testCase.date)).String())
		})
	}
}

func TestGetWireExecutionTime(t *testing.T) {
	testCases := []struct {
		name, instant, expected string
	}{
		{"wire transfer one second before opening", "2027-01-08T09:29:59Z", "2027-01-08T09:30:00Z"},
		{"wire transfer at opening", "2027-01-08T09:30:00Z", "2027-01-08T09:30:00Z"},
		{"wire transfer one second before closing", "2027-01-08T19:59:59Z", "2027-01-08T19:59:59Z"},
		{"wire transfer at 17:00 on Friday", "2027-01-08T20:00:00Z", "2027-01-11T09:30:00Z"},
		{"wire transfer at 16:30 in Mato Grosso", "2027-01-07T16:30:00-04:00", "2027-01-08T09:30:00Z"},
		{"wire transfer after UTC midnight", "2027-01-08T01:00:00Z", "2027-01-08T09:30:00Z"},
		{"wire transfer before Carnival", "2027-02-05T18:00:00-03:00", "2027-02-10T09:30:00Z"},
		{"wire transfer at year end", "2027-12-30T18:00:00-03:00", "2028-01-03T09:30:00Z"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := calendar.GetWireExecutionTime(parseInstant(t, testCase.instant))

			assert.Equal(t, testCase.expected, actual.UTC().Format(time.RFC3339))
		})
	}
}

func TestGetNightStartAtNight(t *testing.T) {
	testCases := []struct {
		instant, expected string
	}{
		{"2027-01-08T22:00:00-03:00", "2027-01-08T22:00:00-03:00"},
		{"2027-01-09T05:59:59-03:00", "2027-01-08T22:00:00-03:00"},
		{"2027-01-08T21:30:00-04:00", "2027-01-08T22:00:00-03:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.instant, func(t *testing.T) {
			actual, _ := calendar.GetNightStart(parseInstant(t, testCase.instant))

			assert.Equal(t, testCase.expected, actual.In(calendar.Location).Format(time.RFC3339))
		})
	}
}

func TestGetNightStartInTheDay(t *testing.T) {
	for _, instant := range []string{"2027-01-08T21:59:59-03:00", "2027-01-09T06:00:00-03:00", "2027-01-08T23:00:00Z"} {
		_, isNight := calendar.GetNightStart(parseInstant(t, instant))

		assert.False(t, isNight, instant)
	}
}

func TestCountDaysLate(t *testing.T) {
	testCases := []struct {
		name, dueDate, paymentDate string
		expected                   int
	}{
		{"paid on the due date", "2027-01-08", "2027-01-08", 0},
		{"ten days late", "2027-01-05", "2027-01-15", 10},
		{"interest is truncated to the cent", "2027-01-06", "2027-01-11", 5},
		{"due Friday, paid Monday", "2027-01-08", "2027-01-11", 3},
		{"due Saturday, paid Monday", "2027-01-09", "2027-01-11", 0},
		{"due Saturday, paid Tuesday counts from Saturday", "2027-01-09", "2027-01-12", 3},
		{"due on Carnival Monday, paid Ash Wednesday", "2027-02-08", "2027-02-10", 0},
		{"due 31 December, paid 4 January", "2026-12-31", "2027-01-04", 0},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, calendar.CountDaysLate(parseDate(t, testCase.dueDate), parseDate(t, testCase.paymentDate)))
		})
	}
}

func TestCountBusinessDaysExcludesTheEnd(t *testing.T) {
	assert.Equal(t, 124, calendar.CountBusinessDays(parseDate(t, "2027-01-08"), parseDate(t, "2027-07-08")))
}

func TestAddMonthsStopsAtTheEndOfAShorterMonth(t *testing.T) {
	assert.Equal(t, "2027-02-28", parseDate(t, "2027-01-31").AddMonths(1).String())
}
