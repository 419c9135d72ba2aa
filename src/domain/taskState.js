/** @typedef {'done'|'delegated'|'blocked'|'deferred'|'away'|'actionable'} TaskState */

/**
 * A recurring prerequisite never stays done, so it is satisfied by a completion that is later than
 * both the dependency's creation and the dependent's own last completion.
 */
export function isDependencySatisfied(dependency, prerequisite, dependent) {
  if (prerequisite.status === 'done') return true;
  if (prerequisite.recurrence === null || prerequisite.completedAt === null) return false;
  return (
    prerequisite.completedAt > dependency.createdAt &&
    (dependent.completedAt === null || prerequisite.completedAt > dependent.completedAt)
  );
}

/** Returns the direct prerequisites that `task` still waits for. */
export function getBlockingTasks(graph, task) {
  const blockingTasks = [];
  for (const dependency of graph.incomingByTaskId.get(task.id)) {
    const prerequisite = graph.tasksById.get(dependency.fromTaskId);
    if (!isDependencySatisfied(dependency, prerequisite, task)) blockingTasks.push(prerequisite);
  }
  return blockingTasks;
}

/**
 * @param {{ isBlocked: boolean, isAway: boolean, now: number }} conditions
 * @returns {TaskState} The first state that applies.
 */
export function getTaskState(task, { isBlocked, isAway, now }) {
  if (task.status === 'done') return 'done';
  if (task.delegated) return 'delegated';
  if (isBlocked) return 'blocked';
  if (task.startAt !== null && Date.parse(task.startAt) > now) return 'deferred';
  if (isAway) return 'away';
  return 'actionable';
}
