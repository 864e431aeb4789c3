import { fireEvent, screen } from '@testing-library/react-native'

import { createMe, createPerson } from '../../testing/factories/users'
import { renderApp, restartApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { MemberCardsScreen } from './MemberCardsScreen'

test("the user's own card comes first", async () => {
  const marcus = createPerson({ id: 'person-marcus', firstName: 'Marcus' })
  const me = createMe({ personId: marcus.id, householdMembers: [createPerson(), marcus] })

  await renderWithProviders(<MemberCardsScreen />, { me })

  expect(screen.getByLabelText(/Member barcode/)).toHaveAccessibleName('Member barcode for Marcus')
})

test('a card shows at maximum brightness', async () => {
  const { services } = await renderWithProviders(<MemberCardsScreen />)

  expect(services.brightness.maximizeBrightness).toHaveBeenCalledTimes(1)
})

test('a single card has no page control', async () => {
  await renderWithProviders(<MemberCardsScreen />)

  expect(screen.queryByRole('button', { name: 'Next' })).not.toBeOnTheScreen()
})

test('a card states that the membership has expired', async () => {
  await renderWithProviders(<MemberCardsScreen />, {
    me: createMe({ membershipStatus: 'expired' }),
  })

  expect(screen.getByText('Membership expired')).toBeOnTheScreen()
})

test('a number that Code 128 cannot encode shows as text', async () => {
  const me = createMe({ householdMembers: [createPerson({ memberNumber: '№ 42' })] })

  await renderWithProviders(<MemberCardsScreen />, { me })

  expect(screen.getByText('№ 42')).toBeOnTheScreen()
})

test('a card opens in one tap from Home after a restart without a network', async () => {
  const app = await renderApp()
  app.setOnline(false)
  await restartApp(app)

  fireEvent.press(screen.getByRole('button', { name: /Check in/ }))

  expect(await screen.findByLabelText('Member barcode for Dana')).toBeOnTheScreen()
})
