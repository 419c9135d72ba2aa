import { openDatabaseSync } from 'expo-sqlite';

const DATABASE_NAME = 'thenly.db';

/** @returns {import('../sync/persistence').Database} */
export function createDatabase() {
  let connection = null;

  // Opened on first use, so that a failure reaches the caller's error handling.
  function getConnection() {
    if (connection === null) {
      const openedConnection = openDatabaseSync(DATABASE_NAME);
      openedConnection.execSync('PRAGMA journal_mode = WAL');
      connection = openedConnection;
    }
    return connection;
  }

  function runStatement({ sql, parameterRows }) {
    const statement = getConnection().prepareSync(sql);
    try {
      for (const parameters of parameterRows) statement.executeSync(parameters);
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    selectRows: (sql, parameters) => getConnection().getAllSync(sql, parameters),
    runTransaction: (statements) =>
      getConnection().withTransactionSync(() => statements.forEach(runStatement)),
  };
}
