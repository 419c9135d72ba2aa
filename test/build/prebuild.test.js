import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCli } from '../helpers/expoCli';

const CONFIG_PATHS = [
  'app.config.js',
  'assets',
  'config',
  'package.json',
  'react-native.config.js',
];
const ANDROID_MAIN = 'android/app/src/main';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'thenly-prebuild-'));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

const readManifest = () => readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
const readInfoPlist = () => readProjectFile('ios/Thenly/Info.plist');

function getCapturedValues(text, pattern) {
  return [...text.matchAll(pattern)].map(([, value]) => value).sort();
}

// Prebuild rewrites package.json and adds the native projects, so it runs in a copy.
beforeAll(async () => {
  for (const name of CONFIG_PATHS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  writeFileSync(path.join(projectDirectory, 'firebase.json'), '{}');
  writeFileSync(path.join(projectDirectory, 'firebase.plist'), '<plist><dict/></plist>');
  await runExpoCli(['prebuild', '--no-install', '--platform', 'all'], {
    cwd: projectDirectory,
    env: {
      APP_VARIANT: 'production',
      API_URL: 'https://api.thenly.example',
      GOOGLE_SERVICES_JSON: './firebase.json',
      GOOGLE_SERVICES_PLIST: './firebase.plist',
    },
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  it('requests only the permissions that the app uses', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
    expect(getCapturedValues(readManifest(), pattern)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it("opens only the variant's own scheme", () => {
    const schemes = getCapturedValues(readManifest(), /android:scheme="(?!https)([^"]+)"/g);
    expect(schemes).toEqual(['app.thenly']);
  });

  it('turns cloud backup off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('excludes its files from a device transfer', () => {
    const [resourceName] = getCapturedValues(readManifest(), /dataExtractionRules="@(.+?)"/g);
    expect(readProjectFile(`${ANDROID_MAIN}/res/${resourceName}.xml`)).toMatch(
      /<device-transfer>.*domain="file"/,
    );
  });

  it('declares the widget', () => {
    expect(readManifest()).toContain('android.appwidget.provider');
  });

  it('redraws the widget every 30 minutes', () => {
    expect(readProjectFile(`${ANDROID_MAIN}/res/xml/widgetprovider_actualtasks.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  it('applies the Crashlytics Gradle plugin', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain('firebase.crashlytics');
  });
});

describe('the iOS project', () => {
  it('has texts only for the permissions that the app uses', () => {
    expect(getCapturedValues(readInfoPlist(), /<key>NS(\w+)UsageDescription</g)).toEqual([
      // expo-dev-launcher removes this text from release builds.
      'LocalNetwork',
      'LocationAlwaysAndWhenInUse',
      'LocationWhenInUse',
    ]);
  });

  it.each(['location', 'processing'])('enables the %s background mode', (mode) => {
    const [modes] = getCapturedValues(readInfoPlist(), /UIBackgroundModes(.*?)<\/array>/gs);
    expect(modes).toContain(`<string>${mode}</string>`);
  });

  it('allows landscape', () => {
    expect(readInfoPlist()).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  it('has the widget extension', () => {
    expect(existsSync(path.join(projectDirectory, 'ios/ExpoWidgetsTarget'))).toBe(true);
  });

  it('offers the widget in three sizes, without the default margins', () => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/ActualTasks.swift')).toMatch(
      /\[\.systemSmall, \.systemMedium, \.systemLarge\]\)\s+\.contentMarginsDisabled/,
    );
  });

  it('links Firebase statically, from CocoaPods', () => {
    expect(readProjectFile('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(readProjectFile('ios/Podfile.properties.json')).toMatch(/useFrameworks": "static"/);
  });
});
