package auth_test

import (
	"crypto/sha256"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/auth"
	"thenly/server/internal/model"
)

const day = 24 * time.Hour

func TestOnlyTheFirstSessionStartsTheTrial(t *testing.T) {
	f := newFixture(t)
	f.clock.Advance(3 * day)
	first := f.createSession()
	assert.Equal(t, first.ServerTime, first.User.TrialStartedAt.UnixMilli())

	f.clock.Advance(day)
	assert.Equal(t, first.User.TrialStartedAt, f.createSession().User.TrialStartedAt)
}

func TestRefreshStoresTheHashOfANewToken(t *testing.T) {
	f := newFixture(t)
	first := f.createSession().Tokens
	second := f.refreshTokens(first)
	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)

	var session model.Session
	require.NoError(t, f.DB.Take(&session).Error)
	expected := sha256.Sum256([]byte(second.RefreshToken))
	assert.Equal(t, expected[:], session.RefreshTokenHash)
}

func TestRefreshCanBeRetriedAfterLostResponses(t *testing.T) {
	for _, delay := range []time.Duration{0, time.Hour, 30 * day} {
		t.Run(delay.String(), func(t *testing.T) {
			f := newFixture(t)
			tokens := f.createSession().Tokens
			for range 2 {
				f.refreshTokens(tokens)
				f.clock.Advance(delay)
			}
			f.refreshTokens(f.refreshTokens(tokens))
			assert.Empty(t, f.sessionEnds)
		})
	}
}

func TestRefreshThatArrivesAfterItsRetryKeepsTheRetrysToken(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	received := f.refreshTokens(tokens)
	f.clock.Advance(20 * time.Second)
	assert.Equal(t, received.RefreshToken, f.refreshTokens(tokens).RefreshToken)
}

func TestConcurrentRefreshesAllSucceed(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	actual := countErrors(10, func() error {
		_, err := f.RefreshSession(t.Context(), tokens.RefreshToken)
		return err
	})
	assert.Equal(t, map[error]int{nil: 10}, actual)
}

func TestReuseOfAnOldRefreshTokenEndsOnlyItsSession(t *testing.T) {
	f := newFixture(t)
	first, otherDevice := f.createSession().Tokens, f.createSession().Tokens
	third := f.refreshTokens(f.refreshTokens(first))

	_, err := f.RefreshSession(t.Context(), first.RefreshToken)
	require.ErrorIs(t, err, auth.ErrUnauthorized)
	f.requireSessionEnded(third)
	f.refreshTokens(otherDevice)
}

func TestTwoHoldersOfOneRefreshTokenEndTheSession(t *testing.T) {
	f := newFixture(t)
	shared := f.createSession().Tokens
	firstHolder := f.refreshTokens(shared)
	f.clock.Advance(5 * time.Minute)
	secondHolder := f.refreshTokens(shared)

	_, err := f.RefreshSession(t.Context(), firstHolder.RefreshToken)
	require.ErrorIs(t, err, auth.ErrUnauthorized)
	f.requireSessionEnded(secondHolder)
}

func TestSessionExpires180DaysAfterItsLatestRefresh(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	for range 2 {
		f.clock.Advance(179 * day)
		tokens = f.refreshTokens(tokens)
	}
	f.clock.Advance(180 * day)
	_, err := f.RefreshSession(t.Context(), tokens.RefreshToken)
	assert.ErrorIs(t, err, auth.ErrUnauthorized)
}

func TestEndSessionEndsOnlyThatSession(t *testing.T) {
	f := newFixture(t)
	tokens, otherDevice := f.createSession().Tokens, f.createSession().Tokens
	require.NoError(t, f.EndSession(t.Context(), tokens.RefreshToken))
	f.requireSessionEnded(tokens)
	f.refreshTokens(otherDevice)
}

func TestDeleteAccountLeavesNoCredentials(t *testing.T) {
	f := newFixture(t)
	tokens := f.createSession().Tokens
	f.signIn()
	f.startPasswordReset(email)

	require.NoError(t, f.DeleteAccount(t.Context(), f.userID))
	f.requireSessionEnded(tokens)
	for _, table := range []any{&model.User{}, &model.Session{}, &model.AuthorizationCode{}, &model.EmailVerification{}} {
		assert.Zero(t, f.countRows(table), "%T", table)
	}
}

func TestDeleteExpiredCredentialsKeepsCurrentOnes(t *testing.T) {
	f := newFixture(t)
	for range 2 {
		f.clock.Advance(180 * day)
		f.createSession()
		f.signIn()
		f.startPasswordReset(email)
	}
	require.NoError(t, f.DeleteExpiredCredentials(t.Context()))
	for _, table := range []any{&model.Session{}, &model.AuthorizationCode{}, &model.EmailVerification{}} {
		assert.EqualValues(t, 1, f.countRows(table), "%T", table)
	}
}
