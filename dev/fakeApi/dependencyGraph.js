/** Reports whether a path of `dependencies` leads from `startTaskId` to `targetTaskId`. */
export function canReach(dependencies, startTaskId, targetTaskId) {
  const dependentIds = new Map();
  for (const { fromTaskId, toTaskId } of dependencies) {
    dependentIds.set(fromTaskId, [...(dependentIds.get(fromTaskId) ?? []), toTaskId]);
  }
  const reachedIds = new Set([startTaskId]);
  for (const taskId of reachedIds) {
    dependentIds.get(taskId)?.forEach((dependentId) => reachedIds.add(dependentId));
  }
  return reachedIds.has(targetTaskId);
}
