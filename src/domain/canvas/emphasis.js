import { matchesTagFilter } from '../flowchart/filters';
import { getAncestorIds, getDescendantIds, hasDependency } from '../projectGraph';

/**
 * What the user is doing on the canvas.
 * @typedef {object} Interaction
 * @property {'idle'|'task'|'dependency'|'linking'} type
 * @property {string} [taskId] The selected task, or the prerequisite of the link being made.
 * @property {import('../../sync/api').Dependency} [dependency] The selected dependency.
 * @property {boolean} [isDragging] The link follows a finger, instead of waiting for a tap.
 * @property {string|null} [targetId] The task under that finger; null over empty canvas.
 * @property {ReturnType<typeof findLinkConflict>} [conflict] Why that task cannot be linked.
 */

/** @returns {'duplicate'|'cycle'|null} Why `targetId` cannot wait for `taskId`. */
export function findLinkConflict(graph, { taskId, targetId }) {
  if (!graph.tasksById.has(taskId) || !graph.tasksById.has(targetId)) return null;
  if (hasDependency(graph, taskId, targetId)) return 'duplicate';
  return getAncestorIds(graph, taskId).has(targetId) ? 'cycle' : null;
}

/**
 * Returns the functions that tell how prominent each node and edge is.
 * @param {import('../projectGraph').ProjectGraph} graph With its hidden tasks, which close cycles too.
 * @param {string[]} tagIds
 * @param {Pick<Interaction, 'type'|'taskId'|'dependency'>} interaction
 */
export function createEmphasis(graph, tagIds, { type, taskId, dependency: selectedDependency }) {
  const ancestorIds = getAncestorIds(graph, taskId);
  const descendantIds = getDescendantIds(graph, taskId);

  function isNodeDimmed(id) {
    if (id === taskId) return false;
    if (type === 'linking' && ancestorIds.has(id)) return true;
    return !matchesTagFilter(graph.tasksById.get(id), tagIds);
  }

  /** @returns {'selected'|'chain'|'dimmed'|'normal'} */
  function getEdgeEmphasis({ id, fromTaskId, toTaskId }) {
    if (id === selectedDependency?.id) return 'selected';
    if (type === 'task') {
      if (fromTaskId === taskId || toTaskId === taskId) return 'selected';
      if (ancestorIds.has(toTaskId) || descendantIds.has(fromTaskId)) return 'chain';
    }
    return isNodeDimmed(fromTaskId) || isNodeDimmed(toTaskId) ? 'dimmed' : 'normal';
  }

  return { isNodeDimmed, getEdgeEmphasis };
}
