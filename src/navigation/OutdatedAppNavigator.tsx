import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'

import { MeContext, useMe } from '../api/MeContext'
import { UpdateRequiredScreen } from '../screens/appUpdate/UpdateRequiredScreen'
import { useAttendanceSync } from '../screens/attendance/sync/useAttendanceSync'
import { MemberCardsScreen } from '../screens/memberCards/MemberCardsScreen'
import { UpcomingTicketsScreen } from '../screens/tickets/UpcomingTicketsScreen'
import { createNavigationTheme, useTheme } from '../theme'
import type { OutdatedAppParams } from './params'
import { useStackOptions } from './useStackOptions'

const Stack = createStackNavigator<OutdatedAppParams>()

type Props = { storeUrl: string }

/** Replaces the app below the server's minimum version, except for what gets a member in. */
export function OutdatedAppNavigator({ storeUrl }: Props) {
  const me = useMe()
  const theme = useTheme()
  const screenOptions = useStackOptions()
  useAttendanceSync()
  return (
    // Without features, no screen links to a tab, which this navigator lacks.
    <MeContext value={{ ...me, features: [] }}>
      <NavigationContainer theme={createNavigationTheme(theme)}>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="UpdateRequired">
            {() => <UpdateRequiredScreen storeUrl={storeUrl} />}
          </Stack.Screen>
          <Stack.Screen name="MemberCards" component={MemberCardsScreen} />
          <Stack.Screen name="UpcomingTickets" component={UpcomingTicketsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </MeContext>
  )
}
