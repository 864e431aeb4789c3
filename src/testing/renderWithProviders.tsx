import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { render, waitFor } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import { AppProviders } from '../AppProviders'
import { ProfileGate } from '../navigation/ProfileGate'
import { useRefetchTriggers } from '../redux/useRefetchTriggers'
import { startRuntime, type RuntimeOptions, type TestRuntime } from './runtime'

const Stack = createStackNavigator()

/** Renders `element` as the only screen of a signed-in app. Use `renderApp` to test navigation. */
export async function renderWithProviders(
  element: ReactElement,
  options?: RuntimeOptions,
): Promise<TestRuntime> {
  const runtime = await startRuntime(options)
  const onReady = jest.fn()
  render(
    <AppProviders runtime={runtime}>
      <RefetchTriggers />
      <ProfileGate>
        <NavigationContainer onReady={onReady}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ProfileGate>
    </AppProviders>,
  )
  await waitFor(() => expect(onReady).toHaveBeenCalled())
  return runtime
}

function RefetchTriggers() {
  useRefetchTriggers()
  return null
}
