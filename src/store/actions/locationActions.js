import { findInsidePlaceIds, isAccessSufficient, isFixCurrent } from '../../domain/places';
import { selectMonitoredPlaces } from '../selectors/placeSelectors';
import { selectDeviceState, selectInsidePlaceIds } from '../slices/deviceSlice';
import { selectIsForeground } from '../slices/environmentSlice';
import {
  fixFailed,
  fixReceived,
  geofenceCrossed,
  locationAccessRead,
  selectFix,
  selectLocationAccess,
} from '../slices/locationSlice';
import { updateDeviceState } from './storageActions';

export function setInsidePlaceIds(insidePlaceIds) {
  return (dispatch, getState) => {
    const storedIds = selectInsidePlaceIds(getState());
    const isUnchanged =
      storedIds.length === insidePlaceIds.length &&
      storedIds.every((placeId) => insidePlaceIds.includes(placeId));
    if (!isUnchanged) dispatch(updateDeviceState({ insidePlaceIds }));
  };
}

/** Reads the permission and the system's switch, which needs no prompt and no fix. */
export function readLocationAccess() {
  return async (dispatch, getState, { services }) => {
    const access = await services.location.getAccess();
    if (access !== selectLocationAccess(getState())) dispatch(locationAccessRead(access));
    if (!isAccessSufficient(access)) dispatch(setInsidePlaceIds([]));
    return access;
  };
}

/** Decides from `fix` which places the device is in. Returns false for a null or stale fix. */
export function applyFix(fix) {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const isUsable =
      isFixCurrent(fix, services.clock.now()) && isAccessSufficient(selectLocationAccess(state));
    if (!isUsable) return false;

    dispatch(fixReceived(fix));
    const places = selectMonitoredPlaces(state);
    dispatch(setInsidePlaceIds(findInsidePlaceIds(places, fix, selectInsidePlaceIds(state))));
    return true;
  };
}

function hidePlaceTasks() {
  return (dispatch) => {
    dispatch(fixFailed());
    dispatch(setInsidePlaceIds([]));
  };
}

/** Checks where the device is, if any open task has a place. It never prompts. */
export function refreshLocation() {
  return async (dispatch, getState, { services }) => {
    const access = await dispatch(readLocationAccess());
    if (!isAccessSufficient(access) || selectMonitoredPlaces(getState()).length === 0) return;

    const previousFix = selectFix(getState());
    if (access === 'whileInUse' && !selectIsForeground(getState())) {
      // Nothing reports that the user has left, so the widget must not rely on an old fix.
      if (!isFixCurrent(previousFix, services.clock.now())) dispatch(setInsidePlaceIds([]));
      return;
    }

    if (dispatch(applyFix(await services.location.getFix()))) return;
    // In the background a fix often fails, and the geofences still report each arrival and exit.
    const hasNewerFix = selectFix(getState()) !== previousFix;
    if (selectIsForeground(getState()) && !hasNewerFix) dispatch(hidePlaceTasks());
  };
}

/**
 * The system repeats the current state of every geofence after each registration and launch, so an
 * event that agrees with the stored state changes nothing.
 * @param {{ type: 'enter'|'exit'|'error', placeId?: string }} event
 */
export function handleGeofenceEvent({ type, placeId }) {
  return async (dispatch, getState) => {
    const state = getState();
    const place = selectMonitoredPlaces(state).find(({ id }) => id === placeId);
    // An open app follows fixes, which unlike events carry an accuracy.
    const isFollowingFixes = selectIsForeground(state) && selectFix(state) !== null;
    const insidePlaceIds = selectInsidePlaceIds(state);
    const isInside = type === 'enter';
    if (!place || isFollowingFixes || isInside === insidePlaceIds.includes(placeId)) return;

    dispatch(geofenceCrossed(place));
    const otherIds = insidePlaceIds.filter((id) => id !== placeId);
    dispatch(setInsidePlaceIds(isInside ? [...otherIds, placeId] : otherIds));
  };
}

/** Resolves to the device's position for the Place picker, or to null without a current fix. */
export function findCurrentPosition() {
  return async (_dispatch, _getState, { services }) => {
    const fix = await services.location.getFix();
    return isFixCurrent(fix, services.clock.now()) ? { lat: fix.lat, lng: fix.lng } : null;
  };
}

/** Shows the system's prompt for use in the foreground, and resolves to the resulting access. */
export function requestLocationAccess() {
  return async (dispatch, _getState, { services }) => {
    await services.location.requestForegroundPermission();
    return dispatch(readLocationAccess());
  };
}

export function requestBackgroundAccess() {
  return async (dispatch, _getState, { services }) => {
    await services.location.requestBackgroundPermission();
    await dispatch(readLocationAccess());
  };
}

/** Returns true at most once on a device: when access in the background should be offered now. */
export function claimBackgroundAccessOffer() {
  return (dispatch, getState) => {
    const isDue =
      selectLocationAccess(getState()) === 'whileInUse' &&
      !selectDeviceState(getState()).hasOfferedBackgroundLocation;
    if (isDue) dispatch(updateDeviceState({ hasOfferedBackgroundLocation: true }));
    return isDue;
  };
}

/** Shows the system's prompt, or its settings once that is answered, and resolves to the access. */
export function changeLocationAccess() {
  return async (dispatch, getState, { services }) => {
    const access = selectLocationAccess(getState());
    if (access === 'undetermined') return dispatch(requestLocationAccess());
    if (access === 'disabled') await services.location.requestActivation();
    else await services.links.openSettings();
    return access;
  };
}
