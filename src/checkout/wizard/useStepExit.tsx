import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'

import { DiscardChangesSheet } from '../../components'

// The header and Android dispatch GO_BACK. The swipe on iOS dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/**
 * Turns Back into `openPreviousStep`; other actions close the wizard.
 * With `hasChanges`, either asks first through the returned sheet.
 */
export function useStepExit(hasChanges: boolean, openPreviousStep?: () => void) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  function leaveStep(action: NavigationAction) {
    setBlockedAction(null)
    if (BACK_ACTION_TYPES.includes(action.type) && openPreviousStep) openPreviousStep()
    else navigation.dispatch(action)
  }

  usePreventRemove(hasChanges || openPreviousStep !== undefined, ({ data }) =>
    hasChanges ? setBlockedAction(data.action) : leaveStep(data.action),
  )

  return (
    blockedAction && (
      <DiscardChangesSheet
        visible
        onDiscard={() => leaveStep(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  )
}
