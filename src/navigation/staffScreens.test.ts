import { screen } from '@testing-library/react-native'

import { createVolunteer } from '../testing/factories/attendance'
import { createStaffMember } from '../testing/factories/staff'
import { mockErrorResponse, mockPendingResponse, mockResponse } from '../testing/mockApi'
import { renderApp, restartApp } from '../testing/renderApp'

beforeEach(() => {
  mockResponse('GET /sessions', [])
})

describe.each([
  { target: 'incidents', title: 'Incidents', route: 'GET /incidents' },
  { target: 'incidents/1', title: 'Incident', route: 'GET /incidents/1' },
  { target: 'tasks', title: 'Tasks', route: 'GET /tasks' },
  { target: 'tasks/1', title: 'Task', route: 'GET /tasks/1' },
  { target: 'scanner', title: 'Scan', route: 'GET /scanner/events' },
  { target: 'scanner/1', title: 'Scan tickets', route: 'GET /scanner/events/1' },
] as const)('the screen at $target', ({ target, title, route }) => {
  test('shows a skeleton while it loads', async () => {
    mockPendingResponse(route)

    await renderApp({ me: createStaffMember(), target })

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen()
  })

  test('shows the reason when it fails to load', async () => {
    mockErrorResponse(route, 403, { code: 'forbidden', message: 'No access.' })

    await renderApp({ me: createStaffMember(), target })

    expect(await screen.findByText('No access.')).toBeOnTheScreen()
  })

  test('shows the offline state after an offline start', async () => {
    const app = await renderApp({ me: createStaffMember() })
    app.setOnline(false)

    await restartApp(app, target)

    expect(await screen.findByText(/as soon as you're connected again/)).toBeOnTheScreen()
  })

  test('does not open for a member', async () => {
    await renderApp({ target })

    expect(screen.queryByRole('heading', { name: title })).toBeNull()
  })
})

test('the scanner does not open for a volunteer', async () => {
  await renderApp({ me: createVolunteer(), target: 'scanner' })

  expect(screen.queryByText('Scan')).toBeNull()
})
