package api_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
)

func TestSpecIsValid(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	assert.NoError(t, spec.Validate(t.Context()))
}

// A number without `format: double` is generated as float32, which rounds coordinates.
func TestGeneratedTypesHaveNoFloat32(t *testing.T) {
	source, err := os.ReadFile("api.gen.go")
	require.NoError(t, err)
	assert.NotContains(t, string(source), "float32")
}
