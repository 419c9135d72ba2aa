import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/**
 * The device's conventions.
 * @typedef {{ uses24HourClock: boolean, isMonthFirst: boolean }} DateFormats
 */

const RELATIVE_DAY_LABELS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "17:30" or "5:30 PM". */
export function formatTime(date, formats) {
  return format(date, formats.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "22 Jan", with the year when it is not the year of `now`. */
export function formatDate(date, now, formats) {
  if (isSameYear(date, now)) return format(date, formats.isMonthFirst ? 'MMM d' : 'd MMM');
  return format(date, formats.isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy');
}

/** "Wed 13 Jan". */
export function formatWeekdayAndDate(date, now, formats) {
  return `${format(date, 'EEE')} ${formatDate(date, now, formats)}`;
}

/** "Monday 11 January". */
export function formatLongDate(date, formats) {
  return format(date, formats.isMonthFirst ? 'EEEE, MMMM d' : 'EEEE d MMMM');
}

/** "Yesterday", "Today", "Tomorrow", a weekday within the next six days, or else the date. */
export function formatDay(date, now, formats) {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset in RELATIVE_DAY_LABELS) return RELATIVE_DAY_LABELS[dayOffset];
  return dayOffset > 0 && dayOffset < 7 ? format(date, 'EEE') : formatDate(date, now, formats);
}

/** "Today 17:30". */
export function formatDayAndTime(date, now, formats) {
  return `${formatDay(date, now, formats)} ${formatTime(date, formats)}`;
}

/** @returns {'overdue'|'today'|'later'} */
export function getDueUrgency(dueAt, now) {
  if (Date.parse(dueAt) < now) return 'overdue';
  return differenceInCalendarDays(dueAt, now) === 0 ? 'today' : 'later';
}

/** The text of a due chip: the time for a task that is due today, or else the day. */
export function formatDueChip(dueAt, now, formats) {
  const isToday = differenceInCalendarDays(dueAt, now) === 0;
  return isToday ? formatTime(dueAt, formats) : formatDay(dueAt, now, formats);
}
