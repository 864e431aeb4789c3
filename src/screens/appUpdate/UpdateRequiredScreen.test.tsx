import { fireEvent, screen } from '@testing-library/react-native'

import { version } from '../../../package.json'
import { createPage } from '../../testing/factories/pages'
import { createEventRegistration } from '../../testing/factories/registrations'
import { mockResponse, mockRoute, mockSync } from '../../testing/mockApi'
import { respondToSync } from '../../testing/mockSync'
import { renderApp } from '../../testing/renderApp'

const STORE_URL = 'https://apps.example.org/fieldhouse'

async function renderOutdatedApp() {
  mockRoute('GET /sync', async (request) => {
    const response = await respondToSync(request)
    response.headers.set('X-App-Update-URL', STORE_URL)
    return response
  })
  const app = await renderApp()
  await screen.findByRole('heading', { name: 'Time to update' })
  return app
}

test("a request carries the app's version and platform", async () => {
  const requests = mockSync()

  await renderApp()

  expect(Object.fromEntries(requests[0].headers)).toMatchObject({
    'x-app-version': version,
    'x-app-platform': 'ios',
  })
})

test('the update button opens the store page that the server names', async () => {
  const { services } = await renderOutdatedApp()

  fireEvent.press(screen.getByRole('button', { name: 'Update Fieldhouse' }))

  expect(services.links.openUrl).toHaveBeenCalledWith(STORE_URL)
})

test('an outdated app opens member cards', async () => {
  await renderOutdatedApp()

  fireEvent.press(screen.getByRole('button', { name: 'Member cards' }))

  expect(await screen.findByLabelText('Member barcode for Dana')).toBeOnTheScreen()
})

test('an outdated app opens tickets', async () => {
  mockResponse('GET /registrations', createPage([createEventRegistration()]))
  await renderOutdatedApp()

  fireEvent.press(screen.getByRole('button', { name: 'Tickets' }))

  expect(await screen.findByLabelText('Ticket QR code for Dana')).toBeOnTheScreen()
})

test('an outdated app without tickets does not offer to browse events', async () => {
  await renderOutdatedApp()

  fireEvent.press(screen.getByRole('button', { name: 'Tickets' }))

  await screen.findByText(/Tickets for your confirmed events/)
  expect(screen.queryByRole('button', { name: 'Browse events' })).not.toBeOnTheScreen()
})

test('the app returns when the server lowers its minimum', async () => {
  const app = await renderOutdatedApp()
  mockSync()

  app.setOnline(false)
  app.setOnline(true)

  expect(await screen.findByRole('button', { name: /Check in/ })).toBeOnTheScreen()
})
