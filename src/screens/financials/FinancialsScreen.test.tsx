import { act, fireEvent, screen } from '@testing-library/react-native'

import { api, type InvoiceResponse } from '../../api/generated'
import type { AppStore } from '../../redux/store'
import {
  createBalance,
  createCard,
  createInvoice,
  createPayment,
} from '../../testing/factories/billing'
import { createPage } from '../../testing/factories/pages'
import { createMe } from '../../testing/factories/users'
import { mockErrorResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { FinancialsScreen } from './FinancialsScreen'

function mockInvoices(invoices: InvoiceResponse[]) {
  mockResponse('GET /invoices', createPage(invoices))
  mockResponse('GET /balance', createBalance(invoices.filter(({ status }) => status === 'open')))
}

async function renderScreen(invoices = [createInvoice()], me = createMe()) {
  mockInvoices(invoices)
  mockResponse('GET /cards', [createCard()])
  return renderWithProviders(<FinancialsScreen />, { me })
}

async function openPaymentSheet() {
  fireEvent.press(await screen.findByRole('button', { name: 'Pay' }))
  await screen.findByText('Visa ending in 4242')
}

async function reloadBalance(store: AppStore) {
  const request = api.endpoints.getBalance.initiate(undefined, { forceRefetch: true })
  await act(() => store.dispatch(request))
}

function enterAmount(amount: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Other amount' }))
  fireEvent.changeText(screen.getByLabelText('Amount to pay'), amount)
}

describe('lists', () => {
  test.each<[string, Partial<InvoiceResponse>]>([
    ['Open', {}],
    ['Overdue', { isOverdue: true }],
    ['Processing', { hasPendingPayment: true }],
    ['Paid', { status: 'paid', paidCents: 4500 }],
    ['Refunded', { status: 'void', refundedCents: 4500 }],
    ['Cancelled', { status: 'void' }],
  ])('tags an invoice as %s', async (expectedTag, overrides) => {
    await renderScreen([createInvoice(overrides)])

    expect(await screen.findByText(expectedTag)).toBeOnTheScreen()
  })

  test('tells another adult that the balance covers only their own purchases', async () => {
    await renderScreen([], createMe({ isHouseholdHead: false }))

    expect(await screen.findByText(/This covers your own purchases/)).toBeOnTheScreen()
  })

  test('shows the empty state without invoices', async () => {
    await renderScreen([])

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
  })

  test('Retry reloads the balance with the list', async () => {
    mockServerError('GET /invoices')
    await renderWithProviders(<FinancialsScreen />)
    const retryButton = await screen.findByRole('button', { name: 'Retry' })
    mockInvoices([createInvoice()])

    fireEvent.press(retryButton)

    expect(await screen.findByRole('button', { name: 'Pay' })).toBeOnTheScreen()
  })

  test('reloads the invoices when another screen loads a changed balance', async () => {
    const { store } = await renderScreen()
    await screen.findByText('Open')
    mockInvoices([createInvoice({ status: 'paid', paidCents: 4500 })])

    await reloadBalance(store)

    expect(await screen.findByText('Paid')).toBeOnTheScreen()
  })

  test('lists a refund in the payment history', async () => {
    const payment = createPayment({
      refunds: [
        { id: 'refund', amountCents: 1500, status: 'succeeded', createdAt: '2027-01-14T15:00:00Z' },
      ],
    })
    mockResponse('GET /payments', createPage([payment]))
    await renderScreen()

    fireEvent.press(screen.getByRole('button', { name: 'Payments' }))

    expect(await screen.findByText('-$15.00')).toBeOnTheScreen()
  })
})

describe('paying the balance', () => {
  test('pays every open invoice that has no pending payment', async () => {
    const requests = mockResponse('POST /payments', createPayment())
    await renderScreen([
      createInvoice({ id: 'swim', balanceCents: 4500 }),
      createInvoice({ id: 'movie', balanceCents: 1500 }),
      createInvoice({ id: 'camp', hasPendingPayment: true }),
    ])
    await openPaymentSheet()

    fireEvent.press(screen.getByRole('button', { name: 'Pay $60.00' }))

    await screen.findByText('Payment received')
    expect(requests[0].body).toMatchObject({ invoiceIds: ['swim', 'movie'], amountCents: 6000 })
  })

  test('pays a part of the balance', async () => {
    const requests = mockResponse('POST /payments', createPayment())
    await renderScreen()
    await openPaymentSheet()
    enterAmount('20.5')

    fireEvent.press(screen.getByRole('button', { name: 'Pay $20.50' }))

    await screen.findByText('Payment received')
    expect(requests[0].body).toMatchObject({ amountCents: 2050 })
  })

  test('sends one partial payment for a double tap', async () => {
    const requests = mockResponse('POST /payments', createPayment())
    await renderScreen()
    await openPaymentSheet()
    enterAmount('20')
    const payButton = screen.getByRole('button', { name: 'Pay $20.00' })

    fireEvent.press(payButton)
    fireEvent.press(payButton)

    await screen.findByText('Payment received')
    expect(requests).toHaveLength(1)
  })

  test('shows the new balance after someone else has paid a part', async () => {
    const message = 'Only $40.00 is left to pay.'
    mockErrorResponse('POST /payments', 409, { code: 'amount_exceeds_balance', message })
    await renderScreen()
    await openPaymentSheet()
    mockInvoices([createInvoice({ balanceCents: 4000 })])

    fireEvent.press(screen.getByRole('button', { name: 'Pay $45.00' }))

    expect(await screen.findByText('In full, $40.00')).toBeOnTheScreen()
  })

  test('leaves out an invoice that is issued while the sheet is open', async () => {
    const { store } = await renderScreen()
    await openPaymentSheet()
    mockInvoices([createInvoice(), createInvoice({ id: 'camp' })])

    await reloadBalance(store)

    expect(screen.getByText('In full, $45.00')).toBeOnTheScreen()
  })

  test('rejects an amount above the balance', async () => {
    await renderScreen()
    await openPaymentSheet()

    enterAmount('45.01')

    expect(await screen.findByText('Enter $45.00 or less.')).toBeOnTheScreen()
  })

  test('disables Pay while offline', async () => {
    const { setOnline } = await renderScreen()
    await screen.findByRole('button', { name: 'Pay' })

    setOnline(false)

    expect(await screen.findByRole('button', { name: 'Pay' })).toBeDisabled()
  })
})

describe('without card payments', () => {
  const me = createMe({ features: ['programs'] })

  test('replaces Pay with a note about the front desk', async () => {
    await renderScreen([createInvoice()], me)

    await screen.findByText('Please pay at the front desk.')
    expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull()
  })

  test('hides the Cards tab', async () => {
    await renderScreen([createInvoice()], me)

    await screen.findByText('Swim Lessons 3')
    expect(screen.queryByRole('button', { name: 'Cards' })).toBeNull()
  })
})
