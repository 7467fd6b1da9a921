const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // @marsa/domain lives inside server/, but must resolve the app's copies of its dependencies.
  resolver: { blockList: [/[/\\]server[/\\]node_modules[/\\]/] },
});
