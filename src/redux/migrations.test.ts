import { screen, waitFor } from '@testing-library/react-native'

import { listSentMarks, mockMarkSync } from '../testing/attendanceScreens'
import { createVolunteer } from '../testing/factories/attendance'
import { createFakePlatformServices } from '../testing/fakePlatformServices'
import { setApiReachable } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'
import encryptedVersion1 from '../testing/storedState/encryptedVersion1.json'
import version1 from '../testing/storedState/version1.json'

function serializeState(state: object): string {
  const slices = Object.entries(state).map(([name, slice]) => [name, JSON.stringify(slice)])
  return JSON.stringify(Object.fromEntries(slices))
}

// Each file is what a release stored. Add one per version, and never edit a released one.
test.each([[1, version1]])('state of version %i opens offline', async (_version, state) => {
  const services = createFakePlatformServices()
  await services.keyValueStorage.setItem('persist:root', serializeState(state))
  setApiReachable(false)

  await renderApp({ services })

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test.each([[1, encryptedVersion1]])(
  'a mark queued by version %i syncs',
  async (_version, state) => {
    const requests = mockMarkSync()
    const services = createFakePlatformServices()
    await services.encryptedStorage.setItem('persist:encrypted', serializeState(state))

    await renderApp({ me: createVolunteer(), services })

    await waitFor(() =>
      expect(listSentMarks(requests)).toMatchObject([{ clientId: 'client-1', mark: 'late' }]),
    )
  },
)
