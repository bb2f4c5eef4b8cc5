const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

/**
 * Makes the app's `allowBackup` override that of its libraries. TAndroidLame, a Maven dependency of
 * react-native-compressor, sets it to true, and Gradle's manifest merger fails on the conflict.
 */
module.exports = function withAllowBackupOverride(config) {
  return withAndroidManifest(config, manifestConfig => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['tools:replace'] = 'android:allowBackup'
    return manifestConfig
  })
}
