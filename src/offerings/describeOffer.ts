import type { RegistrationResponse } from '../api/generated'
import { formatDeadline } from '../formatting'
import { i18n } from '../i18n'

const t = i18n.getFixedT(null, 'registrations')

/** Returns the terms of the registration's open waitlist offer, or null if it has none. */
export function describeOffer(registration: RegistrationResponse): string | null {
  const { branch, offeredSpotCount, waitlistOfferExpiresAt } = registration
  if (!waitlistOfferExpiresAt) return null
  const deadline = formatDeadline(waitlistOfferExpiresAt, branch.timezone)
  return offeredSpotCount
    ? t('notices.partialOffer', { count: offeredSpotCount, deadline })
    : t('notices.offer', { deadline })
}
