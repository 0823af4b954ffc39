// Package billpages holds the operator's pages for the bill registry.
package billpages

import (
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

const registryPath = "/bills"

// ListSections returns the bill registry.
func ListSections() []backoffice.Section {
	return []backoffice.Section{
		{TitleID: "backoffice.bills.title", Role: staff.RoleOperator, Routes: []backoffice.Route{
			{Path: registryPath, BuildPage: buildRegistryPage, Actions: map[string]backoffice.Action{"bill.register": registerBill}},
			{Path: registryPath + "/:id", BuildPage: buildBillPage, Actions: map[string]backoffice.Action{"bill.update": updateBill, "bill.remove": removeBill}},
		}},
	}
}
