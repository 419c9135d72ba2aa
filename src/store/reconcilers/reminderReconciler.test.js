import { createDevice } from '../../../test/helpers/device';
import {
  advanceToMinute,
  getInstantAfter,
  listScheduledMinutes,
  reconcile,
  startReconciledDevice,
} from '../../../test/helpers/reminders';
import { completeTask } from '../actions/completionActions';
import { deleteProject } from '../actions/projectActions';
import { setReminderLeadMinutes } from '../actions/reminderActions';
import { signOut } from '../actions/sessionActions';
import { updateTask } from '../actions/taskActions';
import { selectDeviceState } from '../slices/deviceSlice';

const PAINT = { title: 'Paint', dueAt: getInstantAfter(90) };
const SAND = { title: 'Sand', dueAt: getInstantAfter(300) };

const listTitles = (reminders) => reminders.map(({ title }) => title);

describe('40 dated tasks', () => {
  const tasks = Array.from({ length: 40 }, (_value, index) => ({
    title: `Task ${index}`,
    dueAt: getInstantAfter(120 * (index + 1)),
  }));
  const listHourlyMinutes = (firstHour) =>
    Array.from({ length: 60 }, (_value, index) => 60 * (firstHour + index));

  test('schedule the earliest 60 reminders', async () => {
    const { notifier } = await startReconciledDevice({ tasks });
    expect(listScheduledMinutes(notifier)).toEqual(listHourlyMinutes(1));
  });

  test('refill after some are delivered', async () => {
    const { device, notifier } = await startReconciledDevice({ tasks });
    advanceToMinute(device, 600);
    await reconcile(device);
    expect(listScheduledMinutes(notifier)).toEqual(listHourlyMinutes(11));
  });
});

describe('only what differs is touched', () => {
  test('after a restart', async () => {
    const { device, notifier } = await startReconciledDevice({ tasks: [PAINT, SAND] });
    notifier.calls.length = 0;
    device.terminate();
    device.start();
    await reconcile(device);
    expect(notifier.calls).toEqual([]);
  });

  test('after a change of title', async () => {
    const { device, notifier, taskIds } = await startReconciledDevice({ tasks: [PAINT, SAND] });
    notifier.calls.length = 0;
    device.dispatch(updateTask(taskIds.Paint, { title: 'Varnish' }));
    await reconcile(device);

    expect(notifier.calls.map(({ taskId }) => taskId)).toEqual([taskIds.Paint, taskIds.Paint]);
    expect(listTitles(notifier.listScheduled())).toEqual(['Varnish', 'Varnish', 'Sand', 'Sand']);
  });

  test('after a change of the lead time', async () => {
    const { device, notifier } = await startReconciledDevice({ tasks: [PAINT] });
    notifier.calls.length = 0;
    device.dispatch(setReminderLeadMinutes(15));
    await reconcile(device);

    expect(notifier.calls.map(({ method }) => method)).toEqual(['cancel', 'schedule']);
    expect(listScheduledMinutes(notifier)).toEqual([75, 90]);
  });
});

test('a reminder drops its reason when the task is unblocked', async () => {
  const { device, notifier, taskIds } = await startReconciledDevice({
    tasks: ['Tape', PAINT],
    links: [['Tape', 'Paint']],
  });
  expect(notifier.listScheduled()[0].body).toContain('Waits for Tape');

  device.dispatch(completeTask(taskIds.Tape));
  await reconcile(device);

  expect(notifier.listScheduled()[0].body).toBe('Due today at 10:30 · Kitchen');
});

test('the scheduled ids are stored by task', async () => {
  const { device, notifier, taskIds } = await startReconciledDevice({ tasks: [PAINT] });
  expect(device.select(selectDeviceState).scheduledNotificationIds).toEqual({
    [taskIds.Paint]: notifier.listScheduled().map(({ id }) => id),
  });
});

test('reminders that the system lost are scheduled again', async () => {
  const { device, notifier, taskIds } = await startReconciledDevice({ tasks: [PAINT] });
  await notifier.cancel(taskIds.Paint);
  await reconcile(device);
  expect(listScheduledMinutes(notifier)).toEqual([30, 90]);
});

test('a reminder that the system is late with stays scheduled', async () => {
  const { device, notifier } = await startReconciledDevice({ tasks: [PAINT] });
  device.backend.clock.setTime(getInstantAfter(40));
  await reconcile(device);
  expect(listScheduledMinutes(notifier)).toEqual([30, 90]);
});

test('a completion synced from another device cancels its reminders', async () => {
  const { device, notifier, taskIds } = await startReconciledDevice({ tasks: [PAINT, SAND] });
  const otherDevice = await createDevice({ backend: device.backend });

  otherDevice.dispatch(completeTask(taskIds.Paint));
  await otherDevice.sync();
  await device.sync();
  await reconcile(device);

  expect(listTitles(notifier.listScheduled())).toEqual(['Sand', 'Sand']);
});

test('deleting a project cancels its reminders', async () => {
  const { device, notifier, projectId } = await startReconciledDevice({ tasks: [PAINT] });
  device.dispatch(deleteProject(projectId));
  await reconcile(device);
  expect(notifier.listScheduled()).toEqual([]);
});

test("completing a task dismisses its delivered reminders, and no other task's", async () => {
  const { device, notifier, taskIds } = await startReconciledDevice({ tasks: [PAINT, SAND] });
  advanceToMinute(device, 240);
  device.dispatch(completeTask(taskIds.Paint));
  await reconcile(device);
  expect(listTitles(await notifier.listDelivered())).toEqual(['Sand']);
});

test('signing out removes scheduled and delivered reminders', async () => {
  const { device, notifier } = await startReconciledDevice({ tasks: [PAINT, SAND] });
  advanceToMinute(device, 30);
  await device.dispatch(signOut());
  await reconcile(device);
  expect([...notifier.listScheduled(), ...(await notifier.listDelivered())]).toEqual([]);
});

test('reminders are scheduled once the permission is granted in the system settings', async () => {
  const { device, notifier } = await startReconciledDevice({ tasks: [PAINT] });
  notifier.setPermission('denied');
  await reconcile(device);
  expect(notifier.listScheduled()).toEqual([]);

  notifier.setPermission('granted');
  await reconcile(device);

  expect(listScheduledMinutes(notifier)).toEqual([30, 90]);
});
