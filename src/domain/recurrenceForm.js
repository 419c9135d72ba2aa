import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import {
  getDefaultDueDate,
  getRecurrenceFields,
  listOccurrencesAfter,
  listWeekdays,
} from './schedule';

/**
 * The state of the recurrence editor. It remembers the weekdays and the end while they do not apply.
 * @typedef {object} RecurrenceForm
 * @property {'daily'|'weekly'|'monthly'|'yearly'} freq
 * @property {number} interval
 * @property {number[]} weekdays
 * @property {boolean} hasEnd
 * @property {Date} endDate
 * @property {boolean} hideUntilDue
 */

export const MAX_INTERVAL = 99;

const DEFAULT_MONTHS_UNTIL_END = 3;
const PREVIEW_DATE_COUNT = 3;

/** @returns {RecurrenceForm} */
export function createRecurrenceForm({ dueAt, recurrence }, now) {
  const dueDate = dueAt === null ? getDefaultDueDate(now) : new Date(dueAt);
  return {
    freq: recurrence?.freq ?? 'weekly',
    interval: recurrence?.interval ?? 1,
    weekdays: recurrence?.freq === 'weekly' ? listWeekdays(recurrence) : [getISODay(dueDate)],
    hasEnd: Boolean(recurrence?.until),
    endDate: recurrence?.until
      ? parseISO(recurrence.until)
      : addMonths(dueDate, DEFAULT_MONTHS_UNTIL_END),
    hideUntilDue: recurrence?.hideUntilDue ?? false,
  };
}

/** @returns {import('./schedule').Rule} */
export function createRule({ freq, interval, weekdays, hasEnd, endDate, hideUntilDue }) {
  return {
    freq,
    interval,
    byWeekday: freq === 'weekly' ? [...weekdays].sort() : null,
    until: hasEnd ? format(endDate, 'yyyy-MM-dd') : null,
    hideUntilDue,
  };
}

/**
 * Returns what saving `form` would give `task`: its recurrence and its next due dates. While the form
 * is invalid, only `errorMessage` is set.
 */
export function previewRecurrence(task, form, now) {
  const rule = createRule(form);
  if (rule.byWeekday?.length === 0) return { errorMessage: 'Choose at least one day of the week.' };

  const { dueAt, recurrence } = getRecurrenceFields(task, rule, now);
  if (rule.until !== null && rule.until < format(dueAt, 'yyyy-MM-dd')) {
    return { errorMessage: 'Choose an end on or after the first due day.' };
  }

  const laterDueAts = listOccurrencesAfter({ dueAt, recurrence }, now, {
    limit: PREVIEW_DATE_COUNT - 1,
  });
  return { errorMessage: null, recurrence, dueAts: [dueAt, ...laterDueAts] };
}
