import { screen } from '@testing-library/react-native'

import { createScannerEvent } from '../../testing/factories/staff'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ScannerEventListScreen } from './ScannerEventListScreen'

test('an event shows its admission count', async () => {
  mockResponse('GET /scanner/events', [createScannerEvent()])

  await renderWithProviders(<ScannerEventListScreen />)

  const card = await screen.findByRole('button', { name: /Family Swim Night/ })
  expect(card).toHaveTextContent(/4 of 21 admitted/)
})

test('a day without events shows the empty state', async () => {
  mockResponse('GET /scanner/events', [])

  await renderWithProviders(<ScannerEventListScreen />)

  expect(await screen.findByText('There are no events at your branch today.')).toBeOnTheScreen()
})
