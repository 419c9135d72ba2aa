import { config } from '../config/env';
import { createAuthBrowser } from './authBrowser';
import { createBilling } from './billing';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createCrypto } from './crypto';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createLocale } from './locale';
import { createLocation } from './location';
import { createNotifier } from './notifier';
import { createOrientation } from './orientation';
import { PlaceMap } from './PlaceMap';
import { createPrinter } from './printer';
import { createScreenReader } from './screenReader';
import { createServer } from './server';
import { createSplashScreen } from './splashScreen';
import { createTokenStorage } from './tokenStorage';
import { createWidget } from './widget';

/** Everything that needs the phone. The rest of the app reaches the device through this alone. */
export function createServices() {
  return {
    appVersion: config.version,
    authBrowser: createAuthBrowser(config.redirectUri),
    billing: createBilling(config),
    clock: { now: Date.now },
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(config),
    crypto: createCrypto(),
    database: createDatabase(),
    DatePicker,
    files: createFiles(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    links: createLinks(),
    locale: createLocale(),
    location: createLocation(),
    notifier: createNotifier(),
    orientation: createOrientation(),
    PlaceMap,
    printer: createPrinter(),
    screenReader: createScreenReader(),
    server: createServer(config.apiUrl),
    splashScreen: createSplashScreen(),
    tokenStorage: createTokenStorage(),
    widget: createWidget(config),
  };
}
