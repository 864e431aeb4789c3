import { screen } from '@testing-library/react-native'

import { createHealthRecord, createPersonDetail } from '../../../testing/factories/family'
import { mockResponse, type RecordedRequest } from '../../../testing/mockApi'
import { openPerson } from '../../../testing/familyScreens'
import { fillField, pressButton } from '../../../testing/interactions'

let requests: RecordedRequest[]

beforeEach(() => {
  requests = mockResponse('PATCH /persons/:id/health', createHealthRecord())
})

test('rejects an allergy of 501 characters', async () => {
  await openPerson()
  await pressButton(/^Allergies/)
  await fillField('Allergy 1', 'x'.repeat(501))

  await pressButton('Save')

  await screen.findByRole('button', { name: 'Save', busy: false })
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen()
  expect(requests).toEqual([])
})

test('accepts 500 code points that are longer in UTF-16', async () => {
  await openPerson()
  await pressButton(/^Conditions/)
  await fillField('Conditions and care notes', '🥜'.repeat(500))

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toEqual({ conditions: '🥜'.repeat(500), version: 1 })
})

test('sends the list without removed and blank rows', async () => {
  await openPerson({ health: createHealthRecord({ allergies: ['Peanuts', 'Bee stings'] }) })
  await pressButton(/^Allergies/)
  await pressButton('Remove allergy 1')
  await pressButton('Add an allergy')

  await pressButton('Save')

  await screen.findByText('Saved')
  expect(requests[0].body).toEqual({ allergies: ['Bee stings'], version: 1 })
})

test('shows an allergy that was added after the person was loaded', async () => {
  await openPerson()
  await screen.findByText('Allergies')
  const health = createHealthRecord({ allergies: ['Penicillin'] })
  mockResponse('GET /persons/:id', createPersonDetail({ health }))

  await pressButton(/^Allergies/)

  expect(await screen.findByDisplayValue('Penicillin')).toBeOnTheScreen()
})

test('requires the name of a medication that has a dose', async () => {
  await openPerson()
  await pressButton(/^Medications/)
  await fillField('Dose', '2 puffs')

  await pressButton('Save')

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen()
})

test('disables saving while offline', async () => {
  const app = await openPerson()
  await pressButton(/^Conditions/)

  app.setOnline(false)

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled()
})

test('writes no health data to unencrypted storage', async () => {
  const app = await openPerson({ health: createHealthRecord({ allergies: ['Peanuts'] }) })
  await pressButton(/^Conditions/)
  await fillField('Conditions and care notes', 'Asthma')
  await pressButton('Save')
  await screen.findByText('Saved')

  await app.persistor.flush()

  const storedText = [...app.services.keyValueStorage.items.values()].join()
  expect(storedText).toContain('Whitfield')
  expect(storedText).not.toMatch(/Peanuts|Asthma/)
})
