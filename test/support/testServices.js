import { randomUUID } from 'node:crypto'
import path from 'node:path'

import { FakeClock } from '../fakes/FakeClock'
import { FakeConnectivity } from '../fakes/FakeConnectivity'
import { FakeDocumentGateway } from '../fakes/FakeDocumentGateway'
import { FakeEventSource } from '../fakes/FakeEventSource'
import { FakeLinking } from '../fakes/FakeLinking'
import { FakeMediaPicker } from '../fakes/FakeMediaPicker'
import { FakeMediaProcessor } from '../fakes/FakeMediaProcessor'
import { FakeNotifier } from '../fakes/FakeNotifier'
import { FakeSettingsStorage } from '../fakes/FakeSettingsStorage'
import { NodeFileStorage } from '../fakes/NodeFileStorage'
import { openNodeSqlConnection } from '../fakes/sqlConnection'
import { createTemporaryDirectory } from './cleanup'

/**
 * Returns the `Services` of a new phone: real SQLite and real files in a temporary directory, and fakes for the rest.
 * `createCloud` receives the other services and returns the `Cloud`. `language` is the system language.
 */
export function createTestServices({ createCloud, language = 'en', ...overrides } = {}) {
  const directory = createTemporaryDirectory()
  const fileStorage = new NodeFileStorage(directory)
  const services = {
    openSqlConnection: () => openNodeSqlConnection(path.join(directory, 'journal.db')),
    fileStorage,
    mediaPicker: new FakeMediaPicker(fileStorage),
    mediaProcessor: new FakeMediaProcessor(fileStorage),
    notifier: new FakeNotifier(),
    documentGateway: new FakeDocumentGateway(fileStorage),
    connectivity: new FakeConnectivity(),
    appLifecycle: new FakeEventSource(),
    settingsStorage: new FakeSettingsStorage(),
    localization: { getLocales: () => [{ languageCode: language, regionCode: null }] },
    linking: new FakeLinking(),
    haptics: { playSelection() {}, playSuccess() {} },
    clock: new FakeClock(),
    generateId: randomUUID,
    appVersion: '1.0.0',
    ...overrides,
  }
  return { ...services, cloud: createCloud?.(services) ?? null }
}
