package forecast

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/calendar"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

// Refusals of a planned entry.
var (
	ErrDescriptionEmpty = apierror.Define(http.StatusUnprocessableEntity, "planned_description_empty")
	ErrDatePast         = apierror.Define(http.StatusUnprocessableEntity, "planned_date_past")
	ErrDateTooFar       = apierror.Define(http.StatusUnprocessableEntity, "planned_date_too_far")
	ErrEndBeforeNext    = apierror.Define(http.StatusUnprocessableEntity, "planned_end_before_next")
	ErrEntryLimit       = apierror.Define(http.StatusUnprocessableEntity, "planned_entry_limit")
)

const (
	maxEntryCount = 100
	// maxStartMonthCount catches a mistyped year.
	maxStartMonthCount = 60
)

type plannedEntry struct {
	ID          uuid.UUID
	AccountID   uuid.UUID
	Description string
	Direction   api.TransactionDirection
	AmountCents int64
	StartDate   calendar.Date
	IsMonthly   bool
	// EndDate is inclusive. It is zero for a single entry, and for a monthly one with no end.
	EndDate calendar.Date
}

// findNextDate returns the first occurrence on or after from, or the zero Date.
func (e plannedEntry) findNextDate(from calendar.Date) calendar.Date {
	date := e.StartDate
	if e.IsMonthly {
		// Counting from StartDate returns an entry of day 31 to that day after a shorter month.
		elapsedMonthCount := 12*(from.Year()-date.Year()) + int(from.Month()-date.Month())
		for monthCount := elapsedMonthCount; date.Before(from); monthCount++ {
			date = e.StartDate.AddMonths(monthCount)
		}
	}
	if date.Before(from) || (!e.EndDate.IsZero() && date.After(e.EndDate)) {
		return calendar.Date{}
	}
	return date
}

// listMovements returns the occurrences in [from, to].
func (e plannedEntry) listMovements(from, to calendar.Date) []api.ForecastMovement {
	amountCents := e.AmountCents
	if e.Direction == api.TransactionDirectionOut {
		amountCents = -amountCents
	}
	var movements []api.ForecastMovement
	for date := e.findNextDate(from); !date.IsZero() && !date.After(to); date = e.findNextDate(date.AddDays(1)) {
		movements = append(movements, api.ForecastMovement{
			Kind: api.ForecastMovementKindPlanned, Date: date, AmountCents: amountCents, Title: e.Description, PlannedEntryID: e.ID,
		})
	}
	return movements
}

func (e plannedEntry) toResponse(today calendar.Date) api.PlannedEntry {
	return api.PlannedEntry{
		ID:          e.ID,
		Description: e.Description,
		Direction:   e.Direction,
		AmountCents: e.AmountCents,
		StartDate:   e.StartDate,
		IsMonthly:   e.IsMonthly,
		EndDate:     e.EndDate,
		NextDate:    e.findNextDate(today),
	}
}

// validateEntry returns the first rule that entry violates, or nil.
func validateEntry(entry plannedEntry, today calendar.Date) error {
	switch {
	case entry.Description == "":
		return ErrDescriptionEmpty.WithField("description")
	case !entry.IsMonthly && entry.StartDate.Before(today):
		return ErrDatePast.WithField("startDate")
	case entry.StartDate.Before(today.AddMonths(-maxStartMonthCount)), entry.StartDate.After(today.AddMonths(maxStartMonthCount)):
		return ErrDateTooFar.WithField("startDate")
	case entry.findNextDate(today).IsZero():
		return ErrEndBeforeNext.WithField("endDate")
	default:
		return nil
	}
}

func findPlannedEntries(db *gorm.DB, accountID uuid.UUID) ([]plannedEntry, error) {
	var entries []plannedEntry
	if err := db.Where("account_id = ?", accountID).Order("start_date, id").Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list planned entries accountID=%s: %w", accountID, err)
	}
	return entries, nil
}

func lockPlannedEntry(tx *gorm.DB, accountID, entryID uuid.UUID) error {
	if err := database.LockRows(tx).Where("id = ? AND account_id = ?", entryID, accountID).Take(&plannedEntry{}).Error; err != nil {
		return fmt.Errorf("lock planned entry id=%s: %w", entryID, err)
	}
	return nil
}

// CreatePlannedEntry adds an entry to the account's forecast.
func CreatePlannedEntry(tx *gorm.DB, accountID uuid.UUID, request api.PlannedEntryRequest) (api.PlannedEntry, error) {
	// The lock serializes the count.
	if _, err := ledger.LockAccounts(tx, accountID); err != nil {
		return api.PlannedEntry{}, err
	}
	entries, err := findPlannedEntries(tx, accountID)
	if err != nil {
		return api.PlannedEntry{}, err
	}
	if len(entries) >= maxEntryCount {
		return api.PlannedEntry{}, ErrEntryLimit.WithParams(locale.NewIntegerParam("maxCount", maxEntryCount))
	}
	return savePlannedEntry(tx, accountID, database.NewID(), request)
}

func updatePlannedEntry(tx *gorm.DB, accountID, entryID uuid.UUID, request api.PlannedEntryRequest) (api.PlannedEntry, error) {
	if err := lockPlannedEntry(tx, accountID, entryID); err != nil {
		return api.PlannedEntry{}, err
	}
	return savePlannedEntry(tx, accountID, entryID, request)
}

func savePlannedEntry(tx *gorm.DB, accountID, entryID uuid.UUID, request api.PlannedEntryRequest) (api.PlannedEntry, error) {
	entry := plannedEntry{
		ID:          entryID,
		AccountID:   accountID,
		Description: usertext.CleanLine(request.Description),
		Direction:   request.Direction,
		AmountCents: request.AmountCents,
		StartDate:   request.StartDate,
		IsMonthly:   request.IsMonthly,
	}
	if request.IsMonthly {
		entry.EndDate = request.EndDate
	}
	today := calendar.GetDate(tx.NowFunc())
	if err := validateEntry(entry, today); err != nil {
		return api.PlannedEntry{}, err
	}
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"description", "direction", "amount_cents", "start_date", "is_monthly", "end_date"}),
	}
	if err := tx.Clauses(upsert).Create(&entry).Error; err != nil {
		return api.PlannedEntry{}, fmt.Errorf("save planned entry id=%s: %w", entryID, err)
	}
	return entry.toResponse(today), nil
}

func deletePlannedEntry(tx *gorm.DB, accountID, entryID uuid.UUID) error {
	if err := lockPlannedEntry(tx, accountID, entryID); err != nil {
		return err
	}
	if err := tx.Delete(&plannedEntry{ID: entryID}).Error; err != nil {
		return fmt.Errorf("delete planned entry id=%s: %w", entryID, err)
	}
	return nil
}
