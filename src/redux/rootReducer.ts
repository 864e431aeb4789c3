import { combineReducers } from '@reduxjs/toolkit'
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist'

import { apiReducer } from '../api/deniedRecords'
import type { KeyValueStorage } from '../platform/PlatformServices'
import { writeProgressSlice } from '../writes/writeProgress'
import { connectivitySlice } from './connectivity'
import { deferredTagsSlice } from './deferredTags'
import { encryptedReducer } from './encrypted'
import { encryptedMigrations, getLatestVersion, revocationMigrations } from './migrations'
import { offlineSlice } from './offline/offlineSlice'
import { preferencesSlice } from './preferences'
import { pushSlice } from './push'
import { revocationsSlice } from './revocations'
import { sessionSlice } from './session'
import { storageStatusSlice } from './storage/storageStatus'

/** `offline` and `preferences` are stored by storage/createOfflinePersistor.ts. */
export function createRootReducer(encryptedStorage: KeyValueStorage) {
  return combineReducers({
    api: apiReducer,
    connectivity: connectivitySlice.reducer,
    deferredTags: deferredTagsSlice.reducer,
    encrypted: persistReducer(
      createPersistConfig('encrypted', encryptedStorage, encryptedMigrations),
      encryptedReducer,
    ),
    offline: offlineSlice.reducer,
    preferences: preferencesSlice.reducer,
    push: pushSlice.reducer,
    // Separate from `encrypted`, which is erased at sign-out.
    revocations: persistReducer(
      createPersistConfig('revocations', encryptedStorage, revocationMigrations),
      revocationsSlice.reducer,
    ),
    session: sessionSlice.reducer,
    storageStatus: storageStatusSlice.reducer,
    writeProgress: writeProgressSlice.reducer,
  })
}

function createPersistConfig(key: string, storage: KeyValueStorage, migrations: MigrationManifest) {
  return {
    key,
    migrate: createMigrate(migrations),
    storage,
    // After a timeout, redux-persist would overwrite slow storage with the initial state.
    timeout: 0,
    version: getLatestVersion(migrations),
  }
}
