import { describeAuthContract } from '../contracts/authContract'
import { describeMediaStoreContract } from '../contracts/mediaStoreContract'
import { describeRecordStoreContract } from '../contracts/recordStoreContract'
import { generateEmail } from '../support/signInInput'
import { createTestServices } from '../support/testServices'
import { FakeBackend } from './FakeBackend'

let backend

beforeEach(() => {
  backend = new FakeBackend()
})

async function createSignedInCloud() {
  const { cloud, fileStorage } = createTestServices({ createCloud: backend.createCloud })
  const email = generateEmail()
  await cloud.auth.requestSignInCode({ email, language: 'en' })
  const { uid } = await cloud.auth.signInWithCode({ email, code: backend.getLastSignInCode(email) })
  return { ...cloud, uid, fileStorage }
}

describeAuthContract(createSignedInCloud)
describeRecordStoreContract(createSignedInCloud)
describeMediaStoreContract(createSignedInCloud)
