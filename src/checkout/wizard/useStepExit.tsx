import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'

import { DiscardChangesSheet } from '../../components'

/** The header and Android dispatch GO_BACK. The iOS swipe's POP has a target; Close's has none. */
function isBackAction({ type, target }: NavigationAction): boolean {
  return type === 'GO_BACK' || (type === 'POP' && target !== undefined)
}

/**
 * Turns Back into `openPreviousStep`; other actions close the wizard.
 * With `hasChanges`, either asks first through the returned sheet.
 */
export function useStepExit(hasChanges: boolean, openPreviousStep?: () => void) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  function leaveStep(action: NavigationAction) {
    setBlockedAction(null)
    if (isBackAction(action) && openPreviousStep) openPreviousStep()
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
