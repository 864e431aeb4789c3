import { screen, waitFor } from '@testing-library/react-native'

import { listSentMarks, mockMarkSync } from '../testing/attendanceScreens'
import {
  createAttendance,
  createSafetySheet,
  createSession,
  createVolunteer,
} from '../testing/factories/attendance'
import { createEventRegistration, createScheduleItem } from '../testing/factories/registrations'
import { createBranchUpdate } from '../testing/factories/updates'
import { createFakePlatformServices } from '../testing/fakePlatformServices'
import { setApiReachable } from '../testing/mockApi'
import { mockCurrentTime } from '../testing/mockCurrentTime'
import { renderApp } from '../testing/renderApp'
import { startRuntime } from '../testing/runtime'
import encryptedVersion1 from '../testing/storedState/encryptedVersion1.json'
import version1 from '../testing/storedState/version1.json'

// Each file is what a release stored. Add a pair per version, and never edit a released one.
const STORED_STATES = [{ version: 1, root: version1, encrypted: encryptedVersion1 }]

function serializeState(state: object): string {
  const slices = Object.entries(state).map(([name, slice]) => [name, JSON.stringify(slice)])
  return JSON.stringify(Object.fromEntries(slices))
}

function listFieldNames(value: object): string[] {
  return JSON.stringify(value).match(/\w+(?=":)/g) ?? []
}

beforeEach(() => mockCurrentTime('2027-01-12T22:30:00Z'))

describe.each(STORED_STATES)('state of version $version', ({ root, encrypted }) => {
  async function createServices() {
    const services = createFakePlatformServices()
    await services.keyValueStorage.setItem('persist:root', serializeState(root))
    await services.encryptedStorage.setItem('persist:encrypted', serializeState(encrypted))
    return services
  }

  test.each([
    ['schedule', 'Power Cycle'],
    ['tickets', 'Ticket 1 of 2'],
    ['member-cards', '1000000001'],
    ['updates/update-1', /The other four open/],
    ['attendance/session-1/person-ava', 'Peanuts'],
  ])('opens %s offline', async (target, expectedText) => {
    setApiReachable(false)

    await renderApp({ services: await createServices(), target })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('restores the incident draft', async () => {
    setApiReachable(false)

    await renderApp({ services: await createServices(), target: 'incidents/new' })

    expect(await screen.findByDisplayValue('Ben scraped his knee.')).toBeOnTheScreen()
  })

  test('syncs the queued mark', async () => {
    const requests = mockMarkSync()

    await renderApp({ me: createVolunteer(), services: await createServices() })

    await waitFor(() =>
      expect(listSentMarks(requests)).toMatchObject([{ clientId: 'client-1', mark: 'late' }]),
    )
  })

  test('migrates to every field of the current API responses', async () => {
    const expectedNames = listFieldNames([
      createVolunteer(),
      createScheduleItem(),
      createEventRegistration(),
      createBranchUpdate(),
      createSession(),
      createAttendance(),
      createSafetySheet(),
    ])

    const { store } = await startRuntime({ services: await createServices() })

    const restoredNames = listFieldNames(store.getState())
    expect(expectedNames.filter((name) => !restoredNames.includes(name))).toEqual([])
  })
})
