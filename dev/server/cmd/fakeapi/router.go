package main

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"porteira/server"
	"porteira/server/dev/internal/preview"
	"porteira/server/internal/apierror"
	"porteira/server/internal/apitest/example"
	"porteira/server/internal/clock"
	"porteira/server/internal/middleware"
)

func newRouter(businessClock clock.Clock) (*gin.Engine, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.Use(preview.AllowLocalOrigins(), middleware.PrepareRequest(businessClock))
	router.NoRoute(func(c *gin.Context) { middleware.WriteError(c, apierror.ErrNotFound) })
	router.GET("/healthz", func(c *gin.Context) { c.Status(http.StatusOK) })

	simulator := &simulator{}
	router.GET("/dev/error-codes", listErrorCodes)
	router.PUT("/dev/simulation", simulator.setSimulation)

	for name, operation := range middleware.IndexOperations(document) {
		method, route, _ := strings.Cut(name, " ")
		response := example.FindResponse(operation.Route)
		router.Handle(method, route, simulator.applySimulation, func(c *gin.Context) {
			if err := middleware.ValidateRequest(c, operation); err != nil {
				middleware.WriteError(c, err)
				return
			}
			c.Data(response.Status, response.ContentType, shiftTimestamps(response.Body, businessClock.Now()))
		})
	}
	return router, nil
}
