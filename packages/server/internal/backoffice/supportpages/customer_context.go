package supportpages

import (
	"errors"
	"slices"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/customer"
	"porteira/server/internal/insurance"
	"porteira/server/internal/locale"
	"porteira/server/internal/phone"
	"porteira/server/internal/taxid"
)

// addCustomerContext adds who the customer is and, for an account holder, what they have open.
func (p Pages) addCustomerContext(request *backoffice.Request, page *backoffice.Page, sender customer.Customer) error {
	details := buildCustomerDetails(request, sender)
	if sender.HasAccount() {
		account, err := customer.GetAccount(request.DB, sender.ID)
		if err != nil {
			return err
		}
		details.Items = append(details.Items,
			backoffice.Item{LabelID: "backoffice.customers.balance", Value: request.NewAmountCell(account.BalanceCents)},
			backoffice.Item{LabelID: "backoffice.support.night_limit", Value: request.NewAmountCell(account.GetNightLimitCents(request.Now))},
		)
		openItems, err := p.buildOpenItemTable(request, sender.ID)
		if err != nil {
			return err
		}
		page.Blocks = append(page.Blocks, openItems)
	}
	page.SideBlocks = slices.Concat([]backoffice.Block{details}, page.SideBlocks)
	return nil
}

func buildCustomerDetails(request *backoffice.Request, sender customer.Customer) backoffice.Details {
	status := backoffice.Cell{Text: request.Translate("backoffice.customers.status." + string(sender.Status)), Note: sender.StatusReason}
	activity := backoffice.NewTextCell(request.Translate("backoffice.customers.activity." + string(sender.Activity)))
	return backoffice.Details{TitleID: "backoffice.customer", Items: []backoffice.Item{
		{LabelID: "backoffice.status", Value: status},
		{LabelID: "backoffice.tax_id", Value: backoffice.NewTextCell(taxid.Format(sender.TaxID))},
		{LabelID: "backoffice.phone", Value: backoffice.NewTextCell(phone.Format(sender.Phone))},
		{LabelID: "backoffice.customers.main_activity", Value: activity},
	}}
}

func (p Pages) buildOpenItemTable(request *backoffice.Request, customerID uuid.UUID) (backoffice.Table, error) {
	table := backoffice.Table{
		TitleID:   "backoffice.support.open_items",
		ColumnIDs: []string{"backoffice.description", "backoffice.status"},
		EmptyID:   "backoffice.support.no_open_items",
	}
	err := errors.Join(addInstalmentRow(request, &table, customerID), addProposalRows(request, &table, customerID), p.addHedgeRows(request, &table, customerID))
	return table, err
}

func addInstalmentRow(request *backoffice.Request, table *backoffice.Table, customerID uuid.UUID) error {
	instalment, err := consortium.FindNextInstalment(request.DB, customerID)
	if instalment == nil {
		return err
	}
	title := request.Translate("backoffice.support.instalment",
		locale.NewIntegerParam("number", instalment.Number), locale.NewTextParam("group", instalment.Quota.Group.Name))
	status := backoffice.Cell{Text: formatDueDate(request, instalment.DueDate), Tone: backoffice.ToneNeutral}
	if instalment.Status == api.InstalmentStatusOverdue {
		status.Tone = backoffice.ToneNegative
	}
	table.AddRow(backoffice.Cell{Text: title, Note: request.Language.FormatCents(instalment.TotalCents)}, status)
	return nil
}

func addProposalRows(request *backoffice.Request, table *backoffice.Table, customerID uuid.UUID) error {
	proposals, err := insurance.ListOpenProposals(request.DB, customerID)
	for _, proposal := range proposals {
		table.AddRow(
			backoffice.Cell{
				Text: proposal.GetTitle(request.Context),
				Note: request.Translate("insurance.type." + string(proposal.Type)),
				Path: "/insurance-proposals/" + proposal.ID.String(),
			},
			request.NewBadgeCell(proposal.GetStatusLabelID(calendar.GetDate(request.Now)), backoffice.ToneNeutral),
		)
	}
	return err
}

func (p Pages) addHedgeRows(request *backoffice.Request, table *backoffice.Table, customerID uuid.UUID) error {
	hedges, err := p.Support.Hedges.ListOpenRequests(request.Context, customerID)
	for _, hedge := range hedges {
		table.AddRow(
			backoffice.Cell{Text: hedge.GetSummary().Translate(request.Context), Note: formatDueDate(request, hedge.Maturity), Path: "/hedges/" + hedge.ID.String()},
			request.NewBadgeCell("backoffice.hedges.status."+string(hedge.GetStatus(request.Now)), backoffice.ToneNeutral),
		)
	}
	return err
}

func formatDueDate(request *backoffice.Request, dueDate calendar.Date) string {
	return request.Translate("backoffice.support.due_date", locale.NewDateParam("date", dueDate))
}
