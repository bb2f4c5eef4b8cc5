const ICONS = {
  off: 'cloud-off-outline',
  offline: 'wifi-off',
  syncing: 'cloud-sync-outline',
  synced: 'cloud-check-outline',
  pending: 'cloud-upload-outline',
  error: 'cloud-alert-outline',
}

/** With nothing to send, `SyncStore.status` is `synced` although the device may still lack the server's changes. */
function getDisplayStatus({ status, isOffline, progress, lastSyncAt }) {
  if (status !== 'synced') return status
  if (isOffline) return 'offline'
  return progress || lastSyncAt === null ? 'syncing' : 'synced'
}

/** Returns the status that the user is shown, and its icon. */
export function getSyncIndicator(syncStore) {
  const status = getDisplayStatus(syncStore)
  return { status, icon: ICONS[status] }
}

/** Returns the text for a `SyncStore.progress`. */
export function formatSyncProgress({ phase, completedCount, totalCount }, { t, formatNumber }) {
  return t(`sync.progress.${phase}`, { count: completedCount, total: formatNumber(totalCount ?? 0) })
}
