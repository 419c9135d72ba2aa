import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './dateLabels';
import { listWeekdays } from './schedule';

export const FREQUENCIES = {
  daily: { label: 'Daily', unit: 'day' },
  weekly: { label: 'Weekly', unit: 'week' },
  monthly: { label: 'Monthly', unit: 'month' },
  yearly: { label: 'Yearly', unit: 'year' },
};

/** In ISO order, so the name of weekday `n` is at index `n - 1`. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const WEEKDAY_SET_NAMES = { 12345: 'weekdays', 67: 'weekends', 1234567: 'all days' };
const SHORTEST_MONTH_LENGTH = 28;

/** "week", "3 weeks". */
export function formatPeriod({ freq, interval }) {
  const { unit } = FREQUENCIES[freq];
  return interval === 1 ? unit : `${interval} ${unit}s`;
}

/** "Weekly", "Every 3 weeks". */
export function formatFrequency(recurrence) {
  const { freq, interval } = recurrence;
  return interval === 1 ? FREQUENCIES[freq].label : `Every ${formatPeriod(recurrence)}`;
}

function formatWeekdays(weekdays) {
  const setName = WEEKDAY_SET_NAMES[weekdays.join('')];
  if (setName !== undefined) return setName;
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
  if (names.length === 1) return names[0];
  const shortNames = names.map((name) => name.slice(0, 3));
  return `${shortNames.slice(0, -1).join(', ')} and ${shortNames.at(-1)}`;
}

function formatMonthDay(anchorDate) {
  if (anchorDate.getDate() === 31) return 'the last day';
  const note = anchorDate.getDate() > SHORTEST_MONTH_LENGTH ? ' (or the last of February)' : '';
  return `the ${format(anchorDate, 'do')}${note}`;
}

function formatDays(recurrence, formats) {
  const anchorDate = parseISO(recurrence.anchor);
  switch (recurrence.freq) {
    case 'weekly':
      return ` on ${formatWeekdays(listWeekdays(recurrence))}`;
    case 'monthly':
      return ` on ${formatMonthDay(anchorDate)}`;
    case 'yearly':
      return ` on ${formatDate(anchorDate, anchorDate, formats)}`;
    default:
      return '';
  }
}

/** "Every 2 weeks on Mon and Thu, until 31 Mar". */
export function describeRecurrence(recurrence, now, formats) {
  const { until } = recurrence;
  const end = until ? `, until ${formatDate(parseISO(until), now, formats)}` : '';
  return `Every ${formatPeriod(recurrence)}${formatDays(recurrence, formats)}${end}`;
}
