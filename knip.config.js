module.exports = {
  entry: ['dev/{index,metro.config}.js', 'dev/screenshots/scenes/*.js', '**/*.test.js'],
  project: ['**/*.js', '!server/**', '!dev/public/**'],
  // Metro picks widget.ios.js or widget.android.js.
  ignoreUnresolved: ['./widget'],
  // Taskwarrior, which the benchmark uses when it is installed.
  ignoreBinaries: ['task'],
  ignoreDependencies: [
    // Installed with expo and jest, at the versions that they need.
    'babel-preset-expo',
    'babel-jest',
  ],
};
