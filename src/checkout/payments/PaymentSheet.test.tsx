import { fireEvent, screen } from '@testing-library/react-native'

import { createCard, createPayment } from '../../testing/factories/billing'
import { CARD_EXPIRY_YEAR, CARD_NUMBER, fillCardForm } from '../../testing/fillCardForm'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { PaymentSheet } from './PaymentSheet'
import type { PaymentRequest } from './useCardPayment'

const declinedPayment = createPayment({ status: 'failed', failureMessage: 'Card declined.' })
const pendingPayment = createPayment({ status: 'pending' })

const request: PaymentRequest<'createPayment'> = {
  endpointName: 'createPayment',
  subject: 'Payment of $45.00',
  buildArgs: (cardId) => ({ paymentCreate: { invoiceIds: [], amountCents: 4500, cardId } }),
  getPayment: (payment) => payment,
}

async function renderSheet({ cards = [createCard()], payment = createPayment() } = {}) {
  mockResponse('GET /cards', cards)
  const cardRequests = mockResponse('POST /cards', createCard({ id: 'card-new' }))
  const paymentRequests = mockResponse('POST /payments', payment)
  const handlers = {
    onSuccess: jest.fn(),
    onClose: jest.fn(),
  }
  const app = await renderWithProviders(
    <PaymentSheet
      title="Checkout"
      amountCents={4500}
      currency="USD"
      request={request}
      {...handlers}
    />,
  )
  await screen.findByText('New card')
  return { ...app, ...handlers, cardRequests, paymentRequests }
}

function pressPay() {
  fireEvent.press(screen.getByRole('button', { name: 'Pay $45.00' }))
}

describe('with a saved card', () => {
  test('charges the first card that has not expired', async () => {
    const cards = [createCard({ id: 'card-expired', isExpired: true }), createCard()]
    const { paymentRequests } = await renderSheet({ cards })

    pressPay()

    await screen.findByText('Payment received')
    expect(paymentRequests[0].body).toMatchObject({ cardId: 'card-visa' })
  })

  test('sends one payment for a double tap', async () => {
    const { paymentRequests } = await renderSheet()

    pressPay()
    pressPay()

    await screen.findByText('Payment received')
    expect(paymentRequests).toHaveLength(1)
  })

  test('retries a declined payment with a new idempotency key', async () => {
    const { paymentRequests } = await renderSheet({ payment: declinedPayment })
    pressPay()
    await screen.findByText('Card declined.')
    const retries = mockResponse('POST /payments', createPayment())

    pressPay()

    await screen.findByText('Payment received')
    const firstKey = paymentRequests[0].headers.get('Idempotency-Key')
    expect(retries[0].headers.get('Idempotency-Key')).not.toBe(firstKey)
  })

  test('disables Pay while offline', async () => {
    const { setOnline } = await renderSheet()

    setOnline(false)

    expect(await screen.findByRole('button', { name: 'Pay $45.00' })).toBeDisabled()
  })
})

describe('with a pending payment', () => {
  test('offers no second payment', async () => {
    mockResponse('GET /payments/:id', pendingPayment)
    await renderSheet({ payment: pendingPayment })

    pressPay()

    await screen.findByText('Confirming your payment')
    expect(screen.queryByRole('button', { name: 'Pay $45.00' })).toBeNull()
  })

  test('reports success once the payment resolves', async () => {
    mockResponse('GET /payments/:id', createPayment())
    const { onSuccess } = await renderSheet({ payment: pendingPayment })

    pressPay()

    await screen.findByText('Payment received')
    expect(onSuccess).toHaveBeenCalledTimes(1)
  })

  test('returns to the form when the payment fails', async () => {
    mockResponse('GET /payments/:id', declinedPayment)
    await renderSheet({ payment: pendingPayment })

    pressPay()

    await screen.findByText('Card declined.')
    expect(screen.getByRole('button', { name: 'Pay $45.00' })).toBeEnabled()
  })
})

describe('with a new card', () => {
  test('tokenizes the card without saving it', async () => {
    const { cardRequests } = await renderSheet({ cards: [] })
    await fillCardForm()

    pressPay()

    await screen.findByText('Payment received')
    expect(cardRequests[0].body).toEqual({
      number: CARD_NUMBER,
      expMonth: 8,
      expYear: CARD_EXPIRY_YEAR,
      securityCode: '123',
      postalCode: null,
      shouldSave: false,
      shouldSaveAfterPayment: false,
    })
  })

  test('asks to save the card only after the payment', async () => {
    const { cardRequests } = await renderSheet({ cards: [] })
    await fillCardForm()
    fireEvent.press(screen.getByRole('checkbox', { name: 'Save this card for next time' }))

    pressPay()

    await screen.findByText('Payment received')
    expect(cardRequests[0].body).toMatchObject({ shouldSave: false, shouldSaveAfterPayment: true })
  })

  test('keeps the card number out of every Redux state', async () => {
    const { store } = await renderSheet({ cards: [] })
    const states: unknown[] = []
    store.subscribe(() => states.push(store.getState()))
    await fillCardForm()
    fireEvent.press(screen.getByRole('checkbox', { name: 'Save this card for next time' }))

    pressPay()

    await screen.findByText('Payment received')
    expect(states).not.toHaveLength(0)
    expect(JSON.stringify(states)).not.toMatch(/5555 ?5555/)
  })

  test.each([
    [{ number: '4242424242424241' }, "This card number isn't valid. Please check it."],
    [{ expiry: '01/20' }, 'Enter a future date as MM/YY.'],
    [{ securityCode: '12' }, 'Enter the 3-digit code.'],
  ])('sends nothing for the invalid input %j', async (input, expectedMessage) => {
    const { cardRequests } = await renderSheet({ cards: [] })
    await fillCardForm(input)

    pressPay()

    await screen.findByText(expectedMessage)
    expect(cardRequests).toHaveLength(0)
  })

  test('charges nothing when the server rejects the card', async () => {
    const { paymentRequests } = await renderSheet({ cards: [] })
    const fieldErrors = { number: 'Not accepted.' }
    mockErrorResponse('POST /cards', 422, {
      code: 'invalid_input',
      message: 'Invalid.',
      fieldErrors,
    })
    await fillCardForm()

    pressPay()

    await screen.findByText('Not accepted.')
    expect(paymentRequests).toHaveLength(0)
  })

  test('keeps the typed card after a decline', async () => {
    await renderSheet({ cards: [], payment: declinedPayment })
    await fillCardForm()

    pressPay()

    await screen.findByText('Card declined.')
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5555 5555 5555 4444')
  })

  test('asks before closing over a typed card', async () => {
    const { onClose } = await renderSheet({ cards: [] })
    await fillCardForm()

    fireEvent.press(screen.getByRole('button', { name: 'Close' }))

    await screen.findByText('Discard changes?')
    expect(onClose).not.toHaveBeenCalled()
  })
})
