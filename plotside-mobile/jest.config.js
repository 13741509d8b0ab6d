const path = require('node:path');

const TEST_DIRECTORY = path.join(__dirname, '../dev/tests/native');
const PLATFORMS = ['android', 'ios'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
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

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform[SOURCE_PATTERN];
  const plugins = [path.join(TEST_DIRECTORY, 'support/require-context-plugin.cjs')];
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    roots: [TEST_DIRECTORY, '<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [path.join(TEST_DIRECTORY, 'support/set-up.ts')],
    transform: {
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
      '\\.mjs$': [transformer, babelOptions],
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, plugins }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  maxWorkers: PLATFORMS.length,
  // With an empty cache, a test waits for Babel to transform each module that it loads.
  testTimeout: 300_000,
};
