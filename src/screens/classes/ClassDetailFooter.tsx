import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ClassSession } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Button, ScreenFooter, useOfflineReason } from '../../components'
import { getClosedReason } from '../../offerings/scheduleText'
import { spacing } from '../../theme'
import type { ClassAction } from '../../offerings/classes/ClassActionSheet'
import { isWaitlisted } from '../../offerings/classes/classTags'

type Props = { classSession: ClassSession; onAction: (action: ClassAction) => void }

export function ClassDetailFooter({ classSession, onAction }: Props) {
  const { t } = useTranslation('classes')
  const { householdMembers } = useMe()
  const offlineReason = useOfflineReason()
  const { availability, bookings } = classSession
  const hasBookings = bookings.length > 0

  function getBookLabel(): string {
    if (hasBookings) return t('detail.addPerson')
    return availability === 'full' ? t('joinWaitlist') : t('book')
  }

  const closedReason = getClosedReason({ ...classSession, kind: 'class' })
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
