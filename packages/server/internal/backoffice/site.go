package backoffice

import (
	"embed"
	"errors"
	"net/http"
	"path/filepath"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"porteira/server/internal/apierror"
	"porteira/server/internal/auth"
	"porteira/server/internal/locale"
	"porteira/server/internal/middleware"
	"porteira/server/internal/staff"
)

// Refusals of a staff request.
var (
	ErrRoleForbidden = apierror.Define(http.StatusForbidden, "staff_role_forbidden")
	ErrCrossOrigin   = apierror.Define(http.StatusForbidden, "cross_origin_request")
)

const (
	languageCookie        = "porteira_language"
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; font-src 'self'; " +
		"connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

//go:embed static
var staticFiles embed.FS

var crossOriginProtection = http.NewCrossOriginProtection()

// Site is the whole back office.
type Site struct {
	Staff       *staff.Service
	RateLimiter *middleware.RateLimiter
	Sections    []Section
	// IsHTTPS is false only on localhost.
	IsHTTPS bool
	// FontDirectory holds the @expo-google-fonts/space-grotesk package. Without it, pages use a system font.
	FontDirectory string
}

// RegisterRoutes adds every page under BasePath.
func (s *Site) RegisterRoutes(router gin.IRouter) {
	group := router.Group(BasePath, s.protectRequest)
	group.GET("/static/:name", func(c *gin.Context) { c.FileFromFS("static/"+c.Param("name"), http.FS(staticFiles)) })
	for _, weight := range []string{"400Regular", "500Medium", "700Bold"} {
		group.GET("/fonts/"+weight+".ttf", func(c *gin.Context) {
			c.Header("Cache-Control", "public, max-age=604800")
			c.File(filepath.Join(s.FontDirectory, weight, "SpaceGrotesk_"+weight+".ttf"))
		})
	}
	s.registerSignInRoutes(group)
	group.POST("/language/:language", s.setLanguage)
	group.GET("/", func(c *gin.Context) { c.Redirect(http.StatusSeeOther, BasePath) })

	for _, section := range append([]Section{s.getDashboardSection()}, s.Sections...) {
		for _, route := range section.Routes {
			handler := s.newRouteHandler(section, route)
			group.GET(route.Path, handler)
			if len(route.Actions) > 0 {
				group.POST(route.Path, handler)
			}
		}
	}
}

func (s *Site) protectRequest(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	if s.IsHTTPS {
		c.Header("Strict-Transport-Security", "max-age=31536000")
	}
	if language, err := c.Cookie(languageCookie); err == nil {
		middleware.SetContext(c, locale.WithLanguage(c.Request.Context(), locale.MatchLanguage(language)))
	}
	if err := crossOriginProtection.Check(c.Request); err != nil {
		middleware.WriteError(c, ErrCrossOrigin)
	}
}

func (s *Site) newRouteHandler(section Section, route Route) gin.HandlerFunc {
	limits := middleware.DefaultLimits
	if route.AcceptsUploads {
		limits = middleware.UploadLimits
	}
	return func(c *gin.Context) {
		cancel := middleware.ApplyLimits(c, limits)
		defer cancel()

		exchange := s.newExchange(c)
		exchange.section, exchange.route = section, route
		err := exchange.serveRoute()
		if errors.Is(err, auth.ErrUnauthenticated) {
			c.Redirect(http.StatusSeeOther, BasePath+"/sign-in")
		} else if err != nil {
			exchange.renderFailure(err)
		}
	}
}

// exchange is one request and its response.
type exchange struct {
	site    *Site
	c       *gin.Context
	request *Request
	section Section
	route   Route
}

func (s *Site) newExchange(c *gin.Context) *exchange {
	ctx := c.Request.Context()
	return &exchange{site: s, c: c, request: &Request{
		Context:  ctx,
		DB:       s.Staff.DB.WithContext(ctx),
		Now:      s.Staff.Clock.Now(),
		Language: locale.GetLanguage(ctx),
		Query:    c.Request.URL.Query(),
	}}
}

func (e *exchange) serveRoute() (err error) {
	sessionToken, _ := e.c.Cookie(SessionCookie) // A missing cookie matches no session.
	if e.request.Member, err = e.site.Staff.GetSessionMember(e.request.DB, sessionToken); err != nil {
		return err
	}
	if !e.section.isOpenTo(e.request.Member.Role) {
		return ErrRoleForbidden
	}
	if idText, hasID := e.c.Params.Get("id"); hasID {
		if e.request.ID, err = uuid.Parse(idText); err != nil {
			return apierror.ErrNotFound
		}
	}

	switch {
	case e.route.BuildFile != nil:
		return e.serveFile()
	case e.c.Request.Method == http.MethodPost:
		return e.serveAction()
	default:
		return e.servePage(nil)
	}
}

// Only the dashboard has no role.
func (s Section) isOpenTo(role staff.Role) bool {
	return s.Role == role || s.Routes[0].Path == dashboardPath
}

func (s *Site) setCookie(c *gin.Context, name, value string, maxAgeSeconds int) {
	c.SetSameSite(http.SameSiteLaxMode)
	c.SetCookie(name, value, maxAgeSeconds, BasePath, "", s.IsHTTPS, true)
}

func (s *Site) setLanguage(c *gin.Context) {
	const secondsPerYear = 365 * 24 * 60 * 60
	s.setCookie(c, languageCookie, string(locale.MatchLanguage(c.Param("language"))), secondsPerYear)
	c.Redirect(http.StatusSeeOther, BasePath)
}
