import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatCalendarDate, getRollingWeekStart, type CalendarDate } from '../../formatting'
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  type Theme,
} from '../../theme'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { clampDate, useDaySelection } from './daySelection'

export const WEEK_CELL_HEIGHT = 66

type Props = { date: CalendarDate; layout: 'week' | 'month' }

export function DayCell({ date, layout }: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)
  const selection = useDaySelection()
  const { selectedDate, onSelectDate, minDate, marks } = selection
  const isSelected = date === selectedDate
  const isDisabled = clampDate(date, selection) !== date
  const isMarked = marks?.dates.includes(date)
  const isOffscreen =
    layout === 'week' &&
    getRollingWeekStart(date, minDate) !== getRollingWeekStart(selectedDate, minDate)
  const dateLabel = formatCalendarDate(date, 'full')
  const color = isSelected ? 'text' : 'textSecondary'
  return (
    <Touchable
      aria-label={isMarked ? `${dateLabel}, ${marks?.label}` : dateLabel}
      role="radio"
      aria-checked={isSelected}
      aria-hidden={isOffscreen}
      disabled={isDisabled || isOffscreen}
      onPress={() => onSelectDate(date)}
      style={[styles.cell, layout === 'week' && styles.weekCell, isDisabled && styles.disabled]}>
      {layout === 'week' && (
        <Text
          variant={isSelected ? 'tag' : 'caption'}
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.weekday}>
          {date === minDate ? t('dates.today') : formatCalendarDate(date, 'weekdayNarrow')}
        </Text>
      )}
      <Text
        variant={isSelected ? 'heading' : 'body'}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.day}>
        {formatCalendarDate(date, 'day')}
      </Text>
      <View style={[styles.dot, isMarked && styles.markedDot]} />
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    cell: {
      height: MIN_TOUCH_TARGET,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    weekCell: { height: WEEK_CELL_HEIGHT },
    disabled: { opacity: 0.4 },
    weekday: { fontSize: 12, lineHeight: 16, textTransform: 'uppercase' },
    day: { lineHeight: 24 },
    dot: { width: 5, height: 5, marginBottom: spacing.xs, borderRadius: radii.pill },
    markedDot: { backgroundColor: colors.success },
    underline: { width: 36, height: 4 },
    selectedUnderline: { backgroundColor: colors.accent },
  })
}
