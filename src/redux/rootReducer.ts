import { combineReducers } from '@reduxjs/toolkit'
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist'

import { apiReducer } from '../api/deniedRecords'
import { offlineCacheTransform } from '../api/offlineCache'
import type { KeyValueStorage, PlatformServices } from '../platform/PlatformServices'
import { writeProgressSlice } from '../writes/writeProgress'
import { connectivitySlice } from './connectivity'
import { encryptedReducer } from './encrypted'
import { encryptedMigrations, revocationMigrations, rootMigrations } from './migrations'
import { preferencesSlice } from './preferences'
import { pushSlice } from './push'
import { revocationsSlice } from './revocations'
import { sessionSlice } from './session'

/** Stored unencrypted, so none of these may hold health, billing or card data. */
const PERSISTED_SLICES = ['api', 'preferences']

export function createRootReducer({ encryptedStorage, keyValueStorage }: PlatformServices) {
  const reducer = combineReducers({
    api: apiReducer,
    connectivity: connectivitySlice.reducer,
    encrypted: persistReducer(
      createPersistConfig('encrypted', encryptedStorage, encryptedMigrations),
      encryptedReducer,
    ),
    preferences: preferencesSlice.reducer,
    push: pushSlice.reducer,
    // Separate from `encrypted`, which is erased at sign-out.
    revocations: persistReducer(
      createPersistConfig('revocations', encryptedStorage, revocationMigrations),
      revocationsSlice.reducer,
    ),
    session: sessionSlice.reducer,
    writeProgress: writeProgressSlice.reducer,
  })

  return persistReducer<ReturnType<typeof reducer>>(
    {
      ...createPersistConfig('root', keyValueStorage, rootMigrations),
      transforms: [offlineCacheTransform],
      whitelist: PERSISTED_SLICES,
    },
    reducer,
  )
}

function createPersistConfig(key: string, storage: KeyValueStorage, migrations: MigrationManifest) {
  return {
    key,
    migrate: createMigrate(migrations),
    storage,
    // After a timeout, redux-persist would overwrite slow storage with the initial state.
    timeout: 0,
    version: Math.max(1, ...Object.keys(migrations).map(Number)),
  }
}
