import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CalendarProvider, WeekCalendar, type DateData } from 'react-native-calendars'
import { getRollingWeekStart, getWeekdayIndex, type CalendarDate } from '../../formatting'
import { useLatestCallback } from '../core/useLatestCallback'
import { DayCell, WEEK_CELL_HEIGHT } from './DayCell'
import { clampDate, useDaySelection } from './daySelection'

const calendarTheme = {
  calendarBackground: 'transparent',
  stylesheet: { expandable: { main: { week: { flexDirection: 'row', paddingHorizontal: 6 } } } },
}

function WeekDayCell({ date }: { date?: DateData }) {
  return date ? <DayCell date={date.dateString} layout="week" /> : null
}

/** Pages of seven days, the first of which starts today. */
export function WeekPager() {
  const { width } = useWindowDimensions()
  const selection = useDaySelection()
  const { minDate } = selection
  const [resetCount, setResetCount] = useState(0)

  function selectSwipedWeek(date: CalendarDate) {
    const allowedDate = clampDate(date, selection)
    if (allowedDate !== selection.selectedDate) {
      selection.onSelectDate(allowedDate)
    }
    // WeekCalendar has no scroll limits; remounting returns it to the selected week.
    if (getRollingWeekStart(allowedDate, minDate) !== getRollingWeekStart(date, minDate)) {
      setResetCount((count) => count + 1)
    }
  }

  // WeekCalendar's swipe handler keeps the first `onDateChanged` that it receives.
  const onDateChanged = useLatestCallback(selectSwipedWeek)

  return (
    <View key={`${width} ${minDate} ${resetCount}`} style={styles.pager}>
      <CalendarProvider date={selection.selectedDate} onDateChanged={onDateChanged}>
        <WeekCalendar
          allowShadow={false}
          calendarHeight={WEEK_CELL_HEIGHT}
          calendarWidth={width}
          dayComponent={WeekDayCell}
          firstDay={getWeekdayIndex(minDate)}
          hideDayNames
          testID="week-calendar"
          theme={calendarTheme}
        />
      </CalendarProvider>
    </View>
  )
}

const styles = StyleSheet.create({
  pager: { height: WEEK_CELL_HEIGHT },
})
