import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { DiscardChangesSheet } from '../sheets/DiscardChangesSheet'

/**
 * Asks before the screen is removed while `hasChanges` is true. Render `discardSheet`, and call
 * `disableGuard` before navigating away after a successful save.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation()
  const isDisabledRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action)
    } else {
      setBlockedAction(data.action)
    }
  })

  function disableGuard() {
    isDisabledRef.current = true
  }

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null)
    navigation.dispatch(action)
  }

  const discardSheet = blockedAction && (
    <DiscardChangesSheet
      visible
      onDiscard={() => discardChanges(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
  return { discardSheet, disableGuard }
}
