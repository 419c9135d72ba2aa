import { getDueFields, getRecurrenceFields } from '../../domain/schedule';
import { selectTask } from '../selectors/recordSelectors';
import { updateTask } from './taskActions';

function updateSchedule(taskId, getFields) {
  return (dispatch, getState, { services }) => {
    const task = selectTask(getState(), taskId);
    return task !== null && dispatch(updateTask(taskId, getFields(task, services.clock.now())));
  };
}

/** Sets or clears the due date, keeps the rule in line, and returns whether that was written. */
export function setDueAt(taskId, dueAt) {
  return updateSchedule(taskId, (task) => getDueFields(task, dueAt));
}

/** Sets or clears the rule, keeps the due date in line, and returns whether that was written. */
export function setRecurrence(taskId, rule) {
  return updateSchedule(taskId, (task, now) => getRecurrenceFields(task, rule, now));
}
