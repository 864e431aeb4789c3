import { fireEvent, screen } from '@testing-library/react-native'

import type { WeeklyBookingResponse, WeeklyDate } from '../../api/generated'
import { createWeeklyBooking, createWeeklyDate } from '../../testing/factories/classes'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { WeeklyBookingsScreen } from './WeeklyBookingsScreen'

const SKIP_PATH = '/weekly-bookings/weekly-1/skips/class-1'
const SKIPPED = { status: 'skipped', canSkip: false, canRestore: true } as const

function mockWeeklyBooking(date: Partial<WeeklyDate>, overrides?: Partial<WeeklyBookingResponse>) {
  mockResponse('GET /weekly-bookings', [
    createWeeklyBooking({ dates: [createWeeklyDate(date)], ...overrides }),
  ])
}

async function renderScreen(date: Partial<WeeklyDate>, overrides?: Partial<WeeklyBookingResponse>) {
  mockWeeklyBooking(date, overrides)
  const result = await renderWithProviders(<WeeklyBookingsScreen />)
  await screen.findByText('Power Cycle')
  return result
}

test('a pending date says when it is booked', async () => {
  await renderScreen({})

  expect(screen.getByText("We'll book it on Jan 6")).toBeOnTheScreen()
})

test('a pending date is skipped with one press', async () => {
  mockResponse(`PUT ${SKIP_PATH}`, null)
  await renderScreen({})
  mockWeeklyBooking(SKIPPED)

  fireEvent.press(screen.getByText('Skip'))

  expect(await screen.findByText('Skipped')).toBeOnTheScreen()
})

test('skipping a booked date asks first and shows a refusal', async () => {
  mockErrorResponse(`PUT ${SKIP_PATH}`, 409, {
    code: 'cancel_deadline_passed',
    message: 'Too late.',
  })
  await renderScreen({ status: 'booked' })

  fireEvent.press(screen.getByText('Skip'))
  fireEvent.press(await screen.findByText('Skip this date'))

  expect(await screen.findByText('Too late.')).toBeOnTheScreen()
})

test('a skip can be undone', async () => {
  mockResponse(`DELETE ${SKIP_PATH}`, null)
  await renderScreen(SKIPPED)
  mockWeeklyBooking({})

  fireEvent.press(screen.getByText('Undo'))

  expect(await screen.findByText("We'll book it on Jan 6")).toBeOnTheScreen()
})

test('stopping names the date that stays booked', async () => {
  await renderScreen({ status: 'booked' })

  fireEvent.press(screen.getByText('Stop booking'))

  expect(await screen.findByText(/Jan 13 stays booked/)).toBeOnTheScreen()
})

test('a stopped weekly booking leaves the list', async () => {
  mockResponse('DELETE /weekly-bookings/weekly-1', null)
  await renderScreen({})
  mockResponse('GET /weekly-bookings', [])

  fireEvent.press(screen.getByText('Stop booking'))
  fireEvent.press(await screen.findByText('Stop weekly booking'))

  expect(await screen.findByText('Browse classes')).toBeOnTheScreen()
})

test('a paused weekly booking promises no date', async () => {
  await renderScreen({}, { isPaused: true })

  expect(screen.queryByText(/We'll book it on/)).toBeNull()
})

test('a paused weekly booking can be resumed', async () => {
  mockResponse('DELETE /weekly-bookings/weekly-1/pause', null)
  await renderScreen({}, { isPaused: true })

  fireEvent.press(screen.getByText('Resume'))

  expect(await screen.findByText("We'll book Power Cycle every week again.")).toBeOnTheScreen()
})

test('Skip is disabled offline', async () => {
  const { setOnline } = await renderScreen({})

  setOnline(false)

  expect(screen.getByLabelText(/^Skip: Power Cycle/)).toBeDisabled()
})
