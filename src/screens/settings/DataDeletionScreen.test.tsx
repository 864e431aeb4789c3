import { fireEvent, screen } from '@testing-library/react-native'

import { createBranch } from '../../testing/factories/users'
import { mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { DataDeletionScreen } from './DataDeletionScreen'

const pendingRequest = { branch: createBranch(), requestedAt: '2027-01-04T15:00:00Z' }

async function openConfirmation() {
  mockResponse('GET /me/deletion-request', { pendingRequest: null })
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
  await renderWithProviders(<DataDeletionScreen />)

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('a confirmed request is shown as pending', async () => {
  const requests = mockResponse('PUT /me/deletion-request')
  const confirmButton = await openConfirmation()
  mockResponse('GET /me/deletion-request', { pendingRequest })

  fireEvent.press(confirmButton)

  expect(await screen.findByText(/^Sent to Riverside on Jan 4, 2027/)).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('a failed request shows its error in the sheet', async () => {
  fireEvent.press(await openConfirmation())

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/)
})

test('withdraws a pending request', async () => {
  mockResponse('GET /me/deletion-request', { pendingRequest })
  mockResponse('DELETE /me/deletion-request')
  await renderWithProviders(<DataDeletionScreen />)

  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }))

  expect(await screen.findByText('Your request is withdrawn.')).toBeOnTheScreen()
})

test('disables the action while offline', async () => {
  mockResponse('GET /me/deletion-request', { pendingRequest })
  const app = await renderWithProviders(<DataDeletionScreen />)
  await screen.findByText('Request pending')

  app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeDisabled()
})
