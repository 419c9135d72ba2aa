package migrations

var createAccounts = newSQLMigration("0001_create_accounts", `
CREATE TABLE users (
	id                    uuid PRIMARY KEY,
	email                 text NOT NULL UNIQUE,
	password_hash         text NOT NULL,
	created_at            timestamptz NOT NULL,
	trial_started_at      timestamptz,
	purchased             boolean NOT NULL,
	purchase_id           text,
	reminder_lead_minutes integer NOT NULL,
	version               bigint NOT NULL,
	field_timestamps      jsonb NOT NULL
);

CREATE TABLE sessions (
	id                  uuid PRIMARY KEY,
	user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	generation          bigint NOT NULL,
	refresh_token_hash  bytea NOT NULL,
	previous_token_hash bytea,
	rotated_at          timestamptz NOT NULL,
	expires_at          timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE authorization_codes (
	code_hash      bytea PRIMARY KEY,
	user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	redirect_uri   text NOT NULL,
	code_challenge text NOT NULL,
	expires_at     timestamptz NOT NULL
);
CREATE INDEX ON authorization_codes (user_id);

CREATE TABLE email_verifications (
	token_hash    bytea PRIMARY KEY,
	purpose       text NOT NULL,
	email         text NOT NULL,
	code_hash     bytea,
	password_hash text NOT NULL,
	attempt_count integer NOT NULL,
	created_at    timestamptz NOT NULL,
	expires_at    timestamptz NOT NULL
);
CREATE INDEX ON email_verifications (email);
`)
