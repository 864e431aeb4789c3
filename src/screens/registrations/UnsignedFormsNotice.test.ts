import { fireEvent, screen } from '@testing-library/react-native'

import {
  createCheckoutParticipant,
  createConfirmedCheckout,
  createParticipantForm,
} from '../../testing/factories/checkout'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { mockCheckout, mockCheckoutWrite, signOpenForm } from '../../testing/wizardScreens'

async function renderDetailWithUnsignedForm() {
  const checkout = createConfirmedCheckout()
  const forms = [createParticipantForm({ signature: null })]
  mockCheckout({ ...checkout, participants: [createCheckoutParticipant({ forms })] })
  mockResponse('GET /registrations/:id', checkout.registration)
  await renderApp({ target: 'registrations/registration-1' })
}

test('a confirmed program shows how many forms are unsigned', async () => {
  await renderDetailWithUnsignedForm()

  expect(await screen.findByText('1 form needs your signature.')).toBeOnTheScreen()
})

test('signing the last form removes the notice', async () => {
  mockCheckoutWrite('POST /registrations/:id/form-responses')
  await renderDetailWithUnsignedForm()
  fireEvent.press(await screen.findByText('Read and sign'))
  mockCheckout(createConfirmedCheckout())

  await signOpenForm()

  await screen.findByText('Everything is signed.')
  expect(screen.queryByText('1 form needs your signature.')).toBeNull()
})
