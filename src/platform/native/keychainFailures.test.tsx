// The whole app on the phone's storage adapters, react-native-keychain's JavaScript and redux-persist.
import {
  failKeychainReads,
  KEYCHAIN_ERROR_CODES,
  keychainModule,
} from '../../testing/fakeKeychainModule'

import { act, screen, waitFor } from '@testing-library/react-native'
import type { Configuration, MMKV } from 'react-native-mmkv'

import { selectUnsyncedCount } from '../../redux/attendance/selectors'
import { mockRoster, pressMark } from '../../testing/attendanceScreens'
import { createVolunteer } from '../../testing/factories/attendance'
import { createFakePlatformServices, createFakeStorage } from '../../testing/fakePlatformServices'
import { pressButton } from '../../testing/interactions'
import { mockResponse, mockRoute } from '../../testing/mockApi'
import { renderApp, renderLaunch } from '../../testing/renderApp'
import { stopRuntime, STORED_TOKENS } from '../../testing/runtime'
import { createEncryptedStorage } from './encryptedStorage'
import { createKeychain } from './keychain'
import { createTokenStorage } from './tokenStorage'

const KEY_SERVICE = 'org.fieldhouse.app.encryption-key'
const TOKEN_SERVICE = 'org.fieldhouse.app.tokens'

let mockFile: MMKV | null = null

jest.mock('react-native-nitro-modules', () => ({}))
// Under Jest, MMKV's own createMMKV returns a new in-memory store. This keeps it between launches.
jest.mock('react-native-mmkv', () => ({
  createMMKV: (configuration: Configuration) =>
    (mockFile ??= jest.requireActual('react-native-mmkv').createMMKV(configuration)),
  deleteMMKV: () => (mockFile = null),
}))

/** Returns a function that creates the services of each launch on one phone. */
function installApp() {
  const fakeServices = createFakePlatformServices()
  const installationStorage = createFakeStorage()
  return () => {
    const keychain = createKeychain(installationStorage)
    return {
      ...fakeServices,
      encryptedStorage: { ...fakeServices.encryptedStorage, ...createEncryptedStorage(keychain) },
      tokenStorage: createTokenStorage(keychain),
    }
  }
}

async function openRoster() {
  const createServices = installApp()
  mockRoster()
  const services = createServices()
  const app = await renderApp({ me: createVolunteer(), services, target: 'attendance/session-1' })
  await screen.findByText('Peanuts')
  app.setOnline(false)
  return { createServices }
}

/** Returns the services of the launch after one that queued a mark offline. */
async function queueMark() {
  const { createServices } = await openRoster()
  pressMark('Present: Ava Whitfield')
  await stopRuntime()
  return createServices()
}

function readStoredState() {
  return mockFile?.getString('persist:encrypted')
}

test.each(KEYCHAIN_ERROR_CODES)(
  'a queued mark survives one read that fails with %s',
  async (code) => {
    const services = await queueMark()
    failKeychainReads(KEY_SERVICE, 1, code)

    const { store } = await renderApp({ services, storeTokens: false })

    expect(selectUnsyncedCount(store.getState())).toBe(1)
  },
)

test('the session survives one failed read of the tokens', async () => {
  const services = await queueMark()
  failKeychainReads(TOKEN_SERVICE, 1)

  const { store } = await renderApp({ services, storeTokens: false })

  expect(store.getState().session.status).toBe('active')
})

test('while every read fails, the launch says so and overwrites nothing', async () => {
  const services = await queueMark()
  const storedState = readStoredState()
  failKeychainReads(KEY_SERVICE, Infinity)

  const { persistor, store } = renderLaunch(services)
  await screen.findByText(/Nothing has been erased/)
  await persistor.flush()

  expect(readStoredState()).toBe(storedState)
  failKeychainReads(KEY_SERVICE, 0)
  await waitFor(() => expect(store.getState().session.status).toBe('active'))
  expect(selectUnsyncedCount(store.getState())).toBe(1)
})

test('starting over leads to sign-in when the key is lost for good', async () => {
  const services = await queueMark()
  failKeychainReads(KEY_SERVICE, Infinity)
  renderLaunch(services)

  await pressButton('Start over')
  await pressButton('Erase and start over')

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

test('signing in again after unreadable tokens keeps the queued mark', async () => {
  const services = await queueMark()
  failKeychainReads(TOKEN_SERVICE, Infinity)
  const { store } = renderLaunch(services)

  await pressButton('Sign in again')

  await screen.findByRole('button', { name: 'Sign in' })
  expect(selectUnsyncedCount(store.getState())).toBe(1)
})

test('a mark that MMKV refuses is reported, and stored by a retry', async () => {
  await openRoster()
  // HybridMMKV::set throws when the write fails.
  const set = jest.spyOn(mockFile as MMKV, 'set').mockImplementation(() => {
    throw new Error('Failed to set value for key "persist:encrypted"!')
  })

  pressMark('Late: Ava Whitfield')

  expect(await screen.findByText(/couldn't save your latest changes/)).toBeOnTheScreen()
  set.mockRestore()
  await waitFor(() => expect(readStoredState()).toContain('late'))
})

test('renewed tokens that the keychain refuses are stored by a retry', async () => {
  const services = installApp()()
  const { apiClient } = await renderApp({ services })
  mockResponse('POST /auth/refresh', { access_token: 'access-2', refresh_token: 'refresh-2' })
  mockRoute('GET /cards', ({ headers }) => {
    const isExpired = headers.get('Authorization') === `Bearer ${STORED_TOKENS.accessToken}`
    return isExpired ? new Response(null, { status: 401 }) : Response.json([])
  })
  keychainModule.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keychain error'))

  await act(() => apiClient.sendRequest({ url: '/cards' }))

  await waitFor(async () =>
    expect(await services.tokenStorage.getTokens()).toMatchObject({ refreshToken: 'refresh-2' }),
  )
})
