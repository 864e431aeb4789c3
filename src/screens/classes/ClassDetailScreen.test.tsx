import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { ClassSession } from '../../api/generated'
import {
  createClassBooking,
  createClassSession,
  createEligibility,
  createWeeklyBooking,
} from '../../testing/factories/classes'
import { createRegistration } from '../../testing/factories/registrations'
import { createMe, createPerson } from '../../testing/factories/users'
import { mockErrorResponse, mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ClassDetailScreen } from './ClassDetailScreen'

const dana = createPerson()
const marcus = createPerson({ id: 'person-marcus', firstName: 'Marcus' })

async function renderDetail(overrides: Partial<ClassSession>, householdMembers = [dana, marcus]) {
  mockResponse('GET /classes/class-1', createClassSession(overrides))
  await renderWithProviders(
    <ClassDetailScreen
      route={{ key: 'detail', name: 'ClassDetail', params: { classId: 'class-1' } }}
    />,
    { me: createMe({ householdMembers }) },
  )
  await screen.findByText('Power Cycle')
}

test.each([
  ['already_started', 'This class has already started.'],
  ['offering_cancelled', 'The branch has cancelled this class.'],
  ['registration_not_open', 'Booking opens Jan 10 at 9:00 AM.'],
] as const)('Book is disabled with the reason for %s', async (availability, expectedReason) => {
  await renderDetail({ availability, registrationOpensAt: '2099-01-10T15:00:00Z' })

  expect(screen.getByHintText(expectedReason)).toBeDisabled()
})

test('a booked member can add another household member', async () => {
  await renderDetail({ bookings: [createClassBooking()] })

  expect(screen.getByLabelText('Add someone else')).toBeEnabled()
})

test('a booked member who lives alone is not offered to add someone', async () => {
  await renderDetail({ bookings: [createClassBooking()] }, [dana])

  expect(screen.queryByText('Add someone else')).toBeNull()
})

test('cancels for several people in one request', async () => {
  const [dana] = createRegistration().participants
  const requests = mockResponse('POST /registrations/cancel', [
    createRegistration({ status: 'cancelled' }),
    createRegistration({ status: 'cancelled', participants: [{ ...dana, firstName: 'Marcus' }] }),
  ])
  await renderDetail({
    bookings: [
      createClassBooking({ registrationId: 'confirmed' }),
      createClassBooking({
        registrationId: 'waitlisted',
        person: marcus,
        status: 'waitlisted',
        waitlistPosition: 1,
      }),
    ],
  })

  fireEvent.press(screen.getByText('Cancel booking'))
  fireEvent.press(await screen.findByRole('checkbox', { name: /Dana/ }))
  fireEvent.press(screen.getByRole('checkbox', { name: /Marcus/ }))
  fireEvent.press(screen.getByText('Cancel for Dana and Marcus'))

  await screen.findByText('Cancelled Power Cycle for Dana and Marcus.')
  expect(requests.map(({ body }) => body)).toEqual([
    { registrationIds: ['confirmed', 'waitlisted'] },
  ])
})

test("a rejected cancellation shows the server's message", async () => {
  mockErrorResponse('POST /registrations/cancel', 409, {
    code: 'cancel_deadline_passed',
    message: 'The deadline has passed.',
  })
  await renderDetail({ bookings: [createClassBooking()] })

  fireEvent.press(screen.getByText('Cancel booking'))
  fireEvent.press(await screen.findByText('Cancel for Dana'))

  expect(await screen.findByRole('alert')).toHaveTextContent('The deadline has passed.')
})

test('a late promotion is declined although Cancel is disabled', async () => {
  const requests = mockResponse('POST /registrations/registration-1/decline', {})
  const booking = createClassBooking({
    canDecline: true,
    canCancel: false,
    cancelDisabledReason: 'Too late.',
  })
  await renderDetail({ bookings: [booking] })
  expect(screen.getByLabelText('Cancel booking')).toBeDisabled()

  fireEvent.press(screen.getByText('Decline'))
  fireEvent.press(await screen.findByText('Yes, decline'))

  await screen.findByText('Spot declined')
  expect(requests).toHaveLength(1)
})

test.each([
  ['Waitlist closed', { waitlistOutcome: 'closed' }],
  ['Dana is booked for Yoga.', { waitlistWarning: 'Dana is booked for Yoga.' }],
] as const)('a waitlist entry can say "%s"', async (expectedText, overrides) => {
  const entry = createClassBooking({ status: 'waitlisted', waitlistPosition: 1, ...overrides })

  await renderDetail({ bookings: [entry] })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('the star fills before the server answers', async () => {
  mockPendingResponse('PUT /classes/class-1/favorites/class')
  await renderDetail({})

  fireEvent.press(screen.getByLabelText('Add Power Cycle to favorites'))

  expect(await screen.findByLabelText('Remove Power Cycle from favorites')).toBeOnTheScreen()
})

test('a refused favorite is reported and undone', async () => {
  mockErrorResponse('PUT /classes/class-1/favorites/class', 404, {
    code: 'not_found',
    message: 'This class was removed.',
  })
  await renderDetail({})

  fireEvent.press(screen.getByLabelText('Add Power Cycle to favorites'))

  await screen.findByText('This class was removed.')
  expect(screen.getByLabelText('Add Power Cycle to favorites')).toBeOnTheScreen()
})

test('an instructor can be removed from the favorites', async () => {
  const requests = mockResponse('DELETE /classes/class-1/favorites/instructor', null)
  await renderDetail({ isInstructorFavorite: true })

  fireEvent.press(screen.getByLabelText('Remove Jamal King from favorites'))

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('a person who is booked for this date can be booked every week', async () => {
  mockResponse('GET /offerings/:id/eligibility', [
    createEligibility({
      isEligible: false,
      reasonCode: 'already_registered',
      reason: 'Already signed up.',
    }),
  ])
  const requests = mockResponse('POST /weekly-bookings', [createWeeklyBooking()])
  await renderDetail({ canBookWeekly: true, bookings: [createClassBooking()] })
  fireEvent.press(screen.getByText('Book every Tuesday'))
  await screen.findByRole('checkbox', { name: /Dana/, checked: true })

  fireEvent.press(screen.getByLabelText('Book every Tuesday'))

  await screen.findByText("We'll book it every Tuesday.")
  expect(requests[0].body).toEqual({ classId: 'class-1', personIds: ['person-dana'] })
})
