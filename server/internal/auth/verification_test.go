package auth_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/auth"
	"thenly/server/internal/mail"
	"thenly/server/internal/model"
)

// incorrectCode differs from every generated code.
const incorrectCode = "0000000"

func TestSignUpCreatesTheAccountOnConfirmation(t *testing.T) {
	f := newFixture(t)
	verification, mailedCode := f.startSignUp(unknownEmail, password)
	_, err := f.SignIn(t.Context(), unknownEmail, password, client)
	require.ErrorIs(t, err, auth.ErrInvalidCredentials)

	code, err := f.ConfirmSignUp(t.Context(), verification, mailedCode, client)
	require.NoError(t, err)
	session, err := f.exchangeCode(code)
	require.NoError(t, err)
	assert.Equal(t, unknownEmail, *session.User.Email)
}

func TestSignUpByAnotherPersonSetsNoPassword(t *testing.T) {
	f := newFixture(t)
	f.startSignUp(unknownEmail, "earlier password")
	verification, mailedCode := f.startSignUp(unknownEmail, password)
	laterVerification, laterCode := f.startSignUp(unknownEmail, "later password")
	_, err := f.ConfirmSignUp(t.Context(), verification, mailedCode, client)
	require.NoError(t, err)

	_, err = f.ConfirmSignUp(t.Context(), laterVerification, laterCode, client)
	require.ErrorIs(t, err, auth.ErrCodeExpired)
	for candidate, expected := range map[string]error{
		"earlier password": auth.ErrInvalidCredentials,
		"later password":   auth.ErrInvalidCredentials,
		password:           nil,
	} {
		_, err := f.SignIn(t.Context(), unknownEmail, candidate, client)
		assert.ErrorIs(t, err, expected, candidate)
	}
}

func TestSignUpWithARegisteredEmailMailsNoCode(t *testing.T) {
	f := newFixture(t)
	verification, mailedCode := f.startSignUp(email, newPassword)
	assert.Empty(t, mailedCode)
	assert.Empty(t, verification.CodeHash)
	_, err := f.ConfirmSignUp(t.Context(), verification, "", client)
	assert.ErrorIs(t, err, auth.ErrCodeMismatch)
}

func TestPasswordResetWithAnUnknownEmailMailsNoCode(t *testing.T) {
	f := newFixture(t)
	verification, mailedCode := f.startPasswordReset(unknownEmail)
	assert.Empty(t, mailedCode)
	assert.ErrorIs(t, f.confirmPasswordReset(verification, ""), auth.ErrCodeMismatch)
}

func TestPasswordResetReplacesThePassword(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.confirmPasswordReset(f.startPasswordReset(email)))

	_, err := f.SignIn(t.Context(), email, password, client)
	require.ErrorIs(t, err, auth.ErrInvalidCredentials)
	_, err = f.SignIn(t.Context(), email, newPassword, client)
	assert.NoError(t, err)
}

func TestPasswordResetRevokesEveryOtherCredential(t *testing.T) {
	f := newFixture(t)
	tokens, authorizationCode := f.createSession().Tokens, f.signIn()
	earlierVerification, earlierCode := f.startPasswordReset(email)
	require.NoError(t, f.confirmPasswordReset(f.startPasswordReset(email)))

	f.requireSessionEnded(tokens)
	_, err := f.exchangeCode(authorizationCode)
	require.ErrorIs(t, err, auth.ErrInvalidGrant)
	assert.ErrorIs(t, f.confirmPasswordReset(earlierVerification, earlierCode), auth.ErrCodeExpired)
}

func TestTokenWorksOnlyForItsPurpose(t *testing.T) {
	f := newFixture(t)
	token, err := f.StartSignUp(t.Context(), unknownEmail, password)
	require.NoError(t, err)
	_, err = f.FindVerification(t.Context(), model.PurposePasswordReset, token)
	assert.ErrorIs(t, err, auth.ErrVerificationNotFound)
}

func TestCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	verification, code := f.startPasswordReset(email)
	actual := countErrors(4, func() error { return f.confirmPasswordReset(verification, code) })
	assert.Equal(t, 1, actual[nil])
}

func TestCodeExpires(t *testing.T) {
	f := newFixture(t)
	verification, code := f.startPasswordReset(email)
	f.clock.Advance(auth.CodeLifetime)
	assert.ErrorIs(t, f.confirmPasswordReset(verification, code), auth.ErrCodeExpired)
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	f := newFixture(t)
	verification, code := f.startPasswordReset(email)
	for range 4 {
		require.ErrorIs(t, f.confirmPasswordReset(verification, incorrectCode), auth.ErrCodeMismatch)
	}
	assert.NoError(t, f.confirmPasswordReset(verification, code))
}

func TestConcurrentAttemptsShareTheLimit(t *testing.T) {
	f := newFixture(t)
	verification, code := f.startPasswordReset(email)
	actual := countErrors(12, func() error { return f.confirmPasswordReset(verification, incorrectCode) })
	assert.Equal(t, map[error]int{auth.ErrCodeMismatch: 4, auth.ErrCodeExpired: 8}, actual)
	assert.ErrorIs(t, f.confirmPasswordReset(verification, code), auth.ErrCodeExpired)
}

func TestAnAddressGetsTenMailsADay(t *testing.T) {
	for _, address := range []string{email, unknownEmail} {
		t.Run(address, func(t *testing.T) {
			f := newFixture(t)
			startReset := func() error {
				_, err := f.StartPasswordReset(t.Context(), address)
				return err
			}
			assert.Equal(t, map[error]int{nil: 10, auth.ErrTooManyVerifications: 5}, countErrors(15, startReset))
			assert.Len(t, f.inbox.GetMessages(address), 10)

			f.clock.Advance(day)
			assert.NoError(t, startReset())
		})
	}
}

type failingSender struct{}

func (failingSender) Send(context.Context, mail.Message) error { return errors.New("queue is down") }

func TestUnsentMailLeavesNoVerification(t *testing.T) {
	f := newFixture(t)
	f.Mail = failingSender{}
	_, err := f.StartPasswordReset(t.Context(), email)
	require.ErrorIs(t, err, auth.ErrMailUnavailable)
	assert.Zero(t, f.countRows(&model.EmailVerification{}))
}

func TestParseCodeRemovesSpaces(t *testing.T) {
	actual, err := auth.ParseCode(" 012 345\n")
	require.NoError(t, err)
	assert.Equal(t, "012345", actual)
}
