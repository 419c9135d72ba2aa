package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"thenly/server/internal/model"
)

// ErrInvalidCredentials is returned alike for an unknown email and for a wrong password.
var ErrInvalidCredentials = errors.New("email and password match no account")

// SignIn checks the password and returns an authorization code. email comes from ParseEmail.
func (s *Service) SignIn(ctx context.Context, email, password string, client Client) (code string, err error) {
	var user model.User
	if err := s.DB.WithContext(ctx).Limit(1).Find(&user, "email = ?", email).Error; err != nil {
		return "", fmt.Errorf("find user by email: %w", err)
	}
	if s.comparePassword(user.PasswordHash, password) != nil {
		return "", ErrInvalidCredentials
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The comparison is too slow to hold the lock for, so a reset may have overtaken it.
		lockedUser, err := model.LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if lockedUser.PasswordHash != user.PasswordHash {
			return ErrInvalidCredentials
		}
		code, err = s.insertAuthorizationCode(tx, user.ID, client)
		return err
	})
	if errors.Is(err, model.ErrUserNotFound) {
		return "", ErrInvalidCredentials
	}
	return code, err
}
