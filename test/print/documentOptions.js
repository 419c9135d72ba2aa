import { createGraph, generatePlan } from '../../bench/graphs';
import { TASK_DEFAULTS } from '../../src/domain/drafts';
import { PALETTE } from '../../src/domain/colors';
import { buildProjectGraph } from '../../src/domain/projectGraph';
import { buildTaskViews } from '../../src/domain/taskViews';

const NOW = Date.parse('2027-01-11T09:00:00+01:00');
const FORMATS = { uses24HourClock: true, isMonthFirst: false };

const PROJECT = { id: 'project', name: 'New kitchen', color: PALETTE[0].value };
const PLACE = { id: 'store', name: 'Hardware store' };
const TAGS = [
  { id: 'paint', name: 'Paint' },
  { id: 'weekend', name: 'Weekend' },
];

const VERBS = [
  'Measure',
  'Order',
  'Paint',
  'Fit',
  'Check',
  'Ask the landlord and both neighbours about',
];
const OBJECTS = ['wall', 'cabinet', 'window frame', 'socket', 'shelf', 'worktop', 'floor tile'];

function getCreationTime(index) {
  return new Date(index * 1000).toISOString();
}

function buildGraph({ taskIds, dependencies }, taskFields) {
  return buildProjectGraph({
    tasks: taskIds.map((id, index) => ({
      ...TASK_DEFAULTS,
      id,
      title: `Task ${index}`,
      createdAt: getCreationTime(index),
      ...taskFields[index],
    })),
    dependencies: dependencies.map((link, index) => ({
      ...link,
      createdAt: getCreationTime(index),
    })),
  });
}

function buildOptions(graph, overrides) {
  const context = { project: PROJECT, graph, now: NOW };
  return {
    ...context,
    taskViewsById: buildTaskViews({ ...context, getPlace: () => PLACE, insidePlaceIds: [] }),
    tags: TAGS,
    filter: { tagIds: [], isCompletedHidden: false },
    formats: FORMATS,
    fontFaces: [],
    ...overrides,
  };
}

/**
 * Returns a project graph whose tasks have the ids `t0`, `t1` and so on.
 * @param {{ tasks: object[], links?: [number, number][] }} project Each task's fields that differ
 *   from a plain open task, and pairs of task indexes.
 */
export function createProjectGraph({ tasks, links = [] }) {
  return buildGraph(createGraph(tasks.length, links), tasks);
}

/** Returns the options of a document for `createProjectGraph`. Other properties replace options. */
export function createDocumentOptions({ tasks, links, ...overrides }) {
  return buildOptions(createProjectGraph({ tasks, links }), overrides);
}

/** Returns the options of a document for a generated plan with distinct titles and varied states. */
export function generateDocumentOptions(taskCount, overrides) {
  const tasks = Array.from({ length: taskCount }, (_, index) => ({
    title: `${VERBS[index % VERBS.length]} ${OBJECTS[index % OBJECTS.length]} ${1000 + index}`,
    color: PALETTE[Math.floor(index / 4) % PALETTE.length].value,
    status: index < taskCount / 5 ? 'done' : 'open',
    tagIds: index % 3 === 0 ? ['paint'] : [],
    dueAt: index % 4 === 2 ? new Date(NOW + (index - 12) * 86_400_000).toISOString() : null,
    placeId: index % 5 === 4 ? PLACE.id : null,
    ...(index % 11 === 3 && { delegated: true, delegatedTo: 'Electrician' }),
  }));
  return buildOptions(buildGraph(generatePlan(taskCount, { seed: 4 }), tasks), overrides);
}
