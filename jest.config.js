const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: './test/setup/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone: 'Asia/Tokyo' },
  roots: ['src', 'dev', 'test', 'scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup/layoutEvents.js'],
  setupFilesAfterEnv: [
    './test/setup/hermesRuntime.ts',
    './test/setup/nativeLibraries.ts',
    './test/setup/consoleErrors.ts',
  ],
  moduleNameMapper: {
    // Metro uses the source. Jest would pick the CommonJS build, whose worklets do not work.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
