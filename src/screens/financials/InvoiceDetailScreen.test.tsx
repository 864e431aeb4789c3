import { screen } from '@testing-library/react-native'

import { createInvoice } from '../../testing/factories/billing'
import { createMe } from '../../testing/factories/users'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

async function openInvoiceLink(invoice = createInvoice(), me = createMe()) {
  mockResponse(`GET /invoices/${invoice.id}`, invoice)
  await renderApp({ me, target: `invoices/${invoice.id}` })
  await screen.findByText(invoice.number)
}

test('shows the date of each line', async () => {
  await openInvoiceLink()

  expect(screen.getByText('Jan 13, 2027')).toBeOnTheScreen()
})

test('counts a refund within the amount paid, without a second sign', async () => {
  await openInvoiceLink(createInvoice({ paidCents: 3500, refundedCents: 1000, balanceCents: 0 }))

  expect(screen.getByText('Paid, after refunds')).toBeOnTheScreen()
  expect(screen.queryByText('$10.00')).toBeNull()
})

test('offers no payment for a paid invoice', async () => {
  await openInvoiceLink(createInvoice({ status: 'paid', paidCents: 4500, balanceCents: 0 }))

  expect(screen.queryByRole('button', { name: 'Pay invoice' })).toBeNull()
})

test('disables payment while another is pending', async () => {
  await openInvoiceLink(createInvoice({ hasPendingPayment: true }))

  expect(screen.getByRole('button', { name: 'Pay invoice' })).toBeDisabled()
})

test('refers to the front desk without card payments', async () => {
  await openInvoiceLink(createInvoice(), createMe({ features: [] }))

  expect(screen.getByText('Please pay at the front desk.')).toBeOnTheScreen()
})
