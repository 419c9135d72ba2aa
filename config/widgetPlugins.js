const WIDGET_NAME = 'ActualTasks';
const WIDGET_LABEL = 'Actual tasks';
const WIDGET_DESCRIPTION = 'The tasks you can do now.';
const MIN_ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** Returns the plugins that add the home-screen widget to iOS and to Android. */
function createWidgetPlugins({ applicationId }) {
  const iosOptions = {
    bundleIdentifier: `${applicationId}.widgets`,
    groupIdentifier: `group.${applicationId}`,
    widgets: [
      {
        name: WIDGET_NAME,
        displayName: WIDGET_LABEL,
        description: WIDGET_DESCRIPTION,
        ios: {
          supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
          // The default margins leave no room for five rows in the medium size.
          contentMarginsDisabled: true,
        },
      },
    ],
  };
  const androidOptions = {
    widgets: [
      {
        name: WIDGET_NAME,
        label: WIDGET_LABEL,
        description: WIDGET_DESCRIPTION,
        minWidth: '110dp',
        minHeight: '110dp',
        targetCellWidth: 4,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: MIN_ANDROID_UPDATE_PERIOD_MS,
      },
    ],
  };
  return [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
  ];
}

module.exports = { createWidgetPlugins };
