import { useContext } from 'react'
import { useTranslation } from 'react-i18next'

import { MeContext } from '../../api/MeContext'
import { getPhoneUri } from '../../formatting'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useSnackbar } from '../feedback/SnackbarProvider'

/** Opens the dialer, the maps app or the browser, and reports it when the device has none. */
export function useExternalApps() {
  const { t } = useTranslation('common')
  // There is no profile before sign-in.
  const phoneRegion = useContext(MeContext)?.phoneRegion ?? null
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

  async function openWebPage(url: string) {
    const isOpened = await links.openUrl(url)
    if (!isOpened) showSnackbar(t('externalApps.noBrowser'))
  }

  return { callPhone, openMap, openWebPage }
}
