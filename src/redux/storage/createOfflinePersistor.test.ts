import { waitFor } from '@testing-library/react-native'

import type { RegistrationResponse } from '../../api/generated'
import { createPage } from '../../testing/factories/pages'
import { createEventRegistration, createRegistration } from '../../testing/factories/registrations'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { startRuntime, stopRuntime, type TestRuntime } from '../../testing/runtime'
import { registrationsWritten } from '../offline/offlineSlice'
import { PART_NAMES } from '../offline/parts'
import { syncParts } from '../offline/sync'
import { preferencesChanged } from '../preferences'
import { signOut } from '../session'
import { migrateValue } from './entryMigrations'

const booking = createRegistration()
const event = createEventRegistration({ id: 'registration-2' })
const BOOKING_KEY = `offline:upcomingRegistrations:${booking.id}`

async function syncAndSave({ persistor, store }: TestRuntime, items: RegistrationResponse[]) {
  mockResponse('GET /registrations', createPage(items))
  await store.dispatch(syncParts(PART_NAMES))
  await persistor.flush()
}

async function startWithStoredData(items = [booking, event]) {
  const app = await startRuntime()
  await syncAndSave(app, items)
  return app
}

/** Starts the app again on a storage that rejects each read of `key`. */
async function restartWithUnreadableKey({ services }: TestRuntime, key: string) {
  await stopRuntime()
  const { items } = services.keyValueStorage
  services.keyValueStorage.getItem = async (name) => {
    if (name === key) throw new Error('Row too big to fit into CursorWindow')
    return items.get(name) ?? null
  }
  return startRuntime({ services })
}

function recordWrittenKeys({ services }: TestRuntime) {
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem')
  return () => setItem.mock.calls.map(([key]) => key)
}

function listUpcoming({ store }: TestRuntime) {
  return store.getState().offline.entries.upcomingRegistrations?.value
}

test('a sync without changes writes only the timestamps', async () => {
  const app = await startWithStoredData()
  const listWrittenKeys = recordWrittenKeys(app)

  await syncAndSave(app, [booking, event])

  expect(listWrittenKeys()).toEqual(['offline:receivedAt'])
})

test('a changed registration is written without the others', async () => {
  const app = await startWithStoredData()
  const listWrittenKeys = recordWrittenKeys(app)

  await syncAndSave(app, [{ ...booking, title: 'Aqua Fit' }, event])

  expect(listWrittenKeys()).toEqual([
    BOOKING_KEY,
    'offline:upcomingRegistrations',
    'offline:receivedAt',
  ])
})

test('changes in quick succession are written once', async () => {
  const app = await startWithStoredData()
  const listWrittenKeys = recordWrittenKeys(app)

  app.store.dispatch(preferencesChanged({ appearance: 'dark' }))
  app.store.dispatch(preferencesChanged({ language: 'es' }))

  await waitFor(() => expect(listWrittenKeys()).toEqual(['offline:preferences']))
})

test('no stored value reaches 256 KB with 16 year-long enrollments', async () => {
  const meetings = Array.from({ length: 180 }, () => booking.meetings[0])
  const enrollments = Array.from({ length: 16 }, (_, id) => ({ ...booking, id: `${id}`, meetings }))

  const { services } = await startWithStoredData(enrollments)

  const sizes = [...services.keyValueStorage.items.values()].map((text) => text.length)
  expect(Math.max(...sizes)).toBeLessThan(256_000)
})

test('billing data is not stored', async () => {
  const { services } = await startWithStoredData()

  expect([...services.keyValueStorage.items.values()].join()).not.toContain('openInvoices')
})

test('a sync that started before a purchase does not remove its tickets', async () => {
  const app = await startWithStoredData([])
  const staleList = mockPendingResponse('GET /registrations')
  const sync = app.store.dispatch(syncParts(['upcomingRegistrations']))
  await waitFor(() => expect(staleList.requests).toHaveLength(1))
  app.store.dispatch(registrationsWritten([event]))
  mockResponse('GET /registrations', createPage([event]))

  staleList.respond(createPage([booking]))
  await sync

  expect(listUpcoming(app)).toEqual([event])
})

test('a failed write is repeated', async () => {
  const app = await startRuntime()
  const { keyValueStorage } = app.services
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'))

  await syncAndSave(app, [booking])

  expect(app.store.getState().storageStatus.failedWriteCount).toBe(1)
  await waitFor(() => expect(keyValueStorage.items.has(BOOKING_KEY)).toBe(true))
})

describe('after a failed read', () => {
  test('the cards and the other registrations are available', async () => {
    const app = await restartWithUnreadableKey(await startWithStoredData(), BOOKING_KEY)

    expect(listUpcoming(app)).toEqual([event])
    expect(app.store.getState().offline.entries.me).toBeDefined()
  })

  test.each([BOOKING_KEY, 'offline:upcomingRegistrations', 'offline:me', 'offline:preferences'])(
    'of %s, nothing is overwritten',
    async (key) => {
      const firstApp = await startRuntime()
      firstApp.store.dispatch(preferencesChanged({ appearance: 'dark' }))
      await syncAndSave(firstApp, [booking, event])
      const expectedItems = new Map(firstApp.services.keyValueStorage.items)

      const app = await restartWithUnreadableKey(firstApp, key)
      await app.persistor.flush()

      expect(app.services.keyValueStorage.items).toEqual(expectedItems)
    },
  )

  test('the next sync downloads the missing registration', async () => {
    const app = await restartWithUnreadableKey(await startWithStoredData(), BOOKING_KEY)

    await syncAndSave(app, [booking, event])

    expect(listUpcoming(app)).toEqual([booking, event])
  })

  test('sign-out erases the unreadable value too', async () => {
    const app = await restartWithUnreadableKey(await startWithStoredData(), BOOKING_KEY)

    await app.store.dispatch(signOut())

    expect([...app.services.keyValueStorage.items.keys()]).toEqual([])
  })
})

describe('an unreadable row of an earlier release', () => {
  async function startWithUnreadableRow() {
    const services = createFakePlatformServices()
    const app = await startRuntime({ services })
    await services.keyValueStorage.setItem('persist:root', '{}')
    return restartWithUnreadableKey(app, 'persist:root')
  }

  test('is kept while nothing replaces it', async () => {
    const app = await startWithUnreadableRow()

    await app.persistor.flush()

    expect(app.services.keyValueStorage.items.has('persist:root')).toBe(true)
  })

  test('is removed after the first sync', async () => {
    const app = await startWithUnreadableRow()

    await syncAndSave(app, [])

    expect(app.services.keyValueStorage.items.has('persist:root')).toBe(false)
  })
})

test("a value passes through its entry's later migrations only", () => {
  const migrations = [
    { me: (steps: string[]) => [...steps, 'to 2'] },
    { closures: () => [] },
    { me: (steps: string[]) => [...steps, 'to 4'] },
  ]

  expect(migrateValue('me', { version: 2, value: [] }, migrations)).toEqual(['to 4'])
})

test('opening hours of version 2 gain an empty list of holidays', () => {
  const value = { closures: [] }

  expect(migrateValue('openingHours', { version: 2, value })).toEqual({ ...value, holidays: [] })
})
