import { showBanner } from './banner'

/** Stands in for the app's page in the system settings, with one switch for the camera and notifications. */
export class SystemSettings {
  constructor({ arePermissionsDenied }) {
    this.arePermissionsDenied = arePermissionsDenied
  }

  open() {
    showBanner({
      title: 'System settings',
      body: 'Tap to allow the camera and notifications.',
      onPress: () => {
        this.arePermissionsDenied = false
        // AppState reports this event as a return to the foreground.
        document.dispatchEvent(new Event('visibilitychange'))
      },
    })
  }
}
