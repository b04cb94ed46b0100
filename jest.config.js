// Prefixes of the packages that publish only ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@native-html',
  '@reduxjs',
  'character-entities',
  'd3-hierarchy',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'immer',
  'marked',
  'nanoid',
  'quickselect',
  'rbush',
  'react-redux',
  'standard-navigation',
  'stringify-entities',
  'uuid',
];

const ALL_TESTS = '**/*.native.test.{ts,tsx}';
const FEATURE_TESTS = '**/screen/features.native.test.ts';

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src'],
    testMatch,
    // src/screen/features.native.test.ts runs these.
    testPathIgnorePatterns: ['/screen/(\\w+)/\\1\\.native\\.test\\.tsx$'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.ts'],
    clearMocks: true,
    transform: {
      '\\.m?[jt]sx?$': '<rootDir>/scripts/jestTransformer.cjs',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      // 700 kB that is already CommonJS.
      'react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', 'ios', [ALL_TESTS]),
    createProject('android', 'android', [ALL_TESTS, `!${FEATURE_TESTS}`]),
    createProject('extended', 'android', [FEATURE_TESTS]),
  ],
  // Each test file loads the whole app, and Jest does not release all of it.
  workerIdleMemoryLimit: '1GB',
  // A first run transforms React Native inside the first test.
  testTimeout: 240_000,
};
