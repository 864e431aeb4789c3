import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ClassSession } from '../../api/generated'
import {
  BottomSheet,
  Button,
  FormLock,
  MemberPicker,
  Notice,
  WriteNotice,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { formatList } from '../../formatting'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { getBookingTag, isWaitlisted } from './classTags'
import { describeClassDate } from './describeClassDate'

type Props = { classSession: ClassSession; onClose: () => void }

export function CancellationSheet({ classSession, onClose }: Props) {
  const { t } = useTranslation(['classes', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { bookings, title, waitlistCount } = classSession
  const [checkedIds, setCheckedIds] = useState(bookings.length === 1 ? [bookings[0].person.id] : [])

  const selectedBookings = bookings.filter(
    ({ canCancel, person }) => canCancel && checkedIds.includes(person.id),
  )
  const waitlistEntries = selectedBookings.filter(isWaitlisted)
  const confirmedBookings = selectedBookings.filter((booking) => !isWaitlisted(booking))
  const names = formatList(selectedBookings.map(({ person }) => person.firstName))

  const write = useIdempotentWrite('cancelRegistrations', {
    scope: classSession.id,
    onSuccess(registrations) {
      const firstNames = registrations.map(({ participants }) => participants[0].firstName)
      onClose()
      showSnackbar(t('cancellation.done', { names: formatList(firstNames), title }))
    },
  })

  function cancelBookings() {
    const registrationIds = selectedBookings.map(({ registrationId }) => registrationId)
    const subject = t('requests:subjects.cancellation', { title, names })
    write.send({ cancellationRequest: { registrationIds } }, subject)
  }

  function getSubmitLabel(): string {
    if (confirmedBookings.length > 0) return t('cancellation.cancelFor', { names })
    return waitlistEntries.length > 0 ? t('leaveWaitlist') : t('cancelBooking')
  }

  return (
    <BottomSheet
      visible
      title={t('cancellation.title')}
      subtitle={describeClassDate(classSession)}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          {confirmedBookings.length > 0 &&
            waitlistCount > waitlistEntries.length &&
            !write.error &&
            !write.isChecking && <Notice message={t('cancellation.waitlistNotice')} />}
          <Button
            variant="destructive"
            label={getSubmitLabel()}
            loading={write.isLocked}
            disabledReason={
              offlineReason ??
              (selectedBookings.length === 0 && !write.isLocked ? t('choosePerson') : undefined)
            }
            onPress={cancelBookings}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>
        <MemberPicker
          members={bookings.map((booking) => ({
            ...booking.person,
            description: getBookingTag(booking).label,
            disabledReason: booking.cancelDisabledReason,
          }))}
          selectedIds={selectedBookings.map(({ person }) => person.id)}
          onChange={setCheckedIds}
        />
      </FormLock>
    </BottomSheet>
  )
}
