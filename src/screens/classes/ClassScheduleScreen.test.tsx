import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import type { ClassSession } from '../../api/generated'
import { addDays } from '../../formatting'
import { createClassBooking, createClassSession } from '../../testing/factories/classes'
import { createBranch } from '../../testing/factories/users'
import { mockResponse, mockRoute } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ClassScheduleScreen } from './ClassScheduleScreen'

const powerCycle = createClassSession()
const aquaFit = createClassSession({ id: 'class-2', title: 'Aqua Fit' })

async function renderSchedule(overrides: Partial<ClassSession> = {}) {
  mockResponse('GET /classes', [createClassSession(overrides)])
  return renderWithProviders(<ClassScheduleScreen />)
}

/** Responds with `matches` when the query has `name=value`, and with two classes otherwise. */
function mockClassesMatching(name: string, value: string, matches: ClassSession[]) {
  mockRoute('GET /classes', ({ url }) =>
    HttpResponse.json(url.searchParams.get(name) === value ? matches : [powerCycle, aquaFit]),
  )
}

test.each<[string, Partial<ClassSession>]>([
  ['12:00 – 12:45 PM', {}],
  ['2 spots left', {}],
  ['Full · 3 waiting', { availability: 'full', spotsLeft: 0, waitlistCount: 3 }],
  ['Booked: Dana', { bookings: [createClassBooking()] }],
  [
    'Dana: waitlisted #2',
    { bookings: [createClassBooking({ status: 'waitlisted', waitlistPosition: 2 })] },
  ],
  [
    'Dana, every Tuesday',
    {
      bookings: [createClassBooking()],
      weeklyBookings: [
        { id: 'weekly-1', person: createClassBooking().person, weekday: 2, isPaused: false },
      ],
    },
  ],
  ['Cancelled by the branch', { availability: 'offering_cancelled' }],
])('a row shows "%s"', async (expected, overrides) => {
  await renderSchedule(overrides)

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test('Cancel is disabled with the reason after the cutoff', async () => {
  await renderSchedule({ bookings: [createClassBooking({ canCancel: false })] })

  expect(await screen.findByLabelText(/^Cancel: Power Cycle/)).toBeDisabled()
  expect(screen.getByText('Starts in under 2 h')).toBeOnTheScreen()
})

test('Book is disabled with the opening time before registration opens', async () => {
  await renderSchedule({
    availability: 'registration_not_open',
    registrationOpensAt: '2099-01-10T15:00:00Z',
  })

  expect(await screen.findByLabelText(/^Book: Power Cycle/)).toBeDisabled()
  expect(screen.getByText('Opens Jan 10 at 9:00 AM')).toBeOnTheScreen()
})

test('Book is disabled offline', async () => {
  const { setOnline } = await renderSchedule()
  await screen.findByText('Power Cycle')

  setOnline(false)

  expect(screen.getByLabelText(/^Book: Power Cycle/)).toBeDisabled()
})

test('a started class is hidden by default', async () => {
  await renderSchedule({ availability: 'already_started' })

  await screen.findByText('Show 1 earlier class')

  expect(screen.queryByText('Power Cycle')).toBeNull()
})

test('a started class is listed on request', async () => {
  await renderSchedule({ availability: 'already_started' })

  fireEvent.press(await screen.findByText('Show 1 earlier class'))

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test('an empty day links to the next day', async () => {
  const requests = mockResponse('GET /classes', [])
  await renderWithProviders(<ClassScheduleScreen />)

  fireEvent.press(await screen.findByText('See the next day'))

  await waitFor(() => expect(requests).toHaveLength(2))
  const [firstDate, secondDate] = requests.map(({ url }) => url.searchParams.get('date') ?? '')
  expect(secondDate).toBe(addDays(firstDate, 1))
})

test.each([
  ['Northside', 'branchId', 'branch-northside'],
  ['Aquatics', 'category', 'aquatics'],
  ['Rosa Ortega', 'instructor', 'Rosa Ortega'],
  ['Evening', 'timeOfDay', 'evening'],
])('the %s filter updates the result count', async (label, name, value) => {
  mockResponse('GET /branches', [createBranch({ id: 'branch-northside', name: 'Northside' })])
  mockResponse('GET /class-filters', { categories: ['aquatics'], instructors: ['Rosa Ortega'] })
  mockClassesMatching(name, value, [aquaFit])
  await renderWithProviders(<ClassScheduleScreen />)

  fireEvent.press(screen.getByLabelText('Filters'))
  fireEvent.press(await screen.findByLabelText(label))

  expect(await screen.findByText('Show 1 class')).toBeOnTheScreen()
})

test('a filter that matches only started classes says so', async () => {
  await renderSchedule({ availability: 'already_started' })

  fireEvent.press(screen.getByLabelText('Favorites'))

  expect(await screen.findByText(/that match have already started/)).toBeOnTheScreen()
})

test('the favorites filter without matches can be cleared', async () => {
  mockClassesMatching('favoritesOnly', 'true', [])
  await renderWithProviders(<ClassScheduleScreen />)
  fireEvent.press(screen.getByLabelText('Favorites'))

  fireEvent.press(await screen.findByText('Clear filters'))

  expect(await screen.findByText('Power Cycle')).toBeOnTheScreen()
})

test('a branch without class booking shows no Book button', async () => {
  await renderSchedule({ availability: 'feature_unavailable' })

  await screen.findByText('No booking at this branch')
  expect(screen.queryByLabelText(/^Book: Power Cycle/)).toBeNull()
})

test('a favorite class has a star', async () => {
  await renderSchedule({ isFavorite: true })

  expect(await screen.findByLabelText('Favorite')).toBeOnTheScreen()
})
