const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';
const ESM_PACKAGES = ['@shopify/flash-list', 'p-limit', 'yocto-queue'];

/** The tests that reach a branch for Android. The others would execute the same code as on iOS. */
const ANDROID_TESTS = [
  '**/src/{native,shared/ui}/**/*.test.ts?(x)',
  '**/src/features/{auth,notification,subcontractor}/**/*.test.ts?(x)',
  '**/*.test.{android,native}.ts?(x)',
];

function createTransform(platform) {
  // As Metro calls Babel for a phone. Without `engine`, classes and async functions are compiled to ES5.
  const caller = { name: 'metro', platform, engine: 'hermes' };
  return { [SOURCE_FILES]: ['babel-jest', { presets: ['babel-preset-expo'], caller }] };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: createTransform(platform),
    transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // Each worker compiles Babel and React anew, and turbo runs a second task beside this one.
  maxWorkers: '50%',
  // The first test of a run also transforms the modules that it loads.
  testTimeout: 300_000,
  projects: [
    createPhoneProject('ios'),
    { ...createPhoneProject('android'), testMatch: ANDROID_TESTS },
    {
      // No React Native preset: these tests fail if the queue or the session imports it.
      displayName: 'node',
      testMatch: ['**/*.test.node.ts'],
      transform: createTransform('ios'),
      fakeTimers: { enableGlobally: true },
    },
  ],
};
