import { millisecondsInMinute } from 'date-fns/constants';

import { getNextDueAt } from './recurrence';
import { describeReminder } from './reminderLabels';

/** @import { TaskView } from './taskViews' */

/**
 * @typedef {object} Reminder
 * @property {string} id The same for the same task and time, so that scheduling it again replaces it.
 * @property {string} taskId
 * @property {number} at When it is delivered.
 * @property {string} dueAt The occurrence that it is for.
 * @property {string} title
 * @property {string} body
 * @property {boolean} canComplete Whether it offers Done.
 */

/** @typedef {{ view: TaskView, dueAt: string, at: number }} ReminderTime */

// iOS holds 64 pending notifications, and drops further ones without an error.
export const MAX_REMINDER_COUNT = 60;

export const SNOOZE_MINUTES = 15;

/** Whether the occurrence `dueAt` is still to be done. A later occurrence of a repeating task is. */
export function isOccurrenceOpen(task, dueAt) {
  if (task === null || task.status === 'done' || task.dueAt === null) return false;
  return task.recurrence === null ? dueAt === task.dueAt : dueAt >= task.dueAt;
}

/** Returns the time from which a reminder no longer fits into `times`. */
function getCutoff(times) {
  return times[MAX_REMINDER_COUNT - 1]?.at ?? Infinity;
}

/** Inserts `time` into the sorted `times`, which keeps only its earliest entries. */
function insertTime(times, time) {
  if (time.at >= getCutoff(times)) return;
  let index = times.length;
  while (index > 0 && times[index - 1].at > time.at) index -= 1;
  times.splice(index, 0, time);
  times.splice(MAX_REMINDER_COUNT);
}

function getFollowingDueAt({ recurrence }, dueAt, now) {
  return recurrence === null ? null : getNextDueAt({ dueAt, recurrence, now });
}

function insertTaskTimes(times, view, { leadDuration, now, nowInstant }) {
  const { task } = view;
  let dueAt =
    task.dueAt > nowInstant ? task.dueAt : getFollowingDueAt(task, task.dueAt, nowInstant);
  // An occurrence is not announced before the previous one is due.
  let earliestTime = now;
  while (dueAt !== null) {
    const dueTime = Date.parse(dueAt);
    const leadTime = dueTime - leadDuration;
    if (leadTime >= getCutoff(times)) return;
    if (leadDuration > 0 && leadTime > earliestTime) {
      insertTime(times, { view, dueAt, at: leadTime });
    }
    insertTime(times, { view, dueAt, at: dueTime });
    earliestTime = dueTime;
    dueAt = getFollowingDueAt(task, dueAt, dueAt);
  }
}

/**
 * Returns the earliest reminders after `now`, in order: one at the lead time and one at the due time
 * of each occurrence, and one for each snooze.
 * @param {object} options
 * @param {TaskView[]} options.datedViews The open tasks with a due date, earliest first.
 * @param {ReminderTime[]} options.snoozes
 * @param {number} options.leadMinutes
 * @param {import('./dateLabels').DateFormats} options.formats
 * @returns {Reminder[]}
 */
export function planReminders({ datedViews, snoozes, leadMinutes, formats }, now) {
  const leadDuration = leadMinutes * millisecondsInMinute;
  const context = { leadDuration, now, nowInstant: new Date(now).toISOString() };
  const times = [];
  for (const view of datedViews) {
    const { dueAt, recurrence } = view.task;
    if (recurrence === null && dueAt <= context.nowInstant) continue;
    if (Date.parse(dueAt) - leadDuration >= getCutoff(times)) break;
    insertTaskTimes(times, view, context);
  }
  for (const snooze of snoozes) {
    const isCovered = times.some(({ view, at }) => view === snooze.view && at === snooze.at);
    if (snooze.at > now && !isCovered) insertTime(times, snooze);
  }

  return times.map((time) => ({
    id: `${time.view.task.id}/${time.at}`,
    taskId: time.view.task.id,
    at: time.at,
    dueAt: time.dueAt,
    ...describeReminder(time, formats),
  }));
}

/** Returns `planReminders` as a function of the time, which plans again only when a reminder passes. */
export function createReminderPlanner(options) {
  let plannedAt = Infinity;
  let reminders = [];
  return function getReminders(now) {
    if (now < plannedAt || now >= reminders[0]?.at) {
      plannedAt = now;
      reminders = planReminders(options, now);
    }
    return reminders;
  };
}

/** Compares two reminders with one id. The body names the reason that decides `canComplete`. */
export function areRemindersEqual(first, second) {
  return first.dueAt === second.dueAt && first.title === second.title && first.body === second.body;
}

/** @returns {Record<string, string[]>} */
export function groupIdsByTask(reminders) {
  const idsByTaskId = {};
  for (const { taskId, id } of reminders) (idsByTaskId[taskId] ??= []).push(id);
  return idsByTaskId;
}
