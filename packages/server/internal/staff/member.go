// Package staff manages the people who use the back office, their sign-in and their audit trail.
package staff

import (
	"fmt"
	"net/http"
	"net/mail"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/clock"
	"porteira/server/internal/core"
	"porteira/server/internal/database"
	"porteira/server/internal/usertext"
)

// Refusals of staff management.
var (
	ErrInvalidName      = apierror.Define(http.StatusUnprocessableEntity, "staff_name_required")
	ErrInvalidEmail     = apierror.Define(http.StatusUnprocessableEntity, "staff_email_invalid")
	ErrInvalidRole      = apierror.Define(http.StatusUnprocessableEntity, "staff_role_invalid")
	ErrEmailInUse       = apierror.Define(http.StatusConflict, "staff_email_in_use")
	ErrSelfDeactivation = apierror.Define(http.StatusConflict, "staff_self_deactivation")
	// ErrSameOperator refuses an approval by the operator who made the request.
	ErrSameOperator = apierror.Define(http.StatusForbidden, "second_operator_required")
)

// Role decides which pages a member can open. Roles do not overlap.
type Role string

// The roles.
const (
	RoleAdvisor       Role = "advisor"
	RoleOperator      Role = "operator"
	RoleAdministrator Role = "administrator"
)

// Roles lists every role.
var Roles = []Role{RoleAdvisor, RoleOperator, RoleAdministrator}

// Member is one employee.
type Member struct {
	ID            uuid.UUID
	Name          string
	Email         string
	Role          Role
	CreatedAt     time.Time
	DeactivatedAt *time.Time
}

// TableName implements GORM's Tabler.
func (Member) TableName() string { return "staff_members" }

// Service invites and authenticates members.
type Service struct {
	core.Services
	SessionClock clock.Clock
}

// CreateMember validates and stores a member who has no passkey yet.
func CreateMember(tx *gorm.DB, name, email string, role Role) (Member, error) {
	address, err := mail.ParseAddress(usertext.Clean(email))
	switch {
	case usertext.CleanLine(name) == "":
		return Member{}, ErrInvalidName.WithField("name")
	case err != nil:
		return Member{}, ErrInvalidEmail.WithField("email")
	case !slices.Contains(Roles, role):
		return Member{}, ErrInvalidRole.WithField("role")
	}
	member := Member{ID: database.NewID(), Name: usertext.CleanLine(name), Email: strings.ToLower(address.Address), Role: role}
	err = tx.Create(&member).Error
	if database.IsConstraintViolation(err, "staff_members_active_email") {
		return Member{}, ErrEmailInUse.WithField("email")
	}
	if err != nil {
		return Member{}, fmt.Errorf("create staff member role=%s: %w", role, err)
	}
	return member, nil
}

// DeactivateMember ends a member's access, including their open sessions.
func DeactivateMember(tx *gorm.DB, memberID, administratorID uuid.UUID) error {
	if memberID == administratorID {
		return ErrSelfDeactivation
	}
	err := tx.Model(&Member{}).Where("id = ? AND deactivated_at IS NULL", memberID).Update("deactivated_at", tx.NowFunc()).Error
	if err != nil {
		return fmt.Errorf("deactivate staff member id=%s: %w", memberID, err)
	}
	return nil
}
