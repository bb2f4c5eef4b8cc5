import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { AndroidConfig } from 'expo/config-plugins'

import japaneseStrings from '../../locales/ja.json'

const PROJECT_DIRECTORY = path.join(__dirname, '../..')

function runExpoCommand(program, commandArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${program}`), ...commandArguments, '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  )
  return JSON.parse(output)
}

/** Resolves to the manifests of the linked packages, which Gradle merges into the app's manifest. */
function readLibraryManifests() {
  const { modules } = runExpoCommand('autolinking', ['resolve', '--platform', 'android'])
  const { dependencies } = runExpoCommand('autolinking', ['react-native-config', '--platform', 'android'])
  const projects = [
    ...modules.flatMap(expoModule => expoModule.projects),
    ...Object.values(dependencies).map(dependency => dependency.platforms.android),
  ]
  const manifestPaths = projects.map(project => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
  return Promise.all(manifestPaths.filter(fs.existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync))
}

const { android, ios } = runExpoCommand('cli', ['config', '--type', 'introspect'])._internal.modResults

describe('Android', () => {
  test('declares only the permissions that the app uses', async () => {
    const manifests = [android.manifest, ...(await readLibraryManifests())]
    const declarations = manifests
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(element => element.$)
    const permissions = new Set(declarations.map(declaration => declaration['android:name']))
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name'])
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      // expo-image-picker requires it for the camera before Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ])
  })

  test('turns automatic backup off, whatever a library declares', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
    })
  })
})

describe('iOS', () => {
  // expo-dev-launcher adds the local network description, and a build phase of its own removes it from a release build.
  const permissionKeys = Object.keys(ios.infoPlist)
    .filter(key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort()

  test('declares only the permissions that the app uses', () => {
    expect(permissionKeys).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ])
  })

  test('has the name and every permission text in Japanese', () => {
    expect(Object.keys(japaneseStrings.ios).sort()).toEqual(['CFBundleDisplayName', ...permissionKeys])
  })

  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({})
  })

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', key => {
    expect(ios.infoPlist).not.toHaveProperty(key)
  })

  test('refuses unencrypted connections to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  })
})
