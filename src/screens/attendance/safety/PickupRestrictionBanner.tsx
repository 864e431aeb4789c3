import { useTranslation } from 'react-i18next'

import type { PickupRestrictionResponse } from '../../../api/generated'
import { AlertCard } from './AlertCard'

type Props = { restriction: PickupRestrictionResponse }

export function PickupRestrictionBanner({ restriction: { name, note } }: Props) {
  const { t } = useTranslation('safety')
  return (
    <AlertCard
      icon="hand-back-right-outline"
      tone={{ foreground: 'onPrimary', background: 'error' }}
      title={t('sheet.doNotRelease', { name })}
      caption={note || t('sheet.defaultInstruction')}
    />
  )
}
