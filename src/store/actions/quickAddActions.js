import { suggestColor } from '../../domain/colors';
import { draftCreation } from '../../domain/drafts';
import { listOutlineLinks } from '../../domain/outlinePlan';
import { findTagByName } from '../../domain/tags';
import { selectTags } from '../selectors/recordSelectors';
import { createTasks } from './taskActions';

// Both actions take the `links` of `createTasks`, and return the new tasks' ids or null.

/** Creates the task that `parseQuickAdd` read, with those of its tags that do not exist yet. */
export function createParsedTask(projectId, { title, due, tagNames }, links) {
  return (dispatch, getState, { services }) => {
    const tags = [...selectTags(getState())];
    const tagDrafts = [];
    const tagIds = tagNames.map((name) => {
      const existingTag = findTagByName(tags, name);
      if (existingTag) return existingTag.id;
      const id = services.crypto.createId();
      const fields = { name, color: suggestColor(tags) };
      tags.push(fields);
      tagDrafts.push(draftCreation('tag', id, fields));
      return id;
    });

    const plan = { tasks: [{ title, tagIds, dueAt: due?.dueAt ?? null }], dependencies: [] };
    return dispatch(createTasks(projectId, plan, { ...links, precedingDrafts: tagDrafts }));
  };
}

export function createOutlineTasks(projectId, { lines, isSequential }, links) {
  const plan = {
    tasks: lines.map(({ title }) => ({ title })),
    dependencies: listOutlineLinks(lines, { isSequential }),
  };
  return createTasks(projectId, plan, links);
}
