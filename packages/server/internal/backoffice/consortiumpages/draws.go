package consortiumpages

import (
	"strconv"
	"strings"

	"porteira/server/internal/backoffice"
	"porteira/server/internal/consortium"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
)

func buildDrawTable(request *backoffice.Request, group consortium.Group) (backoffice.Table, error) {
	draws, err := database.FindPage[consortium.Draw](consortium.SelectHeldDraws(request.DB, group.ID), request.GetCursor())
	table := backoffice.Table{NextCursor: draws.NextCursor, ColumnIDs: []string{"backoffice.date", "backoffice.draws.winning_bid", "backoffice.draws.awards"}}
	for _, draw := range draws.Rows {
		timeCell := request.NewTimeCell(draw.DrawAt)
		timeCell.Path = buildPath(drawsPath, draw.ID)
		table.AddRow(timeCell, newWinningBidCell(request, draw), request.NewCountCell(len(draw.Awards)))
	}
	return table, err
}

func newWinningBidCell(request *backoffice.Request, draw consortium.Draw) backoffice.Cell {
	if draw.WinningBidPct.IsZero() {
		return backoffice.Cell{Text: request.Translate("backoffice.draws.no_bid"), IsNumeric: true}
	}
	return newPctCell(request, draw.WinningBidPct)
}

func buildDrawPage(request *backoffice.Request) (backoffice.Page, error) {
	draw, err := consortium.GetHeldDraw(request.DB, request.ID)
	if err != nil {
		return backoffice.Page{}, err
	}
	awardTable := backoffice.Table{
		TitleID: "backoffice.draws.awards", EmptyID: "backoffice.draws.no_awards", ColumnIDs: []string{"backoffice.groups.quota", "backoffice.draws.awarded_by"},
	}
	for _, award := range draw.Awards {
		awardTable.AddRow(backoffice.NewTextCell(formatQuotaNumber(request, award.QuotaNumber)),
			request.NewBadgeCell("backoffice.draws.award_kind."+string(award.Kind), backoffice.ToneAccent))
	}
	quotaNumbers := make([]string, len(draw.LotteryOrder))
	for index, number := range draw.LotteryOrder {
		quotaNumbers[index] = strconv.Itoa(number)
	}
	return backoffice.Page{
		Title:    request.Translate("backoffice.draws.title", locale.NewTimeParam("drawAt", draw.DrawAt)),
		Subtitle: draw.Group.Name,
		BackPath: buildViewPath(draw.Group, viewDraws),
		Blocks: []backoffice.Block{awardTable, backoffice.Details{Items: []backoffice.Item{
			{LabelID: "backoffice.draws.winning_bid", Value: newWinningBidCell(request, draw)},
			{LabelID: "backoffice.draws.commitment", Value: backoffice.NewTextCell(draw.GetCommitment())},
			{LabelID: "backoffice.draws.seed", Value: backoffice.NewTextCell(draw.Seed)},
			{LabelID: "backoffice.draws.lottery_order", Value: backoffice.NewTextCell(strings.Join(quotaNumbers, ", "))},
		}}},
	}, nil
}
