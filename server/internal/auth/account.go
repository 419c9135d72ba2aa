package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/model"
)

// DeleteAccount deletes the user. Foreign keys cascade to the user's sessions and data.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := model.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&model.EmailVerification{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		return tx.Delete(user).Error
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", userID, err)
	}
	s.Publisher.PublishSessionEnd(userID)
	return nil
}
