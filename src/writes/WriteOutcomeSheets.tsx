import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BottomSheet, Button, StatusBadge, Text } from '../components'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { spacing } from '../theme'
import { describeOutcome } from './describeOutcome'
import { writeReported, type PendingWrite } from './pendingWrites'
import { useWriteProgress } from './useWriteProgress'
import { isOutcome } from './writeProgress'

const BADGES = {
  applied: { tone: 'success', icon: 'check-bold' },
  notApplied: { tone: 'error', icon: 'close-thick' },
  unconfirmed: { tone: 'warning', icon: 'clock-outline' },
} as const

/** Looks up every pending write, and reports the outcome of each whose form is not on screen. */
export function WriteOutcomeSheets() {
  const writes = useAppSelector((state) => state.encrypted.pendingWrites)
  return writes.map((write) => <WriteOutcomeSheet key={write.key} write={write} />)
}

function WriteOutcomeSheet({ write }: { write: PendingWrite }) {
  const { t } = useTranslation(['requests', 'common'])
  const dispatch = useAppDispatch()
  const progress = useWriteProgress(write)
  const isFormOpen = useAppSelector((state) =>
    state.writeProgress.openFormIds.includes(write.formId),
  )
  if (isFormOpen || !isOutcome(progress)) return null

  const { status, message } = describeOutcome(write.endpointName, progress)
  const dismissReport = () => dispatch(writeReported(write.key))
  return (
    <BottomSheet
      visible
      title={t(`report.${status}.title`)}
      onClose={dismissReport}
      footer={<Button label={t('common:done')} onPress={dismissReport} />}>
      <View style={styles.content}>
        <StatusBadge {...BADGES[status]} />
        <Text variant="subtitle" align="center">
          {write.subject}
        </Text>
        <Text color="textSecondary" align="center">
          {message ?? t(`report.${status}.message`)}
        </Text>
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
})
