import { screen } from '@testing-library/react-native';

import { createDevice } from '../../../test/helpers/device';
import { enterText, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { createTags } from '../../../test/helpers/tags';

const FIELD_LABEL = 'Search tasks and projects';

async function searchFor(query) {
  const device = await createDevice();
  const plan = createPlan(device, {
    name: 'Küche',
    tasks: [
      { title: 'Choose paint', status: 'done' },
      {
        title: 'Sand',
        notes: 'Borrow the big orbital sander from the shop on Schloßstraße today.',
      },
      { title: 'Paint walls', tagIds: createTags(device, ['Weekend']) },
      { title: 'Rewire', delegated: true, delegatedTo: 'Søren' },
    ],
    links: [['Sand', 'Paint walls']],
  });
  const navigation = await renderApp(device, 'Search');
  await enterText(FIELD_LABEL, query);
  return { navigation, ...plan };
}

test('a result shows its project and state', async () => {
  await searchFor('walls');

  const row = screen.getByRole('button', { name: 'Paint walls' });

  expect(row).toHaveTextContent(/Küche · Waits for 1 task/);
});

test('open tasks stand above completed ones', async () => {
  await searchFor('paint');

  const headings = screen.getAllByRole('heading').map(({ children }) => children[0]);

  expect(headings).toEqual(['1 open task', '1 completed task']);
});

test('a match in the notes shows an excerpt', async () => {
  await searchFor('schlossstrasse');

  expect(screen.getByText('…the shop on Schloßstraße today.')).toBeOnTheScreen();
});

test('a match on the delegate shows the name once', async () => {
  await searchFor('soren');

  expect(screen.getAllByText(/Søren/)).toHaveLength(1);
});

test('a task result opens Task Detail', async () => {
  const { navigation, taskIds } = await searchFor('walls');

  await pressButton('Paint walls');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TaskDetail',
    params: { taskId: taskIds['Paint walls'] },
  });
});

test('a project result opens the project', async () => {
  const { navigation, projectId } = await searchFor('kuche');

  await pressButton('Küche');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Project', params: { projectId } });
});

test('a suggested tag searches for its tasks', async () => {
  await searchFor('');

  await pressButton('Weekend');

  expect(screen.getByText('Paint walls')).toBeOnTheScreen();
});

test('a search without results says what to try', async () => {
  await searchFor('submarine');

  expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen();
});

test('Clear search returns to the prompt', async () => {
  await searchFor('paint');

  await pressButton('Clear search');

  expect(screen.getByText('Find anything')).toBeOnTheScreen();
});
