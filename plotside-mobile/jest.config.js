const { transform } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@maplibre',
  '@shopify/flash-list',
  '@turf',
  'flatbush',
  'flatqueue',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
