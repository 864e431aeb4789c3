import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { api } from '../../api/generated'
import {
  createOfferingPage,
  createOfferingRegistration,
  createProgram,
} from '../../testing/factories/offerings'
import { createBranch, createMe, createPerson } from '../../testing/factories/users'
import { mockPendingResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

const northside = createBranch({ id: 'branch-northside', name: 'Northside' })
const me = createMe({
  householdMembers: [createPerson(), createPerson({ id: 'person-ava', firstName: 'Ava' })],
})

async function renderList(page = createOfferingPage([createProgram()])) {
  mockResponse('GET /branches', [createBranch(), northside])
  const requests = mockResponse('GET /programs', page)
  const app = await renderApp({ me, target: 'book/programs' })
  await screen.findByText(/Winter Basketball|Nothing here yet/)
  const getLastParam = (name: string) => requests[requests.length - 1].url.searchParams.get(name)
  return { app, getLastParam }
}

test('a row shows the ages, dates, price and spots left', async () => {
  await renderList()

  expect(screen.getByRole('button', { name: /Winter Basketball/ })).toHaveTextContent(
    /Ages 6–12 · Saturdays 9:00 AM.*\$40\.00 · Jan 24 – Mar 14.*11 spots left/,
  )
})

test.each([
  ['Waitlist only', createProgram({ availability: 'full', spotsLeft: 0 })],
  [
    'Opens Jan 10',
    createProgram({
      availability: 'registration_not_open',
      registrationOpensAt: '2099-01-10T15:00:00Z',
    }),
  ],
  ['Dana is in', createProgram({ registrations: [createOfferingRegistration()] })],
])('a row can carry the tag %s', async (expectedTag, program) => {
  await renderList(createOfferingPage([program]))

  expect(screen.getByText(expectedTag)).toBeOnTheScreen()
})

test('starts with the home branch', async () => {
  const { getLastParam } = await renderList()

  expect(getLastParam('branchId')).toBe('branch-riverside')
})

test.each([
  ['Branch: Riverside', 'Northside', 'branchId', 'branch-northside'],
  ['Branch: Riverside', 'All branches', 'branchId', null],
  ['Age', 'Ava', 'personId', 'person-ava'],
  ['Category', 'Aquatics', 'category', 'aquatics'],
  ['Days', 'Sat', 'weekday', '6'],
  ['Days', 'Evening', 'timeOfDay', 'evening'],
  ['Days', 'Sat', 'isFeaturedFirst', 'false'],
])('the filter %s set to %s sends %s=%s', async (filter, option, name, expected) => {
  const { getLastParam } = await renderList()

  fireEvent.press(screen.getByLabelText(filter))
  fireEvent.press(await screen.findByLabelText(option))

  await waitFor(() => expect(getLastParam(name)).toBe(expected))
})

test('the branch sheet shows a skeleton until the branches have loaded', async () => {
  await renderList()
  mockPendingResponse('GET /branches')

  fireEvent.press(screen.getByLabelText('Branch: Riverside'))

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('all branches can be chosen when the branches fail to load', async () => {
  const { getLastParam } = await renderList()
  mockServerError('GET /branches')
  fireEvent.press(screen.getByLabelText('Branch: Riverside'))

  fireEvent.press(await screen.findByLabelText('All branches'))

  await waitFor(() => expect(getLastParam('branchId')).toBeNull())
})

test('the chosen branch stays selected when the branches fail to load again', async () => {
  const { app } = await renderList()
  fireEvent.press(screen.getByLabelText('Branch: Riverside'))
  fireEvent.press(await screen.findByLabelText('Northside'))
  fireEvent.press(await screen.findByRole('button', { name: /^Show/ }))
  mockServerError('GET /branches')
  act(() => void app.store.dispatch(api.util.resetApiState()))

  fireEvent.press(await screen.findByLabelText('Branch: Northside'))

  expect(await screen.findByRole('radio', { name: 'Northside' })).toBeChecked()
})

test('filters by a typed age', async () => {
  const { getLastParam } = await renderList()

  fireEvent.press(screen.getByLabelText('Age'))
  fireEvent.changeText(await screen.findByLabelText('Or enter an age'), '7')

  await waitFor(() => expect(getLastParam('age')).toBe('7'))
})

test('filters from a chosen date', async () => {
  const { getLastParam } = await renderList()

  fireEvent.press(screen.getByLabelText('Dates'))
  fireEvent.press(await screen.findByLabelText('From, Choose a date'))
  fireEvent.changeText(screen.getByTestId('date-time-input'), '2099-06-01T00:00')

  await waitFor(() => expect(getLastParam('dateFrom')).toBe('2099-06-01'))
})

test('the featured program is a card with its category and action', async () => {
  const page = { ...createOfferingPage([createProgram()]), featuredId: 'program-1' }
  await renderList(page)

  expect(screen.getByRole('button', { name: /Winter Basketball/ })).toHaveTextContent(
    /Sports · Ages 6–12.*\$40\.00.*See details/,
  )
})

test("the filter sheet's button counts the matches on every page", async () => {
  await renderList(createOfferingPage([createProgram()], 42))

  fireEvent.press(screen.getByLabelText('Category'))

  expect(await screen.findByText('Show 42 programs')).toBeOnTheScreen()
})

test('filters without matches can be cleared', async () => {
  await renderList()
  mockResponse('GET /programs', createOfferingPage([]))
  fireEvent.press(screen.getByLabelText('Days'))
  fireEvent.press(await screen.findByLabelText('Sun'))
  fireEvent.press(await screen.findByText('Show 0 programs'))

  fireEvent.press(await screen.findByText('Clear filters'))

  expect(screen.getByLabelText('Days')).toBeOnTheScreen()
})

test('an empty list links to the classes', async () => {
  mockResponse('GET /classes', [])
  await renderList(createOfferingPage([]))

  fireEvent.press(screen.getByText('Browse classes'))

  expect(await screen.findByRole('button', { name: 'Classes', selected: true })).toBeOnTheScreen()
})

test('keeps the loaded programs when the connection drops', async () => {
  const { app } = await renderList()

  app.setOnline(false)

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen()
  expect(screen.getByText('Winter Basketball')).toBeOnTheScreen()
})

test('a row opens its program', async () => {
  mockResponse('GET /programs/program-1', createProgram({ description: 'Drills and games.' }))
  await renderList()

  fireEvent.press(screen.getByText('Winter Basketball'))

  expect(await screen.findByText('Drills and games.')).toBeOnTheScreen()
})

test("the filter for one person ignores the others' registrations", async () => {
  await renderList(
    createOfferingPage([createProgram({ registrations: [createOfferingRegistration()] })]),
  )

  fireEvent.press(screen.getByLabelText('Age'))
  fireEvent.press(await screen.findByLabelText('Ava'))

  expect(
    await screen.findByText('11 spots left', { includeHiddenElements: true }),
  ).toBeOnTheScreen()
})
