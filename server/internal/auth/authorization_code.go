package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
	"thenly/server/internal/model"
)

const authorizationCodeLifetime = 5 * time.Minute

// ErrInvalidGrant is returned for an authorization code that cannot be exchanged.
var ErrInvalidGrant = apierror.New(api.APIErrorCodeInvalidGrant, "This sign-in has expired. Sign in again.")

// Client is the app's side of an authorization request, which the code is bound to.
type Client struct {
	RedirectURI   string
	CodeChallenge string
}

func (s *Service) insertAuthorizationCode(tx *gorm.DB, userID uuid.UUID, client Client) (string, error) {
	code := rand.Text()
	err := tx.Create(&model.AuthorizationCode{
		CodeHash:      hashToken(code),
		UserID:        userID,
		RedirectURI:   client.RedirectURI,
		CodeChallenge: client.CodeChallenge,
		ExpiresAt:     s.Clock.Now().Add(authorizationCodeLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("insert authorization code: %w", err)
	}
	return code, nil
}

// ExchangeCode consumes an authorization code and creates a session.
func (s *Service) ExchangeCode(ctx context.Context, request api.SessionRequest) (session api.Session, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var code model.AuthorizationCode
		if err := tx.Take(&code, "code_hash = ? AND expires_at > ?", hashToken(request.Code), s.Clock.Now()).Error; err != nil {
			return err
		}
		if code.RedirectURI != request.RedirectURI || code.CodeChallenge != oauth2.S256ChallengeFromVerifier(request.CodeVerifier) {
			return ErrInvalidGrant
		}
		user, err := model.LockUser(tx, code.UserID)
		if err != nil {
			return err
		}
		// A concurrent exchange or password reset may have deleted the code before the lock was granted.
		deletion := tx.Delete(&model.AuthorizationCode{}, "code_hash = ?", code.CodeHash)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return ErrInvalidGrant
		}
		session, err = s.insertSession(tx, user)
		return err
	})
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, model.ErrUserNotFound) {
		return api.Session{}, ErrInvalidGrant
	}
	return session, err
}
