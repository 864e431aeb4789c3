import { NativeModules } from 'react-native'

type Options = { service: string }

/** The rejections of KeychainModule.kt and RNKeychainManager.mm in react-native-keychain 11. */
export const KEYCHAIN_ERROR_CODES = [
  'E_STORAGE_ACCESS_ERROR',
  'E_INTERNAL_ERROR',
  'E_AUTH_INTERACTION_NOT_ALLOWED',
]

const secrets = new Map<string, string>()
const readFailures = new Map<string, { code: string; count: number }>()

/** Stands in for the native half of react-native-keychain. Import it before the library. */
export const keychainModule = {
  getGenericPasswordForOptions: async ({ service }: Options) => {
    const failure = readFailures.get(service)
    // Both platforms fail on an entry that exists, and resolve to false without one.
    if (!secrets.has(service)) return false
    if (failure && failure.count-- > 0) {
      throw Object.assign(new Error('Keychain error'), { code: failure.code })
    }
    return { service, password: secrets.get(service) }
  },
  setGenericPasswordForOptions: jest.fn(
    async ({ service }: Options, _username: string, password: string) => {
      secrets.set(service, password)
      return { service }
    },
  ),
  resetGenericPasswordForOptions: async ({ service }: Options) => {
    secrets.delete(service)
    return true
  },
}

NativeModules.RNKeychainManager = keychainModule

beforeEach(() => {
  secrets.clear()
  readFailures.clear()
})

/** Rejects the next `count` reads of `service`. */
export function failKeychainReads(service: string, count: number, code = 'E_INTERNAL_ERROR'): void {
  readFailures.set(service, { code, count })
}
