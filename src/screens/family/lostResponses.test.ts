import { screen } from '@testing-library/react-native'

import {
  createContact,
  createHealthRecord,
  createPersonDetail,
} from '../../testing/factories/family'
import { openPerson } from '../../testing/familyScreens'
import { fillField, pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse, NOT_APPLIED_MESSAGE } from '../../testing/lostResponses'
import { mockResponse } from '../../testing/mockApi'

async function saveAllergyWithoutResponse() {
  const lostResponse = mockLostResponse('PATCH /persons/:id/health')
  await openPerson({})
  await pressButton(/^Allergies/)
  await fillField('Allergy 1', 'Bee stings')
  await pressButton('Save')
  await screen.findByText(CHECKING_TITLE)
  return lostResponse
}

test('an edit that was applied is reported as saved', async () => {
  const { reportApplied } = await saveAllergyWithoutResponse()

  reportApplied('updateHealthRecord', createHealthRecord())

  expect(await screen.findByText('Saved')).toBeOnTheScreen()
})

test('an edit that committed late is shown after the look-up', async () => {
  const { reportApplied } = await saveAllergyWithoutResponse()
  await pressButton('Back')
  const health = createHealthRecord({ allergies: ['Bee stings'] })
  mockResponse('GET /persons/:id', createPersonDetail({ health }))

  reportApplied('updateHealthRecord', health)

  expect(await screen.findByText('Bee stings', { includeHiddenElements: true })).toBeTruthy()
})

test('an edit that was not applied keeps the typed text', async () => {
  const { reportNotApplied } = await saveAllergyWithoutResponse()

  reportNotApplied()

  await screen.findByText(NOT_APPLIED_MESSAGE)
  expect(screen.getByLabelText('Allergy 1')).toHaveDisplayValue('Bee stings')
})

test('the form is locked during the look-up', async () => {
  await saveAllergyWithoutResponse()

  expect(screen.getByLabelText('Allergy 1')).toBeDisabled()
})

test('the outcome is reported after the form was closed', async () => {
  const { reportNotApplied } = await saveAllergyWithoutResponse()
  await pressButton('Back')

  reportNotApplied()

  expect(await screen.findByText("It didn't go through")).toBeOnTheScreen()
})

test('a removal that was applied is reported as removed', async () => {
  const { reportApplied } = mockLostResponse('DELETE /contacts/:id')
  await openPerson({ contacts: [createContact()] })
  await pressButton(/^Emergency contacts/)
  await pressButton(/^Edit /)
  await pressButton('Remove contact')
  await pressButton('Remove')
  await screen.findByText(CHECKING_TITLE)

  reportApplied('deleteContact', null)

  expect(await screen.findByText('Removed')).toBeOnTheScreen()
})
