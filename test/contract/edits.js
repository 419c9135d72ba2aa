import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

/** The default timestamp. It is in the past, so the server does not clamp it. */
export const TIMESTAMP = 1_700_000_000_000;

function buildEdit(entityType, entityId, operation, fields, timestamp = TIMESTAMP) {
  return { id: randomUUID(), entityType, entityId, operation, fields, timestamp };
}

export function createProject(fields) {
  const defaults = { name: 'Move house', color: '#3366FF', createdAt: CREATED_AT };
  return buildEdit('project', randomUUID(), 'create', { ...defaults, ...fields });
}

/** Like the builders below, this refers to another entity by the edit that creates it. */
export function createTask(project, fields) {
  return buildEdit('task', randomUUID(), 'create', {
    projectId: project.entityId,
    title: 'Pack',
    notes: '',
    color: null,
    tagIds: [],
    dueAt: null,
    startAt: null,
    status: 'open',
    delegated: false,
    delegatedTo: null,
    placeId: null,
    recurrence: null,
    completedAt: null,
    position: null,
    sortIndex: 1,
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function createDependency(prerequisite, dependent) {
  return buildEdit('dependency', randomUUID(), 'create', {
    projectId: prerequisite.fields.projectId,
    fromTaskId: prerequisite.entityId,
    toTaskId: dependent.entityId,
    createdAt: CREATED_AT,
  });
}

export function createTag() {
  return buildEdit('tag', randomUUID(), 'create', { name: 'Errands', color: '#22AA66' });
}

export function createPlace() {
  const fields = { name: 'Home', lat: 52.520008, lng: 13.404954, radiusM: 150 };
  return buildEdit('place', randomUUID(), 'create', fields);
}

export function updateEntity({ entityType, entityId }, fields, timestamp) {
  return buildEdit(entityType, entityId, 'update', fields, timestamp);
}

export function deleteEntity({ entityType, entityId }, timestamp) {
  return buildEdit(entityType, entityId, 'delete', {}, timestamp);
}

export function toTombstone({ entityType, entityId }) {
  return { entityType, entityId };
}
