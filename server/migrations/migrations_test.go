package migrations_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"thenly/server/internal/testenv"
	"thenly/server/migrations"
)

func TestRunSucceedsOnInstancesThatStartTogether(t *testing.T) {
	db := testenv.Connect(t, testenv.CreateSchema(t))
	var group errgroup.Group
	for range testenv.PoolSize {
		group.Go(func() error { return migrations.Run(t.Context(), db) })
	}
	require.NoError(t, group.Wait())
	assert.True(t, db.Migrator().HasTable("users"))
}

func TestRunChangesNothingWhenAMigrationFails(t *testing.T) {
	db := testenv.Connect(t, testenv.CreateSchema(t))
	require.NoError(t, db.Exec("CREATE TABLE tasks (id integer)").Error)

	require.ErrorContains(t, migrations.Run(t.Context(), db), "tasks")
	assert.False(t, db.Migrator().HasTable("users"))
}

func TestDeletingAUserReachesEveryTableOfUserData(t *testing.T) {
	var actual []string
	require.NoError(t, testenv.OpenDatabase(t).Raw(`
		SELECT relname FROM pg_class
		WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND NOT EXISTS (
			SELECT FROM pg_constraint
			WHERE conrelid = pg_class.oid AND confrelid = 'users'::regclass AND confdeltype IN ('c', 'n')
		) AND NOT EXISTS (
			SELECT FROM pg_trigger WHERE tgrelid = 'users'::regclass AND tgname = 'delete_' || relname)`).Scan(&actual).Error)
	assert.ElementsMatch(t, []string{"users", "email_verifications", "migrations"}, actual)
}

func TestIDLookupUsesThePrimaryKeyWithoutStatistics(t *testing.T) {
	var plan string
	explain := testenv.OpenDatabase(t).Raw("EXPLAIN SELECT title FROM tasks WHERE owner_id = ? AND id = ?", uuid.New(), uuid.New())
	require.NoError(t, explain.Row().Scan(&plan))
	assert.Contains(t, plan, "tasks_pkey")
}
