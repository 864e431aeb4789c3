import { screen, waitFor } from '@testing-library/react-native'

import type { DoseResponse, SafetySheetResponse } from '../../../api/generated'
import { mockRoster } from '../../../testing/attendanceScreens'
import {
  createSafetySheet,
  createSession,
  createVolunteer,
} from '../../../testing/factories/attendance'
import { fillField, pressButton } from '../../../testing/interactions'
import { mockErrorResponse, mockResponse } from '../../../testing/mockApi'
import { renderApp, restartApp } from '../../../testing/renderApp'

const DOSE_ROUTE = 'PUT /sessions/session-1/doses/:id'

function createDose(overrides: Partial<DoseResponse> = {}): DoseResponse {
  return {
    id: 'dose-1',
    personId: 'person-ava',
    medication: 'Albuterol',
    dose: '2 puffs',
    givenAt: new Date(Date.now()).toISOString(),
    givenByUserId: 'user-rosa',
    givenByName: 'Rosa Delgado',
    retractionReason: null,
    ...overrides,
  }
}

function mockSheet(overrides: Partial<SafetySheetResponse> = {}) {
  const medications = [{ name: 'Albuterol', dose: '2 puffs' }]
  mockResponse('GET /sessions/:id/safety-sheets', {
    sheets: [createSafetySheet({ hasHealthAlert: true, medications, ...overrides })],
    expiresAt: createSession().safetySheetWindow?.closesAt,
  })
}

async function openSheet(overrides?: Partial<SafetySheetResponse>) {
  mockRoster()
  mockSheet(overrides)
  const app = await renderApp({ me: createVolunteer(), target: 'attendance/session-1/person-ava' })
  await screen.findByText('Doses given')
  return app
}

test('the sheet warns about a do-not-release entry', async () => {
  await openSheet({
    pickupRestrictions: [{ id: 'entry-1', name: 'Victor Castillo', note: '', isFromDesk: true }],
  })

  expect(screen.getByText('Do not release to Victor Castillo')).toBeOnTheScreen()
})

test('the dose sheet fetches a dose that another device logged', async () => {
  await openSheet()
  mockSheet({ doses: [createDose()] })

  await pressButton('Log dose of Albuterol')

  expect(await screen.findByText(/^Last dose/)).toBeOnTheScreen()
})

test('the last dose shown excludes a retracted dose', async () => {
  await openSheet({ doses: [createDose({ retractionReason: 'Wrong child' })] })

  expect(screen.queryByText(/^Last given/)).toBeNull()
})

test("offline, logging warns that a colleague's dose may be missing", async () => {
  const app = await openSheet()
  app.setOnline(false)

  await pressButton('Log dose of Albuterol')

  expect(await screen.findByText(/colleague's dose may be missing/)).toBeOnTheScreen()
  expect(screen.getByText(/^This phone last synced/)).toBeOnTheScreen()
})

test('a dose logged offline syncs after a restart', async () => {
  const requests = mockResponse(DOSE_ROUTE, createDose())
  const app = await openSheet()
  app.setOnline(false)
  await pressButton('Log dose of Albuterol')
  await pressButton('Log this dose')
  await screen.findByText('Dose logged')
  const restartedApp = await restartApp(app, 'attendance/session-1/person-ava')
  await screen.findByText('Waiting to sync')

  restartedApp.setOnline(true)

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { personId: 'person-ava', dose: '2 puffs' } }]),
  )
})

test('a rejected dose is reported', async () => {
  mockErrorResponse(DOSE_ROUTE, 409, { code: 'attendance_closed', message: 'Closed.' })
  await openSheet()
  await pressButton('Log dose of Albuterol')

  await pressButton('Log this dose')

  expect(await screen.findByText('Dose not recorded')).toBeOnTheScreen()
})

test('the giver retracts a dose with a reason', async () => {
  const dose = createDose({ givenByUserId: createVolunteer().id })
  const requests = mockResponse('PUT /sessions/session-1/doses/dose-1', dose)
  await openSheet({ doses: [dose] })
  await pressButton(/^Correct Albuterol/)
  await fillField('What was wrong', 'Wrong child')

  await pressButton('Mark as a mistake')

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { retractionReason: 'Wrong child' } }]),
  )
})
