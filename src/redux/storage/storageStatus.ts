import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { AppThunk } from '../store'

/** The two stores that depend on the keychain. The launch waits until both have been read. */
export type SecureStore = 'encryptedStorage' | 'tokenStorage'

type StorageStatus = { unreadableStore: SecureStore | null; failedWriteCount: number }

const initialState: StorageStatus = { unreadableStore: null, failedWriteCount: 0 }

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageReadFailed(state, action: PayloadAction<SecureStore>) {
      state.unreadableStore = action.payload
    },
    storageWriteFailed(state) {
      state.failedWriteCount += 1
    },
  },
})

export const { storageReadFailed, storageWriteFailed } = storageStatusSlice.actions

/** Erases the tokens, and the encrypted storage if that is unreadable, so that the launch ends. */
export function resetUnreadableStore(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    await services.tokenStorage.clearTokens()
    if (getState().storageStatus.unreadableStore === 'encryptedStorage') {
      await services.encryptedStorage.reset()
    }
  }
}
