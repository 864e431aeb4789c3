import { useTranslation } from 'react-i18next'

import { Text } from '../../components'
import { useCanPayByCard } from '../../checkout/payments'

export function ChargeNote() {
  const { t } = useTranslation('rentals')
  const canPayByCard = useCanPayByCard()
  return (
    <Text variant="caption" color="textSecondary">
      {t(canPayByCard ? 'chargeNote.card' : 'chargeNote.desk')}
    </Text>
  )
}
