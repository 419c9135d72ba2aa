package main

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// PostgreSQL error codes.
const (
	invalidCatalogName = "3D000"
	duplicateDatabase  = "42P04"
	duplicateSchema    = "42P06"
	uniqueViolation    = "23505"
)

// ensureDatabase creates the database of databaseURL and the first schema of its search_path.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	err = executeStatement(ctx, target, "SELECT 1")
	if hasErrorCode(err, invalidCatalogName) {
		maintenance := target.Copy()
		maintenance.Database = "postgres"
		err = createIfMissing(ctx, maintenance, "DATABASE", target.Database)
	}
	if schema, _, _ := strings.Cut(target.RuntimeParams["search_path"], ","); err == nil && schema != "" {
		// PostgreSQL folds the unquoted names in search_path to lower case.
		err = createIfMissing(ctx, target, "SCHEMA", strings.ToLower(schema))
	}
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("PostgreSQL is not usable at %s:%d (start it, or set DATABASE_URL): %s", target.Host, target.Port, cause)
	}
	return nil
}

// createIfMissing tolerates another instance creating the same object at the same time.
func createIfMissing(ctx context.Context, target *pgx.ConnConfig, objectType, name string) error {
	err := executeStatement(ctx, target, "CREATE "+objectType+" "+pgx.Identifier{name}.Sanitize())
	if hasErrorCode(err, duplicateDatabase, duplicateSchema, uniqueViolation) {
		return nil
	}
	return err
}

func executeStatement(ctx context.Context, target *pgx.ConnConfig, statement string) error {
	connection, err := pgx.ConnectConfig(ctx, target)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func hasErrorCode(err error, codes ...string) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && slices.Contains(codes, serverError.Code)
}
