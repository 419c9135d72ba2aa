import { listRecords, patchRecord, saveTombstone } from './rows';

function deleteMatching(data, entityType, isMatch) {
  for (const record of listRecords(data, entityType).filter(isMatch)) {
    saveTombstone(data, entityType, record.id);
  }
}

/** Leaves a tombstone, deletes the entity's children and clears references to it. */
export function deleteEntity(data, entityType, id, updatedAt) {
  saveTombstone(data, entityType, id);
  if (entityType === 'project') {
    deleteMatching(data, 'task', (task) => task.projectId === id);
    deleteMatching(data, 'dependency', (dependency) => dependency.projectId === id);
  } else if (entityType === 'task') {
    deleteMatching(data, 'dependency', (link) => link.fromTaskId === id || link.toTaskId === id);
  } else if (entityType === 'tag') {
    for (const task of listRecords(data, 'task').filter(({ tagIds }) => tagIds.includes(id))) {
      const tagIds = task.tagIds.filter((tagId) => tagId !== id);
      patchRecord(data, 'task', task.id, { tagIds, updatedAt });
    }
  } else if (entityType === 'place') {
    for (const task of listRecords(data, 'task').filter(({ placeId }) => placeId === id)) {
      patchRecord(data, 'task', task.id, { placeId: null, updatedAt });
    }
  }
}
