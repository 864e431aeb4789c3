import { fireEvent, screen } from '@testing-library/react-native'

import type { ClassSession } from '../../api/generated'
import {
  createClassSession,
  createEligibility,
  createWeeklyBooking,
  createWeeklyDate,
} from '../../testing/factories/classes'
import { createRegistration } from '../../testing/factories/registrations'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ClassScheduleScreen } from './ClassScheduleScreen'

const FULL_CLASS = { availability: 'full', spotsLeft: 0 } as const

const dana = createEligibility()
const marcus = createEligibility({ id: 'person-marcus', firstName: 'Marcus' })

async function openBookingSheet(overrides: Partial<ClassSession> = {}, people = [dana, marcus]) {
  mockResponse('GET /classes', [createClassSession(overrides)])
  mockResponse('GET /offerings/:id/eligibility', people)
  await renderWithProviders(<ClassScheduleScreen />)
  fireEvent.press(await screen.findByLabelText(/: Power Cycle/))
  await screen.findByText('Dana')
}

test('books the signed-in member by default', async () => {
  const requests = mockResponse('POST /registrations', [createRegistration()])
  await openBookingSheet()

  fireEvent.press(screen.getByText('Book for Dana'))

  await screen.findByText('Dana is booked for Power Cycle.')
  expect(requests[0].body).toEqual({
    refId: 'class-1',
    participants: [{ personId: 'person-dana' }],
    joinWaitlist: false,
  })
})

test('selects the only eligible person by default', async () => {
  await openBookingSheet({}, [{ ...dana, isEligible: false, reason: 'Already signed up.' }, marcus])

  expect(screen.getByLabelText('Book for Marcus')).toBeEnabled()
})

test('asks for a person when nobody is selected', async () => {
  await openBookingSheet()

  fireEvent.press(screen.getByText('Dana'))

  expect(screen.getByHintText('Choose at least one person.')).toBeDisabled()
})

test('joins the waitlist of a full class', async () => {
  const requests = mockResponse('POST /registrations', [
    createRegistration({ status: 'waitlisted', waitlistPosition: 4 }),
  ])
  await openBookingSheet(FULL_CLASS)

  fireEvent.press(screen.getByText('Join waitlist for Dana'))

  await screen.findByText('Dana is #4 on the waitlist.')
  expect(requests[0].body).toMatchObject({ joinWaitlist: true })
})

test('warns when more people are selected than spots are left', async () => {
  await openBookingSheet({ spotsLeft: 1 })

  fireEvent.press(screen.getByText('Marcus'))

  expect(screen.getByText(/^Only 1 spot is left/)).toBeOnTheScreen()
})

test('the last spot goes to the person who was selected first', async () => {
  const requests = mockResponse('POST /registrations', [createRegistration()])
  await openBookingSheet({ spotsLeft: 1 })
  fireEvent.press(screen.getByText('Dana'))

  fireEvent.press(screen.getByText('Marcus'))
  fireEvent.press(screen.getByText('Dana'))
  expect(screen.getByText(/We'll book Marcus and add Dana to the waitlist/)).toBeOnTheScreen()
  fireEvent.press(screen.getByText('Book and join waitlist'))

  await screen.findByText(/is booked for Power Cycle/)
  expect(requests[0].body).toMatchObject({
    participants: [{ personId: 'person-marcus' }, { personId: 'person-dana' }],
  })
})

test('says before booking that a class past its deadline cannot be cancelled', async () => {
  await openBookingSheet({ isPastCancelDeadline: true })

  expect(screen.getByText(/you won't be able to cancel/)).toBeOnTheScreen()
})

test('warns of an overlapping waitlist entry once its person is selected', async () => {
  await openBookingSheet({}, [dana, { ...marcus, waitlistWarning: 'Marcus is waiting for Yoga.' }])
  expect(screen.queryByText('Marcus is waiting for Yoga.')).toBeNull()

  fireEvent.press(screen.getByText('Marcus'))

  expect(screen.getByText('Marcus is waiting for Yoga.')).toBeOnTheScreen()
})

test('offers the waitlist when the class fills while the sheet is open', async () => {
  await openBookingSheet()
  mockResponse('GET /classes', [createClassSession(FULL_CLASS)])
  mockErrorResponse('POST /registrations', 409, { code: 'full', message: 'This class is full.' })

  fireEvent.press(screen.getByText('Book for Dana'))

  expect(await screen.findByLabelText('Join waitlist for Dana')).toBeEnabled()
  expect(screen.getByText('This class is full.')).toBeOnTheScreen()
})

test('shows the date and the branch', async () => {
  await openBookingSheet()

  expect(screen.getByText('Power Cycle Tue, Jan 13 · 12:00 PM · Riverside')).toBeOnTheScreen()
})

test('the weekly switch books this date and every week in one request', async () => {
  const requests = mockResponse('POST /weekly-bookings', [
    createWeeklyBooking({ dates: [createWeeklyDate({ status: 'booked' })] }),
  ])
  await openBookingSheet({ canBookWeekly: true })

  fireEvent(screen.getByLabelText('Book every Tuesday'), 'valueChange', true)
  fireEvent.press(screen.getByText('Book for Dana'))

  await screen.findByText("Dana is booked for Power Cycle. We'll book it every Tuesday.")
  expect(requests[0].body).toEqual({ classId: 'class-1', personIds: ['person-dana'] })
})

test('a full class has no weekly switch', async () => {
  await openBookingSheet({ ...FULL_CLASS, canBookWeekly: true })

  expect(screen.queryByLabelText('Book every Tuesday')).toBeNull()
})

describe('after a lost response', () => {
  async function loseBookingResponse() {
    const server = mockLostResponse('POST /registrations')
    await openBookingSheet()
    fireEvent.press(screen.getByText('Book for Dana'))
    await screen.findByText(CHECKING_TITLE)
    return server
  }

  test('nobody else can be selected', async () => {
    await loseBookingResponse()

    expect(screen.getByRole('checkbox', { name: /Marcus/ })).toBeDisabled()
  })

  test('the booking that the look-up finds is reported', async () => {
    const server = await loseBookingResponse()

    server.reportApplied('createRegistrations', [createRegistration()])

    expect(await screen.findByText('Dana is booked for Power Cycle.')).toBeOnTheScreen()
  })
})
