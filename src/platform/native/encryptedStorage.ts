import { bytesToHex, randomBytes } from '@noble/hashes/utils'
import { createMMKV, deleteMMKV } from 'react-native-mmkv'

import type { EncryptedStorage } from '../PlatformServices'
import type { Keychain } from './keychain'
import { memoizeAsync } from './memoizeAsync'

const STORE_ID = 'encrypted'
const KEY_SERVICE = 'org.fieldhouse.app.encryption-key'
// In hexadecimal this fills the 32 characters that MMKV accepts as an AES-256 key.
const KEY_BYTE_COUNT = 16

export function createEncryptedStorage(keychain: Keychain): EncryptedStorage {
  const openStore = memoizeAsync(async () => {
    const encryptionKey = (await keychain.getSecret(KEY_SERVICE)) ?? (await createKey(keychain))
    return createMMKV({ id: STORE_ID, encryptionKey, encryptionType: 'AES-256' })
  })

  return {
    async getItem(key) {
      const store = await openStore()
      return store.getString(key) ?? null
    },
    async setItem(key, value) {
      const store = await openStore()
      store.set(key, value)
    },
    async removeItem(key) {
      const store = await openStore()
      store.remove(key)
    },
    // The next call finds no key, so it deletes the file.
    reset: () => keychain.removeSecret(KEY_SERVICE),
  }
}

async function createKey(keychain: Keychain): Promise<string> {
  // A file that was encrypted with a lost key cannot be read.
  deleteMMKV(STORE_ID)
  const encryptionKey = bytesToHex(randomBytes(KEY_BYTE_COUNT))
  await keychain.setSecret(KEY_SERVICE, encryptionKey)
  return encryptionKey
}
