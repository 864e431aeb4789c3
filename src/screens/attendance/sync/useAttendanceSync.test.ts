import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { selectUnsyncedCount } from '../../../redux/attendance/selectors'
import { endSession } from '../../../redux/session'
import {
  listSentMarks,
  mockMarkSync,
  openRosterWithSheets,
  pressMark,
} from '../../../testing/attendanceScreens'
import {
  createAttendance,
  createRoster,
  createRosterPerson,
  createVolunteer,
} from '../../../testing/factories/attendance'
import { mockPendingResponse, mockRoute } from '../../../testing/mockApi'
import { renderApp, restartApp } from '../../../testing/renderApp'
import { stopRuntime, type TestRuntime } from '../../../testing/runtime'

async function markAvaOffline() {
  const app = await openRosterWithSheets()
  app.setOnline(false)
  pressMark('Present: Ava Whitfield')
  return app
}

async function expireSession(app: TestRuntime) {
  await act(() => app.store.dispatch(endSession('expired')))
  app.setOnline(true)
  await stopRuntime()
}

function waitUntilSynced({ store }: TestRuntime) {
  return waitFor(() => expect(selectUnsyncedCount(store.getState())).toBe(0))
}

test('a changed mark replaces the queued one', async () => {
  const requests = mockMarkSync()
  const app = await markAvaOffline()

  pressMark('Late: Ava Whitfield')
  app.setOnline(true)

  await waitUntilSynced(app)
  expect(listSentMarks(requests)).toMatchObject([{ personId: 'person-ava', mark: 'late' }])
})

test('a mark survives a restart and syncs from Home', async () => {
  const requests = mockMarkSync()
  const app = await restartApp(await markAvaOffline())

  app.setOnline(true)

  await waitUntilSynced(app)
  expect(listSentMarks(requests)).toMatchObject([{ personId: 'person-ava', mark: 'present' }])
})

test('a mark survives an expired session and syncs when the same user signs in', async () => {
  const requests = mockMarkSync()
  const app = await markAvaOffline()
  await expireSession(app)

  await waitUntilSynced(await renderApp({ services: app.services }))

  expect(listSentMarks(requests)).toMatchObject([{ personId: 'person-ava', mark: 'present' }])
})

test('a mark is erased unsent when another user signs in', async () => {
  const requests = mockMarkSync()
  const app = await markAvaOffline()
  await expireSession(app)

  const me = createVolunteer({ id: 'user-rosa' })
  await waitUntilSynced(await renderApp({ services: app.services, me }))

  expect(requests).toEqual([])
})

test('a mark that changes during its sync is sent afterwards', async () => {
  const firstSync = mockPendingResponse('POST /attendance')
  const app = await openRosterWithSheets()
  pressMark('Absent: Ava Whitfield')
  await waitFor(() => expect(firstSync.requests).toHaveLength(1))
  const laterRequests = mockMarkSync()

  pressMark('Late: Ava Whitfield')
  firstSync.respond({ attendance: [], rejections: [] })

  await waitUntilSynced(app)
  expect(listSentMarks(laterRequests)).toMatchObject([{ mark: 'late' }])
})

test('a mark is sent again unchanged after a server error', async () => {
  const failedRequests = mockRoute(
    'POST /attendance',
    () => new HttpResponse(null, { status: 500 }),
  )
  const app = await openRosterWithSheets()
  pressMark('Present: Ava Whitfield')
  await screen.findByText(/1 change is saved on this phone but hasn't synced yet/)

  const requests = mockMarkSync()

  await waitUntilSynced(app)
  expect(requests[0].body).toEqual(failedRequests[0].body)
})

test('a queue over the request limit is sent in batches', async () => {
  const requests = mockMarkSync()
  const campers = Array.from({ length: 200 }, (_, index) => createRosterPerson(`C${index}`, 'Lee'))
  const app = await openRosterWithSheets(
    createRoster({ persons: [...createRoster().persons, ...campers] }),
  )

  fireEvent.press(screen.getByText('Mark rest present'))

  await waitUntilSynced(app)
  expect(requests.map((request) => listSentMarks([request]).length)).toEqual([200, 3])
})

test('a correction is newer than the mark it replaces when the clock is behind', async () => {
  const requests = mockMarkSync()
  const takenAt = new Date(Date.now() + 600_000).toISOString()
  const app = await openRosterWithSheets(
    createRoster({ attendance: [createAttendance({ takenAt })] }),
  )

  pressMark('Late: Ava Whitfield')

  await waitUntilSynced(app)
  expect(Date.parse(listSentMarks(requests)[0].takenAt)).toBeGreaterThan(Date.parse(takenAt))
})

describe('with one rejected mark among good ones', () => {
  beforeEach(async () => {
    mockMarkSync('person-ben')
    const app = await openRosterWithSheets()
    fireEvent.press(screen.getByText('Mark rest present'))
    await waitUntilSynced(app)
  })

  test('only the accepted marks remain', () => {
    expect(screen.getByText(/2 of 3 marked/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Present: Ben Castillo')).not.toBeChecked()
  })

  test('the rejection is shown with its reason', async () => {
    fireEvent.press(screen.getByText('Review'))

    expect(await screen.findByText('Not on the roster.')).toBeOnTheScreen()
  })

  test('the rejection can be dismissed', async () => {
    fireEvent.press(screen.getByText('Review'))

    fireEvent.press(await screen.findByText('Dismiss'))

    expect(screen.queryByText('Review', { includeHiddenElements: true })).toBeNull()
  })
})
