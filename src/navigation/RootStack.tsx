import { createStackNavigator } from '@react-navigation/stack'

import type { RootStackParams } from './params'
import { TabNavigator } from './TabNavigator'
import { useStackOptions } from './useStackOptions'

const Stack = createStackNavigator<RootStackParams>()

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  )
}
