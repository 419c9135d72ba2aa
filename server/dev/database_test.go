package main

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/testenv"
)

func TestEnsureDatabaseCreatesTheDatabaseAndSchema(t *testing.T) {
	baseURL := testenv.CreateSchema(t)
	target, err := url.Parse(baseURL)
	require.NoError(t, err)
	name := target.Query().Get("search_path")
	target.Path = name
	db := testenv.Connect(t, baseURL)
	t.Cleanup(func() { require.NoError(t, db.Exec("DROP DATABASE IF EXISTS "+name+" WITH (FORCE)").Error) })

	for range 2 {
		require.NoError(t, ensureDatabase(t.Context(), target.String()))
	}
	var actual string
	require.NoError(t, testenv.Connect(t, target.String()).Raw("SELECT current_database() || '.' || current_schema()").Scan(&actual).Error)
	assert.Equal(t, name+"."+name, actual)
}
