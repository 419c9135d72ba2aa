import { isSameDay } from 'date-fns/isSameDay';

import { formatDay, formatDayAndTime } from '../dateLabels';

function formatRelativeDate(date, now, formats) {
  return (isSameDay(date, now) ? formatDayAndTime : formatDay)(date, now, formats);
}

/**
 * Returns a node's status line, which tells its state without relying on colour.
 * @param {import('../taskViews').TaskView} taskView
 * @param {number} now
 * @param {import('../dateLabels').DateFormats} formats
 * @param {typeof formatRelativeDate} [formatStatusDate] For paper, where "Today" goes out of date.
 * @returns {{ iconName: string, label: string }} `iconName` is a key of `NODE_ICON_PATHS`.
 */
export function getNodeStatus(taskView, now, formats, formatStatusDate = formatRelativeDate) {
  const { task, state, place, blockingTasks } = taskView;
  switch (state) {
    case 'done':
      return { iconName: 'check', label: 'Done' };
    case 'delegated':
      return { iconName: 'user', label: task.delegatedTo || 'Delegated' };
    case 'blocked':
      return { iconName: 'lock', label: `Waits for ${blockingTasks.length}` };
    case 'deferred':
      return {
        iconName: 'hourglass',
        label: `Starts ${formatStatusDate(task.startAt, now, formats)}`,
      };
    case 'away':
      return { iconName: 'pin', label: place.name };
    default:
      if (task.dueAt === null) return { iconName: 'play', label: 'Ready' };
      return { iconName: 'clock', label: formatStatusDate(task.dueAt, now, formats) };
  }
}
