import { screen } from '@testing-library/react-native'

import { createAutopayPlan, createCard } from '../../testing/factories/billing'
import { fillCardForm } from '../../testing/fillCardForm'
import { pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { CardList } from './CardList'

async function renderList(cards = [createCard()]) {
  mockResponse('GET /cards', cards)
  await renderWithProviders(<CardList />)
}

test('marks an expired card', async () => {
  await renderList([createCard({ isExpired: true, expYear: 2025 })])

  expect(await screen.findByText('Expired 08/25')).toBeOnTheScreen()
})

test('lists a card after saving it', async () => {
  await renderList([])
  await pressButton('Add a card')
  await fillCardForm()
  const card = createCard({ brand: 'mastercard', last4: '4444' })
  mockResponse('POST /cards', card)
  mockResponse('PUT /cards/:id/saved', card)
  mockResponse('GET /cards', [card])

  await pressButton('Save card')

  expect(await screen.findByText('Mastercard ending in 4444')).toBeOnTheScreen()
})

test('keeps the form when saving fails', async () => {
  mockErrorResponse('POST /cards', 502, { code: 'gateway_unavailable', message: 'Try again.' })
  await renderList([])
  await pressButton('Add a card')
  await fillCardForm()

  await pressButton('Save card')

  await screen.findByText('Try again.')
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5555 5555 5555 4444')
})

test('looks up a saved card whose response is lost', async () => {
  mockResponse('POST /cards', createCard())
  const { reportApplied } = mockLostResponse('PUT /cards/:id/saved')
  await renderList([])
  await pressButton('Add a card')
  await fillCardForm()
  await pressButton('Save card')
  await screen.findByText(CHECKING_TITLE)

  reportApplied('saveCard', createCard())

  expect(await screen.findByText('Card saved')).toBeOnTheScreen()
})

test('looks up a new default whose response is lost', async () => {
  const { reportApplied } = mockLostResponse('PUT /cards/:id/default')
  await renderList([createCard({ isDefault: false })])
  await pressButton('Make default: Visa ending in 4242')
  await screen.findByText(CHECKING_TITLE)

  reportApplied('setDefaultCard', null)

  expect(await screen.findByText('Default card changed')).toBeOnTheScreen()
})

test('looks up a removal whose response is lost', async () => {
  const { reportApplied } = mockLostResponse('DELETE /cards/:id')
  await renderList()
  await pressButton('Remove Visa ending in 4242')
  await pressButton('Remove card')
  await screen.findByText(CHECKING_TITLE)

  reportApplied('deleteCard', null)

  expect(await screen.findByText('Card removed')).toBeOnTheScreen()
})

test('removes a card after confirmation', async () => {
  const requests = mockResponse('DELETE /cards/card-visa')
  await renderList()
  await pressButton('Remove Visa ending in 4242')

  await pressButton('Remove card')

  await screen.findByText('Card removed')
  expect(requests).toHaveLength(1)
})

test('reports success when the card was already removed', async () => {
  mockErrorResponse('DELETE /cards/card-visa', 404, { code: 'not_found', message: 'Not found.' })
  await renderList()
  await pressButton('Remove Visa ending in 4242')

  await pressButton('Remove card')

  expect(await screen.findByText('Card removed')).toBeOnTheScreen()
})

test('makes another card the default', async () => {
  const requests = mockResponse('PUT /cards/card-other/default')
  await renderList([
    createCard(),
    createCard({ id: 'card-other', last4: '1881', isDefault: false }),
  ])

  await pressButton('Make default: Visa ending in 1881')

  await screen.findByText('Default card changed')
  expect(requests).toHaveLength(1)
})

test('warns that removing a card ends its autopay', async () => {
  mockResponse('GET /autopay', { dues: null, purchases: [createAutopayPlan()] })
  await renderList()

  await pressButton('Remove Visa ending in 4242')

  expect(await screen.findByText(/ends autopay for Summer Day Camp/)).toBeOnTheScreen()
})
