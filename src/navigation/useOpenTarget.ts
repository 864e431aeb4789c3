import { getActionFromState, getStateFromPath, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { linking } from './linking'

/** Returns a function that opens a path such as `registrations/<id>`, and ignores an unknown one. */
export function useOpenTarget(): (target: string) => void {
  const navigation = useNavigation()
  return useCallback(
    (target) => {
      const state = getStateFromPath(target, linking.config)
      const action = state && getActionFromState(state, linking.config)
      if (action) navigation.dispatch(action)
    },
    [navigation],
  )
}
