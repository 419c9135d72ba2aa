import { act, fireEvent, screen } from '@testing-library/react-native';

import { getNodeAppearance, renderFlowchart, tapCanvas } from '../helpers/flowchart';
import { pressButton } from '../helpers/interactions';

async function toggleDelegated(title) {
  await tapCanvas(title);
  await pressButton(new RegExp(`^Details of ${title}`));
  const delegatedSwitch = await screen.findByRole('switch', { name: 'Delegated' });
  await act(async () => fireEvent.press(delegatedSwitch));
  await pressButton(/^Back/);
}

beforeEach(async () => {
  await renderFlowchart({ tasks: ['Get quotes', 'Measure'] });
  await toggleDelegated('Get quotes');
});

test('a delegated task has a dashed outline in the flowchart', () => {
  expect(getNodeAppearance('Get quotes')).toMatchObject({ isDashed: true, status: 'Delegated' });
  expect(getNodeAppearance('Measure').isDashed).toBe(false);
});

test('a delegated task leaves Actual Tasks', async () => {
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Complete Measure' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Complete Get quotes' })).toBeNull();
});

test('a task that is no longer delegated is ready again', async () => {
  await toggleDelegated('Get quotes');

  expect(getNodeAppearance('Get quotes')).toMatchObject({ isDashed: false, status: 'Ready' });
});
