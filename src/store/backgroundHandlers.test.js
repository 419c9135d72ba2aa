import { createDevice, START_TIME } from '../../test/helpers/device';
import { createPlan } from '../../test/helpers/plan';
import {
  advanceToMinute,
  getInstantAfter,
  listScheduledMinutes,
  startReconciledDevice,
} from '../../test/helpers/reminders';
import { createBackgroundHandlers } from './backgroundHandlers';

/** A new process that the system starts without a view, two hours after the app was last open. */
async function launchInBackground(plan = { tasks: ['Sand'] }) {
  const context = await startReconciledDevice(plan);
  context.device.terminate();
  advanceToMinute(context.device, 120);
  return { ...context, handlers: createBackgroundHandlers(context.device.store) };
}

const listTitles = ({ tasks }) => tasks.map(({ title }) => title);
const getUpdateMinute = ({ updatedAt }) => Math.floor((updatedAt - START_TIME) / 60_000);

describe('a background refresh', () => {
  test("brings another device's task to the reminders and the widget", async () => {
    const { device, handlers, notifier, widget } = await launchInBackground();
    const otherDevice = await createDevice({ backend: device.backend });
    createPlan(otherDevice, { tasks: [{ title: 'Paint', dueAt: getInstantAfter(300) }] });
    await otherDevice.sync();

    await handlers.onRefresh();

    expect(listScheduledMinutes(notifier)).toEqual([240, 300]);
    expect(listTitles(widget.getSnapshot())).toEqual(['Paint', 'Sand']);
  });

  test("renews the widget's time", async () => {
    const { handlers, widget } = await launchInBackground();
    await handlers.onRefresh();
    expect(getUpdateMinute(widget.getSnapshot())).toBe(120);
  });

  test('leaves the widget stale when it cannot sync', async () => {
    const { connectivity, handlers, widget } = await launchInBackground();
    connectivity.setOnline(false);
    await handlers.onRefresh();
    expect(getUpdateMinute(widget.getSnapshot())).toBe(0);
  });
});

test('the snapshot for a redraw includes a task whose start time has come', async () => {
  const { handlers } = await launchInBackground({
    tasks: [{ title: 'Paint', startAt: getInstantAfter(60) }],
  });
  expect(listTitles(await handlers.loadWidgetSnapshot())).toEqual(['Paint']);
});
