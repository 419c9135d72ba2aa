// Package httpapi serves the routes that openapi.yaml defines.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
	"thenly/server/internal/auth"
	"thenly/server/internal/datasync"
	"thenly/server/internal/purchase"
	"thenly/server/internal/ratelimit"
)

// minGzipBytes leaves responses that fit in one packet uncompressed.
const minGzipBytes = 1400

// Options holds the router's settings and dependencies.
type Options struct {
	Logger         *slog.Logger
	CORSOrigins    []string
	TrustedProxies []string
	DB             *gorm.DB
	Auth           *auth.Service
	Limiter        *ratelimit.Limiter
	Sync           *datasync.Service
	Purchases      *purchase.Service
	Events         *EventHandler
}

// handlers implements api.StrictServerInterface.
type handlers struct {
	*healthHandler
	*accountHandler
	*syncHandler
	*purchaseHandler
}

// NewRouter returns the engine with the API's routes. Routes added to it later share its logging,
// recovery, CORS and body limit, but are not authenticated or validated.
func NewRouter(options Options) (*gin.Engine, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), recoverPanics(), limitBody)
	if len(options.CORSOrigins) > 0 {
		middleware, err := newCORSMiddleware(options.CORSOrigins)
		if err != nil {
			return nil, err
		}
		router.Use(middleware)
	}
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apierror.New(api.APIErrorCodeNotFound, "There is no such route."))
	})

	authenticate := newAuthenticator(options.Auth)
	router.GET("/sync/events", readSubprotocolToken, authenticate, options.Events.serveSocket)

	group := router.Group("",
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minGzipBytes)),
		disableCaching,
		limitRate(options.Limiter),
		skipPublicOperations(spec, authenticate),
		newValidator(spec),
	)
	strictHandler := api.NewStrictHandlerWithOptions(
		handlers{&healthHandler{options.DB}, &accountHandler{options.Auth}, &syncHandler{options.Sync}, &purchaseHandler{options.Purchases}},
		nil,
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeRequestError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		},
	)
	api.RegisterHandlersWithOptions(group, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}

func newCORSMiddleware(origins []string) (gin.HandlerFunc, error) {
	config := cors.Config{
		AllowOrigins: origins,
		AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders: []string{"Authorization", "Content-Type"},
		MaxAge:       time.Hour,
	}
	if err := config.Validate(); err != nil {
		return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
	}
	return cors.New(config), nil
}
