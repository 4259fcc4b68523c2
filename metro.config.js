const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm')

// Metro's own list, then the modules that are used most and that Home needs anyway. Looking these up at every use would
// only add to the bytecode and to each redraw.
const LOADED_AT_ONCE = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  '@/components/text/Txt',
  '@/constants/limits',
  '@/constants/tokens',
  '@/domain/choices',
  '@/domain/days',
  '@/domain/money',
  '@/domain/periods',
  '@/domain/schema/fields',
  '@/hooks/useLanguage',
  '@/hooks/useQuery',
  '@/i18n/dates',
  '@/i18n/labels',
  '@/store/today',
]

// Any other module runs when it is first used, so Home does not wait for the charts, sheets or other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires: LOADED_AT_ONCE },
})

module.exports = config
