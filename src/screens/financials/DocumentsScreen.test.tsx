import { screen, waitFor } from '@testing-library/react-native'

import { DocumentsRow } from '../../checkout/documents'
import { createPayment } from '../../testing/factories/billing'
import { createPage } from '../../testing/factories/pages'
import { pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { DocumentsScreen } from './DocumentsScreen'

const statement = { year: 2025, totalCents: 115200, currency: 'USD', childNames: ['Ava', 'Theo'] }

function renderScreen({ payments = [createPayment()] } = {}) {
  mockResponse('GET /statements', [statement])
  mockResponse('GET /payments', createPage(payments))
  return renderWithProviders(<DocumentsScreen />)
}

test('opens a receipt in the system viewer', async () => {
  mockResponse('GET /payments/payment-swim/receipt', '%PDF')
  const { services } = await renderScreen()
  await pressButton(/^Swim Lessons 3/)

  await pressButton(/^Open PDF/)

  await waitFor(() =>
    expect(services.fileViewer.openPdf).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'receipt-2027-01-12.pdf' }),
    ),
  )
})

test('names the first invoice of a receipt and counts the others', async () => {
  const [allocation] = createPayment().allocations
  const allocations = ['Week 1', 'Week 2', 'Week 3'].map((description) => ({
    ...allocation,
    description,
  }))

  await renderScreen({ payments: [createPayment({ allocations })] })

  expect(await screen.findByText('Week 1 and 2 other invoices')).toBeOnTheScreen()
})

test('passes a statement to the share sheet', async () => {
  mockResponse('GET /statements/2025', '%PDF')
  const { services } = await renderScreen()
  await pressButton(/^2025 childcare/)

  await pressButton(/^Share/)

  await waitFor(() =>
    expect(services.fileViewer.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'childcare-statement-2025.pdf' }),
    ),
  )
})

test('names the address that a statement was mailed to', async () => {
  mockResponse('POST /statements/2025/mail', { email: 'dana@example.org' })
  await renderScreen()
  await pressButton(/^2025 childcare/)

  await pressButton(/^Email it to me/)

  expect(await screen.findByText(/dana@example.org/)).toBeOnTheScreen()
})

test('confirms a mailed statement whose response was lost', async () => {
  const { reportApplied } = mockLostResponse('POST /statements/2025/mail')
  await renderScreen()
  await pressButton(/^2025 childcare/)
  await pressButton(/^Email it to me/)
  await screen.findByText(CHECKING_TITLE)

  await reportApplied('mailStatement', { email: 'dana@example.org' })

  expect(await screen.findByText(/dana@example.org/)).toBeOnTheScreen()
})

test('shows why mailing failed', async () => {
  mockErrorResponse('POST /statements/2025/mail', 429, { code: 'throttled', message: 'Too many.' })
  await renderScreen()
  await pressButton(/^2025 childcare/)

  await pressButton(/^Email it to me/)

  expect(await screen.findByText('Too many.')).toBeOnTheScreen()
})

test('lists no receipt for a failed payment', async () => {
  await renderScreen({ payments: [createPayment({ status: 'failed' })] })

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
})

test('the link to the screen announces the statement of a past year', async () => {
  mockResponse('GET /statements', [statement])

  await renderWithProviders(<DocumentsRow />)

  expect(await screen.findByText('Your 2025 childcare statement is ready')).toBeOnTheScreen()
})
