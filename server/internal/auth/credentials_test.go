package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/auth"
)

func TestParseEmailNormalizes(t *testing.T) {
	actual, err := auth.ParseEmail("  Mia.O'Neil+plans@Thenly.Example ")
	require.NoError(t, err)
	assert.Equal(t, "mia.o'neil+plans@thenly.example", actual)
}

func TestParseEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "mia", "mia@", "mia@thenly", "mia@[192.0.2.1]", "Mia <mia@thenly.example>",
		"mia@thenly.example, leo@thenly.example", "mia@thenly.example\r\nBcc: leo@thenly.example",
		"mia\x00@thenly.example", "mia\xff@thenly.example", strings.Repeat("m", 240) + "@thenly.example",
	} {
		_, err := auth.ParseEmail(input)
		assert.ErrorIs(t, err, auth.ErrInvalidEmail, "%q", input)
	}
}

func TestValidatePassword(t *testing.T) {
	for input, expected := range map[string]error{
		strings.Repeat("a", 7):  auth.ErrPasswordTooShort,
		strings.Repeat("🙂", 7):  auth.ErrPasswordTooShort,
		strings.Repeat("a", 8):  nil,
		strings.Repeat("a", 72): nil,
		strings.Repeat("a", 73): auth.ErrPasswordTooLong,
		strings.Repeat("🙂", 19): auth.ErrPasswordTooLong,
	} {
		assert.ErrorIs(t, auth.ValidatePassword(input), expected, input)
	}
}

func TestSignInRejectsBytesBeyondBcryptsLimit(t *testing.T) {
	f := newFixture(t)
	longestPassword := strings.Repeat("a", auth.MaxPasswordBytes)
	f.setPassword(longestPassword)

	_, err := f.SignIn(t.Context(), email, longestPassword, client)
	require.NoError(t, err)
	_, err = f.SignIn(t.Context(), email, longestPassword+"b", client)
	assert.ErrorIs(t, err, auth.ErrInvalidCredentials)
}
