package auth

import (
	"fmt"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

const (
	accessAudience      = "thenly-access"
	refreshAudience     = "thenly-refresh"
	accessTokenLifetime = 15 * time.Minute
)

// Principal identifies the holder of a verified token.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	// ExpiresAt is the token's expiry on the service's clock.
	ExpiresAt time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// signTokens returns a new access token and the refresh token of the session's current
// generation. The refresh token depends on the session alone, so it can be signed again.
func (s *Service) signTokens(session *model.Session, now time.Time) (api.Tokens, error) {
	accessToken, err := s.signToken(session, accessAudience, now.Add(accessTokenLifetime))
	if err != nil {
		return api.Tokens{}, err
	}
	refreshToken, err := s.signToken(session, refreshAudience, session.ExpiresAt)
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func (s *Service) signToken(session *model.Session, audience string, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        session.ID.String() + "." + strconv.FormatInt(session.Generation, 10),
			Subject:   session.UserID.String(),
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SessionID: session.ID,
	}).SignedString(s.Secret)
	if err != nil {
		return "", fmt.Errorf("sign token for audience %s: %w", audience, err)
	}
	return token, nil
}

// parseToken checks the token's signature, audience and expiry.
func (s *Service) parseToken(token, audience string) (principal Principal, isValid bool) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return Principal{}, false
	}
	userID, err := uuid.Parse(claims.Subject)
	return Principal{UserID: userID, SessionID: claims.SessionID, ExpiresAt: claims.ExpiresAt.Time}, err == nil
}
