import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { WeeklyBookingResponse, WeeklyDate, WeeklyDateStatus } from '../../api/generated'
import {
  Button,
  ConfirmSheet,
  Row,
  TagList,
  Text,
  Touchable,
  useOfflineReason,
  WriteNotice,
} from '../../components'
import { formatDate, formatDateTime } from '../../formatting'
import { describeClassDate } from '../../offerings/classes/describeClassDate'
import { MIN_TOUCH_TARGET, useHasLargeText, type Tone } from '../../theme'
import { combineWrites } from '../../writes/combineWrites'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { weeklyBooking: WeeklyBookingResponse; date: WeeklyDate }

const STATUS_TONES: Record<Exclude<WeeklyDateStatus, 'pending'>, Tone> = {
  booked: 'success',
  waitlisted: 'warning',
  skipped: 'neutral',
  not_booked: 'warning',
  class_cancelled: 'error',
}

export function WeeklyDateRow({ weeklyBooking, date }: Props) {
  const { t } = useTranslation(['classes', 'requests'])
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const hasLargeText = useHasLargeText()
  const [isConfirming, setIsConfirming] = useState(false)
  const { id, title, person, branch } = weeklyBooking
  const { classId, startsAt, status, booksAt, canSkip, canRestore } = date
  const scope = `${id}/${classId}`
  const skipWrite = useIdempotentWrite('skipWeeklyDate', {
    scope,
    onSuccess: () => setIsConfirming(false),
  })
  const restoreWrite = useIdempotentWrite('restoreWeeklyDate', { scope })
  const write = combineWrites(skipWrite, restoreWrite)
  const day = formatDate(startsAt, branch.timezone, 'weekdayShort')
  const actionLabel = t(canRestore ? 'weekly.restore' : 'weekly.skip')

  function skipDate() {
    skipWrite.send({ id, classId }, t('requests:subjects.weeklySkip', { title, day }))
  }

  function handleAction() {
    write.clearError()
    if (canRestore) {
      restoreWrite.send({ id, classId }, t('requests:subjects.weeklyRestoration', { title, day }))
    } else if (status === 'pending') {
      skipDate()
    } else {
      setIsConfirming(true)
    }
  }

  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ClassDetail', { classId })}
        style={styles.summary}>
        <Text variant="bodyMedium">{formatDateTime(startsAt, branch.timezone)}</Text>
        {status === 'pending' ? (
          <Text variant="caption" color="textSecondary">
            {t('weekly.status.pending', { date: formatDate(booksAt, branch.timezone) })}
          </Text>
        ) : (
          <TagList tags={[{ label: t(`weekly.status.${status}`), tone: STATUS_TONES[status] }]} />
        )}
      </Touchable>
      {(canSkip || canRestore) && (
        <Button
          small
          variant="outline"
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}, ${person.firstName}, ${day}`}
          loading={write.isLocked}
          disabled={Boolean(offlineReason)}
          onPress={handleAction}
          style={hasLargeText && styles.fullWidth}
        />
      )}
      {!isConfirming && (write.error || write.isChecking) && (
        <View style={styles.fullWidth}>
          <WriteNotice write={write} />
        </View>
      )}
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('weekly.skipTitle')}
        subtitle={describeClassDate({ title, startsAt, branch })}
        message={t('weekly.skipMessage', { name: person.firstName })}
        confirmLabel={t('weekly.skipConfirm')}
        cancelLabel={t('weekly.keep')}
        write={skipWrite}
        disabledReason={offlineReason}
        onConfirm={skipDate}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  summary: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  fullWidth: { width: '100%' },
})
