package app

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"porteira/server"
	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/middleware"
)

// Router serves every HTTP route. It must be closed.
type Router struct {
	// Handler is Engine with compression of the responses above 1 KiB.
	http.Handler
	Engine      *gin.Engine
	rateLimiter *middleware.RateLimiter
}

// NewRouter returns the router. outerMiddleware runs before everything else.
func (a *App) NewRouter(outerMiddleware ...gin.HandlerFunc) (*Router, error) {
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(a.dependencies.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(outerMiddleware...)
	engine.Use(
		middleware.PrepareRequest(a.Clock),
		middleware.LogRequests(a.Logger),
		middleware.RecoverPanics(),
	)
	engine.NoRoute(func(c *gin.Context) { middleware.WriteError(c, apierror.ErrNotFound) })
	engine.NoMethod(func(c *gin.Context) { middleware.WriteError(c, apierror.ErrMethodNotAllowed) })
	engine.GET("/healthz", a.checkHealth)
	a.dependencies.Domain.RegisterWellKnownRoutes(engine)

	rateLimiter, err := middleware.NewRateLimiter(a.dependencies.RateLimits)
	if err != nil {
		return nil, err
	}
	if err := a.registerAPIRoutes(engine, rateLimiter); err != nil {
		return nil, err
	}
	backOffice := &backoffice.Site{
		Staff:         a.Staff,
		RateLimiter:   rateLimiter,
		Sections:      a.ListSections(),
		IsHTTPS:       strings.HasPrefix(a.dependencies.Origin, "https://"),
		FontDirectory: a.dependencies.FontDirectory,
	}
	backOffice.RegisterRoutes(engine)
	return &Router{Handler: gzhttp.GzipHandler(engine), Engine: engine, rateLimiter: rateLimiter}, nil
}

// Close releases the rate limiter.
func (r *Router) Close() error {
	return r.rateLimiter.Close()
}

func (a *App) registerAPIRoutes(engine *gin.Engine, rateLimiter *middleware.RateLimiter) error {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return err
	}
	policy := middleware.Policy{Operations: middleware.IndexOperations(document), Auth: a.Auth, RateLimiter: rateLimiter}
	rejectRequest := func(c *gin.Context, _ error) { middleware.WriteError(c, apierror.ErrMalformedRequest) }
	handler := api.NewStrictHandlerWithOptions(a.newAPIHandler(), nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  rejectRequest,
		HandlerErrorFunc:         middleware.WriteError,
		ResponseErrorHandlerFunc: middleware.WriteError,
	})
	api.RegisterHandlersWithOptions(engine.Group("", policy.EnforcePolicy), handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { rejectRequest(c, err) },
	})
	return nil
}

// checkHealth reads a table, so that a database with no migrations is not reported as ready.
func (a *App) checkHealth(c *gin.Context) {
	cancel := middleware.ApplyLimits(c, middleware.DefaultLimits)
	defer cancel()
	if err := a.DB.WithContext(c.Request.Context()).Exec("SELECT FROM accounts LIMIT 0").Error; err != nil {
		middleware.WriteError(c, fmt.Errorf("%w: %w", apierror.ErrUnavailable, err))
		return
	}
	c.JSON(http.StatusOK, gin.H{"status": "ready"})
}
