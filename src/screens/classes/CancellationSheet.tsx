import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCancelRegistrationsMutation, type ClassSession } from '../../api/generated'
import {
  BottomSheet,
  Button,
  ErrorNotice,
  MemberPicker,
  Notice,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { formatList } from '../../formatting'
import { getBookingTag, isWaitlisted } from './classTags'

type Props = { classSession: ClassSession; subtitle: string; onClose: () => void }

export function CancellationSheet({ classSession, subtitle, onClose }: Props) {
  const { t } = useTranslation('classes')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [cancelRegistrations, { error, isLoading }] = useCancelRegistrationsMutation()
  const { bookings, title, waitlistCount } = classSession
  const [checkedIds, setCheckedIds] = useState(bookings.length === 1 ? [bookings[0].person.id] : [])

  const selectedBookings = bookings.filter(
    ({ canCancel, person }) => canCancel && checkedIds.includes(person.id),
  )
  const waitlistEntries = selectedBookings.filter(isWaitlisted)
  const confirmedBookings = selectedBookings.filter((booking) => !isWaitlisted(booking))
  const names = formatList(selectedBookings.map(({ person }) => person.firstName))

  async function cancelBookings() {
    const registrationIds = selectedBookings.map(({ registrationId }) => registrationId)
    const result = await cancelRegistrations({ cancellationRequest: { registrationIds } })
    if (result.error) return
    onClose()
    showSnackbar(t('cancellation.done', { names, title }))
  }

  function getSubmitLabel(): string {
    if (confirmedBookings.length > 0) return t('cancellation.cancelFor', { names })
    return waitlistEntries.length > 0 ? t('leaveWaitlist') : t('cancelBooking')
  }

  return (
    <BottomSheet
      visible
      title={t('cancellation.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {confirmedBookings.length > 0 && waitlistCount > waitlistEntries.length && !error && (
            <Notice message={t('cancellation.waitlistNotice')} />
          )}
          <Button
            variant="destructive"
            label={getSubmitLabel()}
            loading={isLoading}
            disabledReason={
              offlineReason ?? (selectedBookings.length === 0 ? t('choosePerson') : undefined)
            }
            onPress={cancelBookings}
          />
        </>
      }>
      <MemberPicker
        members={bookings.map((booking) => ({
          ...booking.person,
          description: getBookingTag(booking).label,
          disabledReason: booking.cancelDisabledReason,
        }))}
        selectedIds={selectedBookings.map(({ person }) => person.id)}
        onChange={setCheckedIds}
      />
    </BottomSheet>
  )
}
