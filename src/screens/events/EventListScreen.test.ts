import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createEvent, createOfferingPage } from '../../testing/factories/offerings'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

async function renderList(events = [createEvent()]) {
  const requests = mockResponse('GET /events', createOfferingPage(events))
  await renderApp({ target: 'book/events' })
  await screen.findByText(/Pancake Breakfast|Nothing here yet/)
  return requests
}

beforeEach(() => {})

test('a card shows the time and that the event is free', async () => {
  await renderList()

  expect(screen.getByRole('button', { name: /Pancake Breakfast/ })).toHaveTextContent(
    /Sat, Jan 24 · 9:00 AM.*Free/,
  )
})

test.each([
  ['Free', 'maxPriceCents=0'],
  ['$10.00 – $25.00', 'minPriceCents=1000&maxPriceCents=2500'],
])('the price filter %s sends %s', async (option, expectedQuery) => {
  const requests = await renderList()

  fireEvent.press(screen.getByLabelText('Price'))
  fireEvent.press(await screen.findByLabelText(option))

  await waitFor(() => expect(requests[requests.length - 1].url.search).toContain(expectedQuery))
})

test('the chip names the chosen date preset', async () => {
  await renderList()

  fireEvent.press(screen.getByLabelText('Dates'))
  fireEvent.press(await screen.findByLabelText('This weekend'))
  fireEvent.press(await screen.findByText('Show 1 event'))

  expect(await screen.findByLabelText('Dates: This weekend')).toBeOnTheScreen()
})

test('says when the branch has no events', async () => {
  await renderList([])

  expect(screen.getByText('Your branch has no upcoming events right now.')).toBeOnTheScreen()
})

test('a card opens its event', async () => {
  mockResponse('GET /events/event-1', createEvent({ description: 'Bring your appetite.' }))
  await renderList()

  fireEvent.press(screen.getByText('Pancake Breakfast'))

  expect(await screen.findByText('Bring your appetite.')).toBeOnTheScreen()
})
