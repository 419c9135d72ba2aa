import {
  MAX_DEPENDENCIES_PER_PROJECT,
  MAX_TASKS_PER_ACCOUNT,
  MAX_TASKS_PER_PROJECT,
} from '../../domain/limits';
import { formatNumber } from '../../domain/text';
import { getCollection } from '../../sync/replica';
import { selectProjects } from '../selectors/recordSelectors';
import { selectReplica } from '../slices/replicaSlice';

function listCreations(drafts, entityType) {
  return drafts.filter((draft) => draft.operation === 'create' && draft.entityType === entityType);
}

function exceedsProjectLimit(replica, creations, maxCount) {
  const countsByProjectId = new Map();
  return creations.some(({ entityType, fields: { projectId } }) => {
    const previousCount =
      countsByProjectId.get(projectId) ?? getCollection(replica, entityType, projectId).size;
    countsByProjectId.set(projectId, previousCount + 1);
    return previousCount >= maxCount;
  });
}

function countTasks(state) {
  return selectProjects(state).reduce(
    (count, project) => count + getCollection(selectReplica(state), 'task', project.id).size,
    0,
  );
}

/** Returns the user's message for the limit that `drafts` would exceed, or null. */
export function findExceededLimit(state, drafts) {
  const replica = selectReplica(state);
  const tasks = listCreations(drafts, 'task');
  const dependencies = listCreations(drafts, 'dependency');

  if (exceedsProjectLimit(replica, tasks, MAX_TASKS_PER_PROJECT)) {
    return `A project can hold up to ${formatNumber(MAX_TASKS_PER_PROJECT)} tasks.`;
  }
  if (exceedsProjectLimit(replica, dependencies, MAX_DEPENDENCIES_PER_PROJECT)) {
    return `A project can hold up to ${formatNumber(MAX_DEPENDENCIES_PER_PROJECT)} links.`;
  }
  if (tasks.length > 0 && countTasks(state) + tasks.length > MAX_TASKS_PER_ACCOUNT) {
    return `An account can hold up to ${formatNumber(MAX_TASKS_PER_ACCOUNT)} tasks.`;
  }
  return null;
}
