const path = require('node:path')

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins')

const INTERNET = 'android.permission.INTERNET'
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized']

/** @param {string} file */
async function allowNetwork(file) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(file)
  const others = (document.manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET)
  // A build type's manifest outranks the main one, and `replace` discards the main one's `remove`.
  document.manifest['uses-permission'] = [...others, { $: { 'android:name': INTERNET, 'tools:node': 'replace' } }]
  await AndroidConfig.Manifest.writeAndroidManifestAsync(file, document)
}

/**
 * app.json blocks the network for every Android build. This gives it back to the debug builds alone,
 * which load their JavaScript from the bundler.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        await allowNetwork(path.join(mod.modRequest.platformProjectRoot, 'app/src', buildType, 'AndroidManifest.xml'))
      }
      return mod
    },
  ])
