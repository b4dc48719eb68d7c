import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const repositoryRoot = path.dirname(__dirname);
const { exp: releaseConfig } = getConfig(repositoryRoot, { skipPlugins: true });

const config: ExpoConfig = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  version: releaseConfig.version,
  orientation: releaseConfig.orientation,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.join(repositoryRoot, 'assets/icon.png') },
};

export default config;
