import { fireEvent, screen } from '@testing-library/react-native'

import { createBranch } from '../../testing/factories/users'
import { CHECKING_TITLE, mockLostResponse, NOT_APPLIED_MESSAGE } from '../../testing/lostResponses'
import { mockPendingResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { DataDeletionScreen } from './DataDeletionScreen'

const pendingRequest = { branch: createBranch(), requestedAt: '2027-01-04T15:00:00Z' }
const dana = { id: 'person-dana', firstName: 'Dana', lastName: 'Whitfield', colorIndex: 0 }
const summer = { id: 'person-summer', firstName: 'Summer', lastName: '', colorIndex: 1 }
const status = { pendingRequest: null, coveredPersons: [dana, summer], blockers: [] }

async function openConfirmation() {
  mockResponse('GET /me/deletion-request', status)
  await renderWithProviders(<DataDeletionScreen />)
  fireEvent.press(await screen.findByRole('button', { name: 'Request data deletion' }))
  return screen.findByRole('button', { name: 'Send request' })
}

test('shows a skeleton while loading', async () => {
  mockPendingResponse('GET /me/deletion-request')

  await renderWithProviders(<DataDeletionScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('offers a retry after an error', async () => {
  mockServerError('GET /me/deletion-request')
  await renderWithProviders(<DataDeletionScreen />)

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('lists everyone whom the request covers', async () => {
  mockResponse('GET /me/deletion-request', status)

  await renderWithProviders(<DataDeletionScreen />)

  expect(await screen.findByText(/your request covers everyone below/)).toBeOnTheScreen()
  expect(screen.getByText('Summer')).toBeOnTheScreen()
})

test('the confirmation names everyone', async () => {
  await openConfirmation()

  expect(screen.getByText('Delete the data of 2 people?')).toBeOnTheScreen()
  expect(screen.getByText(/^This covers Dana Whitfield and Summer\./)).toBeOnTheScreen()
})

test('shows what blocks the request', async () => {
  const message = 'Settle the payment or refund on invoice INV-1001 first.'
  const blockers = [{ code: 'account_not_settled', message, target: 'invoices/invoice-1' }]
  mockResponse('GET /me/deletion-request', { ...status, blockers })

  await renderWithProviders(<DataDeletionScreen />)

  expect(await screen.findByRole('button', { name: /INV-1001/ })).toBeOnTheScreen()
})

test('a confirmed request is shown as pending', async () => {
  const requests = mockResponse('PUT /me/deletion-request')
  const confirmButton = await openConfirmation()
  mockResponse('GET /me/deletion-request', { ...status, pendingRequest })

  fireEvent.press(confirmButton)

  expect(await screen.findByText(/^Sent to Riverside on Jan 4, 2027/)).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('a failed request shows its error in the sheet', async () => {
  mockLostResponse('PUT /me/deletion-request').reportNotApplied()
  fireEvent.press(await openConfirmation())

  expect(await screen.findByText(NOT_APPLIED_MESSAGE)).toBeOnTheScreen()
})

test('withdraws a pending request', async () => {
  mockResponse('GET /me/deletion-request', { ...status, pendingRequest })
  mockResponse('DELETE /me/deletion-request')
  await renderWithProviders(<DataDeletionScreen />)

  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }))

  expect(await screen.findByText('Your request is withdrawn.')).toBeOnTheScreen()
})

test('looks up a withdrawal whose response is lost', async () => {
  mockResponse('GET /me/deletion-request', { ...status, pendingRequest })
  const { reportApplied } = mockLostResponse('DELETE /me/deletion-request')
  await renderWithProviders(<DataDeletionScreen />)
  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }))
  await screen.findByText(CHECKING_TITLE)

  reportApplied('withdrawDeletionRequest', null)

  expect(await screen.findByText('Your request is withdrawn.')).toBeOnTheScreen()
})

test('disables the action while offline', async () => {
  mockResponse('GET /me/deletion-request', { ...status, pendingRequest })
  const app = await renderWithProviders(<DataDeletionScreen />)
  await screen.findByText('Request pending')

  app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeDisabled()
})
