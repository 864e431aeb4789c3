import type { TokenStorage } from '../PlatformServices'
import type { Keychain } from './keychain'

const SERVICE = 'org.fieldhouse.app.tokens'

export function createTokenStorage(keychain: Keychain): TokenStorage {
  return {
    async getTokens() {
      const json = await keychain.getSecret(SERVICE)
      return json === null ? null : JSON.parse(json)
    },
    setTokens: (tokens) => keychain.setSecret(SERVICE, JSON.stringify(tokens)),
    clearTokens: () => keychain.removeSecret(SERVICE),
  }
}
