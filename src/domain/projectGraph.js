/** @import { Dependency, Task } from '../sync/api' */

/**
 * @typedef {object} ProjectGraph
 * @property {Task[]} tasks In creation order.
 * @property {Dependency[]} dependencies In creation order; both ends of each are in `tasks`.
 * @property {Map<string, Task>} tasksById
 * @property {Map<string, Dependency[]>} incomingByTaskId Links from each task's prerequisites.
 * @property {Map<string, Dependency[]>} outgoingByTaskId Links to each task's dependents.
 */

/** Instants are normalized ISO strings, so they compare as text. */
export function compareByCreation(first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/**
 * Indexes one project. A dependency with a missing end is left out, because that task is deleted
 * or has not been pulled yet.
 * @returns {ProjectGraph}
 */
export function buildProjectGraph({ tasks, dependencies }) {
  const tasksById = new Map();
  const incomingByTaskId = new Map();
  const outgoingByTaskId = new Map();
  for (const task of tasks) {
    tasksById.set(task.id, task);
    incomingByTaskId.set(task.id, []);
    outgoingByTaskId.set(task.id, []);
  }

  const connectedDependencies = dependencies
    .filter(({ fromTaskId, toTaskId }) => tasksById.has(fromTaskId) && tasksById.has(toTaskId))
    .sort(compareByCreation);
  for (const dependency of connectedDependencies) {
    incomingByTaskId.get(dependency.toTaskId).push(dependency);
    outgoingByTaskId.get(dependency.fromTaskId).push(dependency);
  }

  return {
    tasks: [...tasks].sort(compareByCreation),
    dependencies: connectedDependencies,
    tasksById,
    incomingByTaskId,
    outgoingByTaskId,
  };
}

/**
 * Returns `graph` with newer records of the same tasks, which spares sorting and indexing again.
 * Returns null when `tasksById` holds other tasks.
 */
export function replaceTaskRecords(graph, tasksById) {
  if (tasksById.size !== graph.tasks.length) return null;
  const tasks = graph.tasks.map((task) => tasksById.get(task.id));
  return tasks.includes(undefined) ? null : { ...graph, tasks, tasksById };
}

function collectReachableIds(taskId, dependenciesByTaskId, endField) {
  const reachableIds = new Set();
  const pendingIds = [taskId];
  while (pendingIds.length > 0) {
    for (const dependency of dependenciesByTaskId.get(pendingIds.pop()) ?? []) {
      const reachedId = dependency[endField];
      if (reachableIds.has(reachedId)) continue;
      reachableIds.add(reachedId);
      pendingIds.push(reachedId);
    }
  }
  return reachableIds;
}

/** Returns the ids of the direct and indirect prerequisites of `taskId`. */
export function getAncestorIds(graph, taskId) {
  return collectReachableIds(taskId, graph.incomingByTaskId, 'fromTaskId');
}

/** Returns the ids of the direct and indirect dependents of `taskId`. */
export function getDescendantIds(graph, taskId) {
  return collectReachableIds(taskId, graph.outgoingByTaskId, 'toTaskId');
}

export function hasDependency(graph, fromTaskId, toTaskId) {
  return graph.outgoingByTaskId.get(fromTaskId).some((link) => link.toTaskId === toTaskId);
}

/** False for a self-link, a duplicate, and a link that closes a cycle. */
export function canAddDependency(graph, fromTaskId, toTaskId) {
  return (
    fromTaskId !== toTaskId &&
    !hasDependency(graph, fromTaskId, toTaskId) &&
    !getDescendantIds(graph, toTaskId).has(fromTaskId)
  );
}

/** Returns the missing links that keep the order of the tasks around `taskId` once it is deleted. */
export function listBridgingLinks(graph, taskId) {
  return graph.incomingByTaskId.get(taskId).flatMap(({ fromTaskId }) =>
    graph.outgoingByTaskId
      .get(taskId)
      .filter(({ toTaskId }) => !hasDependency(graph, fromTaskId, toTaskId))
      .map(({ toTaskId }) => ({ fromTaskId, toTaskId })),
  );
}
