import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getErrorMessage } from '../../api/errors'
import { Button, Row, Text, useOfflineReason, useSnackbar } from '../../components'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'
import { spacing } from '../../theme'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

export function UnreadSummary() {
  const { t } = useTranslation(['notifications', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const unreadCount = useSyncedPart('unreadCount').data ?? 0
  const write = useIdempotentWrite('markAllNotificationsRead', {
    onSuccess: () => showSnackbar(t('allRead')),
    onError(error) {
      showSnackbar(getErrorMessage(error))
      return true
    },
  })

  if (unreadCount === 0) return null
  return (
    <Row style={styles.row}>
      <Text variant="heading">{t('unreadCount', { count: unreadCount })}</Text>
      <Button
        variant="link"
        label={t('markAllRead')}
        loading={write.isLocked}
        disabled={offlineReason !== undefined}
        onPress={() => write.send({}, t('requests:subjects.readMarks'))}
      />
      {offlineReason && (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {offlineReason}
        </Text>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingVertical: spacing.xs,
  },
  reason: { width: '100%', paddingBottom: spacing.sm },
})
