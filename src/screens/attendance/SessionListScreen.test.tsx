import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { SessionResponse } from '../../api/generated'
import { mockRoster } from '../../testing/attendanceScreens'
import { createRoster, createSession, createVolunteer } from '../../testing/factories/attendance'
import { mockErrorResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { SessionListScreen } from './SessionListScreen'

// Noon in the branch's time zone.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T18:00Z'), advanceTimers: true }))
afterAll(() => jest.useRealTimers())

function createSessions(): SessionResponse[] {
  return [
    createSession({ id: 'sunday', title: 'Sunday camp', startsInHours: -48 }),
    createSession({ id: 'monday', title: 'Monday camp', startsInHours: -24 }),
    createSession({ id: 'today', title: 'Evening camp', startsInHours: 9 }),
    createSession({ id: 'tomorrow', title: 'Wednesday camp', startsInHours: 30 }),
    createSession({ id: 'thursday', title: 'Thursday camp', startsInHours: 48 }),
    createSession({ id: 'unassigned', title: 'Branch camp', isAssigned: false }),
    createSession({ id: 'event', title: 'Open day at camp', hasRoster: false }),
  ]
}

test.each([
  ['Today', ['Evening camp', 'Branch camp']],
  ['Upcoming', ['Wednesday camp', 'Thursday camp']],
  ['Past', ['Monday camp', 'Sunday camp']],
])('the %s tab lists %j', async (tab, expectedTitles) => {
  mockResponse('GET /sessions', createSessions())
  await renderWithProviders(<SessionListScreen />, { me: createVolunteer() })

  fireEvent.press(screen.getAllByRole('button', { name: tab })[0])

  const titles = await screen.findAllByText(/ camp$/)
  expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles)
})

test('the assigned rosters of today and tomorrow download from Home', async () => {
  mockServerError('GET /sessions/:id/safety-sheets')
  mockResponse('GET /sessions', createSessions())
  const requests = mockResponse('GET /sessions/:id/roster', createRoster())

  const { store } = await renderApp({ me: createVolunteer() })

  await waitFor(() => expect(store.getState().encrypted.rosters.bySessionId).not.toEqual({}))
  expect(requests.map(({ url }) => url.pathname)).toEqual([
    '/sessions/today/roster',
    '/sessions/tomorrow/roster',
  ])
})

test('a session is tagged as saved once its roster and safety sheets are stored', async () => {
  mockRoster()

  await renderApp({ me: createVolunteer(), target: 'attendance' })

  expect(await screen.findByText('Saved offline')).toBeOnTheScreen()
})

test('a session whose safety sheets failed to download says so', async () => {
  mockRoster()
  mockErrorResponse('GET /sessions/:id/safety-sheets', 500, {
    code: 'server_error',
    message: 'Sorry.',
  })

  await renderApp({ me: createVolunteer(), target: 'attendance' })

  expect(await screen.findByText('Saved without safety sheets')).toBeOnTheScreen()
})

test('a failed list can be retried', async () => {
  mockServerError('GET /sessions')
  await renderWithProviders(<SessionListScreen />, { me: createVolunteer() })
  const retryButton = await screen.findByText('Retry')
  mockResponse('GET /sessions', [])

  fireEvent.press(retryButton)

  expect(await screen.findByText(/no classes or program sessions today/)).toBeOnTheScreen()
})
