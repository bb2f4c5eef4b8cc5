const fs = require('node:fs')
const path = require('node:path')

const { defineConfig } = require('@playwright/test')

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090)
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns `undefined` if PATH has none of `CHROMIUM_COMMANDS`, in which case Playwright uses its own download. */
function findChromiumPath() {
  const directories = process.env.PATH.split(path.delimiter)
  const candidatePaths = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => path.join(directory, command)),
  )
  return candidatePaths.find(candidatePath => fs.existsSync(candidatePath))
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'journal', testIgnore: 'e2e/sync/**' },
    { name: 'sync', testDir: 'test/e2e/sync', use: { needsBackend: true } },
  ],
  webServer: {
    command: `npm run build:preview && npm run serve --workspace dev -- --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
})
