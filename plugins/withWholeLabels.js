const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins')

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles

const LABEL_STYLE = { name: 'WholeLabel', parent: 'Widget.AppCompat.TextView' }

const STYLE_ITEMS = [
  { parent: LABEL_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${LABEL_STYLE.name}` },
]

/**
 * From Android 15 a line breaks where its ink ends, while React Native sizes the box by the letters' advances.
 * Devanagari vowel signs overhang, so a chip can lose its last word. This has Android break lines by advances too.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const item of STYLE_ITEMS) mod.modResults = assignStylesValue(mod.modResults, { ...item, add: true })
    return mod
  })
