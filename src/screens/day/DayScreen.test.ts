import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { DayResponse } from '../../api/generated'
import { createNotification } from '../../testing/factories/notifications'
import { createMe, createPerson } from '../../testing/factories/users'
import { FakeWebSocket } from '../../testing/FakeWebSocket'
import { pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse, NOT_APPLIED_MESSAGE } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderApp, restartApp } from '../../testing/renderApp'

function createSessionTimes(dayOfMonth: number) {
  return {
    id: `session-${dayOfMonth}`,
    startsAt: `2027-01-${dayOfMonth}T15:00:00Z`,
    endsAt: `2027-01-${dayOfMonth}T22:00:00Z`,
  }
}

const day: DayResponse = {
  title: 'Day Camp',
  category: 'camps',
  motif: 'camps',
  timezone: 'America/Chicago',
  branchPhone: '(312) 555-0100',
  person: { id: 'person-ava', firstName: 'Ava', lastName: 'Whitfield', colorIndex: 2 },
  isMinor: true,
  session: { ...createSessionTimes(12), room: 'Main Gym', cancelledAt: null },
  status: 'here',
  timeline: [
    {
      type: 'dose',
      occurredAt: '2027-01-12T18:10:00Z',
      staffName: 'Rosa',
      text: 'Cetirizine, 5 mg',
    },
  ],
  aftercareEndsAt: null,
  pickupAdultNames: ['Dana Whitfield'],
  previousSessionId: 'session-11',
  nextSessionId: 'session-13',
  remainingSessions: [
    { ...createSessionTimes(13), isAbsenceReported: false },
    { ...createSessionTimes(14), isAbsenceReported: true },
    { ...createSessionTimes(15), isAbsenceReported: true },
  ],
}

async function openDay() {
  mockCurrentTime('2027-01-12T19:00:00Z')
  const requests = mockResponse('GET /registrations/:id/participants/:personId/day', day)
  await renderApp({ target: 'registrations/registration-1/days/person-ava' })
  await screen.findByText('Ava is here')
  return requests
}

test('the timeline shows a dose and who gave it', async () => {
  await openDay()

  expect(screen.getByText('Cetirizine, 5 mg')).toBeOnTheScreen()
  expect(screen.getByText('Given by Rosa')).toBeOnTheScreen()
})

test('the previous session can be opened', async () => {
  const requests = await openDay()

  await pressButton('Previous session')

  await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?sessionId=session-11'))
})

test('an absence report sends only the changed dates', async () => {
  const requests = mockResponse('PATCH /registrations/:id/participants/:personId/absences')
  await openDay()

  await pressButton(/Report an absence/)
  fireEvent.press(await screen.findByText('Tomorrow'))
  fireEvent.press(screen.getByText('Thu, Jan 14'))
  await pressButton('Tell staff')

  await screen.findByText('The roster is updated.')
  expect(requests[0].body).toEqual({
    absentSessionIds: ['session-13'],
    attendingSessionIds: ['session-14'],
    note: '',
  })
})

test('a rejected report keeps the chosen dates', async () => {
  mockErrorResponse('PATCH /registrations/:id/participants/:personId/absences', 409, {
    code: 'session_unavailable',
    message: 'One of these dates is over.',
  })
  await openDay()

  await pressButton(/Report an absence/)
  fireEvent.press(await screen.findByText('Tomorrow'))
  await pressButton('Tell staff')

  await screen.findByText('One of these dates is over.')
  expect(screen.getByRole('checkbox', { name: /Tomorrow/ })).toBeChecked()
})

describe('an absence report whose response is lost', () => {
  async function loseAbsenceResponse() {
    const server = mockLostResponse('PATCH /registrations/:id/participants/:personId/absences')
    await openDay()
    await pressButton(/Report an absence/)
    fireEvent.press(await screen.findByText('Tomorrow'))
    await pressButton('Tell staff')
    await screen.findByText(CHECKING_TITLE)
    return server
  }

  test('is confirmed by the look-up without a second request', async () => {
    const server = await loseAbsenceResponse()

    server.reportApplied('updateAbsences', null)

    await screen.findByText('The roster is updated.')
    expect(server.requests).toHaveLength(1)
  })

  test('keeps the chosen dates if it was not applied', async () => {
    const server = await loseAbsenceResponse()

    server.reportNotApplied()

    await screen.findByText(NOT_APPLIED_MESSAGE)
    expect(screen.getByRole('checkbox', { name: /Tomorrow/ })).toBeChecked()
  })
})

describe('the stored day', () => {
  const target = 'registrations/registration-1/days/person-ava'
  const route = 'GET /registrations/:id/participants/:personId/day'

  async function storeDay() {
    mockCurrentTime('2027-01-12T19:00:00Z')
    mockResponse(route, day)
    const me = createMe({ householdMembers: [createPerson(), createPerson(day.person)] })
    const app = await renderApp({ me, target })
    await screen.findByText('Ava is here')
    return app
  }

  test('shows with its age after a restart without a network', async () => {
    const app = await storeDay()
    app.setOnline(false)

    await restartApp(app, target)

    expect(await screen.findByText('Cetirizine, 5 mg')).toBeOnTheScreen()
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen()
  })

  test('is absent from unencrypted storage', async () => {
    const { persistor, services } = await storeDay()

    await persistor.flush()

    expect([...services.keyValueStorage.items.values()].join()).not.toContain('Cetirizine')
  })

  test('is erased when the server denies it', async () => {
    const app = await storeDay()
    mockErrorResponse(route, 404, { code: 'not_found', message: 'Not found.' })

    const { store } = await restartApp(app, target)

    await waitFor(() => expect(store.getState().encrypted.participantDays).toEqual([]))
  })

  test('is erased when the user no longer manages the child', async () => {
    const app = await storeDay()
    mockResponse('GET /me', createMe({ householdMembers: [createPerson()] }))

    const { store } = await restartApp(app)

    await waitFor(() => expect(store.getState().encrypted.participantDays).toEqual([]))
  })
})

test('offline, a link without a session opens the stored session nearest to now', async () => {
  const path = 'registrations/registration-1/days/person-ava'
  const route = 'GET /registrations/:id/participants/:personId/day'
  mockCurrentTime('2027-01-12T19:00:00Z')
  mockResponse(route, day)
  const me = createMe({ householdMembers: [createPerson(), createPerson(day.person)] })
  let app = await renderApp({ me, target: `${path}/session-12` })
  await screen.findByText('Ava is here')
  const session = { ...day.session, ...createSessionTimes(11) }
  mockResponse(route, { ...day, title: 'Earlier day', session, status: 'absent' })
  app = await restartApp(app, `${path}/session-11`)
  await screen.findByText('Earlier day')
  app.setOnline(false)

  await restartApp(app, path)

  expect(await screen.findByText('Ava is here')).toBeOnTheScreen()
})

test('a notification about the day refetches it', async () => {
  await openDay()
  await screen.findByText('Ava is here')
  const requests = mockResponse('GET /registrations/:id/participants/:personId/day', day)
  const notification = createNotification({
    target: 'registrations/registration-1/days/person-ava',
  })

  act(() => FakeWebSocket.getLatest().emitMessage({ type: 'notification_created', notification }))

  await waitFor(() => expect(requests).toHaveLength(1))
})
