// These tests read the output of `npm run build:native`.
module.exports = { rootDir: '../..', roots: ['<rootDir>/test/release'], testEnvironment: 'node', testTimeout: 120_000 }
