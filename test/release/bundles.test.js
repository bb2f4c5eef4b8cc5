import fs from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist')
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f'

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath))
}

describe.each(['ios', 'android'])('the %s bundle', platform => {
  const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`))
  const findSources = pattern => sources.filter(source => pattern.test(source))

  test('is Hermes bytecode', () => {
    expect(readOutputFile(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER)
  })

  test('holds the phone entry point and its services', () => {
    expect(sources).toEqual(expect.arrayContaining(['/index.js', '/app/platform/createDeviceServices.js']))
  })

  test('holds nothing from dev/, test/, bench/ or functions/', () => {
    expect(findSources(/^\/(dev|test|bench|functions)\//)).toEqual([])
  })

  test('holds no package of the preview or the tests', () => {
    expect(findSources(/\/node_modules\/(react-native-web|react-dom|idb-keyval|better-sqlite3|jszip)\//)).toEqual([])
  })

  test("holds one build of Firebase's core, with which Auth, Firestore and Functions all register", () => {
    expect(findSources(/\/@firebase\/app\/dist\//)).toHaveLength(1)
  })

  test('holds the React Native build of Firebase Auth, the only one that can store a session', () => {
    expect(findSources(/\/@firebase\/auth\/dist\/rn\//)).not.toEqual([])
  })
})
