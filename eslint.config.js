const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

// Each folder may import only from those after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'documents',
  'db',
  'device',
  'i18n',
  'domain',
  'constants',
]

// Metro bundles whatever an index file names, so these are imported one part at a time.
const WHOLE_PACKAGES = [
  'lodash',
  'date-fns',
  'lucide-react-native',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/poppins',
  '@rneui/base',
  '@rneui/themed',
].map((name) => ({ name, message: 'Import the single part that you need.', allowTypeImports: true }))

const STALE_IN_MEMO = {
  name: 'react',
  importNames: ['useEffectEvent'],
  message: 'In React 19.2 it keeps its first closure inside a memo. Use useStableCallback.',
}

const ALSO_BARRED = {
  app: ['@/db/*'],
  components: ['@/db/*'],
  domain: ['react', 'react-*', 'expo', 'expo-*'],
}

const layerRules = LAYERS.map((layer, index) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [...WHOLE_PACKAGES, STALE_IN_MEMO],
        patterns: [
          {
            group: [
              ...LAYERS.slice(0, index).map((above) => `@/${above}/*`),
              ...(ALSO_BARRED[layer] ?? []),
              './*',
              '../*',
            ],
            message: 'Imports point down the layers in docs/architecture.md, through the @/ alias.',
          },
        ],
      },
    ],
  },
}))

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }))

module.exports = defineConfig([
  expo,
  { ignores: ['dist/', 'out/', 'android/', 'ios/', '.expo/'] },
  // TypeScript checks these already, and much faster.
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...layerRules,
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'components/**/*.{ts,tsx}', 'documents/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in constants/tokens.ts.' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
])
