// Package auth implements accounts, their credentials and their sessions.
package auth

import (
	"crypto/sha256"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/clock"
	"thenly/server/internal/mail"
)

// SessionEndPublisher tells every instance to check the sessions of a user's sockets.
type SessionEndPublisher interface {
	// PublishSessionEnd is called after commit and must not block.
	PublishSessionEnd(userID uuid.UUID)
}

// Service holds the dependencies of the account operations.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Secret    []byte
	Publisher SessionEndPublisher
	Mail      mail.Sender
	// PasswordCost is the bcrypt cost of new hashes.
	PasswordCost int
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
