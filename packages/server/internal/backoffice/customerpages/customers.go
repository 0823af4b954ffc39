package customerpages

import (
	"porteira/server/internal/api"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
)

func buildSearchPage(request *backoffice.Request) (backoffice.Page, error) {
	matches, err := database.FindPage[customer.Customer](customer.FilterCustomers(request.DB, request.Query.Get("query")), request.GetCursor())
	if err != nil {
		return backoffice.Page{}, err
	}
	searchForm := backoffice.Form{SubmitID: "backoffice.search", Fields: []backoffice.Field{{Name: "query", LabelID: "backoffice.customers.query"}}}
	table := buildCustomerTable(request, "", matches.Rows)
	table.EmptyID, table.NextCursor = "backoffice.customers.no_matches", matches.NextCursor
	return backoffice.Page{Title: request.Translate("backoffice.customers.title"), Blocks: []backoffice.Block{searchForm, table}}, nil
}

func buildCustomerPage(request *backoffice.Request) (backoffice.Page, error) {
	subject, err := customer.GetCustomer(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	page := newCustomerPage(request, subject, "/customers")
	page.Links = []backoffice.Link{{LabelID: "backoffice.applications.open", Path: getApplicationPath(subject)}}
	page.SideBlocks = []backoffice.Block{buildPersonalDetails(request, subject)}
	if subject.HasAccount() {
		accountBlocks, err := buildAccountBlocks(request, subject)
		if err != nil {
			return backoffice.Page{}, err
		}
		page.Blocks = append(page.Blocks, accountBlocks...)
		page.SideBlocks = append(page.SideBlocks, buildBlockingForm(subject))
	}
	decisions, err := buildDecisionTable(request, subject)
	page.Blocks = append(page.Blocks, decisions)
	return page, err
}

func buildAccountBlocks(request *backoffice.Request, holder customer.Customer) ([]backoffice.Block, error) {
	account, err := customer.GetAccount(request.DB, holder.ID)
	if err != nil {
		return nil, err
	}
	transactions, err := buildTransactionTable(request, account)
	if err != nil {
		return nil, err
	}
	recoveries, err := buildRecoveryHistoryTable(request, holder)
	return []backoffice.Block{buildAccountFigures(request, account), transactions, recoveries}, err
}

func buildAccountFigures(request *backoffice.Request, account ledger.Account) backoffice.Figures {
	figures := backoffice.Figures{Items: []backoffice.Item{
		{LabelID: "backoffice.customers.balance", Value: request.NewAmountCell(account.BalanceCents)},
		{LabelID: "backoffice.customers.account", Value: backoffice.NewTextCell(account.Branch + " · " + account.Number)},
	}}
	if account.ReceivableCents > 0 {
		figures.Items = append(figures.Items, backoffice.Item{LabelID: "backoffice.customers.receivable", Value: request.NewAmountCell(account.ReceivableCents)})
	}
	return figures
}

func buildBlockingForm(holder customer.Customer) backoffice.Form {
	if holder.Status == api.CustomerStatusActive {
		return newReasonForm("customer.block")
	}
	form := newReasonForm("customer.unblock")
	form.IsDestructive = false
	return form
}

func (p Pages) blockCustomer(request *backoffice.Request) (backoffice.Result, error) {
	reason, err := readReason(request)
	if err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, p.Customers.BlockCustomer(request.DB, request.ID, reason)
}

// unblockCustomer requires a reason for the audit log.
func unblockCustomer(request *backoffice.Request) (backoffice.Result, error) {
	if _, err := readReason(request); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, customer.UnblockCustomer(request.DB, request.ID)
}
