import type { KeyValueStorage, TokenStorage } from '../../src/platform/PlatformServices'

const TOKENS_KEY = 'keychain:tokens'

/** Prefixes each localStorage key with `namespace`, so tests can tell the stores apart. */
export function createLocalStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    clear: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key)),
  }
}

export const tokenStorage: TokenStorage = {
  getTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  setTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
}
