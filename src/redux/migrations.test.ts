import { screen, waitFor } from '@testing-library/react-native'
import QRCode from 'react-native-qrcode-svg'

import { listSentMarks, mockMarkSync, mockRoster } from '../testing/attendanceScreens'
import {
  createAttendance,
  createSafetySheet,
  createSession,
  createVolunteer,
} from '../testing/factories/attendance'
import { createEventRegistration, createScheduleItem } from '../testing/factories/registrations'
import { createIncident } from '../testing/factories/staff'
import { createBranchUpdate } from '../testing/factories/updates'
import { createFakePlatformServices } from '../testing/fakePlatformServices'
import { pressButton } from '../testing/interactions'
import { mockResponse, setApiReachable } from '../testing/mockApi'
import { mockCurrentTime } from '../testing/mockCurrentTime'
import { renderApp } from '../testing/renderApp'
import { startRuntime, stopRuntime } from '../testing/runtime'
import encryptedVersion1 from '../testing/storedState/encryptedVersion1.json'
import encryptedVersion3 from '../testing/storedState/encryptedVersion3.json'
import entriesVersion1 from '../testing/storedState/entriesVersion1.json'
import version1 from '../testing/storedState/version1.json'
import version6 from '../testing/storedState/version6.json'

// Each file is what a release stored. Add a pair per version, and never edit a released one.
const STORED_STATES = [
  { name: 'row version 1', items: createRootRow(version1), encrypted: encryptedVersion1 },
  { name: 'row version 6', items: createRootRow(version6), encrypted: encryptedVersion3 },
  { name: 'entry version 1', items: createEntries(entriesVersion1), encrypted: encryptedVersion3 },
]

function createRootRow(state: object) {
  return [['persist:root', serializeState(state)]]
}

function createEntries(values: object) {
  return Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])
}

function serializeState(state: object): string {
  const slices = Object.entries(state).map(([name, slice]) => [name, JSON.stringify(slice)])
  return JSON.stringify(Object.fromEntries(slices))
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

/** Returns the path of each field that `current` has and `stored` lacks at the same position. */
function listMissingPaths(stored: unknown, current: unknown, path = ''): string[] {
  if (Array.isArray(stored) && Array.isArray(current)) {
    return stored.flatMap((item, index) => listMissingPaths(item, current[0], `${path}[${index}]`))
  }
  if (stored === undefined) return [path]
  if (!isObject(stored) || !isObject(current)) return []
  return Object.keys(current).flatMap((key) =>
    listMissingPaths(stored[key], current[key], `${path}.${key}`),
  )
}

/** Returns every object in `value`, at any depth, that has all the entries of `identity`. */
function findRecords(value: unknown, identity: object): object[] {
  if (!isObject(value)) return []
  const isMatch = Object.entries(identity).every(([key, expected]) => value[key] === expected)
  return isMatch ? [value] : Object.values(value).flatMap((child) => findRecords(child, identity))
}

beforeEach(() => {
  mockCurrentTime('2027-01-12T22:30:00Z')
  mockRoster()
  mockMarkSync()
  mockResponse('PUT /sessions/:id/submission', createSession())
})

describe.each(STORED_STATES)('state of $name', ({ items, encrypted }) => {
  async function createServices() {
    const services = createFakePlatformServices()
    items.forEach(([key, text]) => services.keyValueStorage.items.set(key, text))
    await services.encryptedStorage.setItem('persist:encrypted', serializeState(encrypted))
    return services
  }

  test.each([
    ['schedule', 'Power Cycle'],
    ['schedule', 'Family Movie Night'],
    ['registrations/registration-2', 'Show 2 tickets'],
    ['attendance/session-1', 'Chloe Núñez'],
    ['updates/update-1', /The other four open/],
    ['attendance/session-1/person-ava', 'Peanuts'],
  ])('opens %s offline with %s', async (target, expectedText) => {
    setApiReachable(false)

    await renderApp({ services: await createServices(), target })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('keeps its data through the launch that converts it', async () => {
    setApiReachable(false)
    const services = await createServices()
    const { store } = await startRuntime({ services })
    const { offline, preferences } = store.getState()
    await stopRuntime()

    const restarted = await startRuntime({ services })

    expect(services.keyValueStorage.items.has('persist:root')).toBe(false)
    expect(restarted.store.getState()).toMatchObject({ offline, preferences })
  })

  test('shows only the synced schedule after the first sync', async () => {
    await renderApp({ services: await createServices() })

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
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

  test('sends the queued roster submission', async () => {
    const requests = mockResponse('PUT /sessions/session-1/submission', createSession())

    await renderApp({ me: createVolunteer(), services: await createServices() })

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { submittedAt: '2027-01-12T22:06:00.000Z' } }]),
    )
  })

  test('submits the incident draft under its stored idempotency key', async () => {
    const requests = mockResponse('POST /incidents', createIncident())
    mockResponse('GET /incidents/:id', createIncident())
    const services = await createServices()
    await renderApp({ me: createVolunteer(), services, target: 'incidents/new' })

    await pressButton('Submit report')

    await screen.findByText('Report sent')
    expect(requests[0].headers.get('Idempotency-Key')).toBe(encrypted.incidentDraft.idempotencyKey)
    expect(requests[0].body).toMatchObject({
      type: 'injury',
      sessionId: 'session-1',
      occurredAt: expect.stringContaining('2027-01-12T'),
      location: 'Teaching Pool',
      peopleInvolved: 'Ben Castillo',
      description: 'Ben scraped his knee.',
    })
  })

  test("draws the stored ticket's code offline", async () => {
    setApiReachable(false)

    await renderApp({ services: await createServices(), target: 'tickets' })

    const image = await screen.findByLabelText('Ticket QR code for Dana')
    expect(image.findByType(QRCode).props.value).toBe('q3Zt8mVb1LxK0pRw7YcN2A')
  })

  test("draws the stored member number's barcode offline", async () => {
    setApiReachable(false)

    await renderApp({ services: await createServices(), target: 'member-cards' })

    expect(await screen.findByLabelText('Member barcode for Dana')).toBeOnTheScreen()
    expect(screen.getByText('1000000001')).toBeOnTheScreen()
  })

  test.each([
    ['user', { id: 'user-dana' }, createVolunteer],
    ['schedule item', { registrationId: 'registration-1', kind: 'class' }, createScheduleItem],
    ['registration', { id: 'registration-2' }, createEventRegistration],
    ['branch update', { id: 'update-1' }, createBranchUpdate],
    ['session', { id: 'session-1', title: 'Swim Lessons 3' }, createSession],
    ['attendance record', { personId: 'person-ben', mark: 'present' }, createAttendance],
    ['safety sheet', { personId: 'person-ava', age: 9 }, createSafetySheet],
  ])(
    'the stored %s has every field of the current API',
    async (_name, identity, createCurrentRecord) => {
      setApiReachable(false)

      const { store } = await startRuntime({ services: await createServices() })

      const records = findRecords(store.getState(), identity)
      expect(records).not.toEqual([])
      expect(listMissingPaths(records, [createCurrentRecord()])).toEqual([])
    },
  )
})

test("version 1's reminder toggle becomes that of the signed-in user", async () => {
  const services = createFakePlatformServices()
  const preferences = { ...version1.preferences, areRemindersEnabled: false }
  await services.keyValueStorage.setItem(
    'persist:root',
    serializeState({ ...version1, preferences }),
  )

  const { store } = await startRuntime({ services })

  const userId = version1.api.queries['getMe(undefined)'].data.id
  expect(store.getState().preferences.byUserId[userId]?.areRemindersEnabled).toBe(false)
})

test.each([
  ['closures/closure-1', /Heavy snow/],
  ['updates', 'Lap pool opens early from Monday'],
  ['registrations/registration-3', 'Aqua Fit'],
])("version 6's lists open %s offline with %s", async (target, expectedText) => {
  const services = createFakePlatformServices()
  await services.keyValueStorage.setItem('persist:root', serializeState(version6))
  setApiReachable(false)

  await renderApp({ services, target })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
