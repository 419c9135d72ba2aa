// Package testenv gives each test its own PostgreSQL schema and Redis prefix.
package testenv

import (
	"cmp"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"thenly/server/internal/database"
	"thenly/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// PoolSize keeps the packages that `go test` runs in parallel within PostgreSQL's connection limit.
const PoolSize = 5

// CreateSchema creates an empty schema that is dropped after the test, and returns its URL.
func CreateSchema(t testing.TB) string {
	t.Helper()
	baseURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	schemaURL, err := url.Parse(baseURL)
	require.NoError(t, err, "parse TEST_DATABASE_URL")

	schema := generateName()
	db := Connect(t, baseURL)
	require.NoError(t, db.Exec("CREATE SCHEMA "+schema).Error)
	t.Cleanup(func() { require.NoError(t, db.Exec("DROP SCHEMA "+schema+" CASCADE").Error) })

	query := schemaURL.Query()
	query.Set("search_path", schema)
	query.Set("synchronous_commit", "off")
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String()
}

// Connect opens a pool that is closed after the test.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, PoolSize, NewLogger(t))
	require.NoError(t, err, "the tests need PostgreSQL at TEST_DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// OpenDatabase returns a pool on a new, migrated schema.
func OpenDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	db := Connect(t, CreateSchema(t))
	require.NoError(t, migrations.Run(t.Context(), db))
	return db
}

// NewLogger returns a logger that writes warnings and errors to the test's output.
func NewLogger(t testing.TB) *slog.Logger {
	t.Helper()
	return slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
}

func generateName() string {
	return "test_" + strings.ToLower(rand.Text())
}
