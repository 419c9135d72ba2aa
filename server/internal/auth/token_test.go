package auth_test

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/auth"
)

func TestAuthenticateReturnsTheUser(t *testing.T) {
	f := newFixture(t)
	principal, err := f.Authenticate(t.Context(), f.createSession().Tokens.AccessToken)
	require.NoError(t, err)
	assert.Equal(t, f.userID, principal.UserID)
}

func TestAuthenticateRejectsInvalidTokens(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(tokens.AccessToken, claims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, key any, omittedClaim string) string {
		remaining := maps.Clone(claims)
		delete(remaining, omittedClaim)
		token, err := jwt.NewWithClaims(method, remaining).SignedString(key)
		require.NoError(t, err)
		return token
	}
	_, err = f.Authenticate(t.Context(), signToken(jwt.SigningMethodHS256, f.Secret, ""))
	require.NoError(t, err, "the unmodified claims are valid")

	for name, token := range map[string]string{
		"empty":           "",
		"refresh token":   tokens.RefreshToken,
		"without exp":     signToken(jwt.SigningMethodHS256, f.Secret, "exp"),
		"without aud":     signToken(jwt.SigningMethodHS256, f.Secret, "aud"),
		"without sub":     signToken(jwt.SigningMethodHS256, f.Secret, "sub"),
		"without sid":     signToken(jwt.SigningMethodHS256, f.Secret, "sid"),
		"other secret":    signToken(jwt.SigningMethodHS256, []byte("another-secret-of-at-least-32-bytes"), ""),
		"other algorithm": signToken(jwt.SigningMethodHS512, f.Secret, ""),
		"unsigned":        signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ""),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.Authenticate(t.Context(), token)
			assert.ErrorIs(t, err, auth.ErrUnauthorized)
		})
	}
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	f.clock.Advance(15 * time.Minute)
	_, err := f.Authenticate(t.Context(), tokens.AccessToken)
	assert.ErrorIs(t, err, auth.ErrUnauthorized)
}

func TestAccessTokenCannotRefresh(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	_, err := f.RefreshSession(t.Context(), tokens.AccessToken)
	require.ErrorIs(t, err, auth.ErrUnauthorized)
	f.refreshTokens(tokens)
}
