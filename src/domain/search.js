import { foldCharacters, foldText } from './foldText';

/** @import { TaskView } from './taskViews' */

const OPEN_STATES = ['actionable', 'away', 'deferred', 'blocked', 'delegated'];

// Records are immutable, so an entry lasts until its task is edited.
const foldedTextsByTask = new WeakMap();

function getFoldedTexts(task) {
  let texts = foldedTextsByTask.get(task);
  if (texts === undefined) {
    const title = foldCharacters(task.title);
    const details = foldCharacters(`${task.notes}\n${getDelegateName(task)}`);
    texts = { title, details };
    foldedTextsByTask.set(task, texts);
  }
  return texts;
}

/** Empty unless the task is delegated: `delegatedTo` outlasts the delegation. */
export function getDelegateName(task) {
  return (task.delegated && task.delegatedTo) || '';
}

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query) {
  return [...new Set(foldText(query).split(' '))].filter((term) => term !== '');
}

/** Both "paint" and "#paint" match the tag Paint. */
export function matchesTag(tag, term) {
  return foldCharacters(`#${tag.name}`).includes(term);
}

/** @returns {'title'|'details'|null} 'title' when the title alone holds every term. */
function matchTask(task, criteria) {
  const { title, details } = getFoldedTexts(task);
  let match = 'title';
  for (const { term, tagIds } of criteria) {
    if (title.includes(term)) continue;
    if (!details.includes(term) && !task.tagIds.some((tagId) => tagIds.has(tagId))) return null;
    match = 'details';
  }
  return match;
}

function findTaskViews(projectViews, states, criteria) {
  const viewsByMatch = { title: [], details: [] };
  for (const state of states) {
    for (const { viewsByState } of projectViews) {
      for (const view of viewsByState[state]) {
        viewsByMatch[matchTask(view.task, criteria)]?.push(view);
      }
    }
  }
  return viewsByMatch.title.concat(viewsByMatch.details);
}

/**
 * Finds the projects whose name holds every term, and the tasks that hold every term in their
 * title, notes, tags or delegate. Title matches come first, and among equals, actionable tasks.
 * @param {object} search
 * @param {import('./projectView').ProjectView[]} search.projectViews
 * @param {import('../sync/api').Tag[]} search.tags
 * @param {string[]} search.terms From `parseSearchTerms`. Without terms, nothing is found.
 * @returns {{ projectViews: object[], openViews: TaskView[], doneViews: TaskView[] }}
 */
export function searchPlans({ projectViews, tags, terms }) {
  if (terms.length === 0) return { projectViews: [], openViews: [], doneViews: [] };
  const criteria = terms.map((term) => ({
    term,
    tagIds: new Set(tags.filter((tag) => matchesTag(tag, term)).map((tag) => tag.id)),
  }));
  return {
    projectViews: projectViews.filter(({ project }) => {
      const name = foldCharacters(project.name);
      return terms.every((term) => name.includes(term));
    }),
    openViews: findTaskViews(projectViews, OPEN_STATES, criteria),
    doneViews: findTaskViews(projectViews, ['done'], criteria),
  };
}
