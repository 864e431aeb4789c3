import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { BranchDetail } from '../api/generated'
import { Icon, ListRow, Row, Text } from '../components'
import { spacing, useHasLargeText } from '../theme'
import { listHoursRows } from './weeklyHours'

type Props = { branch: Pick<BranchDetail, 'hours' | 'weeklyHours'> }

/** Shows the structured hours, or the free text of a branch that has none. */
export function WeeklyHoursRow({ branch: { hours, weeklyHours } }: Props) {
  const { t } = useTranslation('updates')
  const hasLargeText = useHasLargeText()
  if (weeklyHours.length === 0) {
    return (
      <ListRow icon="clock-outline" titleVariant="body" title={hours || t('contact.noHours')} />
    )
  }
  return (
    <Row style={styles.row}>
      <Icon name="clock-outline" />
      <View style={styles.table}>
        {listHoursRows(weeklyHours).map((row) => (
          <View key={row.days} accessible style={!hasLargeText && styles.line}>
            <Text variant="bodyMedium">{row.days}</Text>
            <Text>{row.hours}</Text>
          </View>
        ))}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  table: { flex: 1, gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})
