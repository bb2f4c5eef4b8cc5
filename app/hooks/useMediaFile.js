import { reaction } from 'mobx'
import { useEffect, useReducer, useState } from 'react'

import { useStores } from '../context/AppContext'

const LOADING_FILE = { status: 'loading', uri: null }

/**
 * Finds one of a media item's `MEDIA_VARIANTS` on the device, or downloads it.
 * @returns {{ status: 'loading' | 'ready' | 'missing' | 'failed', uri: string | null, retry, markUnreadable }}
 *   `failed` means that `retry` may help. Call `markUnreadable` when the file cannot be decoded.
 */
export function useMediaFile({ id, kind }, variant) {
  const { mediaFileStore, syncStore, backupStore } = useStores()
  const [attemptCount, retry] = useReducer(count => count + 1, 0)
  const [loadedFile, setLoadedFile] = useState(null)
  // A recycled list row keeps its state, so a result counts only for the request that produced it.
  const requestKey = `${id}/${variant}/${attemptCount}`
  const { status, uri } = loadedFile?.requestKey === requestKey ? loadedFile : LOADING_FILE

  useEffect(() => {
    const controller = new AbortController()
    mediaFileStore.loadFile({ id, kind }, variant, controller.signal).then(file => {
      if (!controller.signal.aborted) setLoadedFile({ ...file, requestKey })
    })
    return () => controller.abort()
  }, [mediaFileStore, id, kind, variant, requestKey])

  // After a sync the other phone may have finished its upload, and a restore may have brought the file back.
  const isUnavailable = status === 'failed' || status === 'missing'
  useEffect(() => {
    if (isUnavailable)
      return reaction(
        () => [syncStore.lastSyncAt, backupStore.restoreFlow.restoreCount],
        () => retry(),
      )
  }, [syncStore, backupStore, isUnavailable])

  const markUnreadable = () => setLoadedFile({ status: 'missing', uri: null, requestKey })
  return { status, uri, retry, markUnreadable }
}
