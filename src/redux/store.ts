import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'

import { ApiClient } from '../api/ApiClient'
import { api, type SyncPart } from '../api/generated'
import type { PlatformServices } from '../platform/PlatformServices'
import { appliedLookupListener } from '../writes/appliedLookups'
import { busyRetryScheduled, connectivityChanged } from './connectivity'
import { checkoutStatesListener } from './checkoutStates'
import { createBatcher } from './offline/createBatcher'
import { pastRegistrationsListener } from './offline/pastRegistrations'
import { syncParts } from './offline/sync'
import { offlineRegistrationsListener } from './offlineRegistrations'
import { lostAccessListener } from './lostAccess'
import { createRootReducer } from './rootReducer'
import { endSession, restoreSession } from './session'
import { createOfflinePersistor } from './storage/createOfflinePersistor'
import { guardSecureStores } from './storage/guardSecureStores'
import { createRetryingWriter } from './storage/retries'
import { storageReadFailed, storageWriteFailed } from './storage/storageStatus'

export type ThunkExtra = {
  apiClient: ApiClient
  services: PlatformServices
  /** Resolves when the current state has been written to storage. */
  flushStorage(): Promise<void>
  /** Resolves when the next `GET /sync`, which will include `name`, has been applied. */
  syncPart(name: SyncPart): Promise<void>
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }

export type AppRuntime = {
  apiClient: ApiClient
  persistor: { flush(): Promise<void>; pause(): void }
  services: PlatformServices
  store: AppStore
}

/** Creates the store and its API client, then restores the stored state and session. */
export function createAppRuntime(services: PlatformServices): AppRuntime {
  const writeWithRetries = createRetryingWriter(() => store.dispatch(storageWriteFailed()))
  const { encryptedStorage, tokenStorage } = guardSecureStores(services, writeWithRetries, (name) =>
    store.dispatch(storageReadFailed(name)),
  )
  const apiClient = new ApiClient(
    { ...services, tokenStorage },
    {
      isOnline: () => store.getState().connectivity.isOnline,
      onBusy: () => store.dispatch(busyRetryScheduled()),
      onConnectivityChange: (isOnline) => store.dispatch(connectivityChanged(isOnline)),
      onSessionExpired: () => store.dispatch(endSession('expired')),
    },
  )
  const extraArgument: ThunkExtra = {
    apiClient,
    services,
    flushStorage,
    syncPart: createBatcher((names) => store.dispatch(syncParts(names))),
  }

  const store: AppStore = configureStore({
    devTools: __DEV__,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Both checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument },
      }).concat(
        api.middleware,
        lostAccessListener.middleware,
        checkoutStatesListener.middleware,
        offlineRegistrationsListener.middleware,
        pastRegistrationsListener.middleware,
        appliedLookupListener.middleware,
      ),
    reducer: createRootReducer(encryptedStorage),
  })

  const offlinePersistor = createOfflinePersistor(store, services.keyValueStorage, writeWithRetries)
  const offlineRestoration = offlinePersistor.restore()
  const encryptedPersistor = persistStore(store, null, async () => {
    await offlineRestoration
    store.dispatch(restoreSession())
  })

  async function flushStorage(): Promise<void> {
    await Promise.all([encryptedPersistor.flush(), offlinePersistor.flush()])
  }

  function pauseStorage(): void {
    encryptedPersistor.pause()
    offlinePersistor.pause()
  }

  return { apiClient, persistor: { flush: flushStorage, pause: pauseStorage }, services, store }
}
