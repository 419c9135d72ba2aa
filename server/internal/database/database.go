// Package database opens the PostgreSQL connection pool.
package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

const connectionLifetime = time.Hour

// Open connects to databaseURL with at most poolSize connections.
func Open(ctx context.Context, databaseURL string, poolSize int, logger *slog.Logger) (*gorm.DB, error) {
	dialector := postgres.New(postgres.Config{
		DSN:          databaseURL,
		OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(sendUUIDsAsText)},
	})
	db, err := gorm.Open(dialector, &gorm.Config{
		// A prepared SELECT * fails once a migration has added a column to its table.
		QueryFields:            true,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		Logger:                 newQueryLogger(logger),
	})
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(connectionLifetime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	return db, nil
}

// sendUUIDsAsText suits uuid.UUID, whose driver value is a string. For the binary format, pgx first
// fails to encode that string and then parses it, for every parameter.
func sendUUIDsAsText(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	return nil
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
