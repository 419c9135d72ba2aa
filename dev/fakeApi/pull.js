import { getUser } from './accounts';
import { ApiError } from './apiError';

const MAX_PAGE_SIZE = 1000;

function parseInteger(name, input, minimum, maximum) {
  const value = /^\d+$/.test(input) ? Number(input) : NaN;
  if (value >= minimum && value <= maximum) return value;
  throw new ApiError('invalid_request', `${name} must be an integer, ${minimum} to ${maximum}.`);
}

/** Returns the `ChangePage` for the query's `since` and `limit`. */
export function pullChanges(account, query, nowMs) {
  const since = parseInteger('since', query.since, 0, Number.MAX_SAFE_INTEGER);
  const limit = parseInteger('limit', query.limit ?? MAX_PAGE_SIZE, 1, MAX_PAGE_SIZE);
  const isReset = since > account.data.version;
  const changedRows = [...account.data.rows.values()]
    .filter((row) => row.entityType !== 'user' && (isReset || row.version > since))
    .sort((first, second) => first.version - second.version);
  const rows = changedRows.slice(0, limit);
  const hasMore = changedRows.length > limit;
  const selectRecords = (entityType) =>
    rows.filter((row) => row.entityType === entityType && row.record).map((row) => row.record);

  return {
    cursor: hasMore ? rows.at(-1).version : account.data.version,
    hasMore,
    isReset,
    serverTime: nowMs,
    user: getUser(account),
    projects: selectRecords('project'),
    tasks: selectRecords('task'),
    dependencies: selectRecords('dependency'),
    tags: selectRecords('tag'),
    places: selectRecords('place'),
    tombstones: rows
      .filter((row) => !row.record)
      .map((row) => ({ entityType: row.entityType, entityId: row.id })),
  };
}
