import { addDays } from 'date-fns/addDays';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { formatDate, formatDueChip, formatTime, getDueUrgency } from './dateLabels';
import { createTaskLink } from './links';
import { formatNumber } from './text';

/**
 * @typedef {object} WidgetSnapshot
 * @property {boolean} isSignedIn
 * @property {{ taskId: string, title: string, dueAt: string|null, color: string }[]} tasks
 * @property {number} taskCount All actionable tasks, of which `tasks` are the first.
 * @property {import('./dateLabels').DateFormats} formats
 * @property {number} timeZoneOffset The offset in which the widget's texts were written.
 * @property {number} updatedAt
 */

/**
 * What a widget shows at one moment. A property that does not apply is absent and never null,
 * because iOS stores the content in `UserDefaults`, which raises an exception on null.
 * @typedef {object} WidgetContent
 * @property {string} heading
 * @property {WidgetRow[]} rows
 * @property {string} [countLabel]
 * @property {string} [staleLabel]
 * @property {{ title: string, caption: string }} [message] Shown when there are no rows.
 */

/**
 * @typedef {object} WidgetRow
 * @property {string} title
 * @property {string} color
 * @property {string} url
 * @property {{ label: string, urgency: 'overdue'|'today'|'later' }} [chip]
 */

export const MAX_WIDGET_TASK_COUNT = 5;

const STALE_AGE = millisecondsInHour;
// The widget extension renders every timeline entry in advance, within a small memory limit.
const TIMELINE_DAY_COUNT = 14;

const HEADING = 'Actual tasks';
const SIGNED_OUT_MESSAGE = { title: 'Sign in to Thenly', caption: 'Your tasks will show here.' };
const EMPTY_MESSAGE = { title: 'Nothing actionable', caption: 'Add tasks in a project.' };

/** @returns {WidgetSnapshot} */
export function createWidgetSnapshot({ isSignedIn, actionableViews, formats, now }) {
  return {
    isSignedIn,
    tasks: actionableViews.slice(0, MAX_WIDGET_TASK_COUNT).map(({ task, color }) => ({
      taskId: task.id,
      title: task.title,
      dueAt: task.dueAt,
      color,
    })),
    taskCount: actionableViews.length,
    formats,
    timeZoneOffset: new Date(now).getTimezoneOffset(),
    updatedAt: now,
  };
}

/** Compares two snapshots without their times. */
export function haveSameContent(first, second) {
  return JSON.stringify({ ...first, updatedAt: 0 }) === JSON.stringify({ ...second, updatedAt: 0 });
}

function createRow({ taskId, title, dueAt, color }, { now, formats, scheme }) {
  const row = { title, color, url: createTaskLink(scheme, taskId) };
  if (dueAt === null) return row;
  const chip = { label: formatDueChip(dueAt, now, formats), urgency: getDueUrgency(dueAt, now) };
  return { ...row, chip };
}

function describeUpdateTime({ updatedAt, formats }, now) {
  return isSameDay(updatedAt, now)
    ? `Updated ${formatTime(updatedAt, formats)}`
    : `Updated ${formatDate(updatedAt, now, formats)}`;
}

/**
 * @param {WidgetSnapshot|null} snapshot Null before the app has stored one.
 * @returns {WidgetContent}
 */
export function getWidgetContent(snapshot, { now, scheme }) {
  if (!snapshot?.isSignedIn) return { heading: HEADING, rows: [], message: SIGNED_OUT_MESSAGE };

  const { tasks, taskCount, formats, updatedAt } = snapshot;
  return {
    heading: HEADING,
    rows: tasks.map((task) => createRow(task, { now, formats, scheme })),
    ...(taskCount === 0 ? { message: EMPTY_MESSAGE } : { countLabel: formatNumber(taskCount) }),
    ...(now - updatedAt >= STALE_AGE && { staleLabel: describeUpdateTime(snapshot, now) }),
  };
}

/** Lists the snapshot's own time, and each later time at which its content can change. */
export function listContentChangeTimes({ isSignedIn, tasks, updatedAt }) {
  if (!isSignedIn) return [updatedAt];

  const midnights = Array.from({ length: TIMELINE_DAY_COUNT }, (_value, index) =>
    startOfDay(addDays(updatedAt, index + 1)).getTime(),
  );
  const overdueTimes = tasks
    .filter(({ dueAt }) => dueAt !== null)
    .map(({ dueAt }) => Date.parse(dueAt) + millisecondsInSecond)
    .filter((time) => time > updatedAt && time < midnights.at(-1));
  const times = new Set([updatedAt, updatedAt + STALE_AGE, ...overdueTimes, ...midnights]);
  return [...times].sort((first, second) => first - second);
}
