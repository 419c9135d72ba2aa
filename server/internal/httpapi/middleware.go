package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
)

const maxBodyBytes = 1 << 20

var errBodyTooLarge = apierror.New(api.APIErrorCodeRequestTooLarge, "The request body is larger than the limit of 1 MiB.")

// logRequests logs the route's pattern, because the URL can hold credentials or any other text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		if c.Writer.Status() >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
			level = slog.LevelError
		}
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}

func limitBody(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		writeError(c, errBodyTooLarge)
		return
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	}
}

func disableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
