import { createDevice, START_TIME } from '../../test/helpers/device';
import { createPlan } from '../../test/helpers/plan';
import {
  advanceToMinute,
  getInstantAfter,
  listScheduledMinutes,
  reconcile,
  startReconciledDevice,
} from '../../test/helpers/reminders';
import { createPlace } from './actions/placeActions';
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

describe('with no view mounted, a task at a place', () => {
  const SHOP = { name: 'Hardware store', lat: 52.52, lng: 13.405, radiusM: 150 };

  async function launchAwayFromShop() {
    const { device, taskIds, ...services } = await startReconciledDevice({ tasks: ['Buy paint'] });
    const placeId = device.dispatch(createPlace(SHOP, taskIds['Buy paint']));
    await reconcile(device);
    device.terminate();
    return { ...services, placeId, handlers: createBackgroundHandlers(device.store) };
  }

  test('joins the widget on an enter event', async () => {
    const { handlers, placeId, widget } = await launchAwayFromShop();
    await handlers.onGeofenceEvent({ type: 'enter', placeId });
    expect(listTitles(widget.getSnapshot())).toEqual(['Buy paint']);
  });

  test('leaves the widget on an exit event', async () => {
    const { handlers, placeId, widget } = await launchAwayFromShop();
    await handlers.onGeofenceEvent({ type: 'enter', placeId });
    await handlers.onGeofenceEvent({ type: 'exit', placeId });
    expect(listTitles(widget.getSnapshot())).toEqual([]);
  });

  test('joins the widget when a background refresh finds the device there', async () => {
    const { handlers, location, widget } = await launchAwayFromShop();
    location.setPosition(SHOP);
    await handlers.onRefresh();
    expect(listTitles(widget.getSnapshot())).toEqual(['Buy paint']);
  });
});

test('the snapshot for a redraw includes a task whose start time has come', async () => {
  const { handlers } = await launchInBackground({
    tasks: [{ title: 'Paint', startAt: getInstantAfter(60) }],
  });
  expect(listTitles(await handlers.loadWidgetSnapshot())).toEqual(['Paint']);
});
