import { test as baseTest, expect } from '@playwright/test'
import axe from 'axe-core'

import { startDevBackend } from './support/devBackend'

export { expect }
export { createJpegFile, createPngFile, createVideoFile } from './support/mediaFiles'

const BACKEND_START_TIMEOUT_MS = 300_000
const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1']
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

function isExternalUrl(url) {
  return url.protocol.startsWith('http') && !LOCAL_HOSTNAMES.includes(url.hostname)
}

/** Appends the console errors, uncaught errors and external requests of `context` to `errors`. */
async function recordErrors(context, errors) {
  context.on('console', message => {
    if (message.type() === 'error') errors.push(`Console error: ${message.text()} (${message.location().url})`)
  })
  context.on('weberror', webError => errors.push(`Uncaught error: ${webError.error().stack}`))
  await context.route(isExternalUrl, route => {
    errors.push(`External request: ${route.request().url()}`)
    return route.abort()
  })
}

export const test = baseTest.extend({
  needsBackend: [false, { option: true, scope: 'worker' }],

  devBackend: [
    async ({ needsBackend }, provide) => {
      const stopBackend = needsBackend ? await startDevBackend() : null
      await provide()
      await stopBackend?.()
    },
    { auto: true, scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],

  /** A RegExp for the errors that a test provokes, such as Chromium's log of a refused request. */
  expectedErrorPattern: [null, { option: true }],

  /** The errors of every browser context of the test. One that is not expected fails the test. */
  browserErrors: async ({ expectedErrorPattern }, provide) => {
    const errors = []
    await provide(errors)
    expect(errors.filter(error => !expectedErrorPattern?.test(error))).toEqual([])
  },

  context: async ({ context, browserErrors }, provide) => {
    await recordErrors(context, browserErrors)
    await provide(context)
  },

  /** A page in its own browser context, which shares no storage with `page`: a second device. */
  secondPage: async ({ browser, browserErrors }, provide) => {
    const context = await browser.newContext()
    await recordErrors(context, browserErrors)
    await provide(await context.newPage())
    await context.close()
  },
})

/** Runs axe-core's WCAG A and AA rules on what `page` currently shows. */
export async function expectNoAxeViolations(page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(tags => window.axe.run({ runOnly: tags }), WCAG_TAGS)
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  )
  expect(failures).toEqual([])
}
