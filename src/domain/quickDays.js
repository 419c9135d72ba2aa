import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { startOfDay } from 'date-fns/startOfDay';

/**
 * The days that the date sheets offer with one tap.
 * @returns {{ id: string, label: string, day: Date }[]} Each `day` is a local midnight.
 */
export function listQuickDays(now) {
  const today = startOfDay(now);
  return [
    { id: 'today', label: 'Today', day: today },
    { id: 'tomorrow', label: 'Tomorrow', day: addDays(today, 1) },
    { id: 'weekend', label: 'Weekend', day: nextSaturday(today) },
    { id: 'nextWeek', label: 'Next week', day: nextMonday(today) },
  ];
}
