import { addMinutes } from 'date-fns/addMinutes';

import { reconcileDevice } from '../../src/store/actions/appActions';
import { START_TIME, startDevice } from './device';
import { createPlan } from './plan';

/** The instant `minuteCount` minutes after the tests' start time, 09:00. */
export function getInstantAfter(minuteCount) {
  return addMinutes(START_TIME, minuteCount).toISOString();
}

export function reconcile(device) {
  return device.dispatch(reconcileDevice());
}

/** A device in the foreground whose reminders and widget already match the synced `plan`. */
export async function startReconciledDevice(plan, options) {
  const device = await startDevice(options);
  const ids = createPlan(device, plan);
  await device.sync();
  await reconcile(device);
  return { device, ...device.services, ...ids };
}

/** Moves the clock forward, and returns the reminders that the system delivers meanwhile. */
export function advanceToMinute(device, minuteCount) {
  device.backend.clock.setTime(getInstantAfter(minuteCount));
  return device.services.notifier.deliverUntil(device.backend.clock.now());
}

/** The times of the scheduled reminders, in minutes after the start time. */
export function listScheduledMinutes(notifier) {
  return notifier.listScheduled().map(({ at }) => (at - START_TIME) / 60_000);
}
