const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is compiled in, so a new one must not meet cached output.
  cacheVersion: `server:${process.env.BUZZER_SERVER_URL ?? ''}`,
  resolver: {
    // The native projects ship the icon font; the main entry would add a copy.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === ICONS ? `${ICONS}/static` : name,
        platform,
      ),
  },
});
