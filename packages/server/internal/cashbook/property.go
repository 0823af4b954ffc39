package cashbook

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/usertext"
)

// Refusals of a property.
var (
	ErrPropertyNameEmpty = apierror.Define(http.StatusUnprocessableEntity, "property_name_empty")
	ErrPropertyNameTaken = apierror.Define(http.StatusConflict, "property_name_taken")
	ErrPropertyLimit     = apierror.Define(http.StatusUnprocessableEntity, "property_limit")
)

const maxPropertyCount = 50

type property struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	Code      int
	Name      string
}

func (p property) toResponse() api.FarmProperty {
	return api.FarmProperty{ID: p.ID, Code: fmt.Sprintf("%03d", p.Code), Name: p.Name}
}

func findProperties(db *gorm.DB, accountID uuid.UUID) ([]property, error) {
	var properties []property
	if err := db.Where("account_id = ?", accountID).Order("code").Find(&properties).Error; err != nil {
		return nil, fmt.Errorf("list properties accountID=%s: %w", accountID, err)
	}
	return properties, nil
}

func listProperties(db *gorm.DB, accountID uuid.UUID) ([]api.FarmProperty, error) {
	properties, err := findProperties(db, accountID)
	responses := make([]api.FarmProperty, len(properties))
	for index, property := range properties {
		responses[index] = property.toResponse()
	}
	return responses, err
}

// lockProperty keeps one of the account's properties from being deleted until tx ends.
func lockProperty(tx *gorm.DB, accountID, propertyID uuid.UUID) (property, error) {
	var locked property
	if err := database.LockRows(tx).Where("id = ? AND account_id = ?", propertyID, accountID).Take(&locked).Error; err != nil {
		return property{}, fmt.Errorf("lock property id=%s: %w", propertyID, err)
	}
	return locked, nil
}

// lockOptionalProperty returns the column value of a request's propertyID: nil for uuid.Nil.
func lockOptionalProperty(tx *gorm.DB, accountID, propertyID uuid.UUID) (*uuid.UUID, error) {
	if propertyID == uuid.Nil {
		return nil, nil
	}
	_, err := lockProperty(tx, accountID, propertyID)
	return &propertyID, err
}

// CreateProperty adds a property with the account's lowest free code.
func CreateProperty(tx *gorm.DB, accountID uuid.UUID, name string) (api.FarmProperty, error) {
	// The lock serializes the count and the choice of a code.
	if _, err := ledger.LockAccounts(tx, accountID); err != nil {
		return api.FarmProperty{}, err
	}
	properties, err := findProperties(tx, accountID)
	if err != nil {
		return api.FarmProperty{}, err
	}
	if len(properties) >= maxPropertyCount {
		return api.FarmProperty{}, ErrPropertyLimit.WithParams(locale.NewIntegerParam("maxCount", maxPropertyCount))
	}
	return saveProperty(tx, property{ID: database.NewID(), AccountID: accountID, Code: findFreeCode(properties), Name: name})
}

func findFreeCode(propertiesByCode []property) int {
	for index, property := range propertiesByCode {
		if property.Code != index+1 {
			return index + 1
		}
	}
	return len(propertiesByCode) + 1
}

func renameProperty(tx *gorm.DB, accountID, propertyID uuid.UUID, name string) (api.FarmProperty, error) {
	renamed, err := lockProperty(tx, accountID, propertyID)
	if err != nil {
		return api.FarmProperty{}, err
	}
	renamed.Name = name
	return saveProperty(tx, renamed)
}

func saveProperty(tx *gorm.DB, saved property) (api.FarmProperty, error) {
	saved.Name = usertext.CleanLine(saved.Name)
	if saved.Name == "" {
		return api.FarmProperty{}, ErrPropertyNameEmpty.WithField("name")
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns([]string{"name"})}
	err := tx.Clauses(upsert).Create(&saved).Error
	if database.IsConstraintViolation(err, "properties_unique_name") {
		return api.FarmProperty{}, ErrPropertyNameTaken.WithField("name")
	}
	if err != nil {
		return api.FarmProperty{}, fmt.Errorf("save property id=%s: %w", saved.ID, err)
	}
	return saved.toResponse(), nil
}

func deleteProperty(tx *gorm.DB, accountID, propertyID uuid.UUID) error {
	deleted, err := lockProperty(tx, accountID, propertyID)
	if err != nil {
		return err
	}
	if err := tx.Delete(&deleted).Error; err != nil {
		return fmt.Errorf("delete property id=%s: %w", propertyID, err)
	}
	return nil
}
