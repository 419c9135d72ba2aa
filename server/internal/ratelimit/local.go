package ratelimit

import (
	"sync"
	"time"

	"golang.org/x/time/rate"
)

// maxLocalKeyCount bounds memory. Reaching it resets every count.
const maxLocalKeyCount = 100_000

type localLimiter struct {
	mutex   sync.Mutex
	buckets map[string]*rate.Limiter
}

func (l *localLimiter) countRequest(rule Rule, key string) (retryAfter time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.buckets == nil || len(l.buckets) >= maxLocalKeyCount {
		l.buckets = map[string]*rate.Limiter{}
	}
	refillInterval := rule.Period / time.Duration(rule.Count)
	if l.buckets[key] == nil {
		l.buckets[key] = rate.NewLimiter(rate.Every(refillInterval), rule.Count)
	}
	if l.buckets[key].Allow() {
		return 0
	}
	return refillInterval
}
