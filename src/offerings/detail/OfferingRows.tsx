import { useTranslation } from 'react-i18next'

import { ListRow, SectionHeader } from '../../components'
import type { Offering } from '../Offering'
import { describeCancelDeadline } from '../scheduleText'
import { TimeAndLocation } from '../TimeAndLocation'

type Props = { offering: Offering }

export function OfferingRows({ offering }: Props) {
  const { t } = useTranslation(['offerings', 'registrations'])
  const { whatToBring } = offering

  return (
    <>
      <SectionHeader title={t('detail.details')} />
      <TimeAndLocation {...offering} />
      {whatToBring ? (
        <ListRow
          icon="bag-personal-outline"
          title={t('registrations:detail.whatToBring')}
          subtitle={whatToBring}
        />
      ) : null}
      {offering.availability !== 'offering_cancelled' && (
        <ListRow
          icon="calendar-remove-outline"
          title={t('cancellation.title')}
          subtitle={describeCancelDeadline(offering)}
        />
      )}
    </>
  )
}
