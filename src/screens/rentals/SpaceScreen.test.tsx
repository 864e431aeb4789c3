import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import type { RentalDay } from '../../api/generated'
import {
  createQuote,
  createRentalDay,
  createSlot,
  createSpace,
} from '../../testing/factories/rentals'
import { mockPendingResponse, mockResponse, mockRoute } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { SpaceScreen } from './SpaceScreen'

const TODAY = '2027-01-12'
const takenSlots = [createSlot(TODAY, 14, false)]

function renderSpace() {
  const params = { spaceId: 'space-court' }
  return renderWithProviders(<SpaceScreen route={{ key: 'space', name: 'Space', params }} />)
}

beforeEach(() => {
  mockCurrentTime(`${TODAY}T15:00:00Z`)
  mockResponse('GET /spaces/:id', createSpace())
  mockResponse('GET /spaces/:id/availability', [createRentalDay(TODAY)])
  mockResponse('GET /spaces/:id/quote', createQuote())
})

test('two adjacent slots show their time and the quoted price', async () => {
  const requests = mockResponse('GET /spaces/:id/quote', createQuote())
  await renderSpace()

  fireEvent.press(await screen.findByLabelText('2 PM'))
  fireEvent.press(screen.getByLabelText('3 PM'))

  expect(await screen.findByText('$70.00')).toBeOnTheScreen()
  expect(screen.getByText('2:00 – 4:00 PM')).toBeOnTheScreen()
  expect(requests.at(-1)?.url.searchParams.get('hourCount')).toBe('2')
})

test('the availability is requested without waiting for the space', async () => {
  mockPendingResponse('GET /spaces/:id')
  const requests = mockResponse('GET /spaces/:id/availability', [createRentalDay(TODAY)])

  await renderSpace()

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('a taken slot is disabled', async () => {
  await renderSpace()

  expect(await screen.findByLabelText('5 PM, not available')).toBeDisabled()
})

test('the button asks for a time until a slot is selected', async () => {
  await renderSpace()

  expect(await screen.findByLabelText('Choose a time')).toBeDisabled()
})

test('the month grid marks only days with a free slot', async () => {
  mockResponse('GET /spaces/:id/availability', [
    createRentalDay(TODAY, { slots: takenSlots }),
    createRentalDay('2027-01-27'),
  ])
  await renderSpace()

  fireEvent.press(await screen.findByLabelText(/show month$/))

  expect(await screen.findByLabelText(/has free times$/)).toHaveAccessibleName(/January 27/)
})

test('the next month loads its own marks', async () => {
  mockRoute('GET /spaces/:id/availability', ({ url }) =>
    HttpResponse.json([
      createRentalDay(url.searchParams.get('dateFrom') === '2027-01-26' ? '2027-02-01' : TODAY),
    ]),
  )
  await renderSpace()
  fireEvent.press(await screen.findByLabelText(/show month$/))

  fireEvent.press(screen.getByLabelText('Next month'))

  expect(await screen.findByLabelText('Monday, February 1, 2027, has free times')).toBeOnTheScreen()
})

test.each<[string, Partial<RentalDay>]>([
  ['There are no free times on this day.', { slots: takenSlots }],
  ["This space isn't for rent on this day of the week.", { slots: [] }],
  ['Closed: Floor refinishing', { slots: takenSlots, closureReasons: ['Floor refinishing'] }],
])('a day without a free slot shows "%s"', async (expected, overrides) => {
  mockResponse('GET /spaces/:id/availability', [createRentalDay(TODAY, overrides)])

  await renderSpace()

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test('a day without a free slot links to the next free day', async () => {
  mockResponse('GET /spaces/:id/availability', [
    createRentalDay(TODAY, { slots: takenSlots }),
    createRentalDay('2027-01-16'),
  ])
  await renderSpace()

  fireEvent.press(await screen.findByText('Next free day: Sat, Jan 16'))

  expect(await screen.findByLabelText('2 PM')).toBeEnabled()
})

test('an inactive membership disables Continue with its reason', async () => {
  mockResponse(
    'GET /spaces/:id',
    createSpace({ requestDisabledReason: 'Your membership is on hold.' }),
  )
  await renderSpace()

  fireEvent.press(await screen.findByLabelText('2 PM'))

  expect(screen.getByLabelText('Continue')).toBeDisabled()
  expect(screen.getByText('Your membership is on hold.')).toBeOnTheScreen()
})

test('Continue is disabled offline', async () => {
  const app = await renderSpace()
  fireEvent.press(await screen.findByLabelText('2 PM'))
  await screen.findByText('$70.00')

  await app.setOnline(false)

  expect(screen.getByLabelText('Continue')).toBeDisabled()
})

test('a skeleton shows while the slots load', async () => {
  mockPendingResponse('GET /spaces/:id/availability')

  await renderSpace()
  await screen.findByText('Riverside · Up to 20 people')

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test.each([
  ['GET /spaces/:id', createSpace()],
  ['GET /spaces/:id/availability', [createRentalDay(TODAY)]],
] as const)('a failed %s can be retried', async (route, body) => {
  mockRoute(route, () => new HttpResponse(null, { status: 500 }))
  await renderSpace()
  const retryButton = await screen.findByText('Retry')
  mockResponse(route, body)

  fireEvent.press(retryButton)

  expect(await screen.findByLabelText('2 PM')).toBeOnTheScreen()
})

test('a lane count applies to the availability and the quote', async () => {
  const space = createSpace({ sectionCount: 6, sectionUnit: 'lane', sectionHourlyCents: 1000 })
  mockResponse('GET /spaces/:id', space)
  const dayRequests = mockResponse('GET /spaces/:id/availability', [createRentalDay(TODAY)])
  const quoteRequests = mockResponse('GET /spaces/:id/quote', createQuote())
  await renderSpace()

  fireEvent.press(await screen.findByText('2 lanes'))
  fireEvent.press(await screen.findByLabelText('2 PM'))

  await screen.findByText('$70.00')
  expect(dayRequests.at(-1)?.url.searchParams.get('sectionCount')).toBe('2')
  expect(quoteRequests.at(-1)?.url.searchParams.get('sectionCount')).toBe('2')
})
