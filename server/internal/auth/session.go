package auth

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
	"thenly/server/internal/model"
)

const (
	// sessionLifetime is counted from the latest refresh.
	sessionLifetime = 180 * 24 * time.Hour
	// duplicateRefreshWindow covers a timed-out refresh that arrives after its own retry.
	duplicateRefreshWindow = time.Minute
)

var (
	// ErrUnauthorized is returned for a missing, invalid or expired token, and for an ended session.
	ErrUnauthorized = apierror.New(api.APIErrorCodeUnauthorized, "Your session has ended. Sign in again.")

	errTokenReused = errors.New("refresh token was already replaced")
)

// CreateSession signs the user in. The first session starts the trial.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (session api.Session, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := model.LockUser(tx, userID)
		if err != nil {
			return err
		}
		session, err = s.insertSession(tx, user)
		return err
	})
	return session, err
}

// insertSession requires the user's row lock.
func (s *Service) insertSession(tx *gorm.DB, user *model.User) (api.Session, error) {
	now := s.Clock.Now()
	if user.TrialStartedAt == nil {
		user.TrialStartedAt = &now
		if err := tx.Model(user).Update("trial_started_at", now).Error; err != nil {
			return api.Session{}, fmt.Errorf("start trial: %w", err)
		}
	}
	session := model.Session{ID: uuid.New(), UserID: user.ID}
	tokens, err := s.rotateTokens(&session, now)
	if err != nil {
		return api.Session{}, err
	}
	if err := tx.Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("insert session: %w", err)
	}
	return api.Session{Tokens: tokens, User: user.ToAPI(), ServerTime: now.UnixMilli()}, nil
}

// Authenticate verifies an access token and that its session has not ended.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	principal, isValid := s.parseToken(accessToken, accessAudience)
	if !isValid {
		return Principal{}, ErrUnauthorized
	}
	if err := s.CheckPrincipal(ctx, principal); err != nil {
		return Principal{}, err
	}
	return principal, nil
}

// CheckPrincipal returns ErrUnauthorized once the principal's token has expired or its session has ended.
func (s *Service) CheckPrincipal(ctx context.Context, principal Principal) error {
	var isActive bool
	err := s.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM sessions WHERE id = ?)", principal.SessionID).Row().Scan(&isActive)
	if err != nil {
		return fmt.Errorf("read session %s: %w", principal.SessionID, err)
	}
	if !isActive || !s.Clock.Now().Before(principal.ExpiresAt) {
		return ErrUnauthorized
	}
	return nil
}

// RefreshSession rotates the refresh token. The previous token stays valid until its successor is
// used, so a retry after a lost response succeeds. Any other token of the session shows that two
// parties hold it, and ends it.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (tokens api.Tokens, err error) {
	principal, isValid := s.parseToken(refreshToken, refreshAudience)
	if !isValid {
		return api.Tokens{}, ErrUnauthorized
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		tokens, err = s.redeemRefreshToken(tx, principal.SessionID, hashToken(refreshToken))
		return err
	})
	if errors.Is(err, errTokenReused) {
		if err := s.deleteSession(ctx, principal); err != nil {
			return api.Tokens{}, err
		}
		return api.Tokens{}, ErrUnauthorized
	}
	return tokens, err
}

func (s *Service) redeemRefreshToken(tx *gorm.DB, sessionID uuid.UUID, tokenHash []byte) (api.Tokens, error) {
	var session model.Session
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&session, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Tokens{}, ErrUnauthorized
	}
	if err != nil {
		return api.Tokens{}, fmt.Errorf("lock session %s: %w", sessionID, err)
	}

	now := s.Clock.Now()
	isRetry := bytes.Equal(tokenHash, session.PreviousTokenHash)
	if !isRetry && !bytes.Equal(tokenHash, session.RefreshTokenHash) {
		return api.Tokens{}, errTokenReused
	}
	if isRetry && now.Sub(session.RotatedAt) < duplicateRefreshWindow {
		return s.signTokens(&session, now)
	}
	session.PreviousTokenHash = tokenHash
	tokens, err := s.rotateTokens(&session, now)
	if err != nil {
		return api.Tokens{}, err
	}
	return tokens, tx.Save(&session).Error
}

// rotateTokens moves the session to its next generation. The caller saves the row.
func (s *Service) rotateTokens(session *model.Session, now time.Time) (api.Tokens, error) {
	session.Generation++
	session.RotatedAt = now
	session.ExpiresAt = now.Add(sessionLifetime)
	tokens, err := s.signTokens(session, now)
	session.RefreshTokenHash = hashToken(tokens.RefreshToken)
	return tokens, err
}

// EndSession ends the refresh token's session. An invalid token has no session to end.
func (s *Service) EndSession(ctx context.Context, refreshToken string) error {
	principal, isValid := s.parseToken(refreshToken, refreshAudience)
	if !isValid {
		return nil
	}
	return s.deleteSession(ctx, principal)
}

func (s *Service) deleteSession(ctx context.Context, principal Principal) error {
	if err := s.DB.WithContext(ctx).Delete(&model.Session{}, "id = ?", principal.SessionID).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", principal.SessionID, err)
	}
	s.Publisher.PublishSessionEnd(principal.UserID)
	return nil
}
