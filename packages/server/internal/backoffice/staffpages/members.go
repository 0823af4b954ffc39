// Package staffpages holds the administrator's pages.
package staffpages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

// Pages needs Origin, the server's public address, to show invitation links.
type Pages struct {
	Staff  *staff.Service
	Origin string
}

// ListSections returns the staff list and the audit log.
func (p Pages) ListSections() []backoffice.Section {
	return []backoffice.Section{
		{TitleID: "backoffice.staff.title", Role: staff.RoleAdministrator, Routes: []backoffice.Route{
			{Path: "/staff", BuildPage: buildMemberListPage, Actions: map[string]backoffice.Action{"staff.invite": p.inviteMember}},
			{Path: "/staff/:id", BuildPage: buildMemberPage, Actions: map[string]backoffice.Action{"staff.deactivate": deactivateMember}},
		}},
		{TitleID: "backoffice.audit_log.title", Role: staff.RoleAdministrator, Routes: []backoffice.Route{
			{Path: "/audit-log", BuildPage: buildAuditLogPage},
		}},
	}
}

func buildMemberListPage(request *backoffice.Request) (backoffice.Page, error) {
	var members []staff.Member
	if err := request.DB.Order("deactivated_at DESC NULLS FIRST, name").Find(&members).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("list staff members: %w", err)
	}
	table := backoffice.Table{TitleID: "backoffice.staff.members", ColumnIDs: []string{"backoffice.name", "backoffice.staff.role", "backoffice.status"}}
	for _, member := range members {
		table.AddRow(newMemberCell(member), newRoleCell(request, member), newStatusCell(request, member))
	}
	invitationForm := backoffice.Form{Action: "staff.invite", TitleID: "backoffice.staff.invite", SubmitID: "backoffice.staff.create_link", Fields: []backoffice.Field{
		{Name: "name", LabelID: "backoffice.name"},
		{Name: "email", LabelID: "backoffice.staff.email"},
		{Name: "role", LabelID: "backoffice.staff.role", Type: backoffice.FieldTypeSelect, Options: backoffice.ListOptions(request, "backoffice.role.", staff.Roles)},
	}}
	return backoffice.Page{
		Title:      request.Translate("backoffice.staff.title"),
		Blocks:     []backoffice.Block{table},
		SideBlocks: []backoffice.Block{invitationForm},
	}, nil
}

func (p Pages) inviteMember(request *backoffice.Request) (backoffice.Result, error) {
	name, email := request.Form.GetText("name", 140), request.Form.GetText("email", 254)
	role := backoffice.GetChoice(request.Form, "role", staff.Roles)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	invitation, err := p.Staff.InviteMember(request.DB, name, email, role)
	if err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{Page: &backoffice.Page{
		Title:    name,
		Subtitle: request.Translate("backoffice.staff.link_hint"),
		BackPath: "/staff",
		Blocks:   []backoffice.Block{backoffice.Notice{Tone: backoffice.ToneAccent, Text: backoffice.BuildInvitationURL(p.Origin, invitation)}},
	}}, nil
}

func buildMemberPage(request *backoffice.Request) (backoffice.Page, error) {
	var member staff.Member
	if err := request.DB.Where("id = ?", request.ID).Take(&member).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get staff member id=%s: %w", request.ID, err)
	}
	auditTable, err := buildAuditTable(request, request.DB.Where("member_id = ?", member.ID))
	if err != nil {
		return backoffice.Page{}, err
	}
	page := backoffice.Page{
		Title:    member.Name,
		Subtitle: newRoleCell(request, member).Text + " · " + member.Email,
		Status:   newStatusCell(request, member),
		BackPath: "/staff",
		Blocks:   []backoffice.Block{auditTable},
	}
	if member.DeactivatedAt == nil {
		page.SideBlocks = []backoffice.Block{backoffice.Form{
			Action: "staff.deactivate", HintID: "backoffice.staff.deactivate_hint", SubmitID: "backoffice.staff.deactivate", IsDestructive: true,
		}}
	}
	return page, nil
}

func deactivateMember(request *backoffice.Request) (backoffice.Result, error) {
	return backoffice.Result{}, staff.DeactivateMember(request.DB, request.ID, request.Member.ID)
}

func newMemberCell(member staff.Member) backoffice.Cell {
	return backoffice.Cell{Text: member.Name, Note: member.Email, Path: "/staff/" + member.ID.String()}
}

func newRoleCell(request *backoffice.Request, member staff.Member) backoffice.Cell {
	return backoffice.NewTextCell(request.Translate("backoffice.role." + string(member.Role)))
}

func newStatusCell(request *backoffice.Request, member staff.Member) backoffice.Cell {
	if member.DeactivatedAt != nil {
		return request.NewBadgeCell("backoffice.staff.deactivated", backoffice.ToneNeutral)
	}
	return request.NewBadgeCell("backoffice.staff.active", backoffice.TonePositive)
}
