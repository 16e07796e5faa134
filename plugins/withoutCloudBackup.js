const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_DOCUMENTS = `    // Project data stays on the device, so iCloud must not copy the documents folder.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var exclusion = URLResourceValues()
    exclusion.isExcludedFromBackup = true
    try? documents.setResourceValues(exclusion)

`;

/** Keeps the database and the photos out of iOS's own backups. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!LAUNCH.test(contents)) {
      throw new Error('withoutCloudBackup found no launch method in the AppDelegate.');
    }
    mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE_DOCUMENTS);
    return mod;
  });
