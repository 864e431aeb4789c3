import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  listSentMarks,
  mockMarkSync,
  mockRoster,
  openRoster,
  openRosterWithSheets,
  pressMark,
} from '../../../testing/attendanceScreens'
import {
  createAttendance,
  createRoster,
  createRosterPerson,
  createSafetySheet,
  createSession,
  createVolunteer,
} from '../../../testing/factories/attendance'
import { FakeWebSocket } from '../../../testing/FakeWebSocket'
import { pressButton } from '../../../testing/interactions'
import { mockResponse } from '../../../testing/mockApi'
import { renderApp } from '../../../testing/renderApp'
import { lightColors } from '../../../theme/colors'

const ava = createRosterPerson('Ava', 'Whitfield', { extras: ['Aftercare'] })
const reportedBen = createRosterPerson('Ben', 'Castillo', { absenceNote: 'Dentist' })

test('the head count includes a mark that is queued offline', async () => {
  const app = await openRosterWithSheets()
  app.setOnline(false)

  pressMark('Late: Ava Whitfield')

  expect(screen.getByLabelText('Here: 1')).toBeOnTheScreen()
  expect(screen.getByLabelText('Not arrived: 2')).toBeOnTheScreen()
})

test("a colleague's mark appears when the server announces it", async () => {
  await openRosterWithSheets()
  mockRoster(createRoster({ attendance: [createAttendance({ mark: 'absent' })] }))

  FakeWebSocket.getLatest().emitMessage({ type: 'roster_changed', sessionId: 'session-1' })

  await waitFor(() => expect(screen.getByLabelText('Absent: Ava Whitfield')).toBeChecked())
})

test('"Mark rest present" skips a reported absence', async () => {
  const requests = mockMarkSync()
  await openRosterWithSheets(createRoster({ persons: [ava, reportedBen] }))

  fireEvent.press(screen.getByText('Mark rest present'))

  await waitFor(() => expect(listSentMarks(requests)).toMatchObject([{ personId: ava.id }]))
})

test('rows show extras and the note of a reported absence', async () => {
  await openRosterWithSheets(createRoster({ persons: [ava, reportedBen] }))

  expect(screen.getByText('Aftercare')).toBeOnTheScreen()
  expect(screen.getByText(/Won't come.*Dentist/)).toBeOnTheScreen()
})

test('a mark is cleared from its history', async () => {
  const requests = mockMarkSync()
  mockResponse('GET /sessions/:id/roster/:personId/history', [])
  await openRosterWithSheets(createRoster({ attendance: [createAttendance()] }))

  pressMark('Present: Ava Whitfield')
  await pressButton('Clear mark')

  await waitFor(() => expect(listSentMarks(requests)).toMatchObject([{ mark: null }]))
})

test("tomorrow's roster accepts no mark", async () => {
  await openRoster(createRoster({ session: createSession({ startsInHours: 20 }) }))

  expect(screen.getByText('Attendance opens on the day of the session.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Present: Ava Whitfield')).toBeDisabled()
})

test.each([
  ['ended', { startsInHours: -2 }],
  ['was cancelled', { cancelledAt: '2027-01-12T15:00:00Z' }],
])(
  'a child who is here after the session %s is flagged with a call button',
  async (_name, overrides) => {
    await openRosterWithSheets(
      createRoster({ session: createSession(overrides), attendance: [createAttendance()] }),
    )

    expect(screen.getByText('Not picked up')).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Call /)).toBeOnTheScreen()
  },
)

test('a child in aftercare is not flagged after the session has ended', async () => {
  const aftercareEndsAt = new Date(Date.now() + 3_600_000).toISOString()

  await openRoster(
    createRoster({
      session: createSession({ startsInHours: -2 }),
      persons: [{ ...ava, aftercareEndsAt }],
      attendance: [createAttendance()],
    }),
  )

  await screen.findByLabelText('Pick up: Ava Whitfield')
  expect(screen.queryByText('Not picked up')).toBeNull()
})

test('the Health tab lists only the people with a health alert', async () => {
  await openRosterWithSheets()

  fireEvent.press(screen.getByText('Health'))

  expect(screen.getByText('Ava Whitfield')).toBeOnTheScreen()
  expect(screen.queryByText('Ben Castillo')).toBeNull()
})

test('a missing phone number is a warning, unlike an allergy', async () => {
  mockRoster()
  const sheet = createSafetySheet({
    personId: ava.id,
    allergies: ['Peanuts'],
    hasHealthAlert: true,
    isPhoneMissing: true,
  })
  mockResponse('GET /sessions/:id/safety-sheets', {
    sheets: [sheet],
    expiresAt: createSession().safetySheetWindow?.closesAt,
  })

  await renderApp({ me: createVolunteer(), target: 'attendance/session-1' })

  expect(await screen.findByText('No phone on file')).toHaveStyle({ color: lightColors.warning })
  expect(screen.getByText('Peanuts')).toHaveStyle({ color: lightColors.error })
})
