import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'
import { createMMKV, deleteMMKV } from 'react-native-mmkv'

import { createFakeStorage } from '../../testing/fakePlatformServices'
import { createEncryptedStorage } from './encryptedStorage'
import { createKeychain } from './keychain'
import { createTokenStorage } from './tokenStorage'

const mockSecrets = new Map<string, string>()

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockSecrets.has(service) && { password: mockSecrets.get(service) },
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockSecrets.set(service, password)
    return { service }
  }),
  resetGenericPassword: jest.fn(async ({ service }) => mockSecrets.delete(service)),
}))
// Under Jest, MMKV's own createMMKV returns an in-memory store.
jest.mock('react-native-nitro-modules', () => ({}))
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
  deleteMMKV: jest.fn(),
}))

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' }

function launchApp(installationStorage = createFakeStorage()) {
  const keychain = createKeychain(installationStorage)
  return {
    tokenStorage: createTokenStorage(keychain),
    encryptedStorage: createEncryptedStorage(keychain),
  }
}

function getEncryptionKeys() {
  return jest.mocked(createMMKV).mock.calls.map(([configuration]) => configuration?.encryptionKey)
}

beforeEach(() => {
  mockSecrets.clear()
  jest.clearAllMocks()
})

describe('tokenStorage', () => {
  test('returns the stored tokens after a restart', async () => {
    const installationStorage = createFakeStorage()
    await launchApp(installationStorage).tokenStorage.setTokens(TOKENS)

    expect(await launchApp(installationStorage).tokenStorage.getTokens()).toEqual(TOKENS)
  })

  test('returns null after clearTokens', async () => {
    const { tokenStorage } = launchApp()
    await tokenStorage.setTokens(TOKENS)

    await tokenStorage.clearTokens()

    expect(await tokenStorage.getTokens()).toBeNull()
  })

  test('erases tokens left by a previous installation', async () => {
    await launchApp().tokenStorage.setTokens(TOKENS)

    expect(await launchApp().tokenStorage.getTokens()).toBeNull()
  })

  test('withholds tokens of a previous installation when erasing them fails', async () => {
    await launchApp().tokenStorage.setTokens(TOKENS)
    jest.mocked(resetGenericPassword).mockRejectedValueOnce(new Error('keychain locked'))

    await expect(launchApp().tokenStorage.getTokens()).rejects.toThrow('keychain locked')
  })

  test('binds the tokens to this device', async () => {
    await launchApp().tokenStorage.setTokens(TOKENS)

    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    })
  })

  test('rejects when the keychain refuses the write', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false)

    await expect(launchApp().tokenStorage.setTokens(TOKENS)).rejects.toThrow('returned false')
  })
})

describe('encryptedStorage', () => {
  test('returns a stored value', async () => {
    const { encryptedStorage } = launchApp()

    await encryptedStorage.setItem('roster', 'Ava')

    expect(await encryptedStorage.getItem('roster')).toBe('Ava')
  })

  test('returns null after removeItem', async () => {
    const { encryptedStorage } = launchApp()
    await encryptedStorage.setItem('roster', 'Ava')

    await encryptedStorage.removeItem('roster')

    expect(await encryptedStorage.getItem('roster')).toBeNull()
  })

  test('creates one 32-character key for parallel first calls', async () => {
    const { encryptedStorage } = launchApp()

    await Promise.all([encryptedStorage.getItem('roster'), encryptedStorage.getItem('marks')])

    expect(getEncryptionKeys()).toEqual([expect.stringMatching(/^[0-9a-f]{32}$/)])
  })

  test('reuses the key after a restart', async () => {
    const installationStorage = createFakeStorage()
    await launchApp(installationStorage).encryptedStorage.getItem('roster')

    await launchApp(installationStorage).encryptedStorage.getItem('roster')

    const [firstKey, secondKey] = getEncryptionKeys()
    expect(secondKey).toBe(firstKey)
  })

  test('keeps the stored data when the keychain cannot be read', async () => {
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('keychain locked'))

    await expect(launchApp().encryptedStorage.getItem('marks')).rejects.toThrow('keychain locked')

    expect(deleteMMKV).not.toHaveBeenCalled()
  })

  test('opens the store on the next call after a keychain error', async () => {
    const { encryptedStorage } = launchApp()
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('keychain locked'))
    await encryptedStorage.getItem('marks').catch(() => undefined)

    await encryptedStorage.setItem('marks', '[]')

    expect(await encryptedStorage.getItem('marks')).toBe('[]')
  })
})
