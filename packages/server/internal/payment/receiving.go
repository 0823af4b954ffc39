package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/taxid"
)

const recentChargeCount = 3

// GetReceivingOverview returns every way in which the account can be paid.
func (s *Service) GetReceivingOverview(ctx context.Context, accountID uuid.UUID) (api.ReceivingOverview, error) {
	db := s.DB.WithContext(ctx)
	owner, err := getKeyOwner(db, accountID)
	if err != nil {
		return api.ReceivingOverview{}, err
	}
	var charges []Charge
	if err := selectCharges(db, accountID).Order("created_at DESC, id DESC").Limit(recentChargeCount).Find(&charges).Error; err != nil {
		return api.ReceivingOverview{}, fmt.Errorf("list recent charges accountID=%s: %w", accountID, err)
	}
	keys := make([]api.PixKey, len(owner.Keys))
	for index, key := range owner.Keys {
		keys[index] = key.ToResponse()
	}
	return api.ReceivingOverview{
		Keys:          keys,
		KeyOptions:    s.listKeyOptions(ctx, owner),
		RecentCharges: buildChargeResponses(ctx, charges),
		WireAccount: api.WireAccount{
			Name: owner.LegalName, TaxID: taxid.Format(owner.TaxID), BankCode: OwnBankCode, Branch: owner.Branch, AccountNumber: owner.AccountNumber,
		},
	}, nil
}

func (s *Service) listKeyOptions(ctx context.Context, owner keyOwner) []api.PixKeyOption {
	options := []api.PixKeyOption{
		{Type: api.PixKeyTypeTaxID, Value: owner.TaxID},
		{Type: api.PixKeyTypePhone, Value: owner.Phone},
		{Type: api.PixKeyTypeEmail},
		{Type: api.PixKeyTypeRandom},
	}
	for index, option := range options {
		refusal := apierror.FindRefusal(owner.checkNewKey(option.Value))
		if option.Type == api.PixKeyTypeEmail && s.MailSender == nil {
			refusal = ErrEmailKeysUnavailable
		}
		if refusal != nil {
			options[index].UnavailableReason = refusal.GetMessage().Translate(ctx)
		}
	}
	return options
}
