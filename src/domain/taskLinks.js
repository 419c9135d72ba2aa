import { getAncestorIds, getDescendantIds } from './projectGraph';
import { isDependencySatisfied } from './taskState';

/** @import { ProjectView } from './projectView' */
/** @import { TaskView } from './taskViews' */

/**
 * The role that the other task of a link has.
 * @typedef {'prerequisite'|'dependent'} Relation
 */

const RELATIONS = {
  prerequisite: { index: 'incomingByTaskId', end: 'fromTaskId', getCycleIds: getDescendantIds },
  dependent: { index: 'outgoingByTaskId', end: 'toTaskId', getCycleIds: getAncestorIds },
};

/**
 * Lists the direct prerequisites or dependents of `taskId`. A link `isLate` when its dependent still
 * waits for a prerequisite that is due after it.
 * @param {ProjectView} projectView
 * @param {Relation} relation
 * @returns {{ dependencyId: string, view: TaskView, isSatisfied: boolean, isLate: boolean }[]}
 */
export function listTaskLinks({ graph, taskViewsById }, taskId, relation) {
  const { index, end } = RELATIONS[relation];
  return graph[index].get(taskId).map((dependency) => {
    const prerequisite = graph.tasksById.get(dependency.fromTaskId);
    const dependent = graph.tasksById.get(dependency.toTaskId);
    const isSatisfied = isDependencySatisfied(dependency, prerequisite, dependent);
    const isDueLater = Date.parse(prerequisite.dueAt) > Date.parse(dependent.dueAt);
    return {
      dependencyId: dependency.id,
      view: taskViewsById.get(dependency[end]),
      isSatisfied,
      isLate: isDueLater && !isSatisfied && dependent.status === 'open',
    };
  });
}

function getCandidateRank({ view, closesCycle }) {
  if (closesCycle) return 2;
  return view.state === 'done' ? 1 : 0;
}

/**
 * Lists the tasks that do not have `relation` to `taskId` yet: open ones, then done ones, then those
 * whose link would close a cycle.
 * @param {ProjectView} projectView
 * @param {Relation} relation
 * @returns {{ view: TaskView, closesCycle: boolean }[]}
 */
export function listLinkCandidates({ graph, taskViewsById }, taskId, relation) {
  const { index, end, getCycleIds } = RELATIONS[relation];
  const linkedIds = new Set(graph[index].get(taskId).map((dependency) => dependency[end]));
  const cycleIds = getCycleIds(graph, taskId);
  return [...taskViewsById.values()]
    .filter(({ task }) => task.id !== taskId && !linkedIds.has(task.id))
    .map((view) => ({ view, closesCycle: cycleIds.has(view.task.id) }))
    .sort((first, second) => getCandidateRank(first) - getCandidateRank(second));
}
