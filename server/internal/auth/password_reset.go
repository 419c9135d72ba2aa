package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thenly/server/internal/model"
)

// StartPasswordReset mails a code and returns the verification's token.
func (s *Service) StartPasswordReset(ctx context.Context, email string) (token string, err error) {
	return s.startVerification(ctx, model.PurposePasswordReset, email, "")
}

// ConfirmPasswordReset checks the mailed code, sets the password, ends every session and returns an
// authorization code.
func (s *Service) ConfirmPasswordReset(ctx context.Context, verification *model.EmailVerification, mailedCode, password string, client Client) (code string, err error) {
	passwordHash, err := s.HashPassword(password)
	if err != nil {
		return "", err
	}
	if err := s.checkCode(ctx, verification, mailedCode); err != nil {
		return "", err
	}
	var user model.User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The update takes the user's row lock.
		update := tx.Model(&user).Clauses(clause.Returning{}).Where("email = ?", verification.Email).Update("password_hash", passwordHash)
		if update.Error != nil {
			return update.Error
		}
		if update.RowsAffected == 0 {
			return ErrCodeExpired
		}
		err := errors.Join(
			consumeVerification(tx, verification),
			tx.Delete(&model.Session{}, "user_id = ?", user.ID).Error,
			tx.Delete(&model.AuthorizationCode{}, "user_id = ?", user.ID).Error,
		)
		if err != nil {
			return err
		}
		code, err = s.insertAuthorizationCode(tx, user.ID, client)
		return err
	})
	if err != nil {
		return "", fmt.Errorf("reset password: %w", err)
	}
	s.Publisher.PublishSessionEnd(user.ID)
	return code, nil
}
