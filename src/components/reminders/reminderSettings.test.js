import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createDevice, START_TIME } from '../../../test/helpers/device';
import { openTab, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { getInstantAfter, listScheduledMinutes } from '../../../test/helpers/reminders';
import { renderApp } from '../../../test/helpers/renderApp';

const BANNER_TEXT = /Notifications are off/;
const DATED_TASKS = [{ title: 'Paint', dueAt: getInstantAfter(90) }];

async function openSettings({ permission = 'granted', tasks = DATED_TASKS, prepareDevice } = {}) {
  const device = await createDevice();
  device.services.notifier.setPermission(permission);
  createPlan(device, { tasks });
  await device.sync();
  prepareDevice?.(device);
  await renderApp(device);
  await openTab('Settings');
  return device.services;
}

test('choosing a lead time moves the reminder', async () => {
  const { notifier } = await openSettings();

  await pressButton(/Remind me/);
  await pressButton('15 minutes before');

  await waitFor(() => expect(listScheduledMinutes(notifier)).toEqual([75, 90]));
});

test('after the trial, the lead time leads to the Paywall', async () => {
  await openSettings({
    prepareDevice: ({ backend }) => backend.clock.setTime(addDays(START_TIME, 15)),
  });

  await pressButton(/Remind me/);

  expect(await screen.findByText(/You can still view, print and export/)).toBeOnTheScreen();
});

test('when notifications are denied, the banner opens the system settings', async () => {
  const { links } = await openSettings({ permission: 'denied' });

  await pressButton(BANNER_TEXT);

  expect(links.settingsOpenCount).toBe(1);
});

test('the banner goes when the user returns with the permission granted', async () => {
  const { lifecycle, notifier } = await openSettings({ permission: 'denied' });

  await act(async () => lifecycle.setForeground(false));
  notifier.setPermission('granted');
  await act(async () => lifecycle.setForeground(true));

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('with due dates and no answer yet, the banner shows the system prompt', async () => {
  const { notifier } = await openSettings({ permission: 'undetermined' });

  await pressButton(BANNER_TEXT);

  expect(notifier.promptCount).toBe(1);
});

test('without a due date, an unanswered permission shows no banner', async () => {
  await openSettings({ permission: 'undetermined', tasks: ['Paint'] });

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('where exact alarms need a permission, a row opens its setting', async () => {
  const { notifier } = await openSettings({
    prepareDevice({ services }) {
      services.notifier.hasExactAlarmSetting = true;
    },
  });

  await pressButton(/On-time reminders/);

  expect(notifier.exactAlarmSettingsOpenCount).toBe(1);
});
