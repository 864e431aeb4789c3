import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Notice, Screen } from '../../components'
import { selectUnsyncedCount } from '../../redux/attendance/selectors'
import { useIsOnline } from '../../redux/connectivity'
import { useAppSelector } from '../../redux/hooks'
import { spacing } from '../../theme'
import { RejectionNotice } from './sync/RejectionNotice'

type Props = { header: ReactNode; footer?: ReactNode; children: ReactNode }

/** A Screen that reports the state of the queue: waiting, failing to sync or rejected. */
export function AttendanceFrame({ header, footer, children }: Props) {
  const { t } = useTranslation('attendance')
  const isOnline = useIsOnline()
  const { marks, failureCount } = useAppSelector((state) => state.encrypted.attendanceQueue)
  const unsyncedCount = useAppSelector(selectUnsyncedCount)
  return (
    <Screen
      header={header}
      footer={footer}
      offlineMessage={marks.length > 0 ? t('sync.offline', { count: marks.length }) : undefined}>
      {children}
      {/* Below the content, so that a new notice moves no row that is about to be tapped. */}
      {isOnline && failureCount > 0 && unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-sync-outline"
          message={t('sync.retrying', { count: unsyncedCount })}
          style={styles.notice}
        />
      )}
      <RejectionNotice style={styles.notice} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
