// Run by run.js, which starts the servers.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/backend'],
  testEnvironment: 'node',
  setupFilesAfterEnv: ['<rootDir>/test/support/setupCleanup.js', '<rootDir>/test/backend/support/setupBackend.js'],
  // The purge and the rate limits act on the whole backend, so test files cannot share it at one time.
  maxWorkers: 1,
  testTimeout: 120_000,
  // After a failed connection, Firebase Auth leaves its 30-second request timer running.
  forceExit: true,
}
