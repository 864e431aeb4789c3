import { screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../testing/renderWithProviders'
import { RefundNotice } from './RefundNotice'

function renderNotice(creditCents: number, refundCents: number, lostDiscountCents = 0) {
  const amounts = { creditCents, refundCents, lostDiscountCents }
  return renderWithProviders(<RefundNotice {...amounts} currency="USD" />)
}

test('states a credit that only lowers the balance', async () => {
  await renderNotice(19350, 0)

  expect(screen.getByText("You'll owe $193.50 less.")).toBeOnTheScreen()
})

test('splits a credit into the refund and the lower balance', async () => {
  await renderNotice(21500, 2500)

  expect(screen.getByText("You'll be refunded $25.00")).toBeOnTheScreen()
  expect(screen.getByText(/You'll owe \$190.00 less/)).toBeOnTheScreen()
})

test('explains a lost sibling discount', async () => {
  await renderNotice(19350, 19350, 2150)

  expect(screen.getByText(/loses a \$21.50 sibling discount/)).toBeOnTheScreen()
})
