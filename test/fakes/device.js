import { createObservable } from './observable';

export function createFakeConnectivity() {
  const { subscribe, getValue, setValue } = createObservable(true);
  return { subscribe, refresh: async () => getValue(), isOnline: getValue, setOnline: setValue };
}

export function createFakeLifecycle() {
  const { subscribe, setValue } = createObservable(true);
  return { subscribe, setForeground: setValue };
}

/** A URL that is opened before the app starts is its launch URL. */
export function createFakeLinks() {
  const latestUrl = createObservable(null);
  const links = {
    settingsOpenCount: 0,
    async openSettings() {
      links.settingsOpenCount += 1;
    },
    subscribe: (onUrl) => latestUrl.subscribe((url) => url && onUrl(url)),
    openUrl: latestUrl.setValue,
  };
  return links;
}

export function createFakeHaptics() {
  const signals = [];
  return {
    signals,
    signalContact: () => signals.push('contact'),
    signalSuccess: () => signals.push('success'),
    signalRejection: () => signals.push('rejection'),
  };
}

export function createFakeOrientation() {
  const orientation = {
    isLandscapeAllowed: false,
    setLandscapeAllowed(isAllowed) {
      orientation.isLandscapeAllowed = isAllowed;
    },
  };
  return orientation;
}

export function createFakeTokenStorage() {
  let storedTokens = null;
  return {
    load: async () => storedTokens,
    async save(tokens) {
      storedTokens = tokens;
    },
    async clear() {
      storedTokens = null;
    },
  };
}

export function createFakeCrashReporter() {
  const crashReporter = {
    errors: [],
    userId: null,
    recordError(error) {
      crashReporter.errors.push(error);
    },
    setUserId(userId) {
      crashReporter.userId = userId;
    },
  };
  return crashReporter;
}
