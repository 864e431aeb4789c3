import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { HouseholdResponse } from '../../api/generated'
import { createHousehold, createPersonDetail } from '../../testing/factories/family'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { openPerson } from '../../testing/familyScreens'
import { fillField, pickDate, pressButton } from '../../testing/interactions'

function openFamily(overrides: Partial<HouseholdResponse> = {}) {
  mockResponse('GET /household', createHousehold(overrides))
  return renderApp({ target: 'family' })
}

describe('the household list', () => {
  test('flags a child without an emergency contact', async () => {
    await openFamily({ persons: [createPersonDetail({ hasEmergencyContact: false })] })

    expect(await screen.findByText('Needs an emergency contact')).toBeOnTheScreen()
  })

  test('explains why a full household cannot add a person', async () => {
    await openFamily({ canAddPerson: false })

    expect(await screen.findByText(/Your membership is full/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add a person' })).toBeNull()
  })

  test('shows the stored names when it is offline and has not loaded', async () => {
    mockServerError('GET /household')
    const app = await renderApp({ target: 'family' })
    await screen.findByRole('button', { name: 'Retry' })

    app.setOnline(false)

    expect(await screen.findByText('You · Head of household')).toBeOnTheScreen()
  })
})

test('offers no photo row for a person whose photo cannot be changed', async () => {
  await openPerson({ canChangePhoto: false })

  await screen.findByRole('button', { name: /^Allergies/ })
  expect(screen.queryByRole('button', { name: /^Add a photo/ })).toBeNull()
})

describe('adding a person', () => {
  beforeEach(async () => {
    await openFamily()
    await pressButton('Add a person')
    await fillField('First name', 'Theo')
  })

  test('sends the date of birth as a calendar date', async () => {
    const requests = mockResponse('POST /persons', createPersonDetail())
    await pickDate(/^Date of birth/, '2021-03-04')

    await pressButton('Save')

    await screen.findByText('Saved')
    expect(requests[0].body).toEqual({
      firstName: 'Theo',
      lastName: 'Whitfield',
      dateOfBirth: '2021-03-04',
      relationship: 'child',
      gender: null,
    })
  })

  test('asks before discarding what was typed', async () => {
    await pressButton('Back')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})

describe('removing a person', () => {
  beforeEach(async () => {
    await openPerson()
    await pressButton('Edit details')
    await pressButton('Remove from household')
  })

  test('returns to the household list', async () => {
    mockResponse('DELETE /persons/person-ava')

    await pressButton('Remove')

    expect(await screen.findByRole('button', { name: 'Add a person' })).toBeOnTheScreen()
  })

  test('reports success when the person was already removed', async () => {
    mockErrorResponse('DELETE /persons/:id', 404, { code: 'not_found', message: 'Not found.' })

    await pressButton('Remove')

    expect(await screen.findByText('Removed')).toBeOnTheScreen()
  })

  test('shows the message of an error response', async () => {
    const message = 'Ava is still signed up for Swim Lessons 3.'
    mockErrorResponse('DELETE /persons/:id', 409, { code: 'has_upcoming_registrations', message })

    await pressButton('Remove')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })
})

describe('the booking permission', () => {
  beforeEach(() => openPerson({ canBookForDependents: false }))

  test('is saved when its switch changes', async () => {
    const requests = mockResponse('PUT /persons/:id/permissions')

    fireEvent(await screen.findByRole('switch'), 'valueChange', true)

    await waitFor(() => expect(requests[0]?.body).toEqual({ canBookForDependents: true }))
  })

  test('is locked while a lost response is looked up', async () => {
    mockLostResponse('PUT /persons/:id/permissions')

    fireEvent(await screen.findByRole('switch'), 'valueChange', true)

    await screen.findByText(CHECKING_TITLE)
    expect(screen.getByRole('switch')).toBeDisabled()
  })

  test('reverts when saving fails', async () => {
    mockErrorResponse('PUT /persons/:id/permissions', 403, {
      code: 'forbidden',
      message: 'No access.',
    })

    fireEvent(await screen.findByRole('switch'), 'valueChange', true)

    await screen.findByText('No access.')
    expect(screen.getByRole('switch')).not.toBeChecked()
  })
})
