/**
 * Settles as the promise from `startOperation` does, or rejects as soon as `signal` is aborted. On Android, the promise
 * of a cancelled download or video compression can stay pending indefinitely.
 */
export function rejectOnAbort(signal, startOperation) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(Object.assign(new Error('The operation was aborted'), { name: 'AbortError' }))
    if (signal.aborted) return handleAbort()
    signal.addEventListener('abort', handleAbort)
    startOperation()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort))
  })
}
