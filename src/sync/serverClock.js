import { millisecondsInMinute } from 'date-fns/constants';

/**
 * What the device knows of the server's time.
 * @typedef {object} ClockState
 * @property {number} offset Server time minus device time.
 * @property {number} latestTime The highest server time that the device has seen or estimated.
 */

// A larger difference means that the device clock was changed.
const DRIFT_TOLERANCE = millisecondsInMinute;

export function estimateServerTime({ offset, latestTime }, deviceTime) {
  return Math.max(deviceTime + offset, latestTime);
}

/** Returns an edit timestamp that is above every timestamp the device has seen. */
export function getNextTimestamp({ offset, latestTime }, deviceTime) {
  return Math.max(deviceTime + offset, latestTime + 1);
}

/** After the device clock is set back, the offset grows so that the estimate keeps advancing. */
export function observeDeviceTime(clock, deviceTime) {
  const latestTime = estimateServerTime(clock, deviceTime);
  const wasSetBack = latestTime - (deviceTime + clock.offset) > DRIFT_TOLERANCE;
  return { offset: wasSetBack ? latestTime - deviceTime : clock.offset, latestTime };
}

/**
 * The server clamps timestamps to its own time, so an estimate far beyond `serverTime` is wrong. It
 * is discarded once no queued edit carries it, which keeps a device's own edits in order.
 */
export function observeServerTime(clock, { serverTime, deviceTime, hasQueuedEdits }) {
  const isEstimateWrong = !hasQueuedEdits && clock.latestTime - serverTime > DRIFT_TOLERANCE;
  return {
    offset: serverTime - deviceTime,
    latestTime: isEstimateWrong ? serverTime : Math.max(clock.latestTime, serverTime),
  };
}
