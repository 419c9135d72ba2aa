// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"strconv"
	"strings"
	"time"
)

// minSecretBytes is the key size that RFC 7518 requires for HS256.
const minSecretBytes = 32

// Config holds the settings that every entry point needs.
type Config struct {
	Host               string        `env:"HOST"`
	Port               uint16        `env:"PORT" envDefault:"8080"`
	DatabaseURL        string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize   int           `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL           string        `env:"REDIS_URL,notEmpty"`
	RedisPrefix        string        `env:"REDIS_PREFIX" envDefault:"thenly"`
	JWTSecret          string        `env:"JWT_SECRET,notEmpty"`
	RedirectURIs       []string      `env:"REDIRECT_URIS" envDefault:"app.thenly:/auth"`
	CORSOrigins        []string      `env:"CORS_ORIGINS"`
	TrustedProxies     []string      `env:"TRUSTED_PROXIES"`
	RateLimitFactor    int           `env:"RATE_LIMIT_FACTOR" envDefault:"1"`
	SocketPingInterval time.Duration `env:"SOCKET_PING_INTERVAL" envDefault:"25s"`
	SocketTimeout      time.Duration `env:"SOCKET_TIMEOUT" envDefault:"60s"`
	LogLevel           slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// Load parses and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	cfg, err := Parse[Config](environment)
	if err != nil {
		return Config{}, err
	}
	for _, list := range [][]string{cfg.RedirectURIs, cfg.CORSOrigins, cfg.TrustedProxies} {
		for index, item := range list {
			list[index] = strings.TrimSpace(item)
		}
	}
	return cfg, cfg.validate()
}

// Address returns the host and port to listen on.
func (c Config) Address() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port)))
}

func (c Config) validate() error {
	var errs []error
	if len(c.JWTSecret) < minSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minSecretBytes))
	}
	if c.DatabasePoolSize < 1 {
		errs = append(errs, fmt.Errorf("DATABASE_POOL_SIZE is %d, expected at least 1", c.DatabasePoolSize))
	}
	if c.RateLimitFactor < 1 {
		errs = append(errs, fmt.Errorf("RATE_LIMIT_FACTOR is %d, expected at least 1", c.RateLimitFactor))
	}
	if c.SocketPingInterval <= 0 || c.SocketPingInterval >= c.SocketTimeout {
		errs = append(errs, fmt.Errorf("SOCKET_PING_INTERVAL is %s, expected above 0 and below SOCKET_TIMEOUT, %s", c.SocketPingInterval, c.SocketTimeout))
	}
	for _, uri := range c.RedirectURIs {
		if parsed, err := url.Parse(uri); err != nil || !parsed.IsAbs() || strings.ContainsAny(uri, "?#") {
			errs = append(errs, fmt.Errorf("REDIRECT_URIS contains %q, expected an absolute URI without query or fragment", uri))
		}
	}
	return errors.Join(errs...)
}
