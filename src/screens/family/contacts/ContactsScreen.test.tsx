import { fireEvent, screen } from '@testing-library/react-native'

import type { ContactResponse } from '../../../api/generated'
import { createContact } from '../../../testing/factories/family'
import { createPerson } from '../../../testing/factories/users'
import { mockResponse } from '../../../testing/mockApi'
import { openPerson } from '../../../testing/familyScreens'
import { fillField, pressButton } from '../../../testing/interactions'

const theo = createPerson({ id: 'person-theo', firstName: 'Theo' })

async function openPickups(contacts: ContactResponse[]) {
  const app = await openPerson({ contacts, siblings: [theo] })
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
  fireEvent.press(screen.getByRole('checkbox', { name: 'Theo' }))

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toMatchObject({ isPickup: true, otherPersonIds: [theo.id] })
})

test('removes a shared contact for the siblings that the confirmation names', async () => {
  const requests = mockResponse('DELETE /contacts/contact-june')
  await openPickups([createContact({ otherPersonIds: [theo.id] })])
  await pressButton('Edit June Okafor')
  await pressButton('Remove contact')
  await screen.findByText(/for Ava and Theo/)

  await pressButton('Remove')

  await screen.findByText('Removed')
  expect(requests[0].url.searchParams.getAll('otherPersonIds')).toEqual([theo.id])
})
