package confirmation

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
)

// commitGracePeriod covers a request that consumed its challenge just before the expiry and has
// not committed yet. It must exceed the request timeout.
const commitGracePeriod = 30 * time.Second

// GetOutcome reports what became of an idempotency key. One statement reads the record and the
// challenges, because a commit between two statements would hide both.
func (s *Service) GetOutcome(ctx context.Context, customerID, key uuid.UUID) (api.Outcome, error) {
	var row struct {
		Result             json.RawMessage `gorm:"serializer:json"`
		Refusal            *apierror.Error `gorm:"serializer:json"`
		HasUsableChallenge bool
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT result, refusal, has_usable_challenge
		FROM (
			SELECT EXISTS (SELECT FROM challenges WHERE idempotency_key = ? AND subject = ? AND expires_at > ?)
		) AS challenge (has_usable_challenge)
		LEFT JOIN idempotency_records ON customer_id = ? AND key = ?`,
		key, customerID.String(), s.sessionClock.Now().Add(-commitGracePeriod), customerID, key).Find(&row).Error
	switch {
	case err != nil:
		return api.Outcome{}, fmt.Errorf("get outcome key=%s: %w", key, err)
	case row.Refusal != nil:
		return api.Outcome{Status: api.OutcomeStatusRefused, Error: row.Refusal.ToResponse(ctx)}, nil //nolint:nilerr // The refusal is the answer.
	case row.Result != nil:
		return api.Outcome{Status: api.OutcomeStatusCompleted, Result: row.Result}, nil
	case row.HasUsableChallenge:
		return api.Outcome{Status: api.OutcomeStatusPending}, nil
	default:
		return api.Outcome{Status: api.OutcomeStatusNotExecuted}, nil
	}
}
