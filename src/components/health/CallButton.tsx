import { useTranslation } from 'react-i18next'

import { getPhoneUri } from '../../formatting'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { radii, useTheme } from '../../theme'
import { IconButton } from '../core/IconButton'
import { useSnackbar } from '../feedback/SnackbarProvider'

type Props = { name: string; phone: string }

export function CallButton({ name, phone }: Props) {
  const { t } = useTranslation('health')
  const { colors } = useTheme()
  const { links } = usePlatformServices()
  const showSnackbar = useSnackbar()

  async function startCall() {
    if (!(await links.openUrl(getPhoneUri(phone)))) {
      showSnackbar(t('call.unavailable', { phone }))
    }
  }

  return (
    <IconButton
      icon="phone"
      color="onPrimary"
      label={t('call.label', { name })}
      onPress={startCall}
      style={{ borderRadius: radii.pill, backgroundColor: colors.primary }}
    />
  )
}
