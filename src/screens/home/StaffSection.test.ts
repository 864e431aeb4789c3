import { screen } from '@testing-library/react-native'

import { mockRoster } from '../../testing/attendanceScreens'
import {
  createAttendance,
  createRoster,
  createSession,
  createVolunteer,
} from '../../testing/factories/attendance'
import { mockResponse } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderApp, restartApp } from '../../testing/renderApp'

beforeEach(() => {
  mockCurrentTime('2027-01-12T18:00:00Z')
  mockRoster(createRoster({ attendance: [createAttendance()] }))
})

test('the running session and its head count are shown after an offline restart', async () => {
  const app = await renderApp({ me: createVolunteer() })
  await screen.findByText(/1 here/)
  app.setOnline(false)

  await restartApp(app)

  expect(await screen.findByText(/1 here.*2 not arrived/)).toBeOnTheScreen()
})

test("a colleague's session and tomorrow's are not part of the shift", async () => {
  mockResponse('GET /sessions', [
    createSession({ startsInHours: 24 }),
    createSession({ id: 'session-2', isAssigned: false }),
  ])

  await renderApp({ me: createVolunteer() })

  expect(await screen.findByText('No sessions are assigned to you today.')).toBeOnTheScreen()
})

test('an ended session shows how many children have not been picked up', async () => {
  mockRoster(
    createRoster({
      session: createSession({ startsInHours: -2 }),
      attendance: [createAttendance()],
    }),
  )

  await renderApp({ me: createVolunteer() })

  expect(await screen.findByText('1 not picked up')).toBeOnTheScreen()
})

test('tiles carry their counts', async () => {
  mockResponse('GET /staff-counts', {
    openTaskCount: 3,
    overdueTaskCount: 1,
    unresolvedIncidentCount: 2,
  })

  await renderApp({ me: createVolunteer() })

  expect(await screen.findByLabelText('Tasks, 3 open')).toBeOnTheScreen()
  expect(screen.getByLabelText('Incidents, 2 open')).toBeOnTheScreen()
})
