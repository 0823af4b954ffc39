package devroutes

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"porteira/server/dev/internal/seed"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/middleware"
)

// signInStaff opens the back office as a seeded member, with no passkey.
func (r Routes) signInStaff(c *gin.Context) {
	db := r.App.DB.WithContext(c.Request.Context())
	member, err := seed.GetStaffMember(db, c.Param("loginId"))
	if err != nil {
		middleware.WriteError(c, err)
		return
	}
	sessionToken, err := r.App.Staff.CreateSession(db, member.ID)
	if err != nil {
		middleware.WriteError(c, err)
		return
	}
	c.SetCookie(backoffice.SessionCookie, sessionToken, 0, backoffice.BasePath, "", false, true)
	c.Redirect(http.StatusSeeOther, backoffice.BasePath)
}
