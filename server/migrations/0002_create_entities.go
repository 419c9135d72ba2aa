package migrations

// Every version is above 0. The condition on the version indexes reserves them for pulls: while a
// table has no statistics, PostgreSQL would look up an id by reading all of its owner's entries.
var createEntities = newSQLMigration("0002_create_entities", `
CREATE TABLE projects (
	owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id               uuid NOT NULL,
	version          bigint NOT NULL,
	field_timestamps jsonb NOT NULL,
	name             text NOT NULL,
	color            text NOT NULL,
	created_at       timestamptz NOT NULL,
	updated_at       timestamptz NOT NULL,
	task_count       integer NOT NULL,
	PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON projects (owner_id, version) WHERE version > 0;

CREATE TABLE tasks (
	owner_id         uuid NOT NULL,
	id               uuid NOT NULL,
	version          bigint NOT NULL,
	field_timestamps jsonb NOT NULL,
	project_id       uuid NOT NULL,
	title            text NOT NULL,
	notes            text NOT NULL,
	color            text,
	tag_ids          uuid[] NOT NULL,
	due_at           timestamptz,
	start_at         timestamptz,
	status           text NOT NULL,
	delegated        boolean NOT NULL,
	delegated_to     text,
	place_id         uuid,
	recurrence       jsonb,
	completed_at     timestamptz,
	position         jsonb,
	sort_index       double precision NOT NULL,
	created_at       timestamptz NOT NULL,
	updated_at       timestamptz NOT NULL,
	PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON tasks (owner_id, version) WHERE version > 0;
CREATE INDEX ON tasks (project_id);

CREATE TABLE dependencies (
	owner_id         uuid NOT NULL,
	id               uuid NOT NULL,
	version          bigint NOT NULL,
	field_timestamps jsonb NOT NULL,
	project_id       uuid NOT NULL,
	from_task_id     uuid NOT NULL,
	to_task_id       uuid NOT NULL,
	created_at       timestamptz NOT NULL,
	PRIMARY KEY (owner_id, id),
	UNIQUE (from_task_id, to_task_id, owner_id)
);
CREATE INDEX ON dependencies (owner_id, version) WHERE version > 0;
CREATE INDEX ON dependencies (project_id);
CREATE INDEX ON dependencies (to_task_id);

CREATE TABLE tags (
	owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id               uuid NOT NULL,
	version          bigint NOT NULL,
	field_timestamps jsonb NOT NULL,
	name             text NOT NULL,
	color            text NOT NULL,
	PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON tags (owner_id, version) WHERE version > 0;

CREATE TABLE places (
	owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id               uuid NOT NULL,
	version          bigint NOT NULL,
	field_timestamps jsonb NOT NULL,
	name             text NOT NULL,
	lat              double precision NOT NULL,
	lng              double precision NOT NULL,
	radius_m         integer NOT NULL,
	PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON places (owner_id, version) WHERE version > 0;

CREATE TABLE tombstones (
	owner_id    uuid NOT NULL,
	entity_id   uuid NOT NULL,
	entity_type text NOT NULL,
	version     bigint NOT NULL,
	PRIMARY KEY (owner_id, entity_id, entity_type)
);
CREATE INDEX ON tombstones (owner_id, version) WHERE version > 0;

CREATE TABLE applied_edits (
	owner_id   uuid NOT NULL,
	id         uuid NOT NULL,
	applied_at timestamptz NOT NULL DEFAULT now(),
	PRIMARY KEY (owner_id, id)
);

-- A foreign key runs a query for each inserted row, and these tables take rows in bulk. Their
-- writers hold the owner's row lock, so the owner exists, and only the cascade is needed.
CREATE FUNCTION delete_owned_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	EXECUTE format('DELETE FROM %I.%I WHERE owner_id = %L', TG_TABLE_SCHEMA, TG_ARGV[0], OLD.id);
	RETURN NULL;
END $$;
CREATE TRIGGER delete_tasks AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_owned_rows('tasks');
CREATE TRIGGER delete_dependencies AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_owned_rows('dependencies');
CREATE TRIGGER delete_tombstones AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_owned_rows('tombstones');
CREATE TRIGGER delete_applied_edits AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_owned_rows('applied_edits');
`)
