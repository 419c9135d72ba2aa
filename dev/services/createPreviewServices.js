import packageJson from '../../package.json';
import { createCrypto } from '../../src/services/crypto';
import { createLocale } from '../../src/services/locale';
import { createServer } from '../../src/services/server';
import { createFakeBilling } from '../../test/fakes/billing';
import { createFakeClock } from '../../test/fakes/clock';
import {
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLinks,
  createFakeOrientation,
} from '../../test/fakes/device';
import { createFakeLocation } from '../../test/fakes/location';
import { createFakeNotifier } from '../../test/fakes/notifier';
import { createFakeWidget } from '../../test/fakes/widget';
import { SAMPLE_PLACES } from '../sampleData/sampleProjects';
import {
  createBrowserConnectivity,
  createBrowserTokenStorage,
  createPopupAuthBrowser,
} from './browser';
import { openBrowserDatabase } from './database';
import { PreviewDatePicker } from './DatePicker';
import { createBrowserFiles } from './files';
import { PreviewPlaceMap } from './PlaceMap';
import { createBrowserPrinter } from './printer';

export async function createPreviewServices({ apiUrl, now }) {
  const clock = createFakeClock(now);
  return {
    appVersion: packageJson.version,
    authBrowser: createPopupAuthBrowser(),
    billing: createFakeBilling(),
    clock,
    connectivity: createBrowserConnectivity(),
    crashReporter: { recordError: (error) => console.error(error), setUserId() {} },
    crypto: createCrypto(),
    database: await openBrowserDatabase(),
    DatePicker: PreviewDatePicker,
    files: createBrowserFiles(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: createLocale(),
    location: createFakeLocation({ clock, position: SAMPLE_PLACES[0] }),
    notifier: createFakeNotifier(),
    orientation: createFakeOrientation(),
    PlaceMap: PreviewPlaceMap,
    printer: createBrowserPrinter(),
    screenReader: { isEnabled: () => false },
    server: createServer(apiUrl),
    splashScreen: { hide() {} },
    tokenStorage: createBrowserTokenStorage(),
    widget: createFakeWidget(),
  };
}
