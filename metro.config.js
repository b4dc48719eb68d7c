const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Moment is an optional dependency of react-native-calendars' agenda, which the app does not use.
config.resolver.blockList = [config.resolver.blockList, /node_modules[/\\]moment[/\\]/].flat();

module.exports = config;
