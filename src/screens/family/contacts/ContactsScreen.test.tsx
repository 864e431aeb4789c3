import { fireEvent, screen } from '@testing-library/react-native'

import type { ContactResponse } from '../../../api/generated'
import { createContact } from '../../../testing/factories/family'
import { createPerson } from '../../../testing/factories/users'
import { mockResponse } from '../../../testing/mockApi'
import { openPerson } from '../../../testing/familyScreens'
import { fillField, pressButton } from '../../../testing/interactions'

const theo = createPerson({ id: 'person-theo', firstName: 'Theo' })
const theoPickup = { personId: theo.id, isEmergency: false, isPickup: true }
const marcus = {
  adultPersonId: 'person-marcus',
  name: 'Marcus Whitfield',
  phone: '(312) 555-0187',
  relationship: null,
  isLinked: false,
}

async function openPickups(contacts: ContactResponse[]) {
  const app = await openPerson({ contacts, siblings: [theo], knownAdults: [marcus] })
  await pressButton(/^Authorized pickups/)
  return app
}

test('does not list an emergency-only contact as a pickup', async () => {
  await openPickups([createContact({ isPickup: false })])

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
})

test('calls a contact', async () => {
  const { services } = await openPickups([createContact()])

  await pressButton('Call June Okafor')

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+13125550142')
})

test('adds a pickup for a sibling in the same request', async () => {
  const requests = mockResponse('POST /persons/person-ava/contacts', createContact())
  await openPickups([])
  await pressButton('Add a contact')
  await fillField('Full name', 'June Okafor')
  await fillField('Phone', '3125550142')
  await fillField('Relationship to Ava', 'Grandmother')
  fireEvent.press(screen.getByRole('checkbox', { name: /Theo.*Can pick up/ }))

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toMatchObject({ isPickup: true, otherRights: [theoPickup] })
})

test('removes a shared contact for the siblings that the confirmation names', async () => {
  const requests = mockResponse('DELETE /contacts/contact-june')
  await openPickups([createContact({ otherRights: [theoPickup] })])
  await pressButton('Edit June Okafor')
  await pressButton('Remove contact')
  await screen.findByText(/for Ava and Theo/)

  await pressButton('Remove')

  await screen.findByText('Removed')
  expect(requests[0].url.searchParams.getAll('otherPersonIds')).toEqual([theo.id])
})

test('unticking a sibling takes away their right', async () => {
  const requests = mockResponse('PUT /contacts/contact-june')
  await openPickups([createContact({ otherRights: [theoPickup] })])
  await pressButton('Edit June Okafor')
  fireEvent.press(await screen.findByRole('checkbox', { name: /Theo.*Can pick up/ }))

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toMatchObject({ otherRights: [{ ...theoPickup, isPickup: false }] })
})

test('a household adult is chosen without typing a name or phone', async () => {
  const requests = mockResponse('POST /persons/person-ava/contacts', createContact())
  await openPickups([])
  await pressButton('Add a contact')
  fireEvent.press(await screen.findByRole('radio', { name: marcus.name }))
  await fillField('Relationship to Ava', 'Father')

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toMatchObject({ adultPersonId: 'person-marcus', phone: marcus.phone })
})

test('the head adds a do-not-release entry', async () => {
  const requests = mockResponse('POST /persons/person-ava/pickup-restrictions', {})
  await openPerson({ knownAdults: [marcus] })
  await pressButton(/^Do not release/)
  await pressButton('Add a name')
  fireEvent.press(await screen.findByRole('radio', { name: marcus.name }))

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toMatchObject({ adultPersonId: 'person-marcus' })
})

test("the desk's do-not-release entry has no remove button", async () => {
  await openPerson({
    pickupRestrictions: [{ id: 'entry-1', name: 'Victor Castillo', note: '', isFromDesk: true }],
  })

  await pressButton(/^Do not release/)

  expect(await screen.findByText(/Only they can remove it/)).toBeOnTheScreen()
  expect(screen.queryByLabelText('Remove Victor Castillo')).toBeNull()
})
