import { draftDeletion, draftDependency, draftTask, draftUpdate } from '../../domain/drafts';
import { listBridgingLinks } from '../../domain/projectGraph';
import { selectTask } from '../selectors/recordSelectors';
import { selectProjectView } from '../selectors/viewSelectors';
import { getWriteTimestamp, updateRecord, writeEdits } from './writeActions';

function draftLinks(projectId, links) {
  return (dispatch, _getState, { services }) => {
    const timestamp = dispatch(getWriteTimestamp());
    return links.map((link) =>
      draftDependency(services.crypto.createId(), { projectId, ...link }, timestamp),
    );
  };
}

/**
 * Returns the new task's id, or null when nothing was written.
 * @param {object} fields At least `projectId` and `title`.
 * @param {object} [links] With both ids, the task is inserted into the link between them.
 * @param {string} [links.prerequisiteId] A task that the new task waits for.
 * @param {string} [links.dependentId] A task that waits for the new task.
 */
export function createTask(fields, { prerequisiteId, dependentId } = {}) {
  return (dispatch, getState, { services }) => {
    const projectView = selectProjectView(getState(), fields.projectId);
    if (projectView === null) return null;

    const { tasksById, outgoingByTaskId } = projectView.graph;
    const taskId = services.crypto.createId();
    const links = [];
    if (tasksById.has(prerequisiteId)) links.push({ fromTaskId: prerequisiteId, toTaskId: taskId });
    if (tasksById.has(dependentId)) links.push({ fromTaskId: taskId, toTaskId: dependentId });
    const replacedDependencies = (outgoingByTaskId.get(prerequisiteId) ?? []).filter(
      ({ toTaskId }) => toTaskId === dependentId,
    );

    const drafts = [
      draftTask(taskId, fields, dispatch(getWriteTimestamp())),
      ...replacedDependencies.map(({ id }) => draftDeletion('dependency', id)),
      ...dispatch(draftLinks(fields.projectId, links)),
    ];
    return dispatch(writeEdits(drafts)) ? taskId : null;
  };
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
    const drafts = [draftDeletion('task', taskId), ...dispatch(draftLinks(task.projectId, links))];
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
