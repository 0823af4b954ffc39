package partner

import (
	"context"
	"fmt"

	"porteira/server/internal/api"
	"porteira/server/internal/core"
	"porteira/server/internal/usertext"
)

// Service reads the partners that customers see.
type Service struct {
	core.Services
}

// ListPartners returns the active partners that match filter, ordered by name.
func (s *Service) ListPartners(ctx context.Context, filter api.ListPartnersParams) ([]Partner, error) {
	query := s.DB.WithContext(ctx).Where("is_active")
	if filter.Kind != "" {
		query = query.Where("kind = ?", filter.Kind)
	}
	if filter.Region != "" {
		query = query.Where("fold_text(region) = ?", usertext.FoldText(filter.Region))
	}
	var partners []Partner
	if err := query.Order("fold_text(name)").Find(&partners).Error; err != nil {
		return nil, fmt.Errorf("list partners: %w", err)
	}
	return partners, nil
}
