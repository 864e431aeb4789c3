import { screen } from '@testing-library/react-native'

import { pressButton } from '../../testing/interactions'
import {
  mockPendingResponse,
  mockErrorResponse,
  mockResponse,
  mockRoute,
} from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { CalendarSubscriptionScreen } from './CalendarSubscriptionScreen'

const FEED_URL = 'https://api.fieldhouse.test/calendars/token.ics'

async function renderSubscription(url: string | null) {
  mockResponse('GET /calendar-subscription', { url })
  const app = await renderWithProviders(<CalendarSubscriptionScreen />)
  await screen.findByText('Private to you')
  return app
}

test('creating a link offers to add it to a calendar', async () => {
  await renderSubscription(null)
  mockResponse('PUT /calendar-subscription')
  mockResponse('GET /calendar-subscription', { url: FEED_URL })

  await pressButton('Create my private link')

  expect(await screen.findByRole('button', { name: 'Add to my calendar' })).toBeOnTheScreen()
})

test('a failed creation shows its error', async () => {
  await renderSubscription(null)
  mockErrorResponse('PUT /calendar-subscription', 403, {
    code: 'forbidden',
    message: 'Not allowed.',
  })

  await pressButton('Create my private link')

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen()
})

test('creating a link is disabled offline', async () => {
  const app = await renderSubscription(null)

  app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Create my private link' })).toBeDisabled()
})

test('Add to my calendar opens the webcal URL', async () => {
  const { services } = await renderSubscription(FEED_URL)

  await pressButton('Add to my calendar')

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'webcal://api.fieldhouse.test/calendars/token.ics',
  )
})

test('a device without a webcal handler gets instructions', async () => {
  const { services } = await renderSubscription(FEED_URL)
  services.links.openUrl.mockResolvedValue(false)

  await pressButton('Add to my calendar')

  expect(await screen.findByText(/Copy the link and add it/)).toBeOnTheScreen()
})

test('Share passes the HTTPS URL', async () => {
  const { services } = await renderSubscription(FEED_URL)

  await pressButton('Share or copy link')

  expect(services.links.shareUrl).toHaveBeenCalledWith(FEED_URL)
})

test('revoking the link offers to create a new one', async () => {
  await renderSubscription(FEED_URL)
  const requests = mockResponse('DELETE /calendar-subscription')
  mockResponse('GET /calendar-subscription', { url: null })

  await pressButton('Turn off')
  await pressButton('Turn off link')

  expect(await screen.findByRole('button', { name: 'Create my private link' })).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('a skeleton shows while loading', async () => {
  mockPendingResponse('GET /calendar-subscription')

  await renderWithProviders(<CalendarSubscriptionScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('a server error offers Retry', async () => {
  mockRoute('GET /calendar-subscription', () => new Response(null, { status: 500 }))

  await renderWithProviders(<CalendarSubscriptionScreen />)

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})
