import { areTaskViewsEqual, buildTaskViews, compareByUrgency } from './taskViews';

/** @import { TaskView } from './taskViews' */

/**
 * @typedef {object} ProjectView
 * @property {import('../sync/api').Project} project
 * @property {import('./projectGraph').ProjectGraph} graph
 * @property {Map<string, TaskView>} taskViewsById In creation order.
 * @property {Record<import('./taskState').TaskState, TaskView[]>} viewsByState The actionable tasks
 *   are in the order of Actual Tasks, and the others in creation order.
 * @property {number} openCount
 */

/**
 * A task view that equals its counterpart in `previous` keeps its identity, so that only the rows
 * and nodes that changed render again.
 * @param {Parameters<typeof buildTaskViews>[0]} context
 * @param {ProjectView} [previous]
 * @returns {ProjectView}
 */
export function buildProjectView(context, previous) {
  const { project, graph } = context;
  const taskViewsById = buildTaskViews(context);
  const viewsByState = {
    actionable: [],
    away: [],
    deferred: [],
    blocked: [],
    delegated: [],
    done: [],
  };
  let hasChanged = previous?.graph !== graph;

  taskViewsById.forEach((view, taskId) => {
    const previousView = previous?.taskViewsById.get(taskId);
    const isUnchanged = previousView !== undefined && areTaskViewsEqual(previousView, view);
    if (isUnchanged) taskViewsById.set(taskId, previousView);
    else hasChanged = true;
    viewsByState[view.state].push(isUnchanged ? previousView : view);
  });
  if (!hasChanged) return previous;

  viewsByState.actionable.sort(compareByUrgency);
  const openCount = taskViewsById.size - viewsByState.done.length;
  return { project, graph, taskViewsById, viewsByState, openCount };
}
