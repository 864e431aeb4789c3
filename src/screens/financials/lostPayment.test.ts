import { fireEvent, screen } from '@testing-library/react-native'

import {
  createBalance,
  createCard,
  createInvoice,
  createPayment,
} from '../../testing/factories/billing'
import { createPage } from '../../testing/factories/pages'
import { fillField, pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse, NOT_APPLIED_MESSAGE } from '../../testing/lostResponses'
import { mockResponse, mockRoute, setApiReachable } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderApp, restartApp } from '../../testing/renderApp'
import type { TestRuntime } from '../../testing/runtime'
import { MAX_PENDING_WRITE_AGE_MS } from '../../writes/useWriteProgress'

const payment = createPayment({ amountCents: 500 })

let app: TestRuntime
let server: ReturnType<typeof mockLostResponse>

function mockBalance(balanceCents: number) {
  const invoices = [createInvoice({ balanceCents })]
  mockResponse('GET /invoices', createPage(invoices))
  mockResponse('GET /balance', createBalance(invoices))
}

async function sendPartPayment() {
  await pressButton('Pay')
  await screen.findByText('Visa ending in 4242')
  fireEvent.press(screen.getByRole('radio', { name: 'Other amount' }))
  await fillField('Amount to pay', '5')
  await pressButton('Pay $5.00')
  await screen.findByText(CHECKING_TITLE)
}

beforeEach(async () => {
  mockBalance(4500)
  mockResponse('GET /cards', [createCard()])
  server = mockLostResponse('POST /payments')
  app = await renderApp({ target: 'financials' })
})

test('the form is locked while the outcome is unknown', async () => {
  await sendPartPayment()

  expect(screen.getByLabelText('Amount to pay')).toBeDisabled()
  expect(screen.getByRole('radio', { name: 'New card' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Checking' })).toBeDisabled()
})

test('the open sheet shows the payment that the look-up finds by its key', async () => {
  await sendPartPayment()

  server.reportApplied('createPayment', payment)

  await screen.findByText('Payment received')
  const sentKeys = server.requests.map(({ headers }) => headers.get('Idempotency-Key'))
  expect(sentKeys).toEqual([server.lookups[0].url.pathname.replace('/outcomes/', '')])
})

test('a payment that never arrived unlocks the form with its amount', async () => {
  await sendPartPayment()

  server.reportNotApplied()

  await screen.findByText(NOT_APPLIED_MESSAGE)
  expect(screen.getByRole('button', { name: 'Pay $5.00' })).toBeEnabled()
})

test('the outcome is looked up on reconnecting', async () => {
  mockRoute('POST /payments', () => {
    setApiReachable(false)
    return Response.error()
  })
  await sendPartPayment()
  server.reportApplied('createPayment', payment)

  app.setOnline(true)

  expect(await screen.findByText('Payment received')).toBeOnTheScreen()
})

test('a reopened sheet offers no second payment', async () => {
  await sendPartPayment()
  await pressButton('Close')

  await pressButton('Pay')

  expect(await screen.findByRole('button', { name: 'Checking' })).toBeDisabled()
})

test('the balance is reloaded once the payment is found', async () => {
  await sendPartPayment()
  await pressButton('Close')
  mockBalance(4000)

  server.reportApplied('createPayment', payment)

  expect(await screen.findAllByText('$40.00')).not.toHaveLength(0)
})

test.each([
  ['It went through', payment],
  ['Not confirmed yet', createPayment({ status: 'pending' })],
  ['Card declined.', createPayment({ status: 'failed', failureMessage: 'Card declined.' })],
])('"%s" is reported after the sheet was closed', async (expectedText, result) => {
  await sendPartPayment()
  await pressButton('Close')

  server.reportApplied('createPayment', result)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('the outcome is reported after a restart, without a second request', async () => {
  await sendPartPayment()
  await restartApp(app)

  server.reportNotApplied()

  await screen.findByText("It didn't go through")
  expect(screen.getByText('Payment of $5.00')).toBeOnTheScreen()
  expect(server.requests).toHaveLength(1)
})

test('a key that the server may have deleted is not looked up', async () => {
  await sendPartPayment()
  mockCurrentTime(new Date(Date.now() + MAX_PENDING_WRITE_AGE_MS + 1).toISOString())

  await restartApp(app)

  expect(await screen.findByText(/too long for us to check/)).toBeOnTheScreen()
})

test('the request body is not stored', async () => {
  await sendPartPayment()

  await app.persistor.flush()

  expect([...app.services.encryptedStorage.items.values()].join()).not.toContain(createCard().id)
})
