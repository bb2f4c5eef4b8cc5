import vm from 'node:vm'

import { registerCleanup } from './cleanup'

/** Sets the process's time zone to the IANA `timeZone` until the test ends. */
export function setTimeZone(timeZone) {
  // Jest gives a test a copy of process.env, and Node reloads its time zone only when the original changes.
  const { env } = vm.runInThisContext('process')
  const previousTimeZone = env.TZ
  env.TZ = timeZone
  registerCleanup(() => {
    if (previousTimeZone === undefined) delete env.TZ
    else env.TZ = previousTimeZone
  })
  const activeTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone
  if (activeTimeZone !== timeZone) throw new Error(`Expected time zone ${timeZone}, received ${activeTimeZone}`)
}
