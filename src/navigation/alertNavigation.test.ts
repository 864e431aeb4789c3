import { act, screen, waitFor } from '@testing-library/react-native'

import { createClassBooking, createClassSession } from '../testing/factories/classes'
import { createNotification } from '../testing/factories/notifications'
import { createIncident, createStaffMember } from '../testing/factories/staff'
import { fillField, pressButton } from '../testing/interactions'
import { mockResponse } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'
import type { TestRuntime } from '../testing/runtime'

beforeEach(() => {
  mockResponse('GET /sessions', [])
  mockResponse('POST /notifications/:id/read')
})

function pressAlert({ services }: TestRuntime, target: string) {
  return act(async () => services.pushService.pressNotification(createNotification({ target })))
}

async function openCancellationSheet() {
  const bookings = [createClassBooking()]
  mockResponse('GET /classes/class-1', createClassSession({ bookings }))
  mockResponse(
    'GET /classes/class-2',
    createClassSession({ id: 'class-2', title: 'Aqua Fit', bookings }),
  )
  const app = await renderApp({ target: 'classes/class-1' })
  await pressButton('Cancel booking')
  await screen.findByText('Cancel for Dana')
  return app
}

test.each([
  ['classes/class-1', 'Power Cycle'],
  ['classes/class-2', 'Aqua Fit'],
  ['contact', 'Opening hours'],
])('an alert for %s closes the open sheet', async (target, expectedText) => {
  const app = await openCancellationSheet()

  await pressAlert(app, target)

  await screen.findByText(expectedText)
  expect(screen.queryByText('Cancel for Dana', { includeHiddenElements: true })).toBeNull()
})

test('a typed note waits on its own incident while an alert opens another', async () => {
  mockResponse('GET /incidents/incident-1', createIncident())
  mockResponse(
    'GET /incidents/incident-2',
    createIncident({ id: 'incident-2', description: 'A wet floor.' }),
  )
  const app = await renderApp({ me: createStaffMember(), target: 'incidents/incident-1' })
  await pressButton('Add note or change status')
  await fillField('Note', 'Called his father.')
  await pressAlert(app, 'incidents/incident-2')
  await screen.findByText('A wet floor.')

  await pressButton('Back')
  await pressButton('Keep editing')

  expect(await screen.findByDisplayValue('Called his father.')).toBeOnTheScreen()
})

test.each(['contact', ''])('an alert for "%s" closes the menu', async (target) => {
  const app = await renderApp()
  await pressButton('Open menu')
  await screen.findByRole('button', { name: 'Close menu' })

  await pressAlert(app, target)

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close menu' })).toBeNull())
})
