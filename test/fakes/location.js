import { isAccessSufficient } from '../../src/domain/places';

const DEFAULT_ACCURACY_M = 10;

/**
 * A device at `position`, or without a signal when it is null. The system's prompts answer with
 * `foregroundAnswer` and `backgroundAnswer`. Fixes carry the time of `clock`, minus their `age`.
 */
export function createFakeLocation({ clock = Date, position: initialPosition = null } = {}) {
  const watchers = new Set();
  let position = initialPosition;
  let access = 'always';

  function readFix() {
    if (position === null || !isAccessSufficient(access)) return null;
    const { lat, lng, accuracyM = DEFAULT_ACCURACY_M, age = 0 } = position;
    return { lat, lng, accuracyM, timestamp: clock.now() - age };
  }

  const location = {
    foregroundAnswer: 'whileInUse',
    backgroundAnswer: 'always',
    promptCount: 0,
    activationRequestCount: 0,
    fixRequestCount: 0,
    registrationCount: 0,
    geofences: [],

    getAccess: async () => access,
    async requestForegroundPermission() {
      if (access !== 'undetermined') return;
      location.promptCount += 1;
      access = location.foregroundAnswer;
    },
    async requestBackgroundPermission() {
      if (access !== 'whileInUse') return;
      location.promptCount += 1;
      access = location.backgroundAnswer;
    },
    async requestActivation() {
      location.activationRequestCount += 1;
    },
    async getFix() {
      location.fixRequestCount += 1;
      return readFix();
    },
    watchFixes(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    async setGeofences(geofences) {
      if (geofences.length > 0 && access !== 'always') {
        throw new Error(`Geofences need the access "always", but it is "${access}".`);
      }
      location.registrationCount += 1;
      location.geofences = geofences;
    },

    isWatching: () => watchers.size > 0,
    getPosition: () => position,
    setAccess(nextAccess) {
      access = nextAccess;
    },
    /** @param {{ lat: number, lng: number, accuracyM?: number, age?: number }|null} nextPosition */
    setPosition(nextPosition) {
      position = nextPosition;
      const fix = readFix();
      watchers.forEach(({ onFix, onError }) => (fix === null ? onError() : onFix(fix)));
    },
  };
  return location;
}
