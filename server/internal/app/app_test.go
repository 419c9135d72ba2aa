package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/app"
	"thenly/server/internal/config"
	"thenly/server/internal/testenv"
)

func TestInvalidURLIsReportedWithoutItsPassword(t *testing.T) {
	for name, cfg := range map[string]config.Config{
		"REDIS_URL":    {RedisURL: "redis://:private-password@127.0.0.1:port"},
		"DATABASE_URL": {RedisURL: testenv.GetRedisURL(), DatabaseURL: "postgres://thenly:private-password@127.0.0.1:port"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := app.New(t.Context(), cfg, app.Dependencies{Logger: testenv.NewLogger(t)})

			require.ErrorContains(t, err, name)
			assert.NotContains(t, err.Error(), "private-password")
		})
	}
}
