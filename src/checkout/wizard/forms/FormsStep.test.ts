import { fireEvent, screen } from '@testing-library/react-native'

import type { FormQuestion, ParticipantForm } from '../../../api/generated'
import {
  createCheckout,
  createCheckoutParticipant,
  createParticipantForm,
} from '../../../testing/factories/checkout'
import {
  CHECKING_TITLE,
  mockLostResponse,
  NOT_APPLIED_MESSAGE,
} from '../../../testing/lostResponses'
import { mockErrorResponse } from '../../../testing/mockApi'
import {
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
  signOpenForm,
} from '../../../testing/wizardScreens'

const SIGNING_ROUTE = 'POST /registrations/:id/form-responses'

const QUESTIONS: FormQuestion[] = [
  { id: 'swims', type: 'yes_no', label: 'Can they swim?', isRequired: true, options: [] },
  {
    id: 'size',
    type: 'choice',
    label: 'Shirt size',
    isRequired: true,
    options: ['Small', 'Large'],
  },
  { id: 'notes', type: 'text', label: 'Notes', isRequired: false, options: [] },
]

const unsignedForm = createParticipantForm({ signature: null })

function createFormsCheckout(...forms: ParticipantForm[]) {
  return createCheckout({ step: 'forms', participants: [createCheckoutParticipant({ forms })] })
}

async function openWaiver(...forms: ParticipantForm[]) {
  await renderCheckout(createFormsCheckout(...forms), 'Forms and waivers')
  await pressControl(/^Liability waiver for Ava/)
  await screen.findByLabelText('Your full name')
}

test('Next with an unsigned form stays on the step and highlights that form only', async () => {
  const signedForm = createParticipantForm({ formId: 'form-photo', title: 'Photo release' })
  await renderCheckout(createFormsCheckout(signedForm, unsignedForm), 'Forms and waivers')

  await pressControl('Next')

  expect(screen.getByLabelText(/Sign this form to continue/)).toHaveTextContent(/Liability waiver/)
})

test('Next opens the health step once everything is signed', async () => {
  mockCheckoutWrite(SIGNING_ROUTE)
  await openWaiver(unsignedForm)
  mockCheckout(createCheckout({ step: 'health' }))
  await signOpenForm()
  await screen.findByText('Everything is signed.')

  await pressControl('Next')

  expect(await screen.findByText('Health details')).toBeOnTheScreen()
})

test('a signature carries the version and an answer of each type', async () => {
  const requests = mockCheckoutWrite(SIGNING_ROUTE)
  await openWaiver({ ...unsignedForm, version: 3, questions: QUESTIONS })
  mockCheckout(createCheckout({ step: 'health' }))

  await pressControl('No')
  await pressControl('Large')
  fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Wears glasses')
  await signOpenForm()

  await screen.findByText('Everything is signed.')
  expect(requests[0].body).toEqual({
    responses: [
      {
        personId: 'person-ava',
        formId: 'form-waiver',
        version: 3,
        answers: { swims: false, size: 'Large', notes: 'Wears glasses' },
        signedName: 'Dana Whitfield',
      },
    ],
  })
})

test('signing an empty form marks each required field', async () => {
  await openWaiver({ ...unsignedForm, questions: QUESTIONS })

  await pressControl('Sign')

  expect(await screen.findAllByText('This field is required.')).toHaveLength(2)
  expect(screen.getByText('Check the box to agree.')).toBeOnTheScreen()
  expect(screen.getByText('Type your name to sign.')).toBeOnTheScreen()
})

test('the next unsigned form opens with the name filled in and no agreement', async () => {
  const photoForm = {
    ...unsignedForm,
    formId: 'form-photo',
    title: 'Photo release',
    body: 'We take photos.',
  }
  mockCheckoutWrite(SIGNING_ROUTE)
  await openWaiver(unsignedForm, photoForm)

  await signOpenForm()

  await screen.findByText('We take photos.')
  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Dana Whitfield')
  expect(screen.getByRole('checkbox')).not.toBeChecked()
})

test('a failed signature keeps the form open with what was typed', async () => {
  mockLostResponse(SIGNING_ROUTE).reportNotApplied()
  await openWaiver(unsignedForm)

  await signOpenForm()

  await screen.findByText(NOT_APPLIED_MESSAGE)
  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Dana Whitfield')
})

test('a signature whose response is lost is looked up', async () => {
  const { reportApplied } = mockLostResponse(SIGNING_ROUTE)
  const signedCheckout = createCheckout({ step: 'health' })
  await openWaiver(unsignedForm)
  await signOpenForm()
  await screen.findByText(CHECKING_TITLE)
  mockCheckout(signedCheckout)

  reportApplied('signForms', signedCheckout)

  expect(await screen.findByText('Everything is signed.')).toBeOnTheScreen()
})

test('a form that changed while it was open needs a new agreement', async () => {
  mockErrorResponse(SIGNING_ROUTE, 409, { code: 'form_changed', message: 'This form was updated.' })
  await openWaiver(unsignedForm)
  mockCheckout(createFormsCheckout({ ...unsignedForm, version: 2, body: 'New terms.' }))

  await signOpenForm()

  await screen.findByText('New terms.')
  expect(screen.getByText('This form was updated.')).toBeOnTheScreen()
  expect(screen.getByRole('checkbox')).not.toBeChecked()
})

test('a signature without letters is rejected at its field', async () => {
  await openWaiver(unsignedForm)
  fireEvent.changeText(screen.getByLabelText('Your full name'), '.')

  await pressControl(/^Sign/)

  expect(await screen.findByText('Type your name to sign.')).toBeOnTheScreen()
})
