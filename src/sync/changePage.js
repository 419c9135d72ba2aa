const ENTITY_TYPES_BY_LIST = {
  projects: 'project',
  tasks: 'task',
  dependencies: 'dependency',
  tags: 'tag',
  places: 'place',
};
const INSTANT_FIELDS = ['createdAt', 'dueAt', 'startAt', 'completedAt'];

/** Gives every instant the form of `toISOString`, in which text order is time order. */
export function createConfirmation(entityType, serverRecord) {
  const record = { ...serverRecord };
  for (const field of INSTANT_FIELDS) {
    if (record[field]) record[field] = new Date(record[field]).toISOString();
  }
  return { entityType, entityId: record.id, record };
}

/**
 * @param {import('./api').ChangePage} page
 * @returns {import('./replica').ReplicaChange['confirmations']}
 */
export function listConfirmations(page) {
  return [
    createConfirmation('user', page.user),
    ...Object.entries(ENTITY_TYPES_BY_LIST).flatMap(([listName, entityType]) =>
      page[listName].map((record) => createConfirmation(entityType, record)),
    ),
    ...page.tombstones.map((tombstone) => ({ ...tombstone, record: null })),
  ];
}
