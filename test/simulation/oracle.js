// States what must hold of the final records, given what the users did. It imports nothing from the
// app, the server or the API fake, and does not replay their merge.
import { isDeepStrictEqual } from 'node:util';

const PARENT_FIELDS = ['projectId', 'fromTaskId', 'toTaskId'];

function hasPath(links, fromTaskId, toTaskId) {
  const reachedIds = new Set([fromTaskId]);
  for (const taskId of reachedIds) {
    for (const link of links) if (link.fromTaskId === taskId) reachedIds.add(link.toTaskId);
  }
  return reachedIds.has(toTaskId);
}

function hasSameEnds(first, second) {
  return first.fromTaskId === second.fromTaskId && first.toTaskId === second.toTaskId;
}

/** Returns the ids that a user deleted, and those of their tasks and links. */
function collectDeletedIds(writes) {
  const deletions = writes.filter(({ operation }) => operation === 'delete');
  const deletedIds = new Set(deletions.map(({ entityId }) => entityId));
  for (const { entityId, fields } of writes) {
    if (PARENT_FIELDS.some((name) => deletedIds.has(fields[name]))) deletedIds.add(entityId);
  }
  return deletedIds;
}

function listLinkViolations(records) {
  const links = records.filter(({ entityType }) => entityType === 'dependency');
  return [
    ...links
      .filter((link) => hasPath(links, link.toTaskId, link.fromTaskId))
      .map(({ id }) => `Cycle through link ${id}`),
    ...links
      .filter((link) => links.some((other) => other !== link && hasSameEnds(link, other)))
      .map(({ id }) => `Duplicate link ${id}`),
  ];
}

function listExistenceViolations({ writes, records, deletedIds }) {
  const recordIds = new Set(records.map(({ id }) => id));
  const creations = writes.filter(({ operation }) => operation === 'create');
  const createdIds = new Set(creations.map(({ entityId }) => entityId));
  const createdLinks = creations
    .filter(({ entityType }) => entityType === 'dependency')
    .map(({ entityId, fields }) => ({ id: entityId, ...fields }));
  const isAccountedFor = (id) => recordIds.has(id) || deletedIds.has(id);

  // A link may yield to the same link, or to a path in the opposite direction.
  function isConflictingLink({ entityType, fields, wasRejected }) {
    if (entityType !== 'dependency') return false;
    if (wasRejected && hasPath(createdLinks, fields.toTaskId, fields.fromTaskId)) return true;
    return createdLinks.some((link) => hasSameEnds(link, fields) && isAccountedFor(link.id));
  }

  return [
    ...records
      .filter(({ id }) => deletedIds.has(id))
      .map(({ entityType, id }) => `Revived delete of ${entityType} ${id}`),
    ...records
      .filter(({ entityType, id }) => entityType !== 'user' && !createdIds.has(id))
      .map(({ entityType, id }) => `Undone creation of ${entityType} ${id} exists`),
    ...creations
      .filter((write) => !isAccountedFor(write.entityId) && !isConflictingLink(write))
      .map(({ entityType, entityId }) => `Lost creation of ${entityType} ${entityId}`),
  ];
}

function isSuperseded(write, otherWrite) {
  return write.deviceName === otherWrite.deviceName
    ? otherWrite.index > write.index
    : otherWrite.earliestTime > write.latestTime;
}

function removeDeletedReferences(name, value, deletedIds) {
  if (name === 'tagIds') return value.filter((tagId) => !deletedIds.has(tagId));
  return name === 'placeId' && deletedIds.has(value) ? null : value;
}

/** Each field must hold the value of a write that no other write is known to follow. */
function listFieldViolations(record, { writes, deletedIds }) {
  return Object.entries(record).flatMap(([name, value]) => {
    const fieldWrites = writes.filter(
      ({ entityId, fields }) => entityId === record.id && name in fields,
    );
    const expectedValues = fieldWrites
      .filter((write) => !fieldWrites.some((otherWrite) => isSuperseded(write, otherWrite)))
      .map(({ fields }) => removeDeletedReferences(name, fields[name], deletedIds));
    const isExpected = expectedValues.some((expected) => isDeepStrictEqual(expected, value));
    if (isExpected || fieldWrites.length === 0) return [];
    return (
      `Lost edit of ${record.entityType} ${record.id}: ${name} is ${JSON.stringify(value)}, ` +
      `expected one of ${JSON.stringify(expectedValues)}`
    );
  });
}

/**
 * @param {import('./history').Write[]} writes
 * @param {object[]} records Each with its `entityType`.
 * @returns {string[]}
 */
export function listViolations(writes, records) {
  const outcome = { writes, records, deletedIds: collectDeletedIds(writes) };
  return [
    ...listLinkViolations(records),
    ...listExistenceViolations(outcome),
    ...records.flatMap((record) => listFieldViolations(record, outcome)),
  ];
}
