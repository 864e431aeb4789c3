import { useTranslation } from 'react-i18next'

import { radii, useTheme } from '../../theme'
import { IconButton } from '../core/IconButton'
import { useExternalApps } from '../core/useExternalApps'

type Props = { name: string; phone: string }

export function CallButton({ name, phone }: Props) {
  const { t } = useTranslation('health')
  const { colors } = useTheme()
  const { callPhone } = useExternalApps()
  return (
    <IconButton
      icon="phone"
      color="onPrimary"
      label={t('call', { name })}
      onPress={() => callPhone(phone)}
      style={{ borderRadius: radii.pill, backgroundColor: colors.primary }}
    />
  )
}
