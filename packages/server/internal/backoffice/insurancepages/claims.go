package insurancepages

import (
	"fmt"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/insurance"
)

func buildClaimListPage(request *backoffice.Request) (backoffice.Page, error) {
	isForwardedTab := request.Query.Get("status") == "forwarded"
	page, err := findClaims(request, isForwardedTab)
	if err != nil {
		return backoffice.Page{}, fmt.Errorf("list insurance claims: %w", err)
	}

	timeColumnID, newTimeCell := "backoffice.waiting", request.NewWaitCell
	if isForwardedTab {
		timeColumnID, newTimeCell = "backoffice.claims.reported_at", request.NewTimeCell
	}
	table := backoffice.Table{
		Filters: []backoffice.Link{
			{LabelID: "backoffice.claims.to_forward", Path: claimsPath, IsSelected: !isForwardedTab},
			{LabelID: "backoffice.claims.forwarded", Path: claimsPath + "?status=forwarded", IsSelected: isForwardedTab},
		},
		ColumnIDs:  []string{"backoffice.claims.protocol", "backoffice.customer", "backoffice.claims.event", timeColumnID},
		EmptyID:    "backoffice.claims.empty",
		NextCursor: page.NextCursor,
		IsLive:     !isForwardedTab,
	}
	for _, claim := range page.Rows {
		table.AddRow(
			backoffice.Cell{Text: claim.ProtocolNumber, Path: claimsPath + "/" + claim.ID.String()},
			backoffice.Cell{Text: claim.Proposal.Customer.LegalName, Note: claim.Proposal.GetTitle(request.Context)},
			newEventCell(request, claim),
			newTimeCell(claim.CreatedAt),
		)
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.claims.title"),
		Subtitle: request.Translate("backoffice.claims.subtitle"),
		Blocks:   []backoffice.Block{table},
	}, nil
}

// findClaims returns waiting notices oldest first, or forwarded ones newest first, by page.
func findClaims(request *backoffice.Request, isForwarded bool) (page database.Page[insurance.Claim], err error) {
	query := request.DB.Preload("Proposal.Customer")
	if isForwarded {
		return database.FindPage[insurance.Claim](query.Where("forwarded_at IS NOT NULL"), request.GetCursor())
	}
	err = query.Where("forwarded_at IS NULL").Order("created_at, id").Limit(maxQueueRowCount).Find(&page.Rows).Error
	return page, err
}

func buildClaimPage(request *backoffice.Request) (backoffice.Page, error) {
	var claim insurance.Claim
	if err := request.DB.Preload("Proposal.Customer").Preload("Proposal.Quote").Where("id = ?", request.ID).Take(&claim).Error; err != nil {
		return backoffice.Page{}, fmt.Errorf("get insurance claim id=%s: %w", request.ID, err)
	}
	policy := *claim.Proposal
	page := backoffice.Page{
		Title:      request.Translate("backoffice.claims.protocol") + " " + claim.ProtocolNumber,
		Subtitle:   getTypeName(request, policy) + " · " + policy.Customer.LegalName,
		Status:     request.NewBadgeCell("backoffice.claims.forwarded", backoffice.TonePositive),
		BackPath:   claimsPath,
		Links:      []backoffice.Link{{LabelID: "backoffice.claims.open_policy", Path: getProposalPath(policy.ID)}},
		Blocks:     []backoffice.Block{buildClaimDetails(request, claim), buildTermsDetails(request, policy)},
		SideBlocks: []backoffice.Block{buildCustomerDetails(request, policy)},
	}
	if claim.ForwardedAt == nil {
		page.Status = request.NewBadgeCell("backoffice.claims.to_forward", backoffice.ToneWarning)
		page.SideBlocks = append(page.SideBlocks, backoffice.Form{
			Action:   "insurance.forward_claim",
			HintID:   "backoffice.claims.forward_hint",
			SubmitID: "backoffice.claims.forward",
			Fields:   []backoffice.Field{{Name: "insurerReference", LabelID: "backoffice.claims.insurer_reference"}},
		})
	}
	return page, nil
}

func buildClaimDetails(request *backoffice.Request, claim insurance.Claim) backoffice.Details {
	delayDayCount := calendar.GetDate(claim.CreatedAt).CountDaysSince(claim.EventDate)
	return backoffice.Details{TitleID: "backoffice.claims.notice", Items: []backoffice.Item{
		{LabelID: "backoffice.insurance.subject", Value: newSubjectCell(request, *claim.Proposal)},
		{LabelID: "backoffice.claims.event", Value: newEventCell(request, claim)},
		{LabelID: "backoffice.description", Value: backoffice.NewTextCell(claim.Description)},
		{LabelID: "backoffice.claims.reported_at", Value: request.NewTimeCell(claim.CreatedAt)},
		{LabelID: "backoffice.claims.delay", Value: request.NewCountCell(delayDayCount)},
		{LabelID: "backoffice.claims.insurer_reference", Value: backoffice.NewTextCell(claim.InsurerReference)},
	}}
}

func forwardClaim(request *backoffice.Request) (backoffice.Result, error) {
	insurerReference := request.Form.GetText("insurerReference", 40)
	if err := request.Form.Err(); err != nil {
		return backoffice.Result{}, err
	}
	return backoffice.Result{}, insurance.ForwardClaim(request.DB, request.ID, insurerReference)
}

func newEventCell(request *backoffice.Request, claim insurance.Claim) backoffice.Cell {
	return backoffice.Cell{Text: request.Translate("backoffice.claims.events." + string(claim.Event)), Note: request.Language.FormatDate(claim.EventDate)}
}
