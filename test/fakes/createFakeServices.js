import { createHash, randomUUID } from 'node:crypto';

import { createFakeBilling } from './billing';
import { createFakeDatabase } from './database';
import {
  createFakeConnectivity,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLinks,
  createFakeOrientation,
  createFakeTokenStorage,
} from './device';
import { createFakeFiles } from './files';
import { createFakeLocation } from './location';
import { createFakeNotifier } from './notifier';
import { createFakePrinter } from './printer';
import { createFakeAuthBrowser, createFakeServer } from './server';
import { createFakeWidget } from './widget';

/** One device's services, without the two that are components, so that Node can load them. */
export function createFakeServices({ api, clock, email }) {
  const connectivity = createFakeConnectivity();
  return {
    appVersion: '1.0.0',
    authBrowser: createFakeAuthBrowser(api, email),
    billing: createFakeBilling(),
    clock,
    connectivity,
    crashReporter: createFakeCrashReporter(),
    crypto: {
      createId: () => randomUUID(),
      hashToBase64: async (text) => createHash('sha256').update(text).digest('base64'),
    },
    database: createFakeDatabase(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: { getDateFormats: () => ({ uses24HourClock: true, isMonthFirst: false }) },
    location: createFakeLocation({ clock }),
    notifier: createFakeNotifier(),
    orientation: createFakeOrientation(),
    printer: createFakePrinter(),
    screenReader: { isEnabled: () => false },
    server: createFakeServer(api, connectivity),
    splashScreen: { hide() {} },
    tokenStorage: createFakeTokenStorage(),
    widget: createFakeWidget(),
  };
}
