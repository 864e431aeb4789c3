import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'

import { DiscardChangesSheet } from '../../components'

/**
 * Turns Back, from the header or Android, into `openPreviousStep`; other actions close the wizard.
 * With `hasChanges`, either asks first through the returned sheet.
 */
export function useStepExit(hasChanges: boolean, openPreviousStep?: () => void) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  function leaveStep(action: NavigationAction) {
    setBlockedAction(null)
    if (action.type === 'GO_BACK' && openPreviousStep) openPreviousStep()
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
