import { useState } from 'react'
import { StatusBar } from 'react-native'

import { AppProviders } from './AppProviders'
import { ErrorBoundary } from './navigation/ErrorBoundary'
import { SessionGate } from './navigation/SessionGate'
import type { PlatformServices } from './platform/PlatformServices'
import { createAppRuntime, type AppRuntime } from './redux/store'

type Props = { services: PlatformServices }

export function App({ services }: Props) {
  const [runtime] = useState(() => createAppRuntime(services))
  return <AppRoot runtime={runtime} />
}

export function AppRoot({ runtime }: { runtime: AppRuntime }) {
  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <SessionGate />
      </ErrorBoundary>
    </AppProviders>
  )
}
