import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components'
import { describeOffer } from '../../../offerings/describeOffer'
import { HoldNotice } from '../hold/HoldNotice'
import type { Wizard } from '../Wizard'

type Props = { wizard: Wizard; needsWaitlist: boolean }

/** States the household's held or offered spots, or whether continuing joins the waitlist. */
export function AvailabilityNotice({ wizard: { offering, checkout, hold }, needsWaitlist }: Props) {
  const { t } = useTranslation(['wizard', 'registrations'])
  const offerText = checkout && describeOffer(checkout.registration)
  const count = offering.spotsLeft

  if (hold) return <HoldNotice hold={hold} />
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
  return (
    checkout && <Notice icon="content-save-outline" message={t('registrations:notices.draft')} />
  )
}
