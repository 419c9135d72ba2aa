import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import { foldText } from './foldText';

/** @import { TaskView } from './taskViews' */
/** @typedef {{ key: string, title: string|null, views: TaskView[] }} TaskGroup */

const DEADLINE_WARNING_DAY_COUNT = 3;

/** Groups in order of first appearance. `describeGroup` returns the `{ key, title }` of a view. */
function groupViews(views, describeGroup) {
  const groupsByKey = new Map();
  for (const view of views) {
    const description = describeGroup(view);
    if (!groupsByKey.has(description.key)) {
      groupsByKey.set(description.key, { ...description, views: [] });
    }
    groupsByKey.get(description.key).views.push(view);
  }
  return [...groupsByKey.values()];
}

export const DUE_GROUPS = {
  overdue: { key: 'overdue', title: 'Overdue' },
  today: { key: 'today', title: 'Today' },
  later: { key: 'later', title: 'Later' },
  undated: { key: 'undated', title: 'Any time' },
};

/**
 * @param {TaskView[]} views Most urgent first.
 * @returns {TaskGroup[]}
 */
export function groupByDueDate(views, now) {
  const nowInstant = new Date(now).toISOString();
  const endOfToday = endOfDay(now).toISOString();
  return groupViews(views, ({ task: { dueAt } }) => {
    if (dueAt === null) return DUE_GROUPS.undated;
    if (dueAt < nowInstant) return DUE_GROUPS.overdue;
    return dueAt <= endOfToday ? DUE_GROUPS.today : DUE_GROUPS.later;
  });
}

/** @returns {TaskGroup[]} */
export function groupByPlace(views) {
  return groupViews(views, ({ place }) => ({ key: place.id, title: place.name }));
}

/** @returns {TaskGroup[]} Names that differ only in case or accents are one person. */
export function groupByDelegate(views) {
  return groupViews(views, ({ task: { delegatedTo } }) => ({
    key: `delegate/${foldText(delegatedTo ?? '')}`,
    title: delegatedTo || 'Someone else',
  }));
}

/** @returns {TaskGroup[]} One group without a title, earliest start first. */
export function groupByStart(views) {
  const sortedViews = [...views].sort(
    (first, second) => Date.parse(first.task.startAt) - Date.parse(second.task.startAt),
  );
  return groupViews(sortedViews, () => ({ key: 'deferred', title: null }));
}

/** Returns the blocked tasks that are overdue or due within three days, earliest first. */
export function listHiddenDeadlines(blockedViews, now) {
  const latestDueAt = endOfDay(addDays(now, DEADLINE_WARNING_DAY_COUNT)).toISOString();
  return blockedViews
    .filter(({ task }) => task.dueAt !== null && task.dueAt <= latestDueAt)
    .sort((first, second) => Date.parse(first.task.dueAt) - Date.parse(second.task.dueAt));
}
