/** Returns an error as an Expo module rejects with it. */
export function createCodedError(code) {
  return Object.assign(new Error(code), { code })
}
