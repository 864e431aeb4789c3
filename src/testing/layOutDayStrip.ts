import { fireEvent, screen, within } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'

/** DayStrip renders its days only after a layout event, which Jest does not send. */
export async function layOutDayStrip(): Promise<void> {
  const weekCalendar = await screen.findByTestId('week-calendar')
  fireEvent(within(weekCalendar).UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: Dimensions.get('window') },
  })
}
