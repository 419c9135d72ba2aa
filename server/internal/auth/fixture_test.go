package auth_test

import (
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/oauth2"

	"thenly/server/internal/api"
	"thenly/server/internal/auth"
	"thenly/server/internal/clock/clocktest"
	"thenly/server/internal/mail/mailtest"
	"thenly/server/internal/model"
	"thenly/server/internal/testenv"
)

const (
	email        = "mia@thenly.example"
	unknownEmail = "nobody@thenly.example"
	password     = "first password"
	newPassword  = "second password"
)

var (
	codeVerifier = oauth2.GenerateVerifier()
	client       = auth.Client{RedirectURI: "app.thenly:/auth", CodeChallenge: oauth2.S256ChallengeFromVerifier(codeVerifier)}
)

type channelPublisher chan uuid.UUID

func (p channelPublisher) PublishSessionEnd(userID uuid.UUID) { p <- userID }

// fixture is a service whose database has one account, with email and password.
type fixture struct {
	*auth.Service
	t           *testing.T
	clock       *clocktest.Clock
	inbox       *mailtest.Inbox
	sessionEnds channelPublisher
	userID      uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, clock: &clocktest.Clock{}, inbox: &mailtest.Inbox{}, sessionEnds: make(channelPublisher, 16)}
	f.Service = &auth.Service{
		DB:           testenv.OpenDatabase(t),
		Clock:        f.clock,
		Secret:       []byte("a-test-secret-of-at-least-32-bytes"),
		Publisher:    f.sessionEnds,
		Mail:         f.inbox,
		PasswordCost: bcrypt.MinCost,
	}
	user := model.NewUser(email, "", f.clock.Now())
	require.NoError(t, f.DB.Create(user).Error)
	f.userID = user.ID
	f.setPassword(password)
	return f
}

func (f *fixture) setPassword(value string) {
	hash, err := f.HashPassword(value)
	require.NoError(f.t, err)
	require.NoError(f.t, f.DB.Model(&model.User{ID: f.userID}).Update("password_hash", hash).Error)
}

func (f *fixture) signIn() (code string) {
	code, err := f.SignIn(f.t.Context(), email, password, client)
	require.NoError(f.t, err)
	return code
}

func (f *fixture) exchangeCode(code string) (api.Session, error) {
	return f.ExchangeCode(f.t.Context(), api.SessionRequest{Code: code, CodeVerifier: codeVerifier, RedirectURI: client.RedirectURI})
}

func (f *fixture) createSession() api.Session {
	session, err := f.exchangeCode(f.signIn())
	require.NoError(f.t, err)
	return session
}

func (f *fixture) refreshTokens(tokens api.Tokens) api.Tokens {
	refreshed, err := f.RefreshSession(f.t.Context(), tokens.RefreshToken)
	require.NoError(f.t, err)
	return refreshed
}

func (f *fixture) requireSessionEnded(tokens api.Tokens) {
	_, err := f.Authenticate(f.t.Context(), tokens.AccessToken)
	require.ErrorIs(f.t, err, auth.ErrUnauthorized)
	_, err = f.RefreshSession(f.t.Context(), tokens.RefreshToken)
	require.ErrorIs(f.t, err, auth.ErrUnauthorized)
	require.Equal(f.t, f.userID, testenv.Receive(f.t, f.sessionEnds))
}

// startSignUp returns the verification and the mailed code, which is empty if the mail has none.
func (f *fixture) startSignUp(address, chosenPassword string) (*model.EmailVerification, string) {
	token, err := f.StartSignUp(f.t.Context(), address, chosenPassword)
	require.NoError(f.t, err)
	return f.readVerification(model.PurposeSignUp, token)
}

func (f *fixture) startPasswordReset(address string) (*model.EmailVerification, string) {
	token, err := f.StartPasswordReset(f.t.Context(), address)
	require.NoError(f.t, err)
	return f.readVerification(model.PurposePasswordReset, token)
}

func (f *fixture) readVerification(purpose model.VerificationPurpose, token string) (*model.EmailVerification, string) {
	verification, err := f.FindVerification(f.t.Context(), purpose, token)
	require.NoError(f.t, err)
	messages := f.inbox.GetMessages(verification.Email)
	return verification, regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Text)
}

func (f *fixture) confirmPasswordReset(verification *model.EmailVerification, code string) error {
	_, err := f.ConfirmPasswordReset(f.t.Context(), verification, code, newPassword, client)
	return err
}

func (f *fixture) countRows(table any) (rowCount int64) {
	require.NoError(f.t, f.DB.Model(table).Count(&rowCount).Error)
	return rowCount
}

// countErrors runs operation callCount times at once, and counts the results by error.
func countErrors(callCount int, operation func() error) map[error]int {
	results := make(chan error)
	for range callCount {
		go func() { results <- operation() }()
	}
	counts := map[error]int{}
	for range callCount {
		counts[<-results]++
	}
	return counts
}
