import { Map as PersistentMap, OrderedMap } from 'immutable';

/** @import { Edit, EntityType } from './api' */

/**
 * One account's data on this device. The account-wide maps are persistent and the collections are
 * split by project, so the cost of an edit does not depend on the size of the account.
 * @typedef {object} Replica
 * @property {PersistentMap<string, Entity>} entities By entity id.
 * @property {PersistentMap<string, Map<string, object>>} collections The visible records by id.
 * @property {OrderedMap<string, Edit>} editQueue By edit id, oldest first.
 * @property {SyncState} syncState
 *
 * @typedef {object} Entity
 * @property {EntityType} entityType
 * @property {object|null} confirmed The record as last pulled.
 * @property {Edit[]} edits Its queued edits.
 * @property {object|null} visible `confirmed` with `edits` applied.
 *
 * @typedef {object} SyncState
 * @property {number} cursor
 * @property {number|null} lastSyncedAt Device time of the last complete pull.
 * @property {import('./serverClock').ClockState} clock
 *
 * The unit that is written to SQLite and then applied in memory. Every property is optional.
 * @typedef {object} ReplicaChange
 * @property {boolean} isReset Discards every confirmed record first.
 * @property {boolean} hasMorePages The change is a page of a pull, and not its last.
 * @property {{ entityType: EntityType, entityId: string, record: object|null }[]} confirmations
 *   A null `record` is a tombstone.
 * @property {Edit[]} addedEdits
 * @property {Edit[]} removedEdits
 * @property {SyncState} syncState
 */

const EMPTY_COLLECTION = new Map();
const NO_EDITS = [];

/** @type {Replica} */
export const EMPTY_REPLICA = {
  entities: PersistentMap(),
  collections: PersistentMap(),
  editQueue: OrderedMap(),
  syncState: { cursor: 0, lastSyncedAt: null, clock: { offset: 0, latestTime: 0 } },
};

function getCollectionKey(entityType, projectId) {
  return projectId === undefined ? entityType : `${entityType}/${projectId}`;
}

/** Tasks and dependencies need `projectId`. The result keeps its identity until it changes. */
export function getCollection(replica, entityType, projectId) {
  return replica.collections.get(getCollectionKey(entityType, projectId), EMPTY_COLLECTION);
}

export function getRecord(replica, entityType, entityId) {
  const entity = replica.entities.get(entityId);
  return entity?.entityType === entityType ? entity.visible : null;
}

function applyEdit(record, { operation, entityId, fields }) {
  if (operation === 'delete') return null;
  if (operation === 'create') return record ?? { id: entityId, ...fields };
  return record && { ...record, ...fields };
}

/** Returns a mutable copy of each entity that `change` touches, with the change applied. */
function collectChangedEntities(replica, change) {
  const changedEntities = new Map();
  function getChangedEntity({ entityType, entityId }) {
    let entity = changedEntities.get(entityId);
    if (entity === undefined) {
      const previous = replica.entities.get(entityId);
      entity = previous
        ? { ...previous }
        : { entityType, confirmed: null, edits: NO_EDITS, visible: null };
      changedEntities.set(entityId, entity);
    }
    return entity;
  }

  if (change.isReset) {
    replica.entities.forEach(({ entityType }, entityId) => {
      getChangedEntity({ entityType, entityId }).confirmed = null;
    });
  }
  for (const confirmation of change.confirmations ?? []) {
    getChangedEntity(confirmation).confirmed = confirmation.record;
  }
  for (const edit of change.removedEdits ?? []) {
    const entity = getChangedEntity(edit);
    entity.edits = entity.edits.filter(({ id }) => id !== edit.id);
  }
  for (const edit of change.addedEdits ?? []) {
    const entity = getChangedEntity(edit);
    entity.edits = [...entity.edits, edit];
  }
  return changedEntities;
}

// `updatedAt` and `ownerId` are set by the server and never displayed.
function hasSameContent(first, second) {
  if (first === null || second === null) return first === second;
  return Object.keys(second).every(
    (field) =>
      first[field] === second[field] ||
      field === 'updatedAt' ||
      field === 'ownerId' ||
      JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

/**
 * Recomputes only the entities that `change` touches. A record whose content is unchanged keeps its
 * identity, so the server's confirmation of an edit renders nothing.
 * @param {Replica} replica
 * @param {ReplicaChange} change
 * @returns {Replica}
 */
export function applyChange(replica, change) {
  const changedCollections = new Map();
  function getChangedCollection(entityType, { projectId }) {
    const key = getCollectionKey(entityType, projectId);
    if (!changedCollections.has(key)) {
      changedCollections.set(key, new Map(getCollection(replica, entityType, projectId)));
    }
    return changedCollections.get(key);
  }

  const entities = replica.entities.withMutations((mutableEntities) => {
    collectChangedEntities(replica, change).forEach((entity, entityId) => {
      const visible = entity.edits.reduce(applyEdit, entity.confirmed);
      if (!hasSameContent(entity.visible, visible)) {
        const collection = getChangedCollection(entity.entityType, visible ?? entity.visible);
        if (visible === null) collection.delete(entityId);
        else collection.set(entityId, visible);
        entity.visible = visible;
      }
      if (entity.confirmed === null && entity.edits.length === 0) mutableEntities.delete(entityId);
      else mutableEntities.set(entityId, entity);
    });
  });

  const editQueue = replica.editQueue.withMutations((mutableQueue) => {
    change.removedEdits?.forEach((edit) => mutableQueue.delete(edit.id));
    change.addedEdits?.forEach((edit) => mutableQueue.set(edit.id, edit));
  });

  return {
    entities,
    editQueue,
    collections: replica.collections.merge(changedCollections),
    syncState: change.syncState ?? replica.syncState,
  };
}
