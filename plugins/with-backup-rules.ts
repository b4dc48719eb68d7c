import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Relative to the project root. Its subdirectories are Android resource directories. */
const RULES_DIRECTORY = 'plugins/backup-rules';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await cp(path.join(projectRoot, RULES_DIRECTORY), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Includes the database and the photos in each Android device transfer, and in a cloud backup only
 * when it is end-to-end encrypted. Android excludes every file that no `include` element names, so
 * shared preferences, where expo-secure-store keeps its values, never leave the phone.
 */
const withBackupRules: ConfigPlugin = (config) => withRuleReferences(withRuleFiles(config));

export default withBackupRules;
