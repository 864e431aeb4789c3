import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { PickupAdultResponse } from '../../../api/generated'
import {
  listSentMarks,
  mockMarkSync,
  openRosterWithSheets,
} from '../../../testing/attendanceScreens'
import {
  createAttendance,
  createRoster,
  createRosterPerson,
  createSafetySheet,
} from '../../../testing/factories/attendance'
import { fillField, pressButton } from '../../../testing/interactions'
import { mockResponse, mockServerError } from '../../../testing/mockApi'

const ava = createRosterPerson('Ava', 'Whitfield')
const theo = createRosterPerson('Theo', 'Whitfield')
const [june] = createSafetySheet().pickupAdults

function mockPickupLists(avaAdults: PickupAdultResponse[], theoAdults: PickupAdultResponse[] = []) {
  return mockResponse('GET /sessions/:id/pickup-adults', [
    { personId: ava.id, adults: avaAdults },
    { personId: theo.id, adults: theoAdults },
  ])
}

/** Opens Ava's pickup sheet and selects June, once the server's list has replaced the stored one. */
async function selectJune(theoAdults: PickupAdultResponse[] = []) {
  mockPickupLists([{ ...june, relationship: 'Grandmother' }], theoAdults)
  const attendance = [createAttendance(), createAttendance({ personId: theo.id })]
  const app = await openRosterWithSheets(createRoster({ persons: [ava, theo], attendance }))
  fireEvent.press(screen.getByText('Here now'))
  fireEvent.press(screen.getByLabelText('Pick up: Ava Whitfield'))
  fireEvent.press(await screen.findByText('Grandmother'))
  return app
}

test('siblings are released together, each with the adult from their own list', async () => {
  const requests = mockMarkSync()
  await selectJune([{ ...june, id: 'contact-june-theo' }])

  await pressButton('Confirm 2 pickups')

  await waitFor(() =>
    expect(listSentMarks(requests)).toMatchObject([
      { personId: ava.id, pickupAdultId: 'contact-june' },
      { personId: theo.id, pickupAdultId: 'contact-june-theo' },
    ]),
  )
})

test('a sibling whom the adult may not pick up is not released', async () => {
  const requests = mockMarkSync()
  await selectJune()

  await pressButton('Confirm pickup')

  await waitFor(() => expect(listSentMarks(requests)).toMatchObject([{ personId: ava.id }]))
})

test('a right that is revoked while the sheet is open stops the release', async () => {
  const { store } = await selectJune()
  mockPickupLists([])

  await pressButton('Confirm pickup')

  expect(await screen.findByText("Don't release Ava")).toBeOnTheScreen()
  expect(store.getState().encrypted.attendanceQueue.marks).toEqual([])
})

test('a failed list request requires confirmation to use the stored list', async () => {
  const { store } = await selectJune()
  mockServerError('GET /sessions/:id/pickup-adults')

  await pressButton('Confirm pickup')

  expect(await screen.findByText('Confirm from the saved list')).toBeOnTheScreen()
  expect(store.getState().encrypted.attendanceQueue.marks).toEqual([])
})

test('offline, a child who left with an unlisted adult is flagged on the roster', async () => {
  const app = await selectJune()
  app.setOnline(false)

  await pressButton('Someone else')
  await pressButton('Ava has already left')
  await fillField('Name or description', 'Victor Hale')
  await pressButton('Record and alert')

  expect(await screen.findByText(/Nobody is alerted until this phone syncs/)).toBeOnTheScreen()
})

test('an undo names its pickup and the reason', async () => {
  const requests = mockMarkSync()
  mockResponse('GET /sessions/:id/roster/:personId/history', [])
  const pickup = {
    id: 'pickup-1',
    adultName: june.name,
    pickedUpAt: new Date().toISOString(),
    releasedByName: 'Sam Lindqvist',
    isFlagged: false,
  }
  await openRosterWithSheets(createRoster({ attendance: [createAttendance({ pickup })] }))

  await pressButton('History: Ava Whitfield')
  await pressButton('Undo pickup')
  await fillField('Reason', 'Wrong child')
  await pressButton('Undo and notify')

  await waitFor(() =>
    expect(listSentMarks(requests)).toMatchObject([
      { undonePickupId: 'pickup-1', undoReason: 'Wrong child' },
    ]),
  )
})
