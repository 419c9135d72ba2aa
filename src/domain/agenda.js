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
 * @typedef {{ view: TaskView, dueAt: string, isOccurrence: boolean }} AgendaEntry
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

/** Equal for tasks whose occurrences from `firstDueAt` on are equal. */
function getSeriesKey(firstDueAt, { freq, interval, byWeekday, until, anchor }) {
  const phase = freq === 'daily' ? anchor.split('T')[1] : anchor;
  return `${firstDueAt} ${freq} ${interval} ${byWeekday} ${until} ${phase}`;
}

/**
 * Returns a function that lists a recurring task's occurrences within `range`. Daily tasks at the
 * same time of day share one evaluation of their rule.
 * @param {AgendaRange} range
 * @returns {(view: TaskView) => AgendaEntry[]}
 */
export function createOccurrenceLister({ today, firstDay, occurrenceEnd }) {
  const endAt = new Date(occurrenceEnd - 1).toISOString();
  // An overdue task stands for today's occurrence as well, so its later ones begin tomorrow.
  const overdueStart = Math.max(firstDay, addDays(today, 1).getTime());
  const dueAtsBySeriesKey = new Map();

  return function listOccurrenceEntries(view) {
    const { task } = view;
    const start = (Date.parse(task.dueAt) < today ? overdueStart : firstDay) - 1;
    const [firstDueAt] = listOccurrencesAfter(task, start, { endAt, limit: 1 });
    if (firstDueAt === undefined) return [];

    const seriesKey = getSeriesKey(firstDueAt, task.recurrence);
    if (!dueAtsBySeriesKey.has(seriesKey)) {
      dueAtsBySeriesKey.set(seriesKey, listOccurrencesAfter(task, start, { endAt }));
    }
    return dueAtsBySeriesKey.get(seriesKey).map((dueAt) => ({ view, dueAt, isOccurrence: true }));
  };
}

function createDueEntry(view) {
  return { view, dueAt: view.task.dueAt, isOccurrence: false };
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
 * @param {(view: TaskView) => AgendaEntry[]} [listOccurrenceEntries] Lets the caller cache per task.
 * @returns {Agenda}
 */
export function buildAgenda(
  datedViews,
  range,
  listOccurrenceEntries = createOccurrenceLister(range),
) {
  const firstAt = new Date(range.firstDay).toISOString();
  const earlierViews = datedViews.filter(({ task }) => task.dueAt < firstAt);
  const recurringViews = datedViews.filter(({ task }) => task.recurrence !== null);
  const dueEntries = datedViews.slice(earlierViews.length).map(createDueEntry);
  const occurrenceEntries = recurringViews.flatMap((view) => listOccurrenceEntries(view));

  return {
    overdueEntries: range.firstDay === range.today ? earlierViews.map(createDueEntry) : [],
    days: groupByDay(dueEntries.concat(occurrenceEntries)),
    hasLaterOccurrences: recurringViews.some(
      ({ task }) => listOccurrencesAfter(task, range.occurrenceEnd - 1, { limit: 1 }).length > 0,
    ),
  };
}
