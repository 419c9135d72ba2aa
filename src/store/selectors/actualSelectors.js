import {
  groupByDelegate,
  groupByDueDate,
  groupByPlace,
  groupByStart,
  listHiddenDeadlines,
} from '../../domain/actualList';
import { selectNow } from '../slices/environmentSlice';
import { createSelector } from './createSelector';
import {
  createTaskViewsSelector,
  selectActionableViews,
  selectProjectViews,
} from './viewSelectors';

export const selectActionableGroups = createSelector(
  [selectActionableViews, selectNow],
  groupByDueDate,
);

/** The actionable tasks whose order the user sets. */
export const selectUndatedViews = createSelector([selectActionableViews], (views) =>
  views.filter(({ task }) => task.dueAt === null),
);

/** The open tasks that wait for something other than a prerequisite, by state. */
export const selectWaitingSections = createSelector(
  [
    createTaskViewsSelector('away'),
    createTaskViewsSelector('delegated'),
    createTaskViewsSelector('deferred'),
  ],
  (awayViews, delegatedViews, deferredViews) =>
    [
      { state: 'away', taskCount: awayViews.length, groups: groupByPlace(awayViews) },
      {
        state: 'delegated',
        taskCount: delegatedViews.length,
        groups: groupByDelegate(delegatedViews),
      },
      { state: 'deferred', taskCount: deferredViews.length, groups: groupByStart(deferredViews) },
    ].filter(({ taskCount }) => taskCount > 0),
);

export const selectHiddenDeadlines = createSelector(
  [selectProjectViews, selectNow],
  (projectViews, now) =>
    listHiddenDeadlines(
      projectViews.flatMap(({ viewsByState }) => viewsByState.blocked),
      now,
    ),
);
