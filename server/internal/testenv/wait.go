package testenv

import (
	"testing"
	"time"
)

// Limits for waiting on background work. The timeout is reached only by a failing test.
const (
	Timeout      = 30 * time.Second
	PollInterval = 10 * time.Millisecond
)

// Receive returns the channel's next value, or fails the test after Timeout.
func Receive[T any](t testing.TB, channel <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(Timeout):
		t.Fatalf("no value was received within %s", Timeout)
	}
	return value
}
