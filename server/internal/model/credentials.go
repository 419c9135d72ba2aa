package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one signed-in device. Deleting the row ends the session.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Generation counts the refresh tokens issued for the session.
	Generation        int64
	RefreshTokenHash  []byte
	PreviousTokenHash []byte
	RotatedAt         time.Time
	ExpiresAt         time.Time
}

// AuthorizationCode is the single-use result of signing in on the hosted pages.
type AuthorizationCode struct {
	CodeHash      []byte `gorm:"primaryKey"`
	UserID        uuid.UUID
	RedirectURI   string
	CodeChallenge string
	ExpiresAt     time.Time
}

// VerificationPurpose names the operation that an EmailVerification permits.
type VerificationPurpose string

// The operations that need proof of access to a mailbox.
const (
	PurposeSignUp        VerificationPurpose = "sign_up"
	PurposePasswordReset VerificationPurpose = "password_reset"
)

// EmailVerification is a mailed code, bound by its token to the browser that requested it.
type EmailVerification struct {
	TokenHash []byte `gorm:"primaryKey"`
	Purpose   VerificationPurpose
	Email     string
	// CodeHash is nil when the mail contained no code, so that none matches.
	CodeHash []byte
	// PasswordHash is the password chosen at sign-up.
	PasswordHash string
	AttemptCount int
	CreatedAt    time.Time
	ExpiresAt    time.Time
}
