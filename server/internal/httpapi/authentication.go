package httpapi

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"thenly/server/internal/auth"
)

const principalKey = "thenly/principal"

// getPrincipal returns the caller of an authenticated route. ctx is the handler's context.
func getPrincipal(ctx context.Context) auth.Principal {
	principal, isAuthenticated := ctx.Value(principalKey).(auth.Principal)
	if !isAuthenticated {
		panic("getPrincipal called on a route without authentication")
	}
	return principal
}

// newAuthenticator answers 401 unless the request has a valid bearer token.
func newAuthenticator(service *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, auth.ErrUnauthorized)
			return
		}
		principal, err := service.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(principalKey, principal)
	}
}

// skipPublicOperations runs authenticate except on the operations that declare `security: []`.
func skipPublicOperations(spec *openapi3.T, authenticate gin.HandlerFunc) gin.HandlerFunc {
	type route struct{ method, path string }
	isPublic := map[route]bool{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			isPublic[route{method, path}] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return func(c *gin.Context) {
		if !isPublic[route{c.Request.Method, c.FullPath()}] {
			authenticate(c)
		}
	}
}
