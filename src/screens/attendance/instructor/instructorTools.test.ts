import { fireEvent, screen } from '@testing-library/react-native'

import { openRosterWithSheets } from '../../../testing/attendanceScreens'
import { createRoster, createSession } from '../../../testing/factories/attendance'
import { fillField, pressButton } from '../../../testing/interactions'
import { mockResponse } from '../../../testing/mockApi'

const noor = { id: 'person-noor', firstName: 'Noor', lastName: 'Haddad' }

test("a waiting member takes the chosen no-show's spot", async () => {
  const requests = mockResponse('POST /sessions/:id/admissions', createRoster())
  await openRosterWithSheets(createRoster({ classSpots: { freeSpotCount: 0, waitlist: [noor] } }))

  await pressButton('Give spot: Noor Haddad')
  fireEvent.press(await screen.findByRole('radio', { name: /^Ben Castillo/ }))
  await pressButton('Add to class')

  await screen.findByText('Noor Haddad is in the class.')
  expect(requests[0].body).toEqual({ personId: noor.id, noShowPersonId: 'person-ben' })
})

test('a walk-in who is found by name takes a free spot', async () => {
  const requests = mockResponse('POST /sessions/:id/admissions', createRoster())
  mockResponse('GET /sessions/:id/candidates', [
    { ...noor, memberNumberSuffix: '1234', ineligibleReason: null },
  ])
  await openRosterWithSheets(createRoster({ classSpots: { freeSpotCount: 1, waitlist: [] } }))

  fireEvent.press(screen.getByText('Add a walk-in'))
  await fillField('Name or member number', 'noor')
  fireEvent.press(await screen.findByText('Noor Haddad'))
  await pressButton('Add to class')

  await screen.findByText('Noor Haddad is in the class.')
  expect(requests[0].body).toEqual({ personId: noor.id })
})

test('after a message, the adults who were not reached can be called', async () => {
  const unreached = [{ id: noor.id, fullName: 'Noor Haddad', phone: '(312) 555-0100' }]
  mockResponse('POST /sessions/:id/messages', { reachedCount: 2, unreached })
  await openRosterWithSheets(createRoster({ session: createSession({ canSendMessage: true }) }))

  fireEvent.press(screen.getByText('Here now'))
  await pressButton('Message families')
  await fillField('Message', 'Pickup is at the gym.')
  await pressButton('Send')

  expect(await screen.findByLabelText('Call Noor Haddad')).toBeOnTheScreen()
})
