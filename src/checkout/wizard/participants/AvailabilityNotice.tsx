import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../../api/generated'
import { Notice } from '../../../components'
import { describeOffer } from '../../../offerings/describeOffer'
import type { Offering } from '../../../offerings/Offering'
import { getClosedReason } from '../../../offerings/scheduleText'
import { HoldNotice } from '../hold/HoldNotice'
import type { Wizard } from '../Wizard'

type Props = {
  wizard: Wizard
  offering: Offering
  saved: RegistrationResponse | undefined
  needsWaitlist: boolean
}

/** States the household's held or offered spots, or whether continuing joins the waitlist. */
export function AvailabilityNotice({ wizard: { hold }, offering, saved, needsWaitlist }: Props) {
  const { t } = useTranslation(['wizard', 'registrations'])
  const offerText = saved && describeOffer(saved)
  const count = offering.spotsLeft

  if (hold && !needsWaitlist) return <HoldNotice hold={hold} />
  if (offerText) return <Notice tone="success" message={offerText} />
  if (needsWaitlist) {
    return (
      <Notice
        tone="warning"
        title={count === 0 ? t('waitlist.full') : t('waitlist.notEnoughSpots', { count })}
        message={t('waitlist.explanation')}
      />
    )
  }
  if (offering.availability === 'registration_not_open') {
    return (
      <Notice
        icon="clock-outline"
        title={getClosedReason(offering)}
        message={t('plan.explanation')}
      />
    )
  }
  return saved && <Notice icon="content-save-outline" message={t('registrations:notices.draft')} />
}
