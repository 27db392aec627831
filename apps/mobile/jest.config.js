const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';
const ESM_PACKAGES = ['@shopify/flash-list', 'p-limit', 'yocto-queue'];

function createTransform(platform) {
  const presets = ['babel-preset-expo'];
  return { [SOURCE_FILES]: ['babel-jest', { presets, caller: { name: 'metro', platform } }] };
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
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  maxWorkers: 2,
  // The first test of a run also transforms the modules that it loads.
  testTimeout: 300_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      // No React Native preset: these tests fail if the queue or the session imports it.
      displayName: 'node',
      testMatch: ['**/*.test.node.ts'],
      transform: createTransform('ios'),
      fakeTimers: { enableGlobally: true },
    },
  ],
};
