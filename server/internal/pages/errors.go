package pages

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"thenly/server/internal/auth"
	"thenly/server/internal/ratelimit"
)

var errPasswordMissing = errors.New("password is empty")

var fieldErrors = []struct {
	err       error
	fieldName string
	message   string
}{
	{auth.ErrInvalidEmail, emailName, "Enter a complete email address."},
	{errPasswordMissing, passwordName, "Enter your password."},
	{auth.ErrInvalidCredentials, passwordName, "That email and password don’t match."},
	{auth.ErrPasswordTooShort, passwordName, fmt.Sprintf("Use at least %d characters.", auth.MinPasswordLength)},
	{auth.ErrPasswordTooLong, passwordName, fmt.Sprintf("Use at most %d characters. Accented letters and emoji count as several.", auth.MaxPasswordBytes)},
	{auth.ErrCodeMalformed, codeName, "Enter the 6 digits from the email."},
	{auth.ErrCodeMismatch, codeName, "That code isn’t right. Try again."},
	{auth.ErrCodeExpired, codeName, "This code no longer works. Send a new one."},
}

// getFieldError returns the message for the part of err that concerns the field, if any.
func getFieldError(err error, fieldName string) string {
	for _, candidate := range fieldErrors {
		if candidate.fieldName == fieldName && errors.Is(err, candidate.err) {
			return candidate.message
		}
	}
	return ""
}

// getFormError returns the status and message for an error that concerns no field.
func getFormError(err error) (status int, message string) {
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		return http.StatusTooManyRequests, "Too many attempts. Try again in " + formatMinutes(exceeded.RetryAfter) + "."
	}
	switch {
	case errors.Is(err, auth.ErrTooManyVerifications):
		return http.StatusTooManyRequests, "We’ve sent this address too many emails today. Try again tomorrow."
	case errors.Is(err, auth.ErrVerificationNotFound):
		return http.StatusGone, "That step is no longer open. Sign in if you finished it, or start again here."
	case errors.Is(err, auth.ErrMailUnavailable):
		return http.StatusServiceUnavailable, "We can’t send email right now. Try again in a few minutes."
	default:
		return http.StatusInternalServerError, "Something went wrong on our side. Try again."
	}
}

func formatMinutes(duration time.Duration) string {
	if duration <= time.Minute {
		return "a minute"
	}
	return fmt.Sprintf("%d minutes", duration/time.Minute+1)
}
