package database_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"thenly/server/internal/database"
	"thenly/server/internal/testenv"
)

func TestOpenBoundsAndKeepsItsConnections(t *testing.T) {
	db := testenv.Connect(t, testenv.CreateSchema(t))
	var group errgroup.Group
	for range 150 {
		group.Go(func() error { return db.Exec("SELECT pg_sleep(0.005)").Error })
	}
	require.NoError(t, group.Wait())

	pool, err := db.DB()
	require.NoError(t, err)
	assert.Equal(t, testenv.PoolSize, pool.Stats().OpenConnections)
	assert.Zero(t, pool.Stats().MaxIdleClosed)
}

func TestOpenLogsFailedStatementsWithoutParameters(t *testing.T) {
	var output bytes.Buffer
	db, err := database.Open(t.Context(), testenv.CreateSchema(t), 1, slog.New(slog.NewTextHandler(&output, nil)))
	require.NoError(t, err)
	defer func() { require.NoError(t, database.Close(db)) }()

	require.Error(t, db.Exec("DELETE FROM missing_table WHERE title = ?", "private title").Error)
	require.Error(t, db.Raw("SELECT 1 FROM missing_table WHERE title = ?", "private title").Scan(new(int)).Error)
	assert.Contains(t, output.String(), "missing_table")
	assert.NotContains(t, output.String(), "private title")
}
