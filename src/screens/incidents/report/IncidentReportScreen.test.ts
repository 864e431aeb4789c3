import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { endSession } from '../../../redux/session'
import { mockRoster } from '../../../testing/attendanceScreens'
import { createSession, createVolunteer } from '../../../testing/factories/attendance'
import { createPage } from '../../../testing/factories/pages'
import { createIncident, createStaffMember } from '../../../testing/factories/staff'
import { createPickedFile } from '../../../testing/fakePlatformServices'
import { attachPhoto, fillField, pickDate, pressButton } from '../../../testing/interactions'
import {
  CHECKING_TITLE,
  mockLostResponse,
  NOT_APPLIED_MESSAGE,
} from '../../../testing/lostResponses'
import {
  mockErrorResponse,
  mockPendingResponse,
  mockResponse,
  mockServerError,
} from '../../../testing/mockApi'
import { renderApp, restartApp } from '../../../testing/renderApp'
import type { TestRuntime } from '../../../testing/runtime'

const DESCRIPTION = 'Ben scraped his knee.'

async function selectSession() {
  await pressButton(/^Session/)
  fireEvent.press(await screen.findByText('Swim Lessons 3'))
}

beforeEach(() => {
  mockResponse('GET /sessions', [])
  mockResponse('GET /incidents', createPage([]))
  mockPendingResponse('GET /sessions/:id/roster')
  mockPendingResponse('GET /sessions/:id/safety-sheets')
})

describe('a completed form', () => {
  let app: TestRuntime

  async function submitSuccessfully() {
    const requests = mockResponse('POST /incidents', createIncident())
    await pressButton('Submit report')
    await screen.findByText('Report sent')
    return requests[0]
  }

  async function loseReportResponse() {
    const server = mockLostResponse('POST /incidents')
    await pressButton('Submit report')
    await screen.findByText(CHECKING_TITLE)
    return server
  }

  beforeEach(async () => {
    mockResponse('GET /incidents/:id', createIncident())
    app = await renderApp({ me: createStaffMember(), target: 'incidents/new' })
    fireEvent.press(await screen.findByText('Injury'))
    await fillField('Location', 'Teaching Pool')
    await fillField('What happened', DESCRIPTION)
  })

  test("sends the time in the branch's zone", async () => {
    await pickDate(/^Date/, '2026-07-01')
    await pressButton(/^Time/)
    fireEvent.changeText(screen.getByTestId('date-time-input'), '2026-07-01T16:20')

    const { body } = await submitSuccessfully()

    expect(body).toMatchObject({ occurredAt: '2026-07-01T21:20:00.000Z' })
  })

  test('sends the time in the zone of a session at another branch', async () => {
    const session = createSession({
      startsAt: '2026-07-01T21:00:00.000Z',
      timezone: 'America/Denver',
    })
    mockResponse('GET /sessions', [session])
    await pickDate(/^Date/, '2026-07-01')
    await pressButton(/^Time/)
    fireEvent.changeText(screen.getByTestId('date-time-input'), '2026-07-01T15:00')
    await restartApp(app, 'incidents/new')
    await selectSession()

    const { body } = await submitSuccessfully()

    expect(body).toMatchObject({ occurredAt: session.startsAt })
  })

  test('sends the URLs of its uploaded photos', async () => {
    mockResponse('POST /uploads', { url: '/uploads/upload-1' })
    await attachPhoto(app.services)

    const { body } = await submitSuccessfully()

    expect(body).toMatchObject({ photoUrls: ['/uploads/upload-1'] })
  })

  test('deletes its picked photo once it is sent', async () => {
    mockResponse('POST /uploads', { url: '/uploads/upload-1' })
    await attachPhoto(app.services)

    await submitSuccessfully()

    expect(app.services.fileViewer.deleteFile).toHaveBeenCalledWith(createPickedFile())
  })

  test('names the photo that the server cannot read', async () => {
    const message = 'Choose a JPEG, PNG or PDF file.'
    mockErrorResponse('POST /uploads', 415, { code: 'unsupported_file_type', message })
    await attachPhoto(app.services)

    await pressButton('Submit report')

    expect(await screen.findByText(/“photo.jpg” is damaged/)).not.toHaveTextContent(/PDF/)
  })

  test('sends the people chosen from the roster', async () => {
    mockRoster()
    await restartApp(app, 'incidents/new')
    await selectSession()
    await pressButton(/^Participants involved/)
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Ava Whitfield' }))
    await pressButton('Done')

    const { body } = await submitSuccessfully()

    expect(body).toMatchObject({ personIds: ['person-ava'] })
  })

  test('explains a failed upload', async () => {
    mockServerError('POST /uploads')
    await attachPhoto(app.services)

    await pressButton('Submit report')

    expect(await screen.findByText(/A photo couldn't be sent/)).toBeOnTheScreen()
  })

  test("shows the server's field error", async () => {
    const fieldErrors = { occurredAt: "The time can't be in the future." }
    mockErrorResponse('POST /incidents', 422, {
      code: 'invalid_input',
      message: 'Invalid.',
      fieldErrors,
    })

    await pressButton('Submit report')

    expect(await screen.findByText(fieldErrors.occurredAt)).toBeOnTheScreen()
  })

  test('cannot be submitted offline', () => {
    app.setOnline(false)

    expect(screen.getByRole('button', { name: 'Submit report' })).toBeDisabled()
  })

  test('is restored with its photo after a restart', async () => {
    await attachPhoto(app.services)

    await restartApp(app, 'incidents')
    await pressButton('Continue your report')

    expect(await screen.findByLabelText('What happened')).toHaveDisplayValue(DESCRIPTION)
    expect(screen.getByText('photo.jpg')).toBeOnTheScreen()
  })

  test('keeps the copy of its photo when the session expires', async () => {
    await attachPhoto(app.services)

    await act(() => app.store.dispatch(endSession('expired')))

    expect(app.services.draftFiles.setFiles).toHaveBeenLastCalledWith([createPickedFile()])
  })

  test('deletes the copy of its photo on sign-out', async () => {
    await attachPhoto(app.services)

    await act(() => app.store.dispatch(endSession('signedOut')))

    expect(app.services.draftFiles.setFiles).toHaveBeenLastCalledWith([])
  })

  test('is stored only in encrypted storage', async () => {
    await app.persistor.flush()

    const { encryptedStorage, keyValueStorage } = app.services
    expect([...encryptedStorage.items.values()].join()).toContain(DESCRIPTION)
    expect([...keyValueStorage.items.values()].join()).not.toContain(DESCRIPTION)
  })

  test('cannot be edited while it is being sent', async () => {
    mockPendingResponse('POST /incidents')

    await pressButton('Submit report')

    expect(screen.getByLabelText('What happened')).toBeDisabled()
  })

  test('stays locked after a lost response and a restart', async () => {
    await loseReportResponse()

    await restartApp(app, 'incidents/new')

    expect(await screen.findByLabelText('What happened')).toBeDisabled()
  })

  test('is not listed as unsent while its outcome is unknown', async () => {
    await loseReportResponse()

    await restartApp(app, 'incidents')

    expect(await screen.findByText(/checking whether your report went through/)).toBeOnTheScreen()
  })

  test('leaves no draft once a look-up finds it delivered', async () => {
    const server = await loseReportResponse()
    await restartApp(app, 'incidents')

    server.reportApplied('createIncident', createIncident())

    await pressButton('Done')
    expect(screen.getByText('Report an incident')).toBeOnTheScreen()
  })

  test('can be edited again once a look-up finds that it never arrived', async () => {
    const server = await loseReportResponse()

    server.reportNotApplied()

    await screen.findByText(NOT_APPLIED_MESSAGE)
    expect(screen.getByDisplayValue(DESCRIPTION)).toBeEnabled()
  })

  test('leaves no draft once it is sent', async () => {
    await submitSuccessfully()

    await restartApp(app, 'incidents')

    expect(await screen.findByText('Report an incident')).toBeOnTheScreen()
  })

  test('leaves no draft once it is discarded', async () => {
    await pressButton('Discard report')
    await pressButton('Discard')

    await restartApp(app, 'incidents')

    expect(await screen.findByText('Report an incident')).toBeOnTheScreen()
  })
})

describe("a volunteer's session field", () => {
  async function openForm(sessions = [createSession()]) {
    mockResponse('GET /sessions', sessions)
    await renderApp({ me: createVolunteer(), target: 'incidents/new' })
  }

  test('is required', async () => {
    await openForm()

    await pressButton('Submit report')

    expect(await screen.findByText('Choose the session where it happened.')).toBeOnTheScreen()
  })

  test("fills an empty location with the session's room", async () => {
    await openForm()

    await selectSession()

    expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Teaching Pool')
  })

  test('keeps a typed location', async () => {
    await openForm()
    await fillField('Location', 'Locker room')

    await selectSession()

    expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Locker room')
  })

  test('keeps the entered time', async () => {
    await openForm([createSession({ startsAt: '2026-07-01T21:00:00Z' })])
    await pressButton(/^Time/)
    fireEvent.changeText(screen.getByTestId('date-time-input'), '2026-07-01T16:20')

    await selectSession()

    expect(await screen.findByLabelText(/^Time, 4:20/)).toBeOnTheScreen()
  })

  test("offers an earlier session's date", async () => {
    await openForm([createSession({ startsAt: '2026-07-01T21:00:00Z' })])
    await selectSession()

    await pressButton('Use that date')

    expect(await screen.findByLabelText('Date, Jul 1, 2026')).toBeOnTheScreen()
  })

  test('offers an event', async () => {
    await openForm([createSession({ title: 'Family Movie Night', hasRoster: false })])

    await pressButton(/^Session/)

    expect(await screen.findByText('Family Movie Night')).toBeOnTheScreen()
  })

  test('offers no session of a later day', async () => {
    await openForm([createSession({ startsInHours: 48 })])

    await pressButton(/^Session/)

    expect(await screen.findByText(/For anything else, tell a staff member/)).toBeOnTheScreen()
  })

  test('returns to the report when there is no session to choose', async () => {
    await openForm([])
    await pressButton(/^Session/)

    await pressButton('Back to the report')

    await waitFor(() => expect(screen.queryAllByText('Nothing here yet').length).toBe(0))
  })
})
