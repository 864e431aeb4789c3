import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { getPhoneUri } from '../../formatting'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useSnackbar } from '../feedback/SnackbarProvider'

/** Opens the dialer or the maps app, and reports it when the device has none. */
export function useExternalApps() {
  const { t } = useTranslation('common')
  const { phoneRegion } = useMe()
  const { links } = usePlatformServices()
  const showSnackbar = useSnackbar()

  async function callPhone(phone: string) {
    const isOpened = await links.openUrl(getPhoneUri(phone, phoneRegion))
    if (!isOpened) showSnackbar(t('externalApps.noDialer', { phone }))
  }

  async function openMap(address: string) {
    const isOpened = await links.openMap(address)
    if (!isOpened) showSnackbar(t('externalApps.noMaps'))
  }

  return { callPhone, openMap }
}
