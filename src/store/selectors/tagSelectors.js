import { countTasksByTagId } from '../../domain/tags';
import { createSelector } from './createSelector';
import { selectTagsById, selectTask } from './recordSelectors';
import { selectProjectViews } from './viewSelectors';

export const selectTaskCountsByTagId = createSelector([selectProjectViews], (projectViews) =>
  countTasksByTagId(projectViews.flatMap(({ graph }) => graph.tasks)),
);

/** The ids of the task's tags, without those that are deleted. */
export const selectTaskTagIds = createSelector(
  [selectTask, selectTagsById],
  (task, tagsById) => task?.tagIds.filter((tagId) => tagsById.has(tagId)) ?? [],
);
