import { draftDependency, draftProject, draftTask } from './drafts';

/**
 * Tasks and links without ids, as an outline, a template, a duplicate or a backup supplies them.
 * @typedef {object} Plan
 * @property {object[]} tasks Task fields. Only `title` is required.
 * @property {{ from: number, to: number, createdAt?: string }[]} dependencies Indexes into `tasks`.
 */

/**
 * @param {Plan} plan
 * @returns {{ taskIds: string[], drafts: import('./drafts').Draft[] }}
 */
export function draftPlan({ tasks, dependencies }, projectId, { createId, timestamp }) {
  const taskIds = tasks.map(() => createId());
  const taskDrafts = tasks.map((fields, index) =>
    draftTask(taskIds[index], { ...fields, projectId }, timestamp + index),
  );
  // Distinct times keep the links' order. They count up to now, so every completion comes later.
  const dependencyDrafts = dependencies.map(({ from, to, createdAt }, index) =>
    draftDependency(
      createId(),
      { projectId, fromTaskId: taskIds[from], toTaskId: taskIds[to] },
      createdAt ?? timestamp - dependencies.length + index,
    ),
  );
  return { taskIds, drafts: taskDrafts.concat(dependencyDrafts) };
}

/** @param {Plan & { name: string, color: string }} project */
export function draftProjectWithPlan({ name, color, ...plan }, context) {
  const projectId = context.createId();
  const projectDraft = draftProject(projectId, { name, color }, context.timestamp);
  return { projectId, drafts: [projectDraft].concat(draftPlan(plan, projectId, context).drafts) };
}

/**
 * @param {import('./projectGraph').ProjectGraph} graph
 * @returns {Plan} The project's content, without ids or bookkeeping fields.
 */
export function extractPlan(graph) {
  const indexesByTaskId = new Map(graph.tasks.map((task, index) => [task.id, index]));
  return {
    tasks: graph.tasks.map(({ id, projectId, createdAt, updatedAt, ...fields }) => fields),
    dependencies: graph.dependencies.map(({ fromTaskId, toTaskId, createdAt }) => ({
      from: indexesByTaskId.get(fromTaskId),
      to: indexesByTaskId.get(toTaskId),
      createdAt,
    })),
  };
}

/** Returns the indexes of the tasks that have no prerequisite, and of those without a dependent. */
export function findPlanEnds({ tasks, dependencies }) {
  const listUnlinked = (end) => {
    const linkedIndexes = new Set(dependencies.map((dependency) => dependency[end]));
    return [...tasks.keys()].filter((index) => !linkedIndexes.has(index));
  };
  return { sourceIndexes: listUnlinked('to'), sinkIndexes: listUnlinked('from') };
}

/** Returns the dependencies that close a cycle. Without them the plan is acyclic. */
export function findBackLinks({ tasks, dependencies }) {
  const unvisitedLinks = tasks.map(() => []);
  for (const dependency of dependencies) unvisitedLinks[dependency.from].push(dependency);

  const backLinks = new Set();
  const isOnPath = tasks.map(() => false);
  for (const rootIndex of tasks.keys()) {
    const path = [rootIndex];
    while (path.length > 0) {
      const index = path.at(-1);
      const link = unvisitedLinks[index].pop();
      isOnPath[index] = link !== undefined;
      if (link === undefined) path.pop();
      else if (isOnPath[link.to]) backLinks.add(link);
      else path.push(link.to);
    }
  }
  return backLinks;
}
