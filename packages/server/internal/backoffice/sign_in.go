package backoffice

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/locale"
	"porteira/server/internal/middleware"
	"porteira/server/internal/staff"
)

// SessionCookie holds a staff session token.
const SessionCookie = "porteira_staff"

// BuildInvitationURL returns the one-time link with which a member enrols a passkey.
func BuildInvitationURL(origin, invitation string) string {
	return origin + BasePath + "/enrol/" + invitation
}

func (s *Site) registerSignInRoutes(group *gin.RouterGroup) {
	group.GET("/sign-in", s.newPublicHandler((*exchange).serveSignInPage))
	group.POST("/sign-in/challenge", s.newPublicHandler(func(e *exchange) error {
		return e.sendChallenge(s.Staff.BeginSignIn(e.request.DB))
	}))
	group.POST("/sign-in", s.newPublicHandler(func(e *exchange) error {
		return e.startSession(s.Staff.FinishSignIn)
	}))

	group.GET("/enrol/:invitation", s.newPublicHandler((*exchange).serveEnrolmentPage))
	group.POST("/enrol/:invitation/challenge", s.newPublicHandler(func(e *exchange) error {
		return e.sendChallenge(s.Staff.BeginEnrolment(e.request.DB, e.c.Param("invitation")))
	}))
	group.POST("/enrol/:invitation", s.newPublicHandler(func(e *exchange) error {
		return e.startSession(func(tx *gorm.DB, answer staff.ChallengeAnswer) (string, error) {
			return s.Staff.FinishEnrolment(tx, e.c.Param("invitation"), answer)
		})
	}))

	group.POST("/sign-out", s.newPublicHandler((*exchange).endSession))
}

func (s *Site) newPublicHandler(serveRequest func(e *exchange) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		cancel := middleware.ApplyLimits(c, middleware.DefaultLimits)
		defer cancel()
		err := s.RateLimiter.CountRequest(c, c.ClientIP(), c.Request.Method == http.MethodPost)
		if err == nil {
			err = serveRequest(s.newExchange(c))
		}
		if err != nil {
			middleware.WriteError(c, auth.ReplaceCeremonyError(err, staff.ErrPasskeyRejected))
		}
	}
}

func (e *exchange) serveSignInPage() error {
	page := Page{Title: e.request.Translate("backoffice.sign_in.title"), Subtitle: e.request.Translate("backoffice.sign_in.subtitle")}
	return e.renderTemplate("entry", view{Request: e.request, Page: page, Value: "sign_in"})
}

func (e *exchange) serveEnrolmentPage() error {
	data := view{Request: e.request, Page: Page{Title: e.request.Translate("backoffice.enrol.title")}, Value: "enrol"}
	member, err := e.site.Staff.GetInvitedMember(e.request.DB, e.c.Param("invitation"))
	if err != nil {
		data.Refusal = apierror.ClassifyError(err)
	} else {
		data.Page.Subtitle = e.request.Translate("backoffice.enrol.subtitle", locale.NewTextParam("name", member.Name))
	}
	return e.renderTemplate("entry", data)
}

func (e *exchange) sendChallenge(challenge api.Challenge, err error) error {
	if err == nil {
		e.c.JSON(http.StatusOK, challenge)
	}
	return err
}

func (e *exchange) startSession(finishCeremony func(tx *gorm.DB, answer staff.ChallengeAnswer) (string, error)) error {
	var answer staff.ChallengeAnswer
	if err := e.c.ShouldBindJSON(&answer); err != nil {
		return apierror.ErrMalformedRequest
	}
	var sessionToken string
	err := e.request.DB.Transaction(func(tx *gorm.DB) (err error) {
		sessionToken, err = finishCeremony(tx, answer)
		return err
	})
	if err != nil {
		return err
	}
	e.site.setCookie(e.c, SessionCookie, sessionToken, 0)
	e.c.JSON(http.StatusOK, gin.H{})
	return nil
}

func (e *exchange) endSession() error {
	sessionToken, _ := e.c.Cookie(SessionCookie) // A missing cookie matches no session.
	if err := staff.RevokeToken(e.request.DB, sessionToken); err != nil {
		return err
	}
	e.site.setCookie(e.c, SessionCookie, "", -1)
	e.c.Redirect(http.StatusSeeOther, BasePath+"/sign-in")
	return nil
}
