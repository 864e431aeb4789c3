import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { persistStore, type Persistor } from 'redux-persist'

import { ApiClient } from '../api/ApiClient'
import { api } from '../api/generated'
import type { PlatformServices } from '../platform/PlatformServices'
import { appliedLookupListener } from '../writes/appliedLookups'
import { busyRetryScheduled, connectivityChanged } from './connectivity'
import { checkoutStatesListener } from './checkoutStates'
import { offlineRegistrationsListener } from './offlineRegistrations'
import { lostAccessListener } from './lostAccess'
import { createRootReducer } from './rootReducer'
import { endSession, restoreSession } from './session'

type ThunkExtra = {
  apiClient: ApiClient
  services: PlatformServices
  /** Resolves when the current state has been written to storage. */
  flushStorage(): Promise<void>
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }

export type AppRuntime = {
  apiClient: ApiClient
  persistor: Persistor
  services: PlatformServices
  store: AppStore
}

/** Creates the store and its API client, then restores the stored state and session. */
export function createAppRuntime(services: PlatformServices): AppRuntime {
  const apiClient = new ApiClient(services, {
    isOnline: () => store.getState().connectivity.isOnline,
    onBusy: () => store.dispatch(busyRetryScheduled()),
    onConnectivityChange: (isOnline) => store.dispatch(connectivityChanged(isOnline)),
    onSessionExpired: () => store.dispatch(endSession('expired')),
  })
  const extraArgument: ThunkExtra = { apiClient, services, flushStorage: () => persistor.flush() }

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
        appliedLookupListener.middleware,
      ),
    reducer: createRootReducer(services),
  })
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()))

  return { apiClient, persistor, services, store }
}
