import { useTranslation } from 'react-i18next'

import { Text } from '../../components'
import { useCanPayByCard } from '../../checkout/payments'

type Props = { isInstant: boolean }

export function ChargeNote({ isInstant }: Props) {
  const { t } = useTranslation('rentals')
  const method = useCanPayByCard() ? 'card' : 'desk'
  return (
    <Text variant="caption" color="textSecondary">
      {t(isInstant ? `instant.chargeNote.${method}` : `chargeNote.${method}`)}
    </Text>
  )
}
