export const TESTS = ['**/test/**', '**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/**'];

const STAND_INS = {
  regex: '(^|/)(dev|test|testing|__tests__|e2e|tools)(/|$)',
  message: 'Shipped source imports nothing from dev/, tests or tools.',
};
const APPS = {
  regex: '^@toeboard/(api|mobile|web)|/apps/',
  message: 'Apps import packages, never the reverse.',
};
const FEATURES = {
  regex: '^\\..*/features(/|$)',
  message: 'Features import shared code, never the reverse.',
};
const PHONE_ADAPTERS = {
  regex: '^\\..*/native(/|$)',
  message: "Only the phone's entry point may name its adapters. Use useDevice().",
};
const PHONE_LIBRARIES = {
  regex: '^react-native-(gesture-handler|keyboard-controller|pdf|reanimated|worklets|zoom-toolkit)',
  message: 'Import it in src/native and use useDevice().views, to keep it out of the web bundle.',
};
const MOBILE_INTERNALS = {
  regex: '/mobile/',
  message: 'The browser app uses the one public entry, @toeboard/mobile.',
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
});

export const importDirection = [
  forbid(['apps/**/*.{ts,tsx}']),
  forbid(['packages/**/*.ts'], APPS),
  forbid(['apps/web/**/*.{ts,tsx}'], MOBILE_INTERNALS),
  forbid(['apps/mobile/src/{features,navigation}/**/*.{ts,tsx}'], PHONE_ADAPTERS, PHONE_LIBRARIES),
  forbid(['apps/mobile/src/shared/**/*.{ts,tsx}'], FEATURES, PHONE_ADAPTERS, PHONE_LIBRARIES),
];
