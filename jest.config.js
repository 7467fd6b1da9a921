// West of UTC, so that a calendar date that passes through local time shifts and fails its test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/__tests__',
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/server/domain/src',
  ],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  globalSetup: './dev/writeApiContract.js',
  testTimeout: 60000,
  // A worker that has rendered the app many times needs more than Jest's 500 ms to free its heap and exit.
  workerIdleMemoryLimit: '300MB',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/unmountAfterEach.js'],
  moduleNameMapper: {
    '^(yup|decimal\\.js|dayjs(?:/.*)?)$': '<rootDir>/node_modules/$1',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@sentry|react-redux|immer|uuid|standard-navigation))',
  ],
};
