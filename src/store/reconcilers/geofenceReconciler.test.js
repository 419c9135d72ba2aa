import { millisecondsInHour } from 'date-fns/constants';

import {
  changeAccessInSettings,
  createLocatedDevice,
  createPlaceTask,
  getPositionAt,
  SHOP,
  waitForLocation,
} from '../../../test/helpers/places';
import { listActionableTitles } from '../../../test/helpers/plan';
import { completeTask } from '../actions/completionActions';
import { updatePlace } from '../actions/placeActions';
import { signOut } from '../actions/sessionActions';
import { createBackgroundHandlers } from '../backgroundHandlers';
import { selectInsidePlaceIds } from '../slices/deviceSlice';

const SPACING_M = 1000;

/** Opens the app with `placeCount` places in a line north of the shop, each with an open task. */
async function openApp({ placeCount = 1, position = SHOP, access } = {}) {
  const device = await createLocatedDevice({ position, access });
  const entries = Array.from({ length: placeCount }, (_, index) =>
    createPlaceTask(device, `Task ${index}`, { ...SHOP, ...getPositionAt(index * SPACING_M) }),
  );
  device.start();
  await waitForLocation(device);

  const { location, widget } = device.services;
  const placeIds = entries.map(({ placeId }) => placeId);
  return {
    device,
    location,
    placeIds,
    taskIds: entries.map(({ taskId }) => taskId),
    listRegisteredIds: () => new Set(location.geofences.map(({ id }) => id)),
    listWidgetTitles: () => widget.getSnapshot().tasks.map(({ title }) => title),
  };
}

/** Returns the handlers of a new process that the system starts without a view. */
function relaunchInBackground(device) {
  device.terminate();
  device.backend.clock.advance(millisecondsInHour);
  return createBackgroundHandlers(device.store);
}

describe('with 25 places', () => {
  test('the nearest 20 are registered', async () => {
    const { listRegisteredIds, placeIds } = await openApp({ placeCount: 25 });
    expect(listRegisteredIds()).toEqual(new Set(placeIds.slice(0, 20)));
  });

  test('they are chosen again as the person moves', async () => {
    const { device, location, listRegisteredIds, placeIds } = await openApp({ placeCount: 25 });
    location.setPosition(getPositionAt(30 * SPACING_M));
    await waitForLocation(device);
    expect(listRegisteredIds()).toEqual(new Set(placeIds.slice(5)));
  });

  test('they are chosen again at a geofence event with the app closed', async () => {
    const { device, listRegisteredIds, placeIds } = await openApp({ placeCount: 25 });
    await relaunchInBackground(device).onGeofenceEvent({ type: 'enter', placeId: placeIds[19] });
    expect(listRegisteredIds()).toEqual(new Set(placeIds.slice(5)));
  });

  test('they are chosen again at a background refresh', async () => {
    const { device, location, listRegisteredIds, placeIds } = await openApp({ placeCount: 25 });
    const handlers = relaunchInBackground(device);
    location.setPosition(getPositionAt(30 * SPACING_M));
    await handlers.onRefresh();
    expect(listRegisteredIds()).toEqual(new Set(placeIds.slice(5)));
  });

  test('the initial events of a launch change nothing', async () => {
    const { device, location, placeIds } = await openApp({ placeCount: 25 });
    const { registrationCount, fixRequestCount } = location;
    const handlers = relaunchInBackground(device);

    for (const { id } of location.geofences) {
      await handlers.onGeofenceEvent({ type: id === placeIds[0] ? 'enter' : 'exit', placeId: id });
    }

    expect(location).toMatchObject({ registrationCount, fixRequestCount });
    expect(listActionableTitles(device)).toEqual(['Task 0']);
  });
});

describe('registration', () => {
  test('leaves out a place without open tasks', async () => {
    const { device, listRegisteredIds, placeIds, taskIds } = await openApp({ placeCount: 2 });
    device.dispatch(completeTask(taskIds[0]));
    await waitForLocation(device);
    expect(listRegisteredIds()).toEqual(new Set([placeIds[1]]));
  });

  test('follows a changed radius', async () => {
    const { device, location, placeIds } = await openApp();
    device.dispatch(updatePlace(placeIds[0], { radiusM: 400 }));
    await waitForLocation(device);
    expect(location.geofences).toMatchObject([{ radiusM: 400 }]);
  });

  test('needs the "always" permission', async () => {
    const { location } = await openApp({ access: 'whileInUse' });
    expect(location.registrationCount).toBe(0);
  });

  test('is repeated after location was switched off, which drops geofences on Android', async () => {
    const { device, location } = await openApp();
    await changeAccessInSettings(device, 'disabled');
    await changeAccessInSettings(device, 'always');
    expect([location.registrationCount, location.geofences.length]).toEqual([3, 1]);
  });

  test('is cleared by sign-out, with the places that the device is in', async () => {
    const { device, location } = await openApp();
    await device.dispatch(signOut());
    await waitForLocation(device);
    expect([location.geofences, device.select(selectInsidePlaceIds)]).toEqual([[], []]);
  });
});

describe('with no view mounted', () => {
  test('entering a place adds its task to the widget', async () => {
    const { device, listWidgetTitles, placeIds } = await openApp({ position: getPositionAt(500) });
    await relaunchInBackground(device).onGeofenceEvent({ type: 'enter', placeId: placeIds[0] });
    expect(listWidgetTitles()).toEqual(['Task 0']);
  });

  test('leaving a place removes its task from the widget', async () => {
    const { device, listWidgetTitles, placeIds } = await openApp();
    await relaunchInBackground(device).onGeofenceEvent({ type: 'exit', placeId: placeIds[0] });
    expect(listWidgetTitles()).toEqual([]);
  });

  test('a refresh without a fix keeps what the geofences reported', async () => {
    const { device, location, listWidgetTitles } = await openApp();
    const handlers = relaunchInBackground(device);
    location.setPosition(null);
    await handlers.onRefresh();
    expect(listWidgetTitles()).toEqual(['Task 0']);
  });

  test('a refresh without geofences no longer trusts the last fix', async () => {
    const { device, listWidgetTitles } = await openApp({ access: 'whileInUse' });
    await relaunchInBackground(device).onRefresh();
    expect(listWidgetTitles()).toEqual([]);
  });
});

test('an open app prefers its fix to an exit event', async () => {
  const { device, placeIds } = await openApp();
  const handlers = createBackgroundHandlers(device.store);
  await handlers.onGeofenceEvent({ type: 'exit', placeId: placeIds[0] });
  expect(listActionableTitles(device)).toEqual(['Task 0']);
});
