/** Resolves to the result of `promise`, or to `false` once `signal` aborts. The work behind `promise` continues. */
export function waitUnlessAborted(promise, signal) {
  return Promise.race([promise, new Promise(resolve => signal?.addEventListener('abort', () => resolve(false)))])
}
