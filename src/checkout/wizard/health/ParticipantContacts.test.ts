import { act, screen } from '@testing-library/react-native'

import { api } from '../../../api/generated'
import { createCheckout } from '../../../testing/factories/checkout'
import {
  createCaregivers,
  createContact,
  createPersonDetail,
} from '../../../testing/factories/family'
import { fillField, pressButton } from '../../../testing/interactions'
import { mockResponse } from '../../../testing/mockApi'
import { renderCheckout } from '../../../testing/wizardScreens'

test('a contact added in the health step appears there', async () => {
  mockResponse('GET /persons/:id', createPersonDetail())
  mockResponse('POST /persons/person-ava/contacts', createContact())
  await renderCheckout(createCheckout({ step: 'health' }), 'Health details')
  await pressButton('Add a contact for Ava')
  await fillField('Full name', 'June Okafor')
  await fillField('Phone', '3125550142')
  await fillField('Relationship to Ava', 'Grandmother')
  mockResponse('GET /persons/:id/caregivers', createCaregivers({ contacts: [createContact()] }))

  await pressButton('Save')

  expect(await screen.findByText('June Okafor')).toBeOnTheScreen()
})

test('a missing phone number is requested without blocking the step', async () => {
  const { store } = await renderCheckout(createCheckout({ step: 'health' }), 'Health details')
  await screen.findByText('Add a contact for Ava')
  mockResponse('GET /persons/:id/caregivers', createCaregivers({ isPhoneMissing: true }))

  act(() => {
    store.dispatch(api.util.invalidateTags(['family']))
  })

  expect(await screen.findByText('Add your number')).toBeOnTheScreen()
  expect(screen.getByLabelText('Confirm')).toBeEnabled()
})
