import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import App from '../App'
import { createPreviewServices } from './createPreviewServices'
import { isDesktopWindow, showPhoneFrame } from './phoneFrame'
import { seedSampleJournal } from './sample/seedSampleJournal'

const HAS_STARTED_KEY = 'preview.hasStarted'

async function loadSampleJournal(services) {
  const progressBar = document.createElement('progress')
  progressBar.ariaLabel = 'Preparing the sample journal'
  progressBar.style.cssText = 'position: fixed; inset: 0; margin: auto'
  document.body.append(progressBar)
  await seedSampleJournal(services)
  progressBar.remove()
}

// `?journal=empty` skips the sample journal, and `?permissions=denied` denies the camera and notifications.
async function startPreview() {
  const parameters = new URLSearchParams(window.location.search)
  const services = await createPreviewServices({ arePermissionsDenied: parameters.get('permissions') === 'denied' })

  const isFirstStart = localStorage.getItem(HAS_STARTED_KEY) === null
  localStorage.setItem(HAS_STARTED_KEY, 'true')
  if (isFirstStart && parameters.get('journal') !== 'empty') await loadSampleJournal(services)

  registerRootComponent(() => <App services={services} />)
}

if (isDesktopWindow()) showPhoneFrame()
else startPreview()
