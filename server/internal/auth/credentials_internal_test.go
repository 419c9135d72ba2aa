package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

// bcrypt reports a mismatch only after it has hashed the password. Without that work, an unknown
// email would be answered sooner than a known one.
func TestUnknownAccountIsComparedAtThePasswordCost(t *testing.T) {
	service := &Service{PasswordCost: bcrypt.MinCost + 1}
	cost, err := bcrypt.Cost([]byte(service.formatUnmatchableHash()))
	require.NoError(t, err)

	assert.Equal(t, service.PasswordCost, cost)
	assert.ErrorIs(t, service.comparePassword("", "first password"), bcrypt.ErrMismatchedHashAndPassword)
}
