package consortiumpages

import (
	"strconv"

	"github.com/shopspring/decimal"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/consortium"
	"porteira/server/internal/locale"
	"porteira/server/internal/taxid"
)

func newGroupCell(request *backoffice.Request, group consortium.Group) backoffice.Cell {
	return backoffice.Cell{Text: group.Name, Note: request.Translate(categoryLabelPrefix + string(group.Category)), Path: buildPath(groupsPath, group.ID)}
}

func newQuotaCell(request *backoffice.Request, quota consortium.Quota) backoffice.Cell {
	return backoffice.Cell{Text: quota.Group.Name, Note: formatQuotaNumber(request, quota.Number), Path: buildPath(groupsPath, quota.GroupID)}
}

func formatQuotaNumber(request *backoffice.Request, quotaNumber int) string {
	return request.Translate("backoffice.groups.quota_number", locale.NewTextParam("number", strconv.Itoa(quotaNumber)))
}

func newCustomerCell(customer consortium.Customer) backoffice.Cell {
	return backoffice.Cell{Text: customer.LegalName, Note: taxid.Format(customer.TaxID), Path: buildPath("/customers", customer.ID)}
}

func newPctCell(request *backoffice.Request, pct decimal.Decimal) backoffice.Cell {
	cell := request.NewNumberCell(pct, 0)
	cell.Text += "%"
	return cell
}
