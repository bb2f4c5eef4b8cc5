import fc from 'fast-check'

import { purgeDeletedRecords } from '../../app/database/purge'
import { DAY_MS } from '../../functions/durations'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, editDish } from '../support/builders'
import { shiftClock, signInDevice, waitUntilIdle } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

export const DEVICE_COUNT = 3

async function pickDish(device, index) {
  const dishes = await device.dishRepository.listDishes({}, { limit: 100 })
  return dishes[index % dishes.length]
}

async function pickTag(device, index) {
  const tags = await device.tagRepository.listTags()
  return tags[index % tags.length]
}

function buildPhoto(device) {
  return { id: device.services.generateId(), kind: 'photo', width: 1, height: 1, durationSec: null, bytes: 1 }
}

/** What a user does to the journal on one device. */
export const EDIT_STEPS = {
  addDish: (device, { tagNames }) =>
    addDish(device, { id: device.services.generateId(), tagNames, media: [buildPhoto(device)] }),
  async editFields(device, { targetIndex, name }) {
    const dish = await pickDish(device, targetIndex)
    if (dish) await editDish(device, dish.id, { name })
  },
  async replaceChildren(device, { targetIndex, name, tagNames }) {
    const dish = await pickDish(device, targetIndex)
    const children = { tagNames, linkUrls: [`https://example.com/${name}`], media: [buildPhoto(device)] }
    if (dish) await editDish(device, dish.id, children)
  },
  async deleteDish(device, { targetIndex }) {
    const dish = await pickDish(device, targetIndex)
    if (dish) await device.dishRepository.deleteDish(dish.id)
  },
  async renameTag(device, { targetIndex, name }) {
    const tag = await pickTag(device, targetIndex)
    if (tag) await device.tagRepository.renameTag(tag.id, name)
  },
  async deleteTag(device, { targetIndex }) {
    const tag = await pickTag(device, targetIndex)
    if (tag) await device.tagRepository.deleteTag(tag.id)
  },
}

/** What happens to one device. Its network faults are cleared after each step. */
export const SYSTEM_STEPS = {
  runSync: device => device.syncStore.syncNow(),
  syncAllAtOnce: (_device, _step, { devices }) => Promise.all(devices.map(device => device.syncStore.syncNow())),
  losePushReply(device) {
    device.services.cloud.network.dropReplies('pushRecords')
    return device.syncStore.syncNow()
  },
  interruptPull(device, { targetIndex }) {
    device.services.cloud.network.failRequestsAfter('listChangedRecords', targetIndex)
    return device.syncStore.syncNow()
  },
  editDuringPush(device, step) {
    const { network } = device.services.cloud
    network.interceptRequests('pushRecords', async handleRequest => {
      network.clearFaults()
      await EDIT_STEPS.editFields(device, step)
      return handleRequest()
    })
    return device.syncStore.syncNow()
  },
  pushDuringPull(device, { deviceIndex }, { devices }) {
    const { network } = device.services.cloud
    network.interceptRequests('listChangedRecords', async handleRequest => {
      network.clearFaults()
      await devices[(deviceIndex + 1) % DEVICE_COUNT].syncStore.syncNow()
      return handleRequest()
    })
    return device.syncStore.syncNow()
  },
  skewClock: (device, { durationMs }) => shiftClock(device, durationMs),
  async restartApp(device, { deviceIndex }, { devices }) {
    device.services.cloud.network.failRequests(ALL_REQUESTS)
    devices[deviceIndex] = await restartDevice(device)
    await waitUntilIdle(devices[deviceIndex])
  },
  async editSignedOut(device, step, { backend }) {
    await device.accountStore.signOut({ shouldKeepCopy: true, shouldSkipChecks: true })
    await Object.values(EDIT_STEPS)[step.targetIndex](device, step)
    await signInDevice(device, backend)
  },
  async purgeAfter31Days(device, _step, { backend, devices }) {
    backend.clock.time += 31 * DAY_MS
    for (const otherDevice of devices) shiftClock(otherDevice, 31 * DAY_MS)
    backend.purgeDeletedRecords()
    await purgeDeletedRecords(device.database, device.services.clock.now())
  },
}

// With so few names, devices often create the same tag, and a rename is often a merge.
const nameArbitrary = fc.constantFrom('hot', 'Hot', 'mild', 'sweet', 'sour')

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(EDIT_STEPS)) },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(SYSTEM_STEPS)) },
    { weight: 2, arbitrary: fc.constantFrom('runSync', 'skewClock') },
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  targetIndex: fc.nat(Object.keys(EDIT_STEPS).length - 1),
  name: nameArbitrary,
  tagNames: fc.array(nameArbitrary, { maxLength: 3 }),
  durationMs: fc.constantFrom(-400 * DAY_MS, -60_000, -1, 1, 60_000, 400 * DAY_MS),
})

export const historyArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' })
