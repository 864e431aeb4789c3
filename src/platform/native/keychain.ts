import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'

import type { KeyValueStorage } from '../PlatformServices'
import { memoizeAsync } from './memoizeAsync'

const SERVICES = ['org.fieldhouse.app.tokens', 'org.fieldhouse.app.encryption-key'] as const
const INITIALIZED_KEY = 'isKeychainInitialized'

type Service = (typeof SERVICES)[number]

export type Keychain = {
  getSecret(service: Service): Promise<string | null>
  setSecret(service: Service, secret: string): Promise<void>
  removeSecret(service: Service): Promise<void>
}

export function createKeychain(installationStorage: KeyValueStorage): Keychain {
  // The iOS keychain outlives an uninstall and installationStorage does not. Without this reset,
  // a reinstalled app would start signed in as its previous user.
  const resetOnFirstLaunch = memoizeAsync(async () => {
    if ((await installationStorage.getItem(INITIALIZED_KEY)) === null) {
      await Promise.all(SERVICES.map((service) => resetGenericPassword({ service })))
      await installationStorage.setItem(INITIALIZED_KEY, 'true')
    }
  })

  return {
    async getSecret(service) {
      await resetOnFirstLaunch()
      const credentials = await getGenericPassword({ service })
      return credentials ? credentials.password : null
    },
    async setSecret(service, secret) {
      await resetOnFirstLaunch()
      const result = await setGenericPassword('fieldhouse', secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      })
      if (!result) {
        throw new Error(`setGenericPassword returned false for service ${service}`)
      }
    },
    async removeSecret(service) {
      await resetOnFirstLaunch()
      await resetGenericPassword({ service })
    },
  }
}
