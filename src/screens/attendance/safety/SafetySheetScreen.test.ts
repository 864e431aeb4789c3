import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { api } from '../../../api/generated'
import {
  listSentMarks,
  mockMarkSync,
  mockRoster,
  openRoster,
  openRosterWithSheets,
  pressMark,
} from '../../../testing/attendanceScreens'
import { createRoster, createSession, createVolunteer } from '../../../testing/factories/attendance'
import { mockErrorResponse } from '../../../testing/mockApi'
import { renderApp, restartApp } from '../../../testing/renderApp'

async function openAvaSheet() {
  fireEvent.press(await screen.findByText('Ava Whitfield'))
  await screen.findByText('Safety sheet')
}

test('a sheet that was never opened is readable offline after a restart', async () => {
  mockRoster()
  const app = await renderApp({ me: createVolunteer() })
  await waitFor(() =>
    expect(app.store.getState().encrypted).toMatchObject({
      rosters: { bySessionId: { 'session-1': { session: { id: 'session-1' } } } },
      safetySheets: [{ sessionId: 'session-1' }],
    }),
  )
  app.setOnline(false)
  await restartApp(app, 'attendance/session-1')

  await openAvaSheet()

  expect(screen.getByText('Peanuts')).toBeOnTheScreen()
})

test('the call button dials the contact', async () => {
  const { services } = await openRosterWithSheets()
  await openAvaSheet()

  fireEvent.press(screen.getByLabelText('Call June Okafor'))

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+13125550142')
})

test('a pickup recorded offline syncs along with the earlier mark', async () => {
  const requests = mockMarkSync()
  const app = await openRosterWithSheets()
  app.setOnline(false)
  pressMark('Late: Ava Whitfield')
  await openAvaSheet()

  fireEvent.press(screen.getByText('Record pickup'))
  fireEvent.press(await screen.findByRole('radio', { name: /June Okafor/ }))
  fireEvent.press(screen.getByText('Confirm pickup'))
  app.setOnline(true)

  await waitFor(() =>
    expect(listSentMarks(requests)).toMatchObject([
      { mark: 'late' },
      { pickupAdultId: 'contact-june' },
    ]),
  )
})

test.each([
  [{ safetySheetWindow: null }, /Only people assigned to this session/],
  [{ startsInHours: 30 }, /appear 24 hours before/],
  [{ startsInHours: -30 }, /erased 24 hours after/],
])('a session with %j gives the reason instead of the sheet', async (overrides, reason) => {
  await openRoster(createRoster({ session: createSession(overrides) }))

  await openAvaSheet()

  expect(screen.getByText(reason)).toBeOnTheScreen()
  expect(screen.queryByText('Peanuts')).toBeNull()
})

test('a person who joins the open roster gets their health alert', async () => {
  const [, ...otherPersons] = createRoster().persons
  const { store } = await openRoster(createRoster({ persons: otherPersons }))
  await waitFor(() => expect(store.getState().encrypted.safetySheets).toHaveLength(1))

  mockRoster()
  act(() => {
    store.dispatch(api.util.invalidateTags(['sessions']))
  })

  expect(await screen.findByLabelText('Ava Whitfield · Peanuts')).toBeOnTheScreen()
})

test('the roster warns when its health alerts could not be downloaded', async () => {
  mockRoster()
  mockErrorResponse('GET /sessions/:id/safety-sheets', 500, {
    code: 'server_error',
    message: 'Sorry.',
  })

  await renderApp({ me: createVolunteer(), target: 'attendance/session-1' })

  expect(await screen.findByText(/health alerts may be missing/)).toBeOnTheScreen()
})
