package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
	"porteira/server/internal/pix"
	"porteira/server/internal/taxid"
)

// ResolvePix normalizes a key as typed and reveals its holder's name and masked tax ID.
func (s *Service) ResolvePix(ctx context.Context, payerAccountID uuid.UUID, input string) (api.PixResolution, error) {
	key, err := pix.ParseKey(input)
	if err != nil {
		return api.PixResolution{}, explainKeyError(err).WithField("pixKeyOrBrCode")
	}
	holder, err := findRecipient(s.DB.WithContext(ctx), payerAccountID, key)
	if err != nil {
		return api.PixResolution{}, err
	}
	resolution := api.PixResolution{KeyType: api.PixKeyType(key.Type), PixKey: key.Value}
	if holder != nil {
		resolution.Recipient = &api.PixRecipient{
			ID:          holder.PixKeyID,
			Name:        holder.LegalName,
			TaxID:       taxid.Mask(holder.TaxID),
			Institution: ledger.InstitutionName,
		}
	}
	return resolution, nil
}

// ListRecentRecipients returns the last 8 keys paid among the account's last 500 transactions.
func (s *Service) ListRecentRecipients(ctx context.Context, accountID uuid.UUID) ([]api.RecentRecipient, error) {
	recipients := []api.RecentRecipient{}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT (array_agg(counterparty_name ORDER BY created_at DESC, id DESC))[1] AS name, details ->> 'pixKey' AS pix_key
		FROM (SELECT * FROM transactions WHERE account_id = ? ORDER BY created_at DESC, id DESC LIMIT 500) AS recent
		WHERE kind = 'pix_out' AND status = 'completed' AND amount_cents < 0
		GROUP BY pix_key ORDER BY max(created_at) DESC LIMIT 8`, accountID).Find(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list recent recipients accountID=%s: %w", accountID, err)
	}
	return recipients, nil
}
