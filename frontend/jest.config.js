const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/tests/support/native-modules.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/clean-up.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest has no XMLHttpRequest or WebSocket, so the Node builds make the real calls.
    '^axios$': require.resolve('axios'),
    '^socket.io-client$': require.resolve('socket.io-client'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|@noble|@scure|expo|@expo|@react-navigation|standard-navigation))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
