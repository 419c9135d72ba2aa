import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { listOccurrencesAfter } from './schedule';

/** @import { TaskView } from './taskViews' */

/**
 * Each value is the instant of a local midnight, in milliseconds.
 * @typedef {object} AgendaRange
 * @property {number} today
 * @property {number} firstDay Not before `today`. Earlier days are left out.
 * @property {number} occurrenceEnd Occurrences are listed before it, and due dates without an end.
 */

/**
 * A task on its due date, or with `isOccurrence` on a later date of its rule.
 * @typedef {{ key: string, view: TaskView, dueAt: string, isOccurrence: boolean }} AgendaEntry
 */

/**
 * @typedef {object} Agenda
 * @property {AgendaEntry[]} overdueEntries Due before today. Empty unless the range starts today.
 * @property {{ day: number, entries: AgendaEntry[] }[]} days The days that have entries, in order.
 * @property {boolean} hasLaterOccurrences Whether a rule continues beyond `occurrenceEnd`.
 */

/** Occurrences are listed this many weeks at a time, which bounds the cost of daily tasks. */
const WEEKS_PER_PAGE = 3;

/**
 * Returns the range that starts with the week of `day`, or today if that is later.
 * @returns {AgendaRange}
 */
export function createAgendaRange(today, day = today, pageCount = 1) {
  const monday = startOfISOWeek(Math.max(today, day));
  return {
    today,
    firstDay: Math.max(today, monday.getTime()),
    occurrenceEnd: addWeeks(monday, pageCount * WEEKS_PER_PAGE).getTime(),
  };
}

/** An overdue task stands for today's occurrence as well, so its later ones begin tomorrow. */
function getOccurrenceStart(dueAt, { today, firstDay }) {
  const isOverdue = Date.parse(dueAt) < today;
  return isOverdue && firstDay === today ? addDays(today, 1).getTime() : firstDay;
}

/**
 * @param {AgendaRange} range
 * @returns {AgendaEntry[]} The occurrences of a recurring task that follow its due date.
 */
export function listOccurrenceEntries(view, range) {
  const { task } = view;
  const endAt = new Date(range.occurrenceEnd - 1).toISOString();
  return listOccurrencesAfter(task, getOccurrenceStart(task.dueAt, range) - 1, { endAt }).map(
    (dueAt) => ({ key: `${task.id}@${dueAt}`, view, dueAt, isOccurrence: true }),
  );
}

function createDueEntry(view) {
  return { key: view.task.id, view, dueAt: view.task.dueAt, isOccurrence: false };
}

// Many entries share an instant, so only the distinct instants are sorted and converted to days.
function groupByDay(entries) {
  const entriesByDueAt = new Map();
  for (const entry of entries) {
    if (entriesByDueAt.has(entry.dueAt)) entriesByDueAt.get(entry.dueAt).push(entry);
    else entriesByDueAt.set(entry.dueAt, [entry]);
  }

  const days = [];
  let dayEndAt = '';
  for (const dueAt of [...entriesByDueAt.keys()].sort()) {
    if (dueAt >= dayEndAt) {
      const day = startOfDay(dueAt);
      days.push({ day: day.getTime(), entries: [] });
      dayEndAt = startOfDay(addDays(day, 1)).toISOString();
    }
    const dayEntries = days.at(-1).entries;
    for (const entry of entriesByDueAt.get(dueAt)) dayEntries.push(entry);
  }
  return days;
}

/**
 * @param {TaskView[]} datedViews Open tasks that have a due date, earliest first.
 * @param {AgendaRange} range
 * @param {typeof listOccurrenceEntries} [getOccurrenceEntries] Lets the caller cache per task.
 * @returns {Agenda}
 */
export function buildAgenda(datedViews, range, getOccurrenceEntries = listOccurrenceEntries) {
  const firstAt = new Date(range.firstDay).toISOString();
  const earlierViews = datedViews.filter(({ task }) => task.dueAt < firstAt);
  const recurringViews = datedViews.filter(({ task }) => task.recurrence !== null);
  const dueEntries = datedViews.slice(earlierViews.length).map(createDueEntry);
  const occurrenceEntries = recurringViews.flatMap((view) => getOccurrenceEntries(view, range));

  return {
    overdueEntries: range.firstDay === range.today ? earlierViews.map(createDueEntry) : [],
    days: groupByDay(dueEntries.concat(occurrenceEntries)),
    hasLaterOccurrences: recurringViews.some(
      ({ task }) => listOccurrencesAfter(task, range.occurrenceEnd - 1, { limit: 1 }).length > 0,
    ),
  };
}
