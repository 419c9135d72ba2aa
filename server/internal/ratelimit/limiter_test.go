package ratelimit_test

import (
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/ratelimit"
	"thenly/server/internal/testenv"
)

var rule = ratelimit.Rule{Name: "test", Count: 3, Period: time.Hour}

func countAllowedRequests(t *testing.T, limiter *ratelimit.Limiter, key string) (allowedCount int) {
	t.Helper()
	for range 10 {
		if limiter.CountRequest(t.Context(), rule, key) == nil {
			allowedCount++
		}
	}
	return allowedCount
}

func TestInstancesShareTheCount(t *testing.T) {
	client, prefix := testenv.OpenRedis(t)
	assert.Equal(t, 3, countAllowedRequests(t, ratelimit.NewLimiter(client, prefix, 1, testenv.NewLogger(t)), "mia"))

	err := ratelimit.NewLimiter(client, prefix, 1, testenv.NewLogger(t)).CountRequest(t.Context(), rule, "mia")
	var exceeded *ratelimit.ExceededError
	require.ErrorAs(t, err, &exceeded)
	assert.InDelta(t, 20, exceeded.RetryAfter.Minutes(), 1)
}

func TestEachKeyGetsCountTimesFactor(t *testing.T) {
	client, prefix := testenv.OpenRedis(t)
	failingOptions, err := redis.ParseURL(testenv.StartFailingRedis(t))
	require.NoError(t, err)
	failingClient := redis.NewClient(failingOptions)
	defer func() { require.NoError(t, failingClient.Close()) }()

	for name, client := range map[string]*redis.Client{"Redis up": client, "Redis down": failingClient} {
		t.Run(name, func(t *testing.T) {
			limiter := ratelimit.NewLimiter(client, prefix, 2, testenv.NewLogger(t))
			assert.Equal(t, 6, countAllowedRequests(t, limiter, "mia"))
			assert.Equal(t, 6, countAllowedRequests(t, limiter, "leo"))
		})
	}
}

func TestGetNetworkKey(t *testing.T) {
	for clientIP, expected := range map[string]string{
		"192.0.2.1":            "192.0.2.1",
		"::ffff:192.0.2.1":     "192.0.2.1",
		"2001:db8:1:2:3:4:5:6": "2001:db8:1:2::/64",
	} {
		assert.Equal(t, expected, ratelimit.GetNetworkKey(clientIP))
	}
}
