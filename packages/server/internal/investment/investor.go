package investment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/ledger"
)

var maxRiskByProfile = map[api.InvestorProfile]int{
	api.InvestorProfileConservative: 2,
	api.InvestorProfileModerate:     3,
	api.InvestorProfileAggressive:   5,
}

// investor is an account holder. Profile is empty until they answer the questionnaire.
type investor struct {
	CustomerID uuid.UUID
	AccountID  uuid.UUID
	Kind       api.CustomerKind
	Profile    api.InvestorProfile
}

func (i investor) isRiskAboveProfile(risk int) bool {
	return i.Profile != "" && risk > maxRiskByProfile[i.Profile]
}

func getInvestor(db *gorm.DB, customerID uuid.UUID) (investor, error) {
	var holder investor
	err := db.Table("customers").Select("customer_id, accounts.id AS account_id, kind, investor_profile AS profile").
		Joins("JOIN accounts ON customer_id = customers.id").Where("customers.id = ?", customerID).Take(&holder).Error
	if err != nil {
		return investor{}, fmt.Errorf("get investor customerID=%s: %w", customerID, err)
	}
	return holder, nil
}

// investorAssessment is one completed questionnaire. Earlier ones are kept as the suitability record.
type investorAssessment struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	Answers    []api.InvestorAnswer `gorm:"serializer:json"`
	Score      int
	Profile    api.InvestorProfile
	CapReason  api.InvestorCapReason
	CreatedAt  time.Time
}

// SubmitAnswers stores the eight answers of the questionnaire and sets the customer's profile.
func SubmitAnswers(tx *gorm.DB, customerID uuid.UUID, answers []api.InvestorAnswer) (api.InvestorSuitability, error) {
	holder, err := getInvestor(tx, customerID)
	if err != nil {
		return api.InvestorSuitability{}, err
	}
	if _, err := ledger.LockAccounts(tx, holder.AccountID); err != nil {
		return api.InvestorSuitability{}, err
	}
	assessment := investorAssessment{ID: database.NewID(), CustomerID: customerID, Answers: answers, Score: calculateScore(answers)}
	assessment.Profile, assessment.CapReason = classifyAnswers(answers)
	if err := tx.Create(&assessment).Error; err != nil {
		return api.InvestorSuitability{}, fmt.Errorf("create assessment customerID=%s: %w", customerID, err)
	}
	if err := tx.Table("customers").Where("id = ?", customerID).Update("investor_profile", assessment.Profile).Error; err != nil {
		return api.InvestorSuitability{}, fmt.Errorf("set investor profile customerID=%s: %w", customerID, err)
	}
	return buildSuitability(assessment.Profile, assessment), nil
}

// GetSuitability returns the customer's profile with their latest assessment, if they have one.
func (s *Service) GetSuitability(ctx context.Context, customerID uuid.UUID) (api.InvestorSuitability, error) {
	db := s.DB.WithContext(ctx)
	holder, err := getInvestor(db, customerID)
	if err != nil {
		return api.InvestorSuitability{}, err
	}
	var assessment investorAssessment
	if err := db.Where("customer_id = ?", customerID).Order("created_at DESC, id DESC").Limit(1).Find(&assessment).Error; err != nil {
		return api.InvestorSuitability{}, fmt.Errorf("find assessment customerID=%s: %w", customerID, err)
	}
	return buildSuitability(holder.Profile, assessment), nil
}

func buildSuitability(profile api.InvestorProfile, assessment investorAssessment) api.InvestorSuitability {
	suitability := api.InvestorSuitability{InvestorProfile: profile, MaxRisk: maxRiskByProfile[profile]}
	if assessment.ID != uuid.Nil {
		suitability.Assessment = api.InvestorAssessment{
			Score: assessment.Score, MaxScore: maxScore, CapReason: assessment.CapReason, AnsweredAt: assessment.CreatedAt,
		}
	}
	return suitability
}
