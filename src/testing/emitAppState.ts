import { AppState, type AppStateStatus } from 'react-native'

/** Calls the listener that was most recently added to the Jest preset's AppState mock. */
export function emitAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState)
}
