import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

const GEOFENCE_TASK_NAME = 'geofences';

const CACHED_FIX_OPTIONS = { maxAge: 30_000, requiredAccuracy: 100 };
const FIX_TIMEOUT = 15_000;
const WATCH_DISTANCE_M = 15;

// `Balanced` is accurate to 100 m, which is twice the smallest radius. Without the second option,
// Android would show a dialog of its own at each request.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

/**
 * Must run while the entry module loads. `onEvent` receives `{ type, placeId }`, where `type` is
 * `enter` or `exit`, or `{ type: 'error' }` when the system has stopped monitoring.
 */
export function defineGeofenceTask(onEvent) {
  defineTask(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    if (error) return onEvent({ type: 'error' });
    const type = data.eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
    return onEvent({ type, placeId: data.region.identifier });
  });
}

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    timestamp,
  };
}

function toRegion({ id, lat, lng, radiusM }) {
  return { identifier: id, latitude: lat, longitude: lng, radius: radiusM };
}

/** @returns {Promise<import('../domain/places').LocationAccess>} */
async function getAccess() {
  // iOS reports every app as denied while location is off, so the switch is read first.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';

  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

async function requestFix() {
  const location =
    (await Location.getLastKnownPositionAsync(CACHED_FIX_OPTIONS)) ??
    (await Location.getCurrentPositionAsync(FIX_OPTIONS));
  return toFix(location);
}

/** Resolves to null when the system refuses, fails or takes too long, all of which are routine. */
function getFix() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    requestFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Reports fixes as the device moves, and returns a function that stops them. */
function watchFixes({ onFix, onError }) {
  const subscription = Location.watchPositionAsync(
    { ...FIX_OPTIONS, distanceInterval: WATCH_DISTANCE_M },
    (location) => onFix(toFix(location)),
    onError,
  ).catch(() => {
    onError();
    return null;
  });
  return () => subscription.then((startedSubscription) => startedSubscription?.remove());
}

/** Replaces the registered geofences. */
async function setGeofences(geofences) {
  if (geofences.length > 0) {
    await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, geofences.map(toRegion));
  } else if (await isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
    // `stopGeofencingAsync` throws on Android once the background permission is withdrawn.
    await unregisterTaskAsync(GEOFENCE_TASK_NAME);
  }
}

/** Opens the switch for the whole device on Android. iOS lets an app open only its own settings. */
function requestActivation() {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createLocation() {
  return {
    getAccess,
    requestForegroundPermission: Location.requestForegroundPermissionsAsync,
    requestBackgroundPermission: Location.requestBackgroundPermissionsAsync,
    requestActivation,
    getFix,
    watchFixes,
    setGeofences,
  };
}
