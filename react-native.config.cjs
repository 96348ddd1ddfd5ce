const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics' symbol upload fails an iOS build that has no Firebase file.
  dependencies: hasFirebase
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
