import { act, screen, waitFor } from '@testing-library/react-native'

import { RESEND_COOLDOWN_MS } from '../../app/store/account/SignInForm'
import { FakeBackend } from '../fakes/FakeBackend'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, listDishNames } from '../support/builders'
import { enterText, expectVisibleDishes, pressControl, relaunchApp, renderApp } from '../support/renderApp'
import { renderSignedInApp } from '../support/renderSignedInApp'
import { DEFAULT_EMAIL } from '../support/syncHelpers'

async function renderSignedOutAccount(options) {
  const backend = new FakeBackend()
  const device = await renderApp({ createCloud: backend.createCloud, ...options })
  await pressControl('Sync off')
  return { backend, device, network: device.services.cloud.network }
}

async function requestCode(email = DEFAULT_EMAIL) {
  await pressControl('Sign in')
  await enterText('Email address', email)
  await pressControl('Send code')
  await screen.findByLabelText('Six-digit code')
}

async function signIn(backend, email = DEFAULT_EMAIL) {
  await requestCode(email)
  await enterText('Six-digit code', backend.getLastSignInCode(email))
}

async function openAccount() {
  await pressControl('Settings', 'tab')
  await pressControl(/^Account/)
}

async function signOut(choiceTitle) {
  await openAccount()
  await pressControl('Sign out')
  await pressControl(choiceTitle)
}

async function openDeletionSheet() {
  await openAccount()
  await pressControl('Delete account and cloud data')
}

async function confirmDeletion(keywordText) {
  await pressControl('Continue')
  await enterText('Type DELETE to confirm', keywordText)
  await pressControl('Delete account')
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

describe('sign-in', () => {
  test('a build without a backend offers no sign-in', async () => {
    await renderApp()

    await openAccount()

    await expectText('Sync isn’t available')
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull()
  })

  test('the mailed code signs in and returns to Account', async () => {
    const { backend } = await renderSignedOutAccount()

    await signIn(backend)

    await expectText(/^Last synced today at 7:24\sPM$/)
    expect(screen.getByRole('heading', { name: DEFAULT_EMAIL })).toBeOnTheScreen()
  })

  test.each([
    ['invalidCode', /code isn’t right/],
    ['expiredCode', /no longer works/],
    ['unreachable', /Can’t connect/],
  ])('shows %s under the code field', async (errorCode, expectedText) => {
    const { backend, network } = await renderSignedOutAccount()
    network.failRequests('signInWithCode', errorCode)

    await signIn(backend)

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText)
  })

  test('sends a new code only after the cooldown', async () => {
    const { backend, device } = await renderSignedOutAccount()
    await requestCode()
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull()

    await act(() => device.services.clock.advanceTime(RESEND_COOLDOWN_MS))
    await pressControl('Send a new code')

    await expectText('A new code is on its way')
    expect(backend.sentMails).toHaveLength(2)
  })

  test('a mistyped address can be corrected', async () => {
    const { backend } = await renderSignedOutAccount()
    await requestCode('cok@example.com')

    await pressControl('Use a different address')
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('cok@example.com')
    await enterText('Email address', DEFAULT_EMAIL)
    await pressControl('Send code')

    expect(backend.sentMails.at(-1).email).toBe(DEFAULT_EMAIL)
  })
})

describe('merge choice', () => {
  async function signInWithLocalDish() {
    const { backend, device } = await renderSignedOutAccount({ seed: addDish })
    await signIn(backend)
    await screen.findByText('Bring your dishes along?')
    return { device, listCloudDishes: () => backend.listRecords(device.accountStore.accountId, 'dishes') }
  }

  async function declineMerge() {
    await pressControl('Don’t merge', 'radio')
    await pressControl('Continue')
    await screen.findByText('Everything is up to date')
  }

  test('merges by default', async () => {
    const { listCloudDishes } = await signInWithLocalDish()

    await pressControl('Continue')

    await waitFor(() => expect(listCloudDishes()).toMatchObject([{ name: 'Curry' }]))
  })

  test('a dish that is not merged is marked and stays out of the cloud', async () => {
    const { listCloudDishes } = await signInWithLocalDish()

    await declineMerge()
    await pressControl('Back')

    await expectText('Only on this phone')
    expect(listCloudDishes()).toEqual([])
  })

  test('Account offers to merge later', async () => {
    const { listCloudDishes } = await signInWithLocalDish()
    await declineMerge()

    await pressControl('Merge into your account')
    await pressControl('Continue')

    await waitFor(() => expect(listCloudDishes()).toMatchObject([{ name: 'Curry' }]))
  })

  test('is asked again after a restart', async () => {
    const { device } = await signInWithLocalDish()

    await relaunchApp(device)

    await expectText('Bring your dishes along?')
  })

  test('does not preselect merge for the dishes of another account', async () => {
    const { backend } = await renderSignedInApp()
    await signOut('Keep the copy')

    await signIn(backend, 'other@example.com')

    await expectText(/dishes from another account/)
    expect(screen.getByRole('radio', { name: 'Merge' })).not.toBeChecked()
  })
})

describe('sign-out', () => {
  test.each([
    ['Keep the copy', ['Curry']],
    ['Remove it from this phone', []],
  ])('"%s" leaves the dishes %j', async (choiceTitle, expectedNames) => {
    const { device } = await renderSignedInApp()

    await signOut(choiceTitle)

    await expectText('Signed out')
    expect(await listDishNames(device)).toEqual(expectedNames)
  })

  test('the download of cloud-only media shows progress and can be cancelled', async () => {
    const { network } = await renderSignedInApp()
    const { releaseReplies } = network.delayReplies('download')
    await signOut('Keep the copy')
    await expectText('0 of 1 saved to this phone')

    await pressControl('Cancel')
    await act(async () => releaseReplies())

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen()
  })

  test('gives the count of failed downloads, and a retry finishes', async () => {
    const { network } = await renderSignedInApp()
    network.failRequests('download')
    await signOut('Keep the copy')
    await expectText('Couldn’t download 1 photo or video')

    network.clearFaults()
    await pressControl('Try again')

    await expectText('Signed out')
  })

  test('asks before removing a copy that has pending changes', async () => {
    const { device, network } = await renderSignedInApp()
    network.failRequests(ALL_REQUESTS)
    await act(() => addDish(device, { name: 'Gyoza' }))
    await signOut('Remove it from this phone')
    await expectText('1 change hasn’t synced')

    await pressControl('Sign out anyway')

    await expectText('Signed out')
  })

  test('an ended session is explained, and offers to sign in again', async () => {
    const { device, network } = await renderSignedInApp()
    network.failRequests(ALL_REQUESTS, 'unauthenticated')
    await act(() => device.services.appLifecycle.emit('foreground'))
    await expectText('You’ve been signed out')

    await pressControl('Sign in')

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen()
  })
})

describe('account deletion', () => {
  test('needs the keyword', async () => {
    const { backend, uid } = await renderSignedInApp()
    await openDeletionSheet()

    await confirmDeletion('DEL')

    await expectText('Type the word DELETE first.')
    expect(backend.isAccountDeleted(uid)).toBe(false)
  })

  test('keeps the local copy by default', async () => {
    const { backend, device, uid } = await renderSignedInApp()
    await openDeletionSheet()

    await confirmDeletion(' ＤＥＬＥＴＥ ')

    await expectText('Account deleted')
    expect(backend.isAccountDeleted(uid)).toBe(true)
    expect(await listDishNames(device)).toEqual(['Curry'])
  })

  test('removes the local copy on request', async () => {
    const { device } = await renderSignedInApp()
    await openDeletionSheet()

    await pressControl('Erase it from this phone too', 'radio')
    await confirmDeletion('DELETE')

    await expectText('Account deleted')
    expect(await listDishNames(device)).toEqual([])
  })

  test('offline, says why it failed', async () => {
    const { device } = await renderSignedInApp()
    await act(() => device.services.connectivity.setOnline(false))
    await openDeletionSheet()

    await confirmDeletion('DELETE')

    await expectText('Couldn’t delete your account')
    await expectText(/Can’t connect/)
  })

  test('on another phone signs this one out, says why, and keeps its journal', async () => {
    const { backend, device, uid } = await renderSignedInApp()
    backend.deleteAccount(uid)

    await act(() => device.services.appLifecycle.emit('foreground'))

    await expectText('Your account was deleted')
    await pressControl('Close')
    await expectText('Sync off')
    await expectVisibleDishes(['Curry'])
  })
})
