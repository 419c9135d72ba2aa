import { shallowEqual } from 'react-redux';

import {
  buildProjectGraph,
  compareByCreation,
  replaceTaskRecords,
} from '../../domain/projectGraph';
import { buildProjectView } from '../../domain/projectView';
import { compareByUrgency } from '../../domain/taskViews';
import { getCollection } from '../../sync/replica';
import { selectInsidePlaceIds } from '../slices/deviceSlice';
import { selectNow } from '../slices/environmentSlice';
import { selectReplica } from '../slices/replicaSlice';
import { createSelector } from './createSelector';
import { selectPlacesById, selectProject, selectProjects, selectTask } from './recordSelectors';

// One selector per project record, so that an edit recomputes only its own project.
const viewSelectorsByProject = new WeakMap();

function createGraphSelector(projectId) {
  let previous = null;
  return createSelector(
    [
      (state) => getCollection(selectReplica(state), 'task', projectId),
      (state) => getCollection(selectReplica(state), 'dependency', projectId),
    ],
    (tasks, dependencies) => {
      const updatedGraph =
        previous?.dependencies === dependencies ? replaceTaskRecords(previous.graph, tasks) : null;
      const graph =
        updatedGraph ??
        buildProjectGraph({ tasks: [...tasks.values()], dependencies: [...dependencies.values()] });
      previous = { graph, dependencies };
      return graph;
    },
  );
}

function createProjectViewSelector(project) {
  const selectGraph = createGraphSelector(project.id);
  const selectHasStartDates = createSelector([selectGraph], (graph) =>
    graph.tasks.some((task) => task.startAt !== null),
  );
  // Only `startAt` makes a state depend on the time, so other projects skip the clock's ticks.
  const selectRelevantTime = (state) => (selectHasStartDates(state) ? selectNow(state) : 0);

  let projectView;
  return createSelector(
    [selectGraph, selectPlacesById, selectInsidePlaceIds, selectRelevantTime],
    (graph, placesById, insidePlaceIds, now) => {
      const getPlace = (placeId) => placesById.get(placeId);
      projectView = buildProjectView(
        { project, graph, getPlace, insidePlaceIds, now },
        projectView,
      );
      return projectView;
    },
  );
}

function getProjectView(state, project) {
  if (!viewSelectorsByProject.has(project)) {
    viewSelectorsByProject.set(project, createProjectViewSelector(project));
  }
  return viewSelectorsByProject.get(project)(state);
}

/** @returns {import('../../domain/projectView').ProjectView|null} */
export function selectProjectView(state, projectId) {
  const project = selectProject(state, projectId);
  return project && getProjectView(state, project);
}

/** @returns {import('../../domain/taskViews').TaskView|null} */
export function selectTaskView(state, taskId) {
  const task = selectTask(state, taskId);
  return task && selectProjectView(state, task.projectId).taskViewsById.get(taskId);
}

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** Every project's view, in creation order. */
export const selectProjectViews = createSelector(
  [(state) => state],
  (state) => selectProjects(state).map((project) => getProjectView(state, project)),
  { ...KEEP_EQUAL_RESULT, devModeChecks: { identityFunctionCheck: 'never' } },
);

/** Creates a selector for the tasks of all projects that are in `taskState`, most urgent first. */
export function createTaskViewsSelector(taskState) {
  return createSelector([selectProjectViews], (projectViews) =>
    projectViews.flatMap(({ viewsByState }) => viewsByState[taskState]).sort(compareByUrgency),
  );
}

export const selectActionableViews = createTaskViewsSelector('actionable');

/** Every open task that has a due date, earliest first. */
export const selectDatedViews = createSelector([selectProjectViews], (projectViews) =>
  projectViews
    .flatMap(({ taskViewsById }) => [...taskViewsById.values()])
    .filter(({ task }) => task.dueAt !== null && task.status === 'open')
    .sort(compareByUrgency),
);

export function selectOpenTaskCount(state) {
  return selectProjectViews(state).reduce((count, { openCount }) => count + openCount, 0);
}

/** The projects, starting with the one whose newest task, or which itself, was created last. */
export function selectProjectsByLatestTask(state) {
  const getLatestRecord = ({ project, graph }) => graph.tasks.at(-1) ?? project;
  return [...selectProjectViews(state)]
    .sort((first, second) => compareByCreation(getLatestRecord(second), getLatestRecord(first)))
    .map(({ project }) => project);
}
