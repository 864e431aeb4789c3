import { NavigationContext } from '@react-navigation/native'
import { createContext, useContext, useEffect, useId, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** Sets the height of the footer `footerId`, or removes it when `height` is undefined. */
export type SetFooterHeight = (footerId: string, height?: number) => void

export const FooterHeightContext = createContext<SetFooterHeight>(() => {})

/** Returns an `onLayout` handler that reports a footer's height while its screen has focus. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const footerId = useId()
  const setFooterHeight = useContext(FooterHeightContext)
  // Undefined for a screen that is shown before the navigator mounts.
  const navigation = useContext(NavigationContext)
  const [height, setHeight] = useState<number>()

  useEffect(() => {
    if (height === undefined || !navigation) return
    const reportHeight = () =>
      setFooterHeight(footerId, navigation.isFocused() ? height : undefined)
    reportHeight()
    const removeFocusListener = navigation.addListener('focus', reportHeight)
    const removeBlurListener = navigation.addListener('blur', reportHeight)
    return () => {
      removeFocusListener()
      removeBlurListener()
      setFooterHeight(footerId, undefined)
    }
  }, [footerId, height, navigation, setFooterHeight])

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height)
}
