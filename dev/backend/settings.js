/** The `settings` of `createFirebaseCloud` for the local backend. The emulators accept any `apiKey`. */
const DEV_BACKEND_SETTINGS = { projectId: 'demo-okawari', apiKey: 'demo-api-key', emulatorHost: '127.0.0.1' }

module.exports = { DEV_BACKEND_SETTINGS }
