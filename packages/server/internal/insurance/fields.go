package insurance

import (
	"slices"
	"strconv"

	"github.com/shopspring/decimal"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/locale"
	"porteira/server/internal/referencedata"
)

const (
	maxHectares            = 1_000_000
	maxHectareDecimalCount = 2
	minMachineYear         = 1950
)

// fieldNamesByType lists the fields of each quote form, in display order.
var fieldNamesByType = map[api.InsuranceType][]string{
	api.InsuranceTypeCrop:      {"crop", "hectares", "municipalityCode"},
	api.InsuranceTypeLivestock: {"headCount", "averageValueCents"},
	api.InsuranceTypeMachinery: {"model", "year", "valueCents"},
	api.InsuranceTypeTransport: {"cargoValueCents", "route"},
	api.InsuranceTypeLife:      {"insuredAmountCents"},
}

func listAvailableTypes(kind api.CustomerKind) []api.InsuranceType {
	types := []api.InsuranceType{api.InsuranceTypeCrop, api.InsuranceTypeLivestock, api.InsuranceTypeMachinery, api.InsuranceTypeTransport}
	if kind == api.CustomerKindIndividual {
		return append(types, api.InsuranceTypeLife)
	}
	return types
}

// getFieldPresence reports, by name, whether each field is filled in.
func getFieldPresence(fields api.InsuranceFields) map[string]bool {
	return map[string]bool{
		"crop":               fields.Crop != "",
		"hectares":           !fields.Hectares.IsZero(),
		"municipalityCode":   fields.MunicipalityCode != "",
		"headCount":          fields.HeadCount != 0,
		"averageValueCents":  fields.AverageValueCents != 0,
		"model":              fields.Model != "",
		"year":               fields.Year != 0,
		"valueCents":         fields.ValueCents != 0,
		"cargoValueCents":    fields.CargoValueCents != 0,
		"route":              fields.Route != "",
		"insuredAmountCents": fields.InsuredAmountCents != 0,
	}
}

// fieldErrors holds a message for each invalid request field.
type fieldErrors map[string]locale.Message

func (e fieldErrors) rejectField(name, messageID string, params ...locale.Param) {
	e[name] = locale.NewMessage(messageID, params...)
}

func (e fieldErrors) toError() error {
	if len(e) == 0 {
		return nil
	}
	return apierror.NewValidationError(e)
}

// validateFields applies the rules that the OpenAPI schema cannot state. A draft may be incomplete,
// but what it has must be valid.
func validateFields(proposal Proposal, today calendar.Date) error {
	fields, invalidFields := proposal.Fields, fieldErrors{}
	isPresent := getFieldPresence(fields)

	switch {
	case fields.Hectares.IsNegative():
		invalidFields.rejectField("fields.hectares", "field.too_small", locale.NewNumberParam("limit", decimal.New(1, -maxHectareDecimalCount)))
	case fields.Hectares.GreaterThan(decimal.NewFromInt(maxHectares)):
		invalidFields.rejectField("fields.hectares", "field.too_large", locale.NewIntegerParam("limit", maxHectares))
	case !fields.Hectares.Equal(fields.Hectares.Truncate(maxHectareDecimalCount)):
		invalidFields.rejectField("fields.hectares", "field.too_many_decimals", locale.NewIntegerParam("limit", maxHectareDecimalCount))
	}
	if _, isKnown := referencedata.FindMunicipality(fields.MunicipalityCode); isPresent["municipalityCode"] && !isKnown {
		invalidFields.rejectField("fields.municipalityCode", "field.insurance_municipality_unknown")
	}
	// Dealers sell next year's models.
	if maxYear := today.Year() + 1; isPresent["year"] && (fields.Year < minMachineYear || fields.Year > maxYear) {
		invalidFields.rejectField("fields.year", "field.insurance_year_out_of_range",
			locale.NewTextParam("minYear", strconv.Itoa(minMachineYear)), locale.NewTextParam("maxYear", strconv.Itoa(maxYear)))
	}

	for name := range isPresent {
		switch belongsToType := slices.Contains(fieldNamesByType[proposal.Type], name); {
		case isPresent[name] && !belongsToType:
			invalidFields.rejectField("fields."+name, "field.insurance_not_applicable")
		case !isPresent[name] && belongsToType && proposal.Status != api.InsuranceStatusDraft:
			invalidFields.rejectField("fields."+name, "field.required")
		}
	}
	return invalidFields.toError()
}
