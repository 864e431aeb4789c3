import { CommonActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import type { TabName, TabStackParams } from './params'

/** Returns a function that shows a tab's first screen, closing every screen above it. */
export function useOpenTab() {
  const navigation = useNavigation()
  return useCallback(
    <Name extends TabName>(name: Name, params?: TabStackParams[Name]) => {
      const tabParams = { screen: `${name}Tab`, params: { screen: name, params, pop: true } }
      navigation.dispatch(CommonActions.navigate('Tabs', tabParams, { pop: true }))
    },
    [navigation],
  )
}
