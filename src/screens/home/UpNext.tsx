import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { ScheduleItem } from '../../api/generated'
import {
  ListSkeleton,
  Notice,
  QueryView,
  SectionHeader,
  useNow,
  type QueryResult,
} from '../../components'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import { useOpenTab } from '../../navigation/useOpenTab'
import { spacing } from '../../theme'
import { groupByOccurrence } from './groupByOccurrence'
import { SectionFallback } from './SectionFallback'
import { UpNextRow } from './UpNextRow'

type Props = { schedule: QueryResult<ScheduleItem[]>; emptyTitle?: string }

const ROW_COUNT = 3
const CLOCK_INTERVAL_MS = 60_000

export function UpNext({ schedule, emptyTitle }: Props) {
  const { t } = useTranslation(['home', 'common'])
  const openTab = useOpenTab()
  const browseAction = useBrowseAction(t('browse'))
  const now = useNow(CLOCK_INTERVAL_MS)

  // The stored schedule can be days old.
  const selectNextOccurrences = (items: ScheduleItem[]) =>
    groupByOccurrence(items.filter((item) => Date.parse(item.endsAt) > now)).slice(0, ROW_COUNT)

  return (
    <>
      <SectionHeader
        large
        title={t('upNext')}
        action={{
          label: t('common:viewAll'),
          onPress: () => openTab('Schedule', { segment: 'schedule' }),
        }}
      />
      {schedule.currentData === undefined ? (
        <SectionFallback
          query={schedule}
          skeleton={<ListSkeleton leading="badge" rowCount={ROW_COUNT} />}
          errorMessage={t('scheduleFailed')}
        />
      ) : (
        <QueryView
          query={schedule}
          isEmpty={(items) => selectNextOccurrences(items).length === 0}
          empty={
            <Notice
              icon="calendar-blank-outline"
              title={emptyTitle ?? t('common:empty.title')}
              message={t('nothingScheduled')}
              action={browseAction}
              style={styles.empty}
            />
          }>
          {(items) =>
            selectNextOccurrences(items).map((group) => (
              <UpNextRow key={group[0].sessionId} items={group} />
            ))
          }
        </QueryView>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  empty: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
})
