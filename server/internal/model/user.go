// Package model defines the database rows. The schema itself is defined by the migrations.
package model

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
)

const defaultReminderLeadMinutes = 60

// ErrUserNotFound is returned when the account of an authenticated request has been deleted.
var ErrUserNotFound = apierror.New(api.APIErrorCodeUnauthorized, "This account no longer exists.")

// User is an account. A row exists only once its email address is verified.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
	// TrialStartedAt is nil until the first session is created.
	TrialStartedAt      *time.Time
	Purchased           bool
	PurchaseID          *string
	ReminderLeadMinutes int
	// Version counts the changes to the user's data. It is incremented only under LockUser.
	Version         int64
	FieldTimestamps FieldTimestamps
}

// NewUser returns an unsaved account with the default settings.
func NewUser(email, passwordHash string, now time.Time) *User {
	return &User{
		ID:                  uuid.New(),
		Email:               email,
		PasswordHash:        passwordHash,
		CreatedAt:           now,
		ReminderLeadMinutes: defaultReminderLeadMinutes,
		FieldTimestamps:     FieldTimestamps{},
	}
}

// FindUser reads the user's row, or returns ErrUserNotFound.
func FindUser(tx *gorm.DB, userID uuid.UUID) (*User, error) {
	var user User
	err := tx.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrUserNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read user %s: %w", userID, err)
	}
	return &user, nil
}

// LockUser is FindUser with a row lock that lasts until tx ends. Every writer of a user's data
// takes it first.
func LockUser(tx *gorm.DB, userID uuid.UUID) (*User, error) {
	return FindUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
}

// ToAPI returns the user's wire representation.
func (u *User) ToAPI() api.User {
	user := api.User{
		ID:                  &u.ID,
		Email:               &u.Email,
		CreatedAt:           new(u.CreatedAt.UTC()),
		Purchased:           &u.Purchased,
		PurchaseID:          u.PurchaseID,
		ReminderLeadMinutes: u.ReminderLeadMinutes,
	}
	if u.TrialStartedAt != nil {
		user.TrialStartedAt = new(u.TrialStartedAt.UTC())
	}
	return user
}
