import { render, screen } from '@testing-library/react-native'

import { App } from './App'
import { createFakePlatformServices } from './testing/fakePlatformServices'

test('a remount keeps the running session instead of restoring a second one', async () => {
  const services = createFakePlatformServices()
  const getTokens = jest.spyOn(services.tokenStorage, 'getTokens')
  render(<App services={services} />).unmount()

  render(<App services={services} />)
  await screen.findByRole('button', { name: 'Sign in' })

  expect(getTokens).toHaveBeenCalledTimes(1)
})
