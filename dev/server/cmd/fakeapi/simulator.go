package main

import (
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"

	"porteira/server/internal/apierror"
	"porteira/server/internal/locale"
	"porteira/server/internal/middleware"
)

// A message shows any other parameter as an ellipsis.
var exampleParams = []locale.Param{
	locale.NewAmountParam("balance", 500_00),
	locale.NewAmountParam("limit", 1_000_00),
	locale.NewAmountParam("remaining", 200_00),
}

type simulation struct {
	// Route, such as "GET /transactions/:id", limits the simulation to one operation.
	Route     string `json:"route"`
	DelayMs   int    `json:"delayMs"`
	ErrorCode string `json:"errorCode"`
}

type simulator struct {
	current atomic.Pointer[simulation]
}

func listErrorCodes(c *gin.Context) {
	statusesByCode := map[string]int{}
	for _, apiErr := range apierror.ListDefined() {
		statusesByCode[apiErr.Code] = apiErr.Status
	}
	c.JSON(http.StatusOK, statusesByCode)
}

func (s *simulator) setSimulation(c *gin.Context) {
	var requested simulation
	if err := c.ShouldBindJSON(&requested); err != nil {
		middleware.WriteError(c, apierror.ErrMalformedRequest)
		return
	}
	if requested.ErrorCode != "" && findError(requested.ErrorCode) == nil {
		middleware.WriteError(c, apierror.ErrValidationFailed.WithField("errorCode"))
		return
	}
	s.current.Store(&requested)
	c.JSON(http.StatusOK, requested)
}

func (s *simulator) applySimulation(c *gin.Context) {
	current := s.current.Load()
	if current == nil || (current.Route != "" && current.Route != c.Request.Method+" "+c.FullPath()) {
		return
	}
	select {
	case <-time.After(time.Duration(current.DelayMs) * time.Millisecond):
	case <-c.Request.Context().Done():
	}
	if apiErr := findError(current.ErrorCode); apiErr != nil {
		body := apiErr.WithParams(exampleParams...).ToResponse(c.Request.Context())
		body.Message = strings.ReplaceAll(body.Message, "<no value>", "…")
		c.AbortWithStatusJSON(apiErr.Status, body)
	}
}

func findError(code string) *apierror.Error {
	for _, apiErr := range apierror.ListDefined() {
		if apiErr.Code == code {
			return apiErr
		}
	}
	return nil
}
