import { NavigationRouteContext, useIsFocused, useNavigation } from '@react-navigation/native'
import { useContext } from 'react'

/** True while the screen stays mounted only for its closing animation. */
export function useIsRouteRemoved(): boolean {
  const route = useContext(NavigationRouteContext)
  const navigation = useNavigation()
  // The removal blurs the screen, which renders it again.
  const isFocused = useIsFocused()
  if (isFocused || !route) return false
  return !navigation.getState()?.routes.some(({ key }) => key === route.key)
}
