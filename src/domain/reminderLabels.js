import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDay, formatTime } from './dateLabels';
import { describeTaskState } from './stateLabels';
import { formatCount } from './text';

/** "At the due time", "15 minutes before", "1 day before". */
export function describeLeadTime(leadMinutes) {
  if (leadMinutes === 0) return 'At the due time';
  if (leadMinutes % minutesInDay === 0) {
    return `${formatCount(leadMinutes / minutesInDay, 'day')} before`;
  }
  if (leadMinutes % minutesInHour === 0) {
    return `${formatCount(leadMinutes / minutesInHour, 'hour')} before`;
  }
  return `${formatCount(leadMinutes, 'minute')} before`;
}

/** "Due now", "Due tomorrow at 09:00", "Was due 8 Jan at 17:30", as read at the time `at`. */
function describeDueTime(dueAt, at, formats) {
  const dueTime = Date.parse(dueAt);
  if (dueTime === at) return 'Due now';

  const day = formatDay(dueAt, at, formats);
  const isRelativeDay = Math.abs(differenceInCalendarDays(dueAt, at)) <= 1;
  const dayInSentence = isRelativeDay ? day.toLowerCase() : day;
  return `${dueTime > at ? 'Due' : 'Was due'} ${dayInSentence} at ${formatTime(dueAt, formats)}`;
}

/** @param {import('./reminders').ReminderTime} time */
export function describeReminder({ view, dueAt, at }, formats) {
  const { task, project, state } = view;
  const lines = [`${describeDueTime(dueAt, at, formats)} · ${project.name}`];
  if (state === 'blocked' || state === 'delegated')
    lines.push(describeTaskState(view, at, formats));
  // Completing a blocked task needs a confirmation, which a notification cannot ask for.
  return { title: task.title, body: lines.join('\n'), canComplete: state !== 'blocked' };
}
