package paymentpages

import (
	"fmt"

	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/payment"
)

const creditKindPrefix = "backoffice.credits.kind."

var creditKinds = []api.TransactionKind{api.TransactionKindPixIn, api.TransactionKindTedIn}

func buildCreditListPage(request *backoffice.Request) (backoffice.Page, error) {
	status, filters := readStatusFilter(request, creditsPath)
	credits, err := database.FindPage[payment.IncomingCredit](request.DB.Preload("Requester").Where("status = ?", status), request.GetCursor())
	if err != nil {
		return backoffice.Page{}, err
	}
	table := backoffice.Table{
		Filters: filters,
		ColumnIDs: []string{
			"backoffice.credits.recipient", "backoffice.credits.payer", "backoffice.credits.reference",
			"backoffice.settlement_review.requester", "backoffice.amount",
		},
		NextCursor: credits.NextCursor,
	}
	for _, credit := range credits.Rows {
		table.AddRow(
			newPartyCell(credit.RecipientName, credit.RecipientTaxID, getCreditPath(credit)),
			backoffice.Cell{Text: credit.Payer.Name, Note: credit.Payer.Institution},
			newReferenceCell(request, credit),
			newMemberCell(request, credit.Requester, credit.CreatedAt),
			request.NewAmountCell(credit.AmountCents))
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.credits.title"),
		Subtitle: request.Translate("backoffice.credits.subtitle"),
		Links:    []backoffice.Link{{LabelID: "backoffice.credits.record", Path: creditsPath + "/new"}},
		Blocks:   []backoffice.Block{table},
	}, nil
}

func buildNewCreditPage(request *backoffice.Request) (backoffice.Page, error) {
	form := backoffice.Form{Action: "credit.record", SubmitID: "backoffice.settlement_review.submit", Fields: []backoffice.Field{
		{Name: "kind", LabelID: "backoffice.clearing.method", Type: backoffice.FieldTypeSelect, Options: backoffice.ListOptions(request, creditKindPrefix, creditKinds)},
		{Name: "externalReference", LabelID: "backoffice.credits.reference", HintID: "backoffice.credits.reference_hint"},
		{Name: "recipient", LabelID: "backoffice.credits.recipient", HintID: "backoffice.credits.recipient_hint"},
		{Name: "amount", LabelID: "backoffice.amount", Type: backoffice.FieldTypeNumber},
		{Name: "payerName", LabelID: "backoffice.credits.payer_name"},
		{Name: "payerTaxId", LabelID: "backoffice.credits.payer_tax_id"},
		{Name: "payerBankCode", LabelID: "backoffice.credits.payer_bank", HintID: "backoffice.credits.payer_bank_hint"},
		{Name: "description", LabelID: "backoffice.description", HintID: "backoffice.credits.description_hint"},
		{Name: "txid", LabelID: "backoffice.clearing.txid", HintID: "backoffice.credits.txid_hint"},
	}}
	return backoffice.Page{
		Title:    request.Translate("backoffice.credits.record"),
		Subtitle: request.Translate("backoffice.credits.record_hint"),
		BackPath: creditsPath,
		Blocks:   []backoffice.Block{form},
	}, nil
}

func recordCredit(request *backoffice.Request) (backoffice.Result, error) {
	form := request.Form
	creditRequest := payment.CreditRequest{
		Kind:              backoffice.GetChoice(form, "kind", creditKinds),
		ExternalReference: form.GetText("externalReference", 64),
		Recipient:         form.GetText("recipient", 100),
		AmountCents:       form.GetAmountCents("amount"),
		PayerName:         form.GetText("payerName", 140),
		PayerTaxID:        form.GetTaxID("payerTaxId"),
		PayerBankCode:     form.GetText("payerBankCode", 3),
		Description:       form.GetOptionalText("description", 140),
		Txid:              form.GetOptionalText("txid", 25),
	}
	if err := form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	credit, err := payment.RecordCredit(request.DB, request.Member.ID, creditRequest)
	return backoffice.Result{RedirectPath: getCreditPath(credit)}, err
}

func buildCreditPage(request *backoffice.Request) (backoffice.Page, error) {
	var credit payment.IncomingCredit
	if err := request.DB.Preload(clause.Associations).Where("id = ?", request.ID).Take(&credit).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get credit id=%s: %w", request.ID, err)
	}
	details := backoffice.Details{TitleID: "backoffice.clearing.payment", Items: []backoffice.Item{
		{LabelID: "backoffice.credits.recipient", Value: newPartyCell(credit.RecipientName, credit.RecipientTaxID, "/customers/"+credit.Account.CustomerID.String())},
		{LabelID: "backoffice.credits.account", Value: backoffice.NewTextCell(credit.Account.Branch + " / " + credit.Account.Number)},
		{LabelID: "backoffice.credits.payer", Value: newPartyCell(credit.Payer.Name, credit.Payer.TaxID, "")},
		{LabelID: "backoffice.credits.payer_bank", Value: backoffice.NewTextCell(credit.Payer.Institution)},
		{LabelID: "backoffice.credits.reference", Value: newReferenceCell(request, credit)},
		{LabelID: "backoffice.clearing.txid", Value: backoffice.NewTextCell(credit.Txid)},
		{LabelID: "backoffice.description", Value: backoffice.NewTextCell(credit.Description)},
	}}
	return backoffice.Page{
		Title:      request.Translate("backoffice.credits.heading", locale.NewAmountParam("amount", credit.AmountCents)),
		Status:     newApprovalBadge(request, credit.Status),
		BackPath:   creditsPath,
		Blocks:     []backoffice.Block{details},
		SideBlocks: buildReviewBlocks(request, "credit", credit.Approval, credit.CreatedAt),
	}, nil
}

func getCreditPath(credit payment.IncomingCredit) string {
	return creditsPath + "/" + credit.ID.String()
}

func newReferenceCell(request *backoffice.Request, credit payment.IncomingCredit) backoffice.Cell {
	return backoffice.Cell{Text: credit.ExternalReference, Note: request.Translate(creditKindPrefix + string(credit.Kind))}
}
