import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { createAnchor, getNextDueAt, listOccurrences } from './recurrence';

/** @import { Recurrence, Task } from '../sync/api' */

/**
 * A recurrence as the user states it, before it has an anchor.
 * @typedef {Omit<Recurrence, 'anchor'>} Rule
 */

export const DEFAULT_DUE_TIME = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };

/** Returns the local day of `day` at the local time of `time`, in whole minutes. */
export function combineDayAndTime(day, time) {
  return set(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() });
}

/** Returns the next 18:00, which is the time of a day that is picked without one. */
export function getDefaultDueDate(now) {
  const dueDate = set(now, DEFAULT_DUE_TIME);
  return dueDate.getTime() > now ? dueDate : addDays(dueDate, 1);
}

/** `startAt` follows the due day while `hideUntilDue` is on, and is cleared when it goes off. */
function addStartField(task, fields) {
  if (fields.recurrence?.hideUntilDue) {
    return { ...fields, startAt: startOfDay(fields.dueAt).toISOString() };
  }
  return task.recurrence?.hideUntilDue ? { ...fields, startAt: null } : fields;
}

/**
 * Returns the fields that give `task` the due date `dueAt`, or none. A day outside a weekly rule's
 * weekdays is kept for this occurrence, and later ones follow the rule.
 * @param {Task} task
 * @param {string|null} dueAt
 */
export function getDueFields(task, dueAt) {
  if (dueAt === task.dueAt) return {};
  const keepsRule = dueAt !== null && task.recurrence !== null;
  const recurrence = keepsRule ? { ...task.recurrence, anchor: createAnchor(dueAt) } : null;
  return addStartField(task, { dueAt, recurrence });
}

/** Returns the ISO weekdays on which a weekly `recurrence` falls, in ascending order. */
export function listWeekdays({ byWeekday, anchor }) {
  return [...(byWeekday ?? [getISODay(parseISO(anchor))])].sort();
}

function hasSamePattern({ dueAt, recurrence }, rule) {
  return (
    dueAt !== null &&
    recurrence?.freq === rule.freq &&
    recurrence.interval === rule.interval &&
    (rule.freq !== 'weekly' || String(listWeekdays(recurrence)) === String(rule.byWeekday))
  );
}

function findFirstDueDate(earliestDate, { byWeekday }) {
  let dueDate = earliestDate;
  while (byWeekday !== null && !byWeekday.includes(getISODay(dueDate))) {
    dueDate = addDays(dueDate, 1);
  }
  return dueDate;
}

/**
 * Returns the fields that make `task` repeat by `rule`, or not at all. The task gets a due date if
 * it has none, and moves to the first of the rule's weekdays.
 * @param {Task} task
 * @param {Rule|null} rule A weekly rule has at least one weekday, in ascending order.
 */
export function getRecurrenceFields(task, rule, now) {
  if (rule === null) return addStartField(task, { recurrence: null });

  // A single weekday is left to the anchor, so that it moves with the due date.
  const byWeekday = rule.byWeekday?.length > 1 ? rule.byWeekday : null;
  // Changing only the end must not turn "on the 31st" into "on the 28th" during February.
  if (hasSamePattern(task, rule)) {
    const { until, hideUntilDue } = rule;
    const recurrence = { ...task.recurrence, until, hideUntilDue };
    return addStartField(task, { dueAt: task.dueAt, recurrence });
  }

  const earliestDate = task.dueAt === null ? getDefaultDueDate(now) : new Date(task.dueAt);
  const dueAt = findFirstDueDate(earliestDate, rule).toISOString();
  const recurrence = { ...rule, byWeekday, anchor: createAnchor(dueAt) };
  return addStartField(task, { dueAt, recurrence });
}

/**
 * Lists the occurrences that follow a task's due date and are later than the instant `time`, without
 * stepping through those in between.
 * @param {{ endAt?: string, limit?: number }} bounds As for `listOccurrences`.
 */
export function listOccurrencesAfter({ dueAt, recurrence }, time, { endAt, limit = Infinity }) {
  const firstDueAt = getNextDueAt({ dueAt, recurrence, now: new Date(time).toISOString() });
  if (firstDueAt === null || firstDueAt > endAt) return [];
  return [
    firstDueAt,
    ...listOccurrences({ dueAt: firstDueAt, recurrence, endAt, limit: limit - 1 }),
  ];
}
