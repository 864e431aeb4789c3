import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PickupAdultResponse, RosterPerson, SessionResponse } from '../../../api/generated'
import { Button, Notice, ScreenFooter, useAnnouncement } from '../../../components'
import { formatTime, joinDetails } from '../../../formatting'
import { recordPickup } from '../../../redux/attendance/actions'
import { useAppDispatch } from '../../../redux/hooks'
import { useIsReadOnly } from '../roster/useIsReadOnly'
import { usePersonAttendance } from '../roster/usePersonAttendance'
import { PickupSheet } from './PickupSheet'

type Props = { session: SessionResponse; person: RosterPerson; adults: PickupAdultResponse[] }

export function PickupFooter({ session, person, adults }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const isReadOnly = useIsReadOnly(session)
  const [isOpen, setIsOpen] = useState(false)
  const { pickedUpAt, pickupAdultName, releasedByName } = usePersonAttendance(session.id, person.id)
  const pickupTitle = pickedUpAt && t('pickup.pickedUpBy', { name: pickupAdultName })
  const openSheet = () => setIsOpen(true)
  useAnnouncement(pickupTitle)

  function confirmPickup(adult: PickupAdultResponse) {
    setIsOpen(false)
    dispatch(recordPickup(session, person, adult))
  }

  return (
    <ScreenFooter>
      {pickedUpAt ? (
        <Notice
          tone="success"
          title={pickupTitle}
          message={joinDetails(
            formatTime(pickedUpAt, session.timezone),
            releasedByName ? t('pickup.releasedBy', { name: releasedByName }) : t('sync.waiting'),
          )}
          action={isReadOnly ? undefined : { label: t('pickup.change'), onPress: openSheet }}
        />
      ) : (
        <Button
          label={t('pickup.record')}
          disabledReason={isReadOnly ? t('roster.readOnly') : null}
          onPress={openSheet}
        />
      )}
      <PickupSheet
        visible={isOpen}
        childName={person.firstName}
        adults={adults}
        onConfirm={confirmPickup}
        onClose={() => setIsOpen(false)}
      />
    </ScreenFooter>
  )
}
