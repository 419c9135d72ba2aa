/**
 * An edit before the write path gives it an id and a timestamp.
 * @typedef {Omit<import('../sync/api').Edit, 'id'|'timestamp'>} Draft
 */

export const TASK_DEFAULTS = {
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
};

export function draftCreation(entityType, entityId, fields) {
  return { entityType, entityId, operation: 'create', fields };
}

export function draftUpdate(entityType, entityId, fields) {
  return { entityType, entityId, operation: 'update', fields };
}

export function draftDeletion(entityType, entityId) {
  return { entityType, entityId, operation: 'delete', fields: {} };
}

export function draftProject(projectId, fields, timestamp) {
  return draftCreation('project', projectId, {
    createdAt: new Date(timestamp).toISOString(),
    ...fields,
  });
}

/**
 * `fields` needs `projectId` and `title`. `timestamp` sets both the creation order and the manual
 * order, so tasks that are created together pass increasing values.
 */
export function draftTask(taskId, fields, timestamp) {
  return draftCreation('task', taskId, {
    ...TASK_DEFAULTS,
    sortIndex: timestamp,
    createdAt: new Date(timestamp).toISOString(),
    ...fields,
  });
}

/** `fields` needs `projectId`, `fromTaskId` and `toTaskId`. */
export function draftDependency(dependencyId, fields, timestamp) {
  return draftCreation('dependency', dependencyId, {
    createdAt: new Date(timestamp).toISOString(),
    ...fields,
  });
}
