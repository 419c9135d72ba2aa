import {
  advanceToMinute,
  getInstantAfter,
  listScheduledMinutes,
  reconcile,
  startReconciledDevice,
} from '../../../test/helpers/reminders';
import { selectTask } from '../selectors/recordSelectors';
import { selectReminderSnoozes } from '../selectors/reminderSelectors';
import { selectRequestedRoute } from '../slices/navigationSlice';
import { selectNotice } from '../slices/noticeSlice';
import { completeTask } from './completionActions';
import { createDependency } from './dependencyActions';
import { changeNotificationPermission, claimNotificationOffer } from './reminderActions';

const MINUTES_PER_DAY = 1440;
const DAILY = { freq: 'daily', interval: 1, byWeekday: null, until: null };

/** Delivers the 09:30 reminder of a task that is due at 10:30. */
async function deliverReminder(fields) {
  const tasks = [{ title: 'Paint', dueAt: getInstantAfter(90), ...fields }, 'Sand'];
  const { device, taskIds, ...services } = await startReconciledDevice({ tasks });
  const [reminder] = advanceToMinute(device, 30);
  const getTask = () => device.select(selectTask, taskIds.Paint);
  const taskRoute = { name: 'TaskDetail', params: { taskId: taskIds.Paint } };
  return { device, ...services, taskIds, reminder, getTask, taskRoute };
}

describe('a tap', () => {
  test('opens the task', async () => {
    const { device, notifier, reminder, taskRoute } = await deliverReminder();
    notifier.respond(reminder, 'open');
    expect(device.select(selectRequestedRoute)).toEqual(taskRoute);
  });

  test('opens the task from a cold start', async () => {
    const { device, notifier, reminder, taskRoute } = await deliverReminder();
    device.terminate();
    notifier.respond(reminder, 'open');
    device.start();
    expect(device.select(selectRequestedRoute)).toEqual(taskRoute);
  });
});

describe('Done', () => {
  test('completes the task from a cold start', async () => {
    const { device, notifier, reminder, getTask } = await deliverReminder();
    device.terminate();
    notifier.respond(reminder, 'complete');
    device.start();
    expect(getTask().status).toBe('done');
  });

  test('never completes a later occurrence than the one that it was shown for', async () => {
    const { device, notifier, reminder, getTask } = await deliverReminder({
      recurrence: { ...DAILY, anchor: '2027-01-11T10:30' },
    });
    device.dispatch(completeTask(reminder.taskId));
    advanceToMinute(device, 35);

    notifier.respond(reminder, 'complete');

    expect(getTask().dueAt).toBe(getInstantAfter(90 + MINUTES_PER_DAY));
    expect(device.select(selectNotice).message).toContain('out of date');
  });

  test('opens a task that has become blocked, without completing it', async () => {
    const { device, notifier, reminder, taskIds, getTask, taskRoute } = await deliverReminder();
    device.dispatch(createDependency(taskIds.Sand, taskIds.Paint));
    notifier.respond(reminder, 'complete');
    expect([getTask().status, device.select(selectRequestedRoute)]).toEqual(['open', taskRoute]);
  });

  test('leads to the Paywall after the trial', async () => {
    const { device, notifier, reminder, getTask } = await deliverReminder();
    advanceToMinute(device, 15 * MINUTES_PER_DAY);
    notifier.respond(reminder, 'complete');
    expect([getTask().status, device.select(selectRequestedRoute).name]).toEqual([
      'open',
      'Paywall',
    ]);
  });
});

describe('Snooze', () => {
  async function snoozeReminder() {
    const context = await deliverReminder();
    context.notifier.respond(context.reminder, 'snooze');
    await reconcile(context.device);
    return context;
  }

  test('reminds again after 15 minutes, and keeps the reminder at the due time', async () => {
    const { notifier } = await snoozeReminder();
    expect(listScheduledMinutes(notifier)).toEqual([45, 90]);
  });

  test('says when it reminds again', async () => {
    const { device } = await snoozeReminder();
    expect(device.select(selectNotice).message).toBe('Snoozed until 09:45.');
  });

  test('survives a restart', async () => {
    const { device, notifier } = await snoozeReminder();
    device.terminate();
    device.start();
    await reconcile(device);
    expect(listScheduledMinutes(notifier)).toEqual([45, 90]);
  });

  test('ends with completion', async () => {
    const { device, notifier, reminder } = await snoozeReminder();
    device.dispatch(completeTask(reminder.taskId));
    await reconcile(device);
    expect([...notifier.listScheduled(), ...device.select(selectReminderSnoozes)]).toEqual([]);
  });
});

describe('the permission', () => {
  async function startWithPermission(permission) {
    const context = await deliverReminder();
    context.notifier.setPermission(permission);
    await reconcile(context.device);
    return context;
  }

  test('is offered only once, also across a restart', async () => {
    const { device } = await startWithPermission('undetermined');
    const isFirstClaimed = await device.dispatch(claimNotificationOffer());
    device.terminate();
    device.start();
    expect([isFirstClaimed, await device.dispatch(claimNotificationOffer())]).toEqual([
      true,
      false,
    ]);
  });

  test.each(['granted', 'denied'])('is not offered when it is %s', async (permission) => {
    const { device } = await startWithPermission(permission);
    expect(await device.dispatch(claimNotificationOffer())).toBe(false);
  });

  test('schedules the reminders as soon as it is granted', async () => {
    const { device, notifier } = await startWithPermission('undetermined');
    await device.dispatch(changeNotificationPermission());
    expect(listScheduledMinutes(notifier)).toEqual([90]);
  });
});
