import { useState } from 'react'
import { DiscardChangesSheet } from './DiscardChangesSheet'

type Options = { hasChanges: boolean; isSubmitting: boolean; onClose: () => void }

/**
 * Asks before a form's sheet closes while `hasChanges` is true. Pass `requestClose` as the sheet's
 * `onClose`, and render `discardSheet` among its children.
 */
export function useSheetDiscardGuard({ hasChanges, isSubmitting, onClose }: Options) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

  function requestClose() {
    // Closing during the request would hide its outcome.
    if (isSubmitting) return
    if (hasChanges) setIsConfirmingDiscard(true)
    else onClose()
  }

  const discardSheet = (
    <DiscardChangesSheet
      visible={isConfirmingDiscard}
      onDiscard={onClose}
      onClose={() => setIsConfirmingDiscard(false)}
    />
  )
  return { discardSheet, requestClose }
}
