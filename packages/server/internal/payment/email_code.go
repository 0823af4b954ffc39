package payment

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/mail"
	"porteira/server/internal/pix"
	"porteira/server/internal/usertext"
)

const (
	emailCodeLifetime        = 10 * time.Minute
	maxEmailCodeAttemptCount = 5
	// An account gets at most maxEmailCodeCount codes in emailCodeRetention. That bounds both the
	// guesses at an address and the mail that its owner receives.
	maxEmailCodeCount  = 10
	emailCodeRetention = 24 * time.Hour
)

var emailCodePattern = regexp.MustCompile(`^[0-9]{6}$`)

// emailCode proves that a customer reads an e-mail address.
type emailCode struct {
	ID           uuid.UUID
	AccountID    uuid.UUID
	Email        string
	CodeDigest   []byte
	AttemptCount int
	IsVerified   bool
	ExpiresAt    time.Time
}

func (c emailCode) toResponse() api.PixEmailCode {
	return api.PixEmailCode{ID: c.ID, Email: c.Email, ExpiresAt: c.ExpiresAt}
}

func (s *Service) sendEmailCode(tx *gorm.DB, accountID uuid.UUID, typedEmail string) (emailCode, error) {
	if s.MailSender == nil {
		return emailCode{}, ErrEmailKeysUnavailable
	}
	key, err := pix.ParseKey(typedEmail)
	if err != nil || key.Type != pix.KeyTypeEmail {
		return emailCode{}, ErrInvalidEmailKey.WithField("email")
	}
	if err := checkEmailKeyAvailable(tx, accountID, key.Value); err != nil {
		return emailCode{}, err
	}
	code, digits, err := createEmailCode(tx, accountID, key.Value)
	if err != nil {
		return emailCode{}, err
	}

	ctx := tx.Statement.Context
	err = s.MailSender.SendMessage(ctx, mail.Message{
		To:      code.Email,
		Subject: locale.NewMessage("mail.pix_key_code.subject").Translate(ctx),
		Body:    locale.NewMessage("mail.pix_key_code.body", locale.NewTextParam("code", digits)).Translate(ctx),
	})
	if err != nil {
		s.Logger.WarnContext(ctx, "e-mail code was not sent", "accountID", accountID, "error", err)
		return emailCode{}, ErrEmailNotSent
	}
	return code, nil
}

func checkEmailKeyAvailable(db *gorm.DB, accountID uuid.UUID, email string) error {
	owner, err := getKeyOwner(db, accountID)
	if err != nil {
		return err
	}
	if err := owner.checkNewKey(email); err != nil {
		return err
	}
	holder, err := findKeyHolder(db, email)
	if holder != nil {
		return ErrPixKeyInUse
	}
	return err
}

func createEmailCode(tx *gorm.DB, accountID uuid.UUID, email string) (code emailCode, digits string, err error) {
	if err := checkEmailCodeLimit(tx, accountID); err != nil {
		return emailCode{}, "", err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return emailCode{}, "", fmt.Errorf("generate e-mail code: %w", err)
	}
	digits = fmt.Sprintf("%06d", number)
	code = emailCode{ID: database.NewID(), AccountID: accountID, Email: email, ExpiresAt: tx.NowFunc().Add(emailCodeLifetime)}
	code.CodeDigest = hashEmailCode(code.ID, digits)
	if err := tx.Create(&code).Error; err != nil {
		return emailCode{}, "", fmt.Errorf("create e-mail code accountID=%s: %w", accountID, err)
	}
	return code, digits, nil
}

// checkEmailCodeLimit serializes an account's requests with an advisory lock. The account's row
// lock would hold its payments up while the SMTP server answers.
func checkEmailCodeLimit(tx *gorm.DB, accountID uuid.UUID) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "email_codes:"+accountID.String()).Error; err != nil {
		return fmt.Errorf("lock e-mail codes accountID=%s: %w", accountID, err)
	}
	var codeCount int64
	err := tx.Model(&emailCode{}).Where("account_id = ? AND expires_at > ?", accountID, tx.NowFunc().Add(-emailCodeRetention)).Count(&codeCount).Error
	if err != nil {
		return fmt.Errorf("count e-mail codes accountID=%s: %w", accountID, err)
	}
	if codeCount >= maxEmailCodeCount {
		return ErrEmailCodeLimit
	}
	return nil
}

// verifyEmailCode counts and checks an attempt in one statement, which commits even though a wrong
// code is refused.
func (s *Service) verifyEmailCode(ctx context.Context, accountID, codeID uuid.UUID, typedCode string) (emailCode, error) {
	digits := usertext.RemoveCharacters(usertext.CleanCode(typedCode), " .-")
	if !emailCodePattern.MatchString(digits) {
		return emailCode{}, ErrEmailCodeFormat.WithField("code")
	}
	var code emailCode
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE email_codes SET attempt_count = attempt_count + 1, is_verified = (code_digest = ?)
		WHERE id = ? AND account_id = ? AND expires_at > ? AND attempt_count < ?
		RETURNING *`, hashEmailCode(codeID, digits), codeID, accountID, s.Clock.Now(), maxEmailCodeAttemptCount).Find(&code)
	switch {
	case result.Error != nil:
		return emailCode{}, fmt.Errorf("verify e-mail code id=%s: %w", codeID, result.Error)
	case code.IsVerified:
		return code, nil
	case result.RowsAffected == 0, code.AttemptCount == maxEmailCodeAttemptCount:
		return emailCode{}, ErrEmailCodeExpired.WithField("code")
	default:
		return emailCode{}, ErrEmailCodeIncorrect.WithField("code")
	}
}

// consumeEmailCode returns the address of a verified code, and expires the code.
func consumeEmailCode(tx *gorm.DB, accountID, codeID uuid.UUID) (string, error) {
	var code emailCode
	now := tx.NowFunc()
	result := tx.Model(&code).Clauses(clause.Returning{}).
		Where("id = ? AND account_id = ? AND is_verified AND expires_at > ?", codeID, accountID, now).Update("expires_at", now)
	if result.Error != nil {
		return "", fmt.Errorf("consume e-mail code id=%s: %w", codeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return "", ErrEmailNotVerified
	}
	return code.Email, nil
}

func (s *Service) deleteExpiredEmailCodes(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Where("expires_at < ?", s.Clock.Now().Add(-emailCodeRetention)).Delete(&emailCode{}).Error; err != nil {
		return fmt.Errorf("delete expired e-mail codes: %w", err)
	}
	return nil
}

func hashEmailCode(codeID uuid.UUID, digits string) []byte {
	digest := sha256.Sum256([]byte(codeID.String() + digits))
	return digest[:]
}
