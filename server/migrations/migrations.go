// Package migrations holds the versioned schema changes, one per file. The list is append-only.
package migrations

import (
	"context"
	"fmt"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

var migrations = []*gormigrate.Migration{
	createAccounts,
	createEntities,
	createPurchases,
}

// Run applies the pending migrations in one transaction. The advisory lock makes instances that
// start together take turns.
func Run(ctx context.Context, db *gorm.DB) error {
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations:' || current_schema()))").Error; err != nil {
			return err
		}
		return gormigrate.New(tx, new(*gormigrate.DefaultOptions), migrations).Migrate()
	})
	if err != nil {
		return fmt.Errorf("run migrations: %w", err)
	}
	return nil
}

func newSQLMigration(id, statements string) *gormigrate.Migration {
	return &gormigrate.Migration{
		ID:      id,
		Migrate: func(tx *gorm.DB) error { return tx.Exec(statements).Error },
	}
}
