import { openDatabaseSync } from 'expo-sqlite';
import SqliteDatabase from 'libsql';

import { loadDeviceState, saveDeviceState } from '../sync/persistence';
import { migrateDatabase } from '../sync/schema';
import { createDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const INSERT_SQL = 'INSERT INTO device_state VALUES (?, ?)';

let openStatementCount;

/** expo-sqlite's connection on real SQLite. Like iOS, it binds text only up to its first NUL. */
function openConnection() {
  const connection = new SqliteDatabase(':memory:');
  const bind = (parameters) => parameters.map((value) => value.split('\0')[0]);
  return {
    execSync: (sql) => connection.exec(sql),
    getAllSync: (sql, parameters) => connection.prepare(sql).all(bind(parameters)),
    prepareSync(sql) {
      const statement = connection.prepare(sql);
      openStatementCount += 1;
      return {
        executeSync: (parameters) => statement.run(bind(parameters)),
        finalizeSync: () => (openStatementCount -= 1),
      };
    },
    withTransactionSync: (task) => connection.transaction(task)(),
  };
}

beforeEach(() => {
  openStatementCount = 0;
  openDatabaseSync.mockImplementation(openConnection);
});

function createMigratedDatabase() {
  const database = createDatabase();
  migrateDatabase(database);
  return database;
}

function insertDuplicateRows(database) {
  const statement = { sql: INSERT_SQL, parameterRows: [['name', '1']] };
  expect(() => database.runTransaction([statement, statement])).toThrow('UNIQUE');
}

test('text with emoji and NUL is stored whole', () => {
  const database = createMigratedDatabase();

  saveDeviceState(database, { title: 'Pack\0 🧭' });

  expect(loadDeviceState(database)).toEqual({ title: 'Pack\0 🧭' });
});

test('a failed transaction stores none of its statements', () => {
  const database = createMigratedDatabase();

  insertDuplicateRows(database);

  expect(loadDeviceState(database)).toEqual({});
});

test('a failed transaction finalizes its statements', () => {
  insertDuplicateRows(createMigratedDatabase());

  expect(openStatementCount).toBe(0);
});

test('a database that fails to open is opened again on the next use', () => {
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('Could not open database');
  });
  const database = createDatabase();
  expect(() => migrateDatabase(database)).toThrow('Could not open');

  expect(migrateDatabase(database)).toEqual({ isNew: true });
});
