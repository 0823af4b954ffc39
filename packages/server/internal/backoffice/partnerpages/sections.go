// Package partnerpages holds the operators' pages for auction houses and associations.
package partnerpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/partner"
	"porteira/server/internal/staff"
)

const partnersPath = "/partners"

// ListSections returns the partner list.
func ListSections() []backoffice.Section {
	return []backoffice.Section{{TitleID: "backoffice.partners.title", Role: staff.RoleOperator, Routes: []backoffice.Route{
		{Path: partnersPath, BuildPage: buildPartnerListPage, Actions: map[string]backoffice.Action{"partner.create": createPartner}},
		{Path: partnersPath + "/:id", BuildPage: buildPartnerPage, Actions: map[string]backoffice.Action{"partner.update": updatePartner}},
	}}}
}

func buildPartnerListPage(request *backoffice.Request) (backoffice.Page, error) {
	var partners []partner.Partner
	if err := request.DB.Order("is_active DESC, fold_text(name)").Find(&partners).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("list partners: %w", err)
	}
	table := backoffice.Table{TitleID: "backoffice.partners.list", ColumnIDs: []string{"backoffice.name", "backoffice.partners.region", "backoffice.status"}}
	for _, row := range partners {
		table.AddRow(
			backoffice.Cell{Text: row.Name, Note: getKindName(request, row), Path: partnersPath + "/" + row.ID.String()},
			backoffice.NewTextCell(row.Region),
			newStatusCell(request, row),
		)
	}
	return backoffice.Page{
		Title:      request.Translate("backoffice.partners.title"),
		Subtitle:   request.Translate("backoffice.partners.subtitle"),
		Blocks:     []backoffice.Block{table},
		SideBlocks: []backoffice.Block{buildCreationForm(request)},
	}, nil
}

func buildPartnerPage(request *backoffice.Request) (backoffice.Page, error) {
	storedPartner, err := partner.GetPartner(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	return backoffice.Page{
		Title:    storedPartner.Name,
		Subtitle: getKindName(request, storedPartner) + " · " + storedPartner.Region,
		Status:   newStatusCell(request, storedPartner),
		BackPath: partnersPath,
		Blocks:   []backoffice.Block{buildUpdateForm(request, storedPartner)},
	}, nil
}

func getKindName(request *backoffice.Request, storedPartner partner.Partner) string {
	return request.Translate(kindLabelPrefix + string(storedPartner.Kind))
}

func newStatusCell(request *backoffice.Request, storedPartner partner.Partner) backoffice.Cell {
	if storedPartner.IsActive {
		return request.NewBadgeCell("backoffice.partners.active", backoffice.TonePositive)
	}
	return request.NewBadgeCell("backoffice.partners.inactive", backoffice.ToneNeutral)
}
