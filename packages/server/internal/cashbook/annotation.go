package cashbook

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

type annotation struct {
	TransactionID   uuid.UUID `gorm:"primaryKey"`
	AccountID       uuid.UUID
	CounterpartyKey string
	Category        api.AnnotationCategory
	PropertyID      *uuid.UUID
	DocumentType    api.AnnotationDocumentType
	DocumentNumber  string
	// AddedTaxID is never compared with the transaction's, since the answer would reveal a masked CPF.
	AddedTaxID string
	UpdatedAt  time.Time
}

func (a annotation) toResponse() api.Annotation {
	return api.Annotation{
		Category:          a.Category,
		PropertyID:        database.GetValueOrZero(a.PropertyID),
		DocumentType:      a.DocumentType,
		DocumentNumber:    a.DocumentNumber,
		CounterpartyTaxID: taxid.Format(a.AddedTaxID),
	}
}

func getEntry(db *gorm.DB, accountID, transactionID uuid.UUID) (entry, error) {
	var found entry
	if err := db.Where("id = ? AND account_id = ?", transactionID, accountID).Take(&found).Error; err != nil {
		return entry{}, fmt.Errorf("get cash book entry id=%s: %w", transactionID, err)
	}
	return found, nil
}

func getAnnotationDetail(db *gorm.DB, accountID, transactionID uuid.UUID) (api.AnnotationDetail, error) {
	subject, err := getEntry(db, accountID, transactionID)
	if err != nil {
		return api.AnnotationDetail{}, err
	}
	var stored annotation
	if err := db.Where("transaction_id = ?", transactionID).Find(&stored).Error; err != nil {
		return api.AnnotationDetail{}, fmt.Errorf("find annotation transactionID=%s: %w", transactionID, err)
	}
	detail := api.AnnotationDetail{Annotation: stored.toResponse(), IsTaxIDMissing: subject.getVisibleTaxID() == ""}
	if stored.Category == "" {
		suggestions, err := findSuggestions(db, []uuid.UUID{transactionID})
		if err != nil {
			return api.AnnotationDetail{}, err
		}
		detail.Suggestion = suggestions[transactionID]
	}
	detail.Properties, err = listProperties(db, accountID)
	return detail, err
}

// findSuggestions returns, by transaction ID, the latest annotation of the same counterparty and direction.
func findSuggestions(db *gorm.DB, transactionIDs []uuid.UUID) (map[uuid.UUID]api.AnnotationSuggestion, error) {
	var rows []struct {
		ID uuid.UUID
		api.AnnotationSuggestion
	}
	err := db.Raw(`
		SELECT entries.id, latest.category, latest.property_id
		FROM cash_book_entries AS entries, LATERAL (
			SELECT category, property_id FROM annotations
			WHERE account_id = entries.account_id AND counterparty_key = entries.counterparty_key
			ORDER BY updated_at DESC, transaction_id DESC LIMIT 1
		) AS latest
		WHERE entries.id IN ?`, transactionIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find suggestions transactionCount=%d: %w", len(transactionIDs), err)
	}
	suggestions := make(map[uuid.UUID]api.AnnotationSuggestion, len(rows))
	for _, row := range rows {
		suggestions[row.ID] = row.AnnotationSuggestion
	}
	return suggestions, nil
}

// SetAnnotation creates or replaces the annotation of one of the account's transactions.
func SetAnnotation(tx *gorm.DB, accountID, transactionID uuid.UUID, request api.Annotation) error {
	addedTaxID, err := taxid.Parse(request.CounterpartyTaxID)
	if err != nil && !errors.Is(err, taxid.ErrEmpty) {
		return apierror.ErrInvalidTaxID.WithField("counterpartyTaxId")
	}
	subject, err := getEntry(tx, accountID, transactionID)
	if err != nil {
		return err
	}
	propertyID, err := lockOptionalProperty(tx, accountID, request.PropertyID)
	if err != nil {
		return err
	}
	err = tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&annotation{
		TransactionID:   transactionID,
		AccountID:       accountID,
		CounterpartyKey: subject.CounterpartyKey,
		Category:        request.Category,
		PropertyID:      propertyID,
		DocumentType:    request.DocumentType,
		DocumentNumber:  usertext.CleanLine(request.DocumentNumber),
		AddedTaxID:      addedTaxID,
	}).Error
	if err != nil {
		return fmt.Errorf("save annotation transactionID=%s: %w", transactionID, err)
	}
	return nil
}

func deleteAnnotation(db *gorm.DB, accountID, transactionID uuid.UUID) error {
	if err := db.Where("transaction_id = ? AND account_id = ?", transactionID, accountID).Delete(&annotation{}).Error; err != nil {
		return fmt.Errorf("delete annotation transactionID=%s: %w", transactionID, err)
	}
	return nil
}
