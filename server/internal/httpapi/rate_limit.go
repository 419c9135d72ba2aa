package httpapi

import (
	"errors"
	"time"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
	"thenly/server/internal/ratelimit"
)

var (
	sessionRule = ratelimit.Rule{Name: "session", Count: 120, Period: time.Minute}

	// rulesByPath has no rule for sync, which therefore never waits for Redis.
	rulesByPath = map[string]ratelimit.Rule{
		"/auth/session":                  sessionRule,
		"/auth/refresh":                  sessionRule,
		"/auth/sign-out":                 sessionRule,
		"/purchases/apple-notifications": {Name: "notification", Count: 600, Period: time.Minute},
		"/purchases/verify":              {Name: "purchase", Count: 30, Period: time.Minute},
	}

	errRateLimited = apierror.New(api.APIErrorCodeRateLimited, "Too many requests. Try again in a moment.")
)

// limitRate applies the route's rule to the client's network.
func limitRate(limiter *ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		rule, hasRule := rulesByPath[c.FullPath()]
		if !hasRule {
			return
		}
		err := limiter.CountRequest(c.Request.Context(), rule, ratelimit.GetNetworkKey(c.ClientIP()))
		if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
			c.Header("Retry-After", exceeded.FormatRetryAfter())
			writeError(c, errRateLimited)
		}
	}
}
