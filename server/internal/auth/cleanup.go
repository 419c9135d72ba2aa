package auth

import (
	"context"
	"errors"

	"thenly/server/internal/model"
)

// DeleteExpiredCredentials deletes the sessions and codes that can no longer be used. A
// verification stays while it counts towards its address's limit.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Delete(&model.Session{}, "expires_at <= ?", now).Error,
		db.Delete(&model.AuthorizationCode{}, "expires_at <= ?", now).Error,
		db.Delete(&model.EmailVerification{}, "created_at <= ?", now.Add(-verificationWindow)).Error,
	)
}
