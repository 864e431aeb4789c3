import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { Button, Notice, ScreenFooter } from '../../../components'
import { formatTime, joinDetails } from '../../../formatting'
import { usePersonAttendance } from '../roster/usePersonAttendance'
import { useSessionPhase } from '../roster/useSessionPhase'
import { PickupSheet } from './PickupSheet'
import { UndoPickupSheet } from './UndoPickupSheet'

type Props = { session: SessionResponse; person: RosterPerson }

export function PickupFooter({ session, person }: Props) {
  const { t } = useTranslation('attendance')
  const { lockReason } = useSessionPhase(session)
  const [openSheet, setOpenSheet] = useState<'pickup' | 'undo'>()
  const { pickedUpAt, pickupAdultName, isPickupFlagged, releasedByName } = usePersonAttendance(
    session.id,
    person.id,
  )
  const sheetProps = { session, person, onClose: () => setOpenSheet(undefined) }

  return (
    <ScreenFooter>
      {pickedUpAt ? (
        <Notice
          tone={isPickupFlagged ? 'error' : 'success'}
          title={t('pickup.pickedUpBy', { name: pickupAdultName })}
          message={joinDetails(
            isPickupFlagged && t('pickup.flagged'),
            formatTime(pickedUpAt, session.timezone),
            releasedByName ? t('pickup.releasedBy', { name: releasedByName }) : t('sync.waiting'),
          )}
          action={
            lockReason ? undefined : { label: t('undo.open'), onPress: () => setOpenSheet('undo') }
          }
        />
      ) : (
        <Button
          label={t('pickup.record')}
          disabledReason={lockReason && t(`roster.${lockReason}`)}
          onPress={() => setOpenSheet('pickup')}
        />
      )}
      {openSheet === 'pickup' && <PickupSheet {...sheetProps} />}
      {openSheet === 'undo' && <UndoPickupSheet {...sheetProps} />}
    </ScreenFooter>
  )
}
