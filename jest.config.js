// The farmer's time zone, where a UTC slip shows up as the wrong day.
process.env.TZ = 'Asia/Kolkata'

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rneui',
  'gifted-charts-core',
]

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  testTimeout: 120_000,
}
