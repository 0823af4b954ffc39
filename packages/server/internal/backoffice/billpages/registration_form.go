package billpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/bill"
	"porteira/server/internal/money"
	"porteira/server/internal/taxid"
)

const (
	maxPayeeNameLength = 140
	pctDecimalCount    = 2
)

func listRegistrationFields(request *backoffice.Request, registration bill.Registration) []backoffice.Field {
	var amount, dueDate string
	if registration.AmountCents != 0 {
		amount = request.Language.FormatNumber(money.ConvertToReais(registration.AmountCents), 2)
	}
	if !registration.DueDate.IsZero() {
		dueDate = registration.DueDate.String()
	}
	return []backoffice.Field{
		{Name: "payeeName", LabelID: "backoffice.bills.payee", Value: registration.PayeeName},
		{Name: "payeeTaxId", LabelID: "backoffice.tax_id", Value: taxid.Format(registration.PayeeTaxID)},
		{Name: "amount", LabelID: "backoffice.amount", HintID: "backoffice.bills.amount_hint", Type: backoffice.FieldTypeNumber, Value: amount},
		{Name: "dueDate", LabelID: "backoffice.bills.due_date", HintID: "backoffice.bills.due_date_hint", Type: backoffice.FieldTypeDate, Value: dueDate},
		{Name: "finePct", LabelID: "backoffice.bills.fine", Type: backoffice.FieldTypeNumber, Value: request.Language.FormatNumber(registration.FinePct, 0)},
		{Name: "monthlyInterestPct", LabelID: "backoffice.bills.interest", Type: backoffice.FieldTypeNumber, Value: request.Language.FormatNumber(registration.MonthlyInterestPct, 0)},
	}
}

func readRegistration(form *backoffice.FormValues) (bill.Registration, error) {
	registration := bill.Registration{
		PayeeName:  form.GetText("payeeName", maxPayeeNameLength),
		PayeeTaxID: form.GetTaxID("payeeTaxId"),
		LateTerms: money.LateTerms{
			FinePct:            form.GetDecimal("finePct", pctDecimalCount),
			MonthlyInterestPct: form.GetDecimal("monthlyInterestPct", pctDecimalCount),
		},
	}
	if form.HasValue("amount") {
		registration.AmountCents = form.GetAmountCents("amount")
	}
	if form.HasValue("dueDate") {
		registration.DueDate = form.GetDate("dueDate")
	}
	return registration, form.Err()
}

func registerBill(request *backoffice.Request) (backoffice.Result, error) {
	registration, err := readRegistration(request.Form)
	if err != nil {
		return backoffice.Result{}, err
	}
	registered, err := bill.RegisterBill(request.DB, request.Form.GetRawText("digitableLine"), registration)
	return backoffice.Result{RedirectPath: getBillPath(registered)}, err
}

func updateBill(request *backoffice.Request) (backoffice.Result, error) {
	registration, err := readRegistration(request.Form)
	if err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, bill.UpdateRegisteredBill(request.DB, request.ID, registration)
}

func removeBill(request *backoffice.Request) (backoffice.Result, error) {
	return backoffice.Result{RedirectPath: registryPath}, bill.RemoveRegisteredBill(request.DB, request.ID)
}
