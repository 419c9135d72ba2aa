/**
 * The `database` service. Both methods are synchronous, so writes cannot interleave.
 * @typedef {object} Database
 * @property {(sql: string, parameters: any[]) => object[]} selectRows
 * @property {(statements: { sql: string, parameterRows: any[][] }[]) => void} runTransaction
 *   Runs each statement once per parameter row; all of them or none.
 */

/** @import { ReplicaChange } from './replica' */

const ACCOUNT_TABLES = ['records', 'edit_queue', 'sync_states'];

/**
 * Writes records, queue and cursor in one transaction.
 * @param {Database} database
 * @param {ReplicaChange} change
 */
export function saveChange(database, accountId, change) {
  const { isReset, confirmations = [], addedEdits = [], removedEdits = [], syncState } = change;
  const statements = [
    {
      sql: 'DELETE FROM records WHERE account_id = ?',
      parameterRows: isReset ? [[accountId]] : [],
    },
    {
      sql: 'INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?)',
      parameterRows: confirmations
        .filter(({ record }) => record !== null)
        .map(({ entityId, entityType, record }) => [
          accountId,
          entityId,
          entityType,
          JSON.stringify(record),
        ]),
    },
    {
      sql: 'DELETE FROM records WHERE account_id = ? AND entity_id = ?',
      parameterRows: confirmations
        .filter(({ record }) => record === null)
        .map(({ entityId }) => [accountId, entityId]),
    },
    {
      sql: 'DELETE FROM edit_queue WHERE edit_id = ?',
      parameterRows: removedEdits.map((edit) => [edit.id]),
    },
    {
      sql: 'INSERT INTO edit_queue (account_id, edit_id, edit) VALUES (?, ?, ?)',
      parameterRows: addedEdits.map((edit) => [accountId, edit.id, JSON.stringify(edit)]),
    },
    {
      sql: 'INSERT OR REPLACE INTO sync_states VALUES (?, ?)',
      parameterRows: syncState ? [[accountId, JSON.stringify(syncState)]] : [],
    },
  ];
  database.runTransaction(statements.filter(({ parameterRows }) => parameterRows.length > 0));
}

/** @returns {ReplicaChange} The change that turns an empty replica into the stored one. */
export function loadReplica(database, accountId) {
  const selectAccountRows = (sql) => database.selectRows(sql, [accountId]);
  const [stateRow] = selectAccountRows('SELECT sync_state FROM sync_states WHERE account_id = ?');
  return {
    confirmations: selectAccountRows(
      'SELECT entity_type, record FROM records WHERE account_id = ?',
    ).map((row) => {
      const record = JSON.parse(row.record);
      return { entityType: row.entity_type, entityId: record.id, record };
    }),
    addedEdits: selectAccountRows(
      'SELECT edit FROM edit_queue WHERE account_id = ? ORDER BY sequence',
    ).map((row) => JSON.parse(row.edit)),
    syncState: stateRow && JSON.parse(stateRow.sync_state),
  };
}

function createDeviceStateStatement(values) {
  return {
    sql: 'INSERT OR REPLACE INTO device_state VALUES (?, ?)',
    parameterRows: Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]),
  };
}

/** Deletes the account's data and, in the same transaction, stops it being the active account. */
export function deleteReplica(database, accountId) {
  database.runTransaction([
    ...ACCOUNT_TABLES.map((table) => ({
      sql: `DELETE FROM ${table} WHERE account_id = ?`,
      parameterRows: [[accountId]],
    })),
    createDeviceStateStatement({ accountId: null }),
  ]);
}

/** Writes the given properties of the state that belongs to the device and is never synced. */
export function saveDeviceState(database, values) {
  database.runTransaction([createDeviceStateStatement(values)]);
}

export function loadDeviceState(database) {
  const rows = database.selectRows('SELECT name, value FROM device_state', []);
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}
