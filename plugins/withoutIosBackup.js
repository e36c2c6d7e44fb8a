// iOS copies Documents, where projects live, into iCloud and computer backups. No setting turns
// that off, so the app marks the folder as excluded at every launch.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`;

module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents, language } = mod.modResults;
    if (contents.includes(EXCLUDE)) return mod;
    if (language !== 'swift' || !LAUNCH.test(contents)) {
      throw new Error("Expo's AppDelegate has changed: update plugins/withoutIosBackup.js.");
    }
    mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE);
    return mod;
  });
};
