package middleware

import (
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/ledger"
)

// ErrCustomerNotActive refuses an applicant whose account has not been approved.
var ErrCustomerNotActive = apierror.Define(http.StatusForbidden, "customer_not_active")

// Policy enforces what openapi.yaml declares, which the generated handlers do not.
type Policy struct {
	Operations  map[string]Operation
	Auth        *auth.Service
	RateLimiter *RateLimiter
}

// EnforcePolicy applies the limits, authentication, rate limit and schema of the matched operation.
func (p Policy) EnforcePolicy(c *gin.Context) {
	operation := p.Operations[c.Request.Method+" "+c.FullPath()]
	cancel := ApplyLimits(c, operation.Limits)
	defer cancel()

	if err := p.authorizeClient(c, operation); err != nil {
		WriteError(c, err)
		return
	}
	if err := ValidateRequest(c, operation); err != nil {
		WriteError(c, err)
		return
	}
	c.Next()
}

func (p Policy) authorizeClient(c *gin.Context, operation Operation) error {
	if operation.IsPublic {
		return p.RateLimiter.CountRequest(c, c.ClientIP(), operation.IsStrictRate)
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.ErrUnauthenticated
	}
	principal, err := p.Auth.AuthenticateToken(c.Request.Context(), token)
	if err != nil {
		return err
	}
	if err := p.RateLimiter.CountRequest(c, principal.CustomerID.String(), operation.IsStrictRate); err != nil {
		return err
	}
	if !slices.Contains(operation.CustomerStatuses, principal.Status) {
		if principal.Status == api.CustomerStatusBlocked {
			return ledger.ErrCustomerBlocked
		}
		return ErrCustomerNotActive
	}
	SetContext(c, auth.WithPrincipal(c.Request.Context(), principal))
	return nil
}
