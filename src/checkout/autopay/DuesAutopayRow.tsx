import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetAutopayQuery } from '../../api/generated'
import { ListRow } from '../../components'
import { joinDetails } from '../../formatting'
import { describeCard, describeCardExpiry } from '../payments'
import { AutopaySheet } from './AutopaySheet'

type Props = {
  /** The next charge, such as "$79.00 on Feb 4". */
  title: string
  /** Such as "Monthly". */
  period: string
}

/** The next dues charge. It opens the autopay sheet when the user may consent. */
export function DuesAutopayRow({ title, period }: Props) {
  const { t } = useTranslation('autopay')
  const plan = useGetAutopayQuery().currentData?.dues
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (!plan) return <ListRow icon="calendar-sync-outline" title={title} subtitle={period} />

  const { card } = plan
  const status = card ? t('withCard', { card: describeCard(card.brand, card.last4) }) : t('off')
  return (
    <>
      <ListRow
        chevron
        icon="calendar-sync-outline"
        title={title}
        subtitle={joinDetails(period, status)}
        tags={card?.isExpired ? [{ label: describeCardExpiry(card), tone: 'error' }] : []}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AutopaySheet
          plan={plan}
          subtitle={joinDetails(period, title)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
