/**
 * An account's synced data is `{ version, rows }`. A row is `{ entityType, id, version, record,
 * fieldTimestamps }`, and a tombstone is a row whose `record` is null. Rows are replaced, never
 * changed, so a copy of the map is a transaction.
 */

export function findRow(data, entityType, id) {
  return data.rows.get(`${entityType}:${id}`);
}

export function listRecords(data, entityType) {
  return [...data.rows.values()]
    .filter((row) => row.entityType === entityType && row.record)
    .map((row) => row.record);
}

/** Stores `row` under the account's next version. */
export function saveRow(data, row) {
  data.version += 1;
  data.rows.set(`${row.entityType}:${row.id}`, { ...row, version: data.version });
}

export function saveTombstone(data, entityType, id) {
  saveRow(data, { entityType, id, record: null });
}

/** Changes a record on the server's behalf, which leaves its field timestamps as they are. */
export function patchRecord(data, entityType, id, fields) {
  const row = findRow(data, entityType, id);
  saveRow(data, { ...row, record: { ...row.record, ...fields } });
}
