import { addDays, addMinutes, format, set, subDays } from 'date-fns';

import { SAMPLE_PLACES, SAMPLE_PROJECTS, SAMPLE_TAGS } from './sampleProjects';

const PROJECT_AGE_DAYS = 5;
const COMPLETION_AGE_DAYS = 2;

/** Returns an API edit that creates an entity with a new id. */
function createEntityEdit(entityType, fields, timestamp) {
  return {
    id: crypto.randomUUID(),
    entityType,
    entityId: crypto.randomUUID(),
    operation: 'create',
    fields,
    timestamp,
  };
}

function getLocalDate({ dayOffset, hours, minutes = 0 }, now) {
  return set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
}

function createRecurrence(freq, dueDate) {
  const anchor = format(dueDate, "yyyy-MM-dd'T'HH:mm");
  return { freq, interval: 1, byWeekday: null, until: null, anchor };
}

function createTaskFields(task, { idsByName, now }) {
  const dueDate = task.due && getLocalDate(task.due, now);
  return {
    title: task.title,
    notes: task.notes ?? '',
    color: task.color ?? null,
    tagIds: (task.tags ?? []).map((name) => idsByName.get(name)),
    dueAt: dueDate?.toISOString() ?? null,
    startAt: task.start ? getLocalDate(task.start, now).toISOString() : null,
    status: task.isDone ? 'done' : 'open',
    delegated: task.delegatedTo !== undefined,
    delegatedTo: task.delegatedTo ?? null,
    placeId: idsByName.get(task.place) ?? null,
    recurrence: task.freq ? createRecurrence(task.freq, dueDate) : null,
    completedAt: task.isDone ? subDays(now, COMPLETION_AGE_DAYS).toISOString() : null,
    position: null,
  };
}

/**
 * Returns the API edits that create `projects`, `tags` and `places`, which have the shapes of
 * sampleProjects.js. Every project and task is created a minute after the previous one.
 */
export function createPlanEdits({ projects = [], tags = [], places = [] }, now) {
  const edits = [];
  const idsByName = new Map();

  function addEntity(entityType, fields) {
    edits.push(createEntityEdit(entityType, fields, Math.min(now, Date.now())));
    return edits.at(-1).entityId;
  }

  function getCreatedAt() {
    return addMinutes(subDays(now, PROJECT_AGE_DAYS), edits.length).toISOString();
  }

  for (const tag of tags) idsByName.set(tag.name, addEntity('tag', tag));
  for (const place of places) idsByName.set(place.name, addEntity('place', place));

  for (const { name, color, tasks = [] } of projects) {
    const projectId = addEntity('project', { name, color, createdAt: getCreatedAt() });
    const taskIdsByTitle = new Map();
    for (const task of tasks) {
      const createdAt = getCreatedAt();
      const fields = createTaskFields(task, { idsByName, now });
      const taskId = addEntity('task', {
        ...fields,
        projectId,
        createdAt,
        sortIndex: edits.length,
      });
      taskIdsByTitle.set(task.title, taskId);
      for (const title of task.prerequisites ?? []) {
        const fromTaskId = taskIdsByTitle.get(title);
        addEntity('dependency', { projectId, fromTaskId, toTaskId: taskId, createdAt });
      }
    }
  }
  return edits;
}

/** Returns the API edits that create the sample projects, with dates relative to `now` (ms). */
export function createSampleEdits(now) {
  return createPlanEdits(
    { projects: SAMPLE_PROJECTS, tags: SAMPLE_TAGS, places: SAMPLE_PLACES },
    now,
  );
}
