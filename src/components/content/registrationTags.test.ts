import { createRegistration } from '../../testing/factories/registrations'
import { getStatusTag } from './registrationTags'

test.each([
  ['Not finished', '2027-01-12T15:15:00Z'],
  ['Confirming payment', null],
])('a hold is tagged "%s" when its expiry is %s', (expectedLabel, holdExpiresAt) => {
  const registration = createRegistration({ status: 'pending_payment', holdExpiresAt })

  expect(getStatusTag(registration).label).toBe(expectedLabel)
})

test('a pending registration without hold data is tagged as in progress', () => {
  const tag = getStatusTag({
    kind: 'program',
    status: 'pending_payment',
    participants: [],
    waitlistPosition: null,
    waitlistOfferExpiresAt: null,
  })

  expect(tag.label).toBe('In progress')
})
