const { firebaseFiles } = require('./plugins/buildEnvironment');

// Firebase's native code cannot build or start without its files.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles()
    ? {}
    : {
        '@react-native-firebase/app': unlinked,
        '@react-native-firebase/crashlytics': unlinked,
      },
};
