import { createDrawerNavigator } from '@react-navigation/drawer'
import { NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'

import { invalidateDeferredTags } from '../redux/deferredTags'
import { useAppDispatch } from '../redux/hooks'
import { createNavigationTheme, useTheme } from '../theme'
import { WriteOutcomeSheets } from '../writes/WriteOutcomeSheets'
import type { AppLinkingOptions } from './linking'
import { Menu } from './Menu'
import type { DrawerParams } from './params'
import { RootStack } from './RootStack'
import { SessionEffects } from './SessionEffects'

const Drawer = createDrawerNavigator<DrawerParams>()

type Props = { linking: AppLinkingOptions }

export function AppNavigator({ linking }: Props) {
  const dispatch = useAppDispatch()
  const theme = useTheme()
  const [isReady, setIsReady] = useState(false)
  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
      onStateChange={() => dispatch(invalidateDeferredTags())}>
      <Drawer.Navigator
        drawerContent={(props) => <Menu {...props} />}
        screenOptions={{
          drawerStyle: { width: '100%', backgroundColor: theme.colors.header },
          drawerType: 'front',
          headerShown: false,
          // A swipe from the edge belongs to the stacks' back gesture.
          swipeEdgeWidth: 0,
        }}>
        <Drawer.Screen name="Main" component={RootStack} />
      </Drawer.Navigator>
      {isReady && <SessionEffects />}
      {isReady && <WriteOutcomeSheets />}
    </NavigationContainer>
  )
}
