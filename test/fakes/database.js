import SqliteDatabase from 'libsql';

/** The database service on real SQLite. `setWritable(false)` makes writes fail as on a full disk. */
export function createFakeDatabase(filePath = ':memory:') {
  const connection = new SqliteDatabase(filePath);
  connection.exec('PRAGMA journal_mode = WAL');
  let isWritable = true;

  return {
    selectRows: (sql, parameters) => connection.prepare(sql).all(parameters),
    runTransaction: connection.transaction((statements) => {
      for (const { sql, parameterRows } of statements) {
        const statement = connection.prepare(sql);
        for (const parameters of parameterRows) statement.run(parameters);
      }
      if (!isWritable) throw new Error('database or disk is full');
    }),
    setWritable(value) {
      isWritable = value;
    },
  };
}
