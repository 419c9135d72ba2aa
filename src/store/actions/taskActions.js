import { draftDeletion, draftDependency, draftUpdate } from '../../domain/drafts';
import { draftPlan, findPlanEnds } from '../../domain/plan';
import { listBridgingLinks } from '../../domain/projectGraph';
import { selectTask } from '../selectors/recordSelectors';
import { selectProjectView } from '../selectors/viewSelectors';
import { getDraftContext, updateRecord, writeEdits } from './writeActions';

function draftLinks(projectId, links, { createId, timestamp }) {
  return links.map((link) => draftDependency(createId(), { projectId, ...link }, timestamp));
}

/**
 * Adds a plan's tasks to a project, and returns their ids, or null when nothing was written.
 * @param {import('../../domain/plan').Plan} plan
 * @param {object} [options] With both ids, the plan is inserted into the link between them.
 * @param {string} [options.prerequisiteId] A task that the plan's first tasks wait for.
 * @param {string} [options.dependentId] A task that waits for the plan's last tasks.
 * @param {object[]} [options.precedingDrafts] Written in the same transaction.
 */
export function createTasks(projectId, plan, options = {}) {
  return (dispatch, getState) => {
    const projectView = selectProjectView(getState(), projectId);
    if (projectView === null) return null;

    const { prerequisiteId, dependentId, precedingDrafts = [] } = options;
    const { tasksById, outgoingByTaskId } = projectView.graph;
    const context = dispatch(getDraftContext());
    const { taskIds, drafts: planDrafts } = draftPlan(plan, projectId, context);

    const { sourceIndexes, sinkIndexes } = findPlanEnds(plan);
    const incomingLinks = tasksById.has(prerequisiteId)
      ? sourceIndexes.map((index) => ({ fromTaskId: prerequisiteId, toTaskId: taskIds[index] }))
      : [];
    const outgoingLinks = tasksById.has(dependentId)
      ? sinkIndexes.map((index) => ({ fromTaskId: taskIds[index], toTaskId: dependentId }))
      : [];
    const replacedDependencies = (outgoingByTaskId.get(prerequisiteId) ?? []).filter(
      ({ toTaskId }) => toTaskId === dependentId,
    );

    const drafts = [
      ...precedingDrafts,
      ...planDrafts,
      ...replacedDependencies.map(({ id }) => draftDeletion('dependency', id)),
      ...draftLinks(projectId, [...incomingLinks, ...outgoingLinks], context),
    ];
    return dispatch(writeEdits(drafts)) ? taskIds : null;
  };
}

/** `createTasks` for one task. `fields` needs `projectId` and `title`. */
export function createTask({ projectId, ...fields }, options) {
  return (dispatch) =>
    dispatch(createTasks(projectId, { tasks: [fields], dependencies: [] }, options))?.[0] ?? null;
}

export function updateTask(taskId, fields) {
  return updateRecord('task', taskId, fields);
}

/** With `shouldBridge`, each of the task's prerequisites is linked to each of its dependents. */
export function deleteTask(taskId, { shouldBridge = false } = {}) {
  return (dispatch, getState) => {
    const task = selectTask(getState(), taskId);
    if (task === null) return false;

    const { graph } = selectProjectView(getState(), task.projectId);
    const links = shouldBridge ? listBridgingLinks(graph, taskId) : [];
    const drafts = [
      draftDeletion('task', taskId),
      ...draftLinks(task.projectId, links, dispatch(getDraftContext())),
    ];
    const holdNotice = { kind: 'deleted', message: `Deleted ${task.title}.`, emphasis: task.title };
    return dispatch(writeEdits(drafts, { holdNotice }));
  };
}

/** Returns every task of the project to the automatic layout. */
export function clearTaskPositions(projectId) {
  return (dispatch, getState) => {
    const drafts = selectProjectView(getState(), projectId)
      .graph.tasks.filter((task) => task.position !== null)
      .map((task) => draftUpdate('task', task.id, { position: null }));
    return dispatch(writeEdits(drafts));
  };
}
