const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins')

const { assignStylesValue, getAppThemeGroup, getStyleParent } = AndroidConfig.Styles

const LABEL_STYLE = { name: 'WholeLabel', parent: 'Widget.AppCompat.TextView' }

const STYLE_ITEMS = [
  // Xiaomi phones invert a light app in dark mode unless it refuses.
  { parent: getAppThemeGroup(), name: 'android:forceDarkAllowed', value: 'false', targetApi: '29' },
  // From Android 15 a line breaks where its ink ends, while React Native sizes the box by the letters' advances.
  // Devanagari vowel signs overhang, so a chip can lose its last word. These have Android break lines by advances too.
  { parent: LABEL_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${LABEL_STYLE.name}` },
]

/**
 * Keeps Android's own parts, such as the calendar, light, and its labels whole. `userInterfaceStyle` in app.json reaches
 * only iOS, since the app does without expo-system-ui.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const item of STYLE_ITEMS) mod.modResults = assignStylesValue(mod.modResults, { ...item, add: true })
    getStyleParent(mod.modResults, getAppThemeGroup()).$.parent = 'Theme.AppCompat.Light.NoActionBar'
    return mod
  })
