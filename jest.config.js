const CORE_DIRECTORIES = ['domain', 'database', 'media', 'sync', 'backup', 'store', 'i18n', 'fakes']
const PHONE_DIRECTORIES = ['screens', 'components', 'platform']

// These packages are published as ES modules or with JSX.
const TRANSFORMED_PACKAGES = [
  '(@?react-native|@?expo|@react-navigation|@gorhom|@?firebase)[^/]*',
  '@shopify/flash-list',
  'standard-navigation',
  'color[^/]*',
]

function getTestPatterns(directories) {
  return directories.map(directory => `<rootDir>/test/${directory}/**/*.test.js`)
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: getTestPatterns(PHONE_DIRECTORIES),
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js', '<rootDir>/test/support/setupCleanup.js'],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: getTestPatterns(CORE_DIRECTORIES),
      setupFilesAfterEnv: ['<rootDir>/test/support/setupCleanup.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
}
