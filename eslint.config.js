const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const jestPlugin = require('eslint-plugin-jest')
const globals = require('globals')

/** The directories of app/. Each imports only from its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['context', 'hooks'],
  ['store'],
  ['sync', 'backup'],
  ['media'],
  ['database'],
  ['style', 'i18n'],
  ['domain'],
]
const SERVICE_DIRECTORIES = ['platform', 'api']
const CORE_DIRECTORIES = ['store', 'sync', 'backup', 'media', 'database', 'i18n', 'domain']

const MISSING_API_MESSAGE = 'Hermes and React Native do not implement it.'
const PHONE_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
]
const PHONE_MISSING_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'Iterator',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
]
const ITERATOR_HELPER_SELECTOR = [
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray|take|drop)$/]',
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]',
  ':not([callee.object.callee.object.name="Object"])',
].join('')
const UNMAPPED_ARIA_LABEL_SELECTOR =
  'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView|FlatList|Switch)$/] > JSXAttribute[name.name="aria-label"]'

const toAppPaths = directories => directories.map(directory => `./app/${directory}`)

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: toAppPaths(layer),
    from: toAppPaths([...LAYERS.slice(0, index).flat(), ...SERVICE_DIRECTORIES]),
  })),
  { target: toAppPaths(SERVICE_DIRECTORIES), from: toAppPaths(LAYERS.slice(0, -1).flat()) },
  { target: './App.js', from: toAppPaths(SERVICE_DIRECTORIES) },
  { target: ['./app', './App.js', './index.js'], from: ['./dev', './test', './bench', './functions'] },
  { target: './functions', from: ['./app', './dev', './test', './bench'] },
]

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These parse every imported package, which takes minutes. Metro and Jest fail on the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...PHONE_MISSING_GLOBALS.map(name => ({ name, message: MISSING_API_MESSAGE })),
        { name: '__DEV__', message: 'An entry point passes in what differs between builds.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers; spread into an array first.' },
        { selector: UNMAPPED_ARIA_LABEL_SELECTOR, message: 'On a phone this component needs accessibilityLabel.' },
      ],
      'no-restricted-properties': [
        'error',
        ...PHONE_MISSING_PROPERTIES.map(restriction => ({ ...restriction, message: MISSING_API_MESSAGE })),
      ],
    },
  },
  {
    files: CORE_DIRECTORIES.map(directory => `app/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo|firebase)', message: 'The core runs under plain Node; use a service.' }],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'functions/**', 'dev/**', 'test/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      // Contract suites are exported, so that each implementation runs the same one.
      'jest/no-export': 'off',
    },
  },
])
