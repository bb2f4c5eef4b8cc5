import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import App from '../App'
import { createPreviewServices } from './createPreviewServices'
import { isDesktopWindow, showPhoneFrame } from './phoneFrame'

async function startPreview() {
  const parameters = new URLSearchParams(window.location.search)
  const services = await createPreviewServices({ arePermissionsDenied: parameters.get('permissions') === 'denied' })
  registerRootComponent(() => <App services={services} />)
}

if (isDesktopWindow()) showPhoneFrame()
else startPreview()
