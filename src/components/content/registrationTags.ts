import type { RegistrationStatus, ScheduleItem, WaitlistOutcome } from '../../api/generated'
import { i18n } from '../../i18n'
import type { Tone } from '../../theme'
import type { TagProps } from './Tag'

/** A registration or a schedule item. Only a registration has the optional fields. */
type TaggedRegistration = Pick<
  ScheduleItem,
  'kind' | 'status' | 'participants' | 'waitlistPosition' | 'waitlistOfferExpiresAt'
> & {
  holdExpiresAt?: string | null
  waitlistOutcome?: WaitlistOutcome | null
  waitlistWarning?: string | null
}

const STATUS_TONES: Record<RegistrationStatus, Tone> = {
  draft: 'neutral',
  pending_payment: 'warning',
  confirmed: 'success',
  waitlisted: 'warning',
  requested: 'warning',
  approved: 'success',
  declined: 'error',
  cancelled: 'neutral',
}

const t = i18n.getFixedT(null, 'registrations')

export function getStatusTag(registration: TaggedRegistration): TagProps {
  const { status, waitlistPosition, waitlistOfferExpiresAt } = registration
  if (registration.waitlistOutcome) {
    return { label: t(`waitlistOutcomes.${registration.waitlistOutcome}`) }
  }
  // Without `holdExpiresAt`, a running hold and a pending charge look the same.
  if (status === 'pending_payment' && registration.holdExpiresAt === undefined) {
    return { label: t('inProgress'), tone: 'warning' }
  }
  // A hold has no expiry while its charge is pending.
  if (status === 'pending_payment' && registration.holdExpiresAt === null) {
    return { label: t('confirmingPayment'), tone: 'warning' }
  }
  if (status === 'waitlisted' && waitlistOfferExpiresAt) {
    return { label: t('spotOffered'), tone: 'strong' }
  }
  if (status === 'waitlisted' && waitlistPosition) {
    return { label: t('waitlistPosition', { position: waitlistPosition }), tone: 'warning' }
  }
  return { label: t(`status.${status}`), tone: STATUS_TONES[status] }
}

/** Returns the tags of a list row, which omit the default status, `confirmed`. */
export function listRegistrationTags(registration: TaggedRegistration): TagProps[] {
  if (registration.waitlistWarning) {
    return [getStatusTag(registration), { label: t('overlap'), icon: 'alert-outline' }]
  }
  if (registration.status !== 'confirmed') {
    return [getStatusTag(registration)]
  }
  if (registration.kind !== 'event') {
    return []
  }
  const count = registration.participants.reduce((sum, { quantity }) => sum + quantity, 0)
  return [{ label: t('ticketCount', { count }), icon: 'qrcode' }]
}
