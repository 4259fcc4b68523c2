const { readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const { resolveRequest } = require('./metro/guardedImports')

const config = getDefaultConfig(__dirname)

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm')

// A module runs when it is first used, so Home does not wait for the charts, sheets or other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// The benchmark reports each query under its function's name.
config.transformer.minifierConfig.keep_fnames = true

config.resolver.resolveRequest = resolveRequest

// Metro's cache watches babel.config.js, but not the plugin and table that it loads.
const rules = join(__dirname, 'metro')
config.cacheVersion = readdirSync(rules)
  .map((name) => readFileSync(join(rules, name), 'utf8'))
  .join()

module.exports = config
