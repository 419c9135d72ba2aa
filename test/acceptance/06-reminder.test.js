import { screen, waitFor } from '@testing-library/react-native';

import { createDevice } from '../helpers/device';
import { pickDate } from '../helpers/datePicker';
import { pressButton } from '../helpers/interactions';
import { createPlan } from '../helpers/plan';
import { listScheduledMinutes } from '../helpers/reminders';
import { renderApp } from '../helpers/renderApp';

async function openTask(permission = 'granted') {
  const device = await createDevice();
  device.services.notifier.setPermission(permission);
  const { taskIds } = createPlan(device, { tasks: ['Paint the walls'] });
  await renderApp(device, 'TaskDetail', { taskId: taskIds['Paint the walls'] });
  return device.services.notifier;
}

/** It is 09:00, and the account has the default lead time of 60 minutes. */
async function setDueIn90Minutes() {
  await pressButton(/^Due/);
  await pickDate('Time', '2027-01-11T10:30');
  await pressButton('Save');
}

test('a task due in 90 minutes gets a notification in 30 minutes, and one when it is due', async () => {
  const notifier = await openTask();

  await setDueIn90Minutes();

  await waitFor(() => expect(listScheduledMinutes(notifier)).toEqual([30, 90]));
});

test('completing the task cancels its notifications', async () => {
  const notifier = await openTask();
  await setDueIn90Minutes();
  await waitFor(() => expect(notifier.listScheduled()).toHaveLength(2));

  await pressButton('Mark as done');

  await waitFor(() => expect(notifier.listScheduled()).toEqual([]));
});

test('the first due date explains notifications before the system prompt', async () => {
  const notifier = await openTask('undetermined');
  await setDueIn90Minutes();
  expect(await screen.findByText('Want a reminder?')).toBeOnTheScreen();
  expect(notifier.promptCount).toBe(0);

  await pressButton('Turn on reminders');

  await waitFor(() => expect(listScheduledMinutes(notifier)).toEqual([30, 90]));
});

test('"Not now" shows no system prompt', async () => {
  const notifier = await openTask('undetermined');
  await setDueIn90Minutes();

  await pressButton('Not now');

  expect(notifier.promptCount).toBe(0);
});
