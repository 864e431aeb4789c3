import { fireEvent, screen } from '@testing-library/react-native'

import { createConfirmedCheckout } from '../testing/factories/checkout'
import { createEvent, createOfferingPage, createProgram } from '../testing/factories/offerings'
import { mockPendingResponse, mockResponse, mockServerError } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'

beforeEach(() => {
  mockResponse('GET /programs/program-1', createProgram())
})

describe.each([
  ['book/programs', 'GET /programs', createOfferingPage([createProgram()]), 'Winter Basketball'],
  ['book/events', 'GET /events', createOfferingPage([createEvent()]), 'Pancake Breakfast'],
  ['programs/1', 'GET /programs/1', createProgram(), 'Winter Basketball'],
  ['events/1', 'GET /events/1', createEvent(), 'Pancake Breakfast'],
  [
    'registrations/registration-1/checkout',
    'GET /registrations/registration-1/checkout',
    createConfirmedCheckout(),
    "You're in!",
  ],
] as const)('%s', (target, route, response, expectedText) => {
  test('shows a skeleton while it loads', async () => {
    mockPendingResponse(route)

    await renderApp({ target })

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen()
  })

  test('loads on Retry after an error', async () => {
    mockServerError(route)
    await renderApp({ target })
    await screen.findByText("We couldn't load this")
    mockResponse(route, response)

    fireEvent.press(screen.getByText('Retry'))

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('says that it needs a connection when offline with nothing loaded', async () => {
    mockServerError(route)
    const app = await renderApp({ target })
    await screen.findByText("We couldn't load this")

    app.setOnline(false)

    expect(await screen.findByText(/as soon as you're connected/)).toBeOnTheScreen()
  })
})
