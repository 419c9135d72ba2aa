package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/config"
)

func loadWithSetting(name, value string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://127.0.0.1/thenly",
		"REDIS_URL":    "redis://127.0.0.1",
		"JWT_SECRET":   strings.Repeat("s", 32),
	}
	environment[name] = value
	return config.Load(environment)
}

func TestLoadDefaults(t *testing.T) {
	cfg, err := loadWithSetting("HOST", "")
	require.NoError(t, err)
	assert.Equal(t, ":8080", cfg.Address())
	assert.Equal(t, []string{"app.thenly:/auth"}, cfg.RedirectURIs)
	assert.Empty(t, cfg.CORSOrigins)
	assert.Empty(t, cfg.TrustedProxies)
}

func TestLoadTrimsListItems(t *testing.T) {
	cfg, err := loadWithSetting("REDIRECT_URIS", "app.thenly:/auth, app.thenly.preview:/auth")
	require.NoError(t, err)
	assert.Equal(t, []string{"app.thenly:/auth", "app.thenly.preview:/auth"}, cfg.RedirectURIs)
}

func TestLoadNamesTheInvalidSetting(t *testing.T) {
	for _, test := range []struct{ name, value string }{
		{"JWT_SECRET", ""},
		{"JWT_SECRET", strings.Repeat("s", 31)},
		{"DATABASE_URL", ""},
		{"REDIS_URL", ""},
		{"PORT", "65536"},
		{"LOG_LEVEL", "verbose"},
		{"DATABASE_POOL_SIZE", "0"},
		{"DATABASE_POOL_SIZE", "many"},
		{"RATE_LIMIT_FACTOR", "0"},
		{"SOCKET_PING_INTERVAL", "0s"},
		{"SOCKET_TIMEOUT", "25s"},
		{"REDIRECT_URIS", "/auth"},
		{"REDIRECT_URIS", "app.thenly:/auth?next=1"},
	} {
		t.Run(test.name+"="+test.value, func(t *testing.T) {
			_, err := loadWithSetting(test.name, test.value)
			assert.ErrorContains(t, err, test.name)
		})
	}
}
