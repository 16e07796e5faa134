const shared = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeViews.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|yoga-layout))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

// Every test runs as iOS. Those named *.phone.test run as Android too.
module.exports = {
  testTimeout: 180_000,
  projects: [
    { ...shared, preset: 'jest-expo/ios', testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'] },
    {
      ...shared,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.phone.test.{ts,tsx}'],
    },
  ],
};
