import { fireEvent, screen } from '@testing-library/react-native'

import type { RegistrationResponse } from '../../api/generated'
import { createPage } from '../../testing/factories/pages'
import { createParticipant, createRegistration } from '../../testing/factories/registrations'
import { mockPendingResponse, mockResponse, mockRoute } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { RegistrationListScreen } from './RegistrationListScreen'

const OFFER = { status: 'waitlisted', waitlistOfferExpiresAt: '2099-01-10T18:00:00Z' } as const

function renderList(...registrations: RegistrationResponse[]) {
  mockResponse('GET /registrations', createPage(registrations))
  return renderWithProviders(<RegistrationListScreen />)
}

test.each<[string, Partial<RegistrationResponse>]>([
  ['waitlisted #2', { status: 'waitlisted', waitlistPosition: 2 }],
  ['Spot offered', { kind: 'program', ...OFFER }],
  ['Draft', { kind: 'program', status: 'draft' }],
  ['3 tickets', { kind: 'event', participants: [createParticipant({ quantity: 3 })] }],
  ['Requested', { kind: 'rental', status: 'requested' }],
])('a row has the tag "%s"', async (expectedTag, overrides) => {
  await renderList(createRegistration(overrides))

  expect(await screen.findByText(expectedTag)).toBeOnTheScreen()
})

test("a row shows its kind and its time in the branch's zone", async () => {
  await renderList(createRegistration())

  expect(await screen.findByText('Class · 12:00 – 12:45 PM')).toBeOnTheScreen()
})

test('drafts and offers come first', async () => {
  await renderList(
    createRegistration({ id: '1', title: 'Camp A' }),
    createRegistration({ id: '2', title: 'Camp B', status: 'draft' }),
    createRegistration({ id: '3', title: 'Camp C', ...OFFER }),
  )

  const titles = await screen.findAllByText(/^Camp/)

  expect(titles.map((title) => title.props.children)).toEqual(['Camp B', 'Camp C', 'Camp A'])
})

test('Past lists the past registrations', async () => {
  mockRoute('GET /registrations', ({ url }) =>
    Response.json(
      createPage([createRegistration({ title: `${url.searchParams.get('period')} class` })]),
    ),
  )
  await renderWithProviders(<RegistrationListScreen />)

  fireEvent.press(screen.getByRole('radio', { name: 'Past' }))

  expect(await screen.findByText('past class')).toBeOnTheScreen()
})

test('an empty list links to browsing', async () => {
  await renderList()

  expect(await screen.findByRole('button', { name: 'Browse activities' })).toBeOnTheScreen()
})

test('a skeleton shows while loading', async () => {
  mockPendingResponse('GET /registrations')

  await renderWithProviders(<RegistrationListScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('Retry reloads after a server error', async () => {
  mockRoute('GET /registrations', () => new Response(null, { status: 500 }))
  await renderWithProviders(<RegistrationListScreen />)
  const retryButton = await screen.findByRole('button', { name: 'Retry' })
  mockResponse('GET /registrations', createPage([createRegistration()]))

  fireEvent.press(retryButton)

  expect(await screen.findByText('Power Cycle')).toBeOnTheScreen()
})

test('the list stays visible offline, with its age', async () => {
  const app = await renderList(createRegistration())
  await screen.findByText('Power Cycle')

  app.setOnline(false)

  expect(screen.getByText(/You're offline. Last updated/)).toBeOnTheScreen()
  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test('a program that has started is in progress, dated by its next meeting', async () => {
  await renderList(createRegistration({ kind: 'program', startsAt: '2020-01-01T18:00:00Z' }))

  expect(await screen.findByText('In progress')).toBeOnTheScreen()
  expect(screen.getByLabelText('Tuesday, Jan 13')).toBeOnTheScreen()
})
