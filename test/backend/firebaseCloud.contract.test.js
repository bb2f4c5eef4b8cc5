import { describeAuthContract } from '../contracts/authContract'
import { describeMediaStoreContract } from '../contracts/mediaStoreContract'
import { describeRecordStoreContract } from '../contracts/recordStoreContract'
import { createSignedInCloud } from './support/clients'

describeAuthContract(createSignedInCloud)
describeRecordStoreContract(createSignedInCloud)
describeMediaStoreContract(createSignedInCloud)
