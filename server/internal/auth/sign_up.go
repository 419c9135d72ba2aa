package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thenly/server/internal/model"
)

// StartSignUp mails a code and returns the verification's token. The password stays with that
// token and no account exists yet, so signing up with another person's address claims nothing.
func (s *Service) StartSignUp(ctx context.Context, email, password string) (token string, err error) {
	passwordHash, err := s.HashPassword(password)
	if err != nil {
		return "", err
	}
	return s.startVerification(ctx, model.PurposeSignUp, email, passwordHash)
}

// ConfirmSignUp checks the mailed code, creates the account and returns an authorization code.
func (s *Service) ConfirmSignUp(ctx context.Context, verification *model.EmailVerification, mailedCode string, client Client) (code string, err error) {
	if err := s.checkCode(ctx, verification, mailedCode); err != nil {
		return "", err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := model.NewUser(verification.Email, verification.PasswordHash, s.Clock.Now())
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(user)
		if insertion.Error != nil {
			return fmt.Errorf("insert user: %w", insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return ErrCodeExpired
		}
		if err := consumeVerification(tx, verification); err != nil {
			return err
		}
		code, err = s.insertAuthorizationCode(tx, user.ID, client)
		return err
	})
	return code, err
}
