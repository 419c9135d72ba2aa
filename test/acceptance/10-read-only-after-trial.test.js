import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createDevice, START_TIME } from '../helpers/device';
import { openTab, pressButton } from '../helpers/interactions';
import { createPlan } from '../helpers/plan';
import { renderApp } from '../helpers/renderApp';

async function renderAppAfterTrial() {
  const device = await createDevice();
  createPlan(device, { name: 'Kitchen', tasks: ['Measure the walls'] });
  await device.sync();
  device.backend.clock.setTime(addDays(START_TIME, 15));
  return renderApp(device);
}

test('15 days after the trial started, "+" opens the Paywall', async () => {
  await renderAppAfterTrial();
  await openTab('Projects');

  await pressButton('Add a project');

  expect(await screen.findByText(/You can still view, print and export/)).toBeOnTheScreen();
});

test('closing the Paywall returns to plans that can still be viewed', async () => {
  const navigation = await renderAppAfterTrial();
  await act(async () => navigation.navigate('Paywall'));

  await pressButton('Close');

  expect(await screen.findByText('Measure the walls')).toBeOnTheScreen();
  expect(screen.getByText(/Your plans are read-only/)).toBeOnTheScreen();
});
