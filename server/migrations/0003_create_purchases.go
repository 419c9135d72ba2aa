package migrations

var createPurchases = newSQLMigration("0003_create_purchases", `
CREATE TABLE purchases (
	id         text PRIMARY KEY,
	user_id    uuid REFERENCES users ON DELETE SET NULL,
	is_revoked boolean NOT NULL,
	stated_at  timestamptz NOT NULL,
	created_at timestamptz NOT NULL
);
CREATE INDEX ON purchases (user_id);
`)
