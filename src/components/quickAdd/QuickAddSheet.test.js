import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice } from '../../../test/helpers/device';
import { enterText, pressButton } from '../../../test/helpers/interactions';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { selectTags } from '../../store/selectors/recordSelectors';
import { selectProjectView } from '../../store/selectors/viewSelectors';

async function openQuickAdd() {
  const device = await createDevice();
  const trip = createPlan(device, { name: 'Trip' });
  const house = createPlan(device, { name: 'House' });
  await renderApp(device);
  await pressButton('Add a task');
  const getGraph = ({ projectId } = house) => device.select(selectProjectView, projectId).graph;
  return { device, getGraph, trip };
}

async function submitTitle(text) {
  await enterText('Task title', text);
  await act(async () => fireEvent(screen.getByLabelText('Task title'), 'submitEditing'));
}

test('a date and a hashtag set the due date and a new tag', async () => {
  const { device, getGraph } = await openQuickAdd();

  await submitTitle('Call plumber tomorrow 9am #house');

  const tag = device.select(selectTags).find(({ name }) => name === 'house');
  expect(getGraph().tasks).toMatchObject([
    { title: 'Call plumber', dueAt: '2027-01-12T08:00:00.000Z', tagIds: [tag.id] },
  ]);
});

test('a tap on a chip turns it back into text', async () => {
  const { getGraph } = await openQuickAdd();
  await enterText('Task title', 'Plan for tomorrow');

  await pressButton('Tomorrow 18:00');
  await pressButton('Add task');

  expect(getGraph().tasks).toMatchObject([{ title: 'Plan for tomorrow', dueAt: null }]);
});

test('one switch turns ten titles into a chain', async () => {
  const { device, getGraph } = await openQuickAdd();
  fireEvent.press(screen.getByRole('switch', { name: 'Chain each after the last' }));

  for (const letter of 'ABCDEFGHIJ') await submitTitle(`Step ${letter}`);

  expect(getGraph().dependencies).toHaveLength(9);
  expect(listActionableTitles(device)).toEqual(['Step A']);
});

test('the task goes to the chosen project', async () => {
  const { getGraph, trip } = await openQuickAdd();

  await pressButton('Trip');
  await submitTitle('Pack');

  expect(getGraph(trip).tasks).toMatchObject([{ title: 'Pack' }]);
});

test('a title of 201 emoji is refused at the field and stays there', async () => {
  await openQuickAdd();

  await submitTitle('😀'.repeat(201));

  expect(screen.getByText('Use at most 200 characters. This has 201.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Task title')).toHaveDisplayValue('😀'.repeat(201));
});

test('closing with typed text asks first', async () => {
  await openQuickAdd();
  await enterText('Task title', 'Pack');

  await pressButton('Done');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Task title')).toHaveDisplayValue('Pack');
});

test.each([
  ['In parallel', ['Invite', 'Bake']],
  ['In order', ['Invite']],
])('an outline pasted "%s" starts with %j', async (choice, expectedTitles) => {
  const { device } = await openQuickAdd();
  await enterText('Task title', '- Party\n  - Invite\n  - Bake');

  await pressButton(choice);
  await pressButton('Add 3 tasks');

  expect(listActionableTitles(device)).toEqual(expectedTitles);
});

test('a template opens as a new project', async () => {
  const device = await createDevice();
  const navigation = await renderApp(device);

  await pressButton('Start from a template');
  await pressButton(/A trip/);

  const { projectId } = navigation.getCurrentRoute().params;
  expect(device.select(selectProjectView, projectId).project.name).toBe('A trip');
});
