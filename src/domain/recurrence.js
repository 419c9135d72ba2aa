import { format } from 'date-fns/format';

/** @import { Recurrence } from '../sync/api' */

// Rules are evaluated on day numbers (days since 1970-01-01), which have no zone and no clock
// changes. Only a finished occurrence is converted to an instant, in the device's zone.

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Keeps a change of time zone from repeating the occurrence that was just completed. */
const MINIMUM_GAP_MILLISECONDS = MILLISECONDS_PER_DAY / 2;

function parseDayNumber(dateText) {
  return Date.parse(dateText.slice(0, 'yyyy-MM-dd'.length)) / MILLISECONDS_PER_DAY;
}

function toUtcDate(dayNumber) {
  return new Date(dayNumber * MILLISECONDS_PER_DAY);
}

function getLocalDayNumber(instant) {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
}

function getIsoWeekday(dayNumber) {
  return toUtcDate(dayNumber).getUTCDay() || DAYS_PER_WEEK;
}

/** `Date` moves a skipped local time forward, and takes the first of a repeated local time. */
function toLocalInstant(dayNumber, anchor) {
  const date = toUtcDate(dayNumber);
  const [hours, minutes] = anchor.split('T')[1].split(':').map(Number);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    hours,
    minutes,
  ).getTime();
}

/**
 * A rule as a sequence of periods, each `interval` days, weeks, months or years long. Period 0
 * contains the anchor.
 * @typedef {object} Schedule
 * @property {(dayNumber: number) => number} getPeriodIndex
 * @property {(periodIndex: number) => number[]} listDayNumbers In ascending order.
 */

function createDaySchedule(firstDayNumber, daysPerPeriod, dayOffsets) {
  return {
    getPeriodIndex: (dayNumber) => Math.floor((dayNumber - firstDayNumber) / daysPerPeriod),
    listDayNumbers: (periodIndex) =>
      dayOffsets.map((dayOffset) => firstDayNumber + periodIndex * daysPerPeriod + dayOffset),
  };
}

function createWeekSchedule(anchorDayNumber, { interval, byWeekday }) {
  const anchorWeekday = getIsoWeekday(anchorDayNumber);
  const weekdays = byWeekday?.length > 0 ? byWeekday : [anchorWeekday];
  const dayOffsets = weekdays.map((weekday) => weekday - 1).sort((first, second) => first - second);
  const mondayDayNumber = anchorDayNumber - (anchorWeekday - 1);
  return createDaySchedule(mondayDayNumber, interval * DAYS_PER_WEEK, dayOffsets);
}

function createMonthSchedule(anchorDayNumber, monthsPerPeriod) {
  const anchorDate = toUtcDate(anchorDayNumber);
  const anchorYear = anchorDate.getUTCFullYear();
  return {
    getPeriodIndex(dayNumber) {
      const date = toUtcDate(dayNumber);
      const month = (date.getUTCFullYear() - anchorYear) * MONTHS_PER_YEAR + date.getUTCMonth();
      return Math.floor((month - anchorDate.getUTCMonth()) / monthsPerPeriod);
    },
    listDayNumbers(periodIndex) {
      const month = anchorDate.getUTCMonth() + periodIndex * monthsPerPeriod;
      const unclampedTime = Date.UTC(anchorYear, month, anchorDate.getUTCDate());
      const lastDayTime = Date.UTC(anchorYear, month + 1, 0);
      return [Math.min(unclampedTime, lastDayTime) / MILLISECONDS_PER_DAY];
    },
  };
}

/** @returns {Schedule} */
function createSchedule(anchorDayNumber, recurrence) {
  switch (recurrence.freq) {
    case 'daily':
      return createDaySchedule(anchorDayNumber, recurrence.interval, [0]);
    case 'weekly':
      return createWeekSchedule(anchorDayNumber, recurrence);
    case 'monthly':
      return createMonthSchedule(anchorDayNumber, recurrence.interval);
    case 'yearly':
      return createMonthSchedule(anchorDayNumber, recurrence.interval * MONTHS_PER_YEAR);
    default:
      throw new RangeError(`Unknown recurrence.freq: ${recurrence.freq}`);
  }
}

/** Returns the first occurrence at or after `earliestInstant`, or null when `until` precedes it. */
function findOccurrence(recurrence, earliestInstant) {
  const anchorDayNumber = parseDayNumber(recurrence.anchor);
  const untilDayNumber = recurrence.until ? parseDayNumber(recurrence.until) : Infinity;
  const schedule = createSchedule(anchorDayNumber, recurrence);

  // The search starts a day early, because a clock change can move an occurrence past midnight.
  const firstPeriodIndex = schedule.getPeriodIndex(getLocalDayNumber(earliestInstant) - 1);
  for (let periodIndex = Math.max(0, firstPeriodIndex); ; periodIndex += 1) {
    for (const dayNumber of schedule.listDayNumbers(periodIndex)) {
      if (dayNumber > untilDayNumber) return null;
      const instant = toLocalInstant(dayNumber, recurrence.anchor);
      if (Number.isNaN(instant)) {
        throw new RangeError(`Invalid dueAt, now or recurrence: ${JSON.stringify(recurrence)}`);
      }
      if (dayNumber >= anchorDayNumber && instant >= earliestInstant) return instant;
    }
  }
}

/** Returns `dueAt` as a date-time without a zone, as the device's clock shows it. */
export function createAnchor(dueAt) {
  return format(dueAt, "yyyy-MM-dd'T'HH:mm");
}

/**
 * Returns the first occurrence that is later than `now` and at least 12 hours after `dueAt`.
 * @param {{ dueAt: string, recurrence: Recurrence, now: string }} options
 * @returns {string|null} An ISO instant, or null when no occurrence is left.
 */
export function getNextDueAt({ dueAt, recurrence, now }) {
  const earliestInstant = Math.max(
    Date.parse(dueAt) + MINIMUM_GAP_MILLISECONDS,
    new Date(now).getTime() + 1,
  );
  const instant = findOccurrence(recurrence, earliestInstant);
  return instant === null ? null : new Date(instant).toISOString();
}

/**
 * Lists at most `limit` occurrences after `dueAt`, up to and including the instant `endAt`.
 * @param {{ dueAt: string, recurrence: Recurrence, endAt?: string, limit?: number }} options At
 *   least one of `endAt` and `limit` is required.
 * @returns {string[]} ISO instants in ascending order.
 */
export function listOccurrences({ dueAt, recurrence, endAt, limit = Infinity }) {
  if (!endAt && limit === Infinity) throw new RangeError('listOccurrences needs endAt or limit');
  const endInstant = endAt ? Date.parse(endAt) : Infinity;
  const occurrences = [];
  let occurrence = dueAt;
  while (occurrences.length < limit) {
    occurrence = getNextDueAt({ dueAt: occurrence, recurrence, now: occurrence });
    if (occurrence === null || Date.parse(occurrence) > endInstant) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}
