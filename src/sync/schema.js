// Append only: a database at version N has run the first N migrations.
const MIGRATIONS = [
  [
    `CREATE TABLE records (
       account_id TEXT NOT NULL,
       entity_id TEXT NOT NULL,
       entity_type TEXT NOT NULL,
       record TEXT NOT NULL,
       PRIMARY KEY (account_id, entity_id)
     )`,
    `CREATE TABLE edit_queue (
       sequence INTEGER PRIMARY KEY,
       account_id TEXT NOT NULL,
       edit_id TEXT NOT NULL UNIQUE,
       edit TEXT NOT NULL
     )`,
    'CREATE TABLE sync_states (account_id TEXT PRIMARY KEY, sync_state TEXT NOT NULL)',
    'CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

/** Brings `database` to the current schema, and returns whether it was empty before. */
export function migrateDatabase(database) {
  const [{ user_version: version }] = database.selectRows('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    database.runTransaction(statements.map((sql) => ({ sql, parameterRows: [[]] })));
  }
  return { isNew: version === 0 };
}
