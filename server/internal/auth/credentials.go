package auth

import (
	"cmp"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
)

const (
	// MinPasswordLength counts code points.
	MinPasswordLength = 8
	// MaxPasswordBytes is bcrypt's limit. Hashing refuses more, but comparing ignores the excess.
	MaxPasswordBytes = 72
	maxEmailBytes    = 254
)

// Errors in the values that a user types.
var (
	ErrInvalidEmail     = errors.New("email is not a valid address")
	ErrPasswordTooShort = fmt.Errorf("password has fewer than %d code points", MinPasswordLength)
	ErrPasswordTooLong  = fmt.Errorf("password has more than %d bytes", MaxPasswordBytes)
)

// ParseEmail returns the trimmed, lower-case address that identifies an account.
func ParseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes || !utf8.ValidString(input) {
		return "", ErrInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}

// ValidatePassword checks the length of a new password.
func ValidatePassword(password string) error {
	if utf8.RuneCountInString(password) < MinPasswordLength {
		return ErrPasswordTooShort
	}
	if len(password) > MaxPasswordBytes {
		return ErrPasswordTooLong
	}
	return nil
}

// HashPassword validates a new password and returns its bcrypt hash.
func (s *Service) HashPassword(password string) (string, error) {
	if err := ValidatePassword(password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// comparePassword does the same work for an empty hash, which is an unknown account, as for a real one.
func (s *Service) comparePassword(hash, password string) error {
	if len(password) > MaxPasswordBytes {
		return ErrPasswordTooLong
	}
	return bcrypt.CompareHashAndPassword([]byte(cmp.Or(hash, s.formatUnmatchableHash())), []byte(password))
}

// formatUnmatchableHash returns a well-formed hash whose salt and digest are all zero bits.
func (s *Service) formatUnmatchableHash() string {
	const saltAndDigestLength = 53
	return fmt.Sprintf("$2a$%02d$%s", s.PasswordCost, strings.Repeat(".", saltAndDigestLength))
}
