import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ClassSession } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Button, ScreenFooter, useOfflineReason } from '../../components'
import { formatDate, formatTime } from '../../formatting'
import { spacing } from '../../theme'
import type { ClassAction } from './ClassActionSheet'
import { isWaitlisted } from './classTags'

type Props = { classSession: ClassSession; onAction: (action: ClassAction) => void }

export function ClassDetailFooter({ classSession, onAction }: Props) {
  const { t } = useTranslation('classes')
  const { householdMembers } = useMe()
  const offlineReason = useOfflineReason()
  const { availability, bookings, branch, registrationOpensAt } = classSession
  const hasBookings = bookings.length > 0

  function getClosedReason(): string | undefined {
    if (availability === 'offering_cancelled') return t('detail.cancelled')
    if (availability === 'already_started') return t('detail.started')
    if (availability === 'registration_not_open' && registrationOpensAt) {
      return t('detail.opens', {
        date: formatDate(registrationOpensAt, branch.timezone),
        time: formatTime(registrationOpensAt, branch.timezone),
      })
    }
    return undefined
  }

  function getBookLabel(): string {
    if (hasBookings) return t('detail.addPerson')
    return availability === 'full' ? t('joinWaitlist') : t('book')
  }

  const closedReason = getClosedReason()
  const canAddPerson = !closedReason && bookings.length < householdMembers.length
  const canCancel = bookings.some((booking) => booking.canCancel)

  return (
    <ScreenFooter>
      <View style={styles.buttons}>
        {(!hasBookings || canAddPerson) && (
          <Button
            label={getBookLabel()}
            disabledReason={closedReason ?? offlineReason}
            onPress={() => onAction('book')}
            style={styles.button}
          />
        )}
        {hasBookings && (
          <Button
            variant="outline"
            label={bookings.every(isWaitlisted) ? t('leaveWaitlist') : t('cancelBooking')}
            disabledReason={canCancel ? offlineReason : bookings[0].cancelDisabledReason}
            onPress={() => onAction('cancel')}
            style={styles.button}
          />
        )}
      </View>
    </ScreenFooter>
  )
}

const styles = StyleSheet.create({
  // Side by side where they fit, so that the snackbar covers neither.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
