import { fireEvent, screen, within } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'

/** WeekCalendar puts the initial week in the middle of 101 pages. */
const INITIAL_PAGE_INDEX = 50

function getWeekScrollView() {
  return within(screen.getByTestId('week-calendar')).UNSAFE_getByType(ScrollView)
}

function scrollToWeek(weekOffset: number): void {
  const x = (INITIAL_PAGE_INDEX + weekOffset) * Dimensions.get('window').width
  fireEvent.scroll(getWeekScrollView(), { nativeEvent: { contentOffset: { x, y: 0 } } })
}

/** DayStrip renders its days after a layout event and a scroll event, which Jest does not send. */
export async function layOutDayStrip(): Promise<void> {
  const weekCalendar = await screen.findByTestId('week-calendar')
  fireEvent(getWeekScrollView(), 'layout', { nativeEvent: { layout: Dimensions.get('window') } })
  scrollToWeek(0)
  await within(weekCalendar).findAllByRole('radio')
}

/** `weekOffset` is relative to the week that DayStrip first showed. */
export function swipeDayStrip(weekOffset: number): void {
  fireEvent(getWeekScrollView(), 'scrollBeginDrag')
  scrollToWeek(weekOffset)
}
