import type {
  KeyValueStorage,
  PlatformServices,
  TokenStorage,
} from '../../platform/PlatformServices'
import { readUntilSuccessful, type RetryingWriter } from './retries'
import type { SecureStore } from './storageStatus'

/**
 * Returns the two stores with methods that never reject. A read stays pending until it succeeds,
 * because after a rejected one redux-persist starts empty and overwrites what is stored.
 */
export function guardSecureStores(
  { encryptedStorage, tokenStorage }: PlatformServices,
  writeWithRetries: RetryingWriter,
  onReadFailure: (store: SecureStore) => void,
): { encryptedStorage: KeyValueStorage; tokenStorage: TokenStorage } {
  return {
    encryptedStorage: {
      getItem: (key) =>
        readUntilSuccessful(
          () => encryptedStorage.getItem(key),
          () => onReadFailure('encryptedStorage'),
        ),
      setItem: (key, value) => writeWithRetries(key, () => encryptedStorage.setItem(key, value)),
      removeItem: (key) => writeWithRetries(key, () => encryptedStorage.removeItem(key)),
    },
    tokenStorage: {
      getTokens: () =>
        readUntilSuccessful(
          () => tokenStorage.getTokens(),
          () => onReadFailure('tokenStorage'),
        ),
      setTokens: (tokens) => writeWithRetries('tokens', () => tokenStorage.setTokens(tokens)),
      clearTokens: () => writeWithRetries('tokens', () => tokenStorage.clearTokens()),
    },
  }
}
