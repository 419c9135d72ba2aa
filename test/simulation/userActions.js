import { millisecondsInHour } from 'date-fns/constants';

import { PALETTE } from '../../src/domain/colors';
import {
  completeTask,
  reopenTask,
  skipOccurrence,
} from '../../src/store/actions/completionActions';
import { createDependency, deleteDependency } from '../../src/store/actions/dependencyActions';
import { moveUndatedTask } from '../../src/store/actions/orderActions';
import { createPlace, deletePlace, updatePlace } from '../../src/store/actions/placeActions';
import { duplicateProject } from '../../src/store/actions/planActions';
import {
  createProject,
  deleteProject,
  updateProject,
} from '../../src/store/actions/projectActions';
import { setReminderLeadMinutes } from '../../src/store/actions/reminderActions';
import { setDueAt, setRecurrence } from '../../src/store/actions/scheduleActions';
import {
  addTaskTag,
  createTaskTag,
  deleteTag,
  removeTaskTag,
  updateTag,
} from '../../src/store/actions/tagActions';
import {
  clearTaskPositions,
  createTask,
  deleteTask,
  updateTask,
} from '../../src/store/actions/taskActions';

const DAILY_RULE = { freq: 'daily', interval: 1, byWeekday: null, until: null };

/** Draws the values that an action can use, from the records that `device` shows. */
export function drawActionInputs(device, random) {
  const records = device.listRecords();

  // Most draws come from the first `contendedCount` records, so that the devices' edits conflict.
  function drawRecord(entityType, contendedCount, isMatch = () => true) {
    const matches = records.filter((each) => each.entityType === entityType && isMatch(each));
    return random.drawItem(random.drawBoolean(0.8) ? matches.slice(0, contendedCount) : matches);
  }

  const project = drawRecord('project', 1);
  const isInProject = ({ projectId }) => projectId === project?.id;
  const task = drawRecord('task', 2, isInProject);
  const number = random.drawInteger(1000);
  return {
    project,
    otherProject: drawRecord('project', 2, (each) => each !== project),
    task,
    otherTask: drawRecord('task', 2, (each) => isInProject(each) && each !== task),
    link: drawRecord('dependency', 2, isInProject),
    tag: drawRecord('tag', 1),
    place: drawRecord('place', 1),
    number,
    text: `Text ${random.drawInteger(1e9)} 🧭`,
    color: random.drawItem(PALETTE).value,
    flag: random.drawBoolean(),
    dueAt: new Date(device.services.clock.now() + number * millisecondsInHour).toISOString(),
  };
}

function defineAction(weight, createAction) {
  return { weight, createAction };
}

/** `createAction(inputs)` returns the app's action, or undefined when a record is missing. */
export const USER_ACTIONS = {
  createProject: defineAction(1, ({ text, color }) => createProject({ name: text, color })),
  renameProject: defineAction(
    3,
    ({ project, text }) => project && updateProject(project.id, { name: text }),
  ),
  duplicateProject: defineAction(1, ({ project }) => project && duplicateProject(project.id)),
  deleteProject: defineAction(
    2,
    ({ project, otherProject }) => otherProject && deleteProject(project.id),
  ),
  createTask: defineAction(
    8,
    ({ project, text }) => project && createTask({ projectId: project.id, title: text }),
  ),
  insertTask: defineAction(
    2,
    ({ link, text }) =>
      link &&
      createTask(
        { projectId: link.projectId, title: text },
        { prerequisiteId: link.fromTaskId, dependentId: link.toTaskId },
      ),
  ),
  renameTask: defineAction(14, ({ task, text }) => task && updateTask(task.id, { title: text })),
  editNotes: defineAction(4, ({ task, text }) => task && updateTask(task.id, { notes: text })),
  delegateTask: defineAction(
    2,
    ({ task, text, flag }) =>
      task && updateTask(task.id, { delegated: flag, delegatedTo: flag ? text : null }),
  ),
  moveNode: defineAction(
    2,
    ({ task, number, color }) =>
      task && updateTask(task.id, { position: { x: number / 3, y: -1 - number }, color }),
  ),
  clearPositions: defineAction(1, ({ project }) => project && clearTaskPositions(project.id)),
  reorderTask: defineAction(2, ({ task }) => task && moveUndatedTask(task.id, 0)),
  setDueAt: defineAction(
    2,
    ({ task, dueAt, flag }) => task && setDueAt(task.id, flag ? dueAt : null),
  ),
  setRecurrence: defineAction(
    2,
    ({ task, flag }) => task && setRecurrence(task.id, { ...DAILY_RULE, hideUntilDue: flag }),
  ),
  completeTask: defineAction(4, ({ task }) => task && completeTask(task.id)),
  reopenTask: defineAction(2, ({ task }) => task && reopenTask(task.id)),
  skipOccurrence: defineAction(1, ({ task }) => task && skipOccurrence(task.id)),
  deleteTask: defineAction(
    4,
    ({ task, flag }) => task && deleteTask(task.id, { shouldBridge: flag }),
  ),
  createLink: defineAction(
    14,
    ({ task, otherTask }) => otherTask && createDependency(task.id, otherTask.id),
  ),
  deleteLink: defineAction(3, ({ link }) => link && deleteDependency(link.id)),
  createTag: defineAction(2, ({ task, text }) => task && createTaskTag(task.id, text)),
  renameTag: defineAction(2, ({ tag, text }) => tag && updateTag(tag.id, { name: text })),
  addTag: defineAction(3, ({ task, tag }) => task && tag && addTaskTag(task.id, tag.id)),
  removeTag: defineAction(1, ({ task }) => task && removeTaskTag(task.id, task.tagIds[0])),
  deleteTag: defineAction(2, ({ tag }) => tag && deleteTag(tag)),
  createPlace: defineAction(2, ({ task, text }) =>
    createPlace({ name: text, lat: 52.520008, lng: 13.404954, radiusM: 150 }, task?.id),
  ),
  resizePlace: defineAction(
    2,
    ({ place, number }) => place && updatePlace(place.id, { radiusM: Math.max(50, number) }),
  ),
  setPlace: defineAction(
    2,
    ({ task, place }) => task && updateTask(task.id, { placeId: place?.id ?? null }),
  ),
  deletePlace: defineAction(2, ({ place }) => place && deletePlace(place)),
  setLeadTime: defineAction(3, ({ number }) => setReminderLeadMinutes(number)),
};
