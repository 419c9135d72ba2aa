import createAppConfig from '../../app.config';
import colors from '../../config/colors';
import { readSettings } from '../../config/settings';
import { darkColors, lightColors } from '../../src/ui/theme';

const API_URL = 'https://api.thenly.example';
const FIREBASE_ENV = { GOOGLE_SERVICES_JSON: 'android.json', GOOGLE_SERVICES_PLIST: 'ios.plist' };

function createConfig(env) {
  jest.replaceProperty(process, 'env', env);
  return createAppConfig();
}

function getUnlinkedPackages(env) {
  jest.replaceProperty(process, 'env', env);
  jest.resetModules();
  return Object.keys(require('../../react-native.config').dependencies);
}

function getFirebasePlugins({ plugins }) {
  return plugins.flat().filter((name) => String(name).startsWith('@react-native-firebase'));
}

afterEach(() => jest.restoreAllMocks());

describe('variants', () => {
  it.each([
    [undefined, 'app.thenly.dev'],
    ['preview', 'app.thenly.preview'],
    ['production', 'app.thenly'],
  ])('gives APP_VARIANT %s the id and scheme %s', (APP_VARIANT, expectedId) => {
    expect(createConfig({ APP_VARIANT, API_URL })).toMatchObject({
      scheme: expectedId,
      ios: { bundleIdentifier: expectedId },
      android: { package: expectedId },
    });
  });

  it('leaves the API address of a development build to the app', () => {
    expect(createConfig({}).extra.apiUrl).toBeUndefined();
  });

  it('removes a trailing slash from API_URL', () => {
    expect(createConfig({ API_URL: `${API_URL}/` }).extra.apiUrl).toBe(API_URL);
  });

  it('numbers both platforms with BUILD_NUMBER', () => {
    expect(createConfig({ BUILD_NUMBER: '42' })).toMatchObject({
      ios: { buildNumber: '42' },
      android: { versionCode: 42 },
    });
  });

  it.each([
    [{ APP_VARIANT: 'staging' }, 'APP_VARIANT must be one of'],
    [{ APP_VARIANT: 'production' }, 'API_URL is required'],
    [{ APP_VARIANT: 'preview', API_URL: 'http://thenly.example' }, 'API_URL must start with https'],
    [{ API_URL: 'thenly.example' }, 'API_URL must start with'],
    [{ BUILD_NUMBER: '1.2' }, 'BUILD_NUMBER must be a positive integer'],
    [{ MAPBOX_TOKEN: 'sk.secret' }, 'MAPBOX_TOKEN must be a public token'],
    [{ GOOGLE_SERVICES_JSON: 'android.json' }, 'must be set together'],
  ])('refuses %j', (env, expectedMessage) => {
    expect(() => readSettings(env)).toThrow(expectedMessage);
  });
});

describe('Firebase', () => {
  it('adds no plugin without the services files', () => {
    expect(getFirebasePlugins(createConfig({}))).toEqual([]);
  });

  it('unlinks the native packages without the services files', () => {
    expect(getUnlinkedPackages({})).toEqual([
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
  });

  it('links the native packages with the services files', () => {
    expect(getUnlinkedPackages(FIREBASE_ENV)).toEqual([]);
  });

  it.each([
    [{}, false],
    [FIREBASE_ENV, true],
  ])('with %j tells the app that crash reporting is configured: %s', (env, expectedValue) => {
    expect(createConfig(env).extra.isCrashReportingConfigured).toBe(expectedValue);
  });
});

it("uses the theme's colours for the icon and the splash screen", () => {
  expect(colors).toEqual({
    primary: lightColors.primary,
    lightBackground: lightColors.background,
    darkBackground: darkColors.background,
  });
});
