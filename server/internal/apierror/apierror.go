// Package apierror defines the errors whose code and message may be sent to a client.
package apierror

import (
	"fmt"

	"thenly/server/internal/api"
)

// Error is an expected failure. Every other error reaches the client as `internal`.
type Error struct {
	Code    api.APIErrorCode
	Message string
}

// New returns an Error with the given public code and message.
func New(code api.APIErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}
