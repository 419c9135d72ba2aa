import { millisecondsInHour } from 'date-fns/constants';

import { createDevice } from '../../../test/helpers/device';
import {
  changeAccessInSettings,
  createLocatedDevice,
  createPlaceTask,
  getPositionAt,
  SHOP,
  waitForLocation,
} from '../../../test/helpers/places';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import { UNSET_POSITION } from '../../domain/places';
import { completeTask } from '../actions/completionActions';
import { createPlace, deletePlace, updatePlace } from '../actions/placeActions';
import { selectHiddenTasksProblem } from '../selectors/placeSelectors';

async function openApp(device) {
  device.start();
  await waitForLocation(device);
}

async function openEmptyApp(options) {
  const device = await createLocatedDevice(options);
  await openApp(device);
  return device;
}

async function openAppWithPlaceTask(options) {
  const device = await createLocatedDevice(options);
  const ids = createPlaceTask(device);
  await openApp(device);
  return { device, location: device.services.location, ...ids };
}

const isTaskListed = (device) => listActionableTitles(device).includes('Buy paint');
const getNoteState = (device) => [isTaskListed(device), device.select(selectHiddenTasksProblem)];

describe('with a radius of 100 m', () => {
  test('fixes at 90, 115 and 95 m keep the task listed, and one at 300 m hides it', async () => {
    const { device, location } = await openAppWithPlaceTask();
    const results = [90, 115, 95, 300].map((distanceM) => {
      location.setPosition(getPositionAt(distanceM, { accuracyM: 40 }));
      return isTaskListed(device);
    });
    expect(results).toEqual([true, true, true, false]);
  });

  test.each([
    ['115 m away', getPositionAt(115, { accuracyM: 40 })],
    ['that is accurate to 2 km', getPositionAt(20, { accuracyM: 2000 })],
  ])('a first fix %s does not list the task', async (_description, position) => {
    const { device } = await openAppWithPlaceTask({ position });
    expect(isTaskListed(device)).toBe(false);
  });
});

describe('without the "always" permission', () => {
  test('opening the app checks the location', async () => {
    const { device, location } = await openAppWithPlaceTask({
      access: 'whileInUse',
      position: SHOP,
    });
    device.terminate();
    location.setPosition(getPositionAt(300));
    await openApp(device);
    expect(getNoteState(device)).toEqual([false, null]);
  });

  test('the open app notices an arrival', async () => {
    const { device, location } = await openAppWithPlaceTask({
      access: 'whileInUse',
      position: getPositionAt(300),
    });
    location.setPosition(SHOP);
    expect(isTaskListed(device)).toBe(true);
  });
});

describe('while the person stands still', () => {
  test('a place that is created here lists its task', async () => {
    const device = await openEmptyApp({ position: SHOP });
    createPlaceTask(device);
    await waitForLocation(device);
    expect(isTaskListed(device)).toBe(true);
  });

  test('a place that syncs an hour after the last fix lists its task', async () => {
    const device = await createLocatedDevice({ position: SHOP });
    createPlaceTask(device, 'Return book', { ...SHOP, ...getPositionAt(5000) });
    await openApp(device);
    device.backend.clock.advance(millisecondsInHour);
    const otherDevice = await createDevice({ backend: device.backend });
    createPlaceTask(otherDevice);

    await otherDevice.sync();
    await device.sync();
    await waitForLocation(device);

    expect(listActionableTitles(device)).toEqual(['Buy paint']);
  });

  test('moving the place away hides its task', async () => {
    const { device, placeId } = await openAppWithPlaceTask({ position: SHOP });
    device.dispatch(updatePlace(placeId, getPositionAt(5000)));
    expect(isTaskListed(device)).toBe(false);
  });

  test('deleting the place lists its task', async () => {
    const { device, placeId } = await openAppWithPlaceTask({ position: getPositionAt(300) });
    device.dispatch(deletePlace({ id: placeId, name: SHOP.name }));
    expect(isTaskListed(device)).toBe(true);
  });
});

describe('place tasks are hidden, with a reason,', () => {
  test.each(['denied', 'approximate', 'disabled'])('when the access becomes %s', async (access) => {
    const { device } = await openAppWithPlaceTask({ position: SHOP });
    await changeAccessInSettings(device, access);
    expect(getNoteState(device)).toEqual([false, access]);
  });

  test('when location is switched off while the app stays open', async () => {
    const { device, location } = await openAppWithPlaceTask({ position: SHOP });
    location.setAccess('disabled');
    await waitForLocation(device);
    expect(getNoteState(device)).toEqual([false, 'disabled']);
  });

  test('when the only fix is an hour old', async () => {
    const position = getPositionAt(0, { age: millisecondsInHour });
    const { device } = await openAppWithPlaceTask({ position });
    expect(getNoteState(device)).toEqual([false, 'noFix']);
  });

  test('when the signal is lost', async () => {
    const { device, location } = await openAppWithPlaceTask({ position: SHOP });
    location.setPosition(null);
    await waitForLocation(device);
    expect(getNoteState(device)).toEqual([false, 'noFix']);
  });

  test('until the permission is granted', async () => {
    const { device } = await openAppWithPlaceTask({ access: 'denied', position: SHOP });
    await changeAccessInSettings(device, 'whileInUse');
    expect(getNoteState(device)).toEqual([true, null]);
  });
});

describe('the location is not requested', () => {
  test('for someone whose tasks have no place with a position', async () => {
    const device = await openEmptyApp({ position: SHOP });
    const { location } = device.services;
    device.dispatch(createPlace(SHOP));
    createPlan(device, { tasks: ['Sand'] });
    createPlaceTask(device, 'Ask around', { ...SHOP, ...UNSET_POSITION });
    await waitForLocation(device);
    expect([location.fixRequestCount, location.isWatching()]).toEqual([0, false]);
  });

  test('after the last place task is completed', async () => {
    const { device, location, taskId } = await openAppWithPlaceTask({ position: SHOP });
    device.dispatch(completeTask(taskId));
    expect(location.isWatching()).toBe(false);
  });

  test('in the background', async () => {
    const { device, location } = await openAppWithPlaceTask({ position: SHOP });
    device.services.lifecycle.setForeground(false);
    expect(location.isWatching()).toBe(false);
  });

  test('after an unrelated edit', async () => {
    const { device, location } = await openAppWithPlaceTask({ position: SHOP });
    const { fixRequestCount } = location;
    device.backend.clock.advance(millisecondsInHour);
    createPlan(device, { tasks: ['Sand'] });
    await waitForLocation(device);
    expect(location.fixRequestCount).toBe(fixRequestCount);
  });
});
