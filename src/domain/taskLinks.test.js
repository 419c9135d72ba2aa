import { createDevice } from '../../test/helpers/device';
import { createPlan } from '../../test/helpers/plan';
import { createDatedTask } from '../../test/helpers/schedule';
import { selectProjectView } from '../store/selectors/viewSelectors';
import { listLinkCandidates, listTaskLinks } from './taskLinks';

async function setUpProject(plan) {
  const device = await createDevice();
  const { projectId, taskIds } = createPlan(device, plan);
  return { projectView: device.select(selectProjectView, projectId), taskIds };
}

test.each([
  ['prerequisite', ['A', 'F', 'Done', 'D (cycle)', 'E (cycle)']],
  ['dependent', ['E', 'F', 'Done', 'A (cycle)', 'B (cycle)']],
])('the %s candidates of C in a chain are open, done, then cyclic', async (relation, expected) => {
  const { projectView, taskIds } = await setUpProject({
    tasks: [{ title: 'Done', status: 'done' }, ...'ABCDEF'],
    links: ['AB', 'BC', 'CD', 'DE'],
  });

  const labels = listLinkCandidates(projectView, taskIds.C, relation).map(
    ({ view, closesCycle }) => view.task.title + (closesCycle ? ' (cycle)' : ''),
  );

  expect(labels).toEqual(expected);
});

test.each([
  ['due later', createDatedTask('A', '2027-01-20T10:00'), true],
  ['due at the same time', createDatedTask('A', '2027-01-15T10:00'), false],
  ['undated', 'A', false],
  ['due later but done', { ...createDatedTask('A', '2027-01-20T10:00'), status: 'done' }, false],
])('isLate for a prerequisite that is %s', async (_description, prerequisite, expected) => {
  const { projectView, taskIds } = await setUpProject({
    tasks: [prerequisite, createDatedTask('B', '2027-01-15T10:00')],
    links: [['A', 'B']],
  });

  expect(listTaskLinks(projectView, taskIds.B, 'prerequisite')[0].isLate).toBe(expected);
});
