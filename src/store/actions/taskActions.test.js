import { startDevice } from '../../../test/helpers/device';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import { selectTask } from '../selectors/recordSelectors';
import { selectProjectView, selectTaskView } from '../selectors/viewSelectors';
import { noticeClosed, selectNotice } from '../slices/noticeSlice';
import { completeTask, reopenTask } from './completionActions';
import { createDependency } from './dependencyActions';
import { deleteProject } from './projectActions';
import { createTask, deleteTask, updateTask } from './taskActions';
import { undoNotice } from './writeActions';

const CHAIN = {
  tasks: ['A', 'B', 'C'],
  links: [
    ['A', 'B'],
    ['B', 'C'],
  ],
};

async function startWithPlan(plan) {
  const device = await startDevice();
  const ids = createPlan(device, plan);
  await device.sync();
  return { device, ...ids };
}

function listLinks(device, projectId) {
  const { dependencies, tasksById } = device.select(selectProjectView, projectId).graph;
  return dependencies
    .map((link) => tasksById.get(link.fromTaskId).title + tasksById.get(link.toTaskId).title)
    .sort();
}

function undo(device) {
  device.dispatch(undoNotice(device.select(selectNotice).id));
}

describe('completing', () => {
  test('the notice names the task that became ready', async () => {
    const { device, taskIds } = await startWithPlan(CHAIN);

    device.dispatch(completeTask(taskIds.A));

    expect(device.select(selectNotice).message).toBe('Done. B is ready.');
  });

  test('Undo blocks the dependent again', async () => {
    const { device, taskIds } = await startWithPlan(CHAIN);
    device.dispatch(completeTask(taskIds.A));

    undo(device);

    expect(listActionableTitles(device)).toEqual(['A']);
  });

  test('reopening clears the completion time', async () => {
    const { device, taskIds } = await startWithPlan(CHAIN);
    device.dispatch(completeTask(taskIds.A));

    device.dispatch(reopenTask(taskIds.A));

    expect(device.select(selectTask, taskIds.A)).toMatchObject({
      status: 'open',
      completedAt: null,
    });
  });

  test('unaffected tasks keep their view, also after the server confirms', async () => {
    const { device, taskIds } = await startWithPlan({ tasks: ['A', 'B'] });
    const previousView = device.select(selectTaskView, taskIds.B);

    device.dispatch(completeTask(taskIds.A));
    await device.sync();

    expect(device.select(selectTaskView, taskIds.B)).toBe(previousView);
  });
});

describe('deleting', () => {
  test('a deleted prerequisite no longer blocks', async () => {
    const { device, taskIds } = await startWithPlan(CHAIN);

    device.dispatch(deleteTask(taskIds.A));

    expect(listActionableTitles(device)).toEqual(['B']);
  });

  test('bridging links the tasks on both sides', async () => {
    const { device, projectId, taskIds } = await startWithPlan(CHAIN);

    device.dispatch(deleteTask(taskIds.B, { shouldBridge: true }));

    expect(listLinks(device, projectId)).toEqual(['AC']);
  });

  test('Undo restores the task and its links after a sync', async () => {
    const { device, projectId, taskIds } = await startWithPlan(CHAIN);
    device.dispatch(deleteTask(taskIds.B, { shouldBridge: true }));
    await device.sync();

    undo(device);
    await device.sync();

    expect(listLinks(device, projectId)).toEqual(['AB', 'BC']);
  });

  test('the delete reaches another device once its notice closes', async () => {
    const { device, taskIds } = await startWithPlan(CHAIN);
    device.dispatch(deleteTask(taskIds.A));

    device.dispatch(noticeClosed(device.select(selectNotice).id));
    await device.sync();

    expect(listActionableTitles(await startDevice({ backend: device.backend }))).toEqual(['B']);
  });

  test('a deleted project takes its tasks with it', async () => {
    const { device, projectId, taskIds } = await startWithPlan(CHAIN);

    device.dispatch(deleteProject(projectId));

    expect(device.select(selectTask, taskIds.A)).toBeNull();
  });
});

test('a task that is inserted into a link replaces that link', async () => {
  const { device, projectId, taskIds } = await startWithPlan(CHAIN);

  device.dispatch(
    createTask({ projectId, title: 'X' }, { prerequisiteId: taskIds.A, dependentId: taskIds.B }),
  );

  expect(listLinks(device, projectId)).toEqual(['AX', 'BC', 'XB']);
});

test('tasks of different projects cannot be linked', async () => {
  const { device, taskIds } = await startWithPlan(CHAIN);
  const otherPlan = createPlan(device, { name: 'Trip', tasks: ['Z'] });

  expect(device.dispatch(createDependency(taskIds.A, otherPlan.taskIds.Z))).toBe(false);
});

test('an update sends only the fields that differ', async () => {
  const { device, taskIds } = await startWithPlan(CHAIN);

  device.dispatch(updateTask(taskIds.A, { title: 'A', notes: 'Oak' }));
  await device.sync();

  const { body } = device.services.server.requests.findLast(({ method }) => method === 'POST');
  expect(body.edits.map(({ fields }) => fields)).toEqual([{ notes: 'Oak' }]);
});
