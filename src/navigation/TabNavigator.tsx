import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { useMe } from '../api/MeContext'
import type { TabParams } from './params'
import { TabBar } from './TabBar'
import { listVisibleTabs, TabStack } from './tabs'
import { useStackOptions } from './useStackOptions'

const Tabs = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  const tabs = listVisibleTabs(useMe().features)
  const stackOptions = useStackOptions()
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabNames={tabs.map(({ name }) => name)} />}>
      {tabs.map(({ name, screens }) => (
        <Tabs.Screen key={name} name={`${name}Tab`}>
          {() => <TabStack.Navigator screenOptions={stackOptions}>{screens}</TabStack.Navigator>}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}
