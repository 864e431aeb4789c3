import { weakMapMemoize } from '@reduxjs/toolkit'
import { StatusBar } from 'react-native'

import { AppProviders } from './AppProviders'
import { ErrorBoundary } from './navigation/ErrorBoundary'
import { SessionGate } from './navigation/SessionGate'
import { useLinkingOptions } from './navigation/useLinkingOptions'
import type { PlatformServices } from './platform/PlatformServices'
import { createAppRuntime, type AppRuntime } from './redux/store'

type Props = { services: PlatformServices }

// Android remounts the app when it recreates the activity, without restarting JavaScript.
// A second store and API client would compete with the first for the storage and the tokens.
const getRuntime = weakMapMemoize(createAppRuntime)

export function App({ services }: Props) {
  return <AppRoot runtime={getRuntime(services)} />
}

export function AppRoot({ runtime }: { runtime: AppRuntime }) {
  const linking = useLinkingOptions()
  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <SessionGate linking={linking} />
      </ErrorBoundary>
    </AppProviders>
  )
}
