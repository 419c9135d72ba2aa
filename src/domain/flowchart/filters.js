import { buildProjectGraph } from '../projectGraph';

/** True when `task` has any of `tagIds`, or when no tag is selected. */
export function matchesTagFilter(task, tagIds) {
  return tagIds.length === 0 || tagIds.some((tagId) => task.tagIds.includes(tagId));
}

/** Returns `graph` without its done tasks and their dependencies; `graph` itself if none is done. */
export function hideCompletedTasks(graph) {
  const tasks = graph.tasks.filter((task) => task.status !== 'done');
  if (tasks.length === graph.tasks.length) return graph;
  return buildProjectGraph({ tasks, dependencies: graph.dependencies });
}
