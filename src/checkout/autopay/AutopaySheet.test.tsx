import { screen, waitFor } from '@testing-library/react-native'

import { createAutopayPlan, createCard } from '../../testing/factories/billing'
import { pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { AutopaySheet } from './AutopaySheet'

async function renderSheet(plan = createAutopayPlan()) {
  mockResponse('GET /cards', [createCard()])
  await renderWithProviders(<AutopaySheet plan={plan} onClose={jest.fn()} />)
  await screen.findByText('New card')
}

test('a consent whose response is lost is looked up', async () => {
  const { reportApplied } = mockLostResponse('PUT /autopay/dues')
  await renderSheet(createAutopayPlan({ scope: 'dues', consentId: null, card: null }))
  await pressButton('Agree and turn on')
  await screen.findByText(CHECKING_TITLE)

  reportApplied('setDuesAutopay', { dues: null, purchases: [] })

  expect(await screen.findByText('Autopay turned on')).toBeOnTheScreen()
})

test('the card cannot be changed while turning off is being checked', async () => {
  mockLostResponse('DELETE /autopay/consents/:id')
  await renderSheet()

  await pressButton('Turn off autopay')

  await screen.findByText(CHECKING_TITLE)
  await waitFor(() => expect(screen.getByRole('button', { name: 'Use this card' })).toBeDisabled())
})
