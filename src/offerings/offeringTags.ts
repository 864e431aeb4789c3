import type { OfferingRegistration } from '../api/generated'
import { getSpotsTag, getStatusTag, type TagProps } from '../components'
import { formatDate } from '../formatting'
import { i18n } from '../i18n'
import type { Offering } from './Offering'

const t = i18n.getFixedT(null, ['offerings', 'registrations'])

export function getAvailabilityTag(offering: Offering): TagProps {
  const { availability, registrationOpensAt, spotsLeft, branch } = offering
  if (availability === 'offering_cancelled') return { label: t('tags.cancelled'), tone: 'error' }
  if (availability === 'already_started') return { label: t('tags.started') }
  if (availability === 'feature_unavailable') return { label: t('tags.notBookable') }
  if (availability === 'already_ended') return { label: t('tags.ended') }
  if (availability === 'full') return { label: t('tags.full'), tone: 'warning' }
  if (availability === 'registration_not_open' && registrationOpensAt) {
    const date = formatDate(registrationOpensAt, branch.timezone)
    return { label: t('tags.opens', { date }), icon: 'clock-outline' }
  }
  return offering.group ? { label: t('tags.open') } : getSpotsTag(spotsLeft)
}

export function getRegistrationTag(
  { kind }: Offering,
  registration: OfferingRegistration,
): TagProps {
  return registration.canAcceptOffer
    ? { label: t('registrations:spotOffered'), tone: 'strong' }
    : getStatusTag({ ...registration, kind, waitlistOfferExpiresAt: null })
}

/** Returns the household's draft, hold or waitlist offer that the caller can continue. */
export function findUnfinishedRegistration(
  registrations: OfferingRegistration[],
): OfferingRegistration | undefined {
  return registrations.find(({ canResume, canAcceptOffer }) => canResume || canAcceptOffer)
}

/** Returns the registrations that have a spot or wait for one, which a draft does not. */
export function listActiveRegistrations(
  registrations: OfferingRegistration[],
): OfferingRegistration[] {
  return registrations.filter(({ status }) => status !== 'draft')
}

/** Returns the registration whose status a list shows. `personId` limits the registrations. */
export function findShownRegistration(
  offering: Offering,
  personId?: string,
): OfferingRegistration | undefined {
  const registrations = offering.registrations.filter(
    ({ participants }) => personId === undefined || participants.some(({ id }) => id === personId),
  )
  return findUnfinishedRegistration(registrations) ?? listActiveRegistrations(registrations)[0]
}

/** Returns a registration's status, or else the availability. */
export function getCardTag(offering: Offering, personId?: string): TagProps {
  const registration = findShownRegistration(offering, personId)
  return registration ? getRegistrationTag(offering, registration) : getAvailabilityTag(offering)
}
