import { addDish, createLinkUrls, createMediaItem, createPhotos, createTagNames, editDish } from '../support/builders'
import { pickAssets, saveSession } from '../support/editorHelpers'
import { createSyncedPair, syncDevices } from '../support/syncHelpers'
import { createTestDevice } from '../support/testDevice'

describe('a pull during an edit', () => {
  async function typeNotesInSyncedDish() {
    const { deviceA: device, deviceB: otherDevice } = await createSyncedPair()
    const dish = await addDish(device, { tagNames: ['Spicy'], media: [await createMediaItem(device)] })
    await syncDevices(device, otherDevice)
    const session = await device.editorStore.openSession({ dishId: dish.id })
    session.form.setValue('notes', 'Less salt')
    return { device, otherDevice, dish, session }
  }

  test('does not replace what the user typed', async () => {
    const { device, otherDevice, dish, session } = await typeNotesInSyncedDish()
    await editDish(otherDevice, dish.id, { notes: 'More salt' })

    await syncDevices(otherDevice, device)

    expect(await saveSession(device, session)).toMatchObject({ notes: 'Less salt' })
  })

  test('keeps its changes to what the user left alone', async () => {
    const { device, otherDevice, dish, session } = await typeNotesInSyncedDish()
    await editDish(otherDevice, dish.id, { rating: 5, tagNames: ['Spicy', 'Quick'], media: [] })

    await syncDevices(otherDevice, device)

    expect(await saveSession(device, session)).toMatchObject({
      rating: 5,
      tags: [{ name: 'Spicy' }, { name: 'Quick' }],
      media: [],
    })
  })

  test('that deletes the dish is undone by the save, photo included', async () => {
    const { device, otherDevice, dish, session } = await typeNotesInSyncedDish()
    await otherDevice.dishRepository.deleteDish(dish.id)
    await syncDevices(otherDevice, device)

    await session.saveDish()
    await syncDevices(device, otherDevice)

    const restoredDish = await otherDevice.dishRepository.getDish(dish.id)
    expect(restoredDish).toMatchObject({ notes: 'Less salt', tags: [{ name: 'Spicy' }] })
    expect(await device.mediaFileStore.loadFile(restoredDish.media[0], 'full')).toMatchObject({ status: 'ready' })
  })
})

test('saving without a change does not make the dish newer', async () => {
  const device = await createTestDevice()
  const dish = await addDish(device)
  const session = await device.editorStore.openSession({ dishId: dish.id })

  expect(await saveSession(device, session)).toMatchObject({ updatedAt: dish.updatedAt })
  expect(session.status).toBe('saved')
})

test.each(['dishId', 'sourceDishId'])('no editor opens when %s names a deleted dish', async parameterName => {
  const device = await createTestDevice()
  const dish = await addDish(device)
  await device.dishRepository.deleteDish(dish.id)

  expect(await device.editorStore.openSession({ [parameterName]: dish.id })).toBeNull()
})

describe('a dish that a merge took over its limits', () => {
  async function openOversizedDish() {
    const device = await createTestDevice()
    const media = await createPhotos(device, 21)
    const dish = await addDish(device, { tagNames: createTagNames(16), linkUrls: createLinkUrls(11), media })
    return { device, session: await device.editorStore.openSession({ dishId: dish.id }) }
  }

  test('can be saved with all of its children', async () => {
    const { device, session } = await openOversizedDish()
    session.form.setValue('rating', 4)

    const { rating, tags, links, media } = await saveSession(device, session)

    expect(rating).toBe(4)
    expect(tags).toHaveLength(16)
    expect(links).toHaveLength(11)
    expect(media).toHaveLength(21)
  })

  test('accepts no further child', async () => {
    const { device, session } = await openOversizedDish()
    const { form, mediaList } = session

    form.addTag('Extra')
    form.setValue('linkText', 'https://example.org')
    form.addLink()
    await pickAssets(device, session, [{}])

    expect(form).toMatchObject({ tagError: 'tooManyTags', linkError: 'tooManyLinks' })
    expect(mediaList.errors).toEqual(['tooManyMedia'])
  })
})
