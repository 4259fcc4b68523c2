const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm')

// A module runs when it is first used, so Home does not wait for the charts, sheets or other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config
