import { getBlockingTasks, getTaskState } from './taskState';

/** @import { Place, Project, Task } from '../sync/api' */

/**
 * A task with everything that a row, node, reminder or document derives from its surroundings.
 * @typedef {object} TaskView
 * @property {Task} task
 * @property {Project} project
 * @property {import('./taskState').TaskState} state
 * @property {string} color The task's colour, or else its project's.
 * @property {Place|null} place
 * @property {Task[]} blockingTasks The direct prerequisites that it waits for.
 * @property {number} unlockCount The number of blocked tasks that wait for this task alone.
 * @property {Task|null} neededFor The earliest-due blocked task that waits for it, at any distance.
 */

function createTaskView(task, { project, graph, getPlace, insidePlaceIds, now }) {
  const place = task.placeId === null ? null : (getPlace(task.placeId) ?? null);
  const blockingTasks = task.status === 'done' ? [] : getBlockingTasks(graph, task);
  const state = getTaskState(task, {
    isBlocked: blockingTasks.length > 0,
    isAway: place !== null && !insidePlaceIds.includes(place.id),
    now,
  });
  const color = task.color ?? project.color;
  return { task, project, state, color, place, blockingTasks, unlockCount: 0, neededFor: null };
}

function assignUnlockCounts(viewsByTaskId) {
  for (const { state, blockingTasks } of viewsByTaskId.values()) {
    if (state === 'blocked' && blockingTasks.length === 1) {
      viewsByTaskId.get(blockingTasks[0].id).unlockCount += 1;
    }
  }
}

// Deadlines are visited earliest first, so each task is assigned at most once.
function assignDeadlines(viewsByTaskId) {
  const deadlineViews = [...viewsByTaskId.values()]
    .filter(({ state, task }) => state === 'blocked' && task.dueAt !== null)
    .sort((first, second) => Date.parse(first.task.dueAt) - Date.parse(second.task.dueAt));
  for (const deadlineView of deadlineViews) {
    const pendingTasks = [...deadlineView.blockingTasks];
    while (pendingTasks.length > 0) {
      const view = viewsByTaskId.get(pendingTasks.pop().id);
      if (view.neededFor !== null) continue;
      view.neededFor = deadlineView.task;
      pendingTasks.push(...view.blockingTasks);
    }
  }
}

/**
 * @param {object} context
 * @param {Project} context.project
 * @param {import('./projectGraph').ProjectGraph} context.graph
 * @param {(placeId: string) => Place|undefined} context.getPlace
 * @param {string[]} context.insidePlaceIds
 * @param {number} context.now
 * @returns {Map<string, TaskView>} In the order of `graph.tasks`.
 */
export function buildTaskViews(context) {
  const viewsByTaskId = new Map();
  for (const task of context.graph.tasks) {
    viewsByTaskId.set(task.id, createTaskView(task, context));
  }
  assignUnlockCounts(viewsByTaskId);
  assignDeadlines(viewsByTaskId);
  return viewsByTaskId;
}

export function areTaskViewsEqual(first, second) {
  return (
    first.task === second.task &&
    first.project === second.project &&
    first.state === second.state &&
    first.place === second.place &&
    first.unlockCount === second.unlockCount &&
    first.neededFor === second.neededFor &&
    first.blockingTasks.length === second.blockingTasks.length &&
    first.blockingTasks.every((task, index) => task === second.blockingTasks[index])
  );
}

/** The order of Actual Tasks: by due date, which puts overdue tasks first, then by manual order. */
export function compareByUrgency({ task: first }, { task: second }) {
  if (first.dueAt === second.dueAt) {
    return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
  }
  if (first.dueAt === null) return 1;
  if (second.dueAt === null) return -1;
  return first.dueAt < second.dueAt ? -1 : 1;
}
