import { reconcileDevice } from '../../src/store/actions/appActions';
import { createPlace } from '../../src/store/actions/placeActions';
import { createDevice } from './device';
import { createPlan } from './plan';

const METERS_PER_DEGREE = 111_195;

export const SHOP = { name: 'Shop', lat: 52.5, lng: 13.4, radiusM: 100 };

/** The position `distanceM` north of the shop. `fixFields` are `accuracyM` and `age`. */
export function getPositionAt(distanceM, fixFields) {
  return { lat: SHOP.lat + distanceM / METERS_PER_DEGREE, lng: SHOP.lng, ...fixFields };
}

/** Creates a place with one open task, in a project of its own. */
export function createPlaceTask(device, title = 'Buy paint', place = SHOP) {
  const placeId = device.dispatch(createPlace(place));
  const { taskIds } = createPlan(device, { tasks: [{ title, placeId }] });
  return { placeId, taskId: taskIds[title] };
}

/** A device with the app closed. A `position` of null means no signal. */
export async function createLocatedDevice({ access = 'always', position = null, ...options } = {}) {
  const device = await createDevice(options);
  device.services.location.setAccess(access);
  device.services.location.setPosition(position);
  return device;
}

/** Resolves when pending fixes are applied, and geofences and the widget match the state. */
export async function waitForLocation(device) {
  await new Promise((resolve) => setTimeout(resolve));
  await device.dispatch(reconcileDevice());
}

/** Leaves the app, changes the system's setting, and returns. */
export async function changeAccessInSettings(device, access) {
  device.services.lifecycle.setForeground(false);
  device.services.location.setAccess(access);
  device.services.lifecycle.setForeground(true);
  await waitForLocation(device);
}
