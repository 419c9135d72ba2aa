// Package clocktest provides an adjustable clock for tests and the dev server.
package clocktest

import (
	"sync/atomic"
	"time"

	"thenly/server/internal/clock"
)

// Clock runs at an offset from the system clock. The zero value has no offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the system time plus the offset.
func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

// SetOffset replaces the offset.
func (c *Clock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}

// Advance adds duration to the offset.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
