import { startDevice } from '../../../test/helpers/device';
import { createPlan } from '../../../test/helpers/plan';
import { TEMPLATES } from '../../domain/templates/templates';
import { selectProject } from '../selectors/recordSelectors';
import { selectProjectView } from '../selectors/viewSelectors';
import { completeTask } from './completionActions';
import { createProjectFromTemplate, duplicateProject } from './planActions';

test('a duplicate has the same links, with every task reopened', async () => {
  const device = await startDevice();
  const { projectId, taskIds } = createPlan(device, { tasks: ['A', 'B'], links: [['A', 'B']] });
  device.dispatch(completeTask(taskIds.A));

  const copyId = device.dispatch(duplicateProject(projectId));
  await device.sync();

  const views = [...device.select(selectProjectView, copyId).taskViewsById.values()];
  expect(views.map(({ task, state }) => [task.title, state])).toEqual([
    ['A', 'actionable'],
    ['B', 'blocked'],
  ]);
});

test('the duplicate of a project with the longest name is accepted by the server', async () => {
  const device = await startDevice();
  const { projectId } = createPlan(device, { name: '😀'.repeat(80) });

  const copyId = device.dispatch(duplicateProject(projectId));
  await device.sync();

  expect(device.select(selectProject, copyId).name).toBe(`${'😀'.repeat(75)} copy`);
});

test.each(TEMPLATES)(
  'the template "$name" syncs with all its tasks and links',
  async (template) => {
    const device = await startDevice();

    const projectId = device.dispatch(createProjectFromTemplate(template));
    await device.sync();

    const { tasks, dependencies } = device.select(selectProjectView, projectId).graph;
    expect([tasks.length, dependencies.length]).toEqual([
      template.tasks.length,
      template.tasks.flatMap(({ after = [] }) => after).length,
    ]);
  },
);

test('no task of the weekly routine is first due before its prerequisite', async () => {
  const device = await startDevice();
  device.services.clock.setTime('2027-01-16T12:00:00+01:00');

  const routine = TEMPLATES.find(({ id }) => id === 'routine');
  const projectId = device.dispatch(createProjectFromTemplate(routine));

  const { dependencies, tasksById } = device.select(selectProjectView, projectId).graph;
  const reversedLinks = dependencies.filter(
    ({ fromTaskId, toTaskId }) => tasksById.get(fromTaskId).dueAt > tasksById.get(toTaskId).dueAt,
  );
  expect(reversedLinks).toEqual([]);
});
