const colors = require('./config/colors');
const { createPlugins } = require('./config/plugins');
const { readSettings } = require('./config/settings');
const { version } = require('./package.json');

// Libraries and Expo's template declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

module.exports = function createAppConfig() {
  const settings = readSettings(process.env);
  const { applicationId, buildNumber, firebaseFiles } = settings;

  return {
    name: settings.name,
    slug: 'thenly',
    version,
    scheme: applicationId,
    platforms: ['ios', 'android'],
    // Screens lock their own orientation, because the flowchart also turns to landscape.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      googleServicesFile: firebaseFiles?.ios,
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: colors.primary,
      },
      allowBackup: false,
      // Without it, Android 12 and later deliver reminders up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: firebaseFiles?.android,
    },
    plugins: createPlugins(settings),
    extra: {
      apiUrl: settings.apiUrl,
      mapboxToken: settings.mapboxToken,
      productId: 'app.thenly.full',
      isCrashReportingConfigured: firebaseFiles !== undefined,
    },
  };
};
