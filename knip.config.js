module.exports = {
  entry: ['dev/{index,metro.config}.js', 'dev/screenshots/scenes/*.js', '**/*.test.js'],
  project: ['**/*.js', '!server/**', '!dev/public/**'],
  // Metro picks widget.ios.js or widget.android.js.
  ignoreUnresolved: ['./widget'],
  ignoreDependencies: [
    // Installed with expo and jest, at the versions that they need.
    'babel-preset-expo',
    'babel-jest',
    // expo-font loads Inter through it; listing it keeps its native module at one version.
    'expo-asset',
  ],
};
