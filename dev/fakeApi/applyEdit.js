import { EditRejection } from './apiError';
import { deleteEntity } from './deleteEntity';
import { canReach } from './dependencyGraph';
import { getWritableFields, parseFields } from './fields';
import { findRow, listRecords, saveRow, saveTombstone } from './rows';

const MAX_TASKS_PER_PROJECT = 5_000;
const MAX_DEPENDENCIES_PER_PROJECT = 20_000;
const MAX_TASKS_PER_ACCOUNT = 100_000;

const SERVER_FIELDS = {
  user: [],
  project: ['ownerId', 'updatedAt'],
  task: ['updatedAt'],
  dependency: [],
  tag: ['ownerId'],
  place: ['ownerId'],
};

/** Returns the record, or null if it is deleted. Rejects an id that the account has never had. */
function getRecord(data, entityType, id) {
  const row = findRow(data, entityType, id);
  if (!row) {
    throw new EditRejection('unknown_entity', 'This change refers to an item that does not exist.');
  }
  return row.record;
}

function checkLimit(count, limit, container, items) {
  if (count >= limit) {
    const message = `${container} can have at most ${limit.toLocaleString('en')} ${items}.`;
    throw new EditRejection('limit_exceeded', message);
  }
}

function dropDeletedReferences(data, fields) {
  const result = { ...fields };
  if (fields.tagIds) result.tagIds = fields.tagIds.filter((id) => getRecord(data, 'tag', id));
  if (fields.placeId && !getRecord(data, 'place', fields.placeId)) result.placeId = null;
  return result;
}

function shouldCreateTask(data, { projectId }) {
  if (!getRecord(data, 'project', projectId)) return false;
  const tasks = listRecords(data, 'task');
  const projectTaskCount = tasks.filter((task) => task.projectId === projectId).length;
  checkLimit(projectTaskCount, MAX_TASKS_PER_PROJECT, 'A project', 'tasks');
  checkLimit(tasks.length, MAX_TASKS_PER_ACCOUNT, 'An account', 'tasks');
  return true;
}

function shouldCreateDependency(data, { projectId, fromTaskId, toTaskId }) {
  const project = getRecord(data, 'project', projectId);
  const tasks = [getRecord(data, 'task', fromTaskId), getRecord(data, 'task', toTaskId)];
  if (!project || tasks.includes(null)) return false;
  if (tasks.some((task) => task.projectId !== projectId)) {
    throw new EditRejection('invalid_field', 'Only tasks in the same project can be linked.');
  }
  const links = listRecords(data, 'dependency').filter((link) => link.projectId === projectId);
  if (links.some((link) => link.fromTaskId === fromTaskId && link.toTaskId === toTaskId)) {
    return false;
  }
  if (canReach(links, toTaskId, fromTaskId)) {
    throw new EditRejection('dependency_cycle', 'This link would create a loop.');
  }
  checkLimit(links.length, MAX_DEPENDENCIES_PER_PROJECT, 'A project', 'links');
  return true;
}

const CREATE_CHECKS = { task: shouldCreateTask, dependency: shouldCreateDependency };

function mergeFields(data, row, entries, timestamp, serverValues) {
  const newerEntries = entries.filter(([name]) => timestamp >= (row.fieldTimestamps[name] ?? 0));
  if (newerEntries.length === 0) return;
  const serverEntries = SERVER_FIELDS[row.entityType].map((name) => [name, serverValues[name]]);
  saveRow(data, {
    ...row,
    record: { ...row.record, ...Object.fromEntries([...newerEntries, ...serverEntries]) },
    fieldTimestamps: {
      ...row.fieldTimestamps,
      ...Object.fromEntries(newerEntries.map(([name]) => [name, timestamp])),
    },
  });
}

/**
 * Applies one edit to `data`, or throws an `EditRejection` and changes nothing.
 * `serverValues` holds the read-only `ownerId` and `updatedAt`.
 */
export function applyEdit(data, edit, serverValues) {
  const { entityType, entityId: id, operation, timestamp } = edit;
  const parsedFields = parseFields(edit);
  const row = findRow(data, entityType, id);
  const isNew = operation === 'create' && !row;
  if (!isNew && !getRecord(data, entityType, id)) return;

  const fields = dropDeletedReferences(data, parsedFields);
  if (operation === 'delete') {
    deleteEntity(data, entityType, id, serverValues.updatedAt);
  } else if (!isNew) {
    const updatableFields = getWritableFields(entityType, 'update');
    const entries = Object.entries(fields).filter(([name]) => updatableFields.includes(name));
    mergeFields(data, row, entries, timestamp, serverValues);
  } else if (CREATE_CHECKS[entityType]?.(data, fields) ?? true) {
    const newRow = { entityType, id, record: { id }, fieldTimestamps: {} };
    mergeFields(data, newRow, Object.entries(fields), timestamp, serverValues);
  } else {
    // The tombstone makes the device's later edits of this entity no-ops too.
    saveTombstone(data, entityType, id);
  }
}
