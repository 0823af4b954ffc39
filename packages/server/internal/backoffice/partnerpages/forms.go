package partnerpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/partner"
	"porteira/server/internal/pix"
	"porteira/server/internal/taxid"
)

const kindLabelPrefix = "backoffice.partners.kinds."

func buildCreationForm(request *backoffice.Request) backoffice.Form {
	return backoffice.Form{
		Action: "partner.create", TitleID: "backoffice.partners.new", SubmitID: "backoffice.partners.add", Fields: listFields(request, partner.Partner{}),
	}
}

func createPartner(request *backoffice.Request) (backoffice.Result, error) {
	submittedPartner := readPartner(request.Form)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	_, err := partner.CreatePartner(request.DB, submittedPartner)
	return backoffice.Result{}, err
}

func buildUpdateForm(request *backoffice.Request, storedPartner partner.Partner) backoffice.Form {
	activeField := backoffice.Field{Name: "isActive", LabelID: "backoffice.partners.show_in_app", Type: backoffice.FieldTypeCheckbox}
	if storedPartner.IsActive {
		activeField.Value = "on"
	}
	return backoffice.Form{Action: "partner.update", SubmitID: "backoffice.save", Fields: append(listFields(request, storedPartner), activeField)}
}

func updatePartner(request *backoffice.Request) (backoffice.Result, error) {
	submittedPartner := readPartner(request.Form)
	submittedPartner.ID, submittedPartner.IsActive = request.ID, request.Form.HasValue("isActive")
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, partner.UpdatePartner(request.DB, submittedPartner)
}

func listFields(request *backoffice.Request, values partner.Partner) []backoffice.Field {
	kindOptions := backoffice.ListOptions(request, kindLabelPrefix, partner.Kinds)
	regionOptions := make([]backoffice.Option, len(partner.Regions))
	for index, region := range partner.Regions {
		regionOptions[index] = backoffice.Option{Value: region, Label: region}
	}
	return []backoffice.Field{
		{Name: "name", LabelID: "backoffice.name", Value: values.Name},
		{Name: "kind", LabelID: "backoffice.partners.kind", Type: backoffice.FieldTypeSelect, Options: kindOptions, Value: string(values.Kind)},
		{Name: "region", LabelID: "backoffice.partners.region", Type: backoffice.FieldTypeSelect, Options: regionOptions, Value: values.Region},
		{Name: "websiteUrl", LabelID: "backoffice.partners.website", HintID: "backoffice.partners.website_hint", Value: values.WebsiteURL},
		{Name: "taxId", LabelID: "backoffice.tax_id", HintID: "backoffice.partners.tax_id_hint", Value: taxid.Format(values.TaxID)},
		{Name: "pixKey", LabelID: "backoffice.partners.pix_key", HintID: "backoffice.partners.pix_key_hint", Value: formatPixKey(values.PixKey)},
	}
}

// formatPixKey punctuates a tax ID, so that saving the form again cannot read a CPF as a phone number.
func formatPixKey(storedKey string) string {
	if key, err := pix.ParseStoredKey(storedKey); err == nil && key.Type == pix.KeyTypeTaxID {
		return taxid.Format(key.Value)
	}
	return storedKey
}

func readPartner(form *backoffice.FormValues) partner.Partner {
	submittedPartner := partner.Partner{
		Name:       form.GetText("name", 140),
		Kind:       backoffice.GetChoice(form, "kind", partner.Kinds),
		Region:     backoffice.GetChoice(form, "region", partner.Regions),
		WebsiteURL: form.GetOptionalText("websiteUrl", 300),
		PixKey:     form.GetOptionalText("pixKey", 200),
	}
	if form.HasValue("taxId") {
		submittedPartner.TaxID = form.GetTaxID("taxId")
	}
	return submittedPartner
}
