import { millisecondsInMinute } from 'date-fns/constants';

import { getDistance } from './geo';

/** @import { Place } from '../sync/api' */

/**
 * One measurement of the device's position.
 * @typedef {{ lat: number, lng: number, accuracyM: number, timestamp: number }} Fix
 */

/**
 * What the system lets the app know. `disabled` means that location is off for the whole device.
 * @typedef {'undetermined'|'denied'|'disabled'|'approximate'|'whileInUse'|'always'} LocationAccess
 */

/** @typedef {Pick<Place, 'id'|'lat'|'lng'|'radiusM'>} Geofence */

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 150;

/** Android documents smaller geofences as unreliable. */
export const RELIABLE_RADIUS_M = 100;

/** The limit of iOS. */
export const MAX_GEOFENCE_COUNT = 20;

/** Stored for a place that was saved with neither a map nor a fix. It lies in the open ocean. */
export const UNSET_POSITION = { lat: 0, lng: 0 };

const MAX_FIX_AGE = 5 * millisecondsInMinute;

// A fix from a cell tower can fall inside a small place by chance.
const MAX_ENTRY_ACCURACY_M = 200;

export function hasPosition({ lat, lng }) {
  return lat !== UNSET_POSITION.lat || lng !== UNSET_POSITION.lng;
}

/** An approximate position is kilometres wide, so it cannot tell whether the device is at a place. */
export function isAccessSufficient(access) {
  return access === 'whileInUse' || access === 'always';
}

export function isFixCurrent(fix, now) {
  return fix !== null && now - fix.timestamp <= MAX_FIX_AGE;
}

function isInside(place, fix, wasInside) {
  const distance = getDistance(fix, place);
  if (wasInside) return distance <= place.radiusM + fix.accuracyM;
  return (
    distance <= place.radiusM && fix.accuracyM <= Math.max(place.radiusM, MAX_ENTRY_ACCURACY_M)
  );
}

/**
 * The device leaves a place of `previousIds` only when `fix` is beyond the radius by more than its
 * accuracy, so that tasks do not come and go near the edge.
 */
export function findInsidePlaceIds(places, fix, previousIds) {
  return places
    .filter((place) => isInside(place, fix, previousIds.includes(place.id)))
    .map((place) => place.id);
}

/**
 * Returns the geofences of the places whose edges are nearest to `origin`, ordered by id. Without
 * an origin, those in `registeredGeofences` come first.
 * @returns {Geofence[]}
 */
export function chooseGeofences(places, origin, registeredGeofences) {
  const registeredIds = new Set(registeredGeofences.map(({ id }) => id));
  const getRank = (place) =>
    origin ? getDistance(origin, place) - place.radiusM : Number(!registeredIds.has(place.id));

  return places
    .map((place) => ({ place, rank: getRank(place) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_GEOFENCE_COUNT)
    .map(({ place: { id, lat, lng, radiusM } }) => ({ id, lat, lng, radiusM }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** @returns {Map<string, number>} */
export function countOpenTasksByPlaceId(tasks) {
  const counts = new Map();
  for (const { placeId, status } of tasks) {
    if (placeId !== null && status === 'open') counts.set(placeId, (counts.get(placeId) ?? 0) + 1);
  }
  return counts;
}
