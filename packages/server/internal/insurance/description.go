package insurance

import (
	"context"
	"strconv"

	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/referencedata"
)

// FormattedField is a filled-in form field, as customers and staff read it.
type FormattedField struct {
	Name  string
	Value string
}

// GetLabelID returns the catalogue ID of the field's label.
func (f FormattedField) GetLabelID() string {
	return "insurance.field." + f.Name
}

// FormatFields returns the filled-in fields in display order, in the language of ctx.
func (p Proposal) FormatFields(ctx context.Context) []FormattedField {
	language, fields := locale.GetLanguage(ctx), p.Fields
	municipality, _ := referencedata.FindMunicipality(fields.MunicipalityCode)
	values := map[string]string{
		"crop":               locale.NewMessage("insurance.crop." + string(fields.Crop)).Translate(ctx),
		"hectares":           language.FormatNumber(fields.Hectares, 0) + "\u00a0ha",
		"municipalityCode":   municipality.Name + ", " + municipality.StateCode,
		"headCount":          language.FormatNumber(decimal.NewFromInt(int64(fields.HeadCount)), 0),
		"averageValueCents":  language.FormatCents(fields.AverageValueCents),
		"model":              fields.Model,
		"year":               strconv.Itoa(fields.Year),
		"valueCents":         language.FormatCents(fields.ValueCents),
		"cargoValueCents":    language.FormatCents(fields.CargoValueCents),
		"route":              fields.Route,
		"insuredAmountCents": language.FormatCents(fields.InsuredAmountCents),
	}
	isPresent := getFieldPresence(fields)
	var formattedFields []FormattedField
	for _, name := range fieldNamesByType[p.Type] {
		if isPresent[name] {
			formattedFields = append(formattedFields, FormattedField{Name: name, Value: values[name]})
		}
	}
	return formattedFields
}

// GetTitle names what is insured, such as "Soybeans · 420 ha". It holds no amount.
func (p Proposal) GetTitle(ctx context.Context) string {
	messageID := "insurance.title." + string(p.Type)
	if p.Fields.HeadCount == 1 {
		messageID = "insurance.title.single_animal"
	}
	return p.describeFields(ctx, messageID, "insurance.type."+string(p.Type))
}

// GetSubtitle returns the fields that the title leaves out, such as "Sorriso, MT".
func (p Proposal) GetSubtitle(ctx context.Context) string {
	return p.describeFields(ctx, "insurance.subtitle."+string(p.Type), "insurance.subtitle.incomplete")
}

// GetStatusLabelID returns the catalogue ID of the status. It tells an expired quote from a valid
// one, and a withdrawal from an advisor's decline.
func (p Proposal) GetStatusLabelID(today calendar.Date) string {
	switch {
	case p.IsQuoteExpired(today):
		return "insurance.status.quote_expired"
	case p.Status == api.InsuranceStatusDeclined && p.DeclineReason == "":
		return "insurance.status.withdrawn"
	default:
		return "insurance.status." + string(p.Status)
	}
}

// describeFields renders messageID with the fields as its parameters, or incompleteMessageID if any is missing.
func (p Proposal) describeFields(ctx context.Context, messageID, incompleteMessageID string) string {
	var params []locale.Param
	for _, field := range p.FormatFields(ctx) {
		params = append(params, locale.NewTextParam(field.Name, field.Value))
	}
	if len(params) < len(fieldNamesByType[p.Type]) {
		messageID = incompleteMessageID
	}
	return locale.NewMessage(messageID, params...).Translate(ctx)
}
