import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { RegistrationResponse } from '../../api/generated'
import { Notice } from '../../components'
import { formatDeadline, formatList } from '../../formatting'
import { describeOffer } from '../../offerings/describeOffer'
import { PromotionNotice } from '../../offerings/PromotionNotice'
import { WaitlistWarnings } from '../../offerings/WaitlistWarnings'
import { spacing } from '../../theme'

type Props = { registration: RegistrationResponse }

const NOTICE_PROPS = {
  cancelledByBranch: { tone: 'warning' },
  draft: { icon: 'content-save-outline' },
  plan: { icon: 'calendar-check-outline' },
  hold: { tone: 'warning', icon: 'timer-outline' },
  processing: { icon: 'credit-card-clock-outline' },
  offer: { tone: 'success', icon: 'timer-outline' },
  classWaitlist: { icon: 'bell-outline' },
  waitlist: { icon: 'bell-outline' },
  waitlistClosed: { icon: 'timer-off-outline' },
  offerExpired: { icon: 'timer-off-outline' },
  requested: { icon: 'clock-outline' },
  declined: { tone: 'warning' },
} as const

/** Describes the next step for a registration whose status is not final. */
export function StatusNotice({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const { branch, holdExpiresAt, waitlistOfferExpiresAt } = registration
  const expiresAt = holdExpiresAt ?? waitlistOfferExpiresAt ?? registration.plan?.opensAt
  const deadline = expiresAt && formatDeadline(expiresAt, branch.timezone)
  const type = getNoticeType(registration)

  if (registration.canDecline) {
    const names = formatList(registration.participants.map(({ firstName }) => firstName))
    return (
      <PromotionNotice
        variant={registration.offeredSpotCount ? 'partialOffer' : 'spot'}
        registrationId={registration.id}
        title={registration.title}
        names={names}
        message={describeOffer(registration) ?? t('notices.latePromotion', { names })}
      />
    )
  }
  if (registration.waitlistWarning) return <WaitlistWarnings items={[registration]} />
  if (!type) return null
  return (
    <Notice
      {...NOTICE_PROPS[type]}
      title={registration.rental?.declineReason ?? undefined}
      message={t(`notices.${type}`, { branch: branch.name, deadline })}
      style={styles.notice}
    />
  )
}

function getNoticeType(registration: RegistrationResponse): keyof typeof NOTICE_PROPS | null {
  const { kind, status } = registration
  if (status === 'requested' || status === 'declined') return status
  if (registration.isCancelledByBranch) return 'cancelledByBranch'
  if (registration.waitlistOutcome === 'closed') return 'waitlistClosed'
  if (registration.waitlistOutcome === 'offer_expired') return 'offerExpired'
  if (registration.plan?.opensAt) return 'plan'
  if (status === 'draft' && registration.canResume) return 'draft'
  if (registration.holdExpiresAt) return 'hold'
  if (status === 'pending_payment') return 'processing'
  if (registration.waitlistOfferExpiresAt) return 'offer'
  if (status === 'waitlisted' && registration.canCancel) {
    return kind === 'class' ? 'classWaitlist' : 'waitlist'
  }
  return null
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
})
