const END_GAP = 1000;

function getSortIndexBetween(previous, next) {
  if (previous === undefined) return next.sortIndex - END_GAP;
  if (next === undefined) return previous.sortIndex + END_GAP;
  const midpoint = (previous.sortIndex + next.sortIndex) / 2;
  return midpoint > previous.sortIndex && midpoint < next.sortIndex ? midpoint : null;
}

/**
 * Returns the `{ taskId, sortIndex }` changes that move one task of `tasks`, which are in manual
 * order. That is one change, unless no number is left between the task's new neighbours: then the
 * tasks above it are renumbered too.
 */
export function planMove(tasks, fromIndex, toIndex) {
  if (fromIndex === toIndex) return [];
  const movedTask = tasks[fromIndex];
  const otherTasks = tasks.filter((task) => task !== movedTask);
  const nextTask = otherTasks[toIndex];

  const sortIndex = getSortIndexBetween(otherTasks[toIndex - 1], nextTask);
  if (sortIndex !== null) return [{ taskId: movedTask.id, sortIndex }];

  return [...otherTasks.slice(0, toIndex), movedTask].map((task, index) => ({
    taskId: task.id,
    sortIndex: nextTask.sortIndex - (toIndex + 1 - index) * END_GAP,
  }));
}
