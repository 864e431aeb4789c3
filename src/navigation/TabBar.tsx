import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { Route } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { TAB_LIST_PROPS } from '../components'
import { spacing, useStyles, type Theme } from '../theme'
import type { TabName } from './params'
import { TabBarButton } from './TabBarButton'

type Props = BottomTabBarProps & { tabNames: TabName[] }

export function TabBar({ insets, navigation, state, tabNames }: Props) {
  const styles = useStyles(createStyles)

  function selectTab(route: Route<string>) {
    // On `tabPress`, the stack of an already selected tab pops to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    const isSelected = route.key === state.routes[state.index].key
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name)
  }

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabBarButton
          key={route.key}
          name={tabNames[index]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: { flexDirection: 'row', paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
  })
}
