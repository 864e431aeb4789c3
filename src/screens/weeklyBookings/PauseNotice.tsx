import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { WeeklyBookingResponse } from '../../api/generated'
import { Button, Notice, useOfflineReason, useSnackbar, WriteNotice } from '../../components'
import { spacing } from '../../theme'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { weeklyBooking: WeeklyBookingResponse }

export function PauseNotice({ weeklyBooking: { id, title } }: Props) {
  const { t } = useTranslation(['classes', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('resumeWeeklyBooking', {
    scope: id,
    onSuccess: () => showSnackbar(t('weekly.resumed', { title })),
  })
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title={t('weekly.pausedTitle')}
        message={t('weekly.pausedMessage')}
      />
      <WriteNotice write={write} />
      <Button
        small
        label={t('weekly.resume')}
        loading={write.isLocked}
        disabledReason={offlineReason}
        onPress={() => write.send({ id }, t('requests:subjects.weeklyResumption', { title }))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
