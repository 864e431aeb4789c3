import type { PlatformServices, TokenStorage } from '../../src/platform/PlatformServices'

type LocalStorage = PlatformServices['keyValueStorage'] & PlatformServices['encryptedStorage']

const TOKENS_KEY = 'keychain:tokens'

/** Prefixes each localStorage key with `namespace`, so tests can tell the stores apart. */
export function createLocalStorage(namespace: string): LocalStorage {
  const prefix = `${namespace}:`
  const listKeys = () => Object.keys(localStorage).filter((key) => key.startsWith(prefix))
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () => listKeys().map((key) => key.slice(prefix.length)),
    reset: async () => listKeys().forEach((key) => localStorage.removeItem(key)),
  }
}

export const tokenStorage: TokenStorage = {
  getTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  setTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  async clearTokens() {
    localStorage.removeItem(TOKENS_KEY)
    // Resets the URL, which the navigator reads, so that the next session starts at Home as on a
    // phone.
    history.replaceState(null, '', '/')
  },
}
