package locale

import (
	"context"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/shopspring/decimal"

	"porteira/server/internal/calendar"
)

// Message is untranslated text: a catalogue ID and its parameters. It can be stored as JSON and
// translated when it is read.
type Message struct {
	ID     string  `json:"id"`
	Params []Param `json:"params,omitempty"`
}

// NewMessage returns a message whose template reads each parameter as {{.name}}.
func NewMessage(id string, params ...Param) Message {
	return Message{ID: id, Params: params}
}

// Translate renders the message in the language of ctx. An ID with no translation is returned as is.
func (m Message) Translate(ctx context.Context) string {
	values := make(map[string]string, len(m.Params))
	for _, param := range m.Params {
		values[param.Name] = param.formatValue(ctx)
	}
	text, err := localizers[GetLanguage(ctx)].Localize(&i18n.LocalizeConfig{MessageID: m.ID, TemplateData: values})
	if err != nil {
		return m.ID
	}
	return text
}

// Param is a named value of a Message. At most one value field is set.
type Param struct {
	Name        string           `json:"name"`
	Text        string           `json:"text,omitempty"`
	TermID      string           `json:"termId,omitempty"`
	AmountCents *int64           `json:"amountCents,omitempty"`
	Number      *decimal.Decimal `json:"number,omitempty"`
	Date        calendar.Date    `json:"date,omitzero"`
	Time        time.Time        `json:"time,omitzero"`
}

// NewTextParam is inserted unchanged.
func NewTextParam(name, text string) Param { return Param{Name: name, Text: text} }

// NewTermParam is another catalogue entry, such as the name of an enum value.
func NewTermParam(name, termID string) Param { return Param{Name: name, TermID: termID} }

// NewAmountParam is formatted by FormatCents.
func NewAmountParam(name string, amountCents int64) Param {
	return Param{Name: name, AmountCents: &amountCents}
}

// NewNumberParam is formatted by FormatNumber.
func NewNumberParam(name string, number decimal.Decimal) Param {
	return Param{Name: name, Number: &number}
}

// NewIntegerParam is formatted by FormatNumber.
func NewIntegerParam(name string, integer int) Param {
	return NewNumberParam(name, decimal.NewFromInt(int64(integer)))
}

// NewDateParam is formatted by FormatDate.
func NewDateParam(name string, date calendar.Date) Param { return Param{Name: name, Date: date} }

// NewTimeParam is formatted by FormatTime.
func NewTimeParam(name string, instant time.Time) Param { return Param{Name: name, Time: instant} }

func (p Param) formatValue(ctx context.Context) string {
	readerLanguage := GetLanguage(ctx)
	switch {
	case p.TermID != "":
		return NewMessage(p.TermID).Translate(ctx)
	case p.AmountCents != nil:
		return readerLanguage.FormatCents(*p.AmountCents)
	case p.Number != nil:
		return readerLanguage.FormatNumber(*p.Number, 0)
	case !p.Date.IsZero():
		return readerLanguage.FormatDate(p.Date)
	case !p.Time.IsZero():
		return readerLanguage.FormatTime(p.Time)
	default:
		return p.Text
	}
}
