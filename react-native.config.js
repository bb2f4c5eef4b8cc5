module.exports = {
  dependencies: {
    // The app uses it only to exclude files from iCloud's backup. On Android it would add permissions.
    'react-native-blob-util': { platforms: { android: null } },
  },
}
