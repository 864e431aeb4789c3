import { screen } from '@testing-library/react-native'

import { createFakePlatformServices } from '../testing/fakePlatformServices'
import { setApiReachable } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'
import version1 from '../testing/storedState/version1.json'

// Each file is what a release stored. Add one per version, and never edit a released one.
test.each([[1, version1]])('state of version %i opens offline', async (_version, state) => {
  const services = createFakePlatformServices()
  const slices = Object.entries(state).map(([name, slice]) => [name, JSON.stringify(slice)])
  await services.keyValueStorage.setItem('persist:root', JSON.stringify(Object.fromEntries(slices)))
  setApiReachable(false)

  await renderApp({ services })

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})
