import { fireEvent, render, screen } from '@testing-library/react-native'
import { DayStrip } from '..'
import { layOutDayStrip, swipeDayStrip } from '../../testing/dayStrip'

async function renderDayStrip() {
  const onSelectDate = jest.fn()
  render(
    <DayStrip
      selectedDate="2027-01-13"
      minDate="2027-01-12"
      marks={{ dates: ['2027-01-15'], label: 'Free slots' }}
      onSelectDate={onSelectDate}
    />,
  )
  await layOutDayStrip()
  return onSelectDate
}

test('pressing a day selects it', async () => {
  const onSelectDate = await renderDayStrip()

  fireEvent.press(screen.getByRole('radio', { name: 'Thursday, January 14, 2027' }))

  expect(onSelectDate).toHaveBeenCalledWith('2027-01-14')
})

test('swiping to the next week selects its first day', async () => {
  const onSelectDate = await renderDayStrip()

  swipeDayStrip(1)

  expect(onSelectDate).toHaveBeenCalledWith('2027-01-19')
})

test('swiping to a week before minDate selects minDate', async () => {
  const onSelectDate = await renderDayStrip()

  swipeDayStrip(-1)

  expect(onSelectDate).toHaveBeenCalledWith('2027-01-12')
})

test('the strip starts today', async () => {
  await renderDayStrip()

  const [firstDay] = screen.getAllByRole('radio')

  expect(firstDay).toHaveTextContent('Today12')
})

test('the month grid disables a day before minDate', async () => {
  await renderDayStrip()

  fireEvent.press(screen.getByRole('button', { name: /show month/ }))

  expect(screen.getByRole('radio', { name: 'Monday, January 11, 2027' })).toBeDisabled()
})

test('screen readers reach only the week in view', async () => {
  await renderDayStrip()

  expect(screen.getAllByRole('radio')).toHaveLength(7)
})

test("a marked day's label says what the mark means", async () => {
  await renderDayStrip()

  expect(screen.getByLabelText('Friday, January 15, 2027, Free slots')).toBeOnTheScreen()
})

test('the month grid selects a day of a later month', async () => {
  const onSelectDate = await renderDayStrip()

  fireEvent.press(screen.getByRole('button', { name: /show month/ }))
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }))
  fireEvent.press(screen.getByRole('radio', { name: 'Saturday, February 20, 2027' }))

  expect(onSelectDate).toHaveBeenCalledWith('2027-02-20')
})
