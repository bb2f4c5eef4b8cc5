import { describeFileStorageContract } from '../contracts/fileStorageContract'
import { createTemporaryDirectory } from '../support/cleanup'
import { NodeFileStorage } from './NodeFileStorage'

describeFileStorageContract(() => {
  const fileStorage = new NodeFileStorage(createTemporaryDirectory())
  return { fileStorage, createTemporaryFile: content => fileStorage.createTemporaryFile(content) }
})
