package backoffice

import (
	"context"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/staff"
)

// Request is one authenticated request to a page.
type Request struct {
	Context context.Context
	// DB is bound to Context. In an action or a download it is the audited transaction.
	DB       *gorm.DB
	Now      time.Time
	Member   staff.Member
	Language locale.Language
	// ID is the route's :id parameter.
	ID    uuid.UUID
	Query url.Values
	// Form holds an action's submitted fields.
	Form *FormValues
}

// GetCursor returns the cursor of the requested page of a Table.
func (r *Request) GetCursor() string {
	return r.Query.Get("cursor")
}

// Translate renders a catalogue entry in the member's language.
func (r *Request) Translate(messageID string, params ...locale.Param) string {
	return locale.NewMessage(messageID, params...).Translate(r.Context)
}

// NewTextCell shows text.
func NewTextCell(text string) Cell {
	return Cell{Text: text}
}

// NewBadgeCell shows a translated status.
func (r *Request) NewBadgeCell(messageID string, tone Tone) Cell {
	return Cell{Text: r.Translate(messageID), Tone: tone}
}

// NewAmountCell shows an amount.
func (r *Request) NewAmountCell(amountCents int64) Cell {
	return Cell{Text: r.Language.FormatCents(amountCents), IsNumeric: true}
}

// NewNumberCell shows a decimal with at least minDecimalCount decimals.
func (r *Request) NewNumberCell(number decimal.Decimal, minDecimalCount int) Cell {
	return Cell{Text: r.Language.FormatNumber(number, minDecimalCount), IsNumeric: true}
}

// NewCountCell shows an integer.
func (r *Request) NewCountCell(count int) Cell {
	return r.NewNumberCell(decimal.NewFromInt(int64(count)), 0)
}

// NewDateCell shows a date, or nothing for the zero date.
func (r *Request) NewDateCell(date calendar.Date) Cell {
	if date.IsZero() {
		return Cell{}
	}
	return Cell{Text: r.Language.FormatDate(date)}
}

// NewTimeCell shows an instant in Brasília time.
func (r *Request) NewTimeCell(instant time.Time) Cell {
	return Cell{Text: r.Language.FormatTime(instant)}
}

// NewWaitCell shows how long something has waited, and since when.
func (r *Request) NewWaitCell(waitingSince time.Time) Cell {
	return Cell{Text: r.formatWait(waitingSince), Note: r.Language.FormatTime(waitingSince)}
}

func (r *Request) formatWait(waitingSince time.Time) string {
	const day = 24 * time.Hour
	switch wait := max(0, r.Now.Sub(waitingSince)); {
	case wait < time.Hour:
		return r.Translate("backoffice.wait.minutes", locale.NewIntegerParam("count", int(wait/time.Minute)))
	case wait < 2*day:
		return r.Translate("backoffice.wait.hours", locale.NewIntegerParam("count", int(wait/time.Hour)))
	default:
		return r.Translate("backoffice.wait.days", locale.NewIntegerParam("count", int(wait/day)))
	}
}

// ListOptions returns a select option for each value, labelled by the entry "<labelPrefix><value>".
func ListOptions[Value ~string](request *Request, labelPrefix string, values []Value) []Option {
	options := make([]Option, len(values))
	for index, value := range values {
		options[index] = Option{Value: string(value), Label: request.Translate(labelPrefix + string(value))}
	}
	return options
}
