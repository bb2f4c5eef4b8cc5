// In a browser, expo-sqlite can open a database in one tab at a time.
const LOCK_NAME = 'preview'

export async function isTabLockHeld() {
  const { held } = await navigator.locks.query()
  return held.some(lock => lock.name === LOCK_NAME)
}

/** Resolves once no other tab runs the preview. This tab then holds the lock until it unloads. */
export function acquireTabLock() {
  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve()
      return new Promise(() => {})
    })
  })
}
