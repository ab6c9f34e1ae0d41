const {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withGradleProperties,
} = require('expo/config-plugins');

// A ceiling, not a reservation. The library's 6 MB would fail a Save.
const ANDROID_STORAGE_MB = '1024';

// AsyncStorage and the keychain already stay out of iCloud backups. This keeps
// out the documents folder too, where unsent photos and attempts wait.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

const withRoomyStorage = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      ANDROID_STORAGE_MB
    );
    return mod;
  });

const withoutCloudBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'outbox-storage',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

module.exports = (config) => withoutCloudBackup(withRoomyStorage(config));
