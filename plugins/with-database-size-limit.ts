import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's database on Android. The default is 6 MB. */
const withDatabaseSizeLimit: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
  withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    ),
  }));

export default withDatabaseSizeLimit;
