import { fireEvent, screen } from '@testing-library/react-native'
import { Image } from 'react-native'

import type { ProgramDetail } from '../../api/generated'
import { createCheckout } from '../../testing/factories/checkout'
import { createOfferingRegistration, createProgram } from '../../testing/factories/offerings'
import { createMe, createPerson } from '../../testing/factories/users'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { mockCheckout } from '../../testing/wizardScreens'

async function renderDetail(overrides: Partial<ProgramDetail> = {}, me = createMe()) {
  mockResponse('GET /programs/program-1', createProgram(overrides))
  const app = await renderApp({ me, target: 'programs/program-1' })
  await screen.findByText('Winter Basketball')
  return app
}

function renderOpeningIn(delayMs: number) {
  const registrationOpensAt = new Date(Date.now() + delayMs).toISOString()
  return renderDetail({ availability: 'registration_not_open', registrationOpensAt })
}

test('shows the meeting times, what to bring and the cancellation deadline', async () => {
  await renderDetail({ whatToBring: 'Court shoes' })

  expect(screen.getByText('Saturdays · 9:00 – 10:00 AM 8 sessions')).toBeOnTheScreen()
  expect(screen.getByText('Court shoes')).toBeOnTheScreen()
  expect(screen.getByText('Cancel by Jan 17 at 9:00 AM for a full refund.')).toBeOnTheScreen()
})

test.each([
  [{ siblingDiscountPercent: 10 }, '10% sibling discount'],
  [{ depositCents: 2500 }, 'Hold a spot for $25.00'],
  [{ extras: [{ name: 'Aftercare', priceCents: 4000 }] }, 'Aftercare · $40.00'],
])('shows the price rule %j', async (overrides, expected) => {
  await renderDetail(overrides)

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test("shows the branch's photo", async () => {
  await renderDetail({ photoUrl: '/programs/program-1/photo/1' })

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    'https://api.fieldhouse.test/programs/program-1/photo/1',
  )
})

test.each([
  ['already_started', 'This program has already started.'],
  ['offering_cancelled', 'The branch has cancelled this program.'],
  ['registration_not_open', 'Registration opens Jan 10 at 9:00 AM.'],
] as const)('Register is disabled with the reason for %s', async (availability, expectedReason) => {
  await renderDetail({ availability, registrationOpensAt: '2099-01-10T15:00:00Z' })

  expect(screen.getByHintText(expectedReason)).toBeDisabled()
})

test('counts down in the hour before registration opens', async () => {
  await renderOpeningIn(30 * 60_000)

  expect(screen.getByLabelText(/^Opens in 2\d:\d\d$/)).toBeDisabled()
})

test('Register enables itself when registration opens', async () => {
  await renderOpeningIn(500)

  mockResponse('GET /programs/program-1', createProgram())

  expect(await screen.findByLabelText('Register')).toBeEnabled()
})

test('a full program offers its waitlist', async () => {
  await renderDetail({ availability: 'full', spotsLeft: 0 })

  expect(screen.getByLabelText('Join waitlist')).toBeEnabled()
})

test('Register is disabled offline', async () => {
  const app = await renderDetail()

  app.setOnline(false)

  expect(await screen.findByHintText(/You're offline/)).toBeDisabled()
})

test("shows the household's waitlist position", async () => {
  const registration = createOfferingRegistration({ status: 'waitlisted', waitlistPosition: 3 })

  await renderDetail({ registrations: [registration] })

  expect(screen.getByText(/waitlisted #3/i)).toBeOnTheScreen()
})

test('a registered household can add another of its members', async () => {
  const me = createMe({ householdMembers: [createPerson(), createPerson({ id: 'person-ava' })] })

  await renderDetail({ registrations: [createOfferingRegistration()] }, me)

  expect(screen.getByLabelText('Add someone else')).toBeEnabled()
})

test('a registered member who lives alone is not offered to add someone', async () => {
  await renderDetail({ registrations: [createOfferingRegistration()] })

  expect(screen.queryByLabelText('Add someone else')).toBeNull()
})

test.each([
  ['Continue registration', createOfferingRegistration({ status: 'draft', canResume: true })],
  ['Accept offer', createOfferingRegistration({ status: 'waitlisted', canAcceptOffer: true })],
])('%s opens the saved registration', async (label, registration) => {
  mockCheckout(createCheckout())
  await renderDetail({ registrations: [registration] })

  fireEvent.press(screen.getByLabelText(label))

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen()
})

describe('a registration that only the head can continue', () => {
  const me = createMe({ householdMembers: [createPerson()] })

  test('leaves Register enabled while it is a draft', async () => {
    await renderDetail({ registrations: [createOfferingRegistration({ status: 'draft' })] }, me)

    expect(screen.getByLabelText('Register')).toBeEnabled()
  })

  test('is explained while it holds the spot', async () => {
    await renderDetail(
      { registrations: [createOfferingRegistration({ status: 'pending_payment' })] },
      me,
    )

    expect(screen.getByText(/registration is being completed/)).toBeOnTheScreen()
  })
})
