import { weakMapMemoize } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';

import { buildAgenda, createOccurrenceLister } from '../../domain/agenda';
import { selectNow } from '../slices/environmentSlice';
import { createSelector } from './createSelector';
import { selectDatedViews } from './viewSelectors';

// Unchanged task views keep their identity, so an edit evaluates only the edited task's rule.
const getOccurrenceLister = weakMapMemoize((range) =>
  weakMapMemoize(createOccurrenceLister(range)),
);

/** The instant of the last local midnight. */
export const selectToday = createSelector([selectNow], (now) => startOfDay(now).getTime());

/**
 * `selectAgenda(state, range)`. The cache needs the same `range` object for as long as it applies.
 * @type {(state: object, range: import('../../domain/agenda').AgendaRange) =>
 *   import('../../domain/agenda').Agenda}
 */
export const selectAgenda = createSelector(
  [selectDatedViews, (_state, range) => range],
  (datedViews, range) => buildAgenda(datedViews, range, getOccurrenceLister(range)),
);
