import { START_TIME } from '../../../test/helpers/device';
import {
  advanceToMinute,
  getInstantAfter,
  reconcile,
  startReconciledDevice,
} from '../../../test/helpers/reminders';
import { PALETTE } from '../../domain/colors';
import { completeTask } from '../actions/completionActions';
import { signOut } from '../actions/sessionActions';
import { updateTask } from '../actions/taskActions';

const PLAN = {
  tasks: ['Sand', 'Paint', { title: 'Measure', dueAt: getInstantAfter(90) }],
  links: [['Sand', 'Paint']],
};

test('the snapshot lists the actionable tasks, most urgent first', async () => {
  const { widget, taskIds } = await startReconciledDevice(PLAN);
  const color = PALETTE[0].value;
  expect(widget.getSnapshot().tasks).toEqual([
    { taskId: taskIds.Measure, title: 'Measure', dueAt: getInstantAfter(90), color },
    { taskId: taskIds.Sand, title: 'Sand', dueAt: null, color },
  ]);
});

test('a completion updates the widget', async () => {
  const { device, widget, taskIds } = await startReconciledDevice(PLAN);
  device.dispatch(completeTask(taskIds.Sand));
  await reconcile(device);
  expect(widget.getSnapshot().tasks.map(({ title }) => title)).toEqual(['Measure', 'Paint']);
});

test('a change that the widget does not show leaves it alone', async () => {
  const { device, widget, taskIds } = await startReconciledDevice(PLAN);
  const { updateCount } = widget;
  device.dispatch(updateTask(taskIds.Sand, { notes: 'Fine grit' }));
  await reconcile(device);
  expect(widget.updateCount).toBe(updateCount);
});

test('the snapshot does not become stale while the app is open', async () => {
  const { device, widget } = await startReconciledDevice(PLAN);
  advanceToMinute(device, 20);
  await reconcile(device);
  expect(widget.getSnapshot().updatedAt).toBeGreaterThanOrEqual(START_TIME + 20 * 60_000);
});

test('a failed update is tried again', async () => {
  const { device, widget, taskIds } = await startReconciledDevice(PLAN);
  jest.spyOn(widget, 'update').mockRejectedValueOnce(new Error('The widget is unavailable'));
  device.dispatch(completeTask(taskIds.Measure));
  await reconcile(device);
  await reconcile(device);
  expect(widget.getSnapshot().taskCount).toBe(1);
});

test('signing out clears the widget', async () => {
  const { device, widget } = await startReconciledDevice(PLAN);
  await device.dispatch(signOut());
  await reconcile(device);
  expect(widget.getSnapshot()).toMatchObject({ isSignedIn: false, tasks: [] });
});
