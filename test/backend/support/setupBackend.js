import { EMULATOR_PORTS, HOST, PROJECT_ID } from '../settings'
import { closeAdminApp } from './admin'

const DOCUMENTS_URL = `http://${HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`

async function clearFirestore() {
  const { ok, status } = await fetch(DOCUMENTS_URL, { method: 'DELETE' })
  if (!ok) throw new Error(`Clearing the Firestore emulator failed with HTTP status ${status}`)
}

beforeEach(clearFirestore)
afterAll(closeAdminApp)
