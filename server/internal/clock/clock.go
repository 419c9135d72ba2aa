// Package clock defines the server's source of time.
package clock

import (
	"time"
)

// Clock tells the current time.
type Clock interface {
	Now() time.Time
}

// System is the machine's clock.
type System struct{}

// Now returns the current time in UTC, at PostgreSQL's precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
