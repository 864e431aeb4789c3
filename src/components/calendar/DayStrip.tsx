import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatCalendarDate, getMonthStart, type CalendarDate } from '../../formatting'
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  spacing,
  useIsCompactLayout,
  useStyles,
  type Theme,
} from '../../theme'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { DaySelectionContext, type DaySelection } from './daySelection'
import { MonthGrid } from './MonthGrid'
import { WeekPager } from './WeekPager'

type Props = DaySelection & {
  /** Reports the first day of the month in view, so that the caller can load its marks. */
  onChangeMonth?: (monthStart: CalendarDate) => void
  /** Shown opposite the selected date, such as a FilterButton. */
  trailing?: ReactNode
}

/** The selected date above a week that swipes. Pressing the date toggles a month grid. */
export function DayStrip({ onChangeMonth, trailing, ...selection }: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)
  const [expandedMonth, setExpandedMonth] = useState<CalendarDate | null>(null)
  const { selectedDate } = selection
  const isExpanded = expandedMonth !== null
  const isCompact = useIsCompactLayout()
  const title = formatCalendarDate(selectedDate, isCompact ? 'weekdayShort' : 'weekdayLong')

  function showMonth(date: CalendarDate) {
    setExpandedMonth(getMonthStart(date))
    onChangeMonth?.(getMonthStart(date))
  }

  function showWeek(date: CalendarDate) {
    setExpandedMonth(null)
    onChangeMonth?.(getMonthStart(date))
  }

  function selectDate(date: CalendarDate) {
    showWeek(date)
    selection.onSelectDate(date)
  }

  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={t(isExpanded ? 'calendar.showWeek' : 'calendar.showMonth', { date: title })}
          aria-expanded={isExpanded}
          onPress={() => (isExpanded ? showWeek(selectedDate) : showMonth(selectedDate))}
          style={styles.toggle}>
          <Text
            variant="heading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.title}>
            {title}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </Touchable>
        {trailing}
      </View>
      <DaySelectionContext value={{ ...selection, onSelectDate: selectDate }}>
        {isExpanded ? (
          <MonthGrid monthStart={expandedMonth} onChangeMonth={showMonth} />
        ) : (
          <WeekPager />
        )}
      </DaySelectionContext>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { borderBottomWidth: 1, borderBottomColor: colors.separator },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
    },
    toggle: {
      flexShrink: 1,
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
    },
    title: { flexShrink: 1 },
  })
}
