const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Paper falls back on an icon set of 1.3 MB, though the theme gives it ours.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Feather' : name,
    platform,
  );

module.exports = withNativeWind(config, {
  input: './ui/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
