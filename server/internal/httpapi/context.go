package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
)

// getRequestContext returns the request's own context. Handlers receive *gin.Context, which Gin
// reuses for another request while database/sql may still be watching it from a goroutine.
func getRequestContext(ctx context.Context) context.Context {
	if c, isGinContext := ctx.(*gin.Context); isGinContext {
		return c.Request.Context()
	}
	return ctx
}
