import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { ApiClientContext } from './api/ApiClientContext'
import { SnackbarProvider } from './components'
import { PlatformServicesContext, usePlatformServices } from './platform/PlatformServicesContext'
import { useAppSelector } from './redux/hooks'
import type { AppRuntime } from './redux/store'
import { useLanguagePreference } from './redux/useLanguagePreference'
import { brand, ThemeProvider } from './theme'

type Props = { runtime: AppRuntime; children: ReactNode }

export function AppProviders({ runtime, children }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformServicesContext value={runtime.services}>
          <ApiClientContext value={runtime.apiClient}>
            <StoreProvider store={runtime.store}>
              <PreferencesProvider>
                <SnackbarProvider>{children}</SnackbarProvider>
              </PreferencesProvider>
            </StoreProvider>
          </ApiClientContext>
        </PlatformServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function PreferencesProvider({ children }: Pick<Props, 'children'>) {
  useLanguagePreference()
  const appearance = useAppSelector((state) => state.preferences.appearance)
  const { setColorScheme } = usePlatformServices()
  useEffect(() => {
    setColorScheme(appearance)
  }, [appearance, setColorScheme])
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: brand.ink },
})
