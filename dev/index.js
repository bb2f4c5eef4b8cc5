import '@expo/metro-runtime'
import './preview.css'

import { registerRootComponent } from 'expo'

import App from '../App'
import { createPreviewServices } from './createPreviewServices'
import { isDesktopWindow, showPhoneFrame } from './phoneFrame'
import { seedSampleJournal } from './sample/seedSampleJournal'
import { acquireTabLock, isTabLockHeld } from './tabLock'

const HAS_STARTED_KEY = 'preview.hasStarted'

/** The app's first render replaces `text`. */
function showStatus(text) {
  const status = Object.assign(document.createElement('p'), { className: 'preview-status', textContent: text })
  document.getElementById('root').replaceChildren(status)
}

// `?journal=empty` skips the sample journal, and `?permissions=denied` denies the camera and notifications.
async function startPreview() {
  if (await isTabLockHeld()) showStatus('The journal is open in another tab. Close that tab to continue here.')
  await acquireTabLock()

  const parameters = new URLSearchParams(window.location.search)
  const services = await createPreviewServices({ arePermissionsDenied: parameters.get('permissions') === 'denied' })

  if (localStorage.getItem(HAS_STARTED_KEY) === null && parameters.get('journal') !== 'empty') {
    showStatus('Preparing the sample journal…')
    await seedSampleJournal(services)
  }
  localStorage.setItem(HAS_STARTED_KEY, 'true')

  registerRootComponent(() => <App services={services} />)
}

if (isDesktopWindow()) showPhoneFrame()
else startPreview()
