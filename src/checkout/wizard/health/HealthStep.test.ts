import { act, fireEvent, screen } from '@testing-library/react-native'

import { mockVersionedRoute } from '../../../testing/editConflicts'
import { emitAppState } from '../../../testing/emitAppState'
import { createCheckout, createCheckoutParticipant } from '../../../testing/factories/checkout'
import { createHealthRecord } from '../../../testing/factories/family'
import { CHECKING_TITLE, mockLostResponse } from '../../../testing/lostResponses'
import {
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
} from '../../../testing/wizardScreens'

async function editAllergy(text: string) {
  const participants = [
    createCheckoutParticipant(),
    createCheckoutParticipant({ id: 'person-theo', firstName: 'Theo' }),
  ]
  await renderCheckout(createCheckout({ step: 'health', participants }), 'Health details')
  await pressControl('Edit health details for Ava')
  fireEvent.changeText(screen.getByLabelText('Allergy 1'), text)
}

test("shows the details from the participant's profile", async () => {
  await renderCheckout(createCheckout({ step: 'health' }), 'Health details')

  expect(screen.getByText('Peanuts')).toBeOnTheScreen()
})

// A placeholder is clipped at large text sizes.
test.each([/how they react/, /Asthma, diabetes/])(
  'the guidance %s is text that wraps',
  async (hint) => {
    await editAllergy('')

    expect(screen.getByText(hint)).toBeOnTheScreen()
  },
)

test('saves an edited record and only confirms the others', async () => {
  const requests = mockCheckoutWrite('PUT /registrations/:id/health')
  await editAllergy('Bee stings')
  mockCheckout(createCheckout())

  await pressControl('Confirm')

  await screen.findByText('Review')
  expect(requests[0].body).toEqual({
    participants: [
      {
        personId: 'person-ava',
        version: 1,
        allergies: ['Bee stings'],
        medications: [],
        conditions: '',
      },
      { personId: 'person-theo', version: 1 },
    ],
  })
})

test('editing starts from a record that changed after the step opened', async () => {
  await renderCheckout(createCheckout({ step: 'health' }), 'Health details')
  const health = createHealthRecord({ personId: 'person-ava', allergies: ['Shellfish'] })
  const participants = [createCheckoutParticipant({ health })]
  mockCheckout(createCheckout({ step: 'health', participants }))
  act(() => emitAppState('active'))
  await screen.findByText('Shellfish')

  await pressControl('Edit health details for Ava')

  expect(screen.getByLabelText('Allergy 1')).toHaveDisplayValue('Shellfish')
})

test('an allergy of 501 characters shows the limit', async () => {
  await editAllergy('a'.repeat(501))

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen()
})

test('a save that did not arrive keeps what was typed', async () => {
  const { reportNotApplied } = mockLostResponse('PUT /registrations/:id/health')
  await editAllergy('Bee stings')
  await pressControl('Confirm')
  await screen.findByText(CHECKING_TITLE)

  reportNotApplied()

  await screen.findByText(/That didn't go through/)
  expect(screen.getByLabelText('Allergy 1')).toHaveDisplayValue('Bee stings')
})

test('a save that a look-up finds opens the next step', async () => {
  const { reportApplied } = mockLostResponse('PUT /registrations/:id/health')
  await editAllergy('Bee stings')
  await pressControl('Confirm')
  await screen.findByText(CHECKING_TITLE)
  mockCheckout(createCheckout())

  reportApplied('confirmHealth', createCheckout())

  expect(await screen.findByText('Review')).toBeOnTheScreen()
})

test.each(['Back', 'Close and finish later'])(
  '%s asks before discarding an edit',
  async (label) => {
    await editAllergy('Bee stings')

    await pressControl(label)

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  },
)

test('an allergy that another adult added joins the edited list', async () => {
  mockVersionedRoute('PUT /registrations/:id/health', 2)
  await editAllergy('Bee stings')
  const health = createHealthRecord({ allergies: ['Peanuts', 'Shellfish'], version: 2 })
  const participants = [createCheckoutParticipant({ health })]
  mockCheckout(createCheckout({ step: 'health', participants }))

  await pressControl('Confirm')

  expect(await screen.findByLabelText('Allergy 2')).toHaveDisplayValue('Shellfish')
  expect(screen.getByLabelText('Allergy 1')).toHaveDisplayValue('Bee stings')
})
