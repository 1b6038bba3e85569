const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of the Expo project in `projectRoot`, which may be a subdirectory. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The default leaves one worker on two cores.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  // The web build serves its own QR decoder, which expo-camera would otherwise fetch from a CDN.
  config.resolver.assetExts.push('wasm');
  // With inline requires, a module is evaluated on first use rather than at startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    // NativeWind's default rem is 14 on phones and 16 on the web.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
