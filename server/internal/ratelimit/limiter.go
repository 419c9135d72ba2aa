// Package ratelimit limits request rates across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/netip"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const (
	redisTimeout = time.Second
	// redisRetryDelay spares most requests the timeout while Redis is unreachable.
	redisRetryDelay = 5 * time.Second
	ipv6PrefixBits  = 64
)

// Rule allows a burst of Count requests per key, and refills it evenly over Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// ExceededError is returned for a request above the limit.
type ExceededError struct {
	RuleName   string
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit %s exceeded, retry after %s", e.RuleName, e.RetryAfter)
}

// FormatRetryAfter returns the value of the Retry-After header.
func (e *ExceededError) FormatRetryAfter() string {
	return strconv.Itoa(int(e.RetryAfter.Seconds()) + 1)
}

// Limiter counts in Redis. While Redis is unreachable, each instance counts by itself.
type Limiter struct {
	shared *redis_rate.Limiter
	local  localLimiter
	prefix string
	factor int
	logger *slog.Logger
	// redisRetryTime is in Unix nanoseconds.
	redisRetryTime atomic.Int64
}

// NewLimiter returns a limiter whose keys contain prefix. It multiplies every rule's Count by factor.
func NewLimiter(client *redis.Client, prefix string, factor int, logger *slog.Logger) *Limiter {
	return &Limiter{shared: redis_rate.NewLimiter(client), prefix: prefix, factor: factor, logger: logger}
}

// CountRequest counts one request for key, and returns an *ExceededError if rule forbids it.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, key string) error {
	rule.Count *= l.factor
	// The hash bounds the key's size and keeps addresses out of Redis.
	key = fmt.Sprintf("%s:%s:%x", l.prefix, rule.Name, sha256.Sum256([]byte(key)))
	retryAfter, isCounted := l.countInRedis(ctx, rule, key)
	if !isCounted {
		retryAfter = l.local.countRequest(rule, key)
	}
	if retryAfter > 0 {
		return &ExceededError{RuleName: rule.Name, RetryAfter: retryAfter}
	}
	return nil
}

func (l *Limiter) countInRedis(ctx context.Context, rule Rule, key string) (retryAfter time.Duration, isCounted bool) {
	if time.Now().UnixNano() < l.redisRetryTime.Load() {
		return 0, false
	}
	// A client that disconnects must not look like a Redis failure.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	result, err := l.shared.Allow(ctx, key, redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period})
	if err != nil {
		l.redisRetryTime.Store(time.Now().Add(redisRetryDelay).UnixNano())
		l.logger.WarnContext(ctx, "rate limits are per instance until Redis is reachable", "error", err)
		return 0, false
	}
	return result.RetryAfter, true
}

// GetNetworkKey returns the key for a client's IP address. One IPv6 subscriber has a whole /64.
func GetNetworkKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
}
