import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectTags } from '../../store/selectors/recordSelectors';

function listUsedTags(tags, graph) {
  const usedTagIds = new Set(graph.tasks.flatMap((task) => task.tagIds));
  return tags.filter((tag) => usedTagIds.has(tag.id));
}

/** The tags that the project's tasks use, and the filter that its views and documents apply. */
export function useProjectFilter(graph) {
  const allTags = useSelector(selectTags);
  const tags = useMemo(() => listUsedTags(allTags, graph), [allTags, graph]);
  const [filter, setFilter] = useState({ tagIds: [], isCompletedHidden: false });
  const updateFilter = (values) => setFilter({ ...filter, ...values });

  // A selected tag whose chip is gone would dim every task, with no control to deselect it.
  const tagIds = filter.tagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
  if (!shallowEqual(tagIds, filter.tagIds)) updateFilter({ tagIds });

  return {
    tags,
    filter,
    toggleTag: (tagId) =>
      updateFilter({
        tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId],
      }),
    clearTags: () => updateFilter({ tagIds: [] }),
    toggleCompleted: () => updateFilter({ isCompletedHidden: !filter.isCompletedHidden }),
  };
}
