const { readFirebaseFiles } = require('./config/settings');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native code fails without its services files, so it is linked only with them.
module.exports = {
  dependencies: readFirebaseFiles(process.env)
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
