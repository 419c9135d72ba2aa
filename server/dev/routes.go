package main

import (
	"fmt"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/api"
	"thenly/server/internal/app"
	"thenly/server/internal/auth"
	"thenly/server/internal/clock/clocktest"
	"thenly/server/internal/model"
)

// devHandler serves the unauthenticated routes with which tests set up their state.
type devHandler struct {
	app   *app.App
	clock *clocktest.Clock
	inbox *printingInbox
}

func (h *devHandler) registerRoutes() {
	group := h.app.Router.Group("/dev", requireLoopback)
	group.POST("/accounts", serveJSON(h.saveAccount))
	group.POST("/sessions", serveJSON(h.createSession))
	group.POST("/clock", serveJSON(h.setClock))
	group.GET("/mail", h.getLatestMail)
}

// requireLoopback uses the connection's address, which no header can change.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatusJSON(http.StatusNotFound, api.APIError{
			Code:    api.APIErrorCodeNotFound,
			Message: "/dev routes are served to loopback clients only",
		})
	}
}

func serveJSON(handle func(*gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		body, err := handle(c)
		if err != nil {
			c.JSON(http.StatusBadRequest, api.APIError{Code: api.APIErrorCodeInvalidRequest, Message: err.Error()})
			return
		}
		c.JSON(http.StatusOK, body)
	}
}

func (h *devHandler) saveAccount(c *gin.Context) (any, error) {
	var request accountRequest
	if err := c.ShouldBindJSON(&request); err != nil {
		return nil, err
	}
	user, err := upsertAccount(c.Request.Context(), h.app, request)
	if err != nil {
		return nil, err
	}
	return user.ToAPI(), nil
}

func (h *devHandler) createSession(c *gin.Context) (any, error) {
	var request struct {
		Email string `json:"email"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		return nil, err
	}
	email, err := auth.ParseEmail(request.Email)
	if err != nil {
		return nil, err
	}
	var user model.User
	if err := h.app.DB.WithContext(c.Request.Context()).Take(&user, "email = ?", email).Error; err != nil {
		return nil, fmt.Errorf("find account with email %q: %w", email, err)
	}
	return h.app.Auth.CreateSession(c.Request.Context(), user.ID)
}

func (h *devHandler) setClock(c *gin.Context) (any, error) {
	var request struct {
		OffsetMs *int64 `json:"offsetMs" binding:"required"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		return nil, err
	}
	h.clock.SetOffset(time.Duration(*request.OffsetMs) * time.Millisecond)
	return gin.H{"serverTime": h.clock.Now().UnixMilli()}, nil
}

// getLatestMail answers 404 until the mail job has run.
func (h *devHandler) getLatestMail(c *gin.Context) {
	messages := h.inbox.GetMessages(strings.ToLower(c.Query("to")))
	if len(messages) == 0 {
		c.JSON(http.StatusNotFound, api.APIError{Code: api.APIErrorCodeNotFound, Message: fmt.Sprintf("no mail to %q", c.Query("to"))})
		return
	}
	c.JSON(http.StatusOK, messages[len(messages)-1])
}
