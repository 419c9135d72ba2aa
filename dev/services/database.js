import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-asm-memory-growth.js';

const STORAGE_KEY = 'database';

/** The database service on SQLite compiled to JavaScript. Each commit is copied to IndexedDB. */
export async function openBrowserDatabase() {
  const { Database } = await initSqlJs();
  const connection = new Database(await get(STORAGE_KEY));

  function runStatement({ sql, parameterRows }) {
    const statement = connection.prepare(sql);
    for (const parameters of parameterRows) statement.run(parameters);
    statement.free();
  }

  return {
    selectRows(sql, parameters) {
      const [{ columns, values } = { values: [] }] = connection.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    runTransaction(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(runStatement);
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      set(STORAGE_KEY, connection.export());
    },
  };
}
