import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { ScannerTicket, ScanResponse } from '../../api/generated'
import { emitAppState } from '../../testing/emitAppState'
import { createPage } from '../../testing/factories/pages'
import {
  createScannerEvent,
  createScannerTicket,
  createScanResponse,
} from '../../testing/factories/staff'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { fillField, pressButton } from '../../testing/interactions'
import { mockLostResponse } from '../../testing/lostResponses'
import { mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ScannerScreen } from './ScannerScreen'
import { ADMITTED_DISPLAY_MS } from './useTicketScan'

const SCAN_ROUTE = 'POST /scanner/events/event-1/scans'
const TICKETS_ROUTE = 'GET /scanner/events/event-1/tickets'

async function renderScanner(firstPermission: 'granted' | 'denied' = 'granted') {
  mockResponse('GET /scanner/events/:id', createScannerEvent())
  const services = createFakePlatformServices()
  services.codeScanner.requestCameraPermission.mockResolvedValueOnce(firstPermission)
  const route = { key: 'key', name: 'Scanner', params: { eventId: 'event-1' } } as const
  const app = await renderWithProviders(<ScannerScreen route={route} />, { services })
  await screen.findByText('4 of 21 admitted')
  return app
}

function scanCode(code = 'code-1') {
  return fillField('Simulated scan', code)
}

describe('the camera', () => {
  const previousScan = { scannedAt: '2027-01-06T00:04:00Z', scannedByName: 'Rosa Ortega' }

  test.each<[string, Partial<ScanResponse>, RegExp]>([
    ['Admitted', { outcome: 'admitted' }, /Ava Whitfield/],
    ['Already scanned', { outcome: 'already_scanned', previousScan }, /6:04 PM · Rosa Ortega/],
    ['Cancelled', { outcome: 'cancelled' }, /no longer valid/],
    ['Wrong event', { outcome: 'wrong_event' }, /For Family Movie Night at Riverside Fri, Jan 8/],
    ['Not a ticket', { outcome: 'unknown_code', ticket: null }, /or find them by name/],
  ])('shows "%s" with its details', async (title, response, expectedDetails) => {
    mockResponse(SCAN_ROUTE, createScanResponse(response))
    await renderScanner()

    await scanCode()

    await screen.findByText(title)
    expect(screen.getByText(expectedDetails)).toBeOnTheScreen()
  })

  test('clears an admission before the next guest', async () => {
    mockResponse(SCAN_ROUTE, createScanResponse())
    await renderScanner()

    await scanCode()

    await screen.findByText('Admitted')
    await waitFor(() => expect(screen.queryAllByText('Admitted').length).toBe(0), {
      timeout: 2 * ADMITTED_DISPLAY_MS,
    })
  })

  test('updates the count after an admission', async () => {
    mockResponse(SCAN_ROUTE, createScanResponse())
    await renderScanner()
    mockResponse('GET /scanner/events/:id', createScannerEvent({ admittedCount: 5 }))

    await scanCode()

    expect(await screen.findByText('5 of 21 admitted')).toBeOnTheScreen()
  })

  test('sends a repeatedly reported code once', async () => {
    const requests = mockResponse(SCAN_ROUTE, createScanResponse())
    await renderScanner()
    const camera = await screen.findByLabelText('Simulated scan')

    fireEvent.changeText(camera, 'code-1')
    fireEvent.changeText(camera, 'code-1')

    await screen.findByText('Admitted')
    expect(requests).toHaveLength(1)
  })

  test('removes the previous result while the next ticket is checked', async () => {
    mockResponse(SCAN_ROUTE, createScanResponse())
    await renderScanner()
    await scanCode()
    await screen.findByText('Admitted')
    mockPendingResponse(SCAN_ROUTE)

    await scanCode('code-2')

    await screen.findByText('Checking')
    expect(screen.queryByText('Admitted')).toBeNull()
  })

  test('shows the admission that a lost response held', async () => {
    const server = mockLostResponse(SCAN_ROUTE)
    await renderScanner()
    await scanCode()
    await screen.findByText(/Checking whether this went through/)

    server.reportApplied('scanTicket', createScanResponse())

    expect(await screen.findByText('Admitted')).toBeOnTheScreen()
  })

  test('sends a code again when its scan never arrived', async () => {
    mockLostResponse(SCAN_ROUTE).reportNotApplied()
    await renderScanner()
    await scanCode()
    await screen.findByText('Not checked')
    mockResponse(SCAN_ROUTE, createScanResponse())

    await pressButton('Check again')

    expect(await screen.findByText('Admitted')).toBeOnTheScreen()
  })

  test('is paused offline', async () => {
    const app = await renderScanner()

    app.setOnline(false)

    await screen.findByText('Scanning is paused')
    expect(screen.queryByLabelText('Simulated scan')).toBeNull()
  })

  test('starts after its permission is granted in the system settings', async () => {
    mockResponse('GET /scanner/events/:id/tickets', createPage([]))
    await renderScanner('denied')
    await pressButton('Open settings')

    act(() => emitAppState('active'))

    expect(await screen.findByLabelText('Simulated scan')).toBeOnTheScreen()
  })
})

describe('the search by name', () => {
  async function openSearch(tickets: ScannerTicket[]) {
    const requests = mockResponse(TICKETS_ROUTE, createPage(tickets))
    const app = await renderScanner()
    fireEvent.press(screen.getByRole('button', { name: 'Find by name' }))
    return { app, requests }
  }

  test('admits a person when the camera is denied', async () => {
    const requests = mockResponse(SCAN_ROUTE, createScanResponse())
    mockResponse(TICKETS_ROUTE, createPage([createScannerTicket()]))
    await renderScanner('denied')

    await pressButton('Admit Ava Whitfield')

    await screen.findByText('Admitted')
    expect(requests[0].body).toEqual({ code: 'code-1' })
  })

  test('sends the typed name', async () => {
    const { requests } = await openSearch([])

    await fillField("Ticket holder's name", ' Núñez ')

    await screen.findByText('No ticket found')
    expect(requests.at(-1)?.url.searchParams.get('search')).toBe('Núñez')
  })

  test('shows the admission time instead of the button for a used ticket', async () => {
    await openSearch([createScannerTicket({ scannedAt: '2027-01-06T00:04:00Z' })])

    await screen.findByText('Admitted 6:04 PM')
    expect(screen.queryByText('Admit')).toBeNull()
  })

  test('says so when the event has no tickets', async () => {
    await openSearch([])

    expect(await screen.findByText(/No one has a ticket for this event/)).toBeOnTheScreen()
  })

  test('"Check again" loads a ticket booked since the list was empty', async () => {
    await openSearch([])
    await screen.findByText(/No one has a ticket for this event/)
    mockResponse(TICKETS_ROUTE, createPage([createScannerTicket()]))

    await pressButton('Check again')

    expect(await screen.findByLabelText('Admit Ava Whitfield')).toBeOnTheScreen()
  })

  test('cannot admit offline', async () => {
    const { app } = await openSearch([createScannerTicket()])
    const button = await screen.findByRole('button', { name: 'Admit Ava Whitfield' })

    app.setOnline(false)

    expect(button).toBeDisabled()
  })
})
