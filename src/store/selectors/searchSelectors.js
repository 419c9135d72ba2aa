import { parseSearchTerms, searchPlans } from '../../domain/search';
import { createSelector } from './createSelector';
import { selectTags } from './recordSelectors';
import { selectProjectViews } from './viewSelectors';

const selectTerms = createSelector([(_state, query) => query], parseSearchTerms);

/** `(state, query)` gives the result of `searchPlans`, and the `terms` that were searched for. */
export const selectSearchResults = createSelector(
  [selectProjectViews, selectTags, selectTerms],
  (projectViews, tags, terms) => ({ terms, ...searchPlans({ projectViews, tags, terms }) }),
);
