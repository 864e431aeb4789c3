import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Calendar, type DateData } from 'react-native-calendars'
import {
  addDays,
  formatCalendarDate,
  getMonthStart,
  getWeekStart,
  type CalendarDate,
} from '../../formatting'
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { DayCell } from './DayCell'
import { useDaySelection } from './daySelection'

type Props = { monthStart: CalendarDate; onChangeMonth: (monthStart: CalendarDate) => void }

const FIRST_WEEKDAY = 1

const calendarTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

function MonthDayCell({ date }: { date?: DateData }) {
  return date ? <DayCell date={date.dateString} layout="month" /> : null
}

function WeekdayNames() {
  const weekStart = getWeekStart(useDaySelection().selectedDate)
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.fill}>
          {formatCalendarDate(addDays(weekStart, index), 'weekdayNarrow').toUpperCase()}
        </Text>
      ))}
    </View>
  )
}

export function MonthGrid({ monthStart, onChangeMonth }: Props) {
  const { t } = useTranslation('common')
  const { minDate, maxDate } = useDaySelection()
  const nextMonthStart = getMonthStart(monthStart, 1)
  return (
    <View>
      <View style={[styles.row, styles.navigation]}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <Text aria-live="polite" variant="label" align="center" style={styles.fill}>
          {formatCalendarDate(monthStart, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={maxDate !== undefined && nextMonthStart > maxDate}
          onPress={() => onChangeMonth(nextMonthStart)}
        />
      </View>
      {/* Without the key, Calendar announces each new month in English. */}
      <Calendar
        key={monthStart}
        current={monthStart}
        customHeader={WeekdayNames}
        dayComponent={MonthDayCell}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        theme={calendarTheme}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  navigation: { paddingHorizontal: spacing.sm },
  fill: { flex: 1 },
})
