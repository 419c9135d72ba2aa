import { compareByCreation } from '../../domain/projectGraph';
import { getCollection, getRecord } from '../../sync/replica';
import { selectReplica } from '../slices/replicaSlice';
import { selectAccountId } from '../slices/sessionSlice';
import { createSelector } from './createSelector';

function sortByName(collection) {
  return [...collection.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** Null while signed out. */
export function selectUser(state) {
  return getRecord(selectReplica(state), 'user', selectAccountId(state));
}

export function selectProject(state, projectId) {
  return getRecord(selectReplica(state), 'project', projectId);
}

/** Null when the task or its project is deleted. */
export function selectTask(state, taskId) {
  const task = getRecord(selectReplica(state), 'task', taskId);
  return task !== null && selectProject(state, task.projectId) !== null ? task : null;
}

/** A task's `tagIds` can still name a deleted tag, so read them through this map. */
export function selectTagsById(state) {
  return getCollection(selectReplica(state), 'tag');
}

export function selectPlacesById(state) {
  return getCollection(selectReplica(state), 'place');
}

export const selectProjects = createSelector(
  [(state) => getCollection(selectReplica(state), 'project')],
  (projectsById) => [...projectsById.values()].sort(compareByCreation),
);

export const selectTags = createSelector([selectTagsById], sortByName);

export const selectPlaces = createSelector([selectPlacesById], sortByName);
