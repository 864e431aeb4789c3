import { screen } from '@testing-library/react-native'

import { createOverdueMembership } from '../../testing/factories/membership'
import { createMe } from '../../testing/factories/users'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ArrearsNotice } from './ArrearsNotice'

const OVERDUE_REASONS = [{ reasonCode: 'dues_overdue' }]

test('a booking that overdue dues block offers Pay', async () => {
  mockResponse('GET /membership', createOverdueMembership())

  await renderWithProviders(<ArrearsNotice reasons={OVERDUE_REASONS} />)

  expect(await screen.findByRole('button', { name: 'Pay' })).toBeOnTheScreen()
})

test('without card payments the notice names the front desk', async () => {
  mockResponse('GET /membership', createOverdueMembership())

  await renderWithProviders(<ArrearsNotice reasons={OVERDUE_REASONS} />, {
    me: createMe({ features: [] }),
  })

  expect(await screen.findByText(/front desk/)).toBeOnTheScreen()
})

test('another reason sends no request', async () => {
  const requests = mockResponse('GET /membership', createOverdueMembership())

  await renderWithProviders(<ArrearsNotice reasons={[{ reasonCode: 'age_ineligible' }]} />)

  expect(requests).toEqual([])
})
