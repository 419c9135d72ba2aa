import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice } from '../../../test/helpers/device';
import { enterText, openTab, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { selectProjects } from '../../store/selectors/recordSelectors';

async function renderProjects() {
  const device = await createDevice();
  createPlan(device, {
    name: 'Kitchen',
    tasks: ['Measure', 'Order'],
    links: [['Measure', 'Order']],
  });
  const navigation = await renderApp(device);
  await openTab('Projects');
  return { device, navigation };
}

function listProjectNames(device) {
  return device.select(selectProjects).map(({ name }) => name);
}

async function pressSwipeAction(label) {
  await act(async () => fireEvent.press(screen.getByText(label, { includeHiddenElements: true })));
}

test('a card shows its open and ready counts and the next task', async () => {
  await renderProjects();

  expect(screen.getByRole('button', { name: /Kitchen/ })).toHaveTextContent(
    /2 open · 1 ready.*Next: Measure/,
  );
});

test('a new project opens', async () => {
  const { device, navigation } = await renderProjects();
  await pressButton('Add a project');
  await enterText('Name', '  Trip ');

  await pressButton('Create project');

  const project = device.select(selectProjects).find(({ name }) => name === 'Trip');
  expect(navigation.getCurrentRoute().params).toEqual({ projectId: project.id });
});

test('an overlong name stays in its field with a message', async () => {
  await renderProjects();
  await pressButton('Add a project');
  await enterText('Name', 'x'.repeat(81));

  await pressButton('Create project');

  expect(screen.getByText('Use at most 80 characters. This has 81.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(81));
});

test('a name stays in its field when the save fails', async () => {
  const { device } = await renderProjects();
  await pressButton('Add a project');
  await enterText('Name', 'Trip');
  device.services.database.setWritable(false);

  await pressButton('Create project');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trip');
});

test('Rename changes the name', async () => {
  const { device } = await renderProjects();
  await pressSwipeAction('Rename');
  await enterText('Name', 'New kitchen');

  await pressButton('Save');

  expect(listProjectNames(device)).toEqual(['New kitchen']);
});

test('a confirmed delete removes the project', async () => {
  const { device } = await renderProjects();
  await pressSwipeAction('Delete');

  await pressButton('Delete project');

  expect(listProjectNames(device)).toEqual([]);
});

test('a cancelled delete keeps the project', async () => {
  const { device } = await renderProjects();
  await pressSwipeAction('Delete');

  await pressButton('Cancel');

  expect(listProjectNames(device)).toEqual(['Kitchen']);
});
