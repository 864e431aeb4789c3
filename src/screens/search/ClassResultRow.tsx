import { useNavigation } from '@react-navigation/native'
import moment from 'moment'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import type { ClassMatch } from '../../api/generated'
import { DateBadge, Row, TagList, Text, Touchable } from '../../components'
import { formatList, formatTime, getCalendarDate, joinDetails } from '../../formatting'
import type { ClassAction } from '../../offerings/classes/ClassActionSheet'
import { ClassRowButton } from '../../offerings/classes/ClassRowButton'
import { listRowTags } from '../../offerings/classes/classTags'
import { useOtherBranchName } from '../../offerings/list/useOtherBranchName'
import { formatWeekday } from '../../offerings/scheduleText'
import { spacing, useHasLargeText } from '../../theme'

type Props = { match: ClassMatch; onAction: (action: ClassAction) => void }

export function ClassResultRow({ match, onAction }: Props) {
  const { t } = useTranslation('search')
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const { nextClass, weekdays } = match
  const { id, title, startsAt, branch, bookings } = nextClass
  const branchName = useOtherBranchName(branch)

  function describeOtherDays(): string | undefined {
    if (weekdays.length === 7) return t('everyDay')
    const nextWeekday = moment(getCalendarDate(startsAt, branch.timezone)).isoWeekday()
    const otherWeekdays = weekdays.filter((weekday) => weekday !== nextWeekday)
    if (otherWeekdays.length === 0) return undefined
    return t('alsoOn', { weekdays: formatList(otherWeekdays.map(formatWeekday)) })
  }

  function startAction(action: ClassAction) {
    Keyboard.dismiss()
    onAction(action)
  }

  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ClassDetail', { classId: id })}
        style={styles.summary}>
        <DateBadge instant={startsAt} timeZone={branch.timezone} />
        <View style={styles.details}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(formatTime(startsAt, branch.timezone), describeOtherDays(), branchName)}
          </Text>
          {bookings.length > 0 && <TagList tags={listRowTags(nextClass)} />}
        </View>
      </Touchable>
      <View style={hasLargeText ? styles.wrappedAction : styles.action}>
        <ClassRowButton classSession={nextClass} onAction={startAction} />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  action: { maxWidth: '36%' },
  wrappedAction: { width: '100%' },
})
