import { createAnchor } from '../../src/domain/recurrence';
import { selectTask } from '../../src/store/selectors/recordSelectors';

/**
 * Returns the fields of a task for `createPlan`.
 * @param {string} localDueTime Such as "2027-01-13T09:30".
 * @param {object} [rule] At least `freq`.
 */
export function createDatedTask(title, localDueTime, rule) {
  const defaults = { interval: 1, byWeekday: null, until: null, anchor: localDueTime };
  return {
    title,
    dueAt: new Date(localDueTime).toISOString(),
    recurrence: rule ? { ...defaults, ...rule } : null,
  };
}

/** Returns the task's due date in the form of `localDueTime`. */
export function getLocalDueTime(device, taskId) {
  return createAnchor(device.select(selectTask, taskId).dueAt);
}
