import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { undoPickup } from '../../../redux/attendance/actions'
import { useAppDispatch } from '../../../redux/hooks'
import { usePersonAttendance } from '../roster/usePersonAttendance'
import { PromptSheet } from '../PromptSheet'

type Props = { session: SessionResponse; person: RosterPerson; onClose: () => void }

export function UndoPickupSheet({ session, person, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  // Captured on mount, so that the undo never targets a later pickup from another device.
  const [{ pickupId, pickupAdultName }] = useState(usePersonAttendance(session.id, person.id))

  function confirmUndo(reason: string) {
    dispatch(undoPickup(session, person, { pickupId, reason }))
    onClose()
  }

  return (
    <PromptSheet
      title={t('undo.title')}
      message={t('undo.message', { name: person.firstName, adult: pickupAdultName })}
      fieldLabel={t('undo.reason')}
      maxLength={requestLimits.MarkInput.undoReason.maxLength}
      confirmLabel={t('undo.confirm')}
      onConfirm={confirmUndo}
      onClose={onClose}
    />
  )
}
