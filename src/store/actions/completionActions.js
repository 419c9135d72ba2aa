import { getCompletionFields, getNextOccurrenceFields } from '../../domain/completion';
import { formatWeekdayAndDate } from '../../domain/dateLabels';
import { draftUpdate } from '../../domain/drafts';
import { summarizeTitles } from '../../domain/text';
import { selectTask } from '../selectors/recordSelectors';
import { selectProjectView } from '../selectors/viewSelectors';
import { selectDateFormats, selectNow } from '../slices/environmentSlice';
import { noticeShown } from '../slices/noticeSlice';
import { updateTask } from './taskActions';
import { getWriteTimestamp, showError, writeEdits } from './writeActions';

// A recurring task is open again at once, so a second tap would complete its next occurrence.
const DOUBLE_TAP_INTERVAL = 1500;

function draftReversal(task, fields) {
  const previousEntries = Object.keys(fields).map((name) => [name, task[name]]);
  return draftUpdate('task', task.id, Object.fromEntries(previousEntries));
}

function describeNextOccurrence(state, dueAt) {
  return `Next due ${formatWeekdayAndDate(dueAt, selectNow(state), selectDateFormats(state))}.`;
}

function listUnlockedTasks(previousView, currentView, taskId) {
  return currentView.graph.outgoingByTaskId
    .get(taskId)
    .filter(({ toTaskId }) => previousView.taskViewsById.get(toTaskId).state === 'blocked')
    .map(({ toTaskId }) => currentView.taskViewsById.get(toTaskId))
    .filter(({ state }) => state === 'actionable')
    .map(({ task }) => task);
}

function describeCompletion(state, { dueAt }, unlockedTasks) {
  const sentences = ['Done.'];
  if (unlockedTasks.length > 0) {
    const verb = unlockedTasks.length === 1 ? 'is' : 'are';
    sentences.push(`${summarizeTitles(unlockedTasks)} ${verb} ready.`);
  }
  if (dueAt !== undefined) sentences.push(describeNextOccurrence(state, dueAt));
  return { message: sentences.join(' '), emphasis: unlockedTasks[0]?.title };
}

/** Completes the task or its current occurrence, and returns whether that was written. */
export function completeTask(taskId) {
  return (dispatch, getState, { services }) => {
    const task = selectTask(getState(), taskId);
    if (task === null || task.status === 'done') return false;
    const timestamp = dispatch(getWriteTimestamp());
    if (Math.abs(timestamp - Date.parse(task.completedAt)) < DOUBLE_TAP_INTERVAL) return false;

    const previousView = selectProjectView(getState(), task.projectId);
    const fields = getCompletionFields(task, { now: services.clock.now(), timestamp });
    if (!dispatch(writeEdits([draftUpdate('task', taskId, fields)]))) return false;

    const currentView = selectProjectView(getState(), task.projectId);
    const unlockedTasks = listUnlockedTasks(previousView, currentView, taskId);
    services.haptics.signalSuccess();
    dispatch(
      noticeShown({
        kind: 'success',
        ...describeCompletion(getState(), fields, unlockedTasks),
        undoDrafts: [draftReversal(task, fields)],
      }),
    );
    return true;
  };
}

export function reopenTask(taskId) {
  return updateTask(taskId, { status: 'open', completedAt: null });
}

/** Moves a recurring task to its next occurrence without recording a completion. */
export function skipOccurrence(taskId) {
  return (dispatch, getState, { services }) => {
    const task = selectTask(getState(), taskId);
    if (task === null) return false;
    const fields = getNextOccurrenceFields(task, services.clock.now());
    if (fields === null) {
      dispatch(showError('This is the last time it repeats, so there is nothing to skip to.'));
      return false;
    }
    if (!dispatch(updateTask(taskId, fields))) return false;

    dispatch(
      noticeShown({
        kind: 'info',
        message: `Skipped. ${describeNextOccurrence(getState(), fields.dueAt)}`,
        undoDrafts: [draftReversal(task, fields)],
      }),
    );
    return true;
  };
}
