package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/oauth2"

	"thenly/server/internal/api"
	"thenly/server/internal/auth"
)

func TestExchangeCodeRejectsAMismatch(t *testing.T) {
	f := newFixture(t)
	code := f.signIn()
	for name, request := range map[string]api.SessionRequest{
		"code":                  {Code: "UNKNOWN", CodeVerifier: codeVerifier, RedirectURI: client.RedirectURI},
		"verifier":              {Code: code, CodeVerifier: oauth2.GenerateVerifier(), RedirectURI: client.RedirectURI},
		"challenge as verifier": {Code: code, CodeVerifier: client.CodeChallenge, RedirectURI: client.RedirectURI},
		"redirect":              {Code: code, CodeVerifier: codeVerifier, RedirectURI: "app.thenly.dev:/auth"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.ExchangeCode(t.Context(), request)
			assert.ErrorIs(t, err, auth.ErrInvalidGrant)
		})
	}
}

func TestExchangeCodeSucceedsOnce(t *testing.T) {
	f := newFixture(t)
	code := f.signIn()
	actual := countErrors(10, func() error {
		_, err := f.exchangeCode(code)
		return err
	})
	assert.Equal(t, map[error]int{nil: 1, auth.ErrInvalidGrant: 9}, actual)
}

func TestAuthorizationCodeExpiresAfter5Minutes(t *testing.T) {
	f := newFixture(t)
	code := f.signIn()
	f.clock.Advance(5 * time.Minute)
	_, err := f.exchangeCode(code)
	assert.ErrorIs(t, err, auth.ErrInvalidGrant)
}
