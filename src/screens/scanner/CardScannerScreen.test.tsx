import { screen } from '@testing-library/react-native'

import type { CheckInResponse } from '../../api/generated'
import { createScanResponse } from '../../testing/factories/staff'
import { fillField } from '../../testing/interactions'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { CardScannerScreen } from './CardScannerScreen'

const CHECK_IN: CheckInResponse = {
  holderName: 'Dana Whitfield',
  photoUri: null,
  membershipType: 'Family',
  timezone: 'America/Chicago',
  visitedAt: '2027-01-09T17:14:00Z',
  denial: null,
  hasOverdueBalance: false,
  unsignedFormTitles: [],
}

async function scanCard(checkIn: CheckInResponse | null) {
  const outcome = checkIn ? 'member_card' : 'unknown_code'
  mockResponse('POST /scanner/cards', createScanResponse({ outcome, ticket: null, checkIn }))
  await renderWithProviders(<CardScannerScreen />)
  await fillField('Simulated scan', '1000000001')
}

test.each<[string, RegExp, Partial<CheckInResponse>]>([
  ['Checked in', /Family · 11:14/, {}],
  ['Checked in', /balance is overdue/, { hasOverdueBalance: true }],
  ['Checked in', /Not signed: Waiver/, { unsignedFormTitles: ['Waiver'] }],
  ['Not admitted', /on hold/, { visitedAt: null, denial: 'on_hold' }],
])('shows "%s" with %s', async (title, expectedDetails, overrides) => {
  await scanCard({ ...CHECK_IN, ...overrides })

  await screen.findByText(title)
  expect(screen.getByText(expectedDetails)).toBeOnTheScreen()
})

test('says that an unknown code is not a member card', async () => {
  await scanCard(null)

  expect(await screen.findByText('Not a member card')).toBeOnTheScreen()
})
