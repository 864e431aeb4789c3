import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { api } from '../../../api/generated'
import {
  listSentMarks,
  mockMarkSync,
  openRoster,
  openRosterWithSheets,
  pressMark,
} from '../../../testing/attendanceScreens'
import {
  createAttendance,
  createRoster,
  createRosterPerson,
  createSession,
} from '../../../testing/factories/attendance'
import { mockErrorResponse, mockResponse } from '../../../testing/mockApi'
import type * as MarkSelectorModule from './MarkSelector'

function mockSubmission() {
  const submittedAt = new Date().toISOString()
  return mockResponse('PUT /sessions/:id/submission', createSession({ submittedAt }))
}

function waitUntilSynced() {
  return waitFor(() => expect(screen.queryAllByLabelText(/Waiting to sync/).length).toBe(0))
}

function submitAllPresent() {
  fireEvent.press(screen.getByText('Mark rest present'))
  fireEvent.press(screen.getByText('Submit attendance'))
}

test('marking one person on a roster of 200 renders only that row again', async () => {
  // Each render of a row renders its MarkSelector, which is not memoized.
  const selectorModule = jest.requireActual<typeof MarkSelectorModule>('./MarkSelector')
  const renderSpy = jest.spyOn(selectorModule, 'MarkSelector')
  const campers = Array.from({ length: 197 }, (_, index) => createRosterPerson(`C${index}`, 'Lee'))
  mockMarkSync()
  await openRosterWithSheets(createRoster({ persons: [...createRoster().persons, ...campers] }))
  const listRenderedNames = () => renderSpy.mock.calls.map(([{ personName }]) => personName)
  const mountedNames = new Set(listRenderedNames())
  renderSpy.mockClear()

  pressMark('Late: Ben Castillo')
  await waitUntilSynced()

  const updatedNames = listRenderedNames().filter((name) => mountedNames.has(name))
  expect(new Set(updatedNames)).toEqual(new Set(['Ben Castillo']))
})

test('"Mark rest present" leaves existing marks alone', async () => {
  const requests = mockMarkSync()
  await openRosterWithSheets(createRoster({ attendance: [createAttendance({ mark: 'absent' })] }))

  fireEvent.press(screen.getByText('Mark rest present'))

  await waitUntilSynced()
  expect(listSentMarks(requests)).toMatchObject([
    { personId: 'person-ben', mark: 'present', onlyIfUnmarked: true },
    { personId: 'person-chloe', mark: 'present', onlyIfUnmarked: true },
  ])
})

test('a stale roster response does not undo a synced mark', async () => {
  mockMarkSync()
  const staleRoster = createRoster({ attendance: [createAttendance({ mark: 'absent' })] })
  const { store } = await openRosterWithSheets(staleRoster)
  pressMark('Late: Ava Whitfield')
  await waitUntilSynced()

  await act(() =>
    store.dispatch(api.endpoints.getRoster.initiate({ id: 'session-1' }, { forceRefetch: true })),
  )

  expect(screen.getByLabelText('Late: Ava Whitfield')).toBeChecked()
})

test('submitting marks the remaining people absent after a confirmation', async () => {
  const requests = mockMarkSync()
  mockSubmission()
  await openRosterWithSheets(createRoster({ attendance: [createAttendance()] }))

  fireEvent.press(screen.getByText('Submit attendance'))
  fireEvent.press(await screen.findByText('Mark absent and submit'))

  await screen.findByText('Attendance submitted')
  expect(listSentMarks(requests)).toMatchObject([
    { mark: 'absent', onlyIfUnmarked: true },
    { mark: 'absent', onlyIfUnmarked: true },
  ])
})

test("offline, the confirmation says that a colleague's marks are kept", async () => {
  const app = await openRosterWithSheets()
  app.setOnline(false)

  fireEvent.press(screen.getByText('Submit attendance'))

  expect(await screen.findByText(/keeps that mark/)).toBeOnTheScreen()
})

test('a submission made offline is sent on reconnection', async () => {
  mockMarkSync()
  mockSubmission()
  const app = await openRosterWithSheets()
  app.setOnline(false)
  submitAllPresent()
  await screen.findByText('Saved on this phone')

  app.setOnline(true)

  expect(await screen.findByText('Attendance submitted')).toBeOnTheScreen()
})

test('a rejected submission is reported', async () => {
  mockMarkSync()
  mockErrorResponse('PUT /sessions/:id/submission', 409, {
    code: 'attendance_closed',
    message: 'No.',
  })
  await openRosterWithSheets()

  submitAllPresent()

  expect(await screen.findByText("1 change wasn't saved.")).toBeOnTheScreen()
})

test('the roster is read-only with the reason 24 hours after the session', async () => {
  await openRoster(createRoster({ session: createSession({ startsInHours: -26 }) }))

  expect(screen.getByText(/can't be changed more than 24 hours after/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Present: Ava Whitfield')).toBeDisabled()
  expect(screen.queryByText(/Mark rest present|Submit attendance/)).toBeNull()
})

test('search ignores case and accents', async () => {
  await openRosterWithSheets()
  fireEvent.press(screen.getByLabelText('Search'))

  fireEvent.changeText(screen.getByPlaceholderText('Search by name'), 'nunez')

  expect(screen.getByLabelText(/^Present: /)).toHaveAccessibleName('Present: Chloe Núñez')
})

test('an empty roster says that nobody has signed up', async () => {
  await openRoster(createRoster({ persons: [] }))

  expect(screen.getByText('Nobody has signed up for this session.')).toBeOnTheScreen()
})

test('an empty roster links to the session list', async () => {
  await openRoster(createRoster({ persons: [] }))

  fireEvent.press(screen.getByText('See other sessions'))

  expect(await screen.findByRole('button', { name: 'Upcoming' })).toBeOnTheScreen()
})
