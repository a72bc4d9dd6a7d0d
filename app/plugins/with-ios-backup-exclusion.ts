import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** expo-sqlite's default directory, and the one in `src/adapters/expo-photo-files.ts`. */
const EXCLUSION_SWIFT = `    for directoryName in ["SQLite", "photos"] {
      do {
        var directory = URL.documentsDirectory.appendingPathComponent(directoryName, isDirectory: true)
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try directory.setResourceValues(values)
      } catch {
        NSLog("Excluding directoryName=%@ from backups failed: %@", directoryName, error.localizedDescription)
      }
    }`;

/** Keeps the databases and photos out of iCloud backups. No Expo module exposes this file attribute. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
