const colors = require('./colors');
const { createWidgetPlugins } = require('./widgetPlugins');

const SPLASH_OPTIONS = {
  image: './assets/splash-icon.png',
  imageWidth: 120,
  backgroundColor: colors.lightBackground,
  dark: { image: './assets/splash-icon-dark.png', backgroundColor: colors.darkBackground },
};

const LOCATION_OPTIONS = {
  locationWhenInUsePermission:
    'Thenly uses your location to show the tasks you can do where you are.',
  locationAlwaysAndWhenInUsePermission:
    'Thenly notices when you reach or leave one of your places, so your tasks and widget are up to date while the app is closed.',
  locationAlwaysPermission: false,
  motionUsagePermission: false,
  // In SDK 57, geofencing throws on iOS without the background mode.
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: false,
};

// Mapbox needs static linkage, which Firebase's Swift packages do not support.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

function createPlugins(settings) {
  const { firebaseFiles, isDevelopment } = settings;
  return [
    ['expo-build-properties', { ios: firebaseFiles ? { useFrameworks: 'static' } : {} }],
    // The generated scheme is the same in every variant, so only one of them may register it.
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-splash-screen', SPLASH_OPTIONS],
    ['expo-location', LOCATION_OPTIONS],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.primary }],
    'expo-background-task',
    'expo-sharing',
    'expo-sqlite',
    '@rnmapbox/maps',
    './config/withoutAndroidBackup',
    ...createWidgetPlugins(settings),
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ];
}

module.exports = { createPlugins };
