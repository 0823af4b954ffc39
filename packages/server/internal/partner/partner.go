// Package partner holds the auction houses and rural associations that the bank works with.
package partner

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
)

// Kinds lists every kind of partner.
var Kinds = []api.PartnerKind{api.PartnerKindAuctionHouse, api.PartnerKindAssociation}

// Partner is an auction house or an association.
type Partner struct {
	ID   uuid.UUID
	Kind api.PartnerKind
	Name string
	// Region is one of Regions.
	Region string
	// WebsiteURL is an HTTPS address, or empty.
	WebsiteURL string
	// TaxID and PixKey, in their stored forms, are how an auction house is paid from a credit letter.
	TaxID  string
	PixKey string
	// IsActive is false for a former partner, which customers do not see.
	IsActive bool
}

// ToResponse returns the API form, which has no payment details.
func (p Partner) ToResponse() api.Partner {
	return api.Partner{ID: p.ID, Kind: p.Kind, Name: p.Name, Region: p.Region, WebsiteURL: p.WebsiteURL}
}

// GetPartner reads a partner, active or not.
func GetPartner(db *gorm.DB, partnerID uuid.UUID) (Partner, error) {
	var partner Partner
	if err := db.Where("id = ?", partnerID).Take(&partner).Error; err != nil {
		return Partner{}, fmt.Errorf("get partner id=%s: %w", partnerID, err)
	}
	return partner, nil
}

// CreatePartner validates partner and stores it as active, under a new ID.
func CreatePartner(tx *gorm.DB, partner Partner) (Partner, error) {
	partner.ID, partner.IsActive = database.NewID(), true
	if err := partner.normalizeFields(); err != nil {
		return Partner{}, err
	}
	if err := tx.Create(&partner).Error; err != nil {
		return Partner{}, fmt.Errorf("create partner: %w", err)
	}
	return partner, nil
}

// UpdatePartner validates partner and replaces every field of the stored row.
func UpdatePartner(tx *gorm.DB, partner Partner) error {
	if err := partner.normalizeFields(); err != nil {
		return err
	}
	if _, err := GetPartner(tx, partner.ID); err != nil {
		return err
	}
	if err := tx.Select("*").Updates(&partner).Error; err != nil {
		return fmt.Errorf("update partner id=%s: %w", partner.ID, err)
	}
	return nil
}
