// Packages that ship untranspiled source or only ES modules.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@noble',
  '@scure',
  '@shopify',
  'dinero',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  // The default leaves one worker on two cores.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    // The files that Metro bundles for these packages.
    moduleNameMapper: {
      // In the CommonJS build, a worklet captures all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // Jest would select the Node build, which has no `getReactNativePersistence`.
      '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn',
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/native/support/nativeModules.ts',
      '<rootDir>/test/native/support/fakeSecureStore.ts',
      '<rootDir>/test/native/support/fakeFirebase.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
