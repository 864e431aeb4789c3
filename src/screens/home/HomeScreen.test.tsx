import { fireEvent, screen } from '@testing-library/react-native'

import { createBalance, createInvoice } from '../../testing/factories/billing'
import { createPage } from '../../testing/factories/pages'
import {
  createEventRegistration,
  createRegistration,
  createScheduleItem,
} from '../../testing/factories/registrations'
import { createBranchUpdate } from '../../testing/factories/updates'
import { createMe, createPerson } from '../../testing/factories/users'
import { mockPendingResponse, mockResponse, mockRoute } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { mockSchedule } from '../../testing/mockSchedule'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { HomeScreen } from './HomeScreen'

test('shows the next three schedule items', async () => {
  const titles = ['Yoga 1', 'Yoga 2', 'Yoga 3', 'Yoga 4']
  const items = titles.map((title) => createScheduleItem({ title, sessionId: title }))
  mockSchedule(items)

  await renderWithProviders(<HomeScreen />)

  expect(await screen.findAllByText(/^Yoga/)).toHaveLength(3)
})

describe('a class with a booking for each of two people', () => {
  const dana = { ...createPerson(), quantity: 1 }
  const ava = {
    ...createPerson({ id: 'person-ava', firstName: 'Ava', colorIndex: 2 }),
    quantity: 1,
  }

  beforeEach(async () => {
    mockSchedule([
      createScheduleItem({ participants: [ava], status: 'waitlisted', waitlistPosition: 2 }),
      createScheduleItem({ participants: [dana], registrationId: 'registration-2' }),
    ])
    await renderWithProviders(<HomeScreen />, { me: createMe({ householdMembers: [dana, ava] }) })
  })

  test('is one row that names them in household order', async () => {
    expect(await screen.findByText(/Studio B/)).toHaveTextContent(/Dana, Ava$/)
  })

  test('names the one who is waiting', async () => {
    expect(await screen.findByText('Ava: waitlisted #2')).toBeOnTheScreen()
  })
})

test.each([
  ['2027-01-09T22:00:00Z', 'Today9'],
  ['2027-01-15T22:00:00Z', 'Fri15'],
  ['2027-01-16T22:00:00Z', 'Jan16'],
])('on Saturday, January 9, the badge of %s reads %s', async (startsAt, expected) => {
  mockCurrentTime('2027-01-09T15:00:00Z')
  mockSchedule([createScheduleItem({ startsAt, endsAt: startsAt })])

  await renderWithProviders(<HomeScreen />)

  expect(await screen.findByRole('img', { name: /day, Jan/ })).toHaveTextContent(expected)
})

test('leaves out an item that has ended', async () => {
  const endedItem = createScheduleItem({ endsAt: '2020-01-01T10:00:00Z' })
  mockSchedule([endedItem])

  await renderWithProviders(<HomeScreen />)

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
})

test('shows a skeleton while the schedule loads', async () => {
  mockPendingResponse('GET /registrations')

  await renderWithProviders(<HomeScreen />)

  expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen()
})

test('says that the schedule failed to load', async () => {
  mockRoute('GET /registrations', () => new Response(null, { status: 500 }))

  await renderWithProviders(<HomeScreen />)

  expect(await screen.findByText(/couldn't load your schedule/)).toBeOnTheScreen()
})

test('the bell names the unread count and opens Notifications', async () => {
  mockResponse('GET /notifications', createPage([]))
  mockResponse('GET /notifications/unread-count', { unreadCount: 3 })
  await renderApp()

  fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 3 unread' }))

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen()
})

test('a branch update opens its full text', async () => {
  const update = createBranchUpdate()
  mockResponse('GET /updates', createPage([update]))
  mockResponse('GET /updates/:id', update)
  await renderApp()

  fireEvent.press(await screen.findByText(update.title))

  expect(await screen.findByText(/The other four open/)).toBeOnTheScreen()
})

test('Retry loads the branch updates after a failure', async () => {
  const update = createBranchUpdate()
  mockRoute('GET /updates', () => new Response(null, { status: 500 }))
  await renderWithProviders(<HomeScreen />)
  await screen.findByText("We couldn't load the latest news.")
  mockResponse('GET /updates', createPage([update]))

  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[1])

  expect(await screen.findByText(update.title)).toBeOnTheScreen()
})

describe('tiles', () => {
  test('only the features of GET /me have a tile', async () => {
    mockResponse('GET /sessions', [])
    const me = createMe({ features: ['classes', 'attendance', 'tasks'] })
    await renderWithProviders(<HomeScreen />, { me })

    const labels = screen.getAllByText(/^(Classes|Rentals|Tasks|Incidents)$/)

    expect(labels.map((label) => label.props.children)).toEqual(['Tasks', 'Classes'])
  })

  test('a member has no staff section', async () => {
    await renderWithProviders(<HomeScreen />)

    expect(screen.queryByText('Your shift')).not.toBeOnTheScreen()
  })

  test('Classes opens the Book tab', async () => {
    mockPendingResponse('GET /classes')
    await renderApp()

    fireEvent.press(screen.getByRole('button', { name: 'Classes' }))

    expect(await screen.findByRole('heading', { name: 'Book' })).toBeOnTheScreen()
  })
})

describe('second floating card', () => {
  test('shows the balance with its earliest due date', async () => {
    const invoices = [
      createInvoice({ dueDate: '2027-02-01' }),
      createInvoice({ dueDate: '2027-01-20' }),
    ]
    mockResponse('GET /balance', createBalance(invoices))

    await renderWithProviders(<HomeScreen />)

    expect(await screen.findByRole('button', { name: /\$90\.00/ })).toHaveTextContent(/Due Jan 20/)
  })

  test('counts the tickets when nothing is due', async () => {
    mockResponse('GET /registrations', createPage([createEventRegistration()]))

    await renderWithProviders(<HomeScreen />)

    expect(await screen.findByText('2 upcoming')).toBeOnTheScreen()
  })

  test('offers the tickets an hour before the event although a balance is due', async () => {
    const startsAt = new Date(Date.now() + 3_600_000).toISOString()
    mockResponse('GET /registrations', createPage([createEventRegistration({ startsAt })]))
    mockResponse('GET /balance', createBalance([createInvoice()]))

    await renderWithProviders(<HomeScreen />)

    expect(await screen.findByText('2 upcoming')).toBeOnTheScreen()
  })

  test('offers the tickets offline although a balance is due', async () => {
    mockResponse('GET /balance', createBalance([createInvoice()]))
    const app = await renderWithProviders(<HomeScreen />)
    await screen.findByText('$45.00')

    app.setOnline(false)

    expect(screen.getByRole('button', { name: /^Tickets/ })).toBeOnTheScreen()
  })
})

describe('notices', () => {
  test.each([
    ['A spot opened in Power Cycle', { waitlistOfferExpiresAt: '2099-01-10T18:00:00Z' }],
    ['Finish signing up for Power Cycle', { holdExpiresAt: '2099-01-10T18:00:00Z' }],
  ])('shows "%s"', async (expectedTitle, overrides) => {
    mockResponse('GET /registrations', createPage([createRegistration(overrides)]))

    await renderWithProviders(<HomeScreen />)

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  test('a hold that has expired since the last sync has no notice', async () => {
    const holds = [
      createRegistration({ id: 'expired', holdExpiresAt: '2020-01-10T18:00:00Z' }),
      createRegistration({ id: 'running', holdExpiresAt: '2099-01-10T18:00:00Z' }),
    ]
    mockResponse('GET /registrations', createPage(holds))

    await renderWithProviders(<HomeScreen />)

    expect(await screen.findAllByText(/Finish signing up/)).toHaveLength(1)
  })

  test('an inactive membership has a notice', async () => {
    await renderWithProviders(<HomeScreen />, { me: createMe({ membershipStatus: 'on_hold' }) })

    expect(screen.getByText('Your membership is on hold')).toBeOnTheScreen()
  })
})
