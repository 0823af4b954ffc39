package backoffice

import (
	"fmt"
	"time"

	"porteira/server/internal/locale"
)

const dashboardPath = ""

func (s *Site) getDashboardSection() Section {
	return Section{TitleID: "backoffice.dashboard.title", Routes: []Route{{Path: dashboardPath, BuildPage: s.buildDashboard}}}
}

func (s *Site) buildDashboard(request *Request) (Page, error) {
	var figures Figures
	for _, section := range s.Sections {
		if !section.isOpenTo(request.Member.Role) {
			continue
		}
		for _, queue := range section.Queues {
			figure, err := measureQueue(request, queue)
			if err != nil {
				return Page{}, err
			}
			figures.Items = append(figures.Items, Item{LabelID: queue.TitleID, Value: figure})
		}
	}
	page := Page{Title: request.Translate("backoffice.dashboard.title"), Subtitle: request.Translate("backoffice.dashboard.subtitle"), Blocks: []Block{figures}}
	if len(figures.Items) == 0 {
		page.Blocks = []Block{Notice{Tone: ToneAccent, Text: request.Translate("backoffice.dashboard.no_queues")}}
	}
	return page, nil
}

func measureQueue(request *Request, queue Queue) (Cell, error) {
	var totals struct {
		ItemCount   int
		OldestSince *time.Time
	}
	err := request.DB.Raw("SELECT count(*) AS item_count, min(waiting_since) AS oldest_since FROM (?) AS queue (waiting_since)",
		queue.SelectWaitingTimes(request.DB, request.Now)).Find(&totals).Error
	if err != nil {
		return Cell{}, fmt.Errorf("measure queue path=%s: %w", queue.Path, err)
	}
	figure := request.NewCountCell(totals.ItemCount)
	figure.Path, figure.Note = queue.Path, request.Translate("backoffice.dashboard.empty_queue")
	if totals.OldestSince != nil {
		figure.Tone = ToneAccent
		figure.Note = request.Translate("backoffice.dashboard.oldest", locale.NewTextParam("wait", request.formatWait(*totals.OldestSince)))
	}
	return figure, nil
}
