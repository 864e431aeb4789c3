import { fireEvent, screen } from '@testing-library/react-native'

import { createBranch, createMe } from '../../testing/factories/users'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ContactBranchScreen } from './ContactBranchScreen'

test('calls the front desk', async () => {
  const { services } = await renderWithProviders(<ContactBranchScreen />)

  fireEvent.press(screen.getByRole('button', { name: 'Call the front desk' }))

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+13125550100')
})

test('opens the address in the maps app', async () => {
  const { services } = await renderWithProviders(<ContactBranchScreen />)

  fireEvent.press(screen.getByRole('button', { name: /Get directions/ }))

  expect(services.links.openMap).toHaveBeenCalledWith('400 River Road, Chicago, IL 60601')
})

test('shows the opening hours while offline', async () => {
  const app = await renderWithProviders(<ContactBranchScreen />)

  app.setOnline(false)

  expect(screen.getByText('Daily, 6 AM to 9 PM')).toBeOnTheScreen()
})

test('refers to the front desk when the branch lists no hours', async () => {
  const me = createMe({ homeBranch: createBranch({ hours: '' }) })

  await renderWithProviders(<ContactBranchScreen />, { me })

  expect(screen.getByText("Call the front desk for today's hours.")).toBeOnTheScreen()
})
