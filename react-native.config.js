const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseConfiguration = existsSync(
  join(__dirname, 'ios/Shelfround/GoogleService-Info.plist'),
);

module.exports = {
  // Crashlytics adds an Xcode build phase that fails without Firebase's configuration file.
  dependencies: hasFirebaseConfiguration
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
