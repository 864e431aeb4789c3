import { act, cleanupAsync, waitFor } from '@testing-library/react-native'

import { api, type UserResponse } from '../api/generated'
import { createAppRuntime, type AppRuntime } from '../redux/store'
import { createFakePlatformServices, type FakePlatformServices } from './fakePlatformServices'
import { mockResponse, setApiReachable } from './mockApi'

export type RuntimeOptions = {
  me?: UserResponse
  services?: FakePlatformServices
  /** False leaves the keychain as it is, which is empty in new `services`. */
  storeTokens?: boolean
}

export type TestRuntime = AppRuntime & {
  services: FakePlatformServices
  /** Connects or disconnects both the device and the mock API. */
  setOnline(isOnline: boolean): void
}

export const STORED_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' }

let currentRuntime: AppRuntime | null = null

afterEach(stopRuntime)

export function createRuntime(services: FakePlatformServices): AppRuntime {
  currentRuntime = createAppRuntime(services)
  return currentRuntime
}

/** Creates the real store over fake services, and waits until it has restored its state. */
export async function startRuntime({
  me,
  services = createFakePlatformServices(),
  storeTokens = true,
}: RuntimeOptions = {}): Promise<TestRuntime> {
  if (me) mockResponse('GET /me', me)
  if (storeTokens) await services.tokenStorage.setTokens(STORED_TOKENS)
  const runtime = createRuntime(services)
  await waitFor(() => expect(runtime.store.getState().session.status).not.toBe('restoring'), {
    interval: 1,
  })

  function setOnline(isOnline: boolean) {
    setApiReachable(isOnline)
    act(() => services.connectivity.setOnline(isOnline))
  }

  return { ...runtime, services, setOnline }
}

/** Ends the app's process: only what its services have stored remains. */
export async function stopRuntime(): Promise<void> {
  await cleanupAsync()
  currentRuntime?.persistor.pause()
  await currentRuntime?.persistor.flush()
  currentRuntime?.store.dispatch(api.util.resetApiState())
  currentRuntime = null
}
